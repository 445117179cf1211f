import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {findDiskStatus} from '../../domain/cluster/diskStatus';
import {formatCount} from '../formatting';
import {createBrokerChart} from './brokerBars';
import {describeDiskStatus} from './diskText';
import type {DiskVerdict} from './diskText';
import {describeHealthProblem} from './healthText';

/** Returns the cluster's most urgent capacity problem, else the state of its disks. */
export function describeCluster(
  analysis: ClusterAnalysis,
  now: Date,
): Pick<DiskVerdict, 'sentence' | 'tone'> {
  const diskVerdict = describeDiskStatus(findDiskStatus(analysis), analysis, now);
  if (diskVerdict.tone === 'critical' || diskVerdict.tone === 'high') {
    return diskVerdict;
  }
  const fencedCount = analysis.brokers.filter(load => load.broker.isFenced).length;
  if (fencedCount > 0) {
    return {
      sentence: `${formatCount(fencedCount, 'broker is', 'brokers are')} not running`,
      tone: 'critical',
    };
  }
  for (const [metric, limitName] of [
    ['network', 'network'],
    ['replicas', 'replica'],
  ] as const) {
    const overCount = createBrokerChart(analysis, metric).bars.filter(
      bar => bar.isOverLimit,
    ).length;
    if (overCount > 0) {
      return {
        sentence: `${formatCount(overCount, 'broker is', 'brokers are')} over the ${limitName} limit`,
        tone: 'high',
      };
    }
  }
  const [problem] = analysis.healthProblems;
  if (problem === undefined) {
    return diskVerdict;
  }
  const {title, tone} = describeHealthProblem(problem);
  return {sentence: title, tone};
}
