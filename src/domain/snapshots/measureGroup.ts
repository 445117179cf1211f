import type {ConsumerGroup, Snapshot} from '../schemas';
import {findLatestGroupSnapshot} from '../workspace/subscriptions';
import {countUnreadMessages, hasCommitted, measureTopic} from './measureTopic';
import type {PartitionReading, TopicMeasurement} from './measureTopic';
import {subtractCaptureTimes} from './snapshotRows';
import {MAX_PART_DELAY_SECONDS} from './thresholds';

/** A topic that is left out of the estimate. */
export type UnreadTopic = {
  topicName: string;
  /** `unlisted`: the latest output omits it. `unassigned`: it has no member and no commits. */
  reason: 'retired' | 'unlisted' | 'unassigned';
  /** True while a crashed listener could be missing its messages. */
  needsConfirmation: boolean;
};

export type GroupMeasurement = {
  /** The most recent snapshot of any topic. */
  snapshot: Snapshot;
  /** The topics that have snapshots and are still read, and their partitions. */
  topics: TopicMeasurement[];
  readings: PartitionReading[];
  unreadTopics: UnreadTopic[];
};

function hasActivity({snapshot, readings}: TopicMeasurement): boolean {
  return snapshot.members.length > 0 || readings.some(hasCommitted);
}

/** A topic that lost its member between the snapshots is stalled, and not unread. */
function isUnassigned(topic: TopicMeasurement, hasMembers: boolean): boolean {
  const {readings, snapshot} = topic;
  if (hasActivity(topic) || snapshot.groupState === 'rebalancing') {
    return false;
  }
  if (readings.some(({earlierRow, stall}) => earlierRow?.member || stall?.isConfirmed)) {
    return false;
  }
  // Output that has members but does not name them does not show which topics they read.
  return (
    hasMembers ||
    (snapshot.totalMemberCount === 0 &&
      topic.intervalSeconds !== null &&
      readings.some(({earlierRow}) => countUnreadMessages(earlierRow) > 0))
  );
}

/** Returns null for a group without snapshots. */
export function measureGroup(group: ConsumerGroup): GroupMeasurement | null {
  const snapshot = findLatestGroupSnapshot(group);
  if (snapshot === null) {
    return null;
  }
  const listedTopics = group.subscriptions
    .map(measureTopic)
    .filter(topic => topic !== null)
    .filter(topic => subtractCaptureTimes(snapshot, topic.snapshot) <= MAX_PART_DELAY_SECONDS);
  const listedTopicsBySubscription = new Map(listedTopics.map(item => [item.subscription, item]));
  const isActive = listedTopics.some(hasActivity);
  const hasMembers = listedTopics.some(topic => topic.snapshot.members.length > 0);

  const topics: TopicMeasurement[] = [];
  const unreadTopics: UnreadTopic[] = [];
  for (const subscription of group.subscriptions) {
    const {topicName, isRetired} = subscription;
    const topic = listedTopicsBySubscription.get(subscription);
    if (isRetired) {
      unreadTopics.push({topicName, reason: 'retired', needsConfirmation: false});
    } else if (topic === undefined) {
      unreadTopics.push({topicName, reason: 'unlisted', needsConfirmation: true});
    } else if (isActive && isUnassigned(topic, hasMembers)) {
      const needsConfirmation = topic.readings.some(reading => reading.produceRate !== 0);
      unreadTopics.push({topicName, reason: 'unassigned', needsConfirmation});
    } else {
      topics.push(topic);
    }
  }
  return {snapshot, topics, readings: topics.flatMap(topic => topic.readings), unreadTopics};
}

/** True for a job that commits offsets without joining the group: Flink, Spark or `assign()`. */
export function commitsWithoutMembers({readings, snapshot, topics}: GroupMeasurement): boolean {
  return (
    snapshot.groupState !== 'rebalancing' &&
    readings.some(hasCommitted) &&
    // Members that left between the snapshots explain the commits too.
    topics.every(({subscription}) =>
      subscription.snapshots.every(item => item.members.length === 0 && !item.totalMemberCount),
    )
  );
}
