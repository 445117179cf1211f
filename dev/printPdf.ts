import {chromium} from '@playwright/test';
import {findChromium} from './findChromium';

/** Prints `html` on A4 pages with its CSS `@page` margins, without scripts or network access. */
export async function printPdf(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.route('**/*', route => route.abort());
    await page.setContent(html);
    return await page.pdf({format: 'A4', printBackground: true});
  } finally {
    await browser.close();
  }
}
