import {subSeconds} from 'date-fns/subSeconds';
import type {ConsumerGroup, Snapshot, SnapshotTotals} from '../schemas';
import {countTopicPartitions} from '../snapshots/applySnapshots';
import type {SnapshotOptions, SnapshotResult, TopicObservation} from '../snapshots/applySnapshots';
import {getSnapshotOrder} from '../snapshots/compareSnapshots';
import {listLastMemberIds, subtractCaptureTimes, sumSnapshotLag} from '../snapshots/snapshotRows';
import {MAX_PART_DELAY_SECONDS} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {findLatestGroupSnapshot, getLatestSnapshot} from '../workspace/subscriptions';

/** The totals of a snapshot that is not in the history yet. */
export type CapturedTotals = Omit<SnapshotTotals, 'id' | 'entityId' | 'index'> & {
  /** True for a further part of the latest stored snapshot, whose totals it replaces. */
  replacesLatest: boolean;
};

/** Returns the snapshots that together are the latest one of `group`. */
function indexLatestSnapshots(group: ConsumerGroup): Map<string, Snapshot> {
  const latest = findLatestGroupSnapshot(group);
  const snapshotsByTopicName = new Map<string, Snapshot>();
  for (const subscription of group.subscriptions) {
    const snapshot = getLatestSnapshot(subscription);
    if (latest && snapshot && subtractCaptureTimes(latest, snapshot) <= MAX_PART_DELAY_SECONDS) {
      snapshotsByTopicName.set(subscription.topicName, snapshot);
    }
  }
  return snapshotsByTopicName;
}

function collectMemberIds(snapshots: readonly Snapshot[]): Set<string> {
  return new Set(snapshots.flatMap(({members}) => members.map(({id}) => id)));
}

function countReplacedMembers(earlier: readonly Snapshot[], later: readonly Snapshot[]): number {
  const earlierIds = new Set(earlier.flatMap(listLastMemberIds));
  const laterIds = Array.from(collectMemberIds(later));
  const keptCount = laterIds.filter(id => earlierIds.has(id)).length;
  return Math.min(earlierIds.size, laterIds.length) - keptCount;
}

function countStalls(snapshots: readonly Snapshot[]): number {
  return sumBy(snapshots, ({stalls}) => stalls.filter(stall => stall.isConfirmed).length);
}

function countKnownLags(snapshots: readonly Snapshot[]): number {
  return sumBy(snapshots, ({lags}) => lags.filter(lag => lag !== null).length);
}

/** Returns the earlier snapshot of a pair, unless it repeats the later or the stored one. */
function findNewEarlierSnapshot(
  {earlier, latest}: TopicObservation,
  stored: Snapshot | undefined,
): Snapshot | null {
  if (
    earlier === null ||
    (!latest.intervalSeconds && getSnapshotOrder(latest, earlier) === 'same')
  ) {
    return null;
  }
  return stored === undefined || getSnapshotOrder(earlier, stored) === 'newer' ? earlier : null;
}

/** Returns the totals of the snapshots that `result` added to `storedGroup`, oldest first. */
export function listCapturedTotals(
  storedGroup: ConsumerGroup,
  observations: readonly TopicObservation[],
  {group, measurement, outcomesByTopicName}: SnapshotResult,
  {getPartitionCount}: Pick<SnapshotOptions, 'getPartitionCount'>,
): CapturedTotals[] {
  const latestSnapshots = measurement?.topics.map(topic => topic.snapshot) ?? [];
  if (measurement === null || countKnownLags(latestSnapshots) === 0) {
    return [];
  }
  const {snapshot, topics, unreadTopics} = measurement;
  const storedByTopicName = indexLatestSnapshots(storedGroup);
  const storedSnapshots = Array.from(storedByTopicName.values());
  const readTopicNames = new Set(topics.map(topic => topic.subscription.topicName));
  const earlierSnapshots = observations
    .filter(({topicName}) => readTopicNames.has(topicName))
    .flatMap(item => findNewEarlierSnapshot(item, storedByTopicName.get(item.topicName)) ?? []);
  const replacesLatest =
    storedSnapshots.some(
      stored => subtractCaptureTimes(snapshot, stored) <= MAX_PART_DELAY_SECONDS,
    ) &&
    Array.from(storedByTopicName.keys(), topicName => outcomesByTopicName.get(topicName)).every(
      outcome => outcome !== 'newer' && outcome !== 'otherLog',
    );
  const lacksTopic = unreadTopics.some(({reason}) => reason === 'unlisted');
  const partitionCount = sumBy(topics, ({subscription: {snapshots, topicName}}) =>
    countTopicPartitions(snapshots, getPartitionCount(topicName)),
  );

  function sumSnapshots(snapshots: Snapshot[], previous: Snapshot[]): CapturedTotals {
    return {
      capturedAt: snapshot.capturedAt,
      lag: Math.min(Number.MAX_SAFE_INTEGER, sumBy(snapshots, sumSnapshotLag)),
      consumers: group.consumers,
      isPartial: lacksTopic || countKnownLags(snapshots) < partitionCount || undefined,
      replacedCount: countReplacedMembers(previous, snapshots) || undefined,
      stalledCount: countStalls(snapshots) || undefined,
      replacesLatest,
    };
  }

  if (replacesLatest) {
    const previousSnapshots = topics.flatMap(({subscription}) =>
      subscription.snapshots.slice(-2, -1),
    );
    return [sumSnapshots(latestSnapshots, previousSnapshots)];
  }
  const [earlier] = earlierSnapshots;
  if (earlier === undefined) {
    return [sumSnapshots(latestSnapshots, storedSnapshots)];
  }
  const earlierTotals = {
    ...sumSnapshots(earlierSnapshots, storedSnapshots),
    capturedAt: earlier.hasSourceTimestamp
      ? earlier.capturedAt
      : subSeconds(snapshot.capturedAt, snapshot.intervalSeconds ?? 0).toISOString(),
    consumers: collectMemberIds(earlierSnapshots).size || null,
    // Stalls are detected only at the later snapshot of a pair.
    stalledCount: countStalls(storedSnapshots) || undefined,
  };
  return [earlierTotals, sumSnapshots(latestSnapshots, earlierSnapshots)];
}
