import {assignPartitions, listPartitions} from './assignors';
import type {PartitionSet} from './assignors';
import {getDrainSeconds} from './drainFormula';
import {findObservedMembers} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';
import type {ConsumerLoad} from './simulateDrain';

export type ConsumerAssignment = {
  consumerIndex: number;
  /** Null unless the assignment comes from a snapshot. */
  memberId: string | null;
  partitions: PartitionSet;
  stalledPartitions: number[];
  load: ConsumerLoad;
};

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
