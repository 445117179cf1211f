import {MAX_RATE} from '../../domain/limits';
import type {SnapshotPartition} from '../../domain/schemas';
import type {ParsedSnapshot} from '../types';

/** A member with less backlog than this may have been waiting for messages. */
export const MIN_BACKLOG_SECONDS = 10;

/** A transaction marker leaves this lag on a partition that is fully consumed. */
const TRANSACTION_MARKER_LAG = 1;

/** One partition in two snapshots. A delta is null when either of its offsets is unknown. */
export type PartitionDelta = {
  earlier: SnapshotPartition;
  later: SnapshotPartition;
  producedCount: number | null;
  consumedCount: number | null;
};

type DeltaKey = 'producedCount' | 'consumedCount';

/** Subtracts 64-bit offsets exactly, then converts the difference to a number. */
export function subtractOffsets(minuend: string | null, subtrahend: string | null): number | null {
  return minuend === null || subtrahend === null
    ? null
    : Number(BigInt(minuend) - BigInt(subtrahend));
}

/**
 * A commit between a tool's two requests makes the lag negative, which means 0. A tool
 * also prints -1 for an unknown lag; `hasOffsets` distinguishes the two.
 */
export function clampLag(lag: number | null, hasOffsets: boolean): number | null {
  return lag === null || (lag === -1 && !hasOffsets) ? null : Math.max(lag, 0);
}

export function calculateIntervalSeconds(
  earlier: ParsedSnapshot,
  later: ParsedSnapshot,
): number | null {
  return earlier.capturedAt === null || later.capturedAt === null
    ? null
    : (Date.parse(later.capturedAt) - Date.parse(earlier.capturedAt)) / 1000;
}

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

export function hasOffsetDecrease(deltas: PartitionDelta[], key: DeltaKey): boolean {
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

export function isStalled({earlier, later, consumedCount}: PartitionDelta): boolean {
  return (
    later.memberId !== null && (earlier.lag ?? 0) > TRANSACTION_MARKER_LAG && consumedCount === 0
  );
}

/** Groups `deltas` by member, without the members that gained or lost a partition. */
function groupByUnchangedMember(deltas: PartitionDelta[]): PartitionDelta[][] {
  const deltasByMember = new Map<string | null, PartitionDelta[]>();
  deltas.forEach(delta => {
    const memberDeltas = deltasByMember.get(delta.later.memberId) ?? [];
    memberDeltas.push(delta);
    deltasByMember.set(delta.later.memberId, memberDeltas);
  });
  deltas.forEach(({earlier, later}) => {
    if (earlier.memberId !== later.memberId) {
      deltasByMember.delete(earlier.memberId);
      deltasByMember.delete(later.memberId);
    }
  });
  deltasByMember.delete(null);
  return Array.from(deltasByMember.values());
}

/** Returns one member's consume rate, or null unless it advanced with a backlog throughout. */
function calculateMemberCapacity(deltas: PartitionDelta[], intervalSeconds: number): number | null {
  const rate = calculateRate(deltas, 'consumedCount', intervalSeconds);
  if (rate === null || rate === 0) {
    return null;
  }
  // The lag of a stalled partition does not keep its member busy.
  const activeDeltas = deltas.filter(delta => !isStalled(delta));
  const earlierLag = activeDeltas.reduce((sum, delta) => sum + (delta.earlier.lag ?? 0), 0);
  const laterLag = activeDeltas.reduce((sum, delta) => sum + (delta.later.lag ?? 0), 0);
  return Math.min(earlierLag, laterLag) > rate * MIN_BACKLOG_SECONDS ? rate : null;
}

/** Returns the mean rate of the members that consumed at capacity, or null without one. */
export function calculatePerConsumerRate(
  deltas: PartitionDelta[],
  intervalSeconds: number,
): number | null {
  // An offset reset can also move other partitions forward, so no member's rate is reliable.
  if (hasOffsetDecrease(deltas, 'consumedCount')) {
    return null;
  }
  const rates = groupByUnchangedMember(deltas)
    .map(memberDeltas => calculateMemberCapacity(memberDeltas, intervalSeconds))
    .filter(rate => rate !== null);
  return rates.length === 0 ? null : rates.reduce((sum, rate) => sum + rate) / rates.length;
}
