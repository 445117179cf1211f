import {addSeconds} from 'date-fns/addSeconds';
import {hasUnconfirmedRate} from '../../domain/recovery/verdict';
import type {Verdict} from '../../domain/recovery/verdict';
import {formatClockTime, formatZonedTime} from '../dateFormatting';
import {formatDuration} from '../formatting';
import {getFigureSeconds} from './verdictFigure';

// A verdict's durations start at its snapshot. Without one, they start at `now`.

const MAX_CLOCK_TIME_SECONDS = 365 * 86_400;

/** From this age on, the group may no longer be as its snapshot shows it. */
const OLD_SNAPSHOT_SECONDS = 15 * 60;

function getElapsedSeconds({startedAt}: Verdict, now: Date): number {
  return startedAt === null ? 0 : Math.max(0, (now.getTime() - Date.parse(startedAt)) / 1_000);
}

export function hasOldSnapshot(verdict: Verdict, now: Date): boolean {
  return getElapsedSeconds(verdict, now) >= OLD_SNAPSHOT_SECONDS;
}

/** Returns the clock time `seconds` after the verdict's start, or null beyond a year. */
export function formatTimeAfterStart(verdict: Verdict, seconds: number, now: Date): string | null {
  return Math.abs(seconds) > MAX_CLOCK_TIME_SECONDS
    ? null
    : formatClockTime(addSeconds(verdict.startedAt ?? now, seconds), now);
}

/** Returns null without a backlog, or without a known end to it. */
export function formatCatchUpTime(verdict: Verdict, now: Date): string | null {
  const seconds = getFigureSeconds(verdict);
  return seconds === null || verdict.isLowerBound || hasUnconfirmedRate(verdict.state)
    ? null
    : formatTimeAfterStart(verdict, seconds, now);
}

/** Returns the time from `now` until unread data expires: 0 once it does, and null if it does not. */
export function getSecondsToExpiry(verdict: Verdict, now: Date): number | null {
  return (
    verdict.expiry && Math.max(0, verdict.expiry.deadlineSeconds - getElapsedSeconds(verdict, now))
  );
}

/** Returns "Unread data expires in 46 min", or null when none does. */
export function describeExpiry(verdict: Verdict, now: Date): string | null {
  const seconds = getSecondsToExpiry(verdict, now);
  if (seconds === null) {
    return null;
  }
  return seconds === 0
    ? 'Unread data is already expiring'
    : `Unread data expires in ${formatDuration(seconds)}`;
}

/** Returns "60 min", or the clock time of an incident's target. */
export function formatTarget({targetSeconds, targetAt, startedAt}: Verdict): string {
  return targetAt === undefined
    ? formatDuration(targetSeconds)
    : formatClockTime(targetAt, new Date(startedAt ?? targetAt));
}

/** `formatTarget` for text that is read on other days and in other time zones. */
export function formatSharedTarget({targetSeconds, targetAt}: Verdict): string {
  return targetAt === undefined ? formatDuration(targetSeconds) : formatZonedTime(targetAt);
}
