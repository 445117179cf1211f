import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import {getNetworkFraction} from '../../domain/cluster/diskStatus';
import type {StoppedCounts} from '../../domain/cluster/failureDraft';
import type {Failure} from '../../domain/cluster/failures';
import {isOutage} from '../../domain/cluster/health';
import type {Cluster} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {exceedsLimit} from '../../domain/tolerance';
import {formatCount, formatNumber, UNKNOWN_VALUE_TEXT} from '../formatting';
import {splitAmount} from '../headlineFigure';
import type {HeadlineFigure} from '../headlineFigure';
import {hasGap, listAvailabilityCaveats} from './caveats';
import {formatNetworkRate, formatUtilization, getBrokerName} from './clusterFormatting';
import {describeUnhealthyPartitions} from './healthText';

export function getFailureName({domain}: Failure, cluster: Cluster): string {
  if (hasTypedCountsOnly(cluster)) {
    return `One ${domain.kind}`;
  }
  return domain.kind === 'rack' ? `Rack ${domain.rack}` : `Broker ${domain.brokerId}`;
}

/** Returns "2 partitions offline · 10 refuse writes". */
export function describeStoppedPartitions({
  offlineCount,
  belowMinInSyncCount,
}: StoppedCounts): string {
  const refusalText = describeUnhealthyPartitions('belowMinInSyncCount', belowMinInSyncCount);
  if (offlineCount === 0) {
    return belowMinInSyncCount === 0 ? 'No partition stops' : refusalText;
  }
  const offlineText = `${formatCount(offlineCount, 'partition')} offline`;
  return belowMinInSyncCount === 0
    ? offlineText
    : `${offlineText} · ${formatCount(belowMinInSyncCount, 'refuses', 'refuse')} writes`;
}

/** Returns the number of partitions that are offline or refuse writes before any failure. */
export function countStoppedPartitions({healthProblems}: ClusterAnalysis): number {
  return sumBy(healthProblems.filter(isOutage), problem => problem.partitionCount);
}

export function describeStoppedTopics(failure: Failure, analysis: ClusterAnalysis): HeadlineFigure {
  const isDegraded = countStoppedPartitions(analysis) > 0;
  const label = isDegraded ? 'Topics that get worse' : 'Topics that stop';
  const amount = formatNumber(failure.topics.length);
  if (failure.topics.length > 0) {
    return {
      label,
      amount,
      caption: `On ${formatCount(failure.offlineCount + failure.belowMinInSyncCount, 'partition')}`,
      tone: 'critical',
    };
  }
  return hasGap(listAvailabilityCaveats(analysis))
    ? {label, amount, caption: 'Incomplete data'}
    : {
        label,
        amount,
        caption: `Of ${formatCount(analysis.topics.length, 'topic')}`,
        tone: isDegraded ? undefined : 'low',
      };
}

export function describeBusiestSurvivor(
  {busiestSurvivor}: Failure,
  analysis: ClusterAnalysis,
): HeadlineFigure {
  const label = 'Busiest survivor';
  if (busiestSurvivor === null || analysis.demand.traffic.inRate === 0) {
    return {
      label,
      amount: UNKNOWN_VALUE_TEXT,
      caption: busiestSurvivor === null ? 'No broker left' : 'No peak rates yet',
    };
  }
  const {cluster, assumptions} = analysis.model;
  const name = getBrokerName(busiestSurvivor.broker, cluster);
  const rateText = formatNetworkRate(Math.max(busiestSurvivor.inRate, busiestSurvivor.outRate));
  const fraction = getNetworkFraction(busiestSurvivor);
  return fraction === null
    ? {label, ...splitAmount(rateText), caption: name}
    : {
        label,
        ...splitAmount(formatUtilization(fraction)),
        caption: `${name} · ${rateText}`,
        tone: exceedsLimit(fraction, assumptions.targetUtilization) ? 'high' : undefined,
      };
}
