import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import type {Infeasibility} from '../types';
import {getAvailableSpace} from './feasibility';
import type {LoadDemand} from './loadLimits';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';

/** The cluster or one rack, and the number of visited replicas that must be on its brokers. */
type BrokerGroup = {
  rack: string | null;
  brokers: readonly BrokerNode[];
  /** What the brokers' ranges leave for the model's partitions. */
  space: number;
  replicaCount: number;
};

function createBrokerGroup(rack: string | null, brokers: readonly BrokerNode[]): BrokerGroup {
  const space = sumBy(brokers, broker => Math.max(0, broker.maxLoad - broker.fixedLoad));
  return {rack, brokers, space, replicaCount: 0};
}

/** The replicas of `group` all have at least `size`, which limits how many a broker can hold. */
function findSlotShortage(group: BrokerGroup, size: number): Infeasibility | null {
  const {rack, brokers, space, replicaCount} = group;
  // Each broker wastes less than one slot.
  if ((replicaCount + brokers.length) * size <= space) {
    return null;
  }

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

/**
 * A rack that cannot reach its brokers' minimum loads without `partition` needs a replica of it.
 * `spareLoads` has, for each rack, how far the most that it can hold is above those loads.
 */
function findRackShortage(
  partition: PartitionNode,
  spareLoads: readonly number[],
): Infeasibility | null {
  const rackCount = spareLoads.filter(spareLoad => spareLoad < partition.size).length;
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
  const cluster = createBrokerGroup(null, model.destinations);
  const racks = model.racks.map(({name, brokers}) => createBrokerGroup(name, brokers));
  const spareLoads = demand.rackBounds.map(
    ({rack, maxLoad}) => maxLoad - sumBy(rack.brokers, broker => broker.minLoad),
  );
  let reason: Infeasibility | null = null;
  yield* visitItems(partitions, partition => {
    if (!model.hasSizes || partition.size === 0) {
      return;
    }
    cluster.replicaCount += partition.targetFactor;
    reason ??= findSlotShortage(cluster, partition.size) ?? findRackShortage(partition, spareLoads);
    for (const rack of partition.minRackCount === racks.length ? racks : []) {
      rack.replicaCount += 1;
      reason ??= findSlotShortage(rack, partition.size);
    }
  });
  return reason;
}
