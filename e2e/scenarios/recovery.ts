import type {Page} from '@playwright/test';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {addDecisions} from '../../test/support/exportSources';
import {readKafkaFixture} from '../../test/support/kafkaSamples';
import {formatSnapshotAt, importInSequence} from '../../test/support/mergeSnapshotText';
import {indexByPartition} from '../../test/support/recoveryBuilders';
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

const MINUTE_MS = 60_000;

/** Returns two snapshots of `partitions`. */
function formatSnapshots(partitions: object[], intervalSeconds = 60) {
  return [0, intervalSeconds].map(seconds => formatSnapshotAt(seconds, partitions)).join('\n');
}

/** Opens Recovery on the only group of `text`, whose last snapshot becomes `ageMinutes` old. */
async function openIncident(
  page: Page,
  text: string,
  {group = {}, topic = {}, ageMinutes = 2} = {},
) {
  const importedGroup = importInSequence([text], undefined, {importedAt: '2100-01-01T00:00:00Z'});
  const capturedAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  const subscriptions = importedGroup.subscriptions.map((subscription, index) => ({
    ...subscription,
    topicId: `topic-${index}`,
    snapshots: subscription.snapshots.map(snapshot => ({...snapshot, capturedAt})),
  }));
  const topics = subscriptions.map(({topicId, topicName, snapshots}) =>
    buildTopic({
      id: topicId,
      name: topicName,
      partitions: snapshots[0].partitions.length,
      ...topic,
    }),
  );
  await openWorkspace(
    page,
    {topics, groups: [{...importedGroup, subscriptions, owner: 'billing-team', ...group}]},
    'Recovery',
  );
  await waitForFixes(page);
}

function openSampleIncident(page: Page, name: string, options = {}) {
  return openIncident(page, readKafkaFixture(`incidents/${name}.txt`), options);
}

async function waitForFixes(page: Page) {
  await page.getByRole('button', {name: /^Group: /}).waitFor();
  await page.getByText('Looking for fixes').waitFor({state: 'hidden'});
}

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

const DRAINING = {lag: 120_000, produceRate: 100, consumeRate: 500};

/** Opens Recovery on the default group and topic with the given overrides. */
async function openRecovery(page: Page, group = {}, topic = {}) {
  const records = {
    topics: [buildTopic(topic)],
    groups: [buildGroup(group), buildGroup({id: 'group-2', groupId: 'search-indexer', lag: 0})],
  };
  await openWorkspace(page, records, 'Recovery');
  await waitForFixes(page);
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
  {
    name: 'needs-data',
    setUp: async page => {
      await openRecovery(page, {perConsumerRate: null, lag: null});
      await pressButton(page, 'Save and estimate');
      await waitForText(page, /^Lag must be/);
    },
  },
  {
    name: 'one-snapshot',
    setUp: page =>
      openIncident(page, formatSnapshotAt(0, [DRAINING, {lag: 40_000}, {lag: 90_000}])),
  },
  {
    name: 'keeping-up',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [12, 40, 25, 31].map((lag, member) => ({member, lag, produceRate: 80, consumeRate: 80})),
        ),
      ),
  },
  {
    name: 'no-known-lag',
    setUp: page =>
      openRecovery(page, {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])}),
  },
  {name: 'meets-target', setUp: page => openRecovery(page)},
  {
    name: 'plan',
    setUp: async page => {
      await openIncident(page, SMALL_TOPICS);
      await page.getByRole('checkbox', {name: /^Round robin/}).click();
    },
  },
  {
    name: 'range',
    setUp: page =>
      openSampleIncident(page, 'skewed', {
        group: {proposedAssignor: 'sticky', proposedConsumers: 4},
      }),
  },
  {
    name: 'slow-member',
    setUp: page => openSampleIncident(page, 'slow-member', {topic: {retentionHours: -1}}),
  },
  {
    name: 'stalled',
    setUp: page =>
      openSampleIncident(page, 'stall-others-caught-up', {
        topic: {retentionBytes: 1e9, messageSizeBytes: 2_000},
      }),
  },
  {
    name: 'possibly-stalled',
    setUp: page => openIncident(page, formatSnapshots([DRAINING, {...DRAINING, consumeRate: 0}])),
  },
  {
    name: 'too-early',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [1, 2].map(member => ({member, lag: 900, produceRate: 100, consumeRate: 50})),
        ),
      ),
  },
  {
    name: 'small-lag',
    setUp: page =>
      openIncident(page, formatSnapshots([{lag: 4_600, produceRate: 100, consumeRate: 110}])),
  },
  {
    name: 'commit-jump',
    setUp: page =>
      openIncident(page, formatSnapshots([{lag: 2.4e6, produceRate: 600, consumeRate: 40_400}])),
  },
  {
    name: 'between-commits',
    setUp: page => openIncident(page, formatSnapshots([{...DRAINING, consumeRate: 0}], 40)),
  },
  {
    name: 'commits-without-members',
    setUp: page => openIncident(page, formatSnapshots([{...DRAINING, member: null}])),
  },
  {
    name: 'no-consumers',
    setUp: page =>
      openSampleIncident(page, 'retention-6h-no-members', {topic: {retentionHours: 6}}),
  },
  {
    name: 'near-retention-old-snapshot',
    setUp: page =>
      openSampleIncident(page, 'retention-1h-near', {topic: {retentionHours: 1}, ageMinutes: 50}),
  },
  {
    name: 'unread-topic',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots([DRAINING, {topic: 'refunds', member: null, lag: 900, produceRate: 5}]),
      ),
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
      await openWorkspace(page, addDecisions(records), 'Recovery');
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
