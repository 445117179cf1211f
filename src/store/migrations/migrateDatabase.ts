import type {DatabaseService} from '../../services/types';
import {NewerSchemaError} from '../errors';

/** The migration at index N upgrades `user_version` N to N + 1. Never edit a released one. */
const MIGRATIONS: readonly (readonly string[])[] = [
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
];

/** Applies the pending migrations in one transaction. Rejects with `NewerSchemaError`. */
export async function migrateDatabase(databaseService: DatabaseService): Promise<void> {
  const [versionRow] = await databaseService.execute({sql: 'PRAGMA user_version'});
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(storedVersion, MIGRATIONS.length);
  }
  if (storedVersion < MIGRATIONS.length) {
    const pendingSql = MIGRATIONS.slice(storedVersion).flat();
    await databaseService.executeBatch([
      ...pendingSql.map(sql => ({sql})),
      {sql: `PRAGMA user_version = ${MIGRATIONS.length}`},
    ]);
  }
}
