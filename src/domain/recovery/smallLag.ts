import {calculateSteadySeconds, hasOnlyCommitLag} from '../snapshots/commitTiming';
import {AUTO_COMMIT_INTERVAL_SECONDS, exceedsTraffic} from '../snapshots/thresholds';
import type {ConsumerLoad} from './recoveryTypes';
import {usesMeasuredRates} from './tooEarlyCause';
import type {LoadInput} from './tooEarlyCause';

/** A lag that commit timing and a slight overload both explain, and the time until they differ. */
export type UnconfirmedLag = {lagSeconds: number; waitSeconds: number};

/** The smallest overload, as a fraction of the traffic, that "keeping up" rules out. */
const MIN_OVERLOAD_RATIO = 0.03;

/** The most traffic that a default client has as lag: one commit interval, and 1 s for a poll. */
const MAX_HEALTHY_LAG_SECONDS = AUTO_COMMIT_INTERVAL_SECONDS + 1;

const WAIT_STEP_SECONDS = 300;

export function hasSmallLag({shares, keepsUp}: ConsumerLoad): boolean {
  const owner = shares[0]?.run.owner;
  return keepsUp || (owner ? hasOnlyCommitLag(owner) : false);
}

/** Returns the most traffic that one of `loads` has as lag, in seconds, or null if that is small. */
export function findMaxLagSeconds(loads: readonly ConsumerLoad[]): number | null {
  const lagSeconds = loads
    .filter(
      ({lag, produceRate}) =>
        produceRate > 0 && exceedsTraffic(lag, produceRate, MAX_HEALTHY_LAG_SECONDS),
    )
    .reduce((max, {lag, produceRate}) => Math.max(max, Math.ceil(lag / produceRate)), 0);
  return lagSeconds || null;
}

/**
 * A member that is 3% too slow lags by at least 3% of the time for which it was followed, whenever
 * it commits. Returns null once every small lag is below that.
 */
export function findUnconfirmedLag(input: LoadInput): UnconfirmedLag | null {
  const {observation} = input.workload;
  if (observation === null || !usesMeasuredRates(input)) {
    return null;
  }
  const lagSeconds = findMaxLagSeconds(input.loads.filter(hasSmallLag));
  if (lagSeconds === null) {
    return null;
  }
  const steadySeconds = calculateSteadySeconds(observation.members, observation);
  if (lagSeconds / MIN_OVERLOAD_RATIO < steadySeconds) {
    return null;
  }
  // The next snapshot can show a whole commit interval as lag.
  const maxLagSeconds = Math.max(lagSeconds, observation.commitSeconds ?? 0);
  const remainingSeconds = maxLagSeconds / MIN_OVERLOAD_RATIO - steadySeconds;
  const stepCount = Math.floor(remainingSeconds / WAIT_STEP_SECONDS) + 1;
  return {lagSeconds, waitSeconds: stepCount * WAIT_STEP_SECONDS};
}
