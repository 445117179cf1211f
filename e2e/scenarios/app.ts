import type {Page} from '@playwright/test';
import {openSampleWorkspace, pressButton, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';
import {editStoredDatabase, storeVersion1Database} from '../support/storedDatabase';
import {suspendProgress, waitForSuspension} from '../support/suspendProgress';

async function reloadWithScript(page: Page, script: () => void, expectedText: string) {
  await page.addInitScript(script);
  await page.reload();
  await waitForText(page, expectedText);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'starting',
    setUp: page =>
      reloadWithScript(
        page,
        () => {
          navigator.locks.request = () => new Promise(() => {});
        },
        'Opening your workspaces',
      ),
  },
  {
    name: 'migrating',
    setUp: async page => {
      await storeVersion1Database(page);
      await reloadWithScript(page, suspendProgress, 'Updating your workspaces');
      await waitForSuspension(page);
    },
  },
  {
    name: 'database-cannot-open',
    expectedConsoleError: /disk I\/O error/,
    setUp: page =>
      reloadWithScript(
        page,
        () => {
          IDBObjectStore.prototype.get = () => {
            throw new Error('disk I/O error');
          };
        },
        'Could not open your data',
      ),
  },
  {
    name: 'newer-schema',
    expectedConsoleError: /Schema is too new/,
    setUp: async page => {
      await openSampleWorkspace(page);
      await editStoredDatabase(page, 'PRAGMA user_version = 999');
      await waitForText(page, 'Update the app');
    },
  },
  {
    name: 'unreadable-records',
    setUp: async page => {
      await openSampleWorkspace(page);
      await editStoredDatabase(page, "UPDATE records SET json = '{' WHERE table_id = 'decisions'");
      await pressButton(page, /^Open Sample/);
      await waitForText(page, '7 records cannot be read');
    },
  },
  {
    name: 'unexpected-error',
    expectedConsoleError: /injected failure/,
    setUp: async page => {
      await pressButton(page, 'Reference');
      await page.evaluate(() => {
        const {toLowerCase} = String.prototype;
        Object.assign(String.prototype, {
          toLowerCase(this: string) {
            if (this.includes('failingquery')) {
              throw new Error('injected failure');
            }
            return toLowerCase.call(this);
          },
        });
      });
      await page.getByLabel(/^Search/).fill('failingquery');
      await waitForText(page, 'Something went wrong');
    },
  },
];
