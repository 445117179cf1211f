import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {formatGrafanaTable} from '../../test/support/metricsText';
import {buildAssignmentSnapshot} from '../../test/support/recoveryBuilders';
import {
  buildHourlyMeans,
  buildTraffic,
  buildTrafficSummary,
} from '../../test/support/trafficBuilders';
import {
  chooseFile,
  enterText,
  locateText,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

const TOPICS = [
  'orders.v1',
  'card.events',
  'clickstream.raw',
  'invoices.v2',
  'inventory.changes',
  'email.outbox',
  'audit.log',
  'ferry.bookings.v1',
].map((name, index) => buildTopic({id: `topic-${index}`, name}));

async function previewMetrics(page: Page, filePath: string) {
  await openWorkspace(page, {topics: TOPICS}, 'More');
  await pressButton(page, 'Import');
  await chooseFile(page, 'Choose file', filePath.replace(/.*\//, ''), readFileSync(filePath));
  await waitForText(page, 'Peak and step of each series');
}

const TRAFFIC = buildTraffic({
  bytesIn: buildTrafficSummary(buildHourlyMeans(45e6, 15e6), {peak: 50e6}),
  messagesIn: buildTrafficSummary(),
});

async function openEditor(page: Page, sectionTitle: string) {
  const topic = buildTopic({
    partitions: 6,
    proposedPartitions: 8,
    traffic: TRAFFIC,
    retentionHours: 1 / 6,
    retentionBytes: -1,
    cleanupPolicy: 'compact,delete',
  });
  await openWorkspace(page, {topics: [topic], groups: [buildGroup()]}, 'Topics');
  await pressButton(page, /^orders\.v1,/);
  await page
    .getByRole('heading', {name: sectionTitle})
    .evaluate(heading => heading.scrollIntoView());
}

async function planOutage(page: Page, topicOverrides = {}, consumers = 7) {
  const topic = buildTopic({partitions: 7, traffic: TRAFFIC, retentionHours: 6, ...topicOverrides});
  await openWorkspaceWithLongNames(
    page,
    {topics: [topic], groups: [buildGroup({consumers})]},
    'Recovery',
  );
  await pressButton(page, 'Plan an outage');
  await enterText(page, 'Starts at', '16:00');
  await pressButton(page, 'Increase lasts');
  await pressButton(page, 'Increase lasts');
}

export const SCENARIOS: Scenario[] = [
  {name: 'preview', setUp: page => previewMetrics(page, 'examples/traffic.csv')},
  {
    name: 'preview-question',
    setUp: page => previewMetrics(page, 'test/fixtures/kafka/metrics/confluent-metrics-flat.json'),
  },
  {
    name: 'preview-equal-legends',
    setUp: async page => {
      const text = formatGrafanaTable(['orders.v1', 'orders.v1'], [4e6, 9e6], [5e6, 8e6]);
      await openWorkspace(page, {topics: TOPICS}, 'More');
      await pressButton(page, 'Import');
      await chooseFile(page, 'Choose file', 'throughput.csv', Buffer.from(text));
      await page.getByRole('radio', {name: /Different queries/}).click();
      await waitForText(page, 'The file does not say which is which');
    },
  },
  {name: 'editor-curve', setUp: page => openEditor(page, 'Daily curve')},
  {
    name: 'editor-storage',
    setUp: async page => {
      await openEditor(page, 'Capacity');
      await pressButton(page, 'Show all settings');
      await locateText(page, 'Disk at peak').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'recovery',
    setUp: async page => {
      const snapshots = [
        buildAssignmentSnapshot([...'aabbccdd'], {capturedAt: '2027-01-08T19:00:00.000Z'}),
      ];
      const groups = [buildGroup({snapshots, produceRate: 3_000, perConsumerRate: 650})];
      await openWorkspace(page, {topics: [buildTopic({traffic: TRAFFIC})], groups}, 'Recovery');
      await locateText(page, 'Plan an outage').scrollIntoViewIfNeeded();
    },
  },
  {name: 'outage', setUp: page => planOutage(page)},
  {
    name: 'outage-no-curve-expires',
    setUp: page => planOutage(page, {traffic: null, retentionHours: 1}),
  },
  {
    name: 'outage-with-backlog',
    setUp: async page => {
      const records = {topics: [buildTopic()], groups: [buildGroup({lag: 9e6})]};
      await openWorkspaceWithLongNames(page, records, 'Recovery');
      await pressButton(page, 'Plan an outage');
      await waitForText(page, /at the start/);
    },
  },
  {name: 'outage-never', setUp: page => planOutage(page, {retentionHours: -1}, 3)},
];
