import {buildGroup, buildTopic} from '../test/support/builders';
import {locateText, openWorkspace, waitForText} from './support/actions';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({page}) => {
  await page.setViewportSize({width: 390, height: 844});
  await page.goto('/');
  await openWorkspace(page, {topics: [buildTopic()], groups: [buildGroup()]}, 'Recovery');
  await waitForText(page, 'Meets the target');
});

test('keeps a stepper at its position when the verdict changes', async ({page}) => {
  const button = page.getByRole('button', {name: 'Decrease consumers'});
  const initialBox = await button.boundingBox();

  await button.click();

  await waitForText(page, /^This plan would miss/);
  await expect.poll(() => button.boundingBox()).toEqual(initialBox);
});

test('updates the result during a slider drag', async ({page}) => {
  const {x, y, width, height} = await page.getByLabel('Consumers slider').boundingBox();

  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, {steps: 4});

  await expect(page.getByRole('group', {name: 'With this plan: 20 min'})).toBeInViewport();
});

test('reads out the lag during a drag across the chart', async ({page}) => {
  const {x, y, width, height} = await page.getByRole('img', {name: /^Lag over time/}).boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, {steps: 2});

  await expect(locateText(page, /^3,600,000 msgs$/)).toBeInViewport();
});

test('shows the result and the last control in the height that a keyboard leaves', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 390});
  await expect(page.getByRole('button', {name: 'Add a snapshot'})).toBeHidden();
  const input = page.getByRole('textbox', {name: 'Partitions'});

  await input.scrollIntoViewIfNeeded();

  await expect(input).toBeInViewport({ratio: 1});
  await expect(page.getByRole('group', {name: 'Time to drain: 60 min'})).toBeInViewport({ratio: 1});
});
