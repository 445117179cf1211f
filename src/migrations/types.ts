import type {z} from 'zod';
import type {IncrementalTask} from '../tasks/runTask';

/** One workspace's records by table id, in any format version. `assumptions` has at most one. */
export type RawTables = Record<string, readonly unknown[]>;

/** Converts records from one format version to the next. */
export type RecordMigration = {
  /** The record schemas of the earlier version, by table id. */
  schemas: Record<string, z.ZodType>;
  /** Receives one list for each of `schemas`, in which every record is valid. */
  migrateTables(tables: RawTables): IncrementalTask<RawTables>;
};
