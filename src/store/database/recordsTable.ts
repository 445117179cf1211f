import {groupByKey} from '../../domain/groupByKey';
import type {DatabaseService, SqlStatement, SqlValue} from '../../services/types';
import type {RowWrite, SerializedRow} from '../tables';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

export async function selectRecordRows(
  databaseService: DatabaseService,
  workspaceId: string,
): Promise<SerializedRow[]> {
  const rows = await databaseService.execute({
    sql: 'SELECT table_id, row_id, json FROM records WHERE workspace_id = ?',
    parameters: [workspaceId],
  });
  return rows.map(row => ({
    tableId: String(row.table_id),
    rowId: String(row.row_id),
    json: String(row.json),
  }));
}

function splitIntoChunks(writes: readonly RowWrite[]): RowWrite[][] {
  const chunks: RowWrite[][] = [];
  for (let index = 0; index < writes.length; index += MAX_ROWS_PER_STATEMENT) {
    chunks.push(writes.slice(index, index + MAX_ROWS_PER_STATEMENT));
  }
  return chunks;
}

function repeatPlaceholder(placeholder: string, count: number): string {
  return new Array(count).fill(placeholder).join(', ');
}

function buildUpsertStatement(workspaceId: string, writes: readonly RowWrite[]): SqlStatement {
  const parameters: SqlValue[] = [];
  for (const {tableId, rowId, json} of writes) {
    parameters.push(workspaceId, tableId, rowId, json ?? null);
  }
  return {
    sql: `INSERT OR REPLACE INTO records (workspace_id, table_id, row_id, json)
      VALUES ${repeatPlaceholder('(?, ?, ?, ?)', writes.length)}`,
    parameters,
  };
}

function buildDeleteStatement(
  workspaceId: string,
  tableId: string,
  writes: readonly RowWrite[],
): SqlStatement {
  return {
    sql: `DELETE FROM records WHERE workspace_id = ? AND table_id = ?
      AND row_id IN (${repeatPlaceholder('?', writes.length)})`,
    parameters: [workspaceId, tableId, ...writes.map(write => write.rowId)],
  };
}

export function buildRecordStatements(
  workspaceId: string,
  writes: readonly RowWrite[],
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  // Deletions come first, so that the upserts reuse their pages on a nearly full disk.
  const deletions = writes.filter(write => write.json === undefined);
  groupByKey(deletions, write => write.tableId).forEach((tableDeletions, tableId) => {
    for (const chunk of splitIntoChunks(tableDeletions)) {
      statements.push(buildDeleteStatement(workspaceId, tableId, chunk));
    }
  });
  for (const chunk of splitIntoChunks(writes.filter(write => write.json !== undefined))) {
    statements.push(buildUpsertStatement(workspaceId, chunk));
  }
  return statements;
}

export function buildDeleteAllRecordsStatement(workspaceId: string): SqlStatement {
  return {sql: 'DELETE FROM records WHERE workspace_id = ?', parameters: [workspaceId]};
}
