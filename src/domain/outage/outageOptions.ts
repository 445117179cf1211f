import type {IncrementalTask} from '../../tasks/runTask';
import {SECONDS_PER_DAY} from '../cluster/units';
import {getDrainSeconds} from '../recovery/drainFormula';
import {findFirstInteger} from '../recovery/planSearch';
import {createDailyClock} from '../traffic/dailyClock';
import {createOutageEstimator, MAX_OUTAGE_SECONDS} from './estimateOutage';
import type {OutageEstimate} from './estimateOutage';

export type OutageOptions = {
  /** Null when no start within the next day is better than the planned one. */
  bestStart: OutageEstimate | null;
  /** For the planned start, in whole minutes. Null when even a minute loses data or never ends. */
  longestSafeSeconds: number | null;
};

/** A smaller gain is no reason to move an outage. */
const MIN_GAIN_SECONDS = 60;

function isSafe({drain, expiry}: OutageEstimate): boolean {
  return drain.kind === 'drains' && expiry === null;
}

function isBetter(candidate: OutageEstimate, best: OutageEstimate): boolean {
  return isSafe(candidate) === isSafe(best)
    ? getDrainSeconds(candidate.drain) + MIN_GAIN_SECONDS < getDrainSeconds(best.drain)
    : isSafe(candidate);
}

/** Tries each full hour of the day after the planned start. Among equals, the earliest wins. */
export function* findOutageOptions(estimate: OutageEstimate): IncrementalTask<OutageOptions> {
  const {model, plan} = estimate;
  const estimateAt = createOutageEstimator(model, plan);
  const clock = createDailyClock(plan.startMs, model.getUtcOffsetMs);
  const searchSeconds = model.curveSource === null ? 0 : SECONDS_PER_DAY;
  let best = estimate;
  for (
    let seconds = clock(0).endSeconds;
    seconds < searchSeconds;
    seconds = clock(seconds).endSeconds
  ) {
    yield 0;
    const candidate = estimateAt(plan.startMs + seconds * 1000, plan.durationSeconds);
    best = isBetter(candidate, best) ? candidate : best;
  }
  const unsafeMinutes = yield* findFirstInteger(
    1,
    MAX_OUTAGE_SECONDS / 60,
    minutes => !isSafe(estimateAt(plan.startMs, minutes * 60)),
  );
  return {
    bestStart: best === estimate ? null : best,
    longestSafeSeconds:
      unsafeMinutes === null ? MAX_OUTAGE_SECONDS : (unsafeMinutes - 1) * 60 || null,
  };
}
