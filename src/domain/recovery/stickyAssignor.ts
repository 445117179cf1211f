import {groupByKey} from '../groupByKey';
import {assignPartitions, countPartitions} from './assignors';
import type {TopicRuns} from './assignors';
import type {ConsumerShares, PartitionRun} from './recoveryTypes';

// A sticky assignor only equalizes counts and keeps what it can. Which partitions move is not
// determined, so this module samples the possible assignments.

const MAX_SAMPLE_COUNT = 64;

/** Bounds samples × partitions. Random samples differ less as the partition count grows. */
const MAX_SAMPLED_PARTITION_COUNT = 4_096;

/** The Park–Miller generator. A fixed seed makes every estimate repeatable. */
function createRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({item}) => item);
}

function splitRun(run: PartitionRun): PartitionRun[] {
  return run.partitionCount === 1
    ? [run]
    : Array.from({length: run.partitionCount}, (_, index) => ({
        ...run,
        firstPartition: run.firstPartition + index,
        partitionCount: 1,
      }));
}

/** Each owner keeps its first partitions in the order of `partitions`. The others are dealt out. */
function assignSticky(
  partitions: readonly PartitionRun[],
  consumerCount: number,
): ConsumerShares[] {
  const partitionsByOwner = groupByKey(partitions, run => run.owner?.member?.id);
  partitionsByOwner.delete(undefined);
  const ownedLists = Array.from(partitionsByOwner.values());
  const minSize = Math.floor(partitions.length / consumerCount);
  let extraCount = partitions.length % consumerCount;

  const assignedLists = Array.from({length: consumerCount}, (_, index) => {
    const owned = ownedLists[index] ?? [];
    const keepsExtra = extraCount > 0 && owned.length > minSize;
    extraCount -= keepsExtra ? 1 : 0;
    return owned.slice(0, keepsExtra ? minSize + 1 : minSize);
  });
  const keptPartitions = new Set(assignedLists.flat());
  const freePartitions = partitions.filter(run => !keptPartitions.has(run)).reverse();
  for (let size = 0; size <= minSize; size += 1) {
    for (const assigned of assignedLists) {
      const run = assigned.length === size ? freePartitions.pop() : undefined;
      if (run !== undefined) {
        assigned.push(run);
      }
    }
  }
  return assignedLists.map(assigned => ({
    consumerCount: 1,
    shares: assigned.map(run => ({run, partitionCount: 1})),
  }));
}

/** Returns the assignments that keep the heaviest and the lightest partitions, and random ones. */
export function sampleStickyAssignments(
  topics: TopicRuns,
  consumerCount: number,
  targetSeconds: number,
): ConsumerShares[][] {
  const runs = topics.flat();
  const partitionCount = countPartitions(runs);
  const isSplittable = partitionCount <= Math.max(MAX_SAMPLED_PARTITION_COUNT, 2 * runs.length);
  if (runs.length === 1 || !isSplittable || consumerCount >= partitionCount) {
    return [assignPartitions(topics, 'roundrobin', consumerCount)];
  }
  const getRequiredRate = (run: PartitionRun): number => run.produceRate + run.lag / targetSeconds;
  const lightestFirst = runs
    .flatMap(splitRun)
    .sort((left, right) => getRequiredRate(left) - getRequiredRate(right));
  const random = createRandom();
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, MAX_SAMPLED_PARTITION_COUNT / partitionCount);
  const randomOrders = Array.from({length: Math.floor(sampleCount)}, () =>
    shuffleItems(lightestFirst, random),
  );
  return [lightestFirst, lightestFirst.slice().reverse(), ...randomOrders].map(partitions =>
    assignSticky(partitions, consumerCount),
  );
}
