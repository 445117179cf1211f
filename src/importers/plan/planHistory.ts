import type {CapturedTotals} from '../../domain/incidents/capturedTotals';
import {findHistoryLimit, truncateHistory} from '../../domain/incidents/history';
import {recordSnapshots} from '../../domain/incidents/recordSnapshots';
import type {ConsumerGroup, ImportedSnapshot, SnapshotTotals} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {createEntityLookup} from '../../domain/workspace/workspaceData';
import type {TableChanges} from '../../domain/workspace/workspaceData';
import {createItemPass, runPasses} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {Draft, PartContext} from './types';

type HistoryPlan = {changes: TableChanges<SnapshotTotals>; importedSnapshots: ImportedSnapshot[]};

/** An import record lists the latest of its snapshots. */
const MAX_LISTED_SNAPSHOT_COUNT = 10;

/** Sums the groups that were captured at the same time. */
function listImportedSnapshots(
  rows: readonly SnapshotTotals[],
  groupIdsByRecordId: ReadonlyMap<string, string>,
): ImportedSnapshot[] {
  const snapshotsByKey = new Map<string, ImportedSnapshot>();
  rows.forEach(({entityId, capturedAt, lag}, index) => {
    // Two snapshots without timestamps both have the time of the import.
    const isRepeatedTime =
      rows[index - 1]?.entityId === entityId && rows[index - 1]?.capturedAt === capturedAt;
    const key = `${capturedAt} ${isRepeatedTime}`;
    const sum = snapshotsByKey.get(key);
    snapshotsByKey.set(key, {
      capturedAt,
      lag: lag + (sum?.lag ?? 0),
      groupCount: 1 + (sum?.groupCount ?? 0),
      groupId: sum ? null : (groupIdsByRecordId.get(entityId) ?? null),
    });
  });
  return Array.from(snapshotsByKey.values())
    .sort((left, right) => compareCodeUnits(left.capturedAt, right.capturedAt))
    .slice(-MAX_LISTED_SNAPSHOT_COUNT);
}

/** Adds the input's snapshots to the history and the incident of each of `groupDrafts`. */
export function* planHistory(
  capturesByRecordId: ReadonlyMap<string, readonly CapturedTotals[]>,
  {groupDrafts, topicDraftsByName, data, assumptions}: PartContext,
): IncrementalTask<HistoryPlan | null> {
  if (capturesByRecordId.size === 0) {
    return null;
  }
  const topics = Array.from(topicDraftsByName.values(), draft => draft.record);
  const lookup = createEntityLookup({topics, groups: [], clusters: data.clusters});
  const rows: SnapshotTotals[] = [];
  const groupIdsByRecordId = new Map<string, string>();

  function recordCaptures(draft: Draft<ConsumerGroup>): void {
    const captures = capturesByRecordId.get(draft.record.id);
    if (captures !== undefined) {
      const result = recordSnapshots(draft.record, captures, lookup, assumptions);
      draft.record = result.group;
      rows.push(...result.rows);
      groupIdsByRecordId.set(result.group.id, result.group.groupId);
    }
  }

  yield* runPasses([createItemPass(() => groupDrafts, recordCaptures)]);

  const limit = findHistoryLimit(groupDrafts.map(draft => draft.record));
  const deletedIds = new Set<string>();
  for (const draft of groupDrafts) {
    const result = truncateHistory(draft.record, limit);
    draft.record = result.group;
    result.deletedIds.forEach(id => deletedIds.add(id));
  }
  return {
    changes: {
      upserts: rows.filter(({id}) => !deletedIds.has(id)),
      deletedIds: Array.from(deletedIds),
    },
    importedSnapshots: listImportedSnapshots(rows, groupIdsByRecordId),
  };
}
