import path from 'node:path';
import {test} from '../support/fixtures';
import {listScenarios, visitScenario} from '../support/scenario';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

const PHONES = [
  {width: 320, height: 568, safeArea: '20,0'},
  {width: 390, height: 844, safeArea: '47,34'},
];

for (const {width, height, safeArea} of PHONES) {
  for (const scenario of listScenarios()) {
    test(`${scenario.name} ${width}x${height}`, async ({page, expectedConsoleErrors}) => {
      await page.setViewportSize({width, height});
      await visitScenario(
        {page, expectedConsoleErrors},
        scenario,
        `/?safeArea=${safeArea}`,
        colorScheme =>
          page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${scenario.name}.${width}.${colorScheme}.png`),
          }),
      );
    });
  }
}
