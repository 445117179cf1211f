import {groupByKey} from '../../domain/groupByKey';
import type {Evidence} from '../../domain/schemas';
import type {TableChanges} from '../../domain/workspace/workspaceData';
import {getEvidenceRowId, ROW_SCHEMAS} from '../tables';
import type {RowChanges} from '../tables';
import type {WorkspaceState} from './workspaceState';

/** Returns the evidence rows after `evidenceChanges`, without the entries of deleted entities. */
export function resolveEvidence(
  state: WorkspaceState,
  evidenceChanges: TableChanges<Evidence> | undefined,
  {topics, groups}: Pick<RowChanges, 'topics' | 'groups'>,
): RowChanges['evidence'] {
  function hasEntity({entityType, entityId}: Evidence): boolean {
    const changedRows = entityType === 'topic' ? topics : groups;
    const storedRows = entityType === 'topic' ? state.topics : state.groups;
    return (changedRows.has(entityId) ? changedRows : storedRows).get(entityId) !== undefined;
  }

  const upserts = ROW_SCHEMAS.evidence.parse(evidenceChanges?.upserts ?? []);
  const orphan = upserts.find(entry => !hasEntity(entry));
  if (orphan !== undefined) {
    throw new Error(`Evidence id=${orphan.id} refers to a missing entityId=${orphan.entityId}`);
  }

  const upsertsByRowId = groupByKey(upserts, entry => getEvidenceRowId(entry.entityId));
  const deletedIds = new Set(evidenceChanges?.deletedIds);
  const affectedRowIds = new Set(upsertsByRowId.keys());
  for (const changedRows of [topics, groups]) {
    changedRows.forEach((row, entityId) => {
      if (row === undefined) {
        affectedRowIds.add(getEvidenceRowId(entityId));
      }
    });
  }
  if (deletedIds.size > 0) {
    for (const entry of state.evidence.listValues().flat()) {
      if (deletedIds.has(entry.id)) {
        affectedRowIds.add(getEvidenceRowId(entry.entityId));
      }
    }
  }

  const rows: RowChanges['evidence'] = new Map();
  affectedRowIds.forEach(rowId => {
    const rowUpserts = upsertsByRowId.get(rowId) ?? [];
    const upsertedIds = new Set(rowUpserts.map(entry => entry.id));
    const entries = (state.evidence.get(rowId) ?? [])
      .filter(entry => !deletedIds.has(entry.id) && !upsertedIds.has(entry.id) && hasEntity(entry))
      .concat(rowUpserts);
    rows.set(rowId, entries.length === 0 ? undefined : entries);
  });
  return rows;
}
