import {createBroker, createCluster, createPlacement, NO_LEADER} from '../schemas';
import type {Assumptions, Broker, Cluster, Placement, Topic} from '../schemas';
import {compareCodeUnits} from '../text';
import {getReadRatio} from '../traffic/topicRates';
import {resolvePlatform} from '../workspace/platform';
import type {ResidentData, WorkspaceData} from '../workspace/workspaceData';
import type {PartitionLoad} from './partitionLoads';

/** The inputs of every cluster figure. Both maps are keyed by topic id. */
export type ClusterModel = {
  /** Its `platform` is the chosen or the inferred one. */
  cluster: Cluster;
  assumptions: Assumptions;
  /** Without those that were deleted from the cluster. */
  topics: readonly Topic[];
  placements: ReadonlyMap<string, Placement>;
  groupCounts: ReadonlyMap<string, number>;
};

/** True for a cluster that has only a typed broker count, whose brokers have no ids. */
export function hasTypedCountsOnly(cluster: Cluster): boolean {
  return cluster.brokers.length === 0;
}

/** Returns the listed brokers, else interchangeable ones, whose ids must never be shown. */
export function listModelBrokers(cluster: Cluster): Broker[] {
  if (!hasTypedCountsOnly(cluster)) {
    return cluster.brokers;
  }
  const rackCount = cluster.typedRackCount ?? 1;
  return Array.from({length: cluster.typedBrokerCount ?? 0}, (_, id) =>
    createBroker({id, rack: rackCount > 1 ? String(id % rackCount) : null}),
  );
}

/** A topic that is yet to be created loads no existing broker. */
export function isOnBrokers(topic: Topic, cluster: Cluster): boolean {
  return !topic.isPendingCreation || hasTypedCountsOnly(cluster);
}

export function collectFencedBrokerIds(cluster: Cluster): Set<number> {
  return new Set(cluster.brokers.filter(broker => broker.isFenced).map(broker => broker.id));
}

/** Returns how many times consumers read each byte of `topic`, or null if that is unknown. */
export function getReadCount(topic: Topic, model: ClusterModel): number | null {
  return getReadRatio(topic) ?? model.groupCounts.get(topic.id) ?? null;
}

/** Returns the described replicas, else the brokers on which a size was measured, else null. */
export function findReplicaBrokers(
  load: PartitionLoad,
  placement: Placement | undefined,
): readonly number[] | null {
  const brokerIds = load.replicas ?? placement?.sizes?.brokerIds[load.partition];
  return brokerIds === undefined || brokerIds.length === 0 ? null : brokerIds;
}

/** Without a described leader, it is the preferred one. Without a replica order, leaders rotate. */
export function findLeader(load: PartitionLoad, runningReplicas: readonly number[]): number {
  const index = load.replicas === null ? load.partition % runningReplicas.length : 0;
  return load.leader ?? runningReplicas[index] ?? NO_LEADER;
}

/** Returns the measured size of the replica on `brokerId`, or undefined. */
export function findReplicaBytes(
  placement: Placement | undefined,
  partition: number,
  brokerId: number,
): number | undefined {
  const replicaIndex = placement?.sizes?.brokerIds[partition]?.indexOf(brokerId) ?? -1;
  return replicaIndex < 0 ? undefined : placement?.sizes?.byteCounts[partition]?.[replicaIndex];
}

/** Returns what a leader sends to its running followers and its consumers. */
export function calculateOutRate(
  peakRate: number,
  runningReplicaCount: number,
  readCount: number,
): number {
  return peakRate * (Math.max(0, runningReplicaCount - 1) + readCount);
}

/** Returns the placement of a topic of which a listing at `measuredAt` found no replica. */
export function createDeletedPlacement(topicId: string, measuredAt: string): Placement {
  return createPlacement(topicId, {
    sizes: {measuredAt, brokerIds: [], byteCounts: [], baseline: null},
  });
}

/** True from `createDeletedPlacement` until an import describes or measures the topic again. */
function isDeletedFromCluster(placement: Placement | undefined): boolean {
  return (
    placement?.sizes?.brokerIds.length === 0 &&
    placement.replicas.every(replicas => replicas === null)
  );
}

export function createClusterModel(
  data: ResidentData & Pick<WorkspaceData, 'imports'>,
  placements: ClusterModel['placements'],
): ClusterModel {
  const groupCounts = new Map<string, number>();
  for (const {topicId, isRetired} of data.groups.flatMap(group => group.subscriptions)) {
    if (topicId !== null && !isRetired) {
      groupCounts.set(topicId, (groupCounts.get(topicId) ?? 0) + 1);
    }
  }
  return {
    cluster: {...(data.clusters[0] ?? createCluster()), platform: resolvePlatform(data)},
    assumptions: data.assumptions,
    // A fixed order makes ties and floating-point sums independent of the order of the records.
    topics: data.topics
      .filter(topic => !isDeletedFromCluster(placements.get(topic.id)))
      .sort((left, right) => compareCodeUnits(left.name, right.name)),
    placements,
    groupCounts,
  };
}

export function indexPlacements(placements: readonly Placement[]): Map<string, Placement> {
  return new Map(placements.map(placement => [placement.entityId, placement]));
}
