import type {Page} from '@playwright/test';
import {getSnapshotTotalsId} from '../../src/domain/schemas';
import {buildTopic} from '../../test/support/builders';
import {
  buildImportedGroup,
  formatCaptureTime,
  formatSnapshotAt,
} from '../../test/support/mergeSnapshotText';
import {enterText, openSampleWorkspace, pressButton, waitForText} from '../support/actions';
import {
  LONG_GROUP_ID,
  LONG_TOPIC_NAME,
  openWorkspaceWithLongNames,
} from '../support/realisticNames';
import type {Scenario} from '../support/scenario';

const DRAINING = {lag: 1_200_000, produceRate: 100, consumeRate: 500};
const LATE = [1, 2, 3].map(member => ({...DRAINING, member, lag: 2_400_000}));

function formatSnapshots(partitions: object[], ...times: number[]) {
  return times
    .map(seconds => formatSnapshotAt(seconds, partitions))
    .join('\n')
    .replaceAll('billing orders', `${LONG_GROUP_ID} ${LONG_TOPIC_NAME}`);
}

/** Pastes each text at its time: the first into a new workspace, and the others from Recovery. */
async function pasteSnapshots(page: Page, ...pastes: [seconds: number, text: string][]) {
  for (const [index, [seconds, text]] of pastes.entries()) {
    await page.clock.setSystemTime(formatCaptureTime(seconds));
    await pressButton(page, index === 0 ? 'Paste Kafka output' : 'New snapshot');
    await enterText(page, 'Kafka output', text);
    await pressButton(page, index === 0 ? 'Estimate' : 'Preview');
    await pressButton(page, 'Estimate recovery');
    await page.getByRole('button', {name: /^Group: /}).waitFor();
  }
}

async function openProgress(page: Page, expectedText: string | RegExp) {
  await page.getByRole('radio', {name: 'Progress'}).click();
  await waitForText(page, expectedText);
}

async function openSkip(page: Page) {
  await pasteSnapshots(page, [90, formatSnapshots(LATE, 0, 60)]);
  await pressButton(page, 'Skip part of the backlog');
  await waitForText(page, 'Messages lost');
}

/** Returns the records of an incident with a snapshot every 30 s. One paste would add only 32. */
function buildLongIncident(snapshotCount: number) {
  const partition = {...DRAINING, topic: 'orders.v1', lag: 7_200_000};
  const lastSeconds = 30 * (snapshotCount - 1);
  const group = buildImportedGroup(
    formatSnapshotAt(lastSeconds - 60, [partition]),
    formatSnapshotAt(lastSeconds, [partition]),
  );
  const snapshotTotals = Array.from({length: snapshotCount}, (_, index) => ({
    id: getSnapshotTotalsId(group.id, index),
    entityId: group.id,
    index,
    capturedAt: formatCaptureTime(30 * index),
    lag: partition.lag - (partition.consumeRate - partition.produceRate) * 30 * index,
    consumers: 1,
  }));
  const incident = {
    startedAt: formatCaptureTime(0),
    lastSnapshotAt: formatCaptureTime(lastSeconds),
    targetAt: formatCaptureTime(21_600),
    forecast: null,
    end: null,
  };
  return {
    topics: [buildTopic({partitions: 1})],
    groups: [
      {
        ...group,
        subscriptions: group.subscriptions.map(subscription => ({
          ...subscription,
          topicId: 'topic-1',
        })),
        historyRange: {firstIndex: 0, count: snapshotCount},
        incident,
      },
    ],
    snapshotTotals,
  };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'on-target',
    async setUp(page) {
      await openSampleWorkspace(page, 'Recovery');
      await pressButton(page, /^Group: /);
      await page.getByRole('dialog').getByText('clickstream-archiver').click();
      await waitForText(page, 'On target, 6 min behind the plan');
      await waitForText(page, 'First snapshot');
    },
  },
  {
    name: 'one-snapshot',
    async setUp(page) {
      await pasteSnapshots(page, [30, formatSnapshots(LATE, 0)]);
      await openProgress(page, 'First snapshot');
    },
  },
  {
    name: 'behind',
    async setUp(page) {
      await pasteSnapshots(page, [630, formatSnapshots(LATE, 0, 300, 600)]);
      await openProgress(page, 'First snapshot');
    },
  },
  {
    name: '500-snapshots',
    async setUp(page) {
      await page.clock.setSystemTime(formatCaptureTime(15_000));
      await openWorkspaceWithLongNames(page, buildLongIncident(500), 'Recovery');
      await openProgress(page, 'Of a peak of 7.2M');
    },
  },
  {
    name: 'target-passed',
    async setUp(page) {
      const times = Array.from({length: 30}, (_, index) => 140 * (index + 1));
      await pasteSnapshots(
        page,
        [90, formatSnapshots(LATE, 0, 60)],
        [4_230, formatSnapshots(LATE, ...times)],
      );
      await openProgress(page, /target has passed/);
    },
  },
  {
    name: 'recovered',
    async setUp(page) {
      const caughtUp = {...DRAINING, consumeRate: 100 + DRAINING.lag / 3_200};
      await pasteSnapshots(
        page,
        [90, formatSnapshots([DRAINING], 0, 60)],
        [3_230, formatSnapshots([caughtUp], 3_200)],
      );
      await openProgress(page, /^Recovered by/);
    },
  },
  {
    name: 'change-target',
    async setUp(page) {
      await pasteSnapshots(page, [90, formatSnapshots(LATE, 0, 60)]);
      await openProgress(page, 'First snapshot');
      await pressButton(page, /^Target /);
      await waitForText(page, 'Caught up by');
    },
  },
  {name: 'skip', setUp: openSkip},
  {
    name: 'skip-blocking-message',
    async setUp(page) {
      await pasteSnapshots(page, [
        150,
        formatSnapshots([DRAINING, {member: 2, lag: 90_000, produceRate: 100}], 0, 120),
      ]);
      await pressButton(page, 'Skip the blocking message');
      await enterText(page, 'Offset of the blocking message', '1000003');
      await waitForText(page, 'Messages lost');
    },
  },
  {
    name: 'skip-decision',
    async setUp(page) {
      await openSkip(page);
      await pressButton(page, 'Propose and log decision');
      await waitForText(page, 'Skipped messages');
    },
  },
];
