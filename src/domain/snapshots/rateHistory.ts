// A group keeps only the snapshots of its latest interval. The totals of the earlier intervals stay
// with the first of them, so that close snapshots add up and a sudden change shows.
import {groupByKey} from '../groupByKey';
import type {ConsumerGroup, PartitionTotals} from '../schemas';
import {sumBy} from '../sumBy';
import {mapSubscriptions, updateLatestSnapshot} from '../workspace/subscriptions';
import {commitsWithoutMembers, measureGroup} from './measureGroup';
import {measureMembers} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';
import {inferCommitSeconds} from './rateError';
import {AUTO_COMMIT_INTERVAL_SECONDS} from './thresholds';

/** The fraction of its rate by which a steady consumer differs between two intervals. */
const RATE_NOISE_RATIO = 0.05;

export type MemberTotals = Omit<PartitionTotals, 'partition'>;

/** Returns the totals of the intervals before the latest, or null if a partition has none. */
export function sumEarlierTotals({readings}: MemberMeasurement): MemberTotals | null {
  const totals = readings.flatMap(({earlierTotals}) => earlierTotals ?? []);
  return totals.length < readings.length
    ? null
    : {
        seconds: sumBy(totals, item => item.seconds) / totals.length,
        consumedCount: sumBy(totals, item => item.consumedCount),
        producedCount: sumBy(totals, item => item.producedCount),
      };
}

/**
 * Returns the messages per second by which the lag of `member` fell faster than before, or 0 if
 * commits that are `commitSeconds` apart explain the difference.
 */
export function calculateNetRateRise(
  member: MemberMeasurement,
  commitSeconds: number | null,
): number {
  const {rates, readings} = member;
  const earlier = sumEarlierTotals(member);
  const intervalSeconds = readings[0]?.intervalSeconds;
  if (rates === null || earlier === null || !intervalSeconds) {
    return 0;
  }
  const earlierNetRate = (earlier.consumedCount - earlier.producedCount) / earlier.seconds;
  const rise = rates.consumeRate - rates.produceRate - earlierNetRate;
  const timingRatio =
    (commitSeconds ?? AUTO_COMMIT_INTERVAL_SECONDS) / Math.min(intervalSeconds, earlier.seconds);
  return rise > rates.consumeRate * (RATE_NOISE_RATIO + timingRatio) ? rise : 0;
}

function listTotals(
  member: MemberMeasurement,
  commitSeconds: number | null,
): {topicName: string; totals: PartitionTotals}[] {
  const {rates, readings} = member;
  if (rates === null || rates.wasRebalanced || rates.mayBeCaughtUp) {
    return [];
  }
  const isContinued =
    sumEarlierTotals(member) !== null && calculateNetRateRise(member, commitSeconds) === 0;
  return readings.flatMap(reading => {
    const {topicName, row, intervalSeconds, consumeRate, produceRate} = reading;
    if (intervalSeconds === null || consumeRate === null || produceRate === null) {
      return [];
    }
    const earlier = isContinued ? reading.earlierTotals : null;
    const totals = {
      partition: row.partition,
      seconds: (earlier?.seconds ?? 0) + intervalSeconds,
      consumedCount: (earlier?.consumedCount ?? 0) + Math.round(consumeRate * intervalSeconds),
      producedCount: (earlier?.producedCount ?? 0) + Math.round(produceRate * intervalSeconds),
    };
    return {topicName, totals};
  });
}

/** Stores the totals of each backlog in the latest snapshots, before newer ones replace the rest. */
export function recordRateHistory(group: ConsumerGroup): ConsumerGroup {
  const measurement = measureGroup(group);
  if (measurement === null) {
    return group;
  }
  const members = measureMembers(measurement.readings);
  const commitSeconds = inferCommitSeconds(members, commitsWithoutMembers(measurement));
  const entriesByTopicName = groupByKey(
    members.flatMap(member => listTotals(member, commitSeconds)),
    entry => entry.topicName,
  );
  return mapSubscriptions(group, subscription => {
    const rateHistory = entriesByTopicName.get(subscription.topicName)?.map(({totals}) => totals);
    return rateHistory ? updateLatestSnapshot(subscription, {rateHistory}) : subscription;
  });
}
