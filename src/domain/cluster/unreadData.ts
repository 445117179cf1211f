import type {TopicWorkload} from '../recovery/recoveryTypes';
import {calculateAgeSeconds} from '../recovery/retention';
import {getRetentionLimits} from '../recovery/retentionLimits';
import type {RetentionLimits} from '../recovery/retentionLimits';
import {createWorkload} from '../recovery/workload';
import {DEFAULT_ASSUMPTIONS, UNLIMITED_RETENTION} from '../schemas';
import type {Cluster, ConsumerGroup, Topic} from '../schemas';
import {TRANSACTION_MARKER_LAG} from '../snapshots/thresholds';
import type {EntityLookup} from '../workspace/workspaceData';
import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from './units';

/** The worst partition of one group on one topic. A value that cannot be bounded is `Infinity`. */
export type UnreadData = {group: ConsumerGroup; ageSeconds: number; byteCount: number};

export type TopicGroupLookup = EntityLookup & {
  listTopicGroups(topicId: string): readonly ConsumerGroup[];
};

/**
 * Returns the longest time in which the topic can have received what takes `seconds` at
 * `produceRate`. Within a day, the daily curve reaches its mean however low its lowest hour is.
 */
function applyLowestRate(seconds: number, produceRate: number, {traffic}: Topic): number {
  const curve = traffic?.messagesIn ?? traffic?.bytesIn;
  if (!curve?.mean || seconds === 0) {
    return seconds;
  }
  // Without message rates, `produceRate` may have been measured in the busiest hour.
  const hourlyRates = curve.hourlyMeans.filter(rate => rate !== null);
  const measuredRate = curve === traffic?.messagesIn ? produceRate : Math.max(...hourlyRates);
  const volume = seconds * measuredRate;
  return Math.max(
    seconds,
    Math.min(volume / Math.min(...hourlyRates), volume / curve.mean + SECONDS_PER_DAY),
  );
}

function measureUnreadData(
  group: ConsumerGroup,
  topic: Topic,
  workload: TopicWorkload,
): UnreadData {
  if (workload.lag === null || workload.unknownLagCount > 0) {
    return {group, ageSeconds: Infinity, byteCount: Infinity};
  }
  const maxAgeSeconds = workload.runs.reduce(
    (maximum, run) => Math.max(maximum, calculateAgeSeconds(run) ?? Infinity),
    0,
  );
  const maxLag = workload.runs.reduce((maximum, run) => Math.max(maximum, run.lag), 0);
  return {
    group,
    ageSeconds:
      maxAgeSeconds === Infinity
        ? Infinity
        : applyLowestRate(maxAgeSeconds, workload.produceRate ?? 0, topic),
    byteCount:
      maxLag <= TRANSACTION_MARKER_LAG ? 0 : maxLag * (workload.messageSizeBytes ?? Infinity),
  };
}

/** Returns an entry for every subscription to `topic` that is not retired. */
export function listUnreadData(topic: Topic, lookup: TopicGroupLookup): UnreadData[] {
  return lookup.listTopicGroups(topic.id).flatMap(group => {
    // The workload of a whole group omits an unassigned or unlisted topic, whose lag is still unread.
    const subscriptions = group.subscriptions.filter(({topicId}) => topicId === topic.id);
    // Lags and produce rates do not depend on the recovery target.
    const {topics} = createWorkload({...group, subscriptions}, lookup, DEFAULT_ASSUMPTIONS);
    return topics.map(workload => measureUnreadData(group, topic, workload));
  });
}

/** Returns `proposedLimit` if it may be below the limit in force, and null otherwise. */
function selectDecrease(proposedLimit: number | null, currentLimit: number | null): number | null {
  return proposedLimit !== null &&
    proposedLimit !== UNLIMITED_RETENTION &&
    proposedLimit < (currentLimit ?? Infinity)
    ? proposedLimit
    : null;
}

/** Returns the proposed limits of `topic` that may delete data. Any other limit is null. */
export function findRetentionDecrease(topic: Topic, cluster: Cluster | undefined): RetentionLimits {
  const current = getRetentionLimits(topic, cluster);
  return {
    hours: selectDecrease(topic.proposedRetentionHours, current.hours),
    bytes: selectDecrease(topic.proposedRetentionBytes, current.bytes),
  };
}

/** Returns a group whose oldest unread message the proposed retention of `topic` might delete. */
export function findEndangeredData(topic: Topic, lookup: TopicGroupLookup): UnreadData | undefined {
  const {hours, bytes} = findRetentionDecrease(topic, lookup.getCluster());
  return (hours ?? bytes) === null
    ? undefined
    : listUnreadData(topic, lookup).find(
        ({ageSeconds, byteCount}) =>
          (hours !== null && ageSeconds >= hours * SECONDS_PER_HOUR) ||
          (bytes !== null && byteCount >= bytes),
      );
}
