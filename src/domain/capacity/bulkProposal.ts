import {getLowestFactor} from '../cluster/health';
import {createTopic} from '../schemas';
import type {AssumptionValues, Topic} from '../schemas';
import {getPeakMessageRate} from '../traffic/topicRates';
import {isInternalTopic} from './capacity';
import {sizePartitions} from './partitionSizing';
import type {PartitionSizing, SlowestGroupFinder} from './partitionSizing';

/** The values to propose for one topic. A null value leaves the topic's own proposal as it is. */
export type TopicProposal = {
  topic: Topic;
  partitions: number | null;
  replicationFactor: number | null;
  /** Above `partitions` when `maxPartitionsPerTopic` caps the proposal. */
  requiredPartitions: number | null;
  sizing: PartitionSizing;
};

export type SkipReason =
  'internalTopic' | 'streamsTopic' | 'existingProposal' | 'partitionLimit' | 'needsData';

export type BulkProposal = {
  /** In the order of the input. */
  proposals: TopicProposal[];
  /** Counts the topics that get no proposal although they are, or may be, short. */
  skippedCounts: Record<SkipReason, number>;
};

/** Kafka Streams creates these topics, and stops when their partition count differs from its own. */
export function isStreamsTopic(topicName: string): boolean {
  return topicName.endsWith('-changelog') || topicName.endsWith('-repartition');
}

function hasProposal(currentValue: number | null, proposedValue: number | null): boolean {
  return proposedValue !== null && proposedValue !== currentValue;
}

/** Returns null for a topic that has enough partitions and replicas. */
function planTopicProposal(
  topic: Topic,
  assumptions: AssumptionValues,
  findSlowestGroup: SlowestGroupFinder,
): TopicProposal | SkipReason | null {
  const {maxPartitionsPerTopic, minReplication} = assumptions;
  // Measuring groups is slow, and without a message rate they size nothing.
  const slowestGroup = getPeakMessageRate(topic) === null ? null : findSlowestGroup(topic.id);
  const sizing = sizePartitions(topic, slowestGroup, assumptions);
  const requiredPartitions = sizing.requiredCount;
  const needsPartitions = requiredPartitions !== null && topic.partitions < requiredPartitions;
  const lowestFactor = getLowestFactor(topic);
  const needsReplicas = lowestFactor !== null && lowestFactor < minReplication;

  if (isInternalTopic(topic.name)) {
    return needsPartitions || needsReplicas ? 'internalTopic' : null;
  }
  if (isStreamsTopic(topic.name)) {
    return needsPartitions || needsReplicas ? 'streamsTopic' : null;
  }
  if (!needsPartitions && !needsReplicas) {
    return requiredPartitions === null || topic.replicationFactor === null ? 'needsData' : null;
  }

  const isAtPartitionLimit = topic.partitions >= maxPartitionsPerTopic;
  const partitions =
    needsPartitions &&
    !isAtPartitionLimit &&
    !hasProposal(topic.partitions, topic.proposedPartitions)
      ? Math.min(requiredPartitions, maxPartitionsPerTopic)
      : null;
  const replicationFactor =
    needsReplicas && !hasProposal(lowestFactor, topic.proposedReplicationFactor)
      ? minReplication
      : null;

  if (partitions === null && replicationFactor === null) {
    return needsPartitions && isAtPartitionLimit ? 'partitionLimit' : 'existingProposal';
  }
  return {topic, partitions, replicationFactor, requiredPartitions, sizing};
}

/** Plans the required partition count and replication factor for each topic that is short. */
export function planBulkProposal(
  topics: readonly Topic[],
  assumptions: AssumptionValues,
  findSlowestGroup: SlowestGroupFinder = () => null,
): BulkProposal {
  const proposals: TopicProposal[] = [];
  const skippedCounts = {
    internalTopic: 0,
    streamsTopic: 0,
    existingProposal: 0,
    partitionLimit: 0,
    needsData: 0,
  };
  for (const topic of topics) {
    const result = planTopicProposal(topic, assumptions, findSlowestGroup);
    if (typeof result === 'string') {
      skippedCounts[result] += 1;
    } else if (result !== null) {
      proposals.push(result);
    }
  }
  return {proposals, skippedCounts};
}

export function applyTopicProposal({topic, partitions, replicationFactor}: TopicProposal): Topic {
  // `createTopic` copies faster than an object spread on Hermes.
  const proposedTopic = createTopic(topic);
  proposedTopic.proposedPartitions = partitions ?? topic.proposedPartitions;
  proposedTopic.proposedReplicationFactor = replicationFactor ?? topic.proposedReplicationFactor;
  return proposedTopic;
}
