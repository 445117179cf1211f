import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ClusterAnalysis} from './analysisTypes';
import {analyzeCluster} from './analyzeCluster';
import {getBrokerCount} from './brokers';
import type {ClusterModel} from './clusterModel';
import {simulateFailures} from './failures';
import type {Failure} from './failures';

export type ClusterReport = {analysis: ClusterAnalysis; failures: Failure[]};

/** Returns null when there are no brokers to plan. */
export function* prepareClusterReport(model: ClusterModel): IncrementalTask<ClusterReport | null> {
  if (getBrokerCount(model.cluster) === null || model.cluster.platform === 'confluentCloud') {
    return null;
  }
  const analysis = yield* scaleProgress(analyzeCluster(model), 0, 0.5);
  return {analysis, failures: yield* scaleProgress(simulateFailures(analysis), 0.5, 1)};
}
