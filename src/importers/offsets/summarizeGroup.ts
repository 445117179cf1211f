import {MAX_EVIDENCE_LENGTH} from '../../domain/limits';
import type {GroupState, ImportKind, SnapshotPartition} from '../../domain/schemas';
import {formatCount, formatNumber} from '../../presentation/formatting';
import type {ParsedGroup, ParsedSnapshot} from '../types';
import {calculateRate, listPartitionDeltas} from './compareSnapshots';
import {selectSnapshots} from './selectSnapshots';
import type {SnapshotPair, TimedSnapshot, TimestampLookup} from './selectSnapshots';
import type {Capture, PartitionRow, SnapshotSeries} from './types';

/** The values that all records of one Kafka group share. */
type Membership = {groupState: GroupState; totalMemberCount: number | null};

const UNRESOLVED_ZONE_WARNING =
  'The time zone of the timestamps is unknown, so the age of the lag counts from this import. Use date -u for the exact age.';
const IDLE_MEMBERS_WARNING =
  'This output omits consumers that have no partition. If you run more consumers than partitions, correct the count after the import.';
const UNTIMED_SNAPSHOTS_WARNING =
  'The output has more than two snapshots. Rates use the last two, so enter the time between those.';

function countMembers(rows: PartitionRow[]): number {
  const memberIds = new Set<string | null>();
  rows.forEach(row => memberIds.add(row.values.memberId));
  memberIds.delete(null);
  return memberIds.size;
}

function summarizeMembership(capture: Capture): Membership {
  const listedCount = capture.memberIds.size;
  const {reportedState, reportedMemberCount} = capture;
  const groupState = listedCount > 0 && reportedState !== 'rebalancing' ? 'stable' : reportedState;
  const isCountKnown = listedCount > 0 || groupState === 'empty';
  return {groupState, totalMemberCount: reportedMemberCount ?? (isCountKnown ? listedCount : null)};
}

function buildSourceText({capture, rows}: TimedSnapshot): string {
  let sourceText = capture.headerText;
  for (let index = 0; index < rows.length && sourceText.length <= MAX_EVIDENCE_LENGTH; index++) {
    sourceText += `\n${rows[index]?.line.text}`;
  }
  return sourceText.trim();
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

function buildSnapshot(
  {capture, timestamp, rows}: TimedSnapshot,
  missingPartitions: SnapshotPartition[],
): ParsedSnapshot {
  return {
    capturedAt:
      timestamp?.unresolvedZone === null ? new Date(timestamp.epochMs).toISOString() : null,
    clusterName: capture.clusterName,
    partitions: rows
      .map(row => row.values)
      .concat(missingPartitions)
      .sort((left, right) => left.partition - right.partition),
  };
}

function buildGroup(pair: SnapshotPair): ParsedGroup {
  const {latest, previous, intervalSeconds} = pair;
  const membership = summarizeMembership(latest.capture);
  const missingPartitions = listMissingPartitions(pair);
  const snapshot = buildSnapshot(latest, missingPartitions);
  const hasAllMembers =
    missingPartitions.length === 0 &&
    !latest.capture.hasUnreadRow &&
    latest.rows.every(row => row.completeness === 'complete');
  const partitionLags: Record<number, number | null> = {};
  let lag: number | null = null;
  snapshot.partitions.forEach(values => {
    partitionLags[values.partition] = values.lag;
    lag = values.lag === null ? lag : (lag ?? 0) + values.lag;
  });
  const group: ParsedGroup = {
    lineNumber: latest.rows[0]?.line.lineNumber ?? 1,
    sourceText: buildSourceText(latest),
    groupId: latest.capture.groupId,
    topicName: pair.topicName,
    consumers: hasAllMembers ? countMembers(latest.rows) || null : null,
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
function listIdleMemberWarnings(
  {groupId, memberIds, reportedMemberCount}: Capture,
  groups: ParsedGroup[],
  kind: ImportKind,
): string[] {
  if (groups.some(group => group.consumers !== group.snapshot?.partitions.length)) {
    return [];
  }
  const idleCount = (reportedMemberCount ?? 0) - memberIds.size;
  if (kind === 'rpkGroupDescribe' && idleCount > 0) {
    return [
      `The consumer count of ${groupId ?? 'the group'} leaves out ${formatCount(idleCount, 'member')} without a partition.`,
    ];
  }
  return kind === 'groupsDescribe' ? [IDLE_MEMBERS_WARNING] : [];
}

function listWarnings(
  {capture, timestamp}: TimedSnapshot,
  pairs: SnapshotPair[],
  groups: ParsedGroup[],
  kind: ImportKind,
): string[] {
  const warnings: string[] = [];
  const rows = pairs.flatMap(pair => pair.latest.rows);
  const groupName = capture.groupId ?? 'the group';
  if (rows.some(row => row.completeness === 'withoutMember')) {
    warnings.push(
      `A consumer id of ${groupName} is cut off or hidden, so its consumers are not counted.`,
    );
  }
  const partitionCount = groups.reduce(
    (sum, group) => sum + (group.snapshot?.partitions.length ?? 0),
    0,
  );
  if (partitionCount > rows.length) {
    warnings.push(
      `The later snapshot of ${groupName} lacks some partitions, so their lag is unknown.`,
    );
  }
  const totalLag = groups.reduce((sum, group) => sum + (group.lag ?? 0), 0);
  if (capture.reportedLag !== null && capture.reportedLag > totalLag) {
    warnings.push(
      `Rows of ${groupName} are missing: TOTAL-LAG is ${formatNumber(capture.reportedLag)}, but the rows add up to ${formatNumber(totalLag)}.`,
    );
  }
  if (timestamp !== null && timestamp.unresolvedZone !== null) {
    warnings.push(UNRESOLVED_ZONE_WARNING);
  }
  if (pairs.some(pair => pair.snapshotCount > 1 && pair.previous === null)) {
    warnings.push(
      `The offsets of ${groupName} come from several clusters, so they give no rates. Those of ${capture.clusterName} are used.`,
    );
  } else if (pairs.some(pair => pair.snapshotCount > 2 && pair.intervalSeconds === null)) {
    warnings.push(UNTIMED_SNAPSHOTS_WARNING);
  }
  return warnings.concat(listIdleMemberWarnings(capture, groups, kind));
}

/** Builds one record for each topic of one Kafka group. */
export function summarizeGroup(
  seriesList: SnapshotSeries[],
  kind: ImportKind,
  getTimestamp: TimestampLookup,
): {groups: ParsedGroup[]; warnings: string[]} {
  const pairs = seriesList
    .map(series => selectSnapshots(series, getTimestamp))
    .filter(pair => pair !== null);
  const latest = pairs[0]?.latest;
  if (latest === undefined) {
    return {groups: [], warnings: []};
  }
  const groups = pairs.map(buildGroup);
  // kafka_exporter counts members for the whole group only.
  if (kind === 'kafkaExporter' && groups.length === 1 && groups[0]) {
    groups[0].consumers = groups[0].totalMemberCount || null;
  }
  const showsNoOwner = (pair: SnapshotPair): boolean =>
    pair.latest.rows.every(row => row.completeness === 'complete' && row.values.memberId === null);
  if (
    kind !== 'kafkaExporter' &&
    latest.capture.reportedState === 'unknown' &&
    pairs.every(showsNoOwner)
  ) {
    groups.forEach(group => (group.totalMemberCount ??= 0));
  }
  return {groups, warnings: listWarnings(latest, pairs, groups, kind)};
}
