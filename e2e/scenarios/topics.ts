import {enterText, locateText, pressButton, waitForText} from '../support/actions';
import {createRecordScenarios, openSampleRecord} from '../support/recordScenarios';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  ...createRecordScenarios('Topics', 'topic', 'orders.v1'),
  {
    name: 'editor-too-few-partitions',
    setUp: page => openSampleRecord(page, 'Topics', 'inventory.changes'),
  },
  {
    name: 'editor-all-settings',
    setUp: async page => {
      await openSampleRecord(page, 'Topics', 'orders.v1');
      await pressButton(page, 'Show all settings');
      await locateText(page, 'Not created yet').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-peak-in-messages',
    setUp: async page => {
      await openSampleRecord(page, 'Topics', 'orders.v1');
      await pressButton(page, 'Peak throughput unit: MB/s');
      await page.getByRole('radio', {name: 'msgs/s'}).click();
      await enterText(page, 'Peak messages', '40000');
      await enterText(page, 'Message size', '1200');
      await waitForText(page, 'The peak throughput is 48');
    },
  },
  {name: 'editor-decrease', setUp: page => openSampleRecord(page, 'Topics', 'sessions.v3')},
  {name: 'editor-needs-data', setUp: page => openSampleRecord(page, 'Topics', 'refunds.v1')},
];
