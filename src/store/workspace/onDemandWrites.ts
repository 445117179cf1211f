import {ON_DEMAND_TABLE_IDS, RESIDENT_TABLE_IDS} from '../../domain/workspace/tables';
import type {StoredRecord} from '../../domain/workspace/tables';
import type {DatabaseService} from '../../services/types';
import {runTaskInSlices} from '../../tasks/runTask';
import {createDeletion, serializeTableChanges} from '../database/recordRows';
import {selectOnDemandRows} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import type {ResolvedChanges} from './resolveChanges';

/** `undoWrites` restore the rows that `writes` replace or delete. */
export type OnDemandWrites = {writes: RowWrite[]; undoWrites: RowWrite[]};

function listDeletedEntityIds({records}: ResolvedChanges): string[] {
  const ids: string[] = [];
  for (const tableId of RESIDENT_TABLE_IDS) {
    records[tableId].forEach((record: StoredRecord | undefined, id: string) => {
      if (record === undefined) {
        ids.push(id);
      }
    });
  }
  return ids;
}

/** Returns the on-demand part of `changes`, with the deletion of each deleted entity's records. */
export async function planOnDemandWrites(
  databaseService: DatabaseService,
  workspaceId: string,
  changes: ResolvedChanges,
): Promise<OnDemandWrites> {
  const changedRows = await runTaskInSlices(serializeTableChanges(ON_DEMAND_TABLE_IDS, changes));
  const rowIds = changedRows.map(write => write.rowId);
  const entityIds = listDeletedEntityIds(changes);
  const replacedRows =
    rowIds.length > 0 ? await selectOnDemandRows(databaseService, workspaceId, {rowIds}) : [];
  const orphanedRows =
    entityIds.length > 0 ? await selectOnDemandRows(databaseService, workspaceId, {entityIds}) : [];
  return {
    writes: changedRows.concat(orphanedRows.map(createDeletion)),
    // Deletions run before upserts, so a replaced row ends with its previous content.
    undoWrites: changedRows.map(createDeletion).concat(replacedRows, orphanedRows),
  };
}
