import {MAX_EVIDENCE_LENGTH} from '../../domain/limits';
import type {GroupState, ImportKind, SnapshotPartition} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {formatCount, formatNumber} from '../../presentation/formatting';
import type {ParsedGroup, ParsedSnapshot} from '../types';
import {calculateRate, listPartitionDeltas} from './compareSnapshots';
import {MAX_SELECTED_SNAPSHOT_COUNT, selectSnapshots} from './selectSnapshots';
import type {SnapshotPair, TimestampLookup} from './selectSnapshots';
import type {Capture, PartitionRow, SnapshotSeries, TimedSnapshot} from './types';

/** The values that all records of one Kafka group share. */
type Membership = {groupState: GroupState; totalMemberCount: number | null};

type WarningListener = (warning: string) => void;

type RowTally = {
  partitionLags: Record<number, number | null>;
  lag: number | null;
  memberIds: Set<string>;
  incompleteRowCount: number;
  hasUnknownMember: boolean;
};

const UNRESOLVED_ZONE_WARNING =
  'The time zone of the timestamps is unknown, so the age of the lag counts from this import. Use date -u for the exact age.';
const IDLE_MEMBERS_WARNING =
  'This output omits consumers that have no partition. If you run more consumers than partitions, correct the count after the import.';
/** These describe the tool and not the snapshot, so every later snapshot repeats them. */
export const RECURRING_WARNINGS: readonly string[] = [
  UNRESOLVED_ZONE_WARNING,
  IDLE_MEMBERS_WARNING,
];
const UNTIMED_SNAPSHOTS_WARNING =
  'The output has more than two snapshots. Rates use the last two, so enter the time between those.';

/** Counts in one pass over `rows`, because each array method costs microseconds on Hermes. */
function tallyRows(rows: PartitionRow[]): RowTally {
  const partitionLags: RowTally['partitionLags'] = {};
  const memberIds = new Set<string>();
  let totalLag: number | null = null;
  let incompleteRowCount = 0;
  let hasUnknownMember = false;
  for (const {values, completeness} of rows) {
    partitionLags[values.partition] = values.lag;
    if (values.lag !== null) {
      totalLag = (totalLag ?? 0) + values.lag;
    }
    if (values.memberId !== null) {
      memberIds.add(values.memberId);
    }
    if (completeness !== 'complete') {
      incompleteRowCount += 1;
      hasUnknownMember ||= completeness === 'withoutMember';
    }
  }
  return {partitionLags, lag: totalLag, memberIds, incompleteRowCount, hasUnknownMember};
}

function summarizeMembership(capture: Capture): Membership {
  const listedCount = capture.memberIds.size;
  const {reportedState, reportedMemberCount} = capture;
  const groupState = listedCount > 0 && reportedState !== 'rebalancing' ? 'stable' : reportedState;
  const isCountKnown = listedCount > 0 || groupState === 'empty';
  return {groupState, totalMemberCount: reportedMemberCount ?? (isCountKnown ? listedCount : null)};
}

function buildSourceText({capture, rows}: TimedSnapshot): string {
  const lineTexts = capture.headerText === '' ? [] : [capture.headerText];
  let length = capture.headerText.length;
  for (let index = 0; index < rows.length && length <= MAX_EVIDENCE_LENGTH; index++) {
    const lineText = rows[index]?.lineText ?? '';
    lineTexts.push(lineText);
    length += lineText.length + 1;
  }
  return lineTexts.join('\n');
}

/** Returns, with unknown values, the partitions that only the previous snapshot lists. */
function listMissingPartitions({latest, previous}: SnapshotPair): SnapshotPartition[] {
  if (previous === null) {
    return [];
  }
  const listedPartitions = new Set(latest.rows.map(row => row.values.partition));
  return previous.rows
    .map(row => row.values.partition)
    .filter(partition => !listedPartitions.has(partition))
    .map(partition => ({
      partition,
      currentOffset: null,
      logEndOffset: null,
      lag: null,
      memberId: null,
    }));
}

/** Tools usually print partitions in order, and on Hermes this check is much faster than a sort. */
function sortByPartition(partitions: SnapshotPartition[]): SnapshotPartition[] {
  let previousPartition = -1;
  for (const {partition} of partitions) {
    if (partition < previousPartition) {
      return partitions.sort((left, right) => left.partition - right.partition);
    }
    previousPartition = partition;
  }
  return partitions;
}

function buildSnapshot(
  {capture, timestamp, rows}: TimedSnapshot,
  missingPartitions: SnapshotPartition[],
): ParsedSnapshot {
  const partitions = rows.map(row => row.values);
  for (const values of missingPartitions) {
    partitions.push(values);
  }
  return {
    capturedAt:
      timestamp?.unresolvedZone === null ? new Date(timestamp.epochMs).toISOString() : null,
    clusterName: capture.clusterName,
    partitions: sortByPartition(partitions),
  };
}

function buildGroup(pair: SnapshotPair, addWarning: WarningListener): ParsedGroup {
  const {latest, previous, intervalSeconds} = pair;
  const membership = summarizeMembership(latest.capture);
  const missingPartitions = listMissingPartitions(pair);
  const snapshot = buildSnapshot(latest, missingPartitions);
  const {partitionLags, lag, memberIds, incompleteRowCount, hasUnknownMember} = tallyRows(
    latest.rows,
  );
  const groupName = latest.capture.groupId ?? 'the group';
  if (hasUnknownMember) {
    addWarning(
      `A consumer id of ${groupName} is cut off or missing, so its consumers are not counted.`,
    );
  }
  if (missingPartitions.length > 0) {
    missingPartitions.forEach(({partition}) => (partitionLags[partition] = null));
    addWarning(
      `The later snapshot of ${groupName} lacks some partitions, so their lag is unknown.`,
    );
  }
  const hasAllMembers =
    missingPartitions.length + incompleteRowCount === 0 && !latest.capture.hasUnreadRow;
  const group: ParsedGroup = {
    lineNumber: latest.rows[0]?.lineNumber ?? 1,
    sourceText: buildSourceText(latest),
    groupId: latest.capture.groupId,
    topicName: pair.topicName,
    consumers: hasAllMembers ? memberIds.size || null : null,
    lag,
    partitionLags,
    assignor: latest.capture.assignor,
    groupState: membership.groupState,
    totalMemberCount: membership.totalMemberCount,
    snapshot,
  };
  if (pair.older.length > 0) {
    group.olderSnapshots = pair.older.map(older => buildSnapshot(older, []));
  }
  if (previous !== null) {
    group.previousSnapshot = buildSnapshot(previous, []);
    group.intervalSeconds = intervalSeconds;
    const deltas = listPartitionDeltas(group.previousSnapshot, snapshot);
    group.produceRate = intervalSeconds
      ? calculateRate(deltas, 'producedCount', intervalSeconds)
      : null;
    group.consumeRate = intervalSeconds
      ? calculateRate(deltas, 'consumedCount', intervalSeconds)
      : null;
  }
  return group;
}

/** `consumers` counts only the members that have a partition. */
function describeIdleMembers(
  {groupId, memberIds, reportedMemberCount}: Capture,
  groups: ParsedGroup[],
  kind: ImportKind,
): string | null {
  if (groups.some(group => group.consumers !== group.snapshot?.partitions.length)) {
    return null;
  }
  const idleCount = (reportedMemberCount ?? 0) - memberIds.size;
  if (kind === 'rpkGroupDescribe' && idleCount > 0) {
    return `The consumer count of ${groupId ?? 'the group'} leaves out ${formatCount(idleCount, 'member')} without a partition.`;
  }
  return kind === 'groupsDescribe' ? IDLE_MEMBERS_WARNING : null;
}

function reportGroupWarnings(
  {capture, timestamp}: TimedSnapshot,
  pairs: SnapshotPair[],
  groups: ParsedGroup[],
  addWarning: WarningListener,
): void {
  const groupName = capture.groupId ?? 'the group';
  const totalLag = capture.reportedLag === null ? 0 : sumBy(groups, group => group.lag ?? null);
  if (capture.reportedLag !== null && capture.reportedLag > totalLag) {
    addWarning(
      `Rows of ${groupName} are missing: TOTAL-LAG is ${formatNumber(capture.reportedLag)}, but the rows add up to ${formatNumber(totalLag)}.`,
    );
  }
  if (timestamp !== null && timestamp.unresolvedZone !== null) {
    addWarning(UNRESOLVED_ZONE_WARNING);
  }
  if (pairs.some(pair => pair.snapshotCount > 1 && pair.previous === null)) {
    addWarning(
      `The offsets of ${groupName} come from several clusters, so they give no rates. Those of ${capture.clusterName} are used.`,
    );
  } else if (pairs.some(pair => pair.snapshotCount > 2 && pair.intervalSeconds === null)) {
    addWarning(UNTIMED_SNAPSHOTS_WARNING);
  } else if (pairs.some(pair => pair.snapshotCount > MAX_SELECTED_SNAPSHOT_COUNT)) {
    addWarning(
      `One import keeps at most ${MAX_SELECTED_SNAPSHOT_COUNT} snapshots of a group, the latest. To keep all of them in Progress, import them in parts, oldest first.`,
    );
  }
}

function showsNoOwner({latest}: SnapshotPair): boolean {
  return latest.rows.every(row => row.completeness === 'complete' && row.values.memberId === null);
}

/** Builds one record for each topic of one Kafka group. */
export function summarizeGroup(
  seriesByTopic: ReadonlyMap<string, SnapshotSeries>,
  kind: ImportKind,
  getTimestamp: TimestampLookup,
  addWarning: WarningListener,
): ParsedGroup[] {
  const pairs: SnapshotPair[] = [];
  seriesByTopic.forEach(series => {
    const pair = selectSnapshots(series, getTimestamp);
    if (pair !== null) {
      pairs.push(pair);
    }
  });
  const latest = pairs[0]?.latest;
  if (latest === undefined) {
    return [];
  }
  const groups = pairs.map(pair => buildGroup(pair, addWarning));
  // kafka_exporter counts members for the whole group only.
  if (kind === 'kafkaExporter' && groups.length === 1 && groups[0]) {
    groups[0].consumers = groups[0].totalMemberCount || null;
  }
  if (
    kind !== 'kafkaExporter' &&
    latest.capture.reportedState === 'unknown' &&
    groups.some(group => group.totalMemberCount === null) &&
    pairs.every(showsNoOwner)
  ) {
    groups.forEach(group => (group.totalMemberCount ??= 0));
  }
  reportGroupWarnings(latest, pairs, groups, addWarning);
  const idleWarning = describeIdleMembers(latest.capture, groups, kind);
  if (idleWarning !== null) {
    addWarning(idleWarning);
  }
  return groups;
}
