import {createCustomPersister} from 'tinybase/persisters';
import type {Store} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {buildRecordStatements, selectResidentRows} from '../database/recordsTable';
import type {RecordRow, RowWrite} from '../database/recordsTable';
import {
  addRevisionListener,
  buildContent,
  serializeWorkspaceRow,
  WORKSPACE_TABLE_ID,
} from './tinybaseRows';

export type RowPersister = {
  /** Loads the store, and resolves to the rows that it now has. Call it once. */
  loadRows(): Promise<RecordRow[]>;
  /** Saves the store's latest revision and `otherStatements` in one SQLite transaction. */
  saveRows(otherStatements: SqlStatement[]): Promise<void>;
};

/** tinybase's stock SQLite persisters swallow errors, and erase stored data after a failed load. */
export function createRowPersister(
  store: Store,
  databaseService: DatabaseService,
  workspace: Workspace,
): RowPersister {
  let loadedRows: RecordRow[] = [];
  let unsavedWrites: RowWrite[] = [];
  let unsavedStatements: SqlStatement[] = [];

  const persister = createCustomPersister(
    store,
    async function getPersisted() {
      loadedRows = await selectResidentRows(databaseService, workspace.id);
      return buildContent(loadedRows.concat(serializeWorkspaceRow(workspace)));
    },
    function setPersisted() {
      const recordStatements = buildRecordStatements(workspace.id, unsavedWrites.splice(0));
      return databaseService.executeBatch(recordStatements.concat(unsavedStatements.splice(0)));
    },
    // Nothing else writes to the workspace while its store is open.
    function addPersisterListener() {},
    function deletePersisterListener() {},
    function rethrowError(error) {
      throw error;
    },
  );

  return {
    async loadRows() {
      await persister.load();
      // Every revision is saved or reverted before the next, so only the latest can be unsaved.
      addRevisionListener(store, writes => {
        unsavedWrites = writes.filter(write => write.tableId !== WORKSPACE_TABLE_ID);
      });
      return loadedRows.splice(0);
    },

    async saveRows(otherStatements) {
      unsavedStatements = otherStatements;
      await persister.save();
    },
  };
}
