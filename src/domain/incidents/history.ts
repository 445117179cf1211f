import {MAX_GROUP_HISTORY_COUNT, MAX_WORKSPACE_HISTORY_COUNT} from '../limits';
import {getSnapshotTotalsId} from '../schemas';
import type {ConsumerGroup, SnapshotTotals} from '../schemas';
import type {CapturedTotals} from './capturedTotals';

const EMPTY_RANGE = {firstIndex: 0, count: 0};

/** Returns the rows of `captures`, and `group` with a range that includes them. */
export function appendHistory(
  group: ConsumerGroup,
  captures: readonly CapturedTotals[],
): {group: ConsumerGroup; rows: SnapshotTotals[]} {
  const {firstIndex, count: storedCount} = group.historyRange ?? EMPTY_RANGE;
  const rowsByIndex = new Map<number, SnapshotTotals>();
  let count = storedCount;
  for (const {replacesLatest, ...totals} of captures) {
    count = replacesLatest ? Math.max(1, count) : count + 1;
    const index = firstIndex + count - 1;
    rowsByIndex.set(index, {
      id: getSnapshotTotalsId(group.id, index),
      entityId: group.id,
      index,
      ...totals,
    });
  }
  return {
    group: {...group, historyRange: {firstIndex, count}},
    rows: Array.from(rowsByIndex.values()),
  };
}

/** Returns the most snapshots that each of `groups` can keep within the workspace's limit. */
export function findHistoryLimit(groups: readonly ConsumerGroup[]): number {
  const counts = groups
    .flatMap(({historyRange}) => historyRange?.count ?? [])
    .sort((left, right) => left - right);
  let remainingCount = MAX_WORKSPACE_HISTORY_COUNT;
  // A group with a short history leaves its unused share to the others.
  for (const [index, count] of counts.entries()) {
    const share = Math.floor(remainingCount / (counts.length - index));
    if (count > share) {
      return Math.max(1, Math.min(share, MAX_GROUP_HISTORY_COUNT));
    }
    remainingCount -= count;
  }
  return MAX_GROUP_HISTORY_COUNT;
}

/** Keeps the latest `limit` snapshots. Returns `group` itself when it has no more. */
export function truncateHistory(
  group: ConsumerGroup,
  limit: number,
): {group: ConsumerGroup; deletedIds: string[]} {
  const {firstIndex, count} = group.historyRange ?? EMPTY_RANGE;
  const excessCount = count - limit;
  if (excessCount <= 0) {
    return {group, deletedIds: []};
  }
  return {
    group: {...group, historyRange: {firstIndex: firstIndex + excessCount, count: limit}},
    deletedIds: Array.from({length: excessCount}, (_, index) =>
      getSnapshotTotalsId(group.id, firstIndex + index),
    ),
  };
}

/** Returns the rows of one group, oldest first. */
export function sortHistory(rows: readonly SnapshotTotals[]): SnapshotTotals[] {
  return rows.slice().sort((left, right) => left.index - right.index);
}
