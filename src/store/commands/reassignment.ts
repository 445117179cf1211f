import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import {findMaxLiveRate, listTransfers} from '../../domain/reassignment/duration';
import {measurePlanProgress} from '../../domain/reassignment/planProgress';
import {
  applyPlanProgress,
  createReassignmentProposal,
  findSavedPlan,
} from '../../domain/reassignment/proposal';
import {CLUSTER_ID, createCluster, REASSIGNMENT_PLAN_RECORD_ID} from '../../domain/schemas';
import type {Placement, ReassignmentGoal, SavedPlan, WorkspacePlan} from '../../domain/schemas';
import type {RecordChanges} from '../../domain/workspace/workspaceData';
import {runTaskInSlices} from '../../tasks/runTask';
import type {CommandContext, Commit, WorkspaceStore} from '../types';

/** Makes `plan` the cluster's proposal, in place of any earlier plan. */
export function saveReassignmentPlan(
  store: WorkspaceStore,
  plan: WorkspacePlan,
  goal: ReassignmentGoal,
  throttleMBps: number,
): Promise<Commit | null> {
  return store.runCommand(({queries, createId}) => {
    const liveBytesPerSecond = findMaxLiveRate(plan.batches.map(listTransfers));
    if (throttleMBps * BYTES_PER_MEGABYTE <= liveBytesPerSecond) {
      throw new Error(
        `The move may never finish: throttleMBps=${throttleMBps} liveBytesPerSecond=${liveBytesPerSecond}`,
      );
    }
    const savedPlan: SavedPlan = {
      ...plan,
      id: REASSIGNMENT_PLAN_RECORD_ID,
      entityId: CLUSTER_ID,
      planId: createId(),
    };
    const proposedReassignment = createReassignmentProposal(savedPlan, goal, throttleMBps);
    return {
      clusters: {upserts: [createCluster({...queries.getCluster(), proposedReassignment})]},
      reassignmentPlans: {upserts: [savedPlan]},
    };
  });
}

export function withdrawReassignmentPlan(store: WorkspaceStore): Promise<Commit | null> {
  return store.runCommand(({queries}) => ({
    clusters: {upserts: [createCluster({...queries.getCluster(), proposedReassignment: null})]},
    reassignmentPlans: {deletedIds: [REASSIGNMENT_PLAN_RECORD_ID]},
  }));
}

/** Returns the placements that remain after `changes`, by topic name. */
async function loadChangedPlacements(
  context: CommandContext,
  changes: RecordChanges,
): Promise<Map<string, Placement>> {
  const topics = [...context.queries.getResidentData().topics, ...(changes.topics?.upserts ?? [])];
  const namesById = new Map(topics.map(({id, name}) => [id, name]));
  changes.topics?.deletedIds?.forEach(id => namesById.delete(id));
  const deletedIds = new Set(changes.placements?.deletedIds);
  const placementsByName = new Map<string, Placement>();
  for (const placement of [
    ...(await context.loadRecords('placements')),
    ...(changes.placements?.upserts ?? []),
  ]) {
    const name = namesById.get(placement.entityId);
    if (name !== undefined && !deletedIds.has(placement.id)) {
      placementsByName.set(name, placement);
    }
  }
  return placementsByName;
}

/** Adds to the `changes` of an import what its placement shows of the saved plan. */
export async function addPlanProgress(
  context: CommandContext,
  changes: RecordChanges,
): Promise<RecordChanges> {
  const cluster = changes.clusters?.upserts?.[0] ?? context.queries.getCluster();
  const proposal = cluster?.proposedReassignment;
  const changesPlacement = Boolean(
    changes.placements?.upserts?.length || changes.topics?.deletedIds?.length,
  );
  const plan =
    proposal &&
    changesPlacement &&
    findSavedPlan(cluster, await context.loadRecords('reassignmentPlans'));
  if (!plan) {
    return changes;
  }
  const placements = await loadChangedPlacements(context, changes);
  const progress = await runTaskInSlices(
    measurePlanProgress(plan, proposal.summary.goal, placements),
  );
  return {...changes, clusters: {upserts: [applyPlanProgress(cluster, proposal, progress)]}};
}
