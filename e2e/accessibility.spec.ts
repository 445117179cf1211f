import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {listScenarios, visitScenario} from './support/scenario';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The themes differ only in color, so the other rules run in one of them. */
const THEME_RULES = ['color-contrast', 'link-in-text-block'];

for (const scenario of listScenarios()) {
  test(`${scenario.name} has no axe violations`, async ({page, expectedConsoleErrors}) => {
    await visitScenario({page, expectedConsoleErrors}, scenario, '/', async colorScheme => {
      const axe = new AxeBuilder({page}).setLegacyMode();
      const audit = colorScheme === 'light' ? axe.withTags(WCAG_TAGS) : axe.withRules(THEME_RULES);
      const {violations} = await audit.analyze();
      const descriptions = violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}`),
      );
      expect(descriptions, `${colorScheme} theme`).toEqual([]);
    });
  });
}
