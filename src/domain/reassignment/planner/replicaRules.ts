import type {BrokerNode, PartitionNode, RackNode, ReplicaMove} from './model';

export function countReplicasInRack(replicas: readonly BrokerNode[], rack: RackNode): number {
  let count = 0;
  for (const broker of replicas) {
    if (broker.rack === rack) {
      count += 1;
    }
  }
  return count;
}

/** Each replica adds its share of its rack, which needs no allocation. */
export function countRacks(replicas: readonly BrokerNode[]): number {
  let count = 0;
  for (const broker of replicas) {
    count += 1 / countReplicasInRack(replicas, broker.rack);
  }
  return Math.round(count);
}

/** Before Kafka 4.3, a reassignment completes only once every target replica is in sync. */
export function keepsFencedReplica(partition: PartitionNode): boolean {
  return partition.initialReplicas.some(broker => broker.input.isFenced && !broker.isRemoved);
}

/** True if `partition` spans enough racks once its replica on `source` is in `rack`. */
export function canMoveToRack(
  {replicas, minRackCount}: PartitionNode,
  source: BrokerNode,
  rack: RackNode,
): boolean {
  const losesRack =
    source.rack !== rack &&
    countReplicasInRack(replicas, rack) > 0 &&
    countReplicasInRack(replicas, source.rack) === 1;
  return !losesRack || (replicas.length > minRackCount && countRacks(replicas) > minRackCount);
}

/** True if the replicas stay distinct, on usable brokers and in enough racks. Ignores load. */
export function isMoveAllowed({partition, source, destination}: ReplicaMove): boolean {
  return (
    !destination.isRemoved &&
    !destination.input.isFenced &&
    !partition.replicas.includes(destination) &&
    canMoveToRack(partition, source, destination.rack)
  );
}

/** `replicas` is never empty. */
export function getPreferredLeader(replicas: readonly BrokerNode[]): BrokerNode {
  return replicas[0] as BrokerNode;
}
