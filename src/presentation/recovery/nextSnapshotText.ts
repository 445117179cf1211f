import type {TooEarlyCause} from '../../domain/recovery/tooEarlyCause';
import type {RateDoubt} from '../../domain/recovery/unconfirmedRate';
import {
  MAX_CHECKPOINT_SECONDS,
  MAX_COMMIT_INTERVAL_SECONDS,
} from '../../domain/snapshots/thresholds';
import {formatDuration} from '../formatting';

// Says why the snapshots leave a verdict open, and when to take the next one.

export function describeNextSnapshot(waitSeconds: number): string {
  return `Take a snapshot ${formatDuration(waitSeconds)} later.`;
}

/** Each wait is long enough for the next interval to settle the cause. */
export const TOO_EARLY_MESSAGES: Record<TooEarlyCause, string> = {
  rebalance: `Partitions changed consumers. ${describeNextSnapshot(120)}`,
  lagGrowth: `The lag grew. ${describeNextSnapshot(600)}`,
  commitJump: `Commits jumped, as in an offset reset. ${describeNextSnapshot(300)}`,
  commitInterval: `Too few commits for an exact rate. ${describeNextSnapshot(600)}`,
  checkpoints: `Checkpoints give only a rough rate. ${describeNextSnapshot(MAX_CHECKPOINT_SECONDS)}`,
  unknownOwners: 'No consumer is named. Import kafka-consumer-groups or rpk output.',
};

export const RATE_DOUBT_MESSAGES: Record<RateDoubt, string> = {
  fewCommits: 'Too few commits to be sure of this rate.',
  possibleReset: 'An offset reset would look the same.',
  suddenFall: 'The lag has only just begun to fall this fast.',
};

export function describePossibleStall(observedSeconds: number): string {
  const observedText = `No commit in ${formatDuration(observedSeconds)}`;
  return observedSeconds < MAX_COMMIT_INTERVAL_SECONDS
    ? `${observedText}, but some clients commit once a minute. ${describeNextSnapshot(2 * MAX_COMMIT_INTERVAL_SECONDS)}`
    : `${observedText}. Another snapshot will tell.`;
}
