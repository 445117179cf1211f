import type {Workload} from '../recovery/workload';
import type {BacklogSkip, Offset, SkipTarget} from '../schemas';
import {countUnreadMessages} from '../snapshots/measureTopic';
import type {PartitionReading} from '../snapshots/measureTopic';
import {compactOffset, subtractOffsets} from '../snapshots/offsets';
import type {SnapshotRow} from '../snapshots/snapshotRows';
import {ceilWithTolerance} from '../tolerance';

export type SkipRequest =
  | {mode: 'keepRecent'; keptMinutes: number}
  | {mode: 'everything'}
  /** `offset` is that of the blocking message itself. */
  | {mode: 'blockingMessage'; topicName: string; partition: number; offset: Offset};

function addToOffset(offset: Offset | null, count: number): Offset | null {
  return offset === null ? null : compactOffset(String(BigInt(offset) + BigInt(count)));
}

/** Returns the partitions that have unread messages between two known offsets. */
export function listSkippableReadings({observation}: Workload): PartitionReading[] {
  return (observation?.readings ?? []).filter(
    ({row}) =>
      row.currentOffset !== null && row.logEndOffset !== null && countUnreadMessages(row) > 0,
  );
}

/** Returns the stalled partitions that have an owner, so that a message may be the cause. */
export function listBlockedReadings(workload: Workload): PartitionReading[] {
  return listSkippableReadings(workload).filter(
    ({stall, row}) => stall?.isConfirmed && row.member !== null,
  );
}

/** True when `offset` is that of a message which the group has not committed. */
export function isUnreadOffset(
  offset: Offset,
  {currentOffset, logEndOffset}: SnapshotRow,
): boolean {
  return (
    (subtractOffsets(offset, currentOffset) ?? -1) >= 0 &&
    (subtractOffsets(logEndOffset, offset) ?? 0) > 0
  );
}

/** Returns null for a partition that `request` leaves as it is. */
function findTargetOffset(
  request: SkipRequest,
  {topicName, row, produceRate}: PartitionReading,
): Offset | null {
  switch (request.mode) {
    case 'everything':
      return row.logEndOffset;
    case 'keepRecent':
      // Without traffic, the age of the unread messages is unknown.
      return produceRate
        ? addToOffset(row.logEndOffset, -ceilWithTolerance(produceRate * request.keptMinutes * 60))
        : null;
    case 'blockingMessage':
      return topicName === request.topicName &&
        row.partition === request.partition &&
        isUnreadOffset(request.offset, row)
        ? addToOffset(request.offset, 1)
        : null;
  }
}

/** Converts `request` to offsets in the latest snapshot. Returns null when it skips nothing. */
export function planSkip(workload: Workload, request: SkipRequest): BacklogSkip | null {
  const targets: SkipTarget[] = [];
  let messageCount = 0;
  for (const reading of listSkippableReadings(workload)) {
    const offset = findTargetOffset(request, reading);
    const skippedCount = subtractOffsets(offset, reading.row.currentOffset) ?? 0;
    if (offset !== null && skippedCount > 0) {
      targets.push({topicName: reading.topicName, partition: reading.row.partition, offset});
      messageCount += skippedCount;
    }
  }
  const capturedAt = workload.observation?.snapshot.capturedAt;
  return capturedAt === undefined || targets.length === 0
    ? null
    : {capturedAt, messageCount, targets};
}
