import {visitItems} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {addReplica, getViolation, isNearEmpty, removeReplica, setReplicas} from './model';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';
import {countRacks, countReplicasInRack} from './replicaRules';
import {calculateTopicSurplus} from './topicSpread';

/** A broker that already has its share of a topic ranks as if its disk were 5 points fuller. */
const TOPIC_PENALTY = 0.05;

const MAX_REVISION_COUNT = 6;

/** Revisions stop once one leaves more than this share of the violation. */
const STALLED_VIOLATION_SHARE = 0.995;

/** Near-empty partitions even out replica counts, since they cannot even out load. */
function getReplicaCountWeight(model: PlacementModel, partition: PartitionNode): number | null {
  return isNearEmpty(model, partition) ? model.destinations.length / model.partitions.length : null;
}

/** Returns the fullest replica among those that the rack rule lets `partition` lose. */
function chooseReplicaToDrop(
  model: PlacementModel,
  partition: PartitionNode,
  topicPenalty: number,
): BrokerNode {
  const {replicas, topic, minRackCount} = partition;
  const countWeight = getReplicaCountWeight(model, partition);
  const hasSpareRack = countRacks(replicas) > minRackCount;

  function calculateRank(broker: BrokerNode): number {
    const usage = countWeight === null ? broker.deviation : broker.replicaCount * countWeight;
    return usage + (calculateTopicSurplus(topic, broker) >= 1 ? topicPenalty : 0);
  }

  return replicas
    .filter(broker => hasSpareRack || countReplicasInRack(replicas, broker.rack) > 1)
    .reduce((best, broker) => (calculateRank(broker) > calculateRank(best) ? broker : best));
}

/** Returns the emptiest broker among those that the rack rule lets `partition` gain. */
function chooseDestination(
  model: PlacementModel,
  partition: PartitionNode,
  topicPenalty: number,
): BrokerNode {
  const {replicas, topic, minRackCount} = partition;
  const countWeight = getReplicaCountWeight(model, partition);
  const needsNewRack = countRacks(replicas) < minRackCount;
  let best: BrokerNode | null = null;
  let bestRank = Infinity;
  for (const rack of model.racks) {
    if (needsNewRack && countReplicasInRack(replicas, rack) > 0) {
      continue;
    }
    for (const broker of rack.brokers) {
      const usage = countWeight === null ? broker.deviation : broker.replicaCount * countWeight;
      if (usage >= bestRank) {
        continue;
      }
      const rank = usage + (calculateTopicSurplus(topic, broker) >= 0 ? topicPenalty : 0);
      if (rank < bestRank && !replicas.includes(broker)) {
        best = broker;
        bestRank = rank;
      }
    }
  }
  if (best === null) {
    throw new Error(
      `No destination: topic=${partition.input.topic} targetFactor=${partition.targetFactor}`,
    );
  }
  return best;
}

/** True while `partition` has too many replicas, or too few free slots for the racks it lacks. */
function mustDropReplica({replicas, targetFactor, minRackCount}: PartitionNode): boolean {
  const freeSlotCount = targetFactor - replicas.length;
  return freeSlotCount < 0 || countRacks(replicas) + freeSlotCount < minRackCount;
}

/** Makes the replica list of `partition` valid with the fewest copies. */
function repairPartition(
  model: PlacementModel,
  partition: PartitionNode,
  topicPenalty: number,
): void {
  for (const broker of partition.replicas) {
    if (broker.isRemoved) {
      removeReplica(model, partition, broker);
    }
  }
  while (mustDropReplica(partition)) {
    removeReplica(model, partition, chooseReplicaToDrop(model, partition, topicPenalty));
  }
  while (partition.replicas.length < partition.targetFactor) {
    addReplica(model, partition, chooseDestination(model, partition, topicPenalty));
  }
}

/**
 * Makes the copies and drops that every valid plan needs, and directs them so that they also even
 * out the load. `partitions` are the invalid ones, largest first.
 */
export function* makeRequiredMoves(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
): IncrementalTask<void> {
  yield* scaleProgress(
    visitItems(partitions, partition => repairPartition(model, partition, TOPIC_PENALTY)),
    0,
    0.5,
  );

  // Each choice is revised with the later ones known, now by load alone. That copies nothing more.
  function revisePartition(partition: PartitionNode): void {
    if (getViolation(model) > 0 && !isNearEmpty(model, partition)) {
      setReplicas(model, partition, partition.initialReplicas);
      repairPartition(model, partition, 0);
    }
  }

  for (let index = 0; index < MAX_REVISION_COUNT && getViolation(model) > 0; index += 1) {
    const previousViolation = getViolation(model);
    const progress = 0.5 + (0.5 * index) / MAX_REVISION_COUNT;
    yield* scaleProgress(
      visitItems(partitions, revisePartition),
      progress,
      progress + 0.5 / MAX_REVISION_COUNT,
    );
    if (getViolation(model) > previousViolation * STALLED_VIOLATION_SHARE) {
      return;
    }
  }
}
