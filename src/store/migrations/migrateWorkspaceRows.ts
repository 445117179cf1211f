import {z} from 'zod';
import {groupByKey} from '../../domain/groupByKey';
import type {StoredRecord} from '../../domain/workspace/tables';
import {migrateRecords} from '../../migrations/migrateRecords';
import {createItemPass, runPasses, visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {parseStoredJson} from '../database/parseStoredJson';
import {serializeRecord} from '../database/recordRows';
import type {RecordRow} from '../database/recordsTable';

const anyValueSchema = z.any();
const evidenceBucketSchema = z.array(z.unknown());
const entityReferenceSchema = z.object({entityId: z.string()});

/** The version 1 database stores evidence as lists of entries. Returns one row per entry. */
function splitEvidenceBucket(row: RecordRow): RecordRow[] {
  const entries =
    row.tableId === 'evidence' ? parseStoredJson(row.json, evidenceBucketSchema) : undefined;
  return (
    entries?.map((entry, index) => ({
      tableId: row.tableId,
      rowId: `${row.rowId}/${index}`,
      entityId: entityReferenceSchema.safeParse(entry).data?.entityId ?? null,
      json: JSON.stringify(entry),
    })) ?? [row]
  );
}

/** Returns undefined, which no schema accepts, for malformed JSON or a record under another key. */
function decodeRow({tableId, rowId, json, isUnmigrated}: RecordRow, workspaceId: string): unknown {
  const value = isUnmigrated ? undefined : parseStoredJson(json, anyValueSchema);
  const hasOwnKey = (value?.id ?? workspaceId) === rowId && value?.workspaceId === workspaceId;
  return hasOwnKey || tableId === 'evidence' ? value : undefined;
}

/** Returns the rows of one workspace in the current format. An unreadable row is kept as it is. */
export function* migrateWorkspaceRows(
  workspaceId: string,
  storedRows: readonly RecordRow[],
  schemaVersion: number,
): IncrementalTask<RecordRow[]> {
  const decodedRows: {row: RecordRow; value: unknown}[] = [];
  const decoding = visitItems(storedRows, storedRow =>
    splitEvidenceBucket(storedRow).forEach(row =>
      decodedRows.push({row, value: decodeRow(row, workspaceId)}),
    ),
  );
  yield* scaleProgress(decoding, 0, 0.3);

  const rowsByTableId = groupByKey(decodedRows, ({row}) => row.tableId);
  const tables = Object.fromEntries(
    Array.from(rowsByTableId, ([tableId, rows]) => [tableId, rows.map(({value}) => value)]),
  );
  const unreadableRows = new Set<RecordRow | undefined>();
  const migration = migrateRecords(tables, schemaVersion, (tableId, index) =>
    unreadableRows.add(rowsByTableId.get(tableId)?.[index]?.row),
  );
  const migratedTables = new Map(Object.entries(yield* scaleProgress(migration, 0.3, 0.8)));

  const rows = decodedRows
    .map(({row}) => row)
    .filter(row => unreadableRows.has(row) || !migratedTables.has(row.tableId))
    .map<RecordRow>(row => ({...row, isUnmigrated: true}));
  const encodingPasses = Array.from(migratedTables, ([tableId, records]) =>
    createItemPass(
      () => records as Partial<StoredRecord>[],
      record => rows.push(serializeRecord(tableId, record.id ?? workspaceId, record)),
    ),
  );
  yield* scaleProgress(runPasses(encodingPasses), 0.8, 1);
  return rows;
}
