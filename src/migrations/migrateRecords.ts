import {z} from 'zod';
import {TABLE_SCHEMAS} from '../domain/workspace/tables';
import {createItemPass, runPasses} from '../tasks/passes';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import type {RawTables, RecordMigration} from './types';
import {VERSION_1_MIGRATION} from './version1/migration';

/** The migration at index N converts format version N + 1. */
const RECORD_MIGRATIONS: readonly RecordMigration[] = [VERSION_1_MIGRATION];

/** `index` is the record's position in its table. */
export type UnreadableRecordListener = (tableId: string, index: number, error: z.ZodError) => void;

/** Returns the ids of the tables that a workspace of `schemaVersion` has. */
export function listTableIds(schemaVersion: number): readonly string[] {
  return Object.keys(RECORD_MIGRATIONS[schemaVersion - 1]?.schemas ?? TABLE_SCHEMAS);
}

/** Returns the records of `tables` that match `schemas`, and reports the others. */
export function* validateTables(
  tables: RawTables,
  schemas: Record<string, z.ZodType>,
  onUnreadableRecord: UnreadableRecordListener,
): IncrementalTask<RawTables> {
  const validTables: RawTables = {};
  yield* runPasses(
    Object.entries(schemas).map(([tableId, schema]) => {
      const compiledSchema = z.compile(schema);
      const records: unknown[] = [];
      validTables[tableId] = records;
      return createItemPass(
        () => tables[tableId] ?? [],
        (value, index) => {
          const result = compiledSchema.safeParse(value);
          if (result.success) {
            records.push(result.data);
          } else {
            onUnreadableRecord(tableId, index, result.error);
          }
        },
      );
    }),
  );
  return validTables;
}

/**
 * Converts the records of one workspace, from the database or from workspace JSON, to the current
 * format. A record that is not valid in `schemaVersion` is reported and omitted.
 */
export function* migrateRecords(
  tables: RawTables,
  schemaVersion: number,
  onUnreadableRecord: UnreadableRecordListener,
): IncrementalTask<RawTables> {
  const migrations = RECORD_MIGRATIONS.slice(schemaVersion - 1);
  if (migrations[0] === undefined) {
    return tables;
  }
  const stageShare = 1 / (migrations.length + 1);
  let migratedTables = yield* scaleProgress(
    validateTables(tables, migrations[0].schemas, onUnreadableRecord),
    0,
    stageShare,
  );
  for (const [index, migration] of migrations.entries()) {
    const start = (index + 1) * stageShare;
    migratedTables = yield* scaleProgress(
      migration.migrateTables(migratedTables),
      start,
      start + stageShare,
    );
  }
  return migratedTables;
}
