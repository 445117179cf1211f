import type {Snapshot} from '../schemas';
import {subtractOffsets} from './offsets';
import {indexSnapshotRows, listSnapshotRows, subtractCaptureTimes} from './snapshotRows';
import type {SnapshotRow} from './snapshotRows';
import {MAX_PART_DELAY_SECONDS, MAX_PARTITION_RATE, MIN_INTERVAL_SECONDS} from './thresholds';

/** A row with its change since an earlier snapshot. A count is null when an offset is unknown. */
export type PartitionDelta = {
  row: SnapshotRow;
  earlierRow: SnapshotRow | null;
  producedCount: number | null;
  consumedCount: number | null;
};

/** `same` is one capture: a repeated paste, or another part of the output. */
export type SnapshotOrder = 'older' | 'same' | 'newer';

/** Returns a delta for each partition of `later`. */
export function listPartitionDeltas(earlier: Snapshot | null, later: Snapshot): PartitionDelta[] {
  const earlierRows = earlier && indexSnapshotRows(earlier);
  return listSnapshotRows(later).map(row => {
    const earlierRow = earlierRows?.get(row.partition) ?? null;
    return {
      row,
      earlierRow,
      producedCount: earlierRow && subtractOffsets(row.logEndOffset, earlierRow.logEndOffset),
      consumedCount: earlierRow && subtractOffsets(row.currentOffset, earlierRow.currentOffset),
    };
  });
}

/** Null unless both snapshots have a trusted timestamp. An import time gives no interval. */
export function calculateSourceInterval(earlier: Snapshot, later: Snapshot): number | null {
  return earlier.hasSourceTimestamp && later.hasSourceTimestamp
    ? subtractCaptureTimes(later, earlier)
    : null;
}

function hasDifferentCluster(left: Snapshot, right: Snapshot): boolean {
  return (
    left.clusterName !== null &&
    right.clusterName !== null &&
    left.clusterName !== right.clusterName
  );
}

/** Log-end offsets only grow. On an idle topic, the committed offsets determine the order. */
function orderByOffsets(deltas: readonly PartitionDelta[]): SnapshotOrder {
  const key = deltas.some(delta => delta.producedCount) ? 'producedCount' : 'consumedCount';
  if (deltas.some(delta => (delta[key] ?? 0) > 0)) {
    return 'newer';
  }
  if (deltas.some(delta => (delta[key] ?? 0) < 0)) {
    return 'older';
  }
  const hasChangedLag = deltas.some(
    ({row, earlierRow}) => row.lag !== null && row.lag !== (earlierRow?.lag ?? row.lag),
  );
  return hasChangedLag ? 'newer' : 'same';
}

/** Orders `snapshot` relative to `stored`. */
export function getSnapshotOrder(snapshot: Snapshot, stored: Snapshot): SnapshotOrder {
  if (hasDifferentCluster(snapshot, stored)) {
    return 'newer';
  }
  const deltas = listPartitionDeltas(stored, snapshot).filter(delta => delta.earlierRow !== null);
  const elapsedSeconds = subtractCaptureTimes(snapshot, stored);
  const hasSourceInterval = snapshot.hasSourceTimestamp && stored.hasSourceTimestamp;
  const maxPartDelay = hasSourceInterval ? MIN_INTERVAL_SECONDS : MAX_PART_DELAY_SECONDS;
  if (deltas.length === 0) {
    if (Math.abs(elapsedSeconds) < maxPartDelay) {
      return 'same';
    }
    return hasSourceInterval && elapsedSeconds < 0 ? 'older' : 'newer';
  }
  // An import time is an upper bound of the capture time, so it can only prove "newer".
  if (snapshot.hasSourceTimestamp && elapsedSeconds > 0) {
    return 'newer';
  }
  if (!hasSourceInterval) {
    return orderByOffsets(deltas);
  }
  if (elapsedSeconds === 0) {
    return 'same';
  }
  // A log that grew disproves the timestamps, as when a time zone abbreviation was misread.
  const hasLongerLog =
    deltas.some(delta => (delta.producedCount ?? 0) > 0) &&
    deltas.every(delta => (delta.producedCount ?? 0) >= 0);
  return hasLongerLog ? 'newer' : 'older';
}

/** False when `later` is from another cluster or a recreated topic, so that deltas mean nothing. */
export function isSameLog(earlier: Snapshot, later: Snapshot): boolean {
  const maxProducedCount = MAX_PARTITION_RATE * (later.intervalSeconds || Infinity);
  return (
    !hasDifferentCluster(earlier, later) &&
    listPartitionDeltas(earlier, later).every(
      ({producedCount}) => (producedCount ?? 0) >= 0 && (producedCount ?? 0) <= maxProducedCount,
    )
  );
}
