import initSqlJs from 'sql.js';
import {createSqlJsDatabaseService} from './sqlJsDatabase';

const SELECT_TOPICS = {sql: 'SELECT name FROM topics ORDER BY name'};

function buildInsert(name) {
  return {sql: 'INSERT INTO topics (name) VALUES (?)', parameters: [name]};
}

async function createDatabaseService() {
  const {Database} = await initSqlJs();
  const databaseService = createSqlJsDatabaseService(new Database());
  await databaseService.executeBatch([{sql: 'CREATE TABLE topics (name TEXT PRIMARY KEY)'}]);
  return databaseService;
}

test('commits every statement of a batch', async () => {
  const databaseService = await createDatabaseService();

  await databaseService.executeBatch([buildInsert('orders'), buildInsert('audit')]);

  expect(await databaseService.execute(SELECT_TOPICS)).toEqual([{name: 'audit'}, {name: 'orders'}]);
});

test('rolls back a batch when one statement fails', async () => {
  const databaseService = await createDatabaseService();

  const batch = databaseService.executeBatch([buildInsert('orders'), buildInsert('orders')]);

  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await databaseService.execute(SELECT_TOPICS)).toEqual([]);
});

test('rejects with the original error when SQLite ends the transaction itself', async () => {
  const databaseService = await createDatabaseService();
  await databaseService.execute({sql: 'PRAGMA max_page_count = 3'});

  const batch = databaseService.executeBatch([buildInsert('x'.repeat(100_000))]);

  await expect(batch).rejects.toThrow('database or disk is full');
});
