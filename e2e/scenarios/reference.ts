import type {Page} from '@playwright/test';
import {enterText, pressButton, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

async function searchReference(page: Page, searchText: string, expectedText: string) {
  await pressButton(page, 'Reference');
  await enterText(page, 'Search plates', searchText);
  await waitForText(page, expectedText);
}

async function openPlate(page: Page, title: string) {
  await searchReference(page, title, 'In the title');
  await pressButton(page, title);
  await waitForText(page, 'Rule of thumb');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'list',
    setUp: async page => {
      await pressButton(page, 'Reference');
      await waitForText(page, 'Anatomy of a topic');
    },
  },
  {name: 'search', setUp: page => searchReference(page, 'rebalance', 'In the title')},
  {
    name: 'question',
    setUp: page => searchReference(page, 'why is my lag growing', 'On this subject'),
  },
  {
    name: 'partial-match',
    setUp: page => searchReference(page, 'tombstone rabbitmq', 'With some of these words'),
  },
  {name: 'one-match', setUp: page => searchReference(page, 'tombstone', 'In the text')},
  {name: 'no-match', setUp: page => searchReference(page, 'rabbitmq', 'No matching plates')},
  {name: 'plate', setUp: page => openPlate(page, 'Uneven assignment')},
  {
    name: 'plate-longest-title',
    setUp: page => openPlate(page, 'The first ten minutes of a lag incident'),
  },
  {
    name: 'plate-end',
    setUp: async page => {
      await openPlate(page, 'When lag outlives retention');
      await page.getByRole('button', {name: 'Sizing disk'}).last().scrollIntoViewIfNeeded();
    },
  },
];
