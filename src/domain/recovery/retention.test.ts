import {
  buildAssignmentSnapshot,
  buildEstimate,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {calculateLagSeconds} from './retention';

const HOUR = 3_600;
const STALLED_SNAPSHOT = buildAssignmentSnapshot([], {stalledPartitions: [1]});

/** Consume rate 2,000, produce rate 3,000 and 6 hours of retention. */
function estimateRetention(groupOverrides = {}, topicOverrides = {}) {
  return buildEstimate(
    {produceRate: 3_000, ...groupOverrides},
    {retentionHours: 6, ...topicOverrides},
  ).retention;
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

test('reports the peak age when a longer retention avoids the deadline', () => {
  const retention = estimateRetention({lag: 57_600_000, proposedProduceRate: 1_000});

  expect(retention.peakAgeSeconds).toBeCloseTo(8 * HOUR);
});

test('reports no peak age while lag grows', () => {
  expect(estimateRetention().peakAgeSeconds).toBeNull();
});

test('gives 0 when the lag in time already exceeds retention', () => {
  expect(estimateRetention({consumers: 8, lag: 90_000_000}).deadlineSeconds).toBe(0);
});

test('takes the earliest deadline among consumers', () => {
  const partitionLags = indexByPartition([0, 0, 0, 0, 0, 0, 0, 14_400_000]);

  expect(estimateRetention({lag: 14_400_000, partitionLags}).deadlineSeconds).toBeCloseTo(2 * HOUR);
});

test('ages by one second per second without consumers', () => {
  expect(estimateRetention({consumers: 0}).deadlineSeconds).toBeCloseTo(6 * HOUR - 1_200);
});

test('ages a stalled partition by one second per second while the other partitions drain', () => {
  const retention = estimateRetention({
    produceRate: 1_000,
    lag: 18_000_000,
    snapshot: STALLED_SNAPSHOT,
  });

  expect(retention).toEqual({deadlineSeconds: HOUR, peakAgeSeconds: null});
});

test.each([
  [
    'a stalled partition with a produce rate of 0',
    {produceRate: 0, snapshot: STALLED_SNAPSHOT},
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

test('calculateLagSeconds returns null for a produce rate of 0', () => {
  expect(calculateLagSeconds(1_000, 0)).toBeNull();
});
