import type {z} from 'zod';
import {groupByKey} from '../../domain/groupByKey';
import {parseStoredJson} from '../database/parseStoredJson';
import {ROW_SCHEMAS, TABLE_IDS} from '../tables';
import type {RowChanges, SerializedRow, TableId} from '../tables';
import {applyRowChanges, createEmptyState} from './workspaceState';
import type {WorkspaceState} from './workspaceState';

export type ParsedWorkspace = {state: WorkspaceState; unreadableRecordCount: number};

/** Deletes each record that repeats an earlier name. Returns the remaining ids by name. */
function deleteRepeatedNames<Row>(
  rows: Map<string, Row>,
  getName: (row: Row) => string,
): Map<string, string> {
  const idsByName = new Map<string, string>();
  rows.forEach((row, id) => {
    const name = getName(row);
    if (idsByName.has(name)) {
      rows.delete(id);
    } else {
      idsByName.set(name, id);
    }
  });
  return idsByName;
}

/**
 * Returns the readable records of `serializedRows`, with no reference to an unreadable one: its
 * groups are unlinked and its evidence is omitted. Unreadable assumptions give the defaults.
 */
export function parseWorkspaceRows(
  workspaceId: string,
  serializedRows: readonly SerializedRow[],
): ParsedWorkspace {
  const rowsByTableId = groupByKey(serializedRows, row => row.tableId);

  function parseTable<Row>(
    tableId: TableId,
    schema: z.ZodType<Row>,
    matchesKey: (row: Row, rowId: string) => boolean,
  ): Map<string, Row> {
    const rows = new Map<string, Row>();
    for (const {rowId, json} of rowsByTableId.get(tableId) ?? []) {
      const row = parseStoredJson(json, schema);
      if (row !== undefined && matchesKey(row, rowId)) {
        rows.set(rowId, row);
      }
    }
    return rows;
  }

  function matchesRecordKey(record: {id: string; workspaceId: string}, rowId: string): boolean {
    return record.id === rowId && record.workspaceId === workspaceId;
  }

  const topics = parseTable('topics', ROW_SCHEMAS.topics, matchesRecordKey);
  const topicIdsByName = deleteRepeatedNames(topics, topic => topic.name);

  const groups = parseTable('groups', ROW_SCHEMAS.groups, matchesRecordKey);
  deleteRepeatedNames(groups, group => group.groupId);
  groups.forEach(group => {
    group.topicId = topicIdsByName.get(group.topicName) ?? null;
  });

  const evidence = parseTable('evidence', ROW_SCHEMAS.evidence, () => true);
  evidence.forEach((entries, rowId) => {
    evidence.set(
      rowId,
      entries.filter(entry => (entry.entityType === 'topic' ? topics : groups).has(entry.entityId)),
    );
  });

  const rows: RowChanges = {
    assumptions: parseTable(
      'assumptions',
      ROW_SCHEMAS.assumptions,
      (row, rowId) => rowId === workspaceId && row.workspaceId === workspaceId,
    ),
    topics,
    groups,
    evidence,
    decisions: parseTable('decisions', ROW_SCHEMAS.decisions, matchesRecordKey),
    imports: parseTable('imports', ROW_SCHEMAS.imports, matchesRecordKey),
  };

  const readableRowCount = TABLE_IDS.reduce((count, tableId) => count + rows[tableId].size, 0);
  const missingRowCount = rowsByTableId.has('assumptions') ? 0 : 1;
  return {
    state: applyRowChanges(createEmptyState(workspaceId), rows),
    unreadableRecordCount: serializedRows.length - readableRowCount + missingRowCount,
  };
}
