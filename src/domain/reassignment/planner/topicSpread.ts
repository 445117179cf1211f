import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import type {BrokerNode, PlacementModel, RackNode, ReplicaMove, TopicNode} from './model';

/** Keeps an even count such as 3.0000000001 from rounding up to 4. */
const COUNT_TOLERANCE = 1e-6;

/** Returns the replicas of `topic` on `broker` above its even share. It is negative below that. */
export function calculateTopicSurplus(topic: TopicNode, broker: BrokerNode): number {
  const replicaCount = topic.replicaCounts[broker.index] ?? 0;
  return replicaCount - topic.targetReplicaCount * broker.evenShare + COUNT_TOLERANCE;
}

/**
 * Returns the size of the replicas of `topic` that exceed an even spread within `rack`. A broker's
 * even count is its share by capacity, rounded up, and a replica has the topic's mean size.
 */
function calculateRackSkew(topic: TopicNode, rack: RackNode): number {
  let rackCount = 0;
  for (const broker of rack.brokers) {
    rackCount += topic.replicaCounts[broker.index] ?? 0;
  }
  let surplusCount = 0;
  for (const broker of rack.brokers) {
    const replicaCount = topic.replicaCounts[broker.index] ?? 0;
    if (replicaCount > 1) {
      const evenCount = Math.ceil((rackCount * broker.capacity) / rack.capacity);
      surplusCount += Math.max(0, replicaCount - evenCount);
    }
  }
  return surplusCount * Math.round(topic.totalSize / topic.partitionCount);
}

function calculateAffectedSkew({partition, source, destination}: ReplicaMove): number {
  const sourceSkew = calculateRackSkew(partition.topic, source.rack);
  return source.rack === destination.rack
    ? sourceSkew
    : sourceSkew + calculateRackSkew(partition.topic, destination.rack);
}

function transferReplicaCount(
  {replicaCounts}: TopicNode,
  source: BrokerNode,
  destination: BrokerNode,
): void {
  replicaCounts[source.index] = (replicaCounts[source.index] ?? 0) - 1;
  replicaCounts[destination.index] = (replicaCounts[destination.index] ?? 0) + 1;
}

/** Returns how much `move` would add to `calculateTotalSkew`. */
export function calculateSkewChange(move: ReplicaMove): number {
  const {partition, source, destination} = move;
  const skewBefore = calculateAffectedSkew(move);
  transferReplicaCount(partition.topic, source, destination);
  const skewAfter = calculateAffectedSkew(move);
  transferReplicaCount(partition.topic, destination, source);
  return skewAfter - skewBefore;
}

/** Returns the sum of `calculateRackSkew` over all topics and racks. */
export function* calculateTotalSkew(model: PlacementModel): IncrementalTask<number> {
  let skew = 0;
  yield* visitItems(model.topics, topic => {
    skew += sumBy(model.racks, rack => calculateRackSkew(topic, rack));
  });
  return skew;
}

export function listNewBrokers(model: PlacementModel): BrokerNode[] {
  return model.destinations.filter(broker => broker.initialReplicaCount === 0);
}
