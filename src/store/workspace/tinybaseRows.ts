import {createStore} from 'tinybase/store';
import type {Store, Tables} from 'tinybase/store';
import {groupByKey} from '../../domain/groupByKey';
import type {Assumptions, Workspace} from '../../domain/schemas';
import {mapTables, RESIDENT_TABLE_IDS} from '../../domain/workspace/tables';
import {ASSUMPTIONS_TABLE_ID} from '../database/recordsTable';
import type {RecordRow, RowWrite} from '../database/recordsTable';
import type {ChangedRecords} from './resolveChanges';
import type {ViewChanges} from './workspaceView';

/** Has one row. It is in the store so that Undo also restores `updatedAt`. */
export const WORKSPACE_TABLE_ID = 'workspace';

/** A row has one cell, because a cell per field makes an import two to three times slower. */
const CELL_ID = 'json';

export function serializeWorkspaceRow(workspace: Workspace): RecordRow {
  return {
    tableId: WORKSPACE_TABLE_ID,
    rowId: workspace.id,
    entityId: null,
    json: JSON.stringify(workspace),
  };
}

export function createStoreWithRows(rows: readonly RecordRow[]): Store {
  // Without a prototype, `__proto__` is an ordinary id.
  const tables: Tables = Object.create(null);
  rows.forEach(({tableId, rowId, json}) => {
    (tables[tableId] ??= Object.create(null))[rowId] = {json};
  });
  return createStore().setTables(tables);
}

export function writeRows(store: Store, writes: readonly RowWrite[]): void {
  store.transaction(() =>
    writes.forEach(({tableId, rowId, json}) => {
      if (json === undefined) {
        store.delRow(tableId, rowId);
      } else {
        store.setCell(tableId, rowId, CELL_ID, json);
      }
    }),
  );
}

/** Calls `listener` after each transaction, Undo included, with the rows that it changed. */
export function addRowWritesListener(store: Store, listener: (writes: RowWrite[]) => void): void {
  const writes: RowWrite[] = [];
  store.addCellListener(null, null, null, (_store, tableId, rowId, _cellId, cell) => {
    writes.push({
      tableId,
      rowId,
      entityId: null,
      json: typeof cell === 'string' ? cell : undefined,
    });
  });
  store.addDidFinishTransactionListener(() => listener(writes.splice(0)));
}

/** Skips validation, because every row was validated when it was loaded or written. */
export function decodeRowWrites(writes: readonly RowWrite[]): ViewChanges {
  const writesByTableId = groupByKey(writes, write => write.tableId);
  function decodeTable<Row>(tableId: string): ChangedRecords<Row> {
    const records: ChangedRecords<Row> = new Map();
    writesByTableId
      .get(tableId)
      ?.forEach(({rowId, json}) => records.set(rowId, json && JSON.parse(json)));
    return records;
  }

  const [workspace] = decodeTable<Workspace>(WORKSPACE_TABLE_ID).values();
  const [assumptions] = decodeTable<Assumptions>(ASSUMPTIONS_TABLE_ID).values();
  return {
    workspace,
    assumptions,
    records: mapTables<ViewChanges['records']>(RESIDENT_TABLE_IDS, decodeTable),
  };
}
