import {
  buildMeasuredGroup,
  estimateImportedGroup,
} from '../../../../test/support/mergeSnapshotText';
import {describeConsumer} from './consumerText';

/** A constant lag of 46 s of traffic. */
const SMALL_LAG = {lag: 4_600, produceRate: 100, consumeRate: 100};

function listResults(partitions, intervalSeconds = 60) {
  const estimate = estimateImportedGroup(buildMeasuredGroup(partitions, intervalSeconds));
  return estimate.loads.map(load => describeConsumer(load, estimate).result);
}

test.each([
  ['stayed', 100],
  ['fell', 110],
])('a small lag that %s in 60 s has no trend, as in the verdict', (_description, consumeRate) => {
  expect(listResults([{...SMALL_LAG, consumeRate}])).toEqual(['Small lag']);
});

test('a small lag has no trend beside a member that drains a backlog', () => {
  // 96,000 remain, at a net rate of 400 msgs/s.
  const backlog = {member: 2, lag: 120_000, produceRate: 100, consumeRate: 500};

  expect(listResults([SMALL_LAG, backlog])).toEqual(['Small lag', '4 min']);
});

test('a member with 2 s of lag keeps up beside one with a small lag', () => {
  expect(listResults([SMALL_LAG, {...SMALL_LAG, member: 2, lag: 200}])).toEqual([
    'Small lag',
    'Keeps up',
  ]);
});

test('a small lag that stayed for 30 min keeps up', () => {
  expect(listResults([SMALL_LAG], 1_800)).toEqual(['Keeps up']);
});

test('a member whose rate is not confirmed is not green', () => {
  // It drains in 35 min at 500 msgs/s, and never at the 58% of that which 70 s allow.
  const partition = {lag: 434_000, produceRate: 300, consumeRate: 500};
  const estimate = estimateImportedGroup(buildMeasuredGroup([partition], 70));

  expect(describeConsumer(estimate.loads[0], estimate)).toMatchObject({
    result: '35 min',
    tone: 'medium',
  });
});
