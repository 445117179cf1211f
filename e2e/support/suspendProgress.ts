import type {Page} from '@playwright/test';

/** Runs in the page. Ends a task's slice after each step, and drops the next slice's timer at 10%. */
export function suspendProgress() {
  const {setTimeout} = window;
  const {now} = Date;
  let currentMs = now();
  Date.now = () => (currentMs += 20);
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs: number) => {
      const percent = Number(document.querySelector('[aria-valuenow]')?.ariaValueNow ?? 0);
      if (delayMs !== 0 || percent < 10) {
        return setTimeout(callback, delayMs);
      }
      Date.now = now;
      window.setTimeout = setTimeout;
      document.body.dataset.isSuspended = 'true';
      return 0;
    },
  });
}

/** Until this resolves, `suspendProgress` could drop a timer of axe instead of the task's. */
export async function waitForSuspension(page: Page) {
  await page.waitForFunction(() => document.body.dataset.isSuspended);
  await page.evaluate(() => delete document.body.dataset.isSuspended);
}
