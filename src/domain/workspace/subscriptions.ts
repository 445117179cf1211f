import {groupByKeys} from '../groupByKey';
import type {ConsumerGroup, Snapshot, Subscription, Topic} from '../schemas';
import {compareCodeUnits} from '../text';
import type {EntityLookup} from './workspaceData';

/** Null when the value of any topic that the group still reads is unknown. */
function sumSubscriptions(group: ConsumerGroup, field: 'lag' | 'produceRate'): number | null {
  let total = 0;
  for (const subscription of group.subscriptions) {
    const value = subscription.isRetired ? 0 : subscription[field];
    if (value === null) {
      return null;
    }
    total += value;
  }
  return total;
}

export function getGroupLag(group: ConsumerGroup): number | null {
  return sumSubscriptions(group, 'lag');
}

export function getGroupProduceRate(group: ConsumerGroup): number | null {
  return sumSubscriptions(group, 'produceRate');
}

export function listTopicNames(group: ConsumerGroup): string[] {
  return group.subscriptions.map(subscription => subscription.topicName);
}

export function listGroupIds(groups: readonly ConsumerGroup[]): string[] {
  return groups.map(group => group.groupId).sort(compareCodeUnits);
}

export function hasLinkedTopic(group: ConsumerGroup): boolean {
  return group.subscriptions.some(subscription => subscription.topicId !== null);
}

export function listUnlinkedTopicNames(group: ConsumerGroup): string[] {
  return group.subscriptions
    .filter(({topicId, isRetired}) => topicId === null && !isRetired)
    .map(subscription => subscription.topicName);
}

export function findLinkedTopic(
  {topicId}: Subscription,
  lookup: Pick<EntityLookup, 'getTopic'>,
): Topic | null {
  return topicId === null ? null : (lookup.getTopic(topicId) ?? null);
}

export function listLinkedTopics(
  group: ConsumerGroup,
  lookup: Pick<EntityLookup, 'getTopic'>,
): Topic[] {
  return group.subscriptions
    .map(subscription => findLinkedTopic(subscription, lookup))
    .filter(topic => topic !== null);
}

/** Returns `group` itself when `mapSubscription` returns each subscription unchanged. */
export function mapSubscriptions(
  group: ConsumerGroup,
  mapSubscription: (subscription: Subscription) => Subscription,
): ConsumerGroup {
  const subscriptions = group.subscriptions.map(mapSubscription);
  return subscriptions.every((subscription, index) => subscription === group.subscriptions[index])
    ? group
    : {...group, subscriptions};
}

/** Sets the `topicId` of each subscription from its `topicName`. */
export function linkGroup(
  group: ConsumerGroup,
  findTopicId: (topicName: string) => string | null | undefined,
): ConsumerGroup {
  return mapSubscriptions(group, subscription => {
    const topicId = findTopicId(subscription.topicName) ?? null;
    return topicId === subscription.topicId ? subscription : {...subscription, topicId};
  });
}

export function indexGroupsByTopicId(
  groups: readonly ConsumerGroup[],
): Map<string, ConsumerGroup[]> {
  return groupByKeys(groups, ({subscriptions}) =>
    subscriptions.map(({topicId}) => topicId).filter(topicId => topicId !== null),
  );
}

export function getLatestSnapshot({snapshots}: Pick<Subscription, 'snapshots'>): Snapshot | null {
  // Hermes reads index -1 as a named property, which is slow.
  return snapshots.length === 0 ? null : (snapshots[snapshots.length - 1] ?? null);
}

/** Returns the most recent snapshot of any topic. It has the state and time of the whole group. */
export function findLatestGroupSnapshot(group: ConsumerGroup): Snapshot | null {
  let latest: Snapshot | null = null;
  for (const subscription of group.subscriptions) {
    const snapshot = getLatestSnapshot(subscription);
    if (snapshot !== null && (latest === null || snapshot.capturedAt > latest.capturedAt)) {
      latest = snapshot;
    }
  }
  return latest;
}

export const STREAMS_MEMBER_ID_PART = '-StreamThread-';

/** A stateful Kafka Streams application stops when one of its input topics gains partitions. */
export function isKafkaStreamsGroup(group: ConsumerGroup): boolean {
  return group.subscriptions.some(({snapshots}) =>
    snapshots.some(({members}) =>
      members.some(member => member.id.includes(STREAMS_MEMBER_ID_PART)),
    ),
  );
}

export function updateLatestSnapshot(
  subscription: Subscription,
  fields: Partial<Snapshot>,
): Subscription {
  const latest = getLatestSnapshot(subscription);
  return latest === null
    ? subscription
    : {
        ...subscription,
        snapshots: [...subscription.snapshots.slice(0, -1), {...latest, ...fields}],
      };
}
