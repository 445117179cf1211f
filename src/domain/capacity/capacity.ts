import {BYTES_PER_MEGABYTE} from '../limits';
import {UNLIMITED_RETENTION} from '../schemas';
import type {AssumptionValues, Topic} from '../schemas';
import {ceilWithTolerance} from '../tolerance';

const DEFAULT_SEGMENT_BYTES = 2 ** 30;

const INTERNAL_TOPIC_NAMES = new Set([
  '__consumer_offsets',
  '__transaction_state',
  '__share_group_state',
  '__cluster_metadata',
  '__remote_log_metadata',
]);

/** Kafka derives state ownership from the partition count of these topics. */
export function isInternalTopic(topicName: string): boolean {
  return INTERNAL_TOPIC_NAMES.has(topicName);
}

/** A topic that is not created yet can still have any count. */
export function hasPartitionDecrease({
  partitions,
  proposedPartitions,
  isPendingCreation,
}: Pick<Topic, 'partitions' | 'proposedPartitions' | 'isPendingCreation'>): boolean {
  return !isPendingCreation && proposedPartitions !== null && proposedPartitions < partitions;
}

/** Returns the time limit on the topic's data, or null when it has none or it is unknown. */
export function getRetentionSeconds(topic: Topic): number | null {
  if (
    topic.retentionHours === null ||
    topic.retentionHours === UNLIMITED_RETENTION ||
    topic.cleanupPolicy === 'compact'
  ) {
    return null;
  }
  return topic.retentionHours * 3_600;
}

export function calculateUsableMBps(assumptions: AssumptionValues): number {
  return assumptions.perPartitionMBps * assumptions.targetUtilization;
}

/** Applies `assumptions.growthPercent` to `peakMBps`. */
export function calculatePlannedPeakMBps(peakMBps: number, assumptions: AssumptionValues): number {
  return peakMBps * (1 + assumptions.growthPercent / 100);
}

export function calculateRequiredPartitions(
  peakMBps: number | null,
  assumptions: AssumptionValues,
): number | null {
  if (peakMBps === null) {
    return null;
  }
  const plannedPeakMBps = calculatePlannedPeakMBps(peakMBps, assumptions);
  return Math.max(1, ceilWithTolerance(plannedPeakMBps / calculateUsableMBps(assumptions)));
}

/**
 * Returns the growth, as a fraction, that `partitionCount` partitions absorb. It is negative for
 * a topic with too few partitions, and null when `peakMBps` is unknown or below 1 byte per second.
 */
export function calculateHeadroom(
  peakMBps: number | null,
  partitionCount: number,
  assumptions: AssumptionValues,
): number | null {
  if (peakMBps === null || peakMBps * BYTES_PER_MEGABYTE < 1) {
    return null;
  }
  const capacityMBps = partitionCount * calculateUsableMBps(assumptions);
  return capacityMBps / calculatePlannedPeakMBps(peakMBps, assumptions) - 1;
}

/** Kafka deletes whole segments, so a partition can exceed `retention.bytes` by one. */
function calculateSizeLimitBytes({
  retentionBytes,
  segmentBytes,
  partitions,
  cleanupPolicy,
}: Topic): number {
  return retentionBytes === null ||
    retentionBytes === UNLIMITED_RETENTION ||
    cleanupPolicy === 'compact'
    ? Infinity
    : (retentionBytes + (segmentBytes ?? DEFAULT_SEGMENT_BYTES)) * partitions;
}

/** Returns the disk usage at sustained peak, an upper bound, or null when it is not defined. */
export function calculateDiskBytes(
  topic: Topic,
  replicationFactor: number | null,
  assumptions: AssumptionValues,
): number | null {
  if (topic.peakMBps === null || replicationFactor === null) {
    return null;
  }
  const retentionSeconds = getRetentionSeconds(topic);
  const bytesPerSecond = calculatePlannedPeakMBps(topic.peakMBps, assumptions) * BYTES_PER_MEGABYTE;
  const replicaBytes = Math.min(
    retentionSeconds === null ? Infinity : bytesPerSecond * retentionSeconds,
    calculateSizeLimitBytes(topic),
  );
  return replicaBytes === Infinity ? null : replicaBytes * replicationFactor;
}

/** Returns `topic` with each proposed value in place of the current one. */
export function applyProposedValues(topic: Topic): Topic {
  return {
    ...topic,
    partitions: topic.proposedPartitions ?? topic.partitions,
    replicationFactor: topic.proposedReplicationFactor ?? topic.replicationFactor,
    retentionHours: topic.proposedRetentionHours ?? topic.retentionHours,
    retentionBytes: topic.proposedRetentionBytes ?? topic.retentionBytes,
  };
}

function calculateGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : calculateGreatestCommonDivisor(right, left % right);
}

/** Returns the fraction of keys whose `hash % partitionCount` changes after an increase. */
export function calculateMovedKeyFraction(currentCount: number, proposedCount: number): number {
  return 1 - calculateGreatestCommonDivisor(currentCount, proposedCount) / proposedCount;
}
