import type {Page} from '@playwright/test';
import {
  openSampleWorkspace,
  pasteText,
  pressButton,
  pressTab,
  waitForText,
} from '../support/actions';
import type {Scenario} from '../support/scenario';

async function importTopics(page: Page) {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, 'Import');
  await pasteText(page, 'name,partitions\nreturns.v1,6\nlabels.v1,12\nparcels.v1,abc');
  await pressButton(page, 'Import 2 topics');
  await waitForText(page, 'Imported 2 topics');
}

export const SCENARIOS: Scenario[] = [
  {name: 'toast', setUp: importTopics},
  {
    name: 'import-history',
    setUp: async page => {
      await importTopics(page);
      await pressButton(page, 'Dismiss message');
      await pressTab(page, 'More');
      await pressButton(page, 'Import history');
      await waitForText(page, 'Undo this import');
    },
  },
];
