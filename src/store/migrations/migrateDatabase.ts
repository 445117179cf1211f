import {SCHEMA_VERSION, workspaceSchema} from '../../domain/schemas';
import {isOnDemandTable} from '../../domain/workspace/tables';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {runTaskInSlices} from '../../tasks/runTask';
import {
  buildDeleteRecordsStatement,
  buildRecordStatements,
  selectRecordRows,
} from '../database/recordsTable';
import {buildSaveWorkspaceStatement, selectWorkspaceRows} from '../database/workspacesTable';
import type {WorkspaceRow} from '../database/workspacesTable';
import {NewerSchemaError} from '../errors';
import {summarizeRows} from '../workspace/summarizeRows';
import {migrateWorkspaceRows} from './migrateWorkspaceRows';

/** The statements at index N change the tables of version N to N + 1. Never edit released ones. */
const TABLE_MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE IF NOT EXISTS workspaces (id TEXT NOT NULL PRIMARY KEY, json TEXT NOT NULL)',
    `CREATE TABLE IF NOT EXISTS records (
      workspace_id TEXT NOT NULL,
      table_id TEXT NOT NULL,
      row_id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (workspace_id, table_id, row_id)
    )`,
  ],
  [
    'ALTER TABLE records ADD COLUMN entity_id TEXT',
    'ALTER TABLE records ADD COLUMN is_unmigrated INTEGER NOT NULL DEFAULT 0',
    `CREATE INDEX records_by_entity ON records (workspace_id, table_id, entity_id)
      WHERE entity_id IS NOT NULL`,
  ],
];

/** Returns the statements that replace the records and the counts of one workspace. */
async function buildWorkspaceStatements(
  databaseService: DatabaseService,
  {workspaceId, summary}: WorkspaceRow,
  storedVersion: number,
  onProgress: (progress: number) => void,
): Promise<SqlStatement[]> {
  const storedRows = await selectRecordRows(databaseService, workspaceId);
  const rows = await runTaskInSlices(migrateWorkspaceRows(workspaceId, storedRows, storedVersion), {
    onProgress,
  });
  const statements = [
    buildDeleteRecordsStatement(workspaceId),
    ...buildRecordStatements(workspaceId, rows),
  ];
  if (summary !== undefined) {
    const workspace = {...workspaceSchema.parse(summary), schemaVersion: SCHEMA_VERSION};
    const residentRows = rows.filter(row => !isOnDemandTable(row.tableId));
    const migratedSummary = await runTaskInSlices(summarizeRows(workspace, residentRows));
    statements.push(buildSaveWorkspaceStatement(migratedSummary));
  }
  return statements;
}

/** Migrates the tables and all records in one transaction. Rejects with `NewerSchemaError`. */
export async function migrateDatabase(
  databaseService: DatabaseService,
  onProgress?: (progress: number) => void,
): Promise<void> {
  const [versionRow] = await databaseService.execute({sql: 'PRAGMA user_version'});
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  }
  if (storedVersion === SCHEMA_VERSION) {
    return;
  }
  const statements: SqlStatement[] = TABLE_MIGRATIONS.slice(storedVersion)
    .flat()
    .map(sql => ({sql}));
  const workspaceRows = storedVersion === 0 ? [] : await selectWorkspaceRows(databaseService);
  for (const [index, workspaceRow] of workspaceRows.entries()) {
    const reportProgress = (progress: number): void =>
      onProgress?.((index + progress) / workspaceRows.length);
    statements.push(
      ...(await buildWorkspaceStatements(
        databaseService,
        workspaceRow,
        storedVersion,
        reportProgress,
      )),
    );
  }
  await databaseService.executeBatch([
    ...statements,
    {sql: `PRAGMA user_version = ${SCHEMA_VERSION}`},
  ]);
}
