import {set} from 'date-fns/set';
import {HOURS_PER_DAY} from '../domain/schemas';

/** A numeric keypad has no colon, so "1630" and "16.30" are times too. */
const TIME_PATTERN = /^(\d\d?)(?:[:.,]?([0-5]\d))?$/;

/** Returns the time `text` on the day of `dayMs`, or null when `text` is no time. */
export function parseClockTime(text: string, dayMs: number): number | null {
  const [, hourText, minuteText = '0'] = TIME_PATTERN.exec(text.trim()) ?? [];
  return Number(hourText) < HOURS_PER_DAY
    ? set(dayMs, {hours: Number(hourText), minutes: Number(minuteText)}).getTime()
    : null;
}
