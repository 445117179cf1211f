import {mayAwaitCheckpoint} from '../snapshots/checkpoints';
import {exceedsLimit} from '../tolerance';
import {getTotalSeconds} from './assignedLoads';
import type {LoadRange} from './assignedLoads';
import {combineDrains, markAsUnknown} from './consumerLoad';
import {applyDailyCurve} from './dailyCurve';
import type {DailyCurve} from './dailyCurve';
import {getDrainSeconds, isOverTarget} from './drainFormula';
import {calculateLoadBounds} from './loadBounds';
import type {ConsumerLoad, DrainResult} from './recoveryTypes';
import type {PlanInput} from './tooEarlyCause';
import {findUnconfirmedRate, needsConfirmedRate} from './unconfirmedRate';
import type {UnconfirmedRate} from './unconfirmedRate';

/** What a verdict can state about the loads of a plan. */
export type BoundedLoads = {
  /** At the measured rates, in the slowest possible assignment. */
  measuredLoads: ConsumerLoad[];
  /** The same, but a load that can be on time or late is unknown. */
  loads: ConsumerLoad[];
  /** The lower end of a range. It is `loads` where the verdict gives none. */
  fastestLoads: ConsumerLoad[];
  /** The best case that the assignment and the snapshots allow. */
  bestLoads: ConsumerLoad[];
  isUndecided: boolean;
  unconfirmedRate: UnconfirmedRate | null;
};

function markAsUndecided(load: ConsumerLoad): ConsumerLoad {
  return {...markAsUnknown(load), curve: undefined, needsSnapshot: true};
}

/** `range` has a constant produce rate. */
export function boundLoads(
  input: PlanInput,
  range: LoadRange,
  dailyCurve: DailyCurve | null,
): BoundedLoads {
  const {observation, currentPlan, targetSeconds} = input.workload;

  function followCurve(constantRange: LoadRange): LoadRange {
    return dailyCurve ? applyDailyCurve(constantRange, dailyCurve) : constantRange;
  }

  function calculateBounds(loads: readonly ConsumerLoad[]): LoadRange | null {
    const bounds = calculateLoadBounds(input, loads);
    return bounds && followCurve(bounds);
  }

  function isLate(load: ConsumerLoad | undefined): boolean {
    return isOverTarget(load?.drain ?? null, targetSeconds);
  }

  const {slowestLoads: measuredLoads, fastestLoads} = followCurve(range);
  const bounds = calculateBounds(range.slowestLoads);
  const bestBounds =
    range.fastestLoads === range.slowestLoads ? bounds : calculateBounds(range.fastestLoads);
  const bestLoads = bestBounds?.fastestLoads ?? fastestLoads;
  const decided = {
    measuredLoads,
    loads: measuredLoads,
    fastestLoads,
    bestLoads,
    isUndecided: false,
    unconfirmedRate: null,
  };
  if (input.plan.consumerCount === 0) {
    return currentPlan.consumerCount === 0 && observation && mayAwaitCheckpoint(observation)
      ? {...decided, loads: measuredLoads.map(markAsUndecided), isUndecided: true}
      : decided;
  }
  if (needsConfirmedRate(input) && !measuredLoads.some(isLate)) {
    return {
      ...decided,
      unconfirmedRate: findUnconfirmedRate(input, range.slowestLoads, dailyCurve),
    };
  }
  if (!bounds?.slowestLoads.some(isLate)) {
    return decided;
  }
  if (bounds.fastestLoads.some(isLate)) {
    // A range ends at the measured time, which is wrong where the rate can be lower still.
    const isUpperEnd = getTotalSeconds(measuredLoads) >= getTotalSeconds(bounds.slowestLoads);
    return isUpperEnd ? {...decided, fastestLoads: bestLoads} : decided;
  }
  const loads = measuredLoads.map((load, index) =>
    isLate(bounds.slowestLoads[index]) ? markAsUndecided(load) : load,
  );
  return {...decided, loads, isUndecided: true};
}

/** Returns the lower end of the range that ends at `drain`, or null when it is no range. */
export function findMinDrainSeconds(
  drain: DrainResult,
  {loads, fastestLoads}: BoundedLoads,
): number | null {
  const fastestDrain = fastestLoads === loads ? null : combineDrains(fastestLoads);
  return fastestDrain?.kind === 'drains' &&
    exceedsLimit(getDrainSeconds(drain), fastestDrain.drainSeconds)
    ? fastestDrain.drainSeconds
    : null;
}

/** Returns the time that the confirmed loads need at best, or null when none has a backlog. */
export function findConfirmedDrainSeconds({bestLoads}: BoundedLoads): number | null {
  const drain = combineDrains(bestLoads.filter(load => load.drain && !load.needsSnapshot));
  return drain?.kind === 'drains' && drain.drainSeconds > 0 ? drain.drainSeconds : null;
}
