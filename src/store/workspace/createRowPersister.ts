import {createCustomPersister} from 'tinybase/persisters';
import type {Store} from 'tinybase/store';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {buildRecordStatements} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import {addRowWritesListener, WORKSPACE_TABLE_ID} from './tinybaseRows';

/** Saves the store's unsaved rows and `otherStatements` in one SQLite transaction. */
export type SaveRows = (otherStatements: readonly SqlStatement[]) => Promise<void>;

/** tinybase's stock SQLite persisters swallow errors, and erase stored data after a failed load. */
export function createRowPersister(
  store: Store,
  databaseService: DatabaseService,
  workspaceId: string,
): SaveRows {
  let unsavedWrites: RowWrite[] = [];
  const pendingStatements: SqlStatement[] = [];
  // Every transaction is saved or reverted before the next, so only the latest can be unsaved.
  addRowWritesListener(store, writes => {
    unsavedWrites = writes.filter(write => write.tableId !== WORKSPACE_TABLE_ID);
  });

  const persister = createCustomPersister(
    store,
    // The store is loaded once, before it has listeners, and nothing else writes to the database.
    async function getPersisted() {
      return undefined;
    },
    function setPersisted() {
      const recordStatements = buildRecordStatements(workspaceId, unsavedWrites.splice(0));
      return databaseService.executeBatch(recordStatements.concat(pendingStatements.splice(0)));
    },
    function addPersisterListener() {},
    function deletePersisterListener() {},
    function rethrowError(error) {
      throw error;
    },
  );

  return async otherStatements => {
    pendingStatements.push(...otherStatements);
    await persister.save();
  };
}
