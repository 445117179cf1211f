import {expect} from '@playwright/test';
import {buildDecision, buildGroup} from '../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisionOn,
} from '../../test/support/decisionBuilders';
import {
  enterText,
  failDatabaseWrites,
  locateText,
  openSampleWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {
  buildRecords,
  chooseAccepted,
  openDecision,
  PARTITION_CHANGE,
} from '../support/decisionScenarios';
import {LONGEST_TOPIC_NAME} from '../support/largeWorkspace';
import {openWorkspaceWithLongNames} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'new',
    async setUp(page) {
      await openWorkspaceWithLongNames(page, {}, 'Decisions');
      await pressButton(page, 'Log decision');
      await waitForText(page, 'New decision');
    },
  },
  {
    name: 'depends-on',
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
  {name: 'open', setUp: page => openDecision(page)},
  {
    name: 'long-name',
    setUp: page =>
      openDecision(
        page,
        buildDecision({title: 'Double the partitions of the settlement topic before the sale'}),
        {name: LONGEST_TOPIC_NAME},
      ),
  },
  {
    name: 'entity-picker',
    async setUp(page) {
      await openSampleWorkspace(page, 'Decisions');
      await pressButton(page, 'Log decision');
      await pressButton(page, 'Topic or group: Not linked');
      await waitForText(page, 'No topic or group');
    },
  },
  {
    name: 'invalid-title',
    async setUp(page) {
      await openDecision(page, buildDecision(), {proposedPartitions: 4});
      await enterText(page, 'Title', '');
      await waitForText(page, 'Enter a title.');
    },
  },
  {
    name: 'owner-required',
    async setUp(page) {
      await openDecision(page);
      await pressButton(page, 'Accept');
      await expect(locateText(page, 'Enter an owner')).toBeInViewport({ratio: 1});
    },
  },
  {
    name: 'confirm-final',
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
    name: 'save-failed',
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
    name: 'discard',
    async setUp(page) {
      await openDecision(page);
      await enterText(page, 'Title', 'Double orders.v1');
      await pressButton(page, 'Back');
      await waitForText(page, 'Discard changes?');
    },
  },
  {
    name: 'confirm-delete',
    async setUp(page) {
      await openDecision(page);
      await pressButton(page, 'Delete decision');
      await waitForText(page, 'Delete this decision?');
    },
  },
  {
    name: 'entity-removed',
    setUp: page => openDecision(page, buildDecision({entityId: 'deleted'})),
  },
  {
    name: 'already-decided',
    async setUp(page) {
      await openDecision(page, buildAcceptedDecision([PARTITION_CHANGE]));
      await pressButton(page, 'Decide again');
      await waitForText(page, 'Already in the log');
    },
  },
];
