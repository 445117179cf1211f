import type {ClusterAnalysis} from '../domain/cluster/analysisTypes';
import {analyzeCluster} from '../domain/cluster/analyzeCluster';
import {createClusterModel, indexPlacements} from '../domain/cluster/clusterModel';
import type {ClusterModel} from '../domain/cluster/clusterModel';
import type {Placement} from '../domain/schemas';
import {runTaskInSlices} from '../tasks/runTask';
import type {SliceOptions} from '../tasks/runTask';
import type {WorkspaceQueries, WorkspaceStore} from './types';

/** Keyed by topic id. */
export type Placements = ReadonlyMap<string, Placement>;

const placementCache = new WeakMap<
  WorkspaceStore,
  {revision: string | null; placements: Placements}
>();
const latestAnalyses = new WeakMap<WorkspaceStore, ClusterAnalysis>();
const analysisCache = new WeakMap<WorkspaceQueries, ClusterAnalysis>();

/** Reads the database only if a command has written or restored a placement since the last call. */
export async function loadPlacements(
  store: WorkspaceStore,
  queries: WorkspaceQueries,
): Promise<Placements> {
  const revision = queries.getCluster()?.placementRevision ?? null;
  const cached = placementCache.get(store);
  if (
    cached?.revision === revision &&
    queries
      .getResidentData()
      .topics.every(topic => topic.placementSummary === null || cached.placements.has(topic.id))
  ) {
    return cached.placements;
  }
  const {data} = await store.loadRecords('placements');
  const placements = indexPlacements(data);
  // A command that was queued before the read may have committed since `queries`.
  if (store.getQueries() === queries) {
    placementCache.set(store, {revision, placements});
  }
  return placements;
}

/** True after a commit that changed only decisions, or the lag and rates of groups. */
function isSameModel(left: ClusterModel, right: ClusterModel): boolean {
  return (
    left.assumptions === right.assumptions &&
    left.placements === right.placements &&
    left.topics.length === right.topics.length &&
    left.topics.every(
      (topic, index) =>
        topic === right.topics[index] &&
        left.groupCounts.get(topic.id) === right.groupCounts.get(topic.id),
    ) &&
    JSON.stringify(left.cluster) === JSON.stringify(right.cluster)
  );
}

export async function loadClusterModel(
  store: WorkspaceStore,
  queries: WorkspaceQueries,
): Promise<ClusterModel> {
  const placements = await loadPlacements(store, queries);
  const {data: imports} = await store.loadRecords('imports');
  return createClusterModel({...queries.getResidentData(), imports}, placements);
}

export function getCachedClusterAnalysis(queries: WorkspaceQueries): ClusterAnalysis | undefined {
  return analysisCache.get(queries);
}

/** Analyzes the cluster as of `queries`, in slices. Resolves to null once `isCancelled` returns true. */
export async function loadClusterAnalysis(
  store: WorkspaceStore,
  queries: WorkspaceQueries,
  {isCancelled}: SliceOptions,
): Promise<ClusterAnalysis | null> {
  const cachedAnalysis = analysisCache.get(queries);
  if (cachedAnalysis !== undefined) {
    return cachedAnalysis;
  }
  const model = await loadClusterModel(store, queries);
  const latestAnalysis = latestAnalyses.get(store);
  const analysis =
    latestAnalysis !== undefined && isSameModel(latestAnalysis.model, model)
      ? latestAnalysis
      : await runTaskInSlices(analyzeCluster(model), {isCancelled});
  if (analysis !== null) {
    latestAnalyses.set(store, analysis);
    analysisCache.set(queries, analysis);
  }
  return analysis;
}
