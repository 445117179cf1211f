import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildChange, buildLookup} from '../../../test/support/decisionBuilders';
import {
  isChangeApplied,
  listEntityChanges,
  listGroupChanges,
  listTopicChanges,
} from './entityChanges';

test('lists each proposed field of a topic', () => {
  const topic = buildTopic({proposedPartitions: 12, proposedReplicationFactor: 4});

  expect(listTopicChanges(topic)).toEqual([
    buildChange('partitions', 8, 12),
    buildChange('replicationFactor', 3, 4),
  ]);
});

test('lists each proposed field of a group', () => {
  const group = buildGroup({
    proposedConsumers: 8,
    proposedPerConsumerRate: 600,
    proposedProduceRate: 0,
  });

  expect(listGroupChanges(group)).toEqual([
    buildChange('consumers', 4, 8),
    buildChange('perConsumerRate', 500, 600),
    buildChange('produceRate', 1_000, 0),
  ]);
});

test('omits a proposed value that equals the current value', () => {
  expect(listTopicChanges(buildTopic({proposedPartitions: 8}))).toEqual([]);
});

test("includes the topic's partition count, but not its replication, in a group's changes", () => {
  const lookup = buildLookup({topic: {proposedPartitions: 16, proposedReplicationFactor: 4}});

  expect(listEntityChanges('group', 'group-1', lookup)).toEqual([buildChange('partitions', 8, 16)]);
});

test('lists only the own changes of an unlinked group', () => {
  const lookup = buildLookup({
    topic: {proposedPartitions: 16},
    group: {topicId: null, proposedConsumers: 8},
  });

  expect(listEntityChanges('group', 'group-1', lookup)).toEqual([buildChange('consumers', 4, 8)]);
});

test.each(['topic', 'group'])('lists no changes for a deleted %s', entityType => {
  expect(listEntityChanges(entityType, 'deleted', buildLookup())).toEqual([]);
});

test.each([
  ['consumers', 4, 8, 7, false],
  ['consumers', 4, 8, 8, true],
  ['consumers', 4, 8, 10, true],
  ['consumers', 4, 8, null, false],
  ['consumers', 12, 8, 10, false],
  ['consumers', 12, 8, 8, true],
  ['consumers', null, 8, 4, false],
  ['consumers', null, 8, 10, true],
  ['produceRate', 3_000, 1_000, 3_500, false],
  ['produceRate', 3_000, 1_000, 1_000, true],
  ['produceRate', 3_000, 1_000, 900, true],
  ['produceRate', 3_000, 1_000, null, false],
  ['produceRate', null, 1_000, 3_000, false],
  ['produceRate', 1, 0.3, 0.1 + 0.2, true],
])(
  'isChangeApplied for %s from %p to %p, now %p, returns %p',
  (field, decidedValue, proposedValue, currentValue, expected) => {
    const lookup = buildLookup({group: {[field]: currentValue}});

    expect(isChangeApplied(buildChange(field, decidedValue, proposedValue), lookup)).toBe(expected);
  },
);
