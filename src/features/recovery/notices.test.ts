import {buildGroup} from '../../../test/support/builders';
import {
  buildAssignmentSnapshot,
  buildEstimate,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {listWarnings} from './notices';

test('warns about overloaded consumers when the total net rate is 0', () => {
  const warnings = listWarnings(buildEstimate({consumers: 5, produceRate: 2_500}), buildGroup());

  expect(warnings.map(({title}) => title)).toContain(
    'Lag grows by 375 msgs/s on overloaded consumers',
  );
});

test('names the retention that avoids the deadline', () => {
  const estimate = buildEstimate(
    {lag: 57_600_000, produceRate: 3_000, proposedProduceRate: 1_000},
    {retentionHours: 6},
  );

  expect(listWarnings(estimate, buildGroup())).toMatchObject([
    {
      title: 'Unread data expires in 2 h',
      message: 'Retention above 8 h avoids it. retention.bytes is not modelled.',
    },
  ]);
});

test('describes an unknown lag without a drain time for a group that never drains', () => {
  const partitionLags = indexByPartition([null, ...Array(7).fill(100)]);
  const estimate = buildEstimate({partitionLags, produceRate: 3_000}, {retentionHours: -1});

  expect(listWarnings(estimate, buildGroup())).toMatchObject([
    {title: 'Unknown lag on 1 partition', message: 'The real lag may be higher.'},
  ]);
});

test('names the stall as the remedy for the deadline that it causes', () => {
  const snapshot = buildAssignmentSnapshot([...'aabbccdd'], {stalledPartitions: [3]});

  expect(listWarnings(buildEstimate({snapshot}), buildGroup())).toMatchObject([
    {title: 'Partition 3 is stalled'},
    {title: 'Unread data expires in 6 d 23 h', message: expect.stringMatching(/^Fix the stall/)},
  ]);
});

test.each([
  [100, []],
  [102, ['Skewed lag']],
])('for a lag of %i among lags of 100, warns about %j', (firstLag, expectedTitles) => {
  const estimate = buildEstimate({
    partitionLags: indexByPartition([firstLag, ...Array(7).fill(100)]),
  });

  expect(listWarnings(estimate, buildGroup()).map(({title}) => title)).toEqual(expectedTitles);
});
