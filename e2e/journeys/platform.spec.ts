import {chooseFile, locateText, pressButton, pressTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {typeText} from '../support/gestures';

/** With 6 partitions, a peak of 40 MB/s needs 9 at 50% growth, and 20 MB/s needs no more. */
const TOPICS_CSV = [
  'name,partitions,replication_factor,peak_mbps,retention_hours,owner',
  ...Array.from(
    {length: 400},
    (_, index) => `checkout.events.region-${index},6,3,${index < 100 ? 40 : 20},24,payments-team`,
  ),
].join('\n');

test('a platform engineer proposes capacity for 400 topics at 50% growth', async ({page}) => {
  await test.step('import the topics', async () => {
    await page.goto('/');
    await pressButton(page, 'Create');
    await page.getByRole('textbox').pressSequentially('Next year');
    await pressButton(page, 'Create workspace');
    await expect(locateText(page, 'Nothing to review yet')).toBeVisible();
    await pressButton(page, 'Import');
    await chooseFile(page, 'Choose file', 'topics.csv', TOPICS_CSV);
    await pressButton(page, 'Import 400 topics');
    await expect(locateText(page, 'Imported 400 topics')).toBeVisible();
  });

  await test.step('assume 50% growth', async () => {
    await pressTab(page, 'Review');
    await pressButton(page, 'Edit assumptions');
    await typeText(page, 'Growth', '50');
    await pressButton(page, 'Save');
    await expect(page.getByRole('group', {name: '100 of 400 need attention'})).toBeVisible();
  });

  await test.step('propose capacity', async () => {
    await pressButton(page, 'Propose capacity');
    await page.getByRole('checkbox', {name: 'checkout.events.region-0'}).click();
    await pressButton(page, 'Propose for 99 topics');
  });

  await test.step('check Compare', async () => {
    await expect(page.getByRole('radio', {name: 'Changed 99'})).toBeChecked();
    await expect(
      page.getByRole('group', {
        name: 'Partition replicas: current 7,200, proposed 8,091, change +891',
      }),
    ).toBeVisible();
  });
});
