import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {buildGroup, buildTopic, TEST_TIMESTAMP, WORKSPACE_ID} from '../../test/support/builders';
import {
  chooseFile,
  enterText,
  failDatabaseWrites,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {LONG_TOPIC_NAME} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';
import {suspendProgress, waitForSuspension} from '../support/suspendProgress';

const STORED_RECORDS = {
  topics: [buildTopic(), buildTopic({id: 'topic-2', name: 'sessions.v3'})],
  groups: [buildGroup()],
};

const TOPICS_CSV = [
  'Topic,partitions,replication_factor,peak_mbps,retention_hours,owner',
  'orders.v1,8,3,50,168,',
  `${LONG_TOPIC_NAME},8,3,6,720,billing-team`,
  'card.events,8,3,18,72,risk-team',
  'refunds.v1,abc,3,4,168,payments-team',
].join('\n');

const IMPORT_RECORDS = [
  {fileName: 'topics-prod.csv', kind: 'topicsCsv', rowsOk: 412, rowsFailed: 3},
  {fileName: 'Pasted text', kind: 'groupsDescribe', rowsOk: 1, rowsFailed: 0},
  {
    fileName: 'peak-season-planning-eu-west-final.json',
    kind: 'planningJson',
    rowsOk: 24,
    rowsFailed: 0,
  },
].map((record, index) => ({
  ...record,
  id: `import-${index}`,
  workspaceId: WORKSPACE_ID,
  importedAt: TEST_TIMESTAMP,
}));

function readSample(name: string) {
  return readFileSync(`test/fixtures/kafka/samples/${name}.txt`, 'utf8');
}

function buildLargeCsv() {
  const rows = Array.from(
    {length: 19_999},
    (_, index) => `events.region-${index},12,3,${index / 4}`,
  );
  return [
    'name,partitions,rf,peak_mbps',
    `${'long-name.'.repeat(24)}end-of-it,1000,3,1250.25`,
    ...rows,
  ].join('\n');
}

async function openImport(page: Page) {
  await openWorkspace(page, STORED_RECORDS, 'More');
  await pressButton(page, 'Import');
  await waitForText(page, 'What do you need?');
}

async function previewFile(
  page: Page,
  content: string | Uint8Array,
  expectedText: string | RegExp,
  fileName = 'topics-prod.csv',
) {
  await openImport(page);
  await chooseFile(page, 'Choose file', fileName, content);
  await waitForText(page, expectedText);
}

async function pasteOutput(page: Page, text: string) {
  await pressButton(page, 'Paste Kafka output');
  await enterText(page, 'Kafka output', text);
}

async function previewOutput(page: Page, text: string, expectedText: string) {
  await pasteOutput(page, text);
  await pressButton(page, 'Estimate');
  await waitForText(page, expectedText);
}

export const SCENARIOS: Scenario[] = [
  {name: 'start', setUp: openImport},
  {
    name: 'start-topics',
    setUp: async page => {
      await openImport(page);
      await page.getByRole('radio', {name: /^Topics/}).click();
    },
  },
  {
    name: 'reading',
    setUp: async page => {
      await openImport(page);
      await page.evaluate(suspendProgress);
      await chooseFile(page, 'Choose file', 'topics-prod.csv', buildLargeCsv());
      await waitForSuspension(page);
    },
  },
  {name: 'some-invalid', setUp: page => previewFile(page, TOPICS_CSV, '1 error')},
  {
    name: 'first-csv',
    setUp: async page => {
      await pressButton(page, 'Import');
      await chooseFile(page, 'Choose file', 'topics-prod.csv', TOPICS_CSV);
      await waitForText(page, 'Creates a workspace with 3 topics.');
    },
  },
  {name: 'large', setUp: page => previewFile(page, buildLargeCsv(), '20,000 ready')},
  {
    name: 'all-invalid',
    setUp: page =>
      previewFile(
        page,
        'name;partitions;peak_mbps\norders v1;6;5\nrefunds.v1;0;1,25\n;3;2',
        'No valid rows',
      ),
  },
  {
    name: 'unmapped-column',
    setUp: page =>
      previewFile(
        page,
        'Stream,partitions,RF,Squad\norders.v1,6,3,payments-team',
        'Match the columns',
      ),
  },
  {
    name: 'column-picker',
    setUp: async page => {
      await previewFile(page, TOPICS_CSV, '1 error');
      await pressButton(page, 'Name column: Topic');
      await waitForText(page, 'No column');
    },
  },
  {
    name: 'unclear-unit',
    setUp: page =>
      previewFile(
        page,
        'name,partitions,Retention\norders.v1,8,7\nreturns,6,default',
        'Choose unit',
      ),
  },
  {
    name: 'questions',
    setUp: async page => {
      await previewFile(
        page,
        'cluster,name,partitions,rf,peak_mbps\nprod,returns,24,3,1.250\nstaging,returns,3,1,2\nprod,orders.v1,2,3,50',
        'What does 1.250 mean?',
      );
      await page.getByRole('radio', {name: '1.25', exact: true}).click();
      await waitForText(page, 'Which cluster?');
    },
  },
  {
    name: 'planning-json',
    setUp: page =>
      previewFile(page, readFileSync('examples/planning.json'), '4 ready', 'planning.json'),
  },
  {
    name: 'missing-topics',
    setUp: page =>
      previewFile(page, readSample('groups-describe-all-groups'), /missing topic/, 'groups.txt'),
  },
  {
    name: 'unreadable',
    setUp: page =>
      previewFile(page, Buffer.from('name,owner\na,équipe', 'latin1'), 'Could not read file'),
  },
  {
    name: 'too-large',
    setUp: page =>
      previewFile(page, Buffer.from('orders,600\n'.repeat(1_000_000)), 'File is too large'),
  },
  {
    name: 'confirm-replace',
    setUp: async page => {
      await previewFile(page, TOPICS_CSV, '1 error');
      await page.getByRole('radio', {name: 'Replace'}).click();
      await pressButton(page, 'Import 3 topics');
      await waitForText(page, 'Delete 1 topic?');
    },
  },
  {
    name: 'replace-list',
    setUp: async page => {
      await previewFile(page, TOPICS_CSV, '1 error');
      await page.getByRole('radio', {name: 'Replace'}).click();
      await pressButton(page, 'List what Replace removes');
      await waitForText(page, 'The topic is deleted');
    },
  },
  {
    name: 'updating-preview',
    setUp: async page => {
      await previewFile(page, buildLargeCsv().split('\n', 101).join('\n'), '100 ready');
      await page.evaluate(suspendProgress);
      await page.getByRole('radio', {name: 'Replace'}).click();
      await waitForSuspension(page);
      await pressButton(page, 'Cancel');
      await page.getByRole('radio', {name: 'Merge', checked: true}).waitFor();
      await page.evaluate(suspendProgress);
      await page.getByRole('radio', {name: 'Replace'}).click();
      await waitForSuspension(page);
      await waitForText(page, 'Updating the preview');
    },
  },
  {
    name: 'save-failed',
    expectedConsoleError: /Could not import/,
    setUp: async page => {
      await previewFile(page, TOPICS_CSV, '1 error');
      await failDatabaseWrites(page);
      await pressButton(page, 'Import 3 topics');
      await waitForText(page, 'Retry');
    },
  },
  {
    name: 'history',
    setUp: async page => {
      await openWorkspace(page, {imports: IMPORT_RECORDS}, 'More');
      await pressButton(page, 'Import history');
      await waitForText(page, '412 imported');
    },
  },
  {
    name: 'history-empty',
    setUp: async page => {
      await openWorkspace(page, {}, 'More');
      await pressButton(page, 'Import history');
      await waitForText(page, 'No imports yet');
    },
  },
  {name: 'paste-empty', setUp: page => pasteOutput(page, '')},
  {
    name: 'paste-discard',
    setUp: async page => {
      await pasteOutput(page, readSample('groups-describe-two-snapshots'));
      await pressButton(page, 'Close');
      await waitForText(page, 'Keep editing');
    },
  },
  {
    name: 'paste-unreadable',
    setUp: page => previewOutput(page, 'The consumers are slow again.', 'Could not read text'),
  },
  {
    name: 'paste-warnings',
    setUp: page => previewOutput(page, readSample('groups-describe-all-groups'), '5 ready'),
  },
  {
    name: 'paste-new-snapshot',
    setUp: async page => {
      await openWorkspace(page, STORED_RECORDS, 'Recovery');
      await pressButton(page, 'Add a snapshot');
      await enterText(page, 'Kafka output', readSample('groups-describe-two-snapshots'));
      await pressButton(page, 'Preview');
      await waitForText(page, '1 ready');
    },
  },
  {
    name: 'paste-group-id',
    setUp: async page => {
      await previewOutput(page, readSample('groups-describe-no-group-column'), 'Group id');
      await pressButton(page, 'Estimate recovery');
      await waitForText(page, 'Enter a group id.');
    },
  },
  {
    name: 'paste-interval',
    setUp: page =>
      previewOutput(
        page,
        readSample('groups-describe-two-snapshots').replace(/^Wed .*$/gm, ''),
        'Time between',
      ),
  },
];
