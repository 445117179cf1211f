import {
  buildAssignmentSnapshot,
  buildEstimate,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {buildIncidentSummary} from './incidentSummary';

const LOCAL_TIME = new Date(2027, 0, 9, 3, 0);
const SNAPSHOT = buildAssignmentSnapshot(['a', 'a', 'b', 'b', 'c', 'c', 'd', 'd'], {
  capturedAt: new Date(2027, 0, 9, 2, 48).toISOString(),
});

function listSummaryLines(groupOverrides, topicOverrides) {
  const estimate = buildEstimate(groupOverrides, topicOverrides);
  const currentEstimate = estimateRecovery(estimate.workload, estimate.workload.currentPlan);
  const queries = {listTopicGroups: () => []};
  return buildIncidentSummary({estimate, currentEstimate, queries}, LOCAL_TIME).split('\n');
}

test('summarizes a plan in six lines', () => {
  expect(listSummaryLines({lag: 4_500_000, proposedConsumers: 8})).toEqual([
    expect.stringMatching(/^billing-sync on orders\.v1, 9 Jan 03:00 UTC[+-]/),
    'Lag 4,500,000 msgs · Target 60 min',
    'Now: Drains in 75 min. Misses the target by 15 min. Caught up at 04:15.',
    'Plan: Consumers 4 → 8',
    'With the plan: Drains in 25 min. This plan would meet the target. Caught up at 03:25.',
    expect.stringContaining(SHORT_DISCLAIMER),
  ]);
});

test.each([
  [
    'the time of the slowest consumer',
    {consumers: 5},
    'Now: Drains in 60 min. Meets the target. Caught up at 04:00.',
  ],
  [
    'a lag that never drains',
    {produceRate: 3_000},
    'Now: Never drains. Lag grows by 1,000 msgs/s. Unread data expires in 20 d 23 h.',
  ],
  [
    'a warning',
    {consumers: 12},
    'Now: Drains in 20 min. Meets the target. Caught up at 03:20. 4 idle consumers.',
  ],
  [
    'no drain time for a lag of 0 with an unknown partition',
    {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])},
    'Now: Unknown lag on 1 partition. It may miss the target.',
  ],
  [
    'the age of a measured lag',
    {snapshots: [SNAPSHOT]},
    'Lag 3,600,000 msgs · measured 12 min ago · Target 60 min',
  ],
  [
    'an edited lag without the age of the snapshot',
    {snapshots: [SNAPSHOT], lag: 500},
    'Lag 500 msgs · Target 60 min',
  ],
])('states %s', (_description, group, expectedLine) => {
  expect(listSummaryLines(group)).toContain(expectedLine);
});

test('counts the time of catching up from the snapshot', () => {
  expect(listSummaryLines({snapshots: [SNAPSHOT]})[2]).toContain('Caught up at 03:48.');
});

test('counts the expiry from the snapshot, also beside a plan that avoids it', () => {
  const group = {snapshots: [SNAPSHOT], produceRate: 3_000, proposedConsumers: 8};

  expect(listSummaryLines(group, {retentionHours: 6})[2]).toContain('expires in 16 h 48 min.');
});

test('states that added partitions cannot be undone', () => {
  expect(listSummaryLines({}, {proposedPartitions: 16})).toContain(
    'Note: Adding partitions moves 50% of keys. It cannot be undone.',
  );
});
