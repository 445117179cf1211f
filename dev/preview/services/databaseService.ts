import {get, setMany} from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {Database} from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {DatabaseService, SqlStatement} from '../../../src/services/types';
import {createSqlJsDatabaseService} from '../../sqlJsDatabase';

const LOCK_NAME = 'kafka-capacity-planner';
const BYTES_KEY = 'kafka-capacity-planner/bytes';
const REVISION_KEY = 'kafka-capacity-planner/revision';

/**
 * IndexedDB holds the SQLite file, and sql.js holds a copy in memory. The copy is reloaded when its
 * revision differs from the stored one: after a failed write, or a write by another browser tab.
 */
export function createDatabaseService(): DatabaseService {
  let loadedDatabase: Database | undefined;
  let loadedRevision: string | undefined;

  async function loadDatabase(): Promise<Database> {
    const storedRevision = await get<string>(REVISION_KEY);
    if (loadedDatabase === undefined || loadedRevision !== storedRevision) {
      const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
      const database = new sqlJs.Database(await get<Uint8Array>(BYTES_KEY));
      loadedDatabase?.close();
      loadedDatabase = database;
      loadedRevision = storedRevision;
    }
    return loadedDatabase;
  }

  async function commitBatch(statements: SqlStatement[]): Promise<void> {
    const database = await loadDatabase();
    await createSqlJsDatabaseService(database).executeBatch(statements);
    loadedRevision = crypto.randomUUID();
    await setMany([
      [BYTES_KEY, database.export()],
      [REVISION_KEY, loadedRevision],
    ]);
  }

  return {
    execute: statement =>
      navigator.locks.request(LOCK_NAME, async () =>
        createSqlJsDatabaseService(await loadDatabase()).execute(statement),
      ),
    executeBatch: statements => navigator.locks.request(LOCK_NAME, () => commitBatch(statements)),
  };
}
