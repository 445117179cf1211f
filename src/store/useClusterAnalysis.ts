import type {ClusterAnalysis} from '../domain/cluster/analysisTypes';
import {getCachedClusterAnalysis, loadClusterAnalysis} from './clusterAnalysis';
import {useWorkspaceQueries, useWorkspaceTask} from './hooks';

export type ClusterAnalysisState =
  | {status: 'loading'}
  | {status: 'failed'; retryLoad: () => void}
  | {status: 'loaded'; analysis: ClusterAnalysis};

const skipAnalysis = async (): Promise<null> => null;

/** Analyzes the cluster, and again after each commit. Until that ends, the previous analysis stays. */
export function useClusterAnalysis({
  isEnabled = true,
}: {isEnabled?: boolean} = {}): ClusterAnalysisState {
  const queries = useWorkspaceQueries();
  const task = useWorkspaceTask(isEnabled ? loadClusterAnalysis : skipAnalysis);
  if (task.status === 'failed') {
    return {status: 'failed', retryLoad: task.retryTask};
  }
  const analysis = getCachedClusterAnalysis(queries) ?? task.latestValue;
  return analysis === null ? {status: 'loading'} : {status: 'loaded', analysis};
}
