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

function countRackReplicas({replicaCounts}: TopicNode, rack: RackNode): number {
  return rack.brokers.reduce((count, broker) => count + (replicaCounts[broker.index] ?? 0), 0);
}

/** A broker's even count is its share by capacity of its rack's `rackCount` replicas, rounded up. */
function countExcessReplicas(broker: BrokerNode, replicaCount: number, rackCount: number): number {
  if (replicaCount <= 1) {
    return 0;
  }
  const evenCount = Math.ceil((rackCount * broker.capacity) / broker.rack.capacity);
  return replicaCount > evenCount ? replicaCount - evenCount : 0;
}

/** Returns the size of the replicas of `topic` that exceed an even spread within `rack`. */
function calculateRackSkew(topic: TopicNode, rack: RackNode): number {
  const rackCount = countRackReplicas(topic, rack);
  const excessCount = sumBy(rack.brokers, broker =>
    countExcessReplicas(broker, topic.replicaCounts[broker.index] ?? 0, rackCount),
  );
  return excessCount * topic.meanSize;
}

/** Returns what `countChange` replicas on `changedBroker` add to the excess replicas of its rack. */
function countRackExcessChange(
  topic: TopicNode,
  changedBroker: BrokerNode,
  countChange: 1 | -1,
): number {
  const rackCount = countRackReplicas(topic, changedBroker.rack);
  return changedBroker.rack.brokers.reduce((change, broker) => {
    const count = topic.replicaCounts[broker.index] ?? 0;
    const newCount = broker === changedBroker ? count + countChange : count;
    return newCount <= 1 && count <= 1
      ? change
      : change +
          countExcessReplicas(broker, newCount, rackCount + countChange) -
          countExcessReplicas(broker, count, rackCount);
  }, 0);
}

/** Returns how much `move` would add to `calculateTotalSkew`. */
export function calculateSkewChange({
  partition: {topic},
  source,
  destination,
}: ReplicaMove): number {
  if (source.rack !== destination.rack) {
    const countChange =
      countRackExcessChange(topic, source, -1) + countRackExcessChange(topic, destination, 1);
    return countChange * topic.meanSize;
  }
  // Within a rack, the even counts stay as they are.
  const rackCount = countRackReplicas(topic, source.rack);
  const sourceCount = topic.replicaCounts[source.index] ?? 0;
  const destinationCount = topic.replicaCounts[destination.index] ?? 0;
  const removesExcess = countExcessReplicas(source, sourceCount, rackCount) > 0;
  const addsExcess = countExcessReplicas(destination, destinationCount + 1, rackCount) > 0;
  return (addsExcess ? topic.meanSize : 0) - (removesExcess ? topic.meanSize : 0);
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
