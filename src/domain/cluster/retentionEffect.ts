import type {TopicWorkload} from '../recovery/recoveryTypes';
import type {RetentionLimits} from '../recovery/retentionLimits';
import {UNLIMITED_RETENTION} from '../schemas';
import type {Cluster, Placement, Topic} from '../schemas';
import type {BrokerLoad, ClusterAnalysis} from './analysisTypes';
import {findReplicaBrokers} from './clusterModel';
import {listPartitionLoads} from './partitionLoads';
import type {PartitionLoad} from './partitionLoads';
import {createSizeEstimator} from './partitionSizes';
import type {PartitionSize} from './partitionSizes';

export type SizeChange = {
  /** Deleted as soon as the change applies. */
  freedBytes: number;
  /** Both can be `Infinity`. */
  currentSteadyBytes: number;
  proposedSteadyBytes: number;
};

/** Sizes include every replica. */
export type RetentionEffect = {
  total: SizeChange;
  changesByBrokerId: ReadonlyMap<number, SizeChange>;
  /** The part of `total` whose brokers are unknown. */
  unplaced: SizeChange;
};

export type BrokerRetentionEffect = {load: BrokerLoad; usedBytes: number; steadyBytes: number};

function createSizeChange(): SizeChange {
  return {freedBytes: 0, currentSteadyBytes: 0, proposedSteadyBytes: 0};
}

function addSizeChange(
  change: SizeChange,
  current: PartitionSize,
  proposed: PartitionSize,
  replicaCount: number,
): void {
  if (proposed.steadyBytes < current.steadyBytes) {
    change.freedBytes += Math.max(0, current.currentBytes - proposed.steadyBytes) * replicaCount;
  }
  change.currentSteadyBytes += current.steadyBytes * replicaCount;
  change.proposedSteadyBytes += proposed.steadyBytes * replicaCount;
}

/** Without a placement, the topic's measured size is split evenly. */
function listLoads(topic: Topic, placement: Placement | undefined): PartitionLoad[] {
  const loads = listPartitionLoads(topic, placement);
  const topicBytes = topic.placementSummary?.sizeBytes ?? null;
  return placement !== undefined || topicBytes === null
    ? loads
    : loads.map(load => ({...load, sizeBytes: topicBytes / topic.partitions}));
}

/** Returns the effect of the proposed retention of `topic`, or null if a partition's is unknown. */
export function calculateRetentionEffect(
  topic: Topic,
  cluster: Cluster | undefined,
  placement?: Placement,
): RetentionEffect | null {
  const estimateCurrentSize = createSizeEstimator(topic, placement, cluster, 'current');
  const estimateProposedSize = createSizeEstimator(topic, placement, cluster, 'proposed');
  const total = createSizeChange();
  const unplaced = createSizeChange();
  const changesByBrokerId = new Map<number, SizeChange>();
  for (const load of listLoads(topic, placement)) {
    const current = estimateCurrentSize(load);
    const proposed = estimateProposedSize(load);
    const brokerIds = findReplicaBrokers(load, placement);
    const replicaCount = brokerIds?.length ?? topic.replicationFactor;
    if (current === null || proposed === null || replicaCount === null) {
      return null;
    }
    addSizeChange(total, current, proposed, replicaCount);
    if (brokerIds === null) {
      addSizeChange(unplaced, current, proposed, replicaCount);
    }
    brokerIds?.forEach(brokerId => {
      const change = changesByBrokerId.get(brokerId) ?? createSizeChange();
      addSizeChange(change, current, proposed, 1);
      changesByBrokerId.set(brokerId, change);
    });
  }
  return {total, changesByBrokerId, unplaced};
}

/** Returns the disk usage of one broker once `effect` on `topic` applies. */
export function calculateBrokerRetentionEffect(
  {brokers}: ClusterAnalysis,
  load: BrokerLoad,
  topic: Topic,
  {changesByBrokerId, unplaced}: RetentionEffect,
): BrokerRetentionEffect {
  const change = changesByBrokerId.get(load.broker.id) ?? createSizeChange();
  const sharedSteadyChange =
    (unplaced.proposedSteadyBytes - unplaced.currentSteadyBytes) / brokers.length;
  // The steady size can be infinite, so the other topics are summed instead of subtracting this one.
  const otherSteadyBytes = load.topics.reduce(
    (sum, usage) => sum - usage.usedBytes + (usage.topic.id === topic.id ? 0 : usage.steadyBytes),
    load.usedBytes,
  );
  return {
    load,
    usedBytes: Math.max(
      0,
      load.usedBytes - change.freedBytes - unplaced.freedBytes / brokers.length,
    ),
    steadyBytes: otherSteadyBytes + change.proposedSteadyBytes + sharedSteadyChange,
  };
}

/** Returns the effect on each broker that holds `topic`. */
export function listBrokerRetentionEffects(
  analysis: ClusterAnalysis,
  topic: Topic,
  effect: RetentionEffect,
): BrokerRetentionEffect[] {
  return analysis.brokers
    .filter(
      load =>
        effect.unplaced.currentSteadyBytes > 0 || effect.changesByBrokerId.has(load.broker.id),
    )
    .map(load => calculateBrokerRetentionEffect(analysis, load, topic, effect));
}

/** Returns the steady bytes that raising a topic's retention to `limits` adds, or null if unknown. */
export function calculateAddedBytes(
  {topic, retention}: TopicWorkload,
  limits: RetentionLimits,
): number | null {
  // `retention` already includes the cluster's defaults.
  const effect =
    topic &&
    calculateRetentionEffect(
      {
        ...topic,
        retentionHours: retention.hours ?? UNLIMITED_RETENTION,
        retentionBytes: retention.bytes,
        proposedRetentionHours: limits.hours,
        proposedRetentionBytes: limits.bytes,
      },
      undefined,
    );
  return effect && effect.total.proposedSteadyBytes - effect.total.currentSteadyBytes;
}
