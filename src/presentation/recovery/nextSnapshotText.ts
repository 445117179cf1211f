import type {LateCaveat} from '../../domain/recovery/lateCaveat';
import type {TooEarlyCause} from '../../domain/recovery/tooEarlyCause';
import {MAX_COMMIT_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {formatDuration} from '../formatting';

// Says why the snapshots leave a verdict open, and when to take the next one.

/** `waitSeconds` is long enough for the next interval to settle the cause. */
const TOO_EARLY_CAUSES: Record<TooEarlyCause, {reason: string; waitSeconds: number}> = {
  rebalance: {reason: 'Partitions changed consumers', waitSeconds: 120},
  lagGrowth: {reason: 'The lag grew', waitSeconds: 600},
  commitJump: {reason: 'Commits jumped, as in an offset reset', waitSeconds: 300},
  commitInterval: {reason: 'Too few commits for an exact rate', waitSeconds: 600},
};

export function describeNextSnapshot(waitSeconds: number): string {
  return `Take a snapshot ${formatDuration(waitSeconds)} later.`;
}

export function describeTooEarly(cause: TooEarlyCause): string {
  const {reason, waitSeconds} = TOO_EARLY_CAUSES[cause];
  return `${reason}. ${describeNextSnapshot(waitSeconds)}`;
}

export function describeLateCaveat(caveat: LateCaveat): string {
  return caveat === 'commitInterval'
    ? describeTooEarly(caveat)
    : 'The output names no consumers, so this may be too pessimistic.';
}

export function describePossibleStall(observedSeconds: number): string {
  const observedText = `No commit in ${formatDuration(observedSeconds)}`;
  return observedSeconds < MAX_COMMIT_INTERVAL_SECONDS
    ? `${observedText}, but some clients commit once a minute. ${describeNextSnapshot(2 * MAX_COMMIT_INTERVAL_SECONDS)}`
    : `${observedText}. Another snapshot will tell.`;
}
