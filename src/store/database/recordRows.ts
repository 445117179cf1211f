import {groupByKey} from '../../domain/groupByKey';
import {assumptionsSchema, DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import type {Workspace} from '../../domain/schemas';
import {
  mapTables,
  ON_DEMAND_TABLE_IDS,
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
import type {ResolvedChanges} from '../workspace/resolveChanges';
import {parseStoredJson} from './parseStoredJson';
import {ASSUMPTIONS_TABLE_ID} from './recordsTable';
import type {RecordRow, RowWrite} from './recordsTable';

/** `unreadableRecordCount` is the number of stored rows that are missing from `data`. */
export type ReadResult<Data> = {data: Data; unreadableRecordCount: number};

/**
 * JSON escapes NUL and lone surrogates, which SQLite drivers truncate or replace, and never starts
 * with U+FFFD, which tinybase reserves.
 */
export function serializeResidentChanges({assumptions, records}: ResolvedChanges): RowWrite[] {
  const writes: RowWrite[] = [];
  if (assumptions !== undefined) {
    const json = JSON.stringify(assumptions);
    writes.push({
      tableId: ASSUMPTIONS_TABLE_ID,
      rowId: assumptions.workspaceId,
      entityId: null,
      json,
    });
  }
  for (const tableId of RESIDENT_TABLE_IDS) {
    records[tableId].forEach((record: StoredRecord | undefined, rowId: string) => {
      writes.push({tableId, rowId, entityId: null, json: record && JSON.stringify(record)});
    });
  }
  return writes;
}

export function serializeOnDemandChanges({records}: ResolvedChanges): RowWrite[] {
  const writes: RowWrite[] = [];
  for (const tableId of ON_DEMAND_TABLE_IDS) {
    records[tableId].forEach((record: StoredRecord | undefined, rowId: string) => {
      writes.push({
        tableId,
        rowId,
        entityId: record?.entityId ?? null,
        json: record && JSON.stringify(record),
      });
    });
  }
  return writes;
}

/** Returns the records of the `rows` that match the table's schema and their own key. */
export function parseTableRows<Id extends TableId>(
  workspaceId: string,
  tableId: Id,
  rows: readonly Pick<RecordRow, 'rowId' | 'json'>[],
): TableRecords[Id][] {
  const schema = TABLE_SCHEMAS[tableId];
  const records: TableRecords[Id][] = [];
  rows.forEach(({rowId, json}) => {
    const record = parseStoredJson(json, schema);
    if (record !== undefined && matchesKey(record, workspaceId, rowId)) {
      records.push(record);
    }
  });
  return records;
}

export function matchesKey(record: StoredRecord, workspaceId: string, rowId: string): boolean {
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
export function parseResidentRows(
  workspace: Workspace,
  rows: readonly RecordRow[],
): ReadResult<ResidentData> {
  const workspaceId = workspace.id;
  const rowsByTableId = groupByKey(rows, row => row.tableId);
  const records = mapTables<RecordLists<ResidentTableId>>(RESIDENT_TABLE_IDS, tableId =>
    parseTableRows(workspaceId, tableId, rowsByTableId.get(tableId) ?? []),
  );
  const topicsByName = removeRepeatedNames(records.topics, topic => topic.name);
  records.topics = Array.from(topicsByName.values());
  records.groups = Array.from(removeRepeatedNames(records.groups, group => group.groupId).values());
  records.groups.forEach(group => {
    group.topicId = topicsByName.get(group.topicName)?.id ?? null;
  });

  const assumptionsRow = rowsByTableId
    .get(ASSUMPTIONS_TABLE_ID)
    ?.find(row => row.rowId === workspaceId);
  const storedAssumptions =
    assumptionsRow && parseStoredJson(assumptionsRow.json, assumptionsSchema);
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
export function addOnDemandRows(
  resident: ReadResult<ResidentData>,
  rows: readonly RecordRow[],
): ReadResult<WorkspaceData> {
  const isOrphan = createOrphanPredicate(resident.data);
  const rowsByTableId = groupByKey(rows, row => row.tableId);
  let {unreadableRecordCount} = resident;
  const records = mapTables<RecordLists<OnDemandTableId>>(ON_DEMAND_TABLE_IDS, tableId => {
    const tableRows = rowsByTableId.get(tableId) ?? [];
    const tableRecords = parseTableRows(resident.data.workspace.id, tableId, tableRows);
    unreadableRecordCount += tableRows.length - tableRecords.length;
    return tableRecords.filter(record => !isOrphan(record));
  });
  return {data: {...resident.data, ...records}, unreadableRecordCount};
}
