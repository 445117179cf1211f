import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/findChromium';

const port = Number(process.env.E2E_PORT ?? 5273);
const baseURL = `http://127.0.0.1:${port}`;

// The timeouts allow for a busy machine with two cores.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  testIgnore: '**/e2e/screenshots/**',
  outputDir: `${__dirname}/build/e2e-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  fullyParallel: true,
  // A percentage would count the cores that a container may not use.
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    // One bundle loads faster than the dev server's modules. A development build keeps React's warnings.
    command: `npm run dev:bundled -- --port ${port} --strictPort`,
    env: {NODE_ENV: 'development'},
    cwd: __dirname,
    url: baseURL,
    timeout: 180_000,
  },
});
