import {formatNumber} from '../formatting';
import type {ConsumerLoad} from '../simulateDrain';
import {assignPartitions, countPartitions, listPartitions} from './assignors';
import type {PartitionSet} from './assignors';
import {getDrainSeconds} from './drainFormula';
import {findObservedMembers} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';

export type ConsumerAssignment = {
  consumerIndex: number;
  /** Null unless the assignment comes from a snapshot. */
  memberId: string | null;
  partitions: PartitionSet;
  stalledPartitions: number[];
  load: ConsumerLoad;
};

const MAX_LISTED_RUN_COUNT = 6;

/** Orders loads slowest first; those that never drain by the growth of their lag. */
export function compareLoads(left: ConsumerLoad, right: ConsumerLoad): number {
  const leftSeconds = getDrainSeconds(left.drain);
  const rightSeconds = getDrainSeconds(right.drain);
  return leftSeconds === rightSeconds ? left.netRate - right.netRate : rightSeconds - leftSeconds;
}

/** Lists each consumer that holds a partition, slowest first. */
export function listConsumerAssignments({
  workload,
  plan,
  loads,
  idleConsumerCount,
}: RecoveryEstimate): ConsumerAssignment[] {
  if (plan.consumerCount === 0) {
    return [];
  }
  const members = findObservedMembers(workload, plan);
  const assignment = {
    assignor: workload.assignor,
    partitionCount: plan.partitionCount,
    consumerCount: plan.consumerCount - idleConsumerCount,
  };
  const stalledSet = new Set(workload.stalledPartitions);
  return loads
    .flatMap(load => new Array<ConsumerLoad>(load.consumerCount).fill(load))
    .map((load, consumerIndex) => {
      const member = members?.[consumerIndex];
      const partitions = member?.partitions ?? assignPartitions(assignment, consumerIndex);
      const stalledPartitions = listPartitions(partitions).filter(partition =>
        stalledSet.has(partition),
      );
      return {
        consumerIndex,
        memberId: member?.memberId ?? null,
        partitions,
        stalledPartitions,
        load,
      };
    })
    .sort(
      (left, right) =>
        compareLoads(left.load, right.load) || left.consumerIndex - right.consumerIndex,
    );
}

/** Returns "0–3, 8", or "0, 4, 8, 12, 16, 20 and 244 more". */
function formatPartitionNumbers(partitions: PartitionSet): string {
  const runs: {first: number; last: number}[] = [];
  let listedCount = 0;
  for (const partition of listPartitions(partitions)) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.last === partition - 1) {
      lastRun.last = partition;
    } else if (runs.length < MAX_LISTED_RUN_COUNT) {
      runs.push({first: partition, last: partition});
    } else {
      break;
    }
    listedCount += 1;
  }
  const text = runs
    .map(({first, last}) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  const omittedCount = countPartitions(partitions) - listedCount;
  return omittedCount === 0 ? text : `${text} and ${formatNumber(omittedCount)} more`;
}

/** Returns "Partition 3" or "Partitions 0–3". */
export function describePartitions(partitions: PartitionSet): string {
  const noun = countPartitions(partitions) === 1 ? 'Partition' : 'Partitions';
  return `${noun} ${formatPartitionNumbers(partitions)}`;
}
