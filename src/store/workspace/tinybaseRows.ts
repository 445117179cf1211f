import type {Content, Store, Tables} from 'tinybase/store';
import {groupByKey} from '../../domain/groupByKey';
import type {Assumptions, Workspace} from '../../domain/schemas';
import {splitIntoBatches} from '../../domain/splitIntoBatches';
import {mapTables, RESIDENT_TABLE_IDS} from '../../domain/workspace/tables';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {serializeRecord} from '../database/recordRows';
import {ASSUMPTIONS_TABLE_ID} from '../database/recordsTable';
import type {RecordRow, RowWrite} from '../database/recordsTable';
import type {ChangedRecords} from './resolveChanges';
import type {ViewChanges} from './workspaceView';

/** Has one row. It is in the store so that Undo also restores `updatedAt`. */
export const WORKSPACE_TABLE_ID = 'workspace';

/** A row has one cell, because a cell per field makes an import two to three times slower. */
const CELL_ID = 'json';

/** Ends the transactions of one command, and gives one with no resident rows a checkpoint too. */
const REVISION_VALUE_ID = 'revision';

/** The screen updates between transactions, and tinybase's change log stays small. */
const MAX_ROWS_PER_TRANSACTION = 200;

export function serializeWorkspaceRow(workspace: Workspace): RecordRow {
  return serializeRecord(WORKSPACE_TABLE_ID, workspace.id, workspace);
}

export function buildContent(rows: readonly RecordRow[]): Content {
  // Without a prototype, `__proto__` is an ordinary id.
  const tables: Tables = Object.create(null);
  rows.forEach(({tableId, rowId, json}) => {
    (tables[tableId] ??= Object.create(null))[rowId] = {json};
  });
  return [tables, {}];
}

function writeRows(store: Store, writes: readonly RowWrite[]): void {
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

/** Applies `writes` to `store` as its next revision. */
export function* writeRevision(store: Store, writes: readonly RowWrite[]): IncrementalTask<void> {
  yield* visitItems(splitIntoBatches(writes, MAX_ROWS_PER_TRANSACTION), batch =>
    writeRows(store, batch),
  );
  store.setValue(REVISION_VALUE_ID, revision => Number(revision ?? 0) + 1);
}

/** Calls `listener` after each change of revision, Undo included, with the rows that differ. */
export function addRevisionListener(store: Store, listener: (writes: RowWrite[]) => void): void {
  const writes: RowWrite[] = [];
  let revision = store.getValue(REVISION_VALUE_ID);
  store.addCellListener(null, null, null, (_store, tableId, rowId, _cellId, cell) => {
    writes.push({
      tableId,
      rowId,
      entityId: null,
      json: typeof cell === 'string' ? cell : undefined,
    });
  });
  // Unlike a value listener, this one cannot keep a change from the checkpoints by throwing.
  store.addDidFinishTransactionListener(() => {
    if (revision !== store.getValue(REVISION_VALUE_ID)) {
      revision = store.getValue(REVISION_VALUE_ID);
      listener(writes.splice(0));
    }
  });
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
