import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {getDiskBytes} from '../cluster/brokers';
import type {ClusterModel} from '../cluster/clusterModel';
import {listPartitionLoads} from '../cluster/partitionLoads';
import {NO_LEADER} from '../schemas';
import type {Placement, Topic} from '../schemas';
import {compareCodeUnits} from '../text';
import type {InputBroker, InputPartition} from './types';

/** Why the partitions of a topic cannot be planned from. */
export type TopicProblem = 'incompletePlacement' | 'runningReassignment' | 'offlinePartitions';

export type TopicPlacement = {
  topic: Topic;
  /** Empty if the placement is incomplete. */
  partitions: InputPartition[];
  problem: TopicProblem | null;
};

function readTopicPlacement(
  topic: Topic,
  placement: Placement | undefined,
  brokerIds: ReadonlySet<number>,
): TopicPlacement {
  const partitions: InputPartition[] = [];
  for (const load of listPartitionLoads(topic, placement)) {
    const {partition, replicas, sizeBytes} = load;
    if (replicas?.[0] !== undefined && replicas.every(brokerId => brokerIds.has(brokerId))) {
      const leaderId = load.leader ?? replicas[0];
      const writeBytesPerSecond = load.peakBytesPerSecond ?? load.meanBytesPerSecond;
      partitions.push({
        topic: topic.name,
        partition,
        replicas,
        leaderId,
        sizeBytes,
        writeBytesPerSecond,
      });
    }
  }
  if (partitions.length !== topic.partitions || placement?.replicas.length !== topic.partitions) {
    return {topic, partitions: [], problem: 'incompletePlacement'};
  }
  if (partitions.some(({leaderId}) => leaderId === NO_LEADER)) {
    return {topic, partitions, problem: 'offlinePartitions'};
  }
  const problem = placement.runningReassignments.length > 0 ? 'runningReassignment' : null;
  return {topic, partitions, problem};
}

/** Returns the topics that exist in the cluster, by name, so that record order changes no plan. */
export function* readPlacement({
  cluster,
  topics,
  placements,
}: ClusterModel): IncrementalTask<TopicPlacement[]> {
  const brokerIds = new Set(cluster.brokers.map(broker => broker.id));
  const existingTopics = topics
    .filter(topic => !topic.isPendingCreation)
    .sort((left, right) => compareCodeUnits(left.name, right.name));
  const topicPlacements: TopicPlacement[] = [];
  yield* visitItems(existingTopics, topic => {
    topicPlacements.push(readTopicPlacement(topic, placements.get(topic.id), brokerIds));
  });
  return topicPlacements;
}

/**
 * Returns the cluster's brokers. What they store beyond `plannedTopics` cannot move. One that is in
 * sync for none of its replicas counts as fenced, since a topic description does not say so.
 */
export function* readBrokers(
  {cluster, placements}: ClusterModel,
  plannedTopics: readonly TopicPlacement[],
): IncrementalTask<InputBroker[]> {
  const plannedBytes = new Map<number, number>();
  const inSyncIds = new Set<number>();
  const laggingIds = new Set<number>();

  yield* visitItems(plannedTopics, ({topic}) => {
    const placement = placements.get(topic.id);
    placement?.inSyncReplicas.forEach((brokerIds, partition) => {
      const replicas = placement.replicas[partition] ?? [];
      for (const brokerId of brokerIds ?? []) {
        inSyncIds.add(brokerId);
      }
      if (brokerIds !== null && brokerIds.length < replicas.length) {
        replicas.forEach(brokerId => laggingIds.add(brokerId));
      }
    });
    placement?.sizes?.brokerIds.forEach((brokerIds, partition) => {
      const byteCounts = placement.sizes?.byteCounts[partition] ?? [];
      brokerIds.forEach((id, index) =>
        plannedBytes.set(id, (plannedBytes.get(id) ?? 0) + (byteCounts[index] ?? 0)),
      );
    });
  });

  return cluster.brokers.map(broker => ({
    id: broker.id,
    rack: broker.rack,
    diskBytes: getDiskBytes(broker, cluster),
    otherBytes: Math.max(0, (broker.measuredBytes ?? 0) - (plannedBytes.get(broker.id) ?? 0)),
    isFenced: broker.isFenced || (laggingIds.has(broker.id) && !inSyncIds.has(broker.id)),
  }));
}
