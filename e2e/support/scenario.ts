import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {waitForStablePage} from './waitForStablePage';

/** One state of one screen. The screenshot script captures it and the axe test checks it. */
export type Scenario = {
  name: string;
  /** Starts on the Workspaces screen of a fresh install, and resolves when the state is visible. */
  setUp: (page: Page) => Promise<unknown>;
  expectedConsoleError?: RegExp;
};

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');

/** Returns the `SCENARIOS` of every file in e2e/scenarios, each name prefixed with its file's. */
export function listScenarios(): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap(fileName =>
    require(path.join(SCENARIO_DIRECTORY, fileName)).SCENARIOS.map((scenario: Scenario) => ({
      ...scenario,
      name: `${path.parse(fileName).name}-${scenario.name}`,
    })),
  );
}

/** Sets up `scenario`, then calls `inspectPage` once in each theme. */
export async function visitScenario(
  {page, expectedConsoleErrors}: {page: Page; expectedConsoleErrors: RegExp[]},
  scenario: Scenario,
  url: string,
  inspectPage: (colorScheme: string) => Promise<unknown>,
) {
  if (scenario.expectedConsoleError) {
    expectedConsoleErrors.push(scenario.expectedConsoleError);
  }
  await page.goto(url);
  await scenario.setUp(page);
  await page.mouse.move(0, 0);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await waitForStablePage(page);
    await inspectPage(colorScheme);
  }
}
