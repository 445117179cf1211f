import type {Store} from 'tinybase/store';
import type {z} from 'zod';
import {groupByKey} from '../../domain/groupByKey';
import {assumptionsSchema, workspaceSchema} from '../../domain/schemas';
import type {Workspace} from '../../domain/schemas';
import {splitIntoBatches} from '../../domain/splitIntoBatches';
import {mapTables, RESIDENT_TABLE_IDS, TABLE_SCHEMAS} from '../../domain/workspace/tables';
import {visitItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import {serializeRecord} from '../database/recordRows';
import {ASSUMPTIONS_TABLE_ID} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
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

/** Applies `writes` and `workspace` to `store` as its next revision. */
export async function writeRevision(
  store: Store,
  writes: readonly RowWrite[],
  workspace: Workspace,
): Promise<void> {
  const rows = writes.concat(serializeRecord(WORKSPACE_TABLE_ID, workspace.id, workspace));
  const batches = splitIntoBatches(rows, MAX_ROWS_PER_TRANSACTION);
  await runTaskInSlices(visitItems(batches, batch => writeRows(store, batch)));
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

/** A row that `latestWritesByRowId` has with the same JSON needs no parsing. */
export function decodeRowWrites(
  writes: readonly RowWrite[],
  latestWritesByRowId: ReadonlyMap<string, RowWrite>,
): ViewChanges {
  const writesByTableId = groupByKey(writes, write => write.tableId);
  function decodeTable<Row>(tableId: string, schema: z.ZodType<Row>): ChangedRecords<Row> {
    const records: ChangedRecords<Row> = new Map();
    function decodeRow(rowId: string, json: string): Row {
      const write = latestWritesByRowId.get(rowId);
      return write?.record && write.json === json
        ? (write.record as Row)
        : schema.parse(JSON.parse(json));
    }
    writesByTableId.get(tableId)?.forEach(({rowId, json}) => {
      records.set(rowId, json === undefined ? undefined : decodeRow(rowId, json));
    });
    return records;
  }

  const [workspace] = decodeTable(WORKSPACE_TABLE_ID, workspaceSchema).values();
  const [assumptions] = decodeTable(ASSUMPTIONS_TABLE_ID, assumptionsSchema).values();
  const records = mapTables<ViewChanges['records']>(RESIDENT_TABLE_IDS, tableId =>
    decodeTable(tableId, TABLE_SCHEMAS[tableId]),
  );
  return {workspace, assumptions, records};
}
