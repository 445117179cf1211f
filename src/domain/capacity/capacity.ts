import {getMeanFactor} from '../cluster/health';
import {resolveStoragePolicy} from '../cluster/storagePolicy';
import {BYTES_PER_MEGABYTE} from '../limits';
import {createTopic} from '../schemas';
import type {AssumptionValues, Cluster, PlacementSummary, Topic} from '../schemas';
import {ceilWithTolerance} from '../tolerance';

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

/**
 * Returns the disk usage at sustained peak, an upper bound, or null when it is not defined.
 * `cluster` supplies the retention limits that `topic` inherits.
 */
export function calculateDiskBytes(
  topic: Topic,
  replicationFactor: number | null,
  assumptions: AssumptionValues,
  cluster: Cluster | undefined,
): number | null {
  if (topic.peakMBps === null || replicationFactor === null || topic.cleanupPolicy === 'compact') {
    return null;
  }
  const {retentionSeconds, retentionBytes, segmentBytes} = resolveStoragePolicy(
    topic,
    cluster,
    'current',
  );
  const bytesPerSecond = calculatePlannedPeakMBps(topic.peakMBps, assumptions) * BYTES_PER_MEGABYTE;
  const hasTimeLimit = retentionSeconds !== null && retentionSeconds !== Infinity;
  const replicaBytes = Math.min(
    hasTimeLimit ? bytesPerSecond * retentionSeconds : Infinity,
    // Kafka deletes whole segments, so a partition can exceed `retention.bytes` by one.
    (retentionBytes + segmentBytes) * topic.partitions,
  );
  return Number.isFinite(replicaBytes) ? replicaBytes * replicationFactor : null;
}

/** Returns the replicas of all partitions, or null if the factor is unknown. */
export function countTopicReplicas(topic: Topic): number | null {
  const meanFactor = getMeanFactor(topic);
  return meanFactor === null ? null : Math.round(topic.partitions * meanFactor);
}

/** A proposed factor applies to every partition. A new partition gets the factor of the first. */
function projectPlacementSummary(topic: Topic): PlacementSummary | null {
  const {placementSummary, partitions, proposedPartitions, replicationFactor} = topic;
  if (placementSummary?.minReplicaCount === undefined) {
    return placementSummary;
  }
  if (topic.proposedReplicationFactor !== null) {
    return {
      ...placementSummary,
      minReplicaCount: undefined,
      maxReplicaCount: undefined,
      meanReplicaCount: undefined,
    };
  }
  const replicaCount = countTopicReplicas(topic);
  const addedCount = (proposedPartitions ?? partitions) - partitions;
  if (addedCount <= 0 || replicaCount === null || replicationFactor === null) {
    return placementSummary;
  }
  const meanReplicaCount =
    (replicaCount + addedCount * replicationFactor) / (partitions + addedCount);
  return {...placementSummary, meanReplicaCount};
}

/** Returns `topic` with each proposed value in place of the current one. */
export function applyProposedValues(topic: Topic): Topic {
  // `createTopic` copies faster than an object spread on Hermes.
  const result = createTopic(topic);
  result.partitions = topic.proposedPartitions ?? topic.partitions;
  result.replicationFactor = topic.proposedReplicationFactor ?? topic.replicationFactor;
  result.retentionHours = topic.proposedRetentionHours ?? topic.retentionHours;
  result.retentionBytes = topic.proposedRetentionBytes ?? topic.retentionBytes;
  result.placementSummary = projectPlacementSummary(topic);
  return result;
}

function calculateGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : calculateGreatestCommonDivisor(right, left % right);
}

/** Returns the fraction of keys whose `hash % partitionCount` changes after an increase. */
export function calculateMovedKeyFraction(currentCount: number, proposedCount: number): number {
  return 1 - calculateGreatestCommonDivisor(currentCount, proposedCount) / proposedCount;
}
