import type {Page} from '@playwright/test';
import {buildSubscription} from '../../test/support/builders';
import {formatSnapshotAt} from '../../test/support/mergeSnapshotText';
import {buildAssignmentSnapshot, indexByPartition} from '../../test/support/recoveryBuilders';
import {buildTraffic, buildTrafficSummary} from '../../test/support/trafficBuilders';
import {
  formatSnapshots,
  openIncident,
  openRecovery,
  openSampleIncident,
} from '../support/recoveryScenarios';
import type {Scenario} from '../support/scenario';

const DRAINING = {lag: 120_000, produceRate: 100, consumeRate: 500};

/** Opens Recovery at `time` UTC, on a topic with 3,000 msgs/s from 08:00 to 20:00 and 1,000 otherwise. */
async function openRecoveryWithCurve(page: Page, time: string, group = {}) {
  const capturedAt = `2027-01-09T${time}:00.000Z`;
  await page.clock.setSystemTime(capturedAt);
  await openRecovery(
    page,
    {snapshots: [buildAssignmentSnapshot([...'aabbccdd'], {capturedAt})], ...group},
    {traffic: buildTraffic({messagesIn: buildTrafficSummary()})},
  );
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'one-snapshot',
    setUp: page =>
      openIncident(page, formatSnapshotAt(0, [DRAINING, {lag: 40_000}, {lag: 90_000}])),
  },
  {
    name: 'keeping-up',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [12, 40, 25, 31].map((lag, member) => ({member, lag, produceRate: 80, consumeRate: 80})),
        ),
      ),
  },
  {
    name: 'no-known-lag',
    setUp: page =>
      openRecovery(page, {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])}),
  },
  {name: 'meets-target', setUp: page => openRecovery(page)},
  {name: 'misses-target', setUp: page => openRecovery(page, {consumers: 3})},
  {
    name: 'plan-misses-target',
    setUp: page => openRecovery(page, {consumers: 2, proposedConsumers: 3}),
  },
  {name: 'never-drains', setUp: page => openRecovery(page, {produceRate: 3_000})},
  {
    name: 'data-expires',
    setUp: page => openRecovery(page, {consumers: 8, lag: 9e6}, {retentionHours: 2}),
  },
  {
    name: 'unknown-capacity',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [1, 2].map(member => ({member, lag: 10, produceRate: 80, consumeRate: 80})),
        ),
        {group: {proposedConsumers: 1}},
      ),
  },
  {
    name: 'unknown-deadline',
    setUp: page => openRecovery(page, {consumers: 8}, {retentionBytes: 1e10, peakMBps: null}),
  },
  {
    name: 'unlinked-topic',
    setUp: page =>
      openRecovery(page, {
        subscriptions: [
          buildSubscription({lag: 900_000}),
          buildSubscription({
            topicId: null,
            topicName: 'payments.refunds.requested.eu-west-1.v1',
            lag: 9_000,
            produceRate: 50,
          }),
        ],
      }),
  },
  {
    name: 'depends-on-curve',
    setUp: page => openRecoveryWithCurve(page, '19:50', {perConsumerRate: 875, produceRate: 3_000}),
  },
  {name: 'falls-behind-again', setUp: page => openRecoveryWithCurve(page, '06:00')},
  {
    name: 'range',
    setUp: page =>
      openSampleIncident(page, 'skewed', {
        group: {proposedAssignor: 'sticky', proposedConsumers: 4},
      }),
  },
  {
    name: 'slow-member',
    setUp: page => openSampleIncident(page, 'slow-member', {topic: {retentionHours: -1}}),
  },
  {
    name: 'stalled',
    setUp: page =>
      openSampleIncident(page, 'stall-others-caught-up', {
        topic: {retentionBytes: 1e9, messageSizeBytes: 2_000},
      }),
  },
  {
    name: 'possibly-stalled',
    setUp: page => openIncident(page, formatSnapshots([DRAINING, {...DRAINING, consumeRate: 0}])),
  },
  {
    name: 'unconfirmed-rate',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [1, 2, 3].map(member => ({member, lag: 420_000, produceRate: 300, consumeRate: 500})),
          70,
        ),
      ),
  },
  {
    name: 'possible-reset',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots([
          {lag: 900_000, produceRate: 200, consumeRate: 1_900},
          {lag: 900_000, produceRate: 200, consumeRate: 250},
        ]),
      ),
  },
  {
    name: 'compacted-backlog',
    setUp: page =>
      openIncident(page, formatSnapshots([{...DRAINING, lag: 600_000}]), {
        topic: {cleanupPolicy: 'compact'},
      }),
  },
  {
    name: 'too-early',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [1, 2].map(member => ({member, lag: 900, produceRate: 100, consumeRate: 50})),
        ),
      ),
  },
  {
    name: 'small-lag',
    setUp: page =>
      openIncident(page, formatSnapshots([{lag: 4_600, produceRate: 100, consumeRate: 110}])),
  },
  {
    name: 'commit-jump',
    setUp: page =>
      openIncident(page, formatSnapshots([{lag: 2.4e6, produceRate: 600, consumeRate: 40_400}])),
  },
  {
    name: 'between-commits',
    setUp: page => openIncident(page, formatSnapshots([{...DRAINING, consumeRate: 0}], 40)),
  },
  {
    name: 'few-commits',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots(
          [{member: 'app-StreamThread-1', lag: 500_000, produceRate: 300, consumeRate: 400}],
          45,
        ),
      ),
  },
  {
    name: 'between-checkpoints',
    setUp: page =>
      openIncident(page, formatSnapshots([{member: null, lag: 9_000, produceRate: 100}], 120)),
  },
  {
    name: 'commits-without-members',
    setUp: page => openIncident(page, formatSnapshots([{...DRAINING, member: null}])),
  },
  {
    name: 'no-consumers',
    setUp: page =>
      openSampleIncident(page, 'retention-6h-no-members', {topic: {retentionHours: 6}}),
  },
  {
    name: 'near-retention-old-snapshot',
    setUp: page =>
      openSampleIncident(page, 'retention-1h-near', {topic: {retentionHours: 1}, ageMinutes: 50}),
  },
  {
    name: 'unread-topic',
    setUp: page =>
      openIncident(
        page,
        formatSnapshots([DRAINING, {topic: 'refunds', member: null, lag: 900, produceRate: 5}]),
      ),
  },
];
