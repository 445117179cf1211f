import {useEffect, useState} from 'react';
import type {ClusterAnalysis} from '../domain/cluster/analysisTypes';
import {getCachedClusterAnalysis, loadClusterAnalysis} from './clusterAnalysis';
import {useWorkspaceQueries, useWorkspaceStore} from './hooks';
import type {WorkspaceQueries} from './types';

export type ClusterAnalysisState =
  | {status: 'loading'}
  | {status: 'failed'; retryLoad: () => void}
  /** While `isOutdated`, `analysis` is that of an earlier commit. */
  | {status: 'loaded'; analysis: ClusterAnalysis; isOutdated: boolean};

/** Analyzes the cluster, and again after each commit. `analysis.model.placements` has the placements. */
export function useClusterAnalysis({
  isEnabled = true,
}: {isEnabled?: boolean} = {}): ClusterAnalysisState {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const [latestAnalysis, setLatestAnalysis] = useState<ClusterAnalysis>();
  const [failedQueries, setFailedQueries] = useState<WorkspaceQueries>();
  const hasFailed = failedQueries === queries;

  useEffect(() => {
    let isCancelled = false;
    if (isEnabled && !hasFailed) {
      loadClusterAnalysis(store, queries, () => isCancelled).then(
        result => result && !isCancelled && setLatestAnalysis(result),
        (error: unknown) => {
          console.error(
            `loadClusterAnalysis failed: workspaceId=${queries.getWorkspace().id}`,
            error,
          );
          setFailedQueries(queries);
        },
      );
    }
    return () => {
      isCancelled = true;
    };
  }, [store, queries, isEnabled, hasFailed]);

  if (hasFailed) {
    return {status: 'failed', retryLoad: () => setFailedQueries(undefined)};
  }
  const currentAnalysis = getCachedClusterAnalysis(queries);
  const analysis = currentAnalysis ?? latestAnalysis;
  return analysis === undefined
    ? {status: 'loading'}
    : {status: 'loaded', analysis, isOutdated: analysis !== currentAnalysis};
}
