import type {Page} from '@playwright/test';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {addDecisions} from '../../test/support/exportSources';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import {
  formatSnapshots,
  openIncident,
  openRecovery,
  openSampleIncident,
} from '../support/recoveryScenarios';
import type {Scenario} from '../support/scenario';

function selectSegment(page: Page, name: string) {
  return page.getByRole('radio', {name}).click();
}

/** Four topics under the range assignor, on two hosts with three consumers each. */
const SMALL_TOPICS = formatSnapshots(
  ['orders', 'orders', 'payments', 'refunds', 'returns'].flatMap((topic, index) =>
    (index < 2 ? [1, 1, 2, 2, 3, 3].map(member => member + 3 * index) : [1, 2]).map(member => ({
      topic,
      member,
      lag: 900_000,
      produceRate: 60,
      consumeRate: member > 2 ? 300 : 120,
    })),
  ),
).replace(/192\.0\.2\.(\d)/g, (_match, number) => `192.0.2.${number > 3 ? 12 : 11}`);

export const SCENARIOS: Scenario[] = [
  {
    name: 'no-groups',
    setUp: async page => {
      await openWorkspace(page, {}, 'Recovery');
      await waitForText(page, 'No groups to recover');
    },
  },
  {
    name: 'only-unlinked-groups',
    setUp: async page => {
      await openWorkspaceWithLongNames(page, {groups: [buildGroup({topicId: null})]}, 'Recovery');
      await waitForText(page, 'Add the topic');
    },
  },
  {
    name: 'needs-data',
    setUp: async page => {
      await openRecovery(page, {perConsumerRate: null, lag: null});
      await pressButton(page, 'Save and estimate');
      await waitForText(page, /^Lag must be/);
    },
  },
  {
    name: 'plan',
    setUp: async page => {
      await openIncident(page, SMALL_TOPICS);
      await page.getByRole('checkbox', {name: /^Round robin/}).click();
    },
  },
  {name: 'idle-consumers', setUp: page => openRecovery(page, {proposedConsumers: 12})},
  {
    name: 'data-expires',
    setUp: page =>
      openRecovery(page, {produceRate: 3_000, proposedConsumers: 8}, {retentionHours: 6}),
  },
  {
    name: 'large-values',
    setUp: page =>
      openRecovery(
        page,
        {
          groupId: `${'analytics.'.repeat(24)}export-v2`,
          consumers: 700,
          perConsumerRate: 1_250.75,
          produceRate: 480_500,
          lag: 24_900_000_000,
        },
        {partitions: 1_000},
      ),
  },
  {
    name: 'chart-readout',
    setUp: async page => {
      await openRecovery(page, {consumers: 3, proposedConsumers: 5});
      const chart = page.getByRole('img', {name: /^Lag over time/});
      await chart.scrollIntoViewIfNeeded();
      const {x, y, width, height} = await chart.evaluate(node => node.getBoundingClientRect());
      // Playwright's own touch API cannot hold a touch.
      const session = await page.context().newCDPSession(page);
      const touchPoints = [{x: x + width * 0.5, y: y + height / 2}];
      await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints});
      await waitForText(page, /^After \d+ min$/);
    },
  },
  {
    name: 'added-partitions',
    setUp: async page => {
      await openRecovery(page, {proposedConsumers: 16});
      await enterText(page, 'Partitions', '16');
      await locateText(page, /^It cannot be undone/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'invalid-value',
    setUp: async page => {
      await openRecovery(page);
      await enterText(page, 'Consumers', '2.5');
    },
  },
  {
    name: 'replace-proposal',
    setUp: async page => {
      await openRecovery(page, {}, {proposedPartitions: 16});
      await pressButton(page, 'Reset');
      await pressButton(page, 'Save as proposed');
      await waitForText(page, 'Replace and save');
    },
  },
  {
    name: 'keep-accepted',
    setUp: async page => {
      const records = {
        topics: [buildTopic({proposedRetentionHours: 336})],
        groups: [buildGroup({produceRate: 3_000, proposedProduceRate: 500})],
      };
      await openWorkspaceWithLongNames(page, addDecisions(records), 'Recovery');
      await page.getByRole('checkbox', {name: 'Run 8 consumers'}).click();
      await pressButton(page, 'Save as proposed');
      await waitForText(page, 'Keep and save');
    },
  },
  {
    name: 'save-failed',
    expectedConsoleError: /Could not save the plan/,
    setUp: async page => {
      await openRecovery(page, {produceRate: 3_000});
      await page.getByRole('checkbox', {name: 'Run 8 consumers'}).click();
      await failDatabaseWrites(page);
      await pressButton(page, 'Save as proposed');
      await waitForText(page, 'Retry');
    },
  },
  {
    name: 'group-picker',
    setUp: async page => {
      await openSampleWorkspace(page, 'Recovery');
      await pressButton(page, /^Group: /);
      await waitForText(page, 'Choose a group');
    },
  },
  {
    name: 'consumers',
    setUp: async page => {
      await openSampleIncident(page, 'slow-member');
      await selectSegment(page, 'Consumers');
    },
  },
  {
    name: '3000-topics',
    setUp: async page => {
      const partitions = Array.from({length: 3_000}, (_, index) => ({
        topic: `tenant-${index}`,
        member: index % 12,
        lag: 4_000 + index,
        produceRate: 1,
        consumeRate: 3,
      }));
      await openIncident(page, formatSnapshots(partitions));
      await selectSegment(page, 'Consumers');
      await locateText(page, 'tenant-2998').scrollIntoViewIfNeeded();
    },
  },
];
