import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {buildDecision, buildEvidence, buildGroup, buildTopic} from '../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisionOn,
  buildDecisions,
  buildOutcome,
  buildRejectedDecision,
  buildTopics,
} from '../../test/support/decisionBuilders';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {LONGEST_TOPIC_NAME} from '../support/largeWorkspace';
import {lengthenNames, openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

const PARTITION_CHANGE = buildChange('partitions', 6, 12);

const THROTTLE_CHANGE = buildChange('produceRate', 3_000, 1_000);

function buildRecords(decision, topicOverrides = {}) {
  return {
    topics: [buildTopic({partitions: 6, proposedPartitions: 12, ...topicOverrides})],
    evidence: [buildEvidence({sourceFile: 'topics-prod.csv'})],
    decisions: [decision],
  };
}

async function openDecision(
  page: Page,
  decision = buildDecisionOn([PARTITION_CHANGE]),
  topicOverrides = {},
) {
  await openWorkspaceWithLongNames(page, buildRecords(decision, topicOverrides), 'Decisions');
  await page.getByRole('button', {name: lengthenNames(decision.title)}).click();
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

const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor-new',
    async setUp(page) {
      await openWorkspaceWithLongNames(page, {}, 'Decisions');
      await pressButton(page, 'Log decision');
      await waitForText(page, 'New decision');
    },
  },
  {
    name: 'editor-depends-on',
    async setUp(page) {
      const groups = [
        buildGroup({groupId: 'fraud-scoring', produceRate: 3_000, proposedConsumers: 8}),
      ];
      const topicDecision = buildDecisionOn([PARTITION_CHANGE], {
        disposition: 'deferred',
        owner: 'sre-team',
      });
      await openWorkspaceWithLongNames(page, {...buildRecords(topicDecision), groups}, 'More');
      await pressButton(page, 'Compare');
      await pressButton(page, /^Log decision for fraud-scoring/);
      await locateText(page, 'This decision does not approve').scrollIntoViewIfNeeded();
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
      await pressButton(page, 'Accept');
      await expect(locateText(page, 'Enter an owner')).toBeInViewport({ratio: 1});
    },
  },
  {
    name: 'editor-confirm-final',
    async setUp(page) {
      await openDecision(
        page,
        buildDecisionOn([PARTITION_CHANGE], {
          owner: 'payments-team',
          title: 'Raise to 8',
          titleBasis: [buildChange('partitions', 6, 8)],
        }),
      );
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
      await pressButton(page, 'Decide again');
      await waitForText(page, 'Already in the log');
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
    name: 'final-steps',
    async setUp(page) {
      await openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]));
      await locateText(page, 'Step 1 of 1').evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'final-changed-since-approval',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('outdated')}),
        {proposedPartitions: 16},
      ),
  },
  {
    name: 'final-superseded',
    setUp: page =>
      openDecision(
        page,
        buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('superseded')}),
      ),
  },
  {
    name: 'final-applied',
    async setUp(page) {
      const title = 'Throttle producers of orders.v1 to 1,000 msgs/s';
      const decision = buildAcceptedDecision([THROTTLE_CHANGE], {
        title,
        outcome: buildOutcome('applied'),
      });
      await openWorkspaceWithLongNames(
        page,
        {...buildRecords(decision), groups: [buildGroup()]},
        'Decisions',
      );
      await page.getByRole('button', {name: lengthenNames(title)}).click();
      await waitForText(page, 'Mark as lifted');
    },
  },
  {
    name: 'final-entity-removed',
    setUp: page =>
      openDecision(page, buildRejectedDecision([{...PARTITION_CHANGE, entityId: 'deleted'}])),
  },
];

export const SCENARIOS: Scenario[] = [...LOG_SCENARIOS, ...EDITOR_SCENARIOS];
