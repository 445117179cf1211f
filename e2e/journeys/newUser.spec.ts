import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {chooseFile, locateText, pressButton, pressTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {dragAcross, typeText} from '../support/gestures';

async function importExample(page: Page, fileName: string, submitLabel: string) {
  await chooseFile(page, 'Choose file', fileName, readFileSync(`examples/${fileName}`));
  await pressButton(page, submitLabel);
}

async function expectPlanInCompare(page: Page) {
  await pressTab(page, 'Review');
  await pressButton(page, 'Compare');
  await expect(page.getByLabel('Consumers: current 3, proposed 6')).toBeVisible();
  await expect(page.getByLabel('current 2 h, proposed 30 min')).toBeVisible();
}

test('a new user imports the examples and saves a plan that survives a reload', async ({page}) => {
  await test.step('import the topics and the groups', async () => {
    await page.goto('/');
    await pressButton(page, 'Import');
    await importExample(page, 'topics.csv', 'Import 8 topics');
    await pressTab(page, 'Recovery');
    await pressButton(page, 'Import');
    await importExample(page, 'groups.csv', 'Import 5 groups');
  });

  await test.step('read the review', async () => {
    await pressTab(page, 'Review');
    await expect(locateText(page, 'Needs 8 partitions, has 6.')).toBeVisible();
    await expect(locateText(page, 'Lag grows by 1,000 msgs/s.')).toBeVisible();
  });

  await test.step('change and save a recovery plan', async () => {
    await pressTab(page, 'Recovery');
    await pressButton(page, 'Group: fraud-scoring');
    await page.getByRole('dialog').getByText('billing-sync').click();
    await page.getByRole('radio', {name: 'Adjust'}).click();
    await dragAcross(page, 'Consumers slider', 0.25, 1);
    await expect(locateText(page, /idle consumers$/)).toBeInViewport();
    await typeText(page, 'Consumers', '6');
    await pressButton(page, 'Save as proposed');
    await expect(locateText(page, 'Saved as proposed')).toBeVisible();
  });

  await test.step('see the plan in Compare', () => expectPlanInCompare(page));

  await test.step('find everything after a reload', async () => {
    await page.reload();
    await expect(locateText(page, '8 topics')).toBeVisible();
    await expect(locateText(page, '5 groups')).toBeVisible();
    await pressButton(page, /^Open Import/);
    await expectPlanInCompare(page);
  });
});
