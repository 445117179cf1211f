import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import type {Infeasibility} from '../types';
import {getAvailableSpace} from './feasibility';
import type {LoadDemand} from './loadLimits';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';

/** The cluster or one rack, and the number of visited replicas that must be on its brokers. */
type BrokerGroup = {rack: string | null; brokers: readonly BrokerNode[]; replicaCount: number};

/** The replicas of `group` all have at least `size`, which limits how many a broker can hold. */
function findSlotShortage(group: BrokerGroup, size: number): Infeasibility | null {
  const {rack, brokers, replicaCount} = group;

  function countSlots(getLimit: (broker: BrokerNode) => number): number {
    return sumBy(brokers, broker =>
      Math.floor(Math.max(0, getLimit(broker) - broker.fixedLoad) / size),
    );
  }

  const balancedSlotCount = countSlots(broker => broker.maxLoad);
  if (replicaCount <= balancedSlotCount) {
    return null;
  }
  const diskSlotCount = countSlots(getAvailableSpace);
  const shortage = {kind: 'largeReplicas', rack, replicaCount, minSizeBytes: size} as const;
  return replicaCount > diskSlotCount
    ? {...shortage, slotCount: diskSlotCount, limit: 'disk'}
    : {...shortage, slotCount: balancedSlotCount, limit: 'balance'};
}

/** A rack that cannot reach its brokers' minimum loads without `partition` needs a replica of it. */
function findRackShortage(
  partition: PartitionNode,
  {rackBounds}: LoadDemand,
): Infeasibility | null {
  const rackCount = rackBounds.filter(
    ({rack, maxLoad}) => maxLoad - partition.size < sumBy(rack.brokers, broker => broker.minLoad),
  ).length;
  const replicationFactor = partition.targetFactor;
  return rackCount > replicationFactor
    ? {kind: 'rackBalance', partition: partition.input, replicationFactor, rackCount}
    : null;
}

/**
 * Returns why data that fits in total cannot be divided among the brokers, since a partition cannot
 * be split. `partitions` are the movable ones, largest first.
 */
export function* findPackingInfeasibility(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
  demand: LoadDemand,
): IncrementalTask<Infeasibility | null> {
  const cluster: BrokerGroup = {rack: null, brokers: model.destinations, replicaCount: 0};
  const racks = model.racks.map(({name, brokers}) => ({rack: name, brokers, replicaCount: 0}));
  let reason: Infeasibility | null = null;
  yield* visitItems(partitions, partition => {
    if (!model.hasSizes || partition.size === 0) {
      return;
    }
    cluster.replicaCount += partition.targetFactor;
    reason ??= findSlotShortage(cluster, partition.size) ?? findRackShortage(partition, demand);
    for (const rack of partition.minRackCount === racks.length ? racks : []) {
      rack.replicaCount += 1;
      reason ??= findSlotShortage(rack, partition.size);
    }
  });
  return reason;
}
