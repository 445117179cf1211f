import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import initSqlJs from 'sql.js';
import {waitForText} from './actions';

/** Reads the preview's SQLite file from IndexedDB, after replacing it if `newBytes` is given. */
function accessStoredBytes(page: Page, newBytes?: number[]): Promise<number[]> {
  return page.evaluate(
    bytes =>
      new Promise(resolve => {
        const key = 'kafka-capacity-planner/bytes';
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const store = openRequest.result.transaction('keyval', 'readwrite').objectStore('keyval');
          if (bytes) {
            store.put(new Uint8Array(bytes), key);
          }
          const getRequest = store.get(key);
          store.transaction.oncomplete = () => resolve(Array.from(getRequest.result));
        };
      }),
    newBytes,
  );
}

/** Runs `sql` on the preview's stored database and reloads the page. */
export async function editStoredDatabase(page: Page, sql: string) {
  const {Database} = await initSqlJs();
  const database = new Database(await accessStoredBytes(page));
  database.run(sql);
  await accessStoredBytes(page, Array.from(database.export()));
  await page.reload();
}

/** From a fresh install, replaces the stored database with one that version 1 wrote. */
export async function storeVersion1Database(page: Page) {
  await waitForText(page, 'No workspaces yet');
  const bytes = readFileSync('test/fixtures/version-1/multi-topic-groups/database.sqlite');
  await accessStoredBytes(page, Array.from(bytes));
}
