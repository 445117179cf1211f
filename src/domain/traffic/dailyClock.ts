import {SECONDS_PER_DAY} from '../cluster/units';
import {HOURS_PER_DAY} from '../schemas';
import {getHourOfDay, MS_PER_HOUR} from './timeZone';
import type {UtcOffsetLookup} from './timeZone';

/** Daylight saving is followed for this many days around a start. Further days have 24 hours. */
const MAX_EXACT_DAY_COUNT = 8;

/** A rate, or a factor of one, for each wall-clock hour. */
export type HourlyRates = readonly number[];

/** Maps seconds from a start, which can be negative, to the wall-clock hour and its end. */
export type DailyClock = (seconds: number) => {hour: number; endSeconds: number};

/** A daylight saving change skips an hour of the curve, or repeats one. */
export function createDailyClock(startMs: number, getUtcOffsetMs: UtcOffsetLookup): DailyClock {
  return seconds => {
    const timeMs = Math.round(startMs + seconds * 1000);
    const isDistant = Math.abs(seconds) > MAX_EXACT_DAY_COUNT * SECONDS_PER_DAY;
    const wallClockMs = timeMs + getUtcOffsetMs(isDistant ? startMs : timeMs);
    const endMs = timeMs + MS_PER_HOUR - (wallClockMs % MS_PER_HOUR);
    return {hour: getHourOfDay(wallClockMs), endSeconds: (endMs - startMs) / 1000};
  };
}

export function calculateDailyMean(hourlyRates: HourlyRates): number {
  return hourlyRates.reduce((sum, rate) => sum + rate) / HOURS_PER_DAY;
}

/** Returns the integral of `hourlyRates` from `startSeconds` to `endSeconds`. */
export function integrateRates(
  hourlyRates: HourlyRates,
  clock: DailyClock,
  startSeconds: number,
  endSeconds: number,
): number {
  const wholeDayCount = Math.max(
    0,
    Math.floor((endSeconds - startSeconds) / SECONDS_PER_DAY) - MAX_EXACT_DAY_COUNT,
  );
  let total = wholeDayCount * SECONDS_PER_DAY * calculateDailyMean(hourlyRates);
  let seconds = startSeconds + wholeDayCount * SECONDS_PER_DAY;
  while (seconds < endSeconds) {
    const segment = clock(seconds);
    total +=
      (hourlyRates[segment.hour] ?? 0) * (Math.min(segment.endSeconds, endSeconds) - seconds);
    seconds = segment.endSeconds;
  }
  return total;
}
