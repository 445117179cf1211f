import type {Page} from '@playwright/test';
import {generateCluster} from '../../dev/bench/input/generateCluster';
import {createTopicSummarizer} from '../../src/domain/cluster/health';
import {createBroker, createCluster, NO_LEADER} from '../../src/domain/schemas';
import {buildTopic} from '../../test/support/builders';
import {buildCluster, buildPlacement} from '../../test/support/clusterBuilders';
import {buildTraffic} from '../../test/support/trafficBuilders';
import {
  enterText,
  failDatabaseReads,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

const RACKS = ['eu-central-1a', 'eu-central-1b', 'eu-central-1c'];

const REPLICAS = [
  [1, 2],
  [2, 3],
  [3, 1],
];

async function openSampleCluster(page: Page, viewName = 'Now') {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, 'Cluster');
  await page.getByRole('radio', {name: viewName}).click();
}

async function openCluster(page: Page, records: object, expectedText: string) {
  await openWorkspaceWithLongNames(page, records, 'More');
  await pressButton(page, 'Cluster');
  await waitForText(page, expectedText);
}

async function failSave(page: Page, buttonName: string | RegExp) {
  await failDatabaseWrites(page);
  await pressButton(page, buttonName);
  await waitForText(page, 'Could not save');
}

function buildPlacedTopic(cluster, placementFields) {
  const placement = buildPlacement({replicas: REPLICAS, ...placementFields});
  const topic = buildTopic({partitions: 3, replicationFactor: 2, minInSyncReplicas: 2});
  return {
    clusters: [cluster],
    topics: [createTopicSummarizer(cluster.brokers)(topic, placement)],
    placements: [placement],
  };
}

export const SCENARIOS: Scenario[] = [
  {name: 'now', setUp: page => openSampleCluster(page)},
  {
    name: 'relief',
    setUp: async page => {
      await openSampleCluster(page);
      await locateText(page, 'Add brokers or disk').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'growth',
    setUp: async page => {
      await openSampleCluster(page, 'Growth');
      await enterText(page, 'Growth, %', '100');
    },
  },
  {
    name: 'failures',
    setUp: async page => {
      await openSampleCluster(page, 'Failures');
      await waitForText(page, 'Affected topics');
    },
  },
  {
    name: 'broker',
    setUp: async page => {
      await openSampleCluster(page);
      await pressButton(page, /^Broker 4, zone-b/);
    },
  },
  {
    name: 'broker-editor',
    setUp: async page => {
      await openSampleCluster(page);
      await pressButton(page, /^Broker 4, zone-b/);
      await pressButton(page, 'Edit broker');
    },
  },
  {
    name: 'retention',
    setUp: async page => {
      await openSampleCluster(page);
      await pressButton(page, /^Keep audit.log/);
    },
  },
  {
    name: 'broker-save-failed',
    expectedConsoleError: /disk is full/,
    setUp: async page => {
      await openSampleCluster(page);
      await pressButton(page, /^Broker 4, zone-b/);
      await pressButton(page, 'Edit broker');
      await enterText(page, 'Rack or zone', 'zone-c');
      await failSave(page, 'Save');
    },
  },
  {
    name: 'settings-save-failed',
    expectedConsoleError: /disk is full/,
    setUp: async page => {
      await openCluster(page, {}, 'No brokers yet');
      await pressButton(page, 'Enter a broker count');
      await enterText(page, 'Brokers', '6');
      await failSave(page, 'Save');
    },
  },
  {
    name: 'retention-save-failed',
    expectedConsoleError: /disk is full/,
    setUp: async page => {
      await openSampleCluster(page);
      await pressButton(page, /^Keep audit.log/);
      await failSave(page, 'Save as proposed');
    },
  },
  {name: 'nothing-imported', setUp: page => openCluster(page, {}, 'No brokers yet')},
  {
    name: 'collection-script',
    setUp: async page => {
      await openCluster(page, {}, 'No brokers yet');
      await pressButton(page, 'Collect from a cluster');
    },
  },
  {
    name: 'settings',
    setUp: async page => {
      await openCluster(page, {}, 'No brokers yet');
      await pressButton(page, 'Enter a broker count');
    },
  },
  {
    name: 'new-broker-invalid',
    setUp: async page => {
      await openCluster(page, {}, 'No brokers yet');
      await pressButton(page, 'Enter a broker count');
      await pressButton(page, 'Add a broker by id');
      await pressButton(page, 'Save');
      await waitForText(page, /^(Enter a broker id|Broker id must)/);
    },
  },
  {
    name: 'disk-fills',
    setUp: page =>
      openCluster(
        page,
        buildPlacedTopic(buildCluster(RACKS, {diskBytes: 1.4e12}), {
          partitionSizes: [9e11, 2e11, 4e11],
        }),
        'Ways to relieve',
      ),
  },
  {
    name: 'typed-counts-healthy',
    setUp: page =>
      openCluster(
        page,
        {
          clusters: [
            createCluster({
              typedBrokerCount: 6,
              typedRackCount: 3,
              diskBytes: 4e12,
              networkMBps: 300,
            }),
          ],
          topics: [
            buildTopic({peakMBps: 120, traffic: buildTraffic({bytesIn: 60e6}), retentionHours: 24}),
          ],
        },
        'Within the 85% limit',
      ),
  },
  {
    name: 'no-disk-size',
    setUp: page =>
      openCluster(
        page,
        buildPlacedTopic(buildCluster(RACKS), {partitionSizes: [9e11, 2e11, 4e11]}),
        "How large is each broker's disk?",
      ),
  },
  {
    name: 'offline-without-sizes-or-racks',
    setUp: page =>
      openCluster(
        page,
        buildPlacedTopic(
          createCluster({brokers: [1, 2, 3].map(id => createBroker({id, isFenced: id === 3}))}),
          {
            leaders: [1, NO_LEADER, 1],
            inSyncReplicas: [[1, 2], [3], [1]],
          },
        ),
        '1 partition is offline',
      ),
  },
  {
    name: 'failures-next-steps',
    setUp: async page => {
      const cluster = createCluster({brokers: [1, 2, 3].map(id => createBroker({id}))});
      await openCluster(page, buildPlacedTopic(cluster, {}), 'Measure the disks');
      await page.getByRole('radio', {name: 'Failures'}).click();
      await locateText(page, 'Enter the network limit').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'growth-next-step',
    setUp: async page => {
      const cluster = buildCluster(RACKS, {networkMBps: null});
      await openCluster(page, buildPlacedTopic(cluster, {}), 'Measure the disks');
      await page.getByRole('radio', {name: 'Growth'}).click();
      await locateText(page, 'Enter the network limit').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'read-failed',
    expectedConsoleError: /disk I\/O error/,
    setUp: async page => {
      await openWorkspaceWithLongNames(page, {}, 'More');
      await failDatabaseReads(page);
      await pressButton(page, 'Cluster');
      await waitForText(page, 'Could not read the cluster');
    },
  },
  {
    name: '100-brokers',
    setUp: page => {
      const data = generateCluster(3_000, 1);
      const clusters = [createCluster({...data.clusters[0], diskBytes: 200e9})];
      return openCluster(page, {...data, clusters}, 'All 100 brokers');
    },
  },
  {
    name: 'broker-count-in-compare',
    setUp: async page => {
      const cluster = buildCluster(['a', 'b', 'c'], {diskBytes: 1e12, proposedBrokerCount: 6});
      await openWorkspace(page, buildPlacedTopic(cluster, {partitionSizes: [5e11, 4e11, 4e11]}));
      await pressButton(page, 'Compare');
      await waitForText(page, 'Disk, balanced');
    },
  },
  {
    name: 'confluent-cloud',
    setUp: page =>
      openCluster(
        page,
        {clusters: [createCluster({platform: 'confluentCloud'})]},
        'Confluent Cloud runs the brokers',
      ),
  },
];
