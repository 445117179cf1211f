import {createCustomPersister} from 'tinybase/persisters';
import {createStore} from 'tinybase/store';
import type {Content, Store, Tables} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {buildRecordStatements, selectRecordRows} from '../database/recordsTable';
import {buildSaveWorkspaceStatement} from '../database/workspacesTable';
import {serializeRowChanges} from '../tables';
import type {RowChanges, RowWrite, SerializedRow} from '../tables';
import type {WorkspaceQueries, WorkspaceSummary} from '../types';
import {createQueries, summarizeWorkspace} from './createQueries';
import {parseWorkspaceRows} from './parseWorkspaceRows';
import {applyRowChanges, createEmptyState} from './workspaceState';
import type {WorkspaceState} from './workspaceState';

/** The tinybase tables of one workspace, with their typed and derived state. */
export interface WorkspaceTables {
  readonly unreadableRecordCount: number;
  getState(): WorkspaceState;
  /**
   * Applies `rowChanges` and saves them in one SQLite transaction with `workspace` and its new
   * counts. On failure, reverts them and rejects. Calls must not overlap.
   */
  commitChanges(
    rowChanges: RowChanges,
    workspace: Workspace,
  ): Promise<{queries: WorkspaceQueries; summary: WorkspaceSummary}>;
}

/** A row has one cell, because a cell per field makes an import two to three times slower. */
const CELL_ID = 'json';

function buildContent(rows: readonly SerializedRow[]): Content {
  // Without a prototype, `__proto__` is an ordinary id.
  const tables: Tables = Object.create(null);
  for (const {tableId, rowId, json} of rows) {
    (tables[tableId] ??= Object.create(null))[rowId] = {json};
  }
  return [tables, {}];
}

function readRow(store: Store, {tableId, rowId}: RowWrite): RowWrite {
  const json = store.getCell(tableId, rowId, CELL_ID);
  return {tableId, rowId, json: typeof json === 'string' ? json : undefined};
}

function writeRows(store: Store, writes: readonly RowWrite[]): void {
  store.transaction(() => {
    for (const {tableId, rowId, json} of writes) {
      if (json === undefined) {
        store.delRow(tableId, rowId);
      } else {
        store.setCell(tableId, rowId, CELL_ID, json);
      }
    }
  });
}

export async function loadWorkspaceTables(
  databaseService: DatabaseService,
  workspaceId: string,
): Promise<WorkspaceTables> {
  const store = createStore();
  let state = createEmptyState(workspaceId);
  let unreadableRecordCount = 0;
  /** The typed rows of the running tinybase transaction. */
  let transactionChanges: RowChanges | null = null;
  let unsavedStatements: SqlStatement[] = [];

  // The stock SQLite persisters swallow errors and never retry a failed save.
  const persister = createCustomPersister(
    store,
    async function getPersisted() {
      const rows = await selectRecordRows(databaseService, workspaceId);
      ({state, unreadableRecordCount} = parseWorkspaceRows(workspaceId, rows));
      return buildContent(rows);
    },
    function setPersisted() {
      return databaseService.executeBatch(unsavedStatements);
    },
    // Nothing else writes to the database, so there is no external change to listen for.
    function addPersisterListener() {},
    function deletePersisterListener() {},
    function rethrowError(error) {
      throw error;
    },
  );
  await persister.load();

  // Registering any table, row or cell listener doubles tinybase's time per row on Hermes.
  store.addDidFinishTransactionListener(() => {
    if (transactionChanges !== null) {
      state = applyRowChanges(state, transactionChanges);
    }
  });

  return {
    unreadableRecordCount,
    getState: () => state,
    async commitChanges(rowChanges, workspace) {
      const writes = serializeRowChanges(rowChanges);
      const previousRows = writes.map(write => readRow(store, write));
      const previousState = state;
      try {
        transactionChanges = rowChanges;
        writeRows(store, writes);
        const queries = createQueries(workspace, state);
        const summary = summarizeWorkspace(state, queries);
        unsavedStatements = buildRecordStatements(workspaceId, writes);
        unsavedStatements.push(buildSaveWorkspaceStatement(summary));
        await persister.save();
        return {queries, summary};
      } catch (error) {
        transactionChanges = null;
        writeRows(store, previousRows);
        state = previousState;
        throw error;
      } finally {
        transactionChanges = null;
        unsavedStatements = [];
      }
    },
  };
}
