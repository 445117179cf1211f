import {enterText, pressButton, pressTab, waitForText} from './support/actions';
import {expect, test} from './support/fixtures';
import {storeVersion1Database} from './support/storedDatabase';

async function submitNewWorkspace(page, name) {
  await enterText(page, 'Name', name);
  await pressButton(page, 'Create workspace');
}

function waitForOpenWorkspace(page) {
  return page.getByRole('tab', {name: 'Review'}).waitFor();
}

async function createWorkspace(page, name) {
  await pressButton(page, 'Create');
  await submitNewWorkspace(page, name);
  await waitForOpenWorkspace(page);
}

function failNextIndexedDbWrite(page) {
  return page.evaluate(() => {
    const originalPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = originalPut;
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });
}

function locateWorkspaceCards(page) {
  return page.getByRole('button', {name: /^Open /});
}

test.beforeEach(({page}) => page.goto('/'));

test('draws a phone-size frame on a wide window', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});

  expect(await page.locator('#root').boundingBox()).toMatchObject({width: 390, height: 844});
});

test('fills a narrow window', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});

  expect(await page.locator('#root').boundingBox()).toEqual({x: 0, y: 0, width: 320, height: 568});
});

test('does not persist a failed write together with the next write', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/Could not create the workspace/);
  await pressButton(page, 'Create');
  await failNextIndexedDbWrite(page);
  await submitNewWorkspace(page, 'Failed');
  await waitForText(page, 'Could not create the workspace');

  await submitNewWorkspace(page, 'Committed');
  await waitForOpenWorkspace(page);
  await page.reload();

  await expect(locateWorkspaceCards(page)).toHaveAccessibleName('Open Committed');
});

test('keeps the writes of two browser tabs', async ({page, context}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await waitForText(secondPage, 'No workspaces yet');

  await createWorkspace(page, 'First tab');
  await createWorkspace(secondPage, 'Second tab');
  await page.reload();

  await expect(locateWorkspaceCards(page)).toHaveCount(2);
});

test('keeps the data that version 1 stored', async ({page}) => {
  await storeVersion1Database(page);
  await page.reload();
  await waitForText(page, 'Groups on several topics');

  // The second load reads what the migration saved.
  await page.reload();
  await pressButton(page, 'Open Groups on several topics');
  await pressTab(page, 'Topics');
  await pressButton(page, /^payments/);

  await expect(page.getByRole('textbox', {name: 'Owner'})).toHaveValue('payments-team');
});
