import {z} from 'zod';
import {
  assumptionsSchema,
  decisionSchema,
  evidenceSchema,
  groupSchema,
  importRecordSchema,
  topicSchema,
} from '../domain/schemas';

/** Compiled schemas parse a record at least five times faster on Hermes. */
export const ROW_SCHEMAS = {
  /** One row, whose id is the workspace id. */
  assumptions: z.compile(assumptionsSchema),
  topics: z.compile(topicSchema),
  groups: z.compile(groupSchema),
  /** Each row is a hash bucket of entries, oldest first. See `getEvidenceRowId`. */
  evidence: z.compile(z.array(evidenceSchema)),
  decisions: z.compile(decisionSchema),
  imports: z.compile(importRecordSchema),
};

export type TableId = keyof typeof ROW_SCHEMAS;
export const TABLE_IDS = Object.keys(ROW_SCHEMAS) as TableId[];

/** New rows by row id. An undefined row is a deletion. */
export type ChangedRows<Row> = Map<string, Row | undefined>;
export type RowChanges = {[Id in TableId]: ChangedRows<z.infer<(typeof ROW_SCHEMAS)[Id]>>};

/** A row as tinybase and SQLite hold it. */
export type SerializedRow = {tableId: string; rowId: string; json: string};

/** An undefined `json` is a deletion. */
export type RowWrite = {tableId: TableId; rowId: string; json: string | undefined};

const EVIDENCE_BUCKET_COUNT = 512;
const HASHED_SUFFIX_LENGTH = 4;

/**
 * Returns the id of the row that holds the evidence of `entityId`. An import adds one entry per
 * record, so a row per entry would double the rows that tinybase and SQLite process. The result
 * is part of the storage format.
 */
export function getEvidenceRowId(entityId: string): string {
  let hash = 0;
  const startIndex = Math.max(0, entityId.length - HASHED_SUFFIX_LENGTH);
  for (let index = startIndex; index < entityId.length; index++) {
    hash = hash * 31 + entityId.charCodeAt(index);
  }
  return String(hash % EVIDENCE_BUCKET_COUNT);
}

export function listUpsertedRows<Row>(changedRows: ChangedRows<Row>): Row[] {
  return Array.from(changedRows.values()).filter(row => row !== undefined);
}

/**
 * JSON escapes NUL and lone surrogates, which SQLite drivers truncate or replace, and never starts
 * with U+FFFD, which tinybase reserves.
 */
export function serializeRowChanges(rowChanges: RowChanges): RowWrite[] {
  const writes: RowWrite[] = [];
  for (const tableId of TABLE_IDS) {
    rowChanges[tableId].forEach((row, rowId) => {
      writes.push({tableId, rowId, json: row === undefined ? undefined : JSON.stringify(row)});
    });
  }
  return writes;
}
