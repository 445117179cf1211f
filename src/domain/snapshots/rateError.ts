import {STREAMS_MEMBER_ID_PART} from '../workspace/subscriptions';
import {hasLongCommitLag} from './commitTiming';
import {isAtCapacity} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';
import {
  LONG_COMMIT_INTERVALS,
  MAX_COMMIT_INTERVAL_SECONDS,
  SLOW_RATE_RATIO,
  STREAMS_COMMIT_INTERVAL_SECONDS,
} from './thresholds';

// Snapshots 45 s apart enclose one or two commits that are 30 s apart, and so show the work of 30
// or 60 s.

/** The true consume rate is between `minRatio` and `maxRatio` times the measured one. */
export type RateError = {
  commitSeconds: number;
  commitCount: number;
  minRatio: number;
  maxRatio: number;
};

const CONNECT_MEMBER_ID_PART = 'connector-consumer-';

/** The fraction of the highest rate by which members of equal speed can differ. */
const RATE_TOLERANCE_RATIO = 0.05;

/** True when some members look slow, each by exactly one commit fewer than the others. */
function differByOneCommit(members: readonly MemberMeasurement[], commitSeconds: number): boolean {
  const busyMembers = members.filter(({member, rates}) => member && rates && isAtCapacity(rates));
  const commitCount = (busyMembers[0]?.readings[0]?.intervalSeconds ?? 0) / commitSeconds;
  const expectedRatio = Math.floor(commitCount) / Math.ceil(commitCount);
  const consumeRates = busyMembers.map(({rates}) => rates?.consumeRate ?? 0);
  const maxRate = consumeRates.reduce((max, rate) => Math.max(max, rate), 0);
  const lowRatios = consumeRates
    .map(rate => rate / maxRate)
    .filter(ratio => ratio < 1 - RATE_TOLERANCE_RATIO);
  return (
    expectedRatio > 0 &&
    expectedRatio <= SLOW_RATE_RATIO &&
    lowRatios.length > 0 &&
    lowRatios.every(ratio => Math.abs(ratio - expectedRatio) <= RATE_TOLERANCE_RATIO)
  );
}

/**
 * Returns the longest commit interval that the client's defaults or the offsets suggest, or null
 * when nothing tells the group from one that commits every few seconds.
 */
export function inferCommitSeconds(
  members: readonly MemberMeasurement[],
  commitsWithoutMembers: boolean,
): number | null {
  function hasClient(memberIdPart: string): boolean {
    return members.some(({member}) => member?.id.includes(memberIdPart));
  }
  if (commitsWithoutMembers || hasClient(CONNECT_MEMBER_ID_PART)) {
    return MAX_COMMIT_INTERVAL_SECONDS;
  }
  const observedSeconds = LONG_COMMIT_INTERVALS.find(
    seconds => hasLongCommitLag(members, seconds) || differByOneCommit(members, seconds),
  );
  return (
    observedSeconds ?? (hasClient(STREAMS_MEMBER_ID_PART) ? STREAMS_COMMIT_INTERVAL_SECONDS : null)
  );
}

/** Covers each usual commit interval up to `maxCommitSeconds`. */
export function calculateRateError(intervalSeconds: number, maxCommitSeconds: number): RateError {
  const ratios = LONG_COMMIT_INTERVALS.filter(seconds => seconds <= maxCommitSeconds)
    .map(seconds => intervalSeconds / seconds)
    .flatMap(count => [count / Math.ceil(count), count / Math.max(1, Math.floor(count))]);
  return {
    commitSeconds: maxCommitSeconds,
    commitCount: intervalSeconds / maxCommitSeconds,
    minRatio: Math.min(1, ...ratios),
    maxRatio: Math.max(1, ...ratios),
  };
}
