import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {startOfHour} from 'date-fns/startOfHour';
import {SECONDS_PER_HOUR} from '../../domain/cluster/units';
import {MAX_OUTAGE_SECONDS} from '../../domain/outage/estimateOutage';
import type {OutagePlan} from '../../domain/outage/estimateOutage';
import {parseTypedNumber} from '../../domain/parseNumber';
import type {Workload} from '../../domain/recovery/workload';
import {formatNumber} from '../../presentation/formatting';

const START_STEP_MINUTES = 30;
const DEFAULT_DURATION_SECONDS = SECONDS_PER_HOUR;
const SELECTABLE_DAY_COUNT = 60;

// prettier-ignore
const DURATION_STEP_MINUTES = [
  5, 10, 15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720, 1_080, 1_440, 2_160, 2_880,
  4_320, 5_760, 7_200, 10_080, 20_160, 43_200,
];

/** Starts at the next full hour, with the consumers that the group has now. */
export function createDefaultOutagePlan({currentPlan}: Workload, now: Date): OutagePlan {
  return {
    startMs: startOfHour(addHours(now, 1)).getTime(),
    durationSeconds: DEFAULT_DURATION_SECONDS,
    consumerCount: currentPlan.consumerCount || 1,
    perConsumerRate: currentPlan.perConsumerRate ?? 0,
  };
}

/** Adds elapsed minutes, so that it passes through an hour that daylight saving repeats. */
export function stepStartTime(startMs: number, direction: 1 | -1): number {
  const excessMinutes = new Date(startMs).getMinutes() % START_STEP_MINUTES;
  const minutes =
    direction === 1 ? START_STEP_MINUTES - excessMinutes : -(excessMinutes || START_STEP_MINUTES);
  return addMinutes(startMs, minutes).getTime();
}

/** Lists the days from `now`, each with the clock time of `startMs`. */
export function listStartDays(startMs: number, now: Date): {label: string; value: number}[] {
  const firstOffset = Math.min(0, differenceInCalendarDays(now, startMs));
  return Array.from({length: SELECTABLE_DAY_COUNT - firstOffset}, (_, index) => {
    const day = addDays(startMs, firstOffset + index);
    return {label: format(day, 'EEE d MMM'), value: day.getTime()};
  });
}

/** Reads hours, or minutes when "min" follows. Returns seconds, or null outside the limits. */
export function parseOutageDuration(text: string): number | null {
  const [, numberText = '', unit = 'h'] = /^(.*?)\s*(h|min)?$/.exec(text.trim()) ?? [];
  const seconds = Math.round((parseTypedNumber(numberText) ?? NaN) * (unit === 'h' ? 60 : 1)) * 60;
  return seconds > 0 && seconds <= MAX_OUTAGE_SECONDS ? seconds : null;
}

/** Uses one unit, so that `parseOutageDuration` reads the text back. */
export function formatOutageDuration(seconds: number): string {
  return seconds < SECONDS_PER_HOUR
    ? `${formatNumber(seconds / 60)} min`
    : `${formatNumber(seconds / SECONDS_PER_HOUR)} h`;
}

/** Returns `seconds` itself at either end of the scale. */
export function stepOutageDuration(seconds: number, direction: 1 | -1): number {
  const steps = DURATION_STEP_MINUTES.map(minutes => minutes * 60);
  return (
    (direction === 1
      ? steps.find(step => step > seconds)
      : steps.reverse().find(step => step < seconds)) ?? seconds
  );
}
