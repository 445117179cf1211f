import type {TrafficSummary} from '../../../domain/schemas';
import {calculateHourlyMeans} from '../../../domain/traffic/hourlyMeans';
import {
  findUtcOffsetLookup,
  getDeviceTimeZone,
  getHourOfDay,
} from '../../../domain/traffic/timeZone';
import type {UtcOffsetLookup} from '../../../domain/traffic/timeZone';
import type {ParsedMetrics} from '../../formats/metrics/types';
import type {PlannedSeries, TrafficOptions} from './types';

export type SeriesClock = {
  timeZone: string;
  getUtcOffsetMs: UtcOffsetLookup;
  /** True when the times are clock readings in `timeZone`; otherwise they are Unix times. */
  hasWallClockTimes: boolean;
};

export function createSeriesClock(metrics: ParsedMetrics, options: TrafficOptions): SeriesClock {
  const timeZone = options.timeZone ?? getDeviceTimeZone();
  const getUtcOffsetMs = findUtcOffsetLookup(timeZone);
  const hasWallClockTimes = metrics.hasZonelessTimes === true && !options.areTimesUtc;
  return getUtcOffsetMs === null
    ? {timeZone: 'UTC', getUtcOffsetMs: () => 0, hasWallClockTimes}
    : {timeZone, getUtcOffsetMs, hasWallClockTimes};
}

/** Returns what a topic keeps of a series, or null for a maximum without times. */
export function summarizeTraffic(
  {series, factor}: PlannedSeries,
  clock: SeriesClock,
): TrafficSummary | null {
  const {timesMs, values, stepSeconds} = series;
  const {timeZone, getUtcOffsetMs, hasWallClockTimes} = clock;
  if (stepSeconds === null) {
    return null;
  }
  const stampDelayMs = series.isStampedAtEnd ? stepSeconds * 1000 : 0;

  function getHour(index: number): number {
    const timeMs = (timesMs[index] ?? 0) - stampDelayMs;
    return getHourOfDay(hasWallClockTimes ? timeMs : timeMs + getUtcOffsetMs(timeMs));
  }

  function formatTimestamp(timeMs = 0): string {
    const offsetMs = hasWallClockTimes ? getUtcOffsetMs(timeMs - getUtcOffsetMs(timeMs)) : 0;
    return new Date(timeMs - offsetMs).toISOString();
  }

  return {
    peak: series.peak * factor,
    mean: series.mean * factor,
    hourlyMeans: calculateHourlyMeans(
      factor === 1 ? values : values.map(value => value * factor),
      getHour,
    ),
    timeZone,
    periodStart: formatTimestamp(timesMs[0]),
    periodEnd: formatTimestamp(timesMs[timesMs.length - 1]),
    stepSeconds,
  };
}
