import type {Page} from '@playwright/test';
import {DEFAULT_GOAL} from '../../src/domain/reassignment/goals';
import {addDecisions} from '../../test/support/exportSources';
import {addSavedPlan, buildPlacedRecords} from '../../test/support/reassignmentWorkspace';
import {
  enterText,
  openSampleWorkspace,
  openWorkspace,
  pressButton,
  waitForText,
} from '../support/actions';
import {LONG_TOPIC_NAME} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';
import {suspendProgress, waitForSuspension} from '../support/suspendProgress';

const RACKS = ['eu-west-1a', 'eu-west-1b', 'eu-west-1a', 'eu-west-1b'];

/** 24 partitions on brokers 1 and 2 of 4. */
function buildSkewedRecords(topicFields = {}) {
  const replicas = Array.from({length: 24}, () => [1, 2]);
  return buildPlacedRecords(
    RACKS,
    {[LONG_TOPIC_NAME]: {replicas, sizeGB: 36, ...topicFields}},
    {platform: 'msk'},
  );
}

/** 24 partitions on all three brokers, which broker 1 leads. */
function buildOneLeaderRecords() {
  const replicas = Array.from({length: 24}, () => [1, 2, 3]);
  return buildPlacedRecords(['a', 'b', 'c'], {[LONG_TOPIC_NAME]: {replicas, sizeGB: 20}});
}

async function openMoves(page: Page, records?: object) {
  await (records ? openWorkspace(page, records, 'More') : openSampleWorkspace(page, 'More'));
  await pressButton(page, 'Cluster');
  await page
    .getByRole('button', {name: /^(Move partitions|Open the saved plan)$/})
    .last()
    .click();
}

async function addSampleBrokers(page: Page, ids: string) {
  await openMoves(page);
  await pressButton(page, 'Add brokers');
  await enterText(page, 'Broker ids', ids);
  await pressButton(page, 'Add');
}

async function planMoves(page: Page, expectedText: string) {
  await pressButton(page, 'Plan the moves');
  await waitForText(page, expectedText);
}

function openAcceptedPlan(page: Page, progress: object) {
  return openMoves(page, addDecisions(addSavedPlan(buildSkewedRecords(), DEFAULT_GOAL, progress)));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'goal',
    setUp: async page => {
      await addSampleBrokers(page, '10');
      await waitForText(page, 'New broker 10');
    },
  },
  {
    name: 'invalid-broker-id',
    setUp: async page => {
      await addSampleBrokers(page, '9, 10');
      await waitForText(page, /already listed/);
    },
  },
  {
    name: 'plan',
    setUp: async page => {
      await addSampleBrokers(page, '10, 11, 12');
      await planMoves(page, 'Checked for every batch');
    },
  },
  {
    name: 'incomplete-placement',
    setUp: async page => {
      await openMoves(page, buildSkewedRecords({partitions: 30}));
      await waitForText(page, 'Placement is incomplete');
    },
  },
  {
    name: 'planning',
    setUp: async page => {
      await addSampleBrokers(page, '10');
      await page.evaluate(suspendProgress);
      await planMoves(page, 'Planning the moves');
      await waitForSuspension(page);
    },
  },
  {
    name: 'no-sizes-low-throttle',
    setUp: async page => {
      await openMoves(page, buildSkewedRecords({sizeGB: undefined, peakMBps: 60}));
      await planMoves(page, 'Planned by replica counts');
      await page.getByRole('textbox', {name: 'Throttle'}).fill('20');
      await waitForText(page, 'The throttle is too low');
    },
  },
  {
    name: 'nothing-to-move',
    setUp: async page => {
      await openMoves(
        page,
        buildPlacedRecords(['a', 'b'], {orders: {replicas: [[1, 2]], sizeGB: 1}}),
      );
      await planMoves(page, 'Nothing to move');
    },
  },
  {
    name: 'nothing-to-move-caveats',
    setUp: async page => {
      const replicas = Array.from({length: 6}, (_, index) => (index < 3 ? [1, 2] : [2, 1]));
      const placement = {leaders: replicas.map(() => 1)};
      await openMoves(page, buildPlacedRecords(['a', 'b'], {orders: {replicas, placement}}));
      await planMoves(page, 'Run a preferred leader election');
    },
  },
  {
    name: 'leaders-only',
    setUp: async page => {
      await openMoves(page, buildOneLeaderRecords());
      await planMoves(page, 'Needs a preferred leader election');
    },
  },
  {
    name: 'leaders-only-accepted',
    setUp: async page => {
      await openMoves(page, addDecisions(addSavedPlan(buildOneLeaderRecords(), DEFAULT_GOAL)));
      await waitForText(page, 'Needs a preferred leader election');
    },
  },
  {
    name: 'impossible',
    setUp: async page => {
      await openMoves(page, buildSkewedRecords());
      await pressButton(page, 'Remove brokers');
      await page.getByRole('checkbox', {name: 'Broker 3'}).click();
      await pressButton(page, 'Done');
      await planMoves(page, 'Impossible');
    },
  },
  {
    name: 'partly-applied',
    setUp: async page => {
      await openAcceptedPlan(page, {doneBatchCount: 1});
      await waitForText(page, 'Partly applied');
    },
  },
  {
    name: 'batches',
    setUp: async page => {
      await openAcceptedPlan(page, {doneBatchCount: 1});
      await pressButton(page, 'Batches');
      await pressButton(page, 'Batch 2');
    },
  },
  {
    name: 'steps',
    setUp: async page => {
      await openAcceptedPlan(page, {});
      await pressButton(page, 'Open decision');
      await page
        .getByRole('button', {name: 'Share move-01.json'})
        .evaluate(button => button.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'outdated',
    setUp: async page => {
      await openAcceptedPlan(page, {doneBatchCount: 1, isPlacementChanged: true});
      await waitForText(page, 'Outdated');
    },
  },
];
