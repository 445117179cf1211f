import {openSampleWorkspace, pressButton, pressTab} from './support/actions';
import {expect, test} from './support/fixtures';

const TAB_NAMES = ['Topics', 'Groups', 'Decisions', 'More'];
const MORE_SCREEN_NAMES = ['Assumptions', 'Compare', 'Import', 'Reference', 'About'];

function waitForHeading(page, name) {
  return page.getByRole('heading', {name}).first().waitFor();
}

test.beforeEach(({page}) => page.goto('/'));

test('requests no other origin from any tab or during an export', async ({
  page,
  externalRequestUrls,
}) => {
  await openSampleWorkspace(page, 'Recovery');
  await page.getByRole('button', {name: /^Group:/}).waitFor();
  for (const tabName of TAB_NAMES) {
    await pressTab(page, tabName);
    await waitForHeading(page, tabName);
  }
  for (const screenName of MORE_SCREEN_NAMES) {
    await pressButton(page, screenName);
    await waitForHeading(page, screenName);
    await pressButton(page, /^(Back|Close)$/);
  }
  await pressButton(page, 'Export');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share packet')]);

  expect(externalRequestUrls).toEqual([]);
});
