import type {Page} from '@playwright/test';
import {openSampleWorkspace, openWorkspace, pressButton, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';
import {editStoredDatabase} from '../support/storedDatabase';

async function openSampleExport(page: Page) {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, 'Export');
  await waitForText(page, 'Planning packet');
}

export const SCENARIOS: Scenario[] = [
  {name: 'populated', setUp: openSampleExport},
  {
    name: 'nothing-selected',
    async setUp(page) {
      await openWorkspace(page, {}, 'More');
      await pressButton(page, 'Export');
      await pressButton(page, 'Select all');
      await pressButton(page, 'Deselect all');
    },
  },
  {
    name: 'generating',
    async setUp(page) {
      // The handler never answers, so the PDF request stays pending.
      await page.route('**/print-pdf', () => {});
      await openSampleExport(page);
      await pressButton(page, 'Share packet');
      await waitForText(page, 'Creating PDF report…');
    },
  },
  {
    name: 'failed',
    expectedConsoleError: /Failed to fetch|ERR_TIMED_OUT/,
    async setUp(page) {
      await page.route('**/print-pdf', route => route.abort('timedout'));
      await openSampleExport(page);
      await pressButton(page, 'Share packet');
      await waitForText(page, 'Could not export');
    },
  },
  {
    name: 'unreadable-records',
    async setUp(page) {
      await openSampleWorkspace(page);
      await editStoredDatabase(page, "UPDATE records SET json = '{' WHERE table_id = 'decisions'");
      await pressButton(page, /^Open Sample/);
      await pressButton(page, 'Export readable records');
      await waitForText(page, /^Exports omit/);
    },
  },
];
