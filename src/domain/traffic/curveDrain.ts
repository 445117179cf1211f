import {SECONDS_PER_DAY} from '../cluster/units';
import {calculateNetRate} from '../recovery/drainFormula';
import type {DrainResult} from '../recovery/recoveryTypes';
import {exceedsLimit} from '../tolerance';
import {calculateDailyMean} from './dailyClock';
import type {DailyClock, HourlyRates} from './dailyClock';

/** One consumer at second 0 of its clock. Rates are messages per second. */
export type CurveLoad = {lag: number; consumeRate: number; produceRates: HourlyRates};

/** Two days pass through every hour of the curve, also across a daylight saving change. */
const SEARCH_SECONDS = 2 * SECONDS_PER_DAY;

/** The state at the end of a search, and the lowest lag during its last day. */
type DrainSearch = {hasDrained: boolean; seconds: number; lag: number; minLag: number};

function getHourlyNetRate({consumeRate, produceRates}: CurveLoad, hour: number): number {
  return calculateNetRate(consumeRate, produceRates[hour] ?? 0);
}

/** An empty backlog that starts to grow has not drained. */
function searchDrain(load: CurveLoad, clock: DailyClock, startSeconds: number): DrainSearch {
  let {lag} = load;
  let seconds = startSeconds;
  let minLag = Infinity;
  while (seconds < startSeconds + SEARCH_SECONDS) {
    const {hour, endSeconds} = clock(seconds);
    const netRate = getHourlyNetRate(load, hour);
    const drainedCount = netRate * (endSeconds - seconds);
    if (netRate > 0 && !exceedsLimit(lag, drainedCount)) {
      return {hasDrained: true, seconds: seconds + lag / netRate, lag: 0, minLag: 0};
    }
    lag -= drainedCount;
    seconds = endSeconds;
    minLag = seconds > startSeconds + SECONDS_PER_DAY ? Math.min(minLag, lag) : Infinity;
  }
  return {hasDrained: false, seconds, lag, minLag};
}

/** Returns the first time without lag. `lagGrowthRate` is the mean over a day. */
export function calculateCurveDrain(load: CurveLoad, clock: DailyClock): DrainResult {
  const search = searchDrain(load, clock, 0);
  if (search.hasDrained) {
    return {kind: 'drains', drainSeconds: search.seconds};
  }
  const meanNetRate = calculateNetRate(load.consumeRate, calculateDailyMean(load.produceRates));
  if (meanNetRate <= 0) {
    return {kind: 'neverDrains', lagGrowthRate: Math.abs(meanNetRate)};
  }
  // Each further day drains the same amount, so the days on which lag remains are skipped.
  const skippedSeconds =
    Math.floor(search.minLag / (meanNetRate * SECONDS_PER_DAY)) * SECONDS_PER_DAY;
  const remainingLoad = {...load, lag: Math.max(0, search.lag - meanNetRate * skippedSeconds)};
  return {
    kind: 'drains',
    drainSeconds: skippedSeconds + searchDrain(remainingLoad, clock, search.seconds).seconds,
  };
}

/** Returns the first time from `startSeconds` at which the consumer falls behind, or null. */
export function findOverloadSeconds(
  load: CurveLoad,
  clock: DailyClock,
  startSeconds: number,
): number | null {
  let seconds = startSeconds;
  while (seconds < startSeconds + SECONDS_PER_DAY) {
    const {hour, endSeconds} = clock(seconds);
    if (getHourlyNetRate(load, hour) < 0) {
      return seconds;
    }
    seconds = endSeconds;
  }
  return null;
}

/** Returns the lag at each of `ascendingSeconds`. A drained lag can grow again. */
export function listCurveLags(
  load: CurveLoad,
  clock: DailyClock,
  ascendingSeconds: readonly number[],
): number[] {
  let {lag} = load;
  let seconds = 0;
  return ascendingSeconds.map(sampleSeconds => {
    // Skipping days keeps the cost of a chart that spans years bounded.
    const skippedDayCount = Math.floor(
      (sampleSeconds - seconds - SEARCH_SECONDS) / SECONDS_PER_DAY,
    );
    if (skippedDayCount > 0) {
      const skippedSeconds = skippedDayCount * SECONDS_PER_DAY;
      lag = Math.max(
        0,
        lag + (calculateDailyMean(load.produceRates) - load.consumeRate) * skippedSeconds,
      );
      seconds += skippedSeconds;
    }
    while (seconds < sampleSeconds) {
      const segment = clock(seconds);
      const endSeconds = Math.min(segment.endSeconds, sampleSeconds);
      lag = Math.max(0, lag - getHourlyNetRate(load, segment.hour) * (endSeconds - seconds));
      seconds = endSeconds;
    }
    return lag;
  });
}
