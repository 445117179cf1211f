import type {Page} from '@playwright/test';
import {enterText, openSampleWorkspace, pressButton, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

async function openFromMore(page: Page, buttonName: string, expectedText: string) {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, buttonName);
  await waitForText(page, expectedText);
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
];
