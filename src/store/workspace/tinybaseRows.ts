import type {Store} from 'tinybase/store';
import type {z} from 'zod';
import {groupByKey} from '../../domain/groupByKey';
import {assumptionsSchema, workspaceSchema} from '../../domain/schemas';
import {splitIntoBatches} from '../../domain/splitIntoBatches';
import {mapTableTasks, RESIDENT_TABLE_IDS, TABLE_SCHEMAS} from '../../domain/workspace/tables';
import {visitItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {ASSUMPTIONS_TABLE_ID} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import type {ChangedRecords} from './resolveChanges';
import type {ViewChanges} from './workspaceView';

/** Has one row. It is in the store so that Undo also restores `updatedAt`. */
export const WORKSPACE_TABLE_ID = 'workspace';

/** A row has one cell, because a cell per field makes an import two to three times slower. */
const CELL_ID = 'json';

/** The screen updates between transactions, and tinybase's change log stays small. */
const MAX_ROWS_PER_TRANSACTION = 200;

function writeRow(store: Store, {tableId, rowId, json}: RowWrite): void {
  if (json === undefined) {
    store.delRow(tableId, rowId);
  } else {
    store.setCell(tableId, rowId, CELL_ID, json);
  }
}

/** Applies `writes` to `store` in several transactions, and calls `onTransaction` after each. */
export function writeRows(
  store: Store,
  writes: readonly RowWrite[],
  onTransaction?: () => void,
): IncrementalTask<void> {
  return visitItems(splitIntoBatches(writes, MAX_ROWS_PER_TRANSACTION), batch => {
    store.transaction(() => batch.forEach(write => writeRow(store, write)));
    onTransaction?.();
  });
}

/** Runs `task` in slices, and resolves to the rows of `store` that it changed. */
export async function collectChangedRows(
  store: Store,
  task: IncrementalTask<void>,
): Promise<RowWrite[]> {
  const rows: RowWrite[] = [];
  const listenerId = store.addCellListener(
    null,
    null,
    null,
    (_store, tableId, rowId, _cellId, cell) => {
      rows.push({
        tableId,
        rowId,
        entityId: null,
        json: typeof cell === 'string' ? cell : undefined,
      });
    },
  );
  try {
    await runTaskInSlices(task);
  } finally {
    store.delListener(listenerId);
  }
  return rows;
}

/** `sourceRecords`, from which `rows` were serialized, spare parsing them again. */
export function* decodeChangedRows(
  rows: readonly RowWrite[],
  sourceRecords?: ViewChanges['records'],
): IncrementalTask<ViewChanges> {
  const rowsByTableId = groupByKey(rows, row => row.tableId);

  function* decodeTable<Row>(
    tableId: string,
    schema: z.ZodType<Row>,
    sources?: ChangedRecords<Row>,
  ): IncrementalTask<ChangedRecords<Row>> {
    const records: ChangedRecords<Row> = new Map();
    yield* visitItems(rowsByTableId.get(tableId) ?? [], ({rowId, json}) => {
      records.set(
        rowId,
        json === undefined ? undefined : (sources?.get(rowId) ?? schema.parse(JSON.parse(json))),
      );
    });
    return records;
  }

  const [workspace] = (yield* decodeTable(WORKSPACE_TABLE_ID, workspaceSchema)).values();
  const [assumptions] = (yield* decodeTable(ASSUMPTIONS_TABLE_ID, assumptionsSchema)).values();
  const records = yield* mapTableTasks<ViewChanges['records']>(RESIDENT_TABLE_IDS, tableId =>
    decodeTable(tableId, TABLE_SCHEMAS[tableId], sourceRecords?.[tableId]),
  );
  return {workspace, assumptions, records};
}
