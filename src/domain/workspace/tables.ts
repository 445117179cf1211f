import {z} from 'zod';
import {mapTasks} from '../../tasks/mapTasks';
import type {IncrementalTask} from '../../tasks/runTask';
import {
  clusterSchema,
  decisionSchema,
  evidenceSchema,
  groupSchema,
  importRecordSchema,
  incidentEntrySchema,
  placementSchema,
  savedPlanSchema,
  snapshotTotalsSchema,
  topicSchema,
} from '../schemas';

/** The tables that are in memory while their workspace is open. */
export const RESIDENT_SCHEMAS = {
  topics: topicSchema,
  groups: groupSchema,
  decisions: decisionSchema,
  clusters: clusterSchema,
};

/**
 * The tables that grow with use, which are read when a screen, command or export needs them. A
 * record with an `entityId` is loaded by that id, and is deleted with that resident record.
 */
const ON_DEMAND_SCHEMAS = {
  evidence: evidenceSchema,
  snapshotTotals: snapshotTotalsSchema,
  incidentEntries: incidentEntrySchema,
  imports: importRecordSchema,
  placements: placementSchema,
  reassignmentPlans: savedPlanSchema,
};

const SCHEMAS = {...RESIDENT_SCHEMAS, ...ON_DEMAND_SCHEMAS};

export type ResidentTableId = keyof typeof RESIDENT_SCHEMAS;

export type OnDemandTableId = keyof typeof ON_DEMAND_SCHEMAS;

export type TableId = ResidentTableId | OnDemandTableId;

/** The record type of each table. */
export type TableRecords = {[Id in TableId]: z.infer<(typeof SCHEMAS)[Id]>};

/** The fields that the store reads from a record of any table. */
export type StoredRecord = {id: string; workspaceId?: string; entityId?: string | null};

export type RecordLists<Ids extends TableId> = {[Id in Ids]: readonly TableRecords[Id][]};

export const RESIDENT_TABLE_IDS = Object.keys(RESIDENT_SCHEMAS) as ResidentTableId[];
export const ON_DEMAND_TABLE_IDS = Object.keys(ON_DEMAND_SCHEMAS) as OnDemandTableId[];
export const TABLE_IDS: readonly TableId[] = [...RESIDENT_TABLE_IDS, ...ON_DEMAND_TABLE_IDS];

/** Returns an object with the key and value of each of `tableIds`. */
export function mapTables<Result extends Partial<Record<TableId, unknown>>>(
  tableIds: readonly (keyof Result & TableId)[],
  getValue: <Id extends keyof Result & TableId>(tableId: Id) => unknown,
): Result {
  return Object.fromEntries(tableIds.map(tableId => [tableId, getValue(tableId)])) as Result;
}

/** `mapTables` with the result of one task for each table. */
export function* mapTableTasks<Result extends Partial<Record<TableId, unknown>>>(
  tableIds: readonly (keyof Result & TableId)[],
  createTask: <Id extends keyof Result & TableId>(tableId: Id) => IncrementalTask<unknown>,
): IncrementalTask<Result> {
  const values = yield* mapTasks(tableIds, createTask);
  return mapTables<Result>(tableIds, tableId => values[tableIds.indexOf(tableId)]);
}

/** Compiled schemas parse a record at least five times faster on Hermes. */
export const TABLE_SCHEMAS = mapTables<{[Id in TableId]: z.ZodType<TableRecords[Id]>}>(
  TABLE_IDS,
  tableId => z.compile(SCHEMAS[tableId]),
);

export function isOnDemandTable(tableId: string): boolean {
  return Object.hasOwn(ON_DEMAND_SCHEMAS, tableId);
}
