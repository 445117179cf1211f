import {buildGroup, buildTopic} from '../test/support/builders';
import {openWorkspace, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

test('rates of seven digits stay under their column title', async ({page}) => {
  async function getRightEdge(text: string) {
    const box = await page.getByText(text, {exact: true}).boundingBox();
    return box === null ? NaN : box.x + box.width;
  }
  await page.setViewportSize({width: 390, height: 844});
  const groups = [buildGroup({produceRate: 2_450_000, proposedProduceRate: 1_200_000})];
  await page.goto('/');
  await openWorkspace(page, {topics: [buildTopic()], groups});

  await pressButton(page, 'Compare');

  const offset = (await getRightEdge('Current')) - (await getRightEdge('2,450,000'));
  expect(Math.abs(offset)).toBeLessThan(6);
});
