import {sumBy} from '../sumBy';
import {isOnTimeAtMaxRate} from './commitError';
import {calculateDrain, calculateNetRate, isOverTarget} from './drainFormula';
import type {LoadInput} from './tooEarlyCause';

/** Why a group that is late by its measured rates may be on time. */
export type LateCaveat = 'commitInterval' | 'unknownOwners';

/**
 * Without member ids, each partition keeps its measured rate. A consumer of several gives the rate
 * of one that has caught up to the others, and at best the group then drains as a whole.
 */
function isOnTimeWithSharedRates({
  workload,
  plan,
  loads,
  usesObservedAssignment,
}: LoadInput): boolean {
  const mayShareConsumers = (plan.consumerCount ?? 1) < loads.length;
  if (
    !usesObservedAssignment ||
    workload.observation?.namedMemberCount !== 0 ||
    !mayShareConsumers
  ) {
    return false;
  }
  const netRate = calculateNetRate(
    sumBy(loads, load => load.consumeRate),
    sumBy(loads, load => load.produceRate),
  );
  return !isOverTarget(calculateDrain(workload.lag ?? 0, netRate), workload.targetSeconds);
}

export function findLateCaveat(input: LoadInput): LateCaveat | null {
  if (isOnTimeAtMaxRate(input)) {
    return 'commitInterval';
  }
  return isOnTimeWithSharedRates(input) ? 'unknownOwners' : null;
}
