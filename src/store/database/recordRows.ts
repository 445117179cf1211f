import {z} from 'zod';
import {groupByKey} from '../../domain/groupByKey';
import {assumptionsSchema, DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import type {Workspace} from '../../domain/schemas';
import {linkGroup} from '../../domain/workspace/subscriptions';
import {
  isOnDemandTable,
  mapTableTasks,
  ON_DEMAND_TABLE_IDS,
  RESIDENT_SCHEMAS,
  RESIDENT_TABLE_IDS,
  TABLE_SCHEMAS,
} from '../../domain/workspace/tables';
import type {
  OnDemandTableId,
  RecordLists,
  ResidentTableId,
  StoredRecord,
  TableId,
  TableRecords,
} from '../../domain/workspace/tables';
import {createOrphanPredicate} from '../../domain/workspace/workspaceData';
import type {ResidentData, WorkspaceData} from '../../domain/workspace/workspaceData';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ResolvedChanges} from '../workspace/resolveChanges';
import {parseStoredJson} from './parseStoredJson';
import {ASSUMPTIONS_TABLE_ID} from './recordsTable';
import type {RecordRow, RowWrite} from './recordsTable';

/** `unreadableRecordCount` is the number of stored rows that are missing from `data`. */
export type ReadResult<Data> = {data: Data; unreadableRecordCount: number};

/** By table id, the fields that the schema sets to null when they are absent. */
const NULL_DEFAULT_FIELDS = new Map(
  Object.entries(RESIDENT_SCHEMAS).map(([tableId, {shape}]) => {
    const fields = Object.entries(shape)
      .filter(([, schema]) => schema instanceof z.ZodDefault && schema.def.defaultValue === null)
      .map(([field]) => field);
    return [tableId, new Set(fields)];
  }),
);

/** Nearly halves the size of a typical row, which tinybase holds in memory. */
function omitNullDefaults(tableId: string, record: Record<string, unknown>): object {
  const nullDefaultFields = NULL_DEFAULT_FIELDS.get(tableId);
  const fields: Record<string, unknown> = {};
  for (const field in record) {
    if (record[field] !== null || !nullDefaultFields?.has(field)) {
      fields[field] = record[field];
    }
  }
  return fields;
}

/**
 * JSON escapes NUL and lone surrogates, which SQLite drivers truncate or replace, and never starts
 * with U+FFFD, which tinybase reserves.
 */
export function serializeRecord(
  tableId: string,
  rowId: string,
  record: Partial<StoredRecord>,
): RecordRow {
  return isOnDemandTable(tableId)
    ? {tableId, rowId, entityId: record.entityId ?? null, json: JSON.stringify(record)}
    : {
        tableId,
        rowId,
        entityId: null,
        json: JSON.stringify(omitNullDefaults(tableId, record)),
      };
}

export function createDeletion({tableId, rowId}: Pick<RowWrite, 'tableId' | 'rowId'>): RowWrite {
  return {tableId, rowId, entityId: null, json: undefined};
}

export function* serializeTableChanges(
  tableIds: readonly TableId[],
  {records}: ResolvedChanges,
): IncrementalTask<RowWrite[]> {
  const writes: RowWrite[] = [];
  for (const tableId of tableIds) {
    yield* visitItems(Array.from(records[tableId].keys()), rowId => {
      const record = records[tableId].get(rowId);
      writes.push(
        record ? serializeRecord(tableId, rowId, record) : createDeletion({tableId, rowId}),
      );
    });
  }
  return writes;
}

export function* serializeResidentChanges(changes: ResolvedChanges): IncrementalTask<RowWrite[]> {
  const {assumptions} = changes;
  const writes = yield* serializeTableChanges(RESIDENT_TABLE_IDS, changes);
  if (assumptions !== undefined) {
    writes.push(serializeRecord(ASSUMPTIONS_TABLE_ID, assumptions.workspaceId, assumptions));
  }
  return writes;
}

/** Returns the records of the `rows` that match the table's schema and their own key. */
export function* parseTableRows<Id extends TableId>(
  workspaceId: string,
  tableId: Id,
  rows: readonly RecordRow[],
): IncrementalTask<TableRecords[Id][]> {
  const schema = TABLE_SCHEMAS[tableId];
  const records: TableRecords[Id][] = [];
  yield* visitItems(rows, ({rowId, json, isUnmigrated}) => {
    const record = isUnmigrated ? undefined : parseStoredJson(json, schema);
    if (record !== undefined && matchesKey(record, workspaceId, rowId)) {
      records.push(record);
    }
  });
  return records;
}

function matchesKey(record: StoredRecord, workspaceId: string, rowId: string): boolean {
  return record.id === rowId && (record.workspaceId ?? workspaceId) === workspaceId;
}

function removeRepeatedNames<Row>(
  records: readonly Row[],
  getName: (record: Row) => string,
): Map<string, Row> {
  const recordsByName = new Map<string, Row>();
  records.forEach(record => {
    if (!recordsByName.has(getName(record))) {
      recordsByName.set(getName(record), record);
    }
  });
  return recordsByName;
}

/**
 * Returns the readable records of `rows`. The groups of an unreadable topic are unlinked, and
 * unreadable assumptions give the defaults.
 */
export function* parseResidentRows(
  workspace: Workspace,
  rows: readonly RecordRow[],
): IncrementalTask<ReadResult<ResidentData>> {
  const workspaceId = workspace.id;
  const rowsByTableId = groupByKey(rows, row => row.tableId);
  const records = yield* mapTableTasks<RecordLists<ResidentTableId>>(RESIDENT_TABLE_IDS, tableId =>
    parseTableRows(workspaceId, tableId, rowsByTableId.get(tableId) ?? []),
  );
  const topicsByName = removeRepeatedNames(records.topics, topic => topic.name);
  records.topics = Array.from(topicsByName.values());
  records.groups = Array.from(removeRepeatedNames(records.groups, group => group.groupId).values());
  records.groups = records.groups.map(group =>
    linkGroup(group, name => topicsByName.get(name)?.id),
  );

  const assumptionsRow = rowsByTableId
    .get(ASSUMPTIONS_TABLE_ID)
    ?.find(row => row.rowId === workspaceId);
  const storedAssumptions =
    assumptionsRow && !assumptionsRow.isUnmigrated
      ? parseStoredJson(assumptionsRow.json, assumptionsSchema)
      : undefined;
  const hasAssumptions = storedAssumptions?.workspaceId === workspaceId;
  const assumptions = hasAssumptions ? storedAssumptions : {workspaceId, ...DEFAULT_ASSUMPTIONS};

  const expectedCount = rows.length + (assumptionsRow === undefined ? 1 : 0);
  const readableCount = RESIDENT_TABLE_IDS.reduce(
    (count, tableId) => count + records[tableId].length,
    hasAssumptions ? 1 : 0,
  );
  return {
    data: {workspace, assumptions, ...records},
    unreadableRecordCount: expectedCount - readableCount,
  };
}

/** Completes `resident` with the readable on-demand `rows`, except those of an unreadable entity. */
export function* addOnDemandRows(
  resident: ReadResult<ResidentData>,
  rows: readonly RecordRow[],
): IncrementalTask<ReadResult<WorkspaceData>> {
  const isOrphan = createOrphanPredicate(resident.data);
  const rowsByTableId = groupByKey(rows, row => row.tableId);
  let {unreadableRecordCount} = resident;

  function* parseTable(tableId: OnDemandTableId): IncrementalTask<StoredRecord[]> {
    const tableRows = rowsByTableId.get(tableId) ?? [];
    const tableRecords = yield* parseTableRows(resident.data.workspace.id, tableId, tableRows);
    unreadableRecordCount += tableRows.length - tableRecords.length;
    return tableRecords.filter(record => !isOrphan(record));
  }

  const records = yield* mapTableTasks<RecordLists<OnDemandTableId>>(
    ON_DEMAND_TABLE_IDS,
    parseTable,
  );
  return {data: {...resident.data, ...records}, unreadableRecordCount};
}
