// A measured rate is too high when the snapshots enclose an extra commit, an offset reset or a dip
// in the traffic. Green must hold at the lowest rate that they do not rule out.
import {groupByKey} from '../groupByKey';
import {sumBy} from '../sumBy';
import {hasOnlyCommitLag} from './commitTiming';
import type {MemberMeasurement, MemberRates} from './measureMembers';
import {isAtCapacity} from './measureMembers';
import {countUnreadMessages} from './measureTopic';
import type {PartitionReading} from './measureTopic';
import type {MemberSet} from './memberSets';
import {calculateMinRateRatio, inferCommitSeconds, listPossibleCommitSeconds} from './rateError';
import {calculateNetRateRise, sumEarlierTotals} from './rateHistory';
import {AUTO_COMMIT_INTERVAL_SECONDS, exceedsTraffic, MAX_COMMIT_LAG_SECONDS} from './thresholds';

/** The lowest rates of one member, each as a fraction of the rate that its estimate uses. */
export type MinRate = {
  /** With the least favorable commit interval. */
  timingRatio: number;
  /** Without what a reset or a dip in the traffic may have added. */
  sustainedRatio: number;
  /** The time of its earlier intervals that a next one continues. */
  earlierSeconds: number;
  isFirstInterval: boolean;
  maxCommitSeconds: number;
};

type CommitIntervals = {
  /** Null unless the group shows a sign of a long commit interval. */
  commitSeconds: number | null;
  /** Ascending. Every usual interval that the snapshots do not rule out. */
  possibleCommitSeconds: readonly number[];
};

function keptBacklog({row, produceRate}: PartitionReading): boolean {
  return exceedsTraffic(countUnreadMessages(row), produceRate ?? 0, MAX_COMMIT_LAG_SECONDS);
}

/** Returns the rate of `member` if it read no partition faster than the topic's slowest backlog. */
function calculateEvenRate({readings}: MemberMeasurement): number {
  const topics = Array.from(groupByKey(readings, reading => reading.topicName).values());
  return sumBy(topics, topicReadings => {
    const minRate = topicReadings
      .filter(keptBacklog)
      .reduce((min, {consumeRate}) => Math.min(min, consumeRate ?? 0), Infinity);
    return sumBy(topicReadings, reading => Math.min(reading.consumeRate ?? 0, minRate));
  });
}

/**
 * Returns the rate of each named member that no partial reset can have raised: its own even rate,
 * and at most that of any backlogged member that shares its topics.
 */
function indexUnraisedRates(memberSets: readonly MemberSet[]): Map<MemberMeasurement, number> {
  const ratesByMember = new Map<MemberMeasurement, number>();
  for (const {members} of memberSets) {
    const evenRates = members.map(member => ({member, rate: calculateEvenRate(member)}));
    const minBusyRate = evenRates
      .filter(({member}) => member.rates && isAtCapacity(member.rates))
      .reduce((min, {rate}) => Math.min(min, rate), Infinity);
    evenRates.forEach(({member, rate}) => ratesByMember.set(member, Math.min(rate, minBusyRate)));
  }
  return ratesByMember;
}

function calculateMinRate(
  member: MemberMeasurement,
  rates: MemberRates,
  unraisedRate: number,
  {commitSeconds, possibleCommitSeconds}: CommitIntervals,
): MinRate {
  const {consumeRate, consumedCount, confirmedRate} = rates;
  const intervalSeconds = member.readings[0]?.intervalSeconds ?? Infinity;
  const earlier = sumEarlierTotals(member);
  const rise = calculateNetRateRise(member, commitSeconds);
  const totalSeconds = (earlier?.seconds ?? 0) + intervalSeconds;
  const meanRate = ((earlier?.consumedCount ?? 0) + consumedCount) / totalSeconds;
  const timingRate = Math.max(
    consumeRate * calculateMinRateRatio(intervalSeconds, possibleCommitSeconds),
    meanRate * calculateMinRateRatio(totalSeconds, possibleCommitSeconds),
  );
  // The slower member or partition can be one commit short.
  const unraisedLimit =
    unraisedRate * (1 + (commitSeconds ?? AUTO_COMMIT_INTERVAL_SECONDS) / intervalSeconds);
  const estimatedRate = confirmedRate || consumeRate;
  return {
    timingRatio: Math.min(1, timingRate / estimatedRate),
    sustainedRatio: Math.min(1, (earlier ? consumeRate - rise : unraisedLimit) / estimatedRate),
    earlierSeconds: rise > 0 ? intervalSeconds : totalSeconds,
    isFirstInterval: earlier === null,
    maxCommitSeconds: Math.max(AUTO_COMMIT_INTERVAL_SECONDS, ...possibleCommitSeconds),
  };
}

function drainsBacklog(member: MemberMeasurement): boolean {
  const {rates} = member;
  return rates !== null && rates.isBacklogged && rates.consumeRate > 0 && !hasOnlyCommitLag(member);
}

/** Returns the lowest rates of the members whose measured rate is to drain a backlog. */
export function indexMinRates(
  members: readonly MemberMeasurement[],
  memberSets: readonly MemberSet[],
  commitsWithoutMembers: boolean,
): Map<MemberMeasurement, MinRate> {
  const minRates = new Map<MemberMeasurement, MinRate>();
  const drainingMembers = members.filter(drainsBacklog);
  if (drainingMembers.length === 0) {
    return minRates;
  }
  const unraisedRates = indexUnraisedRates(memberSets);
  const commitIntervals = {
    commitSeconds: inferCommitSeconds(members, commitsWithoutMembers),
    possibleCommitSeconds: listPossibleCommitSeconds(members, commitsWithoutMembers),
  };
  for (const member of drainingMembers) {
    // Kafka resets only a group without members, so without their ids any rate can be a reset.
    const unraisedRate = unraisedRates.get(member) ?? 0;
    if (member.rates !== null) {
      minRates.set(member, calculateMinRate(member, member.rates, unraisedRate, commitIntervals));
    }
  }
  return minRates;
}
