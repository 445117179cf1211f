import {createItemPass, runPasses} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {groupByKey} from '../../groupByKey';
import {applyMove, getViolation, isNearEmpty} from './model';
import type {BrokerNode, PartitionNode, PlacementModel, ReplicaMove} from './model';
import {canMoveToRack} from './replicaRules';
import {calculateTopicSurplus, listNewBrokers} from './topicSpread';

/** One greedy pass over the partitions. */
type Sweep = {
  /**
   * `improve` moves a topic's surplus to new brokers, smallest partitions first. The others take
   * the largest first, and `preserve` gives no broker more than its share of a topic.
   */
  topicSpread: 'improve' | 'preserve' | 'ignore';
  /** Whether one copy must serve two brokers: one above its range and one below. */
  servesBothBrokers: boolean;
};

const SWEEPS: readonly Sweep[] = [
  {topicSpread: 'improve', servesBothBrokers: true},
  {topicSpread: 'preserve', servesBothBrokers: true},
  {topicSpread: 'ignore', servesBothBrokers: true},
  {topicSpread: 'improve', servesBothBrokers: false},
  {topicSpread: 'preserve', servesBothBrokers: false},
  {topicSpread: 'ignore', servesBothBrokers: false},
];

/** The share of the copies that may overshoot, which saves a tail of ever smaller moves. */
const OVERSHOOT_SHARE = 0.002;

/** Returns a function that makes the moves of one partition that `sweep` allows. */
function createSweepVisitor(
  model: PlacementModel,
  {topicSpread, servesBothBrokers}: Sweep,
  maxOvershoot: number,
): (partition: PartitionNode) => void {
  const candidates = topicSpread === 'improve' ? listNewBrokers(model) : model.destinations;
  const candidatesByRack = Array.from(
    groupByKey(candidates, broker => broker.rack),
    ([rack, brokers]) => ({
      rack,
      brokers,
      underloadedBrokers: brokers.filter(broker => broker.load < broker.minLoad),
    }),
  );

  /** Returns the emptiest broker that can take the replica and lacks at least `minDeficit`. */
  function findDestination(
    partition: PartitionNode,
    source: BrokerNode,
    minDeficit: number,
  ): BrokerNode | null {
    let best: BrokerNode | null = null;
    for (const {rack, brokers, underloadedBrokers} of candidatesByRack) {
      if (!canMoveToRack(partition, source, rack)) {
        continue;
      }
      for (const broker of minDeficit > 0 ? underloadedBrokers : brokers) {
        if (
          broker.minLoad - broker.load >= minDeficit &&
          (best === null || broker.deviation < best.deviation) &&
          broker.load + partition.size <= broker.maxLoad &&
          (topicSpread === 'ignore' || calculateTopicSurplus(partition.topic, broker) < 0) &&
          !partition.replicas.includes(broker)
        ) {
          best = broker;
        }
      }
    }
    return best;
  }

  /** Returns the deficit that a destination needs for the whole copy to count, or null if none does. */
  function calculateMinDeficit(size: number, sourceExcess: number): number | null {
    const usefulSize = size > maxOvershoot ? size - maxOvershoot : 1;
    if (!servesBothBrokers) {
      return sourceExcess >= usefulSize ? -Infinity : usefulSize;
    }
    // The larger total decides the cost, so overshooting on the other side is free.
    if (model.excess > model.deficit) {
      return sourceExcess >= usefulSize ? 1 : null;
    }
    return sourceExcess > 0 ? usefulSize : null;
  }

  /** Returns the move from the fullest broker that has one. */
  function findMove(partition: PartitionNode): ReplicaMove | null {
    let best: ReplicaMove | null = null;
    for (const source of partition.replicas) {
      if (
        (best === null || source.deviation > best.source.deviation) &&
        source.load - partition.size >= source.minLoad &&
        (topicSpread !== 'improve' || calculateTopicSurplus(partition.topic, source) >= 1)
      ) {
        const minDeficit = calculateMinDeficit(partition.size, source.load - source.maxLoad);
        const destination =
          minDeficit === null ? null : findDestination(partition, source, minDeficit);
        best = destination === null ? best : {partition, source, destination};
      }
    }
    return best;
  }

  return partition => {
    for (let move = findMove(partition); move !== null; move = findMove(partition)) {
      applyMove(model, move);
    }
  };
}

/**
 * Moves replicas off brokers above their range and onto brokers below it, as long as every copied
 * byte is needed. `partitions` are the movable ones, largest first.
 */
export function* makeBalancingMoves(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
): IncrementalTask<void> {
  if (getViolation(model) === 0) {
    return;
  }
  const expectedSize = model.copiedSize + Math.max(model.excess, model.deficit);
  const maxOvershoot = (expectedSize * OVERSHOOT_SHARE) / model.destinations.length;
  const largestFirst = partitions.filter(partition => !isNearEmpty(model, partition));
  const smallestFirst = listNewBrokers(model).length > 0 ? [...partitions].reverse() : [];

  function hasWork({servesBothBrokers}: Sweep): boolean {
    return servesBothBrokers ? model.excess > 0 && model.deficit > 0 : getViolation(model) > 0;
  }

  for (const [index, sweep] of SWEEPS.entries()) {
    const visitNext = createItemPass(
      () => (sweep.topicSpread === 'improve' ? smallestFirst : largestFirst),
      createSweepVisitor(model, sweep, maxOvershoot),
    );
    const task = runPasses([() => (hasWork(sweep) ? visitNext() : 1)]);
    yield* scaleProgress(task, index / SWEEPS.length, (index + 1) / SWEEPS.length);
  }
}
