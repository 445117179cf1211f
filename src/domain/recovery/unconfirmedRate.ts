import type {MinRate} from '../snapshots/minRates';
import {MAX_CHECKPOINT_SECONDS} from '../snapshots/thresholds';
import {replaceFigures} from './consumerLoad';
import {followCurve} from './dailyCurve';
import type {DailyCurve} from './dailyCurve';
import {calculateDrain, calculateNetRate, isOverTarget} from './drainFormula';
import {listChangedFields} from './recoveryPlan';
import type {ConsumerLoad} from './recoveryTypes';
import type {PlanInput} from './tooEarlyCause';
import type {Observation} from './workload';

export type RateDoubt = 'fewCommits' | 'possibleReset' | 'suddenFall';

/** A drain that is on time at the measured rates, and late at the lowest possible ones. */
export type UnconfirmedRate = {
  cause: RateDoubt;
  waitSeconds: number;
};

const WAIT_STEP_SECONDS = 60;

function isLateAsMeasured({members}: Observation, targetSeconds: number): boolean {
  return members.some(
    ({rates}) =>
      rates?.mayBeCaughtUp === false &&
      isOverTarget(
        calculateDrain(rates.lag, calculateNetRate(rates.consumeRate, rates.produceRate)),
        targetSeconds,
      ),
  );
}

/**
 * True when green must hold at the lowest rates. The fixes of a late group cannot wait for a later
 * snapshot, and a rate that a plan sets is taken as stated.
 */
export function needsConfirmedRate({workload, plan}: PlanInput): boolean {
  const {observation, currentPlan, targetSeconds} = workload;
  if (!observation?.minRates.size || plan.perConsumerRate !== currentPlan.perConsumerRate) {
    return false;
  }
  const isEdited = observation.isLagEdited || observation.isProduceRateEdited;
  return (
    !(isEdited || isLateAsMeasured(observation, targetSeconds)) ||
    listChangedFields(plan, currentPlan).length === 0
  );
}

function getLowestRatio({timingRatio, sustainedRatio}: MinRate): number {
  return Math.min(timingRatio, sustainedRatio);
}

/** The rate of a new assignment is the group's, which is as uncertain as that of any member. */
function findLeastCertainRate({minRates}: Observation): MinRate | undefined {
  let lowest: MinRate | undefined;
  minRates.forEach(minRate => {
    if (lowest === undefined || getLowestRatio(minRate) < getLowestRatio(lowest)) {
      lowest = minRate;
    }
  });
  return lowest;
}

/** Snapshots enclose at most one extra commit, so its share of their time falls as that grows. */
function calculateWaitSeconds(
  requiredRatio: number,
  {earlierSeconds, maxCommitSeconds}: MinRate,
): number {
  const requiredSeconds = (maxCommitSeconds * requiredRatio) / Math.max(0, 1 - requiredRatio);
  const seconds = Math.max(maxCommitSeconds, requiredSeconds - earlierSeconds);
  return Math.min(
    MAX_CHECKPOINT_SECONDS,
    Math.ceil(seconds / WAIT_STEP_SECONDS) * WAIT_STEP_SECONDS,
  );
}

function selectDoubt(minRate: MinRate, requiredRatio: number): RateDoubt {
  if (minRate.timingRatio < requiredRatio || minRate.timingRatio <= minRate.sustainedRatio) {
    return 'fewCommits';
  }
  return minRate.isFirstInterval ? 'possibleReset' : 'suddenFall';
}

/** `loads` have a constant produce rate. Returns null when all are on time at their lowest rate. */
export function findUnconfirmedRate(
  {workload, usesObservedAssignment}: PlanInput,
  loads: readonly ConsumerLoad[],
  dailyCurve: DailyCurve | null,
): UnconfirmedRate | null {
  const {observation, targetSeconds, isRateMeasured} = workload;
  if (observation === null) {
    return null;
  }
  const groupMinRate =
    !usesObservedAssignment && isRateMeasured ? findLeastCertainRate(observation) : undefined;

  function isLate(load: ConsumerLoad, consumeRate: number): boolean {
    if (
      isOverTarget(
        calculateDrain(load.lag, calculateNetRate(consumeRate, load.produceRate)),
        targetSeconds,
      )
    ) {
      return true;
    }
    return (
      dailyCurve !== null &&
      isOverTarget(followCurve(replaceFigures(load, consumeRate), dailyCurve).drain, targetSeconds)
    );
  }

  let longest: UnconfirmedRate | null = null;
  for (const load of loads) {
    const {consumeRate, produceRate, lag, keepsUp, shares} = load;
    const owner = usesObservedAssignment ? shares[0]?.run.owner : null;
    const minRate = owner ? observation.minRates.get(owner) : groupMinRate;
    if (minRate && consumeRate && !keepsUp && isLate(load, consumeRate * getLowestRatio(minRate))) {
      const requiredRatio = (produceRate + lag / targetSeconds) / consumeRate;
      const waitSeconds = calculateWaitSeconds(requiredRatio, minRate);
      if (longest === null || waitSeconds > longest.waitSeconds) {
        longest = {cause: selectDoubt(minRate, requiredRatio), waitSeconds};
      }
    }
  }
  return longest;
}
