import {buildDecision, buildGroup, buildTopic} from '../test/support/builders';
import {enterText, locateText, openWorkspace, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const RECORDS = {
  topics: [buildTopic({partitions: 6})],
  groups: [buildGroup()],
  decisions: [buildDecision()],
};

/** Ignores the scroll position, because Chromium's scroll anchoring hides a layout shift. */
function getContentOffset(input) {
  return input.evaluate(element => {
    let offset = 0;
    for (let node = element; node; node = node.offsetParent) {
      offset += node.offsetTop;
    }
    return offset;
  });
}

test.use({viewport: {width: 320, height: 568}});
test.beforeEach(({page}) => page.goto('/'));

for (const [recordName, label, text] of [
  ['orders.v1', 'Proposed partitions', '12'],
  ['orders.v1', 'Peak throughput', '1200'],
  ['orders.v1', 'Owner', 'sre'],
  ['billing-sync', 'Produce rate', '3000'],
  ['billing-sync', 'Topic', 'orders.v1'],
]) {
  test(`"${label}" does not move while the user types`, async ({page}) => {
    await openWorkspace(page, RECORDS);
    await pressButton(page, new RegExp(`^${recordName},`));
    const input = page.getByRole('textbox', {name: label, exact: true});
    const initialOffset = await getContentOffset(input);

    await input.clear();
    const offsets = new Set([await getContentOffset(input)]);
    for (const character of text) {
      await input.press(character);
      offsets.add(await getContentOffset(input));
    }

    expect([...offsets]).toEqual([initialOffset]);
  });
}

test('Save scrolls up to an invalid field', async ({page}) => {
  await openWorkspace(page, RECORDS);
  await pressButton(page, /^orders\.v1,/);
  await enterText(page, 'Partitions', '0');
  await enterText(page, 'Notes', 'Reviewed');

  await pressButton(page, 'Save');

  await expect(locateText(page, 'Partitions must be')).toBeInViewport({ratio: 1});
});

test('Save scrolls down to an invalid field', async ({page}) => {
  await openWorkspace(page, RECORDS, 'Decisions');
  await pressButton(page, /^Raise/);
  await page.getByRole('radio', {name: 'Accepted'}).click();
  await enterText(page, 'Title', 'Double orders.v1');

  await pressButton(page, 'Save');

  await expect(locateText(page, 'Enter an owner')).toBeInViewport({ratio: 1});
});
