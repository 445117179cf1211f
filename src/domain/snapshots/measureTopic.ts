import type {PartitionTotals, Snapshot, Stall, Subscription} from '../schemas';
import {sumBy} from '../sumBy';
import {getLatestSnapshot} from '../workspace/subscriptions';
import {listPartitionDeltas} from './compareSnapshots';
import {calculateHistorySeconds} from './snapshotHistory';
import type {SnapshotRow} from './snapshotRows';
import {MIN_INTERVAL_SECONDS, TRANSACTION_MARKER_LAG} from './thresholds';

/** One partition in a subscription's last snapshot, compared with its first. */
export type PartitionReading = {
  topicName: string;
  row: SnapshotRow;
  earlierRow: SnapshotRow | null;
  /** Negative after an offset reset. */
  consumedCount: number | null;
  /** Null when it is unknown or too short for rates. */
  intervalSeconds: number | null;
  produceRate: number | null;
  consumeRate: number | null;
  /** Infinity unless commits jumped between the snapshots. See `commitJump.ts`. */
  confirmedRate: number;
  stall: Stall | null;
  /** The only sign of a rebalance in output that counts the members but names none. */
  hasMemberCountChange: boolean;
  /** That count rose. */
  hasAddedMembers: boolean;
  /** Of the intervals up to `earlierRow`. See `rateHistory.ts`. */
  earlierTotals: PartitionTotals | null;
};

export type TopicMeasurement = {
  subscription: Subscription;
  snapshot: Snapshot;
  intervalSeconds: number | null;
  /** Sorted by partition. */
  readings: PartitionReading[];
};

function calculateRate(count: number | null, intervalSeconds: number | null): number | null {
  return count === null || count < 0 || intervalSeconds === null ? null : count / intervalSeconds;
}

/** Returns null for a subscription without snapshots. */
export function measureTopic(subscription: Subscription): TopicMeasurement | null {
  const {snapshots, topicName} = subscription;
  const snapshot = getLatestSnapshot(subscription);
  if (snapshot === null) {
    return null;
  }
  const historySeconds = calculateHistorySeconds(snapshots) ?? 0;
  const intervalSeconds = historySeconds >= MIN_INTERVAL_SECONDS ? historySeconds : null;
  const stallsByPartition = new Map(snapshot.stalls.map(stall => [stall.partition, stall]));
  const baseline = snapshots.length > 1 ? (snapshots[0] ?? null) : null;
  const totalsByPartition = new Map(baseline?.rateHistory?.map(item => [item.partition, item]));
  const confirmedRate = Math.min(...snapshots.slice(1).map(item => item.confirmedRate ?? Infinity));
  const memberCounts = new Set(snapshots.flatMap(item => item.totalMemberCount || []));
  const hasMemberCountChange = snapshot.members.length === 0 && memberCounts.size > 1;
  const hasAddedMembers =
    hasMemberCountChange && (snapshot.totalMemberCount ?? 0) > Math.min(...memberCounts);
  const readings = listPartitionDeltas(baseline, snapshot).map(
    ({row, earlierRow, producedCount, consumedCount}) => ({
      topicName,
      row,
      earlierRow,
      consumedCount,
      intervalSeconds,
      produceRate: calculateRate(producedCount, intervalSeconds),
      consumeRate: calculateRate(row.logEndOffset === 0 ? 0 : consumedCount, intervalSeconds),
      confirmedRate,
      stall: stallsByPartition.get(row.partition) ?? null,
      hasMemberCountChange,
      hasAddedMembers,
      earlierTotals: totalsByPartition.get(row.partition) ?? null,
    }),
  );
  return {subscription, snapshot, intervalSeconds, readings};
}

/** Null unless every partition has a rate: a partial sum would understate the load. */
export function sumProduceRates(
  {readings}: TopicMeasurement,
  partitionCount: number,
): number | null {
  return readings.length >= partitionCount && readings.every(item => item.produceRate !== null)
    ? sumBy(readings, reading => reading.produceRate)
    : null;
}

export function hasCommitted(reading: PartitionReading): boolean {
  return (reading.consumedCount ?? 0) > 0;
}

export function mayHaveChangedOwner({
  row,
  earlierRow,
  hasMemberCountChange,
}: PartitionReading): boolean {
  return earlierRow !== null && (hasMemberCountChange || earlierRow.member?.id !== row.member?.id);
}

/** Returns the lag of `row`, or 0 when it is unknown or only a transaction marker. */
export function countUnreadMessages(row: SnapshotRow | null): number {
  const lag = row?.lag ?? 0;
  return lag > TRANSACTION_MARKER_LAG ? lag : 0;
}
