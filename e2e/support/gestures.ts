import type {Page} from '@playwright/test';

/** Replaces the text of a field one key at a time. */
export async function typeText(page: Page, label: string, text: string) {
  const input = page.getByRole('textbox', {name: label, exact: true});
  await input.clear();
  // react-native-web selects the text in a timer after focus, which must precede the first key.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
  await input.pressSequentially(text, {delay: 50});
}

/** Drags across the element with `label`, between two fractions of its width. */
export async function dragAcross(
  page: Page,
  label: string,
  startFraction: number,
  endFraction: number,
) {
  const element = page.getByLabel(label);
  await element.hover();
  const {x, y, width, height} = await element.boundingBox();
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height / 2, {steps: 6});
  await page.mouse.up();
}
