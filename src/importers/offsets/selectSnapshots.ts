import {
  isUsableInterval,
  MAX_FETCH_WAIT_SECONDS,
  MIN_INTERVAL_SECONDS,
} from '../../domain/snapshots/thresholds';
import type {SourceTimestamp} from '../text/parseTimestamp';
import {hasOtherCluster, sortSnapshots, subtractTimestamps} from './sortSnapshots';
import type {Capture, SnapshotSeries, TimedSnapshot} from './types';

export type SnapshotPair = {
  topicName: string;
  latest: TimedSnapshot;
  previous: TimedSnapshot | null;
  /** Snapshots before `previous`, oldest first, each far enough from the next to give rates. */
  older: TimedSnapshot[];
  intervalSeconds: number | null;
  /** The number of snapshots that the pair was selected from. */
  snapshotCount: number;
};

/** At the minimum interval, these span the time after which a stall is certain. */
const MAX_OLDER_SNAPSHOT_COUNT = MAX_FETCH_WAIT_SECONDS / MIN_INTERVAL_SECONDS;

/** With the pair. */
export const MAX_SELECTED_SNAPSHOT_COUNT = MAX_OLDER_SNAPSHOT_COUNT + 2;

export type TimestampLookup = (capture: Capture) => SourceTimestamp | null;

function listTimedSnapshots(
  series: SnapshotSeries,
  getTimestamp: TimestampLookup,
): TimedSnapshot[] {
  const snapshots: TimedSnapshot[] = [];
  let previousTimestampCount = -1;
  for (const {capture, rows} of series.snapshots) {
    // A timestamp describes only the first of the snapshots that share it.
    const timestamp =
      capture.timestampCount === previousTimestampCount ? null : getTimestamp(capture);
    previousTimestampCount = capture.timestampCount;
    if (rows.some(row => row.completeness !== 'partitionOnly')) {
      snapshots.push({capture, timestamp, rows});
    }
  }
  return snapshots;
}

function serializeRows({rows}: TimedSnapshot): string {
  return JSON.stringify(rows.map(row => row.values));
}

/** A reply in a chat can quote a table without its timestamp. That copy is not a later snapshot. */
function removeUntimedDuplicates(snapshots: TimedSnapshot[]): TimedSnapshot[] {
  if (snapshots.length <= 2) {
    return snapshots;
  }
  const timedSnapshots = snapshots.filter(snapshot => snapshot.timestamp !== null);
  if (timedSnapshots.length < 2 || timedSnapshots.length === snapshots.length) {
    return snapshots;
  }
  const timedKeys = new Set(timedSnapshots.map(serializeRows));
  return snapshots.filter(
    snapshot => snapshot.timestamp !== null || !timedKeys.has(serializeRows(snapshot)),
  );
}

/** `snapshots` is newest first. */
function listOlderSnapshots(
  snapshots: readonly TimedSnapshot[],
  previous: TimedSnapshot,
): TimedSnapshot[] {
  const older: TimedSnapshot[] = [];
  for (const snapshot of snapshots) {
    const intervalSeconds = subtractTimestamps(older[0] ?? previous, snapshot) ?? 0;
    if (older.length < MAX_OLDER_SNAPSHOT_COUNT && isUsableInterval(intervalSeconds)) {
      older.unshift(snapshot);
    }
  }
  return older;
}

/**
 * Selects the latest snapshot, and the nearest earlier one of its cluster that is far enough from it to give
 * rates. Returns null when `series` has no readable row.
 */
export function selectSnapshots(
  series: SnapshotSeries,
  getTimestamp: TimestampLookup,
): SnapshotPair | null {
  const snapshots = removeUntimedDuplicates(listTimedSnapshots(series, getTimestamp));
  const snapshotCount = snapshots.length;
  const firstSnapshot = snapshots[0];
  if (firstSnapshot === undefined) {
    return null;
  }
  if (snapshotCount === 1) {
    return {
      topicName: series.topicName,
      latest: firstSnapshot,
      previous: null,
      older: [],
      intervalSeconds: null,
      snapshotCount,
    };
  }
  const sortedSnapshots = sortSnapshots(snapshots);
  const latest = sortedSnapshots.pop() ?? firstSnapshot;
  const earlierSnapshots = sortedSnapshots
    .filter(snapshot => !hasOtherCluster(snapshot, latest))
    .reverse();
  const previous =
    earlierSnapshots.find(snapshot =>
      isUsableInterval(subtractTimestamps(latest, snapshot) ?? 0),
    ) ??
    earlierSnapshots[0] ??
    null;
  const intervalSeconds = previous && subtractTimestamps(latest, previous);
  const older = previous === null ? [] : listOlderSnapshots(earlierSnapshots, previous);
  return {topicName: series.topicName, latest, previous, older, intervalSeconds, snapshotCount};
}
