import type {BrokerLoad, ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import {getDiskFraction, isGrowing} from '../../domain/cluster/diskStatus';
import {
  calculateAddedBytes,
  listBrokerRetentionEffects,
} from '../../domain/cluster/retentionEffect';
import type {RetentionEffect} from '../../domain/cluster/retentionEffect';
import type {RetentionRelief} from '../../domain/cluster/retentionRelief';
import {SECONDS_PER_HOUR} from '../../domain/cluster/units';
import type {UnreadData} from '../../domain/cluster/unreadData';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import {getRetentionLimits} from '../../domain/recovery/retentionLimits';
import type {Workload} from '../../domain/recovery/workload';
import type {Cluster, Topic} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {formatBytes, formatDuration, UNKNOWN_VALUE_TEXT} from '../formatting';
import {splitAmount} from '../headlineFigure';
import type {HeadlineFigure} from '../headlineFigure';
import {formatRetentionPeriod, formatSize, formatUtilization} from './clusterFormatting';

export const PERMANENT_RETENTION_TEXT =
  'Kafka deletes the older data within minutes, and raising retention again does not restore it.';

/** Returns "frees 4 TB" or "adds 2.1 TB of disk", over all replicas. */
export function describeRetentionEffect(effect: RetentionEffect | null): string {
  if (effect === null) {
    return 'its effect on disk is unknown';
  }
  const {freedBytes, currentSteadyBytes, proposedSteadyBytes} = effect.total;
  if (proposedSteadyBytes === currentSteadyBytes) {
    return "changes nothing on the brokers' disks";
  }
  if (proposedSteadyBytes > currentSteadyBytes) {
    return proposedSteadyBytes === Infinity
      ? 'lets the topic grow without limit'
      : `adds about ${formatSize(proposedSteadyBytes - currentSteadyBytes)} of disk`;
  }
  return freedBytes > 0
    ? `frees about ${formatSize(freedBytes)}`
    : `stops its growth at about ${formatSize(proposedSteadyBytes)}`;
}

/** Returns "88% → 61%", or sizes for a broker without a disk size. */
function describeDiskChange(load: BrokerLoad, beforeBytes: number, afterBytes: number): string {
  function formatUsage(byteCount: number): string {
    if (byteCount === Infinity) {
      return 'Full';
    }
    const fraction = getDiskFraction(load, byteCount);
    return fraction === null ? formatSize(byteCount) : formatUtilization(fraction);
  }

  return `${formatUsage(beforeBytes)}\u00a0→\u00a0${formatUsage(afterBytes)}`;
}

/** States the steady usage too while the disk keeps growing, which today's usage would hide. */
export function describeRelief({currentHours, effect, brokerEffect}: RetentionRelief): string {
  const {load, usedBytes, steadyBytes} = brokerEffect;
  const parts = [
    `From ${formatRetentionPeriod(currentHours).toLowerCase()}`,
    describeRetentionEffect(effect),
  ];
  if (usedBytes < load.usedBytes) {
    parts.push(describeDiskChange(load, load.usedBytes, usedBytes));
  }
  if (isGrowing(brokerEffect)) {
    const fraction = getDiskFraction(load, steadyBytes) ?? 0;
    parts.push(
      fraction >= 1 ? 'disk still fills later' : `disk settles at ${formatUtilization(fraction)}`,
    );
  }
  return parts.join(' · ');
}

export type DiskChange = {load: BrokerLoad; beforeBytes: number; afterBytes: number; text: string};

/** Compares today's usage when the change frees space at once, and the steady usage otherwise. */
export function listDiskChanges(
  analysis: ClusterAnalysis,
  topic: Topic,
  effect: RetentionEffect,
): DiskChange[] {
  const field = effect.total.freedBytes > 0 ? 'usedBytes' : 'steadyBytes';
  return listBrokerRetentionEffects(analysis, topic, effect)
    .sort((left, right) => right.load.usedBytes - left.load.usedBytes)
    .slice(0, hasTypedCountsOnly(analysis.model.cluster) ? 1 : undefined)
    .map(({load, ...after}) => ({
      load,
      beforeBytes: load[field],
      afterBytes: after[field],
      text: describeDiskChange(load, load[field], after[field]),
    }));
}

function formatSteadySize(byteCount: number): string {
  return byteCount === Infinity ? 'No limit' : formatSize(byteCount);
}

export function describeRetentionFigures(effect: RetentionEffect | null): HeadlineFigure[] {
  if (effect === null) {
    return [
      {
        label: 'Effect on disk',
        amount: UNKNOWN_VALUE_TEXT,
        caption: 'It needs the mean rate, or the size under a known retention time',
      },
    ];
  }
  const {freedBytes, currentSteadyBytes, proposedSteadyBytes} = effect.total;
  const isIncrease = proposedSteadyBytes > currentSteadyBytes;
  return [
    {
      label: isIncrease ? 'Adds' : 'Frees now',
      ...splitAmount(
        formatSteadySize(isIncrease ? proposedSteadyBytes - currentSteadyBytes : freedBytes),
      ),
      caption: 'Estimated, with replicas',
    },
    {
      label: 'Steady size',
      ...splitAmount(formatSteadySize(proposedSteadyBytes)),
      caption: `${formatSteadySize(currentSteadyBytes)} before`,
    },
  ];
}

/** Each text completes "Now". */
export function describeCurrentLimits(
  topic: Topic,
  cluster: Cluster,
): {timeText: string; sizeText: string} {
  const retentionHours = topic.retentionHours ?? cluster.defaultRetentionHours;
  const {bytes} = getRetentionLimits(topic, cluster);
  return {
    timeText:
      retentionHours === null ? 'unknown' : formatRetentionPeriod(retentionHours).toLowerCase(),
    sizeText: bytes === null ? 'none' : formatBytes(bytes),
  };
}

/** `retentionHours` is null when only the size limit decreases. */
export function describeUnreadData(
  {group, ageSeconds, byteCount}: UnreadData,
  retentionHours: number | null,
): string {
  const isTooOld = retentionHours !== null && ageSeconds >= retentionHours * SECONDS_PER_HOUR;
  if ((isTooOld ? ageSeconds : byteCount) === Infinity) {
    return `How far ${group.groupId} is behind is unknown. It needs a lag on every partition and ${isTooOld ? 'a produce rate' : 'a message size'}.`;
  }
  return isTooOld
    ? `The oldest unread message of ${group.groupId} may be ${formatDuration(ageSeconds)} old.`
    : `${group.groupId} has ${formatSize(byteCount)} unread on one partition.`;
}

/** Returns the disk that the raised retention of a recovery plan needs, over all replicas. */
export function describeRetentionCost(workload: Workload, plan: RecoveryPlan): string {
  const costs = workload.topics.flatMap(topicWorkload => {
    const limits = topicWorkload.topic && plan.retentionLimits.get(topicWorkload.topic.id);
    return limits ? [calculateAddedBytes(topicWorkload, limits)] : [];
  });
  return costs.includes(null)
    ? 'disk cost unknown'
    : `about ${formatSize(sumBy(costs, byteCount => byteCount))} more disk`;
}
