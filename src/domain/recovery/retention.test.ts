import {
  buildEstimate,
  buildStalledSnapshots,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {createCluster} from '../schemas';

const HOUR = 3_600;

/** Consume rate 2,000, produce rate 3,000 and 6 hours of retention. */
function estimateRetention(groupOverrides = {}, topicOverrides = {}) {
  return buildEstimate(
    {produceRate: 3_000, ...groupOverrides},
    {retentionHours: 6, ...topicOverrides},
  ).verdict.expiry;
}

test('gives 17 hours for a lag of 3,600,000', () => {
  expect(estimateRetention().deadlineSeconds).toBeCloseTo(17 * HOUR);
});

test('gives 2 hours for a lag of 57,600,000', () => {
  expect(estimateRetention({lag: 57_600_000}).deadlineSeconds).toBeCloseTo(2 * HOUR);
});

test('ages the backlog at the current produce rate when producers are throttled', () => {
  const retention = estimateRetention({lag: 57_600_000, proposedProduceRate: 1_000});

  expect(retention.deadlineSeconds).toBeCloseTo(2 * HOUR);
});

test('applies the proposed produce rate after the backlog is read', () => {
  expect(estimateRetention({proposedProduceRate: 4_000}).deadlineSeconds).toBeCloseTo(11.5 * HOUR);
});

test('gives 0 when the lag in time already exceeds retention', () => {
  expect(estimateRetention({consumers: 8, lag: 90_000_000}).deadlineSeconds).toBe(0);
});

test('ages each partition by its own lag, not by the mean of its consumer', () => {
  // Partition 7 is 4 h old. It is read at 500 − 375 msgs/s, so it ages by 2/3 s per second.
  const partitionLags = indexByPartition([0, 0, 0, 0, 0, 0, 0, 5_400_000]);

  expect(estimateRetention({lag: 5_400_000, partitionLags}).deadlineSeconds).toBeCloseTo(3 * HOUR);
});

test('reads a partition faster once the other one of its consumer has drained', () => {
  // Partition 0 ages by 1/6 s per second for the 1,000 s that partition 1 needs, and then gets younger.
  const group = {
    consumers: 1,
    produceRate: 300,
    partitionProduceRates: indexByPartition([300, 0]),
    lag: 6_550_000,
    partitionLags: indexByPartition([6_300_000, 250_000]),
  };

  expect(estimateRetention(group, {partitions: 2})).toBeNull();
});

test('keeps 10 GB at 1 MB/s for 10,000 s, whatever the time limit', () => {
  const topic = {partitions: 1, retentionBytes: 1e10, messageSizeBytes: 1_000};

  expect(estimateRetention({consumers: 0, produceRate: 1_000, lag: 0}, topic)).toMatchObject({
    deadlineSeconds: 10_000,
    limitKind: 'size',
  });
});

test("uses the cluster's default for a topic without a retention", () => {
  const {verdict} = buildEstimate({consumers: 0}, {retentionHours: null}, [
    createCluster({defaultRetentionHours: 3}),
  ]);

  expect(verdict.expiry.deadlineSeconds).toBeCloseTo(2 * HOUR);
});

test('ages by one second per second without consumers', () => {
  expect(estimateRetention({consumers: 0}).deadlineSeconds).toBeCloseTo(6 * HOUR - 1_200);
});

test('ages a stalled partition by one second per second while the other partitions drain', () => {
  const retention = estimateRetention({
    produceRate: 1_000,
    lag: 18_000_000,
    snapshots: buildStalledSnapshots(1),
  });

  expect(retention).toMatchObject({deadlineSeconds: HOUR, partition: 1});
});

test.each([
  [
    'a stalled partition with a produce rate of 0',
    {produceRate: 0, snapshots: buildStalledSnapshots(1)},
    {},
  ],
  ['a group that drains first', {proposedProduceRate: 1_000}, {}],
  ['a constant age', {produceRate: 2_000}, {}],
  ['a produce rate of 0', {produceRate: 0, perConsumerRate: 0}, {}],
  ['a compact-only topic', {}, {cleanupPolicy: 'compact'}],
  ['unlimited retention', {}, {retentionHours: -1}],
  ['unknown retention', {}, {retentionHours: null}],
])('gives no deadline for %s', (_, group, topic) => {
  expect(estimateRetention(group, topic)).toBeNull();
});
