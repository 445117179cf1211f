import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {listScenarios, visitScenario} from './support/scenario';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const scenario of listScenarios()) {
  test(`${scenario.name} has no axe violations`, async ({page, expectedConsoleErrors}) => {
    await visitScenario({page, expectedConsoleErrors}, scenario, '/', async colorScheme => {
      const {violations} = await new AxeBuilder({page})
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();
      const descriptions = violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}`),
      );
      expect(descriptions, `${colorScheme} theme`).toEqual([]);
    });
  });
}
