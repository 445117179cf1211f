import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {listScenarios, visitScenario} from './support/scenario';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The themes differ only in color, so the other rules run in one of them. */
const THEME_RULES = ['color-contrast', 'link-in-text-block'];

/** Uses axe-core directly, because AxeBuilder evaluates its source twice in each audit. */
async function listViolations(page: Page, tagsOrRuleIds: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  return page.evaluate(async runOnly => {
    const {violations} = await window.axe.run({runOnly, resultTypes: ['violations']});
    return violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  }, tagsOrRuleIds);
}

// Playwright resets the page and its storage between tests; V8 keeps the compiled bundle.
test.use({reuseContext: true});

for (const scenario of listScenarios()) {
  test(`${scenario.name} has no axe violations`, async ({page, expectedConsoleErrors}) => {
    await visitScenario({page, expectedConsoleErrors}, scenario, '/', async colorScheme => {
      const tagsOrRuleIds = colorScheme === 'light' ? WCAG_TAGS : THEME_RULES;

      expect(await listViolations(page, tagsOrRuleIds), `${colorScheme} theme`).toEqual([]);
    });
  });
}
