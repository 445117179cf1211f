import {buildAssumptions, buildGroup, buildTopic} from '../../../test/support/builders';
import {summarizeRecovery} from '../recovery/summarizeRecovery';
import {createEntityLookup} from '../workspace/workspaceData';
import {calculateGroupRisk, calculateTopicRisk, getRiskBand} from './risk';

function scoreTopic(overrides, scenario = 'review') {
  return calculateTopicRisk(buildTopic(overrides), buildAssumptions(), scenario).score;
}

function scoreGroup(overrides) {
  const group = buildGroup(overrides);
  const lookup = createEntityLookup({topics: [buildTopic()], groups: []});
  return calculateGroupRisk(
    summarizeRecovery(group, lookup, buildAssumptions(), 'current'),
    group.owner,
  ).score;
}

test.each([
  [0, 'low'],
  [24, 'low'],
  [25, 'medium'],
  [49, 'medium'],
  [50, 'high'],
  [74, 'high'],
  [75, 'critical'],
  [100, 'critical'],
])('a score of %d is %s', (score, expectedBand) => {
  expect(getRiskBand(score)).toBe(expectedBand);
});

describe('topic score', () => {
  test.each([
    ['no risk factor', 0, {}],
    ['too few partitions', 40, {partitions: 7}],
    ['too few replicas', 20, {replicationFactor: 2}],
    ['a proposed decrease', 15, {partitions: 12, proposedPartitions: 4}],
    ['no owner', 10, {owner: ' '}],
    [
      'every risk factor',
      85,
      {partitions: 6, proposedPartitions: 4, replicationFactor: 1, owner: ''},
    ],
    [
      'an unknown peak and replication factor',
      0,
      {partitions: 1, peakMBps: null, replicationFactor: null},
    ],
  ])('with %s is %d', (_description, expectedScore, overrides) => {
    expect(scoreTopic(overrides)).toBe(expectedScore);
  });

  test('ignores a proposed increase in Review', () => {
    expect(scoreTopic({partitions: 6, proposedPartitions: 8})).toBe(40);
  });

  test('ignores a proposed decrease in the current scenario', () => {
    expect(scoreTopic({partitions: 12, proposedPartitions: 8}, 'current')).toBe(0);
  });

  test('applies proposals in the proposed scenario', () => {
    expect(
      scoreTopic(
        {partitions: 6, proposedPartitions: 8, replicationFactor: 2, proposedReplicationFactor: 3},
        'proposed',
      ),
    ).toBe(0);
  });
});

describe('group score', () => {
  test.each([
    ['a drain time equal to the target', 0, {lag: 3_600_000}],
    ['a drain time over the target', 30, {lag: 3_600_001}],
    ['a negative net rate', 80, {produceRate: 3_000}],
    ['a net rate of 0', 80, {produceRate: 2_000}],
    ['totals whose slowest consumer is late', 0, {consumers: 7, lag: 7_200_000}],
    ['partition lags whose slowest consumer is late', 30, {partitionLags: {0: 3_600_000}}],
    ['idle consumers', 10, {consumers: 12}],
    ['no owner', 10, {owner: ''}],
    ['every risk factor', 100, {consumers: 12, produceRate: 5_000, owner: ''}],
    ['an unknown rate per consumer', 0, {perConsumerRate: null}],
    ['a proposal that would meet the target', 30, {lag: 7_200_000, proposedConsumers: 8}],
  ])('with %s is %d', (_description, expectedScore, overrides) => {
    expect(scoreGroup(overrides)).toBe(expectedScore);
  });

  test('gives every consumer of an unlinked group a partition', () => {
    expect(scoreGroup({topicId: null, consumers: 12, produceRate: 5_000})).toBe(0);
  });
});
