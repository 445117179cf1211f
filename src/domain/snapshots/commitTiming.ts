import {sumBy} from '../sumBy';
import type {GroupMeasurement} from './measureGroup';
import type {MemberMeasurement, MemberRates} from './measureMembers';
import {
  exceedsTraffic,
  LONG_COMMIT_INTERVALS,
  MAX_COMMIT_INTERVAL_SECONDS,
  MIN_BACKLOG_SECONDS,
  MIN_SIGNIFICANT_LAG,
  TIMING_TOLERANCE_SECONDS,
} from './thresholds';

// Lag is read from committed offsets, so that of a healthy member rises until its next commit.

/** Returns a message count: the timing tolerance, or 3 standard deviations of random arrivals. */
function calculateTolerance({produceRate, lag, earlierLag}: MemberRates): number {
  return Math.max(
    MIN_SIGNIFICANT_LAG,
    produceRate * TIMING_TOLERANCE_SECONDS,
    3 * Math.sqrt(lag + earlierLag),
  );
}

/** A member that keeps up commits whole intervals of traffic, and lags by at most one. */
function matchesCommitInterval(rates: MemberRates, commitSeconds: number): boolean {
  const {produceRate, consumedCount, lag, earlierLag} = rates;
  const tolerance = calculateTolerance(rates);
  const countPerCommit = produceRate * commitSeconds;
  const remainder = countPerCommit === 0 ? 0 : consumedCount % countPerCommit;
  return (
    Math.min(remainder, countPerCommit - remainder) <= tolerance &&
    !exceedsTraffic(lag - tolerance, produceRate, commitSeconds + MIN_BACKLOG_SECONDS) &&
    // Growth by a whole interval is more likely a member at half speed.
    !exceedsTraffic(lag - earlierLag, produceRate, commitSeconds - TIMING_TOLERANCE_SECONDS)
  );
}

function matchAnyCommitInterval(memberRates: readonly MemberRates[]): boolean {
  return LONG_COMMIT_INTERVALS.some(commitSeconds =>
    memberRates.every(rates => matchesCommitInterval(rates, commitSeconds)),
  );
}

function listCaughtUpRates(members: readonly MemberMeasurement[]): MemberRates[] {
  return members.flatMap(({rates}) => (rates?.mayBeCaughtUp ? rates : []));
}

/** True when the members without a backlog fit `commitSeconds`, and one lags too much for less. */
export function hasLongCommitLag(
  members: readonly MemberMeasurement[],
  commitSeconds: number,
): boolean {
  const caughtUpRates = listCaughtUpRates(members).filter(rates => rates.isWithinCommitLag);
  return (
    caughtUpRates.some(({lag, earlierLag, produceRate}) =>
      exceedsTraffic(Math.max(lag, earlierLag), produceRate, MIN_BACKLOG_SECONDS),
    ) && caughtUpRates.every(rates => matchesCommitInterval(rates, commitSeconds))
  );
}

/** Returns the members whose lag is still small, but grew more than commit timing explains. */
export function collectFallingBehindMembers(
  members: readonly MemberMeasurement[],
  {topics}: GroupMeasurement,
): Set<MemberMeasurement> {
  const caughtUpRates = listCaughtUpRates(members);
  const growth = sumBy(caughtUpRates, rates => rates.lag - rates.earlierLag);
  const earlierGrowth = sumBy(topics, topic => topic.subscription.snapshots[0]?.lagGrowth ?? 0);
  const totalProduceRate = sumBy(caughtUpRates, rates => rates.produceRate);
  const isTotalGrowing =
    growth > 0 && exceedsTraffic(earlierGrowth + growth, totalProduceRate, MIN_BACKLOG_SECONDS);
  const hasCommonInterval = matchAnyCommitInterval(caughtUpRates);

  function isFallingBehind(rates: MemberRates): boolean {
    const {lag, earlierLag, produceRate} = rates;
    if (lag <= earlierLag || !exceedsTraffic(lag, produceRate, MIN_BACKLOG_SECONDS)) {
      return false;
    }
    // A growth within the tolerance fits any commit interval, so only its sum shows an overload.
    if (lag - earlierLag <= calculateTolerance(rates)) {
      return isTotalGrowing;
    }
    // A large growth is commit timing only if every member shows the same commit interval.
    return isTotalGrowing || exceedsTraffic(lag - earlierLag, produceRate, MIN_BACKLOG_SECONDS)
      ? !hasCommonInterval
      : !matchAnyCommitInterval([rates]);
  }

  return new Set(members.filter(({rates}) => rates?.mayBeCaughtUp && isFallingBehind(rates)));
}

/** True when commit timing can explain both the lag of a member and any fall in it. */
export function hasOnlyCommitLag({rates, readings}: MemberMeasurement): boolean {
  const maxIntervalSeconds = (readings[0]?.intervalSeconds ?? 0) + TIMING_TOLERANCE_SECONDS;
  const maxCommittedSeconds =
    Math.ceil(maxIntervalSeconds / MAX_COMMIT_INTERVAL_SECONDS) * MAX_COMMIT_INTERVAL_SECONDS;
  return (
    rates !== null &&
    rates.mayBeCaughtUp &&
    !exceedsTraffic(
      rates.consumedCount - calculateTolerance(rates),
      rates.produceRate,
      maxCommittedSeconds,
    )
  );
}

/**
 * True when the lag of `member` is no backlog to drain. With a long `commitSeconds` it never falls
 * to 0, and its change between two snapshots gives no drain time.
 */
export function hasCaughtUp(member: MemberMeasurement, commitSeconds: number | null): boolean {
  const {rates} = member;
  if (rates === null || !rates.mayBeCaughtUp) {
    return false;
  }
  const maxLagSeconds = (commitSeconds ?? 0) + TIMING_TOLERANCE_SECONDS;
  return (
    !rates.isBacklogged ||
    !exceedsTraffic(rates.lag, rates.produceRate, maxLagSeconds) ||
    hasOnlyCommitLag(member)
  );
}

/** Returns the time for which snapshots have followed these members, without one falling behind. */
export function calculateSteadySeconds(
  members: readonly MemberMeasurement[],
  measurement: GroupMeasurement,
): number {
  const isSteady =
    measurement.topics.length > 0 &&
    members.every(({rates}) => rates === null || rates.isRepresentative) &&
    collectFallingBehindMembers(members, measurement).size === 0;
  return isSteady
    ? measurement.topics.reduce(
        (min, {subscription, intervalSeconds}) =>
          Math.min(
            min,
            intervalSeconds === null
              ? 0
              : (subscription.snapshots[0]?.steadySeconds ?? 0) + intervalSeconds,
          ),
        Infinity,
      )
    : 0;
}
