import {isRelocated} from './model';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';

/** Returns the brokers that cannot take all of their copies before they delete a replica. */
export function listConstrainedBrokers(model: PlacementModel): BrokerNode[] {
  return model.destinations.filter(
    ({initialLoad, copiedSize, diskLimit}) =>
      copiedSize > 0 && initialLoad + copiedSize > diskLimit,
  );
}

/**
 * Splits `partitions` into stages whose copies all fit under the disk limits, given that old
 * replicas are deleted only when their stage ends. Returns null if some copies wait for each other.
 */
export function scheduleCopies(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
): (readonly PartitionNode[])[] | null {
  const disks = listConstrainedBrokers(model).map(broker => ({
    broker,
    freeSpace: broker.diskLimit - broker.initialLoad,
  }));
  if (disks.length === 0) {
    return [partitions];
  }
  const disksByBroker = new Map(disks.map(disk => [disk.broker, disk]));

  function listDisks(
    brokers: readonly BrokerNode[],
    excludedBrokers: readonly BrokerNode[],
  ): typeof disks {
    return brokers.flatMap(broker =>
      excludedBrokers.includes(broker) ? [] : (disksByBroker.get(broker) ?? []),
    );
  }

  function reserveSpace({replicas, initialReplicas, size}: PartitionNode): boolean {
    const receivingDisks = listDisks(replicas, initialReplicas);
    if (size > 0 && receivingDisks.some(disk => disk.freeSpace < size)) {
      return false;
    }
    receivingDisks.forEach(disk => (disk.freeSpace -= size));
    return true;
  }

  const stages: PartitionNode[][] = [];
  let pending = partitions;
  while (pending.length > 0) {
    const stage: PartitionNode[] = [];
    const deferred: PartitionNode[] = [];
    pending.forEach(partition => (reserveSpace(partition) ? stage : deferred).push(partition));
    if (stage.length === 0) {
      return null;
    }
    for (const {replicas, initialReplicas, size} of stage) {
      listDisks(initialReplicas, replicas).forEach(disk => (disk.freeSpace += size));
    }
    stages.push(stage);
    pending = deferred;
  }
  return stages;
}

export function canScheduleCopies(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
): boolean {
  return (
    listConstrainedBrokers(model).length === 0 ||
    scheduleCopies(model, partitions.filter(isRelocated)) !== null
  );
}
