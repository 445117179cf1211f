import {groupByKey} from '../../domain/groupByKey';
import {splitIntoBatches} from '../../domain/splitIntoBatches';
import {ON_DEMAND_TABLE_IDS} from '../../domain/workspace/tables';
import type {DatabaseService, SqlStatement, SqlValue} from '../../services/types';

/** A row of the `records` table. */
export type RecordRow = {
  tableId: string;
  rowId: string;
  /** Set only in on-demand tables. */
  entityId: string | null;
  json: string;
  /** A migration could not read `json`, which therefore must not be read as the current format. */
  isUnmigrated?: boolean;
};

/** An undefined `json` is a deletion. */
export type RowWrite = Omit<RecordRow, 'json'> & {json: string | undefined};

/** A row must match each list that is given. */
export type RowFilter = {
  tableIds?: readonly string[];
  rowIds?: readonly string[];
  entityIds?: readonly string[];
  excludedTableIds?: readonly string[];
};

/** Has one row per workspace, whose id is the workspace id. */
export const ASSUMPTIONS_TABLE_ID = 'assumptions';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

/** A list that is bound as one JSON parameter. */
const LIST_PARAMETER = '(SELECT value FROM json_each(?))';

function buildCondition(workspaceId: string, filter: RowFilter): Required<SqlStatement> {
  const lists = Object.entries({
    'table_id IN': filter.tableIds,
    'table_id NOT IN': filter.excludedTableIds,
    'row_id IN': filter.rowIds,
    'entity_id IN': filter.entityIds,
  }).filter(([, values]) => values !== undefined);
  return {
    sql: ['workspace_id = ?', ...lists.map(([test]) => `${test} ${LIST_PARAMETER}`)].join(' AND '),
    parameters: [workspaceId, ...lists.map(([, values]) => JSON.stringify(values))],
  };
}

export async function selectRecordRows(
  databaseService: DatabaseService,
  workspaceId: string,
  filter: RowFilter = {},
): Promise<RecordRow[]> {
  const {sql, parameters} = buildCondition(workspaceId, filter);
  // `*` also reads the table of version 1, which has fewer columns.
  const rows = await databaseService.execute({
    sql: `SELECT * FROM records WHERE ${sql}`,
    parameters,
  });
  return rows.map(row => ({
    tableId: String(row.table_id),
    rowId: String(row.row_id),
    entityId: typeof row.entity_id === 'string' ? row.entity_id : null,
    json: String(row.json),
    isUnmigrated: row.is_unmigrated === 1,
  }));
}

export function buildDeleteRecordsStatement(
  workspaceId: string,
  filter: RowFilter = {},
): SqlStatement {
  const {sql, parameters} = buildCondition(workspaceId, filter);
  return {sql: `DELETE FROM records WHERE ${sql}`, parameters};
}

function buildUpsertStatement(workspaceId: string, writes: readonly RowWrite[]): SqlStatement {
  const parameters: SqlValue[] = [];
  writes.forEach(({tableId, rowId, entityId, json, isUnmigrated}) => {
    parameters.push(workspaceId, tableId, rowId, entityId, json ?? null, isUnmigrated ? 1 : 0);
  });
  return {
    sql: `INSERT OR REPLACE INTO records
      (workspace_id, table_id, row_id, entity_id, json, is_unmigrated)
      VALUES ${writes.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}`,
    parameters,
  };
}

export function buildRecordStatements(
  workspaceId: string,
  writes: readonly RowWrite[],
): SqlStatement[] {
  const deletions = groupByKey(
    writes.filter(write => write.json === undefined),
    write => write.tableId,
  );
  const upserts = writes.filter(write => write.json !== undefined);
  // Deletions come first, so that the upserts reuse their pages on a nearly full disk.
  return [
    ...Array.from(deletions, ([tableId, rows]) =>
      buildDeleteRecordsStatement(workspaceId, {
        tableIds: [tableId],
        rowIds: rows.map(row => row.rowId),
      }),
    ),
    ...splitIntoBatches(upserts, MAX_ROWS_PER_STATEMENT).map(batch =>
      buildUpsertStatement(workspaceId, batch),
    ),
  ];
}

/** Includes the assumptions, and any row whose table id is corrupt. */
export function selectResidentRows(
  databaseService: DatabaseService,
  workspaceId: string,
): Promise<RecordRow[]> {
  return selectRecordRows(databaseService, workspaceId, {excludedTableIds: ON_DEMAND_TABLE_IDS});
}

export function selectOnDemandRows(
  databaseService: DatabaseService,
  workspaceId: string,
  filter: Omit<RowFilter, 'tableIds'> = {},
): Promise<RecordRow[]> {
  return selectRecordRows(databaseService, workspaceId, {...filter, tableIds: ON_DEMAND_TABLE_IDS});
}
