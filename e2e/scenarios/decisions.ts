import type {Page} from '@playwright/test';
import {buildDecision, buildEvidence, buildGroup, buildTopic} from '../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisions,
  buildRejectedDecision,
  buildTopics,
} from '../../test/support/decisionBuilders';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {LONGEST_TOPIC_NAME} from '../support/largeWorkspace';
import type {Scenario} from '../support/scenario';

const PARTITION_CHANGE = buildChange('partitions', 6, 12);

function buildRecords(decision, topicOverrides = {}) {
  return {
    topics: [buildTopic({partitions: 6, proposedPartitions: 12, ...topicOverrides})],
    evidence: [buildEvidence({sourceFile: 'topics-prod.csv'})],
    decisions: [decision],
  };
}

async function openDecision(page: Page, decision = buildDecision(), topicOverrides = {}) {
  await openWorkspace(page, buildRecords(decision, topicOverrides), 'Decisions');
  await page.getByRole('button', {name: decision.title}).click();
  await page.getByRole('button', {name: 'Delete decision'}).waitFor();
}

function chooseAccepted(page: Page) {
  return page.getByRole('radio', {name: 'Accepted'}).click();
}

async function selectAllDecisions(page: Page) {
  await openSampleWorkspace(page, 'Decisions');
  await pressButton(page, 'Select decisions');
  await pressButton(page, 'Select all');
}

const LOG_SCENARIOS: Scenario[] = [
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
      await openWorkspace(page, {}, 'Decisions');
      await waitForText(page, 'No decisions yet');
    },
  },
  {
    name: 'empty-with-proposals',
    async setUp(page) {
      await openWorkspace(page, {topics: buildTopics(400, {proposedPartitions: 12})}, 'Decisions');
      await waitForText(page, 'Add 400 proposals to the log');
    },
  },
  {
    name: 'no-match',
    async setUp(page) {
      await openWorkspace(page, buildRecords(buildDecision()), 'Decisions');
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
      await openWorkspace(page, buildRecords(decision, {name: LONGEST_TOPIC_NAME}), 'Decisions');
      await waitForText(page, /^Accepted$/);
    },
  },
  {
    name: '20000-rows',
    async setUp(page) {
      await openWorkspace(page, {decisions: buildDecisions(20_000)}, 'Decisions');
      await waitForText(page, 'Needs an owner');
    },
  },
  {
    name: 'statuses',
    async setUp(page) {
      const decisions = [
        buildAcceptedDecision([PARTITION_CHANGE]),
        buildAcceptedDecision([buildChange('consumers', 2, 4)], {
          id: 'decision-2',
          title: 'Scale billing-sync to 4 consumers',
        }),
        buildRejectedDecision([], {
          id: 'decision-3',
          title: 'Split the audit stream by region',
          entityId: 'deleted',
        }),
      ];
      const topics = [buildTopic({proposedPartitions: 16})];
      await openWorkspace(page, {topics, groups: [buildGroup()], decisions}, 'Decisions');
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

const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor-new',
    async setUp(page) {
      await openWorkspace(page, {}, 'Decisions');
      await pressButton(page, 'Log decision');
      await waitForText(page, 'New decision');
    },
  },
  {
    name: 'editor-prefilled',
    async setUp(page) {
      const groups = [
        buildGroup({groupId: 'fraud-scoring', produceRate: 3_000, proposedConsumers: 8}),
      ];
      await openWorkspace(page, {topics: [buildTopic()], groups});
      await pressButton(page, 'Compare');
      await pressButton(page, 'Log decision for fraud-scoring');
      await waitForText(page, 'New decision');
    },
  },
  {name: 'editor-open', setUp: page => openDecision(page)},
  {
    name: 'editor-long-name',
    setUp: page =>
      openDecision(
        page,
        buildDecision({title: 'Double the partitions of the settlement topic before the sale'}),
        {name: LONGEST_TOPIC_NAME},
      ),
  },
  {
    name: 'editor-entity-picker',
    async setUp(page) {
      await openSampleWorkspace(page, 'Decisions');
      await pressButton(page, 'Log decision');
      await pressButton(page, 'Topic or group: Not linked');
      await waitForText(page, 'No topic or group');
    },
  },
  {
    name: 'editor-invalid-title',
    async setUp(page) {
      await openDecision(page, buildDecision(), {proposedPartitions: 4});
      await enterText(page, 'Title', '');
      await waitForText(page, 'Enter a title.');
    },
  },
  {
    name: 'editor-owner-required',
    async setUp(page) {
      await openDecision(page);
      await chooseAccepted(page);
      await pressButton(page, 'Save');
      await locateText(page, 'Enter an owner').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-confirm-final',
    async setUp(page) {
      await openDecision(page, buildDecision({owner: 'payments-team'}));
      await chooseAccepted(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Accept this decision?');
    },
  },
  {
    name: 'editor-save-failed',
    expectedConsoleError: /Could not save the decision/,
    async setUp(page) {
      await openDecision(page);
      await enterText(page, 'Owner', 'payments-team');
      await failDatabaseWrites(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Could not save the decision');
    },
  },
  {
    name: 'editor-discard',
    async setUp(page) {
      await openDecision(page);
      await enterText(page, 'Title', 'Double orders.v1');
      await pressButton(page, 'Back');
      await waitForText(page, 'Discard changes?');
    },
  },
  {
    name: 'editor-confirm-delete',
    async setUp(page) {
      await openDecision(page);
      await pressButton(page, 'Delete decision');
      await waitForText(page, 'Delete this decision?');
    },
  },
  {
    name: 'editor-entity-removed',
    setUp: page => openDecision(page, buildDecision({entityId: 'deleted'})),
  },
  {
    name: 'editor-already-decided',
    async setUp(page) {
      await openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]));
      await pressButton(page, 'Log new decision');
      await page.getByRole('textbox', {name: 'Owner'}).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'final',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {
          rationale: 'Doubling moves fewer keys than going to 8.',
        }),
      ),
  },
  {
    name: 'final-changed-since-approval',
    setUp: page =>
      openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]), {proposedPartitions: 16}),
  },
  {
    name: 'final-applied',
    setUp: page =>
      openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]), {
        partitions: 12,
        proposedPartitions: null,
      }),
  },
  {
    name: 'final-entity-removed',
    setUp: page =>
      openDecision(page, buildRejectedDecision([{...PARTITION_CHANGE, entityId: 'deleted'}])),
  },
];

export const SCENARIOS: Scenario[] = [...LOG_SCENARIOS, ...EDITOR_SCENARIOS];
