import {mayHaveOnlyCheckpointLag} from '../snapshots/checkpoints';
import {isAtCapacity} from '../snapshots/measureMembers';
import type {MemberMeasurement} from '../snapshots/measureMembers';
import {calculateRateError} from '../snapshots/rateError';
import type {RateError} from '../snapshots/rateError';
import {sumBy} from '../sumBy';
import type {LoadRange} from './assignedLoads';
import {
  createLoad,
  getNetRate,
  isStalledLoad,
  markAsKeepingUp,
  replaceFigures,
} from './consumerLoad';
import type {ConsumerLoad} from './recoveryTypes';
import {usesMeasuredRates} from './tooEarlyCause';
import type {PlanInput} from './tooEarlyCause';
import {countMaxOwnedPartitions} from './unnamedConsumers';
import type {Observation} from './workload';

// Snapshots can leave a consumer's rate open. A verdict stands only if it holds at both extremes.

/** From this many commits, a rate is as exact as that of an ordinary client after a minute. */
const MIN_EXACT_COMMIT_COUNT = 10;

/** Returns the error of a load's rate, or null if the rate is exact. */
type ErrorLookup = (load: ConsumerLoad) => RateError | null;

function createErrorLookup(
  {workload, plan, usesObservedAssignment}: PlanInput,
  {members}: Observation,
  commitSeconds: number,
): ErrorLookup {
  function findMemberError(member: MemberMeasurement | null | undefined): RateError | null {
    const intervalSeconds = member?.readings[0]?.intervalSeconds;
    return intervalSeconds && member.rates && isAtCapacity(member.rates)
      ? calculateRateError(intervalSeconds, commitSeconds)
      : null;
  }

  if (usesObservedAssignment && plan.produceRate === workload.currentPlan.produceRate) {
    return load => findMemberError(load.shares[0]?.run.owner);
  }
  // A suggestion is the smallest sufficient change, so no interval would confirm one exactly.
  const groupError =
    usesObservedAssignment || workload.isRateMeasured
      ? findMemberError(members.find(findMemberError))
      : null;
  return () => (groupError && groupError.commitCount < MIN_EXACT_COMMIT_COUNT ? groupError : null);
}

function applyMinRate(load: ConsumerLoad, error: RateError | null): ConsumerLoad {
  return error === null || load.keepsUp || load.consumeRate === null
    ? load
    : replaceFigures(load, load.consumeRate * error.minRatio);
}

/** The lag includes what was read since the last commit. */
function applyMaxRate(load: ConsumerLoad, error: RateError | null): ConsumerLoad {
  if (error === null || load.keepsUp || load.consumeRate === null) {
    return load;
  }
  const maxRate = load.consumeRate * error.maxRatio;
  return replaceFigures(load, maxRate, Math.max(0, load.lag - maxRate * error.commitSeconds));
}

/**
 * Each of `loads` is one partition. Its consumer has up to `maxOwnedCount` partitions, and gives it
 * the spare rate of the others once they have caught up. The group as a whole gains nothing.
 */
function shareSpareRates(loads: readonly ConsumerLoad[], maxOwnedCount: number): ConsumerLoad[] {
  const measuredLoads = loads.filter(load => load.consumeRate !== null);
  const backloggedLoads = measuredLoads.filter(load => !load.keepsUp);
  if (backloggedLoads.length === 0) {
    return measuredLoads;
  }
  const spareRates = measuredLoads
    .map(load => Math.max(0, getNetRate(load)))
    .sort((left, right) => right - left);
  const spareRate = sumBy(spareRates.slice(0, maxOwnedCount - 1), rate => rate);
  const groupLoad = replaceFigures(
    createLoad({consumerCount: 1, shares: measuredLoads.flatMap(load => load.shares)}, null),
    sumBy(measuredLoads, load => load.consumeRate),
    sumBy(backloggedLoads, load => load.lag),
  );
  return [
    ...backloggedLoads.map(load => replaceFigures(load, (load.consumeRate ?? 0) + spareRate)),
    groupLoad,
  ];
}

/**
 * Returns the extremes that the snapshots allow around `loads`, or null if they fix its rates.
 * `slowestLoads` keeps their order.
 */
export function calculateLoadBounds(
  input: PlanInput,
  loads: readonly ConsumerLoad[],
): LoadRange | null {
  const {workload, plan, usesObservedAssignment} = input;
  const {observation, currentPlan} = workload;
  // A rate that the plan sets is taken as stated, and no rate moves a stalled partition.
  if (
    observation === null ||
    plan.perConsumerRate !== currentPlan.perConsumerRate ||
    loads.some(isStalledLoad)
  ) {
    return null;
  }
  const {commitSeconds, commitsWithoutMembers, namedMemberCount} = observation;
  const maxOwnedCount =
    usesObservedAssignment && namedMemberCount === 0
      ? countMaxOwnedPartitions(observation, plan.consumerCount ?? 1)
      : 1;
  if (commitSeconds === null && maxOwnedCount === 1) {
    return null;
  }
  const findError: ErrorLookup =
    commitSeconds === null ? () => null : createErrorLookup(input, observation, commitSeconds);
  const hasCheckpoints = commitsWithoutMembers && usesMeasuredRates(input);
  const fastestLoads = loads.map(load =>
    hasCheckpoints && mayHaveOnlyCheckpointLag(load.shares[0]?.run.owner?.rates ?? null)
      ? markAsKeepingUp(load)
      : applyMaxRate(load, findError(load)),
  );
  return {
    slowestLoads: loads.map(load => applyMinRate(load, findError(load))),
    fastestLoads: maxOwnedCount > 1 ? shareSpareRates(fastestLoads, maxOwnedCount) : fastestLoads,
  };
}
