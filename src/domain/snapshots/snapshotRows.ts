import type {GroupMember, Offset, Snapshot, SnapshotPartition} from '../schemas';
import {compactOffset} from './offsets';

export type SnapshotRow = {
  partition: number;
  currentOffset: Offset | null;
  logEndOffset: Offset | null;
  lag: number | null;
  member: GroupMember | null;
};

type SnapshotColumns = Pick<
  Snapshot,
  'members' | 'partitions' | 'currentOffsets' | 'logEndOffsets' | 'lags' | 'memberIndexes'
>;

export function listSnapshotRows(snapshot: Snapshot): SnapshotRow[] {
  return snapshot.partitions.map((partition, index) => ({
    partition,
    currentOffset: snapshot.currentOffsets[index] ?? null,
    logEndOffset: snapshot.logEndOffsets[index] ?? null,
    lag: snapshot.lags[index] ?? null,
    member: snapshot.members[snapshot.memberIndexes[index] ?? -1] ?? null,
  }));
}

export function indexSnapshotRows(snapshot: Snapshot): Map<number, SnapshotRow> {
  const rowsByPartition = new Map<number, SnapshotRow>();
  listSnapshotRows(snapshot).forEach(row => rowsByPartition.set(row.partition, row));
  return rowsByPartition;
}

/** Requires that `rows` is sorted by partition. */
export function createSnapshotColumns(rows: readonly SnapshotRow[]): SnapshotColumns {
  const members: GroupMember[] = [];
  const indexesById = new Map<string, number>();
  for (const {member} of rows) {
    if (member !== null && !indexesById.has(member.id)) {
      indexesById.set(member.id, members.length);
      members.push(member);
    }
  }
  return {
    members,
    partitions: rows.map(row => row.partition),
    currentOffsets: rows.map(row => row.currentOffset),
    logEndOffsets: rows.map(row => row.logEndOffset),
    lags: rows.map(row => row.lag),
    memberIndexes: rows.map(({member}) => (member && indexesById.get(member.id)) ?? null),
  };
}

function createRow(values: SnapshotPartition): SnapshotRow {
  const logEndOffset = compactOffset(values.logEndOffset);
  return {
    partition: values.partition,
    currentOffset: compactOffset(values.currentOffset),
    logEndOffset,
    // A partition that never received a message has no committed offset, and no lag.
    lag: values.lag ?? (logEndOffset === 0 ? 0 : null),
    member: values.memberId === null ? null : {id: values.memberId, host: values.host ?? null},
  };
}

/** Requires that `partitions` is sorted. Every omitted field is unknown. */
export function createSnapshot(
  partitions: readonly SnapshotPartition[],
  fields: Pick<Snapshot, 'capturedAt' | 'hasSourceTimestamp'> &
    Partial<Omit<Snapshot, keyof SnapshotColumns>>,
): Snapshot {
  return {
    capturedAt: fields.capturedAt,
    hasSourceTimestamp: fields.hasSourceTimestamp,
    intervalSeconds: fields.intervalSeconds ?? null,
    clusterName: fields.clusterName ?? null,
    groupState: fields.groupState ?? 'unknown',
    totalMemberCount: fields.totalMemberCount ?? null,
    ...createSnapshotColumns(partitions.map(createRow)),
    stalls: fields.stalls ?? [],
    lagGrowth: fields.lagGrowth ?? 0,
  };
}

/** Returns the member ids of `snapshot`, or else of the last snapshot that named any. */
export function listLastMemberIds({members, earlierMemberIds = []}: Snapshot): string[] {
  return members.length === 0 ? earlierMemberIds : members.map(({id}) => id);
}

/** Null when no partition has a known lag. */
export function sumSnapshotLag({lags}: Snapshot): number | null {
  return lags.reduce((sum, lag) => (lag === null ? sum : (sum ?? 0) + lag), null);
}

export function subtractCaptureTimes(later: Snapshot, earlier: Snapshot): number {
  return later.capturedAt === earlier.capturedAt
    ? 0
    : (Date.parse(later.capturedAt) - Date.parse(earlier.capturedAt)) / 1_000;
}
