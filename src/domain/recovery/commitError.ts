import {calculateRateError} from '../snapshots/commitTiming';
import type {RateError} from '../snapshots/commitTiming';
import {isAtCapacity} from '../snapshots/measureMembers';
import type {MemberMeasurement} from '../snapshots/measureMembers';
import {calculateDrain, calculateNetRate, isOverTarget} from './drainFormula';
import type {ConsumerLoad} from './recoveryTypes';
import type {LoadInput} from './tooEarlyCause';

// A rate from few commits is inexact, which matters only where it decides the verdict.

/** From this many commits, a rate is as exact as that of an ordinary client after a minute. */
const MIN_EXACT_COMMIT_COUNT = 10;

/** Returns a function that gives the error of a load's rate, or null if the rate is exact. */
function createErrorLookup(input: LoadInput): (load: ConsumerLoad) => RateError | null {
  const {workload, plan, usesObservedAssignment} = input;
  const {observation, currentPlan} = workload;
  // A rate that the plan sets is taken as stated.
  if (observation === null || plan.perConsumerRate !== currentPlan.perConsumerRate) {
    return () => null;
  }
  const {members, commitsWithoutMembers} = observation;

  function findMemberError(member: MemberMeasurement | null | undefined): RateError | null {
    const reading = member?.readings[0];
    return reading && member.rates && isAtCapacity(member.rates)
      ? calculateRateError(reading, commitsWithoutMembers)
      : null;
  }

  if (usesObservedAssignment && plan.produceRate === currentPlan.produceRate) {
    return load => findMemberError(load.shares[0]?.run.owner);
  }
  // A suggestion is the smallest sufficient change, so no interval would confirm one exactly.
  const groupError =
    usesObservedAssignment || workload.isRateMeasured
      ? findMemberError(members.find(findMemberError))
      : null;
  return () => (groupError && groupError.commitCount < MIN_EXACT_COMMIT_COUNT ? groupError : null);
}

function isLateAtRatio(load: ConsumerLoad, rateRatio: number, targetSeconds: number): boolean {
  const netRate = calculateNetRate((load.consumeRate ?? 0) * rateRatio, load.produceRate);
  return isOverTarget(calculateDrain(load.lag, netRate), targetSeconds);
}

/** True when a load is late at the lowest rate that the commits allow. */
export function isLateAtMinRate(input: LoadInput): boolean {
  const findError = createErrorLookup(input);
  return input.loads.some(load => {
    const minRatio = findError(load)?.minRatio ?? 1;
    return (
      minRatio < 1 && !load.keepsUp && isLateAtRatio(load, minRatio, input.workload.targetSeconds)
    );
  });
}

/** True when every late load is on time at the highest rate that the commits allow. */
export function isOnTimeAtMaxRate(input: LoadInput): boolean {
  const {targetSeconds} = input.workload;
  const findError = createErrorLookup(input);
  return input.loads
    .filter(load => isOverTarget(load.drain, targetSeconds))
    .every(load => {
      const maxRatio = findError(load)?.maxRatio ?? 1;
      return maxRatio > 1 && !isLateAtRatio(load, maxRatio, targetSeconds);
    });
}
