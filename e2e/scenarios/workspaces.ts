import type {Page} from '@playwright/test';
import {createSampleWorkspaceData} from '../../src/features/workspaces/sample/sampleWorkspace';
import {buildCreationContext} from '../../test/support/builders';
import {
  chooseWorkspaceFile,
  enterText,
  failDatabaseWrites,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import type {Scenario} from '../support/scenario';

async function showSampleCard(page: Page) {
  await openSampleWorkspace(page);
  await pressButton(page, 'Back');
}

async function openMenu(page: Page) {
  await showSampleCard(page);
  await pressButton(page, /^Actions for/);
}

export const SCENARIOS: Scenario[] = [
  {name: 'empty', setUp: page => waitForText(page, 'No workspaces yet')},
  {
    name: 'populated',
    setUp: async page => {
      await showSampleCard(page);
      await pressButton(page, 'New workspace');
      await enterText(
        page,
        'Name',
        'Telemetry cluster move from the old data center to the new region, second phase',
      );
      await pressButton(page, 'Create workspace');
      await waitForText(page, 'Nothing to review yet');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'name-invalid',
    setUp: async page => {
      await pressButton(page, 'Create');
      await pressButton(page, 'Create workspace');
      await waitForText(page, 'Enter a name.');
    },
  },
  {name: 'menu', setUp: openMenu},
  {
    name: 'confirm-delete',
    setUp: async page => {
      await openMenu(page);
      await pressButton(page, 'Delete');
    },
  },
  {
    name: 'import',
    setUp: async page => {
      await pressButton(page, 'Import');
      await waitForText(page, 'Workspace JSON');
    },
  },
  {
    name: 'import-workspace',
    setUp: async page => {
      const data = createSampleWorkspaceData(buildCreationContext());
      await openWorkspace(page, data);
      await page.reload();
      await chooseWorkspaceFile(page, data);
      await waitForText(page, 'This adds a second copy');
    },
  },
  {
    name: 'save-failed',
    expectedConsoleError: /disk is full/,
    setUp: async page => {
      await openMenu(page);
      await failDatabaseWrites(page);
      await pressButton(page, 'Duplicate');
      await waitForText(page, 'Could not duplicate the workspace');
    },
  },
];
