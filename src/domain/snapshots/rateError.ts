import {STREAMS_MEMBER_ID_PART} from '../workspace/subscriptions';
import {hasLongCommitLag} from './commitTiming';
import {isAtCapacity} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';
import {hasCommitted} from './measureTopic';
import type {PartitionReading} from './measureTopic';
import {
  MIN_SIGNIFICANT_LAG,
  LONG_COMMIT_INTERVALS,
  MAX_COMMIT_INTERVAL_SECONDS,
  SLOW_RATE_RATIO,
  STREAMS_COMMIT_INTERVAL_SECONDS,
  TIMING_TOLERANCE_SECONDS,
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

/** The values to which deployments set a commit or checkpoint interval, ascending. */
const USUAL_COMMIT_INTERVALS = [5, 10, 15, 20, 30, 60, 90, 120, 180, 300];

/** The longest of those for each kind of client. A longer default is also raised further. */
const MAX_CONFIGURED_SECONDS = {consumer: 60, streams: 120, connectOrJob: 300};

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

function identifyClient(
  members: readonly MemberMeasurement[],
  commitsWithoutMembers: boolean,
): keyof typeof MAX_CONFIGURED_SECONDS {
  function hasMemberId(idPart: string): boolean {
    return members.some(({member}) => member?.id.includes(idPart));
  }
  if (commitsWithoutMembers || hasMemberId(CONNECT_MEMBER_ID_PART)) {
    return 'connectOrJob';
  }
  return hasMemberId(STREAMS_MEMBER_ID_PART) ? 'streams' : 'consumer';
}

/**
 * Returns the longest commit interval that the client's defaults or the offsets suggest, or null
 * when nothing tells the group from one that commits every few seconds.
 */
export function inferCommitSeconds(
  members: readonly MemberMeasurement[],
  commitsWithoutMembers: boolean,
): number | null {
  const client = identifyClient(members, commitsWithoutMembers);
  if (client === 'connectOrJob') {
    return MAX_COMMIT_INTERVAL_SECONDS;
  }
  const observedSeconds = LONG_COMMIT_INTERVALS.find(
    seconds => hasLongCommitLag(members, seconds) || differByOneCommit(members, seconds),
  );
  return observedSeconds ?? (client === 'streams' ? STREAMS_COMMIT_INTERVAL_SECONDS : null);
}

/**
 * A commit is no older than the lag of its partition. Small lags in both snapshots therefore put
 * two commits about as far apart as the snapshots, and that time is whole commit intervals.
 */
function allowsCommitInterval(reading: PartitionReading, commitSeconds: number): boolean {
  const {row, earlierRow, intervalSeconds, produceRate} = reading;
  if (!intervalSeconds || !produceRate || !hasCommitted(reading)) {
    return true;
  }
  const maxLag = Math.max(row.lag ?? Infinity, earlierRow?.lag ?? Infinity) + MIN_SIGNIFICANT_LAG;
  const spanSeconds = Math.max(1, Math.round(intervalSeconds / commitSeconds)) * commitSeconds;
  return Math.abs(spanSeconds - intervalSeconds) <= maxLag / produceRate + TIMING_TOLERANCE_SECONDS;
}

/** Returns the usual commit intervals that the offsets do not rule out. Members share one. */
export function listPossibleCommitSeconds(
  members: readonly MemberMeasurement[],
  commitsWithoutMembers: boolean,
): number[] {
  const maxSeconds = MAX_CONFIGURED_SECONDS[identifyClient(members, commitsWithoutMembers)];
  return USUAL_COMMIT_INTERVALS.filter(
    seconds =>
      seconds <= maxSeconds &&
      members.every(({readings}) => readings.every(item => allowsCommitInterval(item, seconds))),
  );
}

/** Returns the lowest true rate as a fraction of the measured one, over all `commitIntervals`. */
export function calculateMinRateRatio(
  intervalSeconds: number,
  commitIntervals: readonly number[],
): number {
  const counts = commitIntervals.map(seconds => intervalSeconds / seconds);
  return Math.min(1, ...counts.map(count => count / Math.ceil(count)));
}

/** Covers each default commit interval up to `maxCommitSeconds`. */
export function calculateRateError(intervalSeconds: number, maxCommitSeconds: number): RateError {
  const intervals = LONG_COMMIT_INTERVALS.filter(seconds => seconds <= maxCommitSeconds);
  const counts = intervals.map(seconds => intervalSeconds / seconds);
  return {
    commitSeconds: maxCommitSeconds,
    commitCount: intervalSeconds / maxCommitSeconds,
    minRatio: calculateMinRateRatio(intervalSeconds, intervals),
    maxRatio: Math.max(1, ...counts.map(count => count / Math.max(1, Math.floor(count)))),
  };
}
