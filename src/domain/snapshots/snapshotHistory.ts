import type {Snapshot} from '../schemas';
import {sumBy} from '../sumBy';
import {calculateSourceInterval, getSnapshotOrder, isSameLog} from './compareSnapshots';
import type {SnapshotOrder} from './compareSnapshots';
import {
  createSnapshotColumns,
  indexSnapshotRows,
  listLastMemberIds,
  listSnapshotRows,
  sumSnapshotLag,
} from './snapshotRows';
import {MIN_INTERVAL_SECONDS} from './thresholds';

export type HistoryMerge = {
  snapshots: Snapshot[];
  /** The order of the input's latest snapshot. `otherLog` replaces the history. */
  outcome: SnapshotOrder | 'otherLog';
};

/** Returns the time from the first of `snapshots` to the last, or null when it is unknown. */
export function calculateHistorySeconds(snapshots: readonly Snapshot[]): number | null {
  const laterSnapshots = snapshots.slice(1);
  return laterSnapshots.length === 0 || laterSnapshots.some(item => item.intervalSeconds === null)
    ? null
    : sumBy(laterSnapshots, snapshot => snapshot.intervalSeconds);
}

/** Keeps the latest snapshot, the nearest one that is far enough for rates, and those between. */
function trimHistory(snapshots: Snapshot[]): Snapshot[] {
  for (let count = 2; count <= snapshots.length; count += 1) {
    const seconds = calculateHistorySeconds(snapshots.slice(-count));
    if (seconds === null) {
      return snapshots.slice(-Math.max(2, count - 1));
    }
    if (seconds >= MIN_INTERVAL_SECONDS) {
      return snapshots.slice(-count);
    }
  }
  return snapshots;
}

/** A stall lasts until its offset moves, also through output that omits its partition. */
function continueStalls(earlier: Snapshot, later: Snapshot, elapsedSeconds: number): Snapshot {
  if (earlier.stalls.length === 0) {
    return later;
  }
  const rows = indexSnapshotRows(later);
  const stalls = earlier.stalls
    .filter(({partition, offset}) => (rows.get(partition)?.currentOffset ?? offset) === offset)
    .map(stall => ({...stall, observedSeconds: stall.observedSeconds + elapsedSeconds}));
  return {...later, stalls};
}

/** Member ids outlive snapshots without members, so that a later one still shows a restart. */
function continueMemberIds(earlier: Snapshot, later: Snapshot): Snapshot {
  const earlierMemberIds = later.members.length === 0 ? listLastMemberIds(earlier) : [];
  return earlierMemberIds.length === 0 ? later : {...later, earlierMemberIds};
}

function calculateLagGrowth(earlier: Snapshot, later: Snapshot): number {
  const lag = sumSnapshotLag(later) ?? 0;
  const growth = lag - (sumSnapshotLag(earlier) ?? lag);
  return growth > 0 ? earlier.lagGrowth + growth : 0;
}

/** Adds the rows of `part` to `stored`, which is the same capture. */
function combineParts(stored: Snapshot, part: Snapshot): Snapshot {
  const hasNewState = part.groupState !== 'unknown' && part.groupState !== stored.groupState;
  const rows = indexSnapshotRows(stored);
  for (const row of listSnapshotRows(part)) {
    const storedRow = rows.get(row.partition);
    const member = row.member ?? (hasNewState ? null : (storedRow?.member ?? null));
    rows.set(row.partition, {...(row.lag === null ? (storedRow ?? row) : row), member});
  }
  const sortedRows = Array.from(rows.values()).sort(
    (left, right) => left.partition - right.partition,
  );
  const {capturedAt, hasSourceTimestamp} =
    part.hasSourceTimestamp && !stored.hasSourceTimestamp ? part : stored;
  const {groupState, totalMemberCount} = hasNewState ? part : stored;
  const combined = {
    ...stored,
    capturedAt,
    hasSourceTimestamp,
    groupState,
    totalMemberCount,
    ...createSnapshotColumns(sortedRows),
  };
  return continueStalls(stored, combined, 0);
}

/** `intervalSeconds` is the time since the last of `history`. */
function appendSnapshot(
  history: readonly Snapshot[],
  snapshot: Snapshot,
  intervalSeconds: number | null,
): HistoryMerge {
  const last = history[history.length - 1];
  if (last === undefined) {
    return {snapshots: [{...snapshot, intervalSeconds: null}], outcome: 'newer'};
  }
  const next = {
    ...continueMemberIds(last, snapshot),
    intervalSeconds,
    lagGrowth: calculateLagGrowth(last, snapshot),
  };
  return isSameLog(last, next)
    ? {snapshots: [...history, continueStalls(last, next, intervalSeconds ?? 0)], outcome: 'newer'}
    : {snapshots: [{...snapshot, intervalSeconds: null}], outcome: 'otherLog'};
}

function mergeSnapshot(
  history: Snapshot[],
  snapshot: Snapshot,
  typedIntervalSeconds: number | null,
): HistoryMerge {
  const last = history[history.length - 1];
  if (last === undefined) {
    return appendSnapshot(history, snapshot, null);
  }
  const outcome = getSnapshotOrder(snapshot, last);
  if (outcome === 'older') {
    return {snapshots: history, outcome};
  }
  if (outcome === 'same') {
    const intervalSeconds =
      history.length > 1 ? (last.intervalSeconds ?? typedIntervalSeconds) : null;
    const combined = {...combineParts(last, snapshot), intervalSeconds};
    return {snapshots: [...history.slice(0, -1), combined], outcome};
  }
  const sourceSeconds = calculateSourceInterval(last, snapshot) ?? 0;
  return appendSnapshot(
    history,
    snapshot,
    sourceSeconds > 0 ? sourceSeconds : typedIntervalSeconds,
  );
}

/** Puts `earlier` before the last of `history`, which it precedes by `intervalSeconds`. */
function mergeEarlierSnapshot(
  history: Snapshot[],
  earlier: Snapshot,
  intervalSeconds: number | null,
): Snapshot[] {
  const [first, ...others] = history;
  const last = history[history.length - 1];
  if (first === undefined || last === undefined) {
    return history;
  }
  const isPartOfFirst = others.length > 0 && getSnapshotOrder(earlier, first) === 'same';
  const baseline = isPartOfFirst ? combineParts(first, earlier) : earlier;
  if ((calculateHistorySeconds(history) ?? 0) >= MIN_INTERVAL_SECONDS) {
    return isPartOfFirst ? [baseline, ...others] : history;
  }
  const latest = {...last, intervalSeconds};
  return isSameLog(baseline, latest) ? [baseline, latest] : history;
}

function mergePair(history: Snapshot[], earlier: Snapshot, latest: Snapshot): HistoryMerge {
  const latestMerge = mergeSnapshot(history, latest, null);
  if (latestMerge.outcome === 'older') {
    return latestMerge;
  }
  const earlierMerge = mergeSnapshot(history, earlier, null);
  if (latestMerge.outcome === 'same' || earlierMerge.outcome === 'older') {
    const snapshots = mergeEarlierSnapshot(
      trimHistory(latestMerge.snapshots),
      earlier,
      latest.intervalSeconds,
    );
    return {snapshots, outcome: latestMerge.outcome === 'same' ? 'same' : 'newer'};
  }
  return appendSnapshot(earlierMerge.snapshots, latest, latest.intervalSeconds);
}

/**
 * Adds the snapshots of one input to `history`. `latest.intervalSeconds` is its distance from
 * `earlier`. `typedIntervalSeconds` applies only where timestamps give no interval.
 */
export function mergeIntoHistory(
  history: Snapshot[],
  {earlier, latest}: {earlier: Snapshot | null; latest: Snapshot},
  typedIntervalSeconds: number | null,
): HistoryMerge {
  // The same output pasted twice would otherwise read as a group with every partition stalled.
  const isSingleCapture =
    earlier === null || (!latest.intervalSeconds && getSnapshotOrder(latest, earlier) === 'same');
  const intervalSeconds = latest.intervalSeconds ?? typedIntervalSeconds;
  const {snapshots, outcome} = isSingleCapture
    ? mergeSnapshot(history, latest, typedIntervalSeconds)
    : mergePair(history, earlier, {...latest, intervalSeconds});
  return {snapshots: trimHistory(snapshots), outcome};
}
