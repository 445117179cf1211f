// Says why the snapshots leave a verdict open, and when to take the next one.

import type {TooEarlyCause} from '../../domain/recovery/tooEarlyCause';
import type {RateDoubt} from '../../domain/recovery/unconfirmedRate';
import {hasUnconfirmedRate} from '../../domain/recovery/verdict';
import type {StalledPartition, VerdictState} from '../../domain/recovery/verdict';
import {
  MAX_CHECKPOINT_SECONDS,
  MAX_COMMIT_INTERVAL_SECONDS,
} from '../../domain/snapshots/thresholds';
import {formatDuration} from '../formatting';

/** Each is long enough for the next interval to settle the cause. No interval names the owners. */
const WAIT_SECONDS: Record<TooEarlyCause, number | null> = {
  rebalance: 120,
  lagGrowth: 600,
  commitJump: 300,
  commitInterval: 600,
  checkpoints: MAX_CHECKPOINT_SECONDS,
  unknownOwners: null,
};

export const TOO_EARLY_MESSAGES: Record<TooEarlyCause | RateDoubt, string> = {
  rebalance: 'Partitions changed consumers.',
  lagGrowth: 'The lag grew.',
  commitJump: 'Commits jumped: fast reading, or a reset.',
  commitInterval: 'Too few commits for an exact rate.',
  checkpoints: 'Checkpoints give only a rough rate.',
  unknownOwners: 'No consumer is named. Import kafka-consumer-groups or rpk output.',
  fewCommits: 'Too few commits to be sure of this rate.',
  possibleReset: 'An offset reset would look the same.',
  suddenFall: 'The lag has only just begun to fall this fast.',
};

export function getObservedStallSeconds(stalls: readonly StalledPartition[]): number {
  return stalls.reduce((seconds, stall) => Math.max(seconds, stall.observedSeconds), 0);
}

/** Returns the time from the latest snapshot to one that can settle `state`, if it has one. */
export function getSnapshotWaitSeconds(state: VerdictState): number | null {
  switch (state.kind) {
    case 'tooEarly':
      return hasUnconfirmedRate(state) ? state.waitSeconds : WAIT_SECONDS[state.cause];
    case 'smallLag':
      return state.waitSeconds;
    case 'possiblyStalled':
      return getObservedStallSeconds(state.stalls) < MAX_COMMIT_INTERVAL_SECONDS
        ? 2 * MAX_COMMIT_INTERVAL_SECONDS
        : null;
    default:
      return null;
  }
}

/** The text is also shared and exported, so it counts from the snapshot and not from now. */
export function appendNextSnapshot(reason: string, state: VerdictState): string {
  const waitSeconds = getSnapshotWaitSeconds(state);
  return waitSeconds === null
    ? reason
    : `${reason} Take a snapshot ${formatDuration(waitSeconds)} after the last.`;
}

export function describePossibleStall(observedSeconds: number): string {
  const observedText = `No commit in ${formatDuration(observedSeconds)}`;
  return observedSeconds < MAX_COMMIT_INTERVAL_SECONDS
    ? `${observedText}. Some clients take a minute.`
    : `${observedText}. Another snapshot will tell.`;
}
