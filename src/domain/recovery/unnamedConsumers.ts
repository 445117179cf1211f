import {isAtCapacity} from '../snapshots/measureMembers';
import type {GroupRate} from '../snapshots/measureMembers';
import {SLOW_RATE_RATIO} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import type {Observation} from './workload';

// Output without member ids gives rates by partition, so each of `members` is one partition.

function calculateMeanRate({members}: Observation, consumerCount: number): number {
  const totalRate = sumBy(
    members,
    ({rates}) => rates && (rates.confirmedRate ?? rates.consumeRate),
  );
  return totalRate / Math.min(consumerCount, members.length);
}

/** Returns the most partitions that any assignor gives one of `consumerCount` consumers. */
export function countMaxOwnedPartitions({topics}: Observation, consumerCount: number): number {
  return sumBy(topics, ({readings}) => Math.ceil(readings.length / consumerCount));
}

/**
 * Returns the rates of the slow consumers, ascending. A backlogged partition reveals one when its
 * rate is too low even for the consumer with the most partitions.
 */
export function listUnnamedSlowRates(
  observation: Observation,
  consumerCount: number | null,
): number[] {
  if (!consumerCount || observation.namedMemberCount > 0) {
    return [];
  }
  const maxPartitionCount = countMaxOwnedPartitions(observation, consumerCount);
  const minRate = calculateMeanRate(observation, consumerCount) * SLOW_RATE_RATIO;
  const partitionRates = observation.members
    .flatMap(({rates}) => (rates && isAtCapacity(rates) ? rates.consumeRate : []))
    .filter(rate => rate * maxPartitionCount < minRate)
    .sort((left, right) => left - right);
  const slowRates: number[] = [];
  for (let index = 0; index < partitionRates.length; index += maxPartitionCount) {
    slowRates.push(sumBy(partitionRates.slice(index, index + maxPartitionCount), rate => rate));
  }
  return slowRates.sort((left, right) => left - right);
}

/** The busy consumers share the measured total. Idle or slow ones make that a lower bound. */
export function estimateUnnamedRate(
  observation: Observation,
  consumerCount: number | null,
): GroupRate | null {
  const {members, namedMemberCount} = observation;
  const busyCount = members.filter(({rates}) => rates && isAtCapacity(rates)).length;
  if (!consumerCount || namedMemberCount > 0 || busyCount === 0) {
    return null;
  }
  return {
    rate: calculateMeanRate(observation, consumerCount),
    isLowerBound:
      busyCount < members.length || listUnnamedSlowRates(observation, consumerCount).length > 0,
  };
}
