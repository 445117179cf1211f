import type {Page} from '@playwright/test';
import {buildAssumptions, buildGroup, buildTopic} from '../../test/support/builders';
import {buildChange, buildDecisionOn, buildTopics} from '../../test/support/decisionBuilders';
import {
  enterText,
  failDatabaseWrites,
  openSampleWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {LONGEST_TOPIC_NAME} from '../support/largeWorkspace';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

async function openCompare(page: Page, records, expectedText: string) {
  await openWorkspaceWithLongNames(page, records, 'More');
  await pressButton(page, 'Compare');
  await waitForText(page, expectedText);
}

async function openSampleCompare(page: Page) {
  await openSampleWorkspace(page);
  await pressButton(page, 'Compare');
  await waitForText(page, 'All topics');
}

async function openBulkProposal(page: Page, topics, expectedText: string) {
  await openWorkspaceWithLongNames(page, {topics}, 'More');
  await pressButton(page, 'Propose capacity');
  await waitForText(page, expectedText);
}

async function openBulkResize(page: Page) {
  const proposalOrigins = [{field: 'partitions', proposedValue: 8, groupRecordId: null}];
  const topics = [
    buildTopic({partitions: 6, proposedPartitions: 8, proposalOrigins}),
    buildTopic({id: 'topic-2', name: 'returns.v1', partitions: 6, proposedPartitions: 9}),
  ];
  const decisions = [
    buildDecisionOn([buildChange('partitions', 6, 8)], {title: 'Raise orders.v1 to 8 partitions'}),
  ];
  await openWorkspaceWithLongNames(
    page,
    {topics, decisions, assumptions: buildAssumptions({growthPercent: 50})},
    'More',
  );
  await pressButton(page, 'Propose capacity');
  await waitForText(page, '2 proposals no longer fit');
}

export const SCENARIOS: Scenario[] = [
  {name: 'changed', setUp: openSampleCompare},
  {
    name: 'all',
    async setUp(page) {
      await openSampleCompare(page);
      await page.getByRole('radio', {name: /^All/}).click();
    },
  },
  {name: 'no-records', setUp: page => openCompare(page, {}, 'Nothing to compare yet')},
  {
    name: 'nothing-proposed',
    setUp: page => openCompare(page, {topics: [buildTopic()]}, 'Nothing proposed'),
  },
  {
    name: 'decrease',
    setUp: page =>
      openCompare(
        page,
        {topics: [buildTopic({partitions: 12, proposedPartitions: 8})]},
        'Kafka cannot reduce partitions',
      ),
  },
  {
    name: 'long-name-large-values',
    async setUp(page) {
      const group = buildGroup({
        groupId: LONGEST_TOPIC_NAME,
        topicId: null,
        lag: 9_000_000_000,
        perConsumerRate: 10_400_000,
        proposedPerConsumerRate: 25_550_000,
        produceRate: 48_500_000,
        proposedProduceRate: 21_250_000,
      });
      await openCompare(page, {groups: [group]}, 'Time to drain');
    },
  },
  {
    name: '20000-rows',
    setUp: page =>
      openCompare(page, {topics: buildTopics(20_000, {proposedPartitions: 12})}, 'Keys moved'),
  },
  {
    name: 'no-match',
    async setUp(page) {
      await openCompare(page, {topics: buildTopics(12, {proposedPartitions: 12})}, 'Keys moved');
      await enterText(page, 'Search topics and groups', 'zookeeper');
      await waitForText(page, 'No matching records');
    },
  },
  {
    name: 'bulk-preview',
    async setUp(page) {
      await openSampleWorkspace(page, 'More');
      await pressButton(page, 'Propose capacity');
      await page.getByRole('checkbox', {name: 'audit.log'}).click();
    },
  },
  {
    name: 'bulk-resize',
    setUp: openBulkResize,
  },
  {
    name: 'bulk-withdraw',
    async setUp(page) {
      await openBulkResize(page);
      await page.getByRole('radio', {name: 'Withdraw'}).click();
    },
  },
  {
    name: 'bulk-long-name-at-limit',
    setUp: page =>
      openBulkProposal(
        page,
        [buildTopic({name: LONGEST_TOPIC_NAME, peakMBps: 9_000})],
        '1 topic needs capacity',
      ),
  },
  {
    name: 'bulk-20000-rows',
    setUp: page =>
      openBulkProposal(page, buildTopics(20_000, {partitions: 6}), '20,000 topics need capacity'),
  },
  {
    name: 'bulk-nothing-to-propose',
    setUp: page => openBulkProposal(page, [buildTopic()], 'Nothing to propose'),
  },
  {name: 'bulk-no-topics', setUp: page => openBulkProposal(page, [], 'No topics yet')},
  {
    name: 'bulk-save-failed',
    expectedConsoleError: /Could not save the proposals/,
    async setUp(page) {
      await openBulkProposal(page, [buildTopic({partitions: 6})], '1 topic needs capacity');
      await failDatabaseWrites(page);
      await pressButton(page, 'Propose for 1 topic');
      await waitForText(page, 'Could not save the proposals');
    },
  },
];
