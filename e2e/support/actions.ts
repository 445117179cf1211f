import type {Page} from '@playwright/test';
import {serializeWorkspace} from '../../src/exporters/workspaceJson';
import {buildWorkspaceData, TEST_TIMESTAMP} from '../../test/support/builders';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export function enterText(page: Page, label: string, text: string) {
  const options = {name: label, exact: true};
  return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

/** Locates text on the focused screen. Other tabs and screens stay in the DOM. */
export function locateText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true})
    .first();
}

export function waitForText(page: Page, text: string | RegExp) {
  return locateText(page, text).waitFor();
}

/** Presses `buttonName` and gives the file picker a file with `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  fileName: string,
  content: string | Uint8Array,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content)});
}

/** Copies `text` to the clipboard and presses Paste. */
export async function pasteText(page: Page, text: string) {
  await page.evaluate(copiedText => navigator.clipboard.writeText(copiedText), text);
  await pressButton(page, 'Paste');
}

/** In the preview, a dropped file stands in for one that another app opens with this one. */
export function dropFile(page: Page, fileName: string, text: string) {
  return page.evaluate(
    file => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text], file.fileName));
      window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
    },
    {fileName, text},
  );
}

export async function openSampleWorkspace(page: Page, tabName = 'Review') {
  await pressButton(page, 'Explore a sample workspace');
  await pressTab(page, tabName);
}

/** From the Workspaces screen, opens the preview of a workspace file with `records`. */
export async function chooseWorkspaceFile(page: Page, records = {}) {
  const json = serializeWorkspace(buildWorkspaceData(records), TEST_TIMESTAMP);
  await pressButton(page, /^Import( workspace)?$/);
  await chooseFile(page, 'Choose file', 'workspace.json', json);
}

/** From a fresh install, restores a workspace with `records` and opens it on `tabName`. */
export async function openWorkspace(page: Page, records = {}, tabName = 'Review') {
  await chooseWorkspaceFile(page, records);
  await pressButton(page, 'Add workspace');
  await pressTab(page, tabName);
}

/** Makes every later database read fail. */
export function failDatabaseReads(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('disk I/O error');
    };
  });
}

/** Makes every later database write fail as it would on a full disk. */
export function failDatabaseWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('database or disk is full');
    };
  });
}
