import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {buildTopic} from '../../test/support/builders';
import {chooseFile, openWorkspace, pressButton, waitForText} from '../support/actions';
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

export const SCENARIOS: Scenario[] = [
  {name: 'preview', setUp: page => previewMetrics(page, 'examples/traffic.csv')},
  {
    name: 'preview-question',
    setUp: page => previewMetrics(page, 'test/fixtures/kafka/metrics/confluent-metrics-flat.json'),
  },
];
