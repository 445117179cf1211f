import {MAX_RATE} from '../../domain/limits';
import type {SnapshotPartition} from '../../domain/schemas';
import {subtractOffsets} from '../../domain/snapshots/offsets';
import type {ParsedSnapshot} from '../types';

/** One partition in two snapshots. A delta is null when either of its offsets is unknown. */
export type PartitionDelta = {
  earlier: SnapshotPartition;
  later: SnapshotPartition;
  producedCount: number | null;
  consumedCount: number | null;
};

type DeltaKey = 'producedCount' | 'consumedCount';

/** Returns a delta for each partition that is in both snapshots. */
export function listPartitionDeltas(
  earlierSnapshot: ParsedSnapshot,
  laterSnapshot: ParsedSnapshot,
): PartitionDelta[] {
  const earlierByPartition = new Map<number, SnapshotPartition>();
  earlierSnapshot.partitions.forEach(earlier => earlierByPartition.set(earlier.partition, earlier));

  const deltas: PartitionDelta[] = [];
  laterSnapshot.partitions.forEach(later => {
    const earlier = earlierByPartition.get(later.partition);
    if (earlier) {
      deltas.push({
        earlier,
        later,
        producedCount: subtractOffsets(later.logEndOffset, earlier.logEndOffset),
        consumedCount: subtractOffsets(later.currentOffset, earlier.currentOffset),
      });
    }
  });
  return deltas;
}

function hasOffsetDecrease(deltas: PartitionDelta[], key: DeltaKey): boolean {
  return deltas.some(delta => (delta[key] ?? 0) < 0);
}

/** Sums the known deltas per second. Null when none is known, or an offset decreased or jumped. */
export function calculateRate(
  deltas: PartitionDelta[],
  key: DeltaKey,
  intervalSeconds: number,
): number | null {
  if (deltas.every(delta => delta[key] === null) || hasOffsetDecrease(deltas, key)) {
    return null;
  }
  const rate = deltas.reduce((sum, delta) => sum + (delta[key] ?? 0), 0) / intervalSeconds;
  return rate <= MAX_RATE ? rate : null;
}
