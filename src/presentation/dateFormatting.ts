import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

// Every function formats in the device's time zone. A string `date` is ISO 8601.

/** Returns "8 Jan", or "8 Jan 2026" outside the year of `now`. */
export function formatDate(date: Date | string, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "8 Jan, 14:05". */
export function formatDateTime(date: Date | string, now: Date): string {
  return `${formatDate(date, now)}, ${format(date, 'HH:mm')}`;
}

/** Returns "14:05", with the date when it is not the day of `now`. */
export function formatClockTime(date: Date | string, now: Date): string {
  return differenceInCalendarDays(date, now) === 0
    ? format(date, 'HH:mm')
    : formatDateTime(date, now);
}

/** Returns "just now", "12 min ago", "3 h ago", "yesterday" or a date. */
export function formatAge(date: Date | string, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 0) {
    return formatDateTime(date, now);
  }
  if (minuteCount < 60) {
    return minuteCount === 0 ? 'just now' : `${minuteCount} min ago`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  return differenceInCalendarDays(now, date) === 1 ? 'yesterday' : formatDate(date, now);
}

/** Returns "8 Jan 14:05 UTC+01:00". */
export function formatZonedTime(date: Date | string): string {
  return format(date, "d MMM HH:mm 'UTC'xxx");
}
