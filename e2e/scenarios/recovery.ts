import type {Page} from '@playwright/test';
import {buildAssumptions, buildGroup, buildTopic} from '../../test/support/builders';
import {buildAssignmentSnapshot, indexByPartition} from '../../test/support/recoveryBuilders';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import type {Scenario} from '../support/scenario';

const MEMBER_IDS = [1, 1, 1, 2, 2, 3, 3, 4].map(
  number => `billing-${number}-6f1c2a9e-41d7-4b0a-9c55-0d3e8a7b21f4`,
);
const STALLED_GROUP = {snapshot: buildAssignmentSnapshot(MEMBER_IDS, {stalledPartitions: [3]})};

/** Opens Recovery on the default group and topic with the given overrides. */
async function openRecovery(page: Page, group = {}, topic = {}, assumptions = {}) {
  const records = {
    topics: [buildTopic(topic)],
    groups: [buildGroup(group), buildGroup({id: 'group-2', groupId: 'search-indexer', lag: 0})],
    assumptions: buildAssumptions(assumptions),
  };
  await openWorkspace(page, records, 'Recovery');
  await page.getByRole('button', {name: /^Group: /}).waitFor();
}

async function openConsumerView(page: Page) {
  await pressButton(page, 'Per-consumer view');
  await waitForText(page, /^Slowest first/);
}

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
      await openWorkspace(page, {groups: [buildGroup({topicId: null})]}, 'Recovery');
      await waitForText(page, 'Add the topic');
    },
  },
  {name: 'needs-data', setUp: page => openRecovery(page, {perConsumerRate: null, lag: null})},
  {
    name: 'needs-data-invalid',
    setUp: async page => {
      await openRecovery(page, {lag: null, produceRate: 3_000});
      await pressButton(page, 'Save and estimate');
      await waitForText(page, /^Lag must be/);
    },
  },
  {
    name: 'one-snapshot',
    setUp: page =>
      openRecovery(page, {
        perConsumerRate: null,
        produceRate: null,
        snapshot: buildAssignmentSnapshot(MEMBER_IDS),
      }),
  },
  {name: 'no-lag', setUp: page => openRecovery(page, {lag: 0})},
  {
    name: 'no-known-lag',
    setUp: page =>
      openRecovery(page, {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])}),
  },
  {name: 'meets-target', setUp: page => openRecovery(page, {proposedConsumers: 8})},
  {
    name: 'misses-target',
    setUp: page =>
      openRecovery(page, {consumers: 3, proposedConsumers: 5}, {}, {recoveryTargetMinutes: 45}),
  },
  {
    name: 'never-drains',
    setUp: page => openRecovery(page, {produceRate: 3_000}, {retentionHours: -1}),
  },
  {
    name: 'slowest-never-drains',
    setUp: page => openRecovery(page, {consumers: 7, produceRate: 3_000}),
  },
  {name: 'no-consumers', setUp: page => openRecovery(page, {consumers: 0})},
  {name: 'idle-consumers', setUp: page => openRecovery(page, {proposedConsumers: 12})},
  {
    name: 'data-expires',
    setUp: page => openRecovery(page, {produceRate: 3_000}, {retentionHours: 6}),
  },
  {name: 'stalled-partition', setUp: page => openRecovery(page, STALLED_GROUP)},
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
      await waitForText(page, /^In \d+ min$/);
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
    name: 'details',
    setUp: async page => {
      await openRecovery(page, STALLED_GROUP, {retentionHours: null});
      await locateText(page, /^Assumes an even split/).scrollIntoViewIfNeeded();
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
    name: 'save-failed',
    expectedConsoleError: /Could not save the plan/,
    setUp: async page => {
      await openRecovery(page, {produceRate: 3_000});
      await pressButton(page, 'Run 8 consumers');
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
      await openRecovery(page, STALLED_GROUP);
      await openConsumerView(page);
    },
  },
  {
    name: 'consumers-1000-partitions',
    setUp: async page => {
      const partitionLags = indexByPartition(
        Array.from({length: 1_000}, (_, partition) => 100 + Math.round(50_000 / (partition + 2))),
      );
      await openRecovery(
        page,
        {consumers: 48, lag: 40_000_000, assignor: 'roundrobin', partitionLags},
        {partitions: 1_000},
      );
      await openConsumerView(page);
    },
  },
];
