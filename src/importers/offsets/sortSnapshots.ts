import {subtractOffsets} from '../../domain/snapshots/offsets';
import {MAX_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {sumBy} from '../../domain/sumBy';
import type {TimedSnapshot} from './types';

/** Two readings of one clock give an interval even when the clock's zone is unknown. */
export function subtractTimestamps(later: TimedSnapshot, earlier: TimedSnapshot): number | null {
  return later.timestamp && later.timestamp.unresolvedZone === earlier.timestamp?.unresolvedZone
    ? (later.timestamp.epochMs - earlier.timestamp.epochMs) / 1000
    : null;
}

export function hasOtherCluster({capture}: TimedSnapshot, other: TimedSnapshot): boolean {
  const {clusterName} = other.capture;
  return (
    capture.clusterName !== null && clusterName !== null && capture.clusterName !== clusterName
  );
}

/** Positive when `left` is later. On an idle topic, the committed offsets determine the order. */
function compareOffsets(left: TimedSnapshot, right: TimedSnapshot): number {
  if (hasOtherCluster(left, right)) {
    return 0;
  }
  const rightValues = new Map(right.rows.map(({values}) => [values.partition, values]));
  const sumDeltas = (key: 'logEndOffset' | 'currentOffset'): number =>
    sumBy(left.rows, ({values}) =>
      subtractOffsets(values[key], rightValues.get(values.partition)?.[key] ?? null),
    );
  return sumDeltas('logEndOffset') || sumDeltas('currentOffset');
}

/** Beside another zone, a misread one gives an interval of hours, or one that the offsets contradict. */
function mayHaveMisreadZone(left: TimedSnapshot, right: TimedSnapshot): boolean {
  const intervalSeconds = subtractTimestamps(left, right);
  return (
    intervalSeconds !== null &&
    left.timestamp?.assumedZone !== right.timestamp?.assumedZone &&
    (Math.abs(intervalSeconds) > MAX_INTERVAL_SECONDS ||
      intervalSeconds * compareOffsets(left, right) < 0)
  );
}

function discardAssumedZone(snapshot: TimedSnapshot): TimedSnapshot {
  const {timestamp} = snapshot;
  return timestamp?.assumedZone === undefined
    ? snapshot
    : {...snapshot, timestamp: {epochMs: timestamp.epochMs, unresolvedZone: timestamp.assumedZone}};
}

/**
 * Returns `snapshots` oldest first. Offsets order those whose time zones cannot be compared. The
 * input order stays when a snapshot has no timestamp.
 */
export function sortSnapshots(snapshots: readonly TimedSnapshot[]): TimedSnapshot[] {
  const timedSnapshots = snapshots.filter(snapshot => snapshot.timestamp !== null);
  const hasDoubtfulZone = timedSnapshots.some((snapshot, index) =>
    mayHaveMisreadZone(snapshot, timedSnapshots[index + 1] ?? snapshot),
  );
  const checkedSnapshots = hasDoubtfulZone ? snapshots.map(discardAssumedZone) : snapshots.slice();
  return timedSnapshots.length < snapshots.length
    ? checkedSnapshots
    : checkedSnapshots.sort(
        (left, right) => subtractTimestamps(left, right) ?? compareOffsets(left, right),
      );
}
