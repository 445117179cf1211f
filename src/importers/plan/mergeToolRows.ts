import {groupByKey} from '../../domain/groupByKey';
import {listCapturedTotals} from '../../domain/incidents/capturedTotals';
import type {CapturedTotals} from '../../domain/incidents/capturedTotals';
import type {ConsumerGroup, Snapshot, Topic} from '../../domain/schemas';
import {applySnapshots} from '../../domain/snapshots/applySnapshots';
import type {
  SnapshotOptions,
  SnapshotResult,
  TopicObservation,
} from '../../domain/snapshots/applySnapshots';
import {calculateHistorySeconds} from '../../domain/snapshots/snapshotHistory';
import {createSnapshot} from '../../domain/snapshots/snapshotRows';
import {compareCodeUnits} from '../../domain/text';
import type {ParsedGroup, ParsedSnapshot} from '../types';
import {listSnapshotNotes} from './snapshotNotes';
import type {Draft, GroupMerge, PlanContext} from './types';

/** The clocks of a server and a phone can differ by this much. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const FUTURE_TIMESTAMP_NOTE =
  'The timestamp is in the future, so the age of the lag counts from this import. Use date -u for the exact age.';

function isInFuture({capturedAt}: ParsedSnapshot, importedAt: string): boolean {
  return capturedAt !== null && Date.parse(capturedAt) - Date.parse(importedAt) > MAX_CLOCK_SKEW_MS;
}

function convertSnapshot(
  snapshot: ParsedSnapshot,
  importedAt: string,
  fields: Partial<Pick<Snapshot, 'intervalSeconds' | 'groupState' | 'totalMemberCount'>> = {},
): Snapshot {
  const trustedTime = isInFuture(snapshot, importedAt) ? null : snapshot.capturedAt;
  return createSnapshot(snapshot.partitions, {
    ...fields,
    capturedAt: trustedTime ?? importedAt,
    hasSourceTimestamp: trustedTime !== null,
    clusterName: snapshot.clusterName,
  });
}

function createObservation(row: ParsedGroup, importedAt: string): TopicObservation | null {
  const {topicName, snapshot, previousSnapshot, intervalSeconds, groupState, totalMemberCount} =
    row;
  if (snapshot === undefined) {
    return null;
  }
  return {
    topicName,
    latest: convertSnapshot(snapshot, importedAt, {
      intervalSeconds: (intervalSeconds ?? -1) < 0 ? null : intervalSeconds,
      groupState,
      totalMemberCount,
    }),
    earlier: previousSnapshot ? convertSnapshot(previousSnapshot, importedAt) : null,
    hasAllMembers:
      Boolean(row.consumers) || snapshot.partitions.every(({memberId}) => memberId === null),
  };
}

/** Returns the captures before each row's last pair, oldest first, as if each were an import. */
function listOlderCaptures(rows: readonly ParsedGroup[], importedAt: string): TopicObservation[][] {
  const observations = rows
    .flatMap(({topicName, olderSnapshots, previousSnapshot}) =>
      (olderSnapshots?.concat(previousSnapshot ?? []) ?? []).map(snapshot => ({
        topicName,
        latest: convertSnapshot(snapshot, importedAt),
        earlier: null,
        hasAllMembers: false,
      })),
    )
    .filter(({latest}) => latest.hasSourceTimestamp)
    .sort((left, right) => compareCodeUnits(left.latest.capturedAt, right.latest.capturedAt));
  return Array.from(groupByKey(observations, ({latest}) => latest.capturedAt).values());
}

/** Applies the rows of tool output about one group, which has one row per topic. */
export function mergeToolRows(
  storedGroup: ConsumerGroup,
  rows: readonly ParsedGroup[],
  topicDraftsByName: ReadonlyMap<string, Draft<Topic>>,
  {timestamp, options}: PlanContext,
): GroupMerge {
  const observations = rows
    .map(row => createObservation(row, timestamp))
    .filter(item => item !== null);
  const snapshotOptions: SnapshotOptions = {
    intervalSeconds: options.intervalSeconds,
    assignor: rows[0]?.assignor ?? null,
    getPartitionCount: topicName => topicDraftsByName.get(topicName)?.record.partitions,
  };
  const captures: CapturedTotals[] = [];

  function applyCapture(
    group: ConsumerGroup,
    capture: readonly TopicObservation[],
    intervalSeconds: number | null,
  ): SnapshotResult {
    const result = applySnapshots(group, capture, {...snapshotOptions, intervalSeconds});
    captures.push(...listCapturedTotals(group, capture, result, snapshotOptions));
    return result;
  }

  const earlierGroup = listOlderCaptures(rows, timestamp).reduce(
    (updatedGroup, capture) => applyCapture(updatedGroup, capture, null).group,
    storedGroup,
  );
  const result = applyCapture(earlierGroup, observations, options.intervalSeconds);
  const {group, outcomesByTopicName} = result;
  const notes = listSnapshotNotes(storedGroup, observations, result, snapshotOptions);
  if (rows.some(({snapshot}) => snapshot && isInFuture(snapshot, timestamp))) {
    notes.push(FUTURE_TIMESTAMP_NOTE);
  }
  const subscriptionsByName = new Map(group.subscriptions.map(item => [item.topicName, item]));
  return {
    group,
    // The preview shows the values that are stored, which the parser's unchecked ones may not be.
    rows: rows.map(row => ({
      ...row,
      lag: subscriptionsByName.get(row.topicName)?.lag,
      produceRate: subscriptionsByName.get(row.topicName)?.produceRate ?? undefined,
      perConsumerRate: group.perConsumerRate ?? undefined,
    })),
    captures,
    notes,
    needsInterval: group.subscriptions.some(
      ({topicName, snapshots}) =>
        ['newer', 'same'].includes(outcomesByTopicName.get(topicName) ?? '') &&
        snapshots.length > 1 &&
        calculateHistorySeconds(snapshots) === null,
    ),
  };
}
