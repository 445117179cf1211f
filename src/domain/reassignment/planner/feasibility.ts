import {sumBy} from '../../sumBy';
import type {Infeasibility, PlannerInput} from '../types';
import type {LoadDemand} from './loadLimits';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';
import {keepsFencedReplica} from './replicaRules';

function listBrokerIds(brokers: readonly BrokerNode[]): number[] {
  return brokers.map(broker => broker.input.id);
}

/** Returns why some partition can have no valid replica list, whatever its size. */
export function findReplicaInfeasibility(
  model: PlacementModel,
  input: PlannerInput,
): Infeasibility | null {
  const remainingBrokers = model.brokers.filter(broker => !broker.isRemoved);
  const brokersWithoutRack = remainingBrokers.filter(broker => broker.rack.name === null);
  if (brokersWithoutRack.length > 0 && model.racks.length > 1) {
    return {kind: 'missingRacks', brokerIds: listBrokerIds(brokersWithoutRack)};
  }

  const fencedIds = listBrokerIds(remainingBrokers.filter(broker => broker.input.isFenced));
  const usableRackCount = model.racks.filter(rack => rack.brokers.length > 0).length;

  function needsFencedBroker(partition: PartitionNode): boolean {
    return (
      partition.targetFactor > model.destinations.length ||
      partition.minRackCount > usableRackCount ||
      keepsFencedReplica(partition)
    );
  }

  for (const partition of model.invalidPartitions) {
    const {topic, replicas} = partition.input;
    const replicationFactor = partition.targetFactor;
    const minInSyncReplicas = input.minInSyncReplicas.get(topic) ?? 1;
    if (replicationFactor > remainingBrokers.length) {
      return {
        kind: 'tooFewBrokers',
        topic,
        replicationFactor,
        brokerCount: remainingBrokers.length,
      };
    }
    if (replicationFactor < replicas.length && replicationFactor < minInSyncReplicas) {
      return {kind: 'belowMinInSync', topic, replicationFactor, minInSyncReplicas};
    }
    if (fencedIds.length > 0 && needsFencedBroker(partition)) {
      return {kind: 'fencedBrokers', topic, brokerIds: fencedIds};
    }
  }
  return null;
}

/** The most that `broker` may hold at the end, leaving balance aside. */
export function getAvailableSpace(broker: BrokerNode): number {
  return Math.max(broker.diskLimit, broker.maxLoad);
}

function findSpaceShortage({totalLoad, rackBounds}: LoadDemand): Infeasibility | null {
  const racks = rackBounds.map(bounds => ({
    ...bounds,
    space: sumBy(bounds.rack.brokers, getAvailableSpace),
  }));
  const shortRacks = racks.filter(({minLoad, space}) => minLoad > space);
  const [shortRack] = shortRacks;
  if (shortRack !== undefined && shortRacks.length < racks.length) {
    const {rack, minLoad, space} = shortRack;
    return {kind: 'diskSpace', rack: rack.name, requiredBytes: minLoad, availableBytes: space};
  }
  const availableBytes = sumBy(racks, ({maxLoad, space}) => Math.min(maxLoad, space));
  return totalLoad > availableBytes
    ? {kind: 'diskSpace', rack: null, requiredBytes: totalLoad, availableBytes}
    : null;
}

function findOversizedPartition({destinations, partitions}: PlacementModel): Infeasibility | null {
  const smallestMaxLoad = Math.min(...destinations.map(broker => broker.maxLoad));

  function fitsEnoughBrokers(
    {size, targetFactor}: PartitionNode,
    getLimit: (broker: BrokerNode) => number,
  ): boolean {
    return destinations.filter(broker => size <= getLimit(broker)).length >= targetFactor;
  }

  const oversized = partitions.find(
    partition =>
      partition.size > smallestMaxLoad &&
      !keepsFencedReplica(partition) &&
      !fitsEnoughBrokers(partition, broker => broker.maxLoad),
  );
  if (oversized === undefined) {
    return null;
  }
  const limit = fitsEnoughBrokers(oversized, getAvailableSpace) ? 'balance' : 'disk';
  return {kind: 'partitionSize', partition: oversized.input, limit};
}

/** Returns why the data cannot fit within the brokers' load limits. */
export function findLoadInfeasibility(
  model: PlacementModel,
  demand: LoadDemand,
): Infeasibility | null {
  return findSpaceShortage(demand) ?? findOversizedPartition(model);
}
