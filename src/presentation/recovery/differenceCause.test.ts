import {buildEstimate, indexByPartition} from '../../../test/support/recoveryBuilders';
import {findDifferenceCause} from './differenceCause';

test('returns null when the estimates agree', () => {
  expect(findDifferenceCause(buildEstimate())).toBeNull();
});

test.each([
  ['an uneven assignment', {consumers: 5}, {}, '3 of 5 consumers hold 2 partitions each.'],
  [
    'one overloaded consumer',
    {consumers: 7, produceRate: 3_000},
    {},
    '1 of 7 consumers holds 2 partitions.',
  ],
  [
    'added partitions',
    {consumers: 16},
    {proposedPartitions: 16},
    'The backlog stays in the 8 old partitions.',
  ],
  [
    'skewed lag',
    {partitionLags: indexByPartition([2_900_000, ...Array(7).fill(100_000)])},
    {},
    'Partition 0 has 80.6% of the lag.',
  ],
  [
    'skewed lag on adjacent partitions',
    {partitionLags: indexByPartition([1, 1, 7, 7, 1, 1, 1, 1])},
    {},
    'Partitions 2–3, on one consumer, have 70% of the lag.',
  ],
  [
    'a hot partition',
    {partitionProduceRates: indexByPartition([...Array(7).fill(100), 300])},
    {},
    'Partition 7 has 30% of the produce rate.',
  ],
])('explains %s', (_, group, topic, expectedSentence) => {
  expect(findDifferenceCause(buildEstimate(group, topic)).sentence).toBe(expectedSentence);
});

test('finds no skew among 48 partitions whose lags differ by 4%', () => {
  const partitionLags = indexByPartition([104, ...Array(47).fill(100)]);

  expect(
    findDifferenceCause(buildEstimate({consumers: 48, partitionLags}, {partitions: 48})),
  ).toBeNull();
});
