import {
  buildAssignmentSnapshot,
  buildEstimate,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {describePartitions} from '../../presentation/recovery/partitionText';
import {listConsumerAssignments} from './consumerAssignments';

function listPartitionTexts(estimate) {
  return listConsumerAssignments(estimate).map(({partitions}) => describePartitions(partitions));
}

test('gives each consumer consecutive partitions with the range assignor', () => {
  expect(listPartitionTexts(buildEstimate({consumers: 3}))).toEqual([
    'Partitions 0–2',
    'Partitions 3–5',
    'Partitions 6–7',
  ]);
});

test('interleaves partitions with the round-robin assignor', () => {
  expect(listPartitionTexts(buildEstimate({consumers: 3, assignor: 'roundrobin'}))).toEqual([
    'Partitions 0, 3, 6',
    'Partitions 1, 4, 7',
    'Partitions 2, 5',
  ]);
});

test('sorts the slowest consumer first', () => {
  const estimate = buildEstimate({partitionLags: indexByPartition([1, 1, 2, 2, 9, 9, 1, 1])});

  expect(listConsumerAssignments(estimate).map(row => row.consumerIndex)).toEqual([2, 1, 0, 3]);
});

test('names the members of an observed assignment', () => {
  const snapshot = buildAssignmentSnapshot(['a', 'b', 'c', 'd', 'b', 'b', 'c', 'd']);

  const [slowest] = listConsumerAssignments(buildEstimate({snapshot}));

  expect(slowest).toMatchObject({memberId: 'b', partitions: [1, 4, 5]});
});

test('omits idle consumers', () => {
  expect(listConsumerAssignments(buildEstimate({consumers: 12}))).toHaveLength(8);
});

test('truncates the partition list of a consumer with 250 partitions', () => {
  const [text] = listPartitionTexts(buildEstimate({assignor: 'roundrobin'}, {partitions: 1_000}));

  expect(text).toBe('Partitions 0, 4, 8, 12, 16, 20 and 244 more');
});
