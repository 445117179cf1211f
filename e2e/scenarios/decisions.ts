import type {Page} from '@playwright/test';
import {buildDecision, buildGroup, buildTopic} from '../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisions,
  buildOutcome,
  buildRejectedDecision,
  buildTopics,
} from '../../test/support/decisionBuilders';
import {enterText, openSampleWorkspace, pressButton, waitForText} from '../support/actions';
import {
  buildRecords,
  chooseAccepted,
  PARTITION_CHANGE,
  THROTTLE_CHANGE,
} from '../support/decisionScenarios';
import {LONGEST_TOPIC_NAME} from '../support/largeWorkspace';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

async function selectAllDecisions(page: Page) {
  await openSampleWorkspace(page, 'Decisions');
  await pressButton(page, 'Select decisions');
  await pressButton(page, 'Select all');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'populated',
    async setUp(page) {
      await openSampleWorkspace(page, 'Decisions');
      await waitForText(page, /^Proposed$/);
    },
  },
  {
    name: 'empty',
    async setUp(page) {
      await openWorkspaceWithLongNames(page, {}, 'Decisions');
      await waitForText(page, 'No decisions yet');
    },
  },
  {
    name: 'empty-with-proposals',
    async setUp(page) {
      await openWorkspaceWithLongNames(
        page,
        {topics: buildTopics(400, {proposedPartitions: 12})},
        'Decisions',
      );
      await waitForText(page, 'Add 400 proposals to the log');
    },
  },
  {
    name: 'no-match',
    async setUp(page) {
      await openWorkspaceWithLongNames(page, buildRecords(buildDecision()), 'Decisions');
      await enterText(page, 'Search decisions', 'zookeeper');
      await waitForText(page, 'No matching decisions');
    },
  },
  {
    name: 'one-row-long-name',
    async setUp(page) {
      const decision = buildAcceptedDecision([PARTITION_CHANGE], {
        title: `Raise ${LONGEST_TOPIC_NAME}`.slice(0, 120),
        owner: 'platform-team-'.repeat(10),
      });
      await openWorkspaceWithLongNames(
        page,
        buildRecords(decision, {name: LONGEST_TOPIC_NAME}),
        'Decisions',
      );
      await waitForText(page, /^Accepted$/);
    },
  },
  {
    name: '20000-rows',
    async setUp(page) {
      await openWorkspaceWithLongNames(page, {decisions: buildDecisions(20_000)}, 'Decisions');
      await waitForText(page, 'Needs an owner');
    },
  },
  {
    name: 'statuses',
    async setUp(page) {
      const decisions = [
        buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('outdated')}),
        buildAcceptedDecision([buildChange('consumers', 2, 4), THROTTLE_CHANGE], {
          outcome: buildOutcome('applied'),
          id: 'decision-2',
          title: 'Scale billing-sync to 4 consumers',
        }),
        buildRejectedDecision([], {
          id: 'decision-3',
          title: 'Split the audit stream by region',
          entityId: 'deleted',
          entityName: 'audit.log',
        }),
      ];
      const topics = [buildTopic({proposedPartitions: 16})];
      await openWorkspaceWithLongNames(
        page,
        {topics, groups: [buildGroup()], decisions},
        'Decisions',
      );
      await waitForText(page, 'Entity removed');
    },
  },
  {name: 'selection', setUp: selectAllDecisions},
  {
    name: 'selection-owner-required',
    async setUp(page) {
      await selectAllDecisions(page);
      await pressButton(page, 'Set owner and disposition');
      await chooseAccepted(page);
    },
  },
];
