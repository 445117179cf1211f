import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildEstimate} from '../../../test/support/recoveryBuilders';
import {createPartitionNotice, listWarnings} from './notices';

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
      message: 'Retention above 8 h avoids it. Size limits (retention.bytes) are not modelled.',
    },
  ]);
});

test('states the share of keys that added partitions move', () => {
  expect(createPartitionNotice(buildTopic({partitions: 6}), 8, []).title).toBe(
    'Adding partitions moves 75% of keys',
  );
});
