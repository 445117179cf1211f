import type {GroupSnapshot} from '../../domain/schemas';
import type {ParsedSnapshot} from '../types';
import {calculateIntervalSeconds, hasOffsetDecrease, listPartitionDeltas} from './compareSnapshots';

/** `simultaneous` is the same capture with more rows, as when a truncated paste is repeated. */
export type SnapshotOrder = 'older' | 'identical' | 'simultaneous' | 'newer';

/** Returns true when `reference` has every partition of `snapshot`, with the same known values. */
export function isSubsetOf(snapshot: ParsedSnapshot, reference: ParsedSnapshot): boolean {
  const deltas = listPartitionDeltas(reference, snapshot);
  return (
    deltas.length === snapshot.partitions.length &&
    deltas.every(
      ({earlier, later}) =>
        (later.currentOffset === null || later.currentOffset === earlier.currentOffset) &&
        (later.logEndOffset === null || later.logEndOffset === earlier.logEndOffset) &&
        (later.lag === null || later.lag === earlier.lag) &&
        (later.memberId === null || later.memberId === earlier.memberId),
    )
  );
}

/** Log-end offsets only grow. On an idle topic, the committed offsets determine the order. */
function hasOlderOffsets(snapshot: ParsedSnapshot, stored: GroupSnapshot): boolean {
  const deltas = listPartitionDeltas(stored, snapshot);
  const isIdleTopic = deltas.every(delta => (delta.producedCount ?? 0) === 0);
  const key = isIdleTopic ? 'consumedCount' : 'producedCount';
  return hasOffsetDecrease(deltas, key) && deltas.every(delta => (delta[key] ?? 0) <= 0);
}

/** Orders `snapshot` relative to `stored`: by source timestamps, or without them by offsets. */
export function getSnapshotOrder(snapshot: ParsedSnapshot, stored: GroupSnapshot): SnapshotOrder {
  const intervalSeconds = calculateIntervalSeconds(stored, snapshot);
  // An import time is an upper bound of the capture time, so it can only prove "newer".
  if (intervalSeconds !== null && intervalSeconds > 0) {
    return 'newer';
  }
  const hasSourceInterval = intervalSeconds !== null && stored.hasSourceTimestamp;
  if (hasSourceInterval ? intervalSeconds < 0 : hasOlderOffsets(snapshot, stored)) {
    return 'older';
  }
  if (isSubsetOf(snapshot, stored)) {
    return 'identical';
  }
  return hasSourceInterval || isSubsetOf(stored, snapshot) ? 'simultaneous' : 'newer';
}
