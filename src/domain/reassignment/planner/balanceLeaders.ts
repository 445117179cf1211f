import {createItemPass, runPasses, visitItems} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {isRelocated} from './model';
import type {PartitionNode, PlacementModel} from './model';
import {getPreferredLeader} from './replicaRules';

/**
 * A leader changes only between brokers whose loads differ by more than this share of the mean,
 * and by twice as much if that adds an entry to the plan.
 */
const LEADER_TOLERANCE = 0.05;

/** Partitions that are only reordered add at most this share to the entries of a plan with moves. */
const MAX_REORDERED_SHARE = 0.2;

/** A plan without moves repeats its pass over the partitions at most this often. */
const MAX_REORDER_PASS_COUNT = 10;

/** An idle partition still costs its leader this share of the mean partition's load. */
const IDLE_LOAD = 0.5;

/** Keeps each remaining replica at its index, and puts new ones in the vacated slots or last. */
export function restoreReplicaOrder(partition: PartitionNode): void {
  const {replicas, initialReplicas} = partition;
  if (
    replicas === initialReplicas ||
    initialReplicas.every((broker, index) => broker === replicas[index])
  ) {
    return;
  }
  const addedBrokers = replicas.filter(broker => !initialReplicas.includes(broker));
  partition.replicas = initialReplicas
    .map(broker => (replicas.includes(broker) ? broker : addedBrokers.shift()))
    .filter(broker => broker !== undefined)
    .concat(addedBrokers);
}

/** A partition's load is relative to the mean: by write rate where that is known, else by size. */
function createLoadEstimator({
  partitions,
  meanSize,
}: PlacementModel): (partition: PartitionNode) => number {
  let totalRate = 0;
  let ratedCount = 0;
  for (const {input} of partitions) {
    if (input.writeBytesPerSecond !== null) {
      totalRate += input.writeBytesPerSecond;
      ratedCount += 1;
    }
  }
  const rateWeight = totalRate > 0 ? ratedCount / totalRate : 0;
  const sizeWeight = meanSize > 0 ? 1 / meanSize : 0;
  return ({input, size}) =>
    IDLE_LOAD +
    (input.writeBytesPerSecond === null
      ? size * sizeWeight
      : input.writeBytesPerSecond * rateWeight);
}

/** Evens out the preferred leaders' load by reordering `partitions`, which are largest first. */
export function* balanceLeaders(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
): IncrementalTask<void> {
  const estimateLoad = createLoadEstimator(model);
  const relocatedPartitions: PartitionNode[] = [];
  const otherPartitions: PartitionNode[] = [];
  let meanLoad = 0;
  let reorderBudget = 0;

  function countLeader(partition: PartitionNode): void {
    const load = estimateLoad(partition);
    getPreferredLeader(partition.replicas).leaderLoad += load;
    meanLoad += load / model.destinations.length;
  }

  /** Returns whether it changed the preferred leader. */
  function improveLeader(partition: PartitionNode, minGap: number): boolean {
    const leader = getPreferredLeader(partition.replicas);
    let candidate = leader;
    for (const broker of partition.replicas) {
      candidate = broker.leaderLoad < candidate.leaderLoad ? broker : candidate;
    }
    const gap = leader.leaderLoad - candidate.leaderLoad;
    if (gap <= minGap || gap <= estimateLoad(partition)) {
      return false;
    }
    leader.leaderLoad -= estimateLoad(partition);
    candidate.leaderLoad += estimateLoad(partition);
    partition.replicas = [candidate, ...partition.replicas.filter(broker => broker !== candidate)];
    return true;
  }

  function classifyPartition(partition: PartitionNode): void {
    if (isRelocated(partition)) {
      relocatedPartitions.push(partition);
      reorderBudget += MAX_REORDERED_SHARE;
    } else {
      otherPartitions.push(partition);
    }
  }

  function improveRelocated(partition: PartitionNode): void {
    improveLeader(partition, meanLoad * LEADER_TOLERANCE);
  }

  function improveWithinBudget(partition: PartitionNode): void {
    if (reorderBudget >= 1 && improveLeader(partition, 2 * meanLoad * LEADER_TOLERANCE)) {
      reorderBudget -= 1;
    }
  }

  function* reorderAll(): IncrementalTask<void> {
    let isImproved = true;
    for (let index = 0; isImproved && index < MAX_REORDER_PASS_COUNT; index += 1) {
      isImproved = false;
      const pass = visitItems(partitions, partition => {
        isImproved = improveLeader(partition, 2 * meanLoad * LEADER_TOLERANCE) || isImproved;
      });
      yield* scaleProgress(
        pass,
        index / MAX_REORDER_PASS_COUNT,
        (index + 1) / MAX_REORDER_PASS_COUNT,
      );
    }
  }

  function reorderAlongMoves(): IncrementalTask<void> {
    return runPasses([
      // The second pass revises the largest partitions, with the smaller ones' leaders known.
      createItemPass(() => relocatedPartitions, improveRelocated),
      createItemPass(() => relocatedPartitions, improveRelocated),
      createItemPass(() => otherPartitions, improveWithinBudget),
    ]);
  }

  yield* scaleProgress(visitItems(model.partitions, countLeader), 0, 0.2);
  yield* scaleProgress(visitItems(partitions, classifyPartition), 0.2, 0.4);
  yield* scaleProgress(relocatedPartitions.length > 0 ? reorderAlongMoves() : reorderAll(), 0.4, 1);
}
