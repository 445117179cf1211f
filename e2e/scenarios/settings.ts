import type {Page} from '@playwright/test';
import {
  enterText,
  failDatabaseWrites,
  openSampleWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import type {Scenario} from '../support/scenario';

async function openFromMore(page: Page, buttonName: string, expectedText: string) {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, buttonName);
  await waitForText(page, expectedText);
}

async function editGrowth(page: Page) {
  await openFromMore(page, 'Assumptions', 'Growth');
  await enterText(page, 'Growth', '50');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'more',
    setUp: async page => {
      await openSampleWorkspace(page, 'More');
      await waitForText(page, 'Import history');
    },
  },
  {name: 'about', setUp: page => openFromMore(page, 'About', 'Private and offline')},
  {name: 'assumptions', setUp: page => openFromMore(page, 'Assumptions', 'Growth')},
  {
    name: 'assumptions-invalid',
    setUp: async page => {
      await openFromMore(page, 'Assumptions', 'Growth');
      await enterText(page, 'Target utilization', '140');
      await waitForText(page, /must be from 1% to 100%/);
    },
  },
  {
    name: 'assumptions-discard',
    setUp: async page => {
      await editGrowth(page);
      await pressButton(page, 'Back');
      await waitForText(page, 'Discard changes?');
    },
  },
  {
    name: 'assumptions-save-failed',
    expectedConsoleError: /disk is full/,
    setUp: async page => {
      await editGrowth(page);
      await failDatabaseWrites(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Could not save');
    },
  },
];
