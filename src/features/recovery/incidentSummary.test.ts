import {buildGroup} from '../../../test/support/builders';
import {
  buildAssignmentSnapshot,
  buildEstimate,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {buildIncidentSummary} from './incidentSummary';

const LOCAL_TIME = new Date(2027, 0, 9, 3, 0);
const SNAPSHOT = buildAssignmentSnapshot(['a', 'a', 'b', 'b', 'c', 'c', 'd', 'd'], {
  capturedAt: new Date(2027, 0, 9, 2, 48).toISOString(),
});

function listSummaryLines(groupOverrides) {
  return buildIncidentSummary({
    group: buildGroup(groupOverrides),
    estimate: buildEstimate(groupOverrides),
    currentEstimate: buildEstimate({...groupOverrides, proposedConsumers: null}),
    recoveryTargetMinutes: 60,
    now: LOCAL_TIME,
  }).split('\n');
}

test('summarizes a plan in six lines', () => {
  expect(listSummaryLines({lag: 4_500_000, proposedConsumers: 8})).toEqual([
    expect.stringMatching(/^billing-sync on orders\.v1, 9 Jan 03:00 UTC[+-]/),
    'Lag 4,500,000 msgs · Target 60 min',
    'Now: Misses the target by 15 min (drains in 75 min, caught up at 04:15)',
    'Plan: Consumers 4 → 8',
    'With the plan: Meets the target (drains in 25 min, caught up at 03:25)',
    expect.stringContaining(SHORT_DISCLAIMER),
  ]);
});

test.each([
  [
    'the time of the slowest consumer',
    {consumers: 5},
    'Now: Meets the target (drains in 60 min, caught up at 04:00)',
  ],
  [
    'a lag that never drains',
    {produceRate: 3_000},
    'Now: Lag grows by 1,000 msgs/s (never drains)',
  ],
  ['a warning', {consumers: 12}, 'Note: 4 idle consumers'],
  [
    'no drain time for a lag of 0 with an unknown partition',
    {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])},
    'Now: No known lag',
  ],
  [
    'the age of a measured lag',
    {snapshot: SNAPSHOT},
    'Lag 3,600,000 · Measured 12 min ago · Target 60 min',
  ],
  [
    'an edited lag without the age of the snapshot',
    {snapshot: SNAPSHOT, lag: 500},
    'Lag 500 msgs · Target 60 min',
  ],
])('states %s', (_description, group, expectedLine) => {
  expect(listSummaryLines(group)).toContain(expectedLine);
});
