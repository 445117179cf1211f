import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {locateText, pasteText, pressButton, pressTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {dragAcross, typeText} from '../support/gestures';

const TWO_SNAPSHOTS = readFileSync(
  'test/fixtures/kafka/samples/groups-describe-two-snapshots.txt',
  'utf8',
);
const [FIRST_SNAPSHOT, SECOND_SNAPSHOT] = TWO_SNAPSHOTS.split(/^(?=ops@admin)/m);

async function startIncident(page: Page, text: string) {
  await page.goto('/');
  await pressButton(page, 'Paste Kafka output');
  await pasteText(page, text);
}

test('an on-call engineer goes from two snapshots to a logged decision', async ({page}) => {
  await test.step('get a drain time in two taps', async () => {
    await startIncident(page, TWO_SNAPSHOTS);
    await expect(page.getByLabel(/^As it runs now: \d/)).toBeInViewport();
  });

  await test.step('apply the change that meets the target', async () => {
    await page.getByRole('checkbox', {name: 'Run 4 consumers'}).click();
    await expect(locateText(page, 'This plan would meet the target')).toBeInViewport();
  });

  await test.step('share the summary', async () => {
    const [summary] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share summary'),
    ]);
    expect(readFileSync(await summary.path(), 'utf8')).toContain(
      'Plan: Consumers 2 → 4\nWith the plan: Drains in',
    );
  });

  await test.step('log the decision', async () => {
    await pressButton(page, 'Log decision');
    await typeText(page, 'Owner', 'sre-team');
    await pressButton(page, 'Save');
    await pressTab(page, 'Decisions');
    await expect(locateText(page, 'Scale dispatch to 4 consumers')).toBeVisible();
  });
});

test('an on-call engineer meets the target from one snapshot and typed rates', async ({page}) => {
  await startIncident(page, FIRST_SNAPSHOT);

  await typeText(page, 'Rate per consumer', '450');
  await typeText(page, 'Produce rate', '600');
  await pressButton(page, 'Save and estimate');
  await expect(locateText(page, /^Misses the target/)).toBeInViewport();
  await page.getByRole('radio', {name: 'Adjust'}).click();
  await dragAcross(page, 'Consumers slider', 0.2, 0.5);

  await expect(locateText(page, 'This plan would meet the target')).toBeInViewport();
});

test('an on-call engineer measures the rates with a later snapshot', async ({page}) => {
  await startIncident(page, FIRST_SNAPSHOT);

  await pressButton(page, 'Paste a second snapshot');
  await pasteText(page, SECOND_SNAPSHOT);

  await expect(page.getByLabel(/^As it runs now: \d/)).toBeInViewport();
});
