import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildChange, buildLookup} from '../../../test/support/decisionBuilders';
import {createSubscription} from '../schemas';
import {listChanges, listEntityChanges, listUpstreamChanges} from './entityChanges';

test('lists each proposed field of a topic', () => {
  const topic = buildTopic({
    proposedPartitions: 12,
    proposedReplicationFactor: 4,
    proposedRetentionHours: 72,
    proposedRetentionBytes: 1e9,
  });

  expect(listChanges('topic', topic)).toEqual([
    buildChange('partitions', 8, 12),
    buildChange('replicationFactor', 3, 4),
    buildChange('retentionHours', 168, 72),
    buildChange('retentionBytes', null, 1e9),
  ]);
});

test('lists each proposed field of a group', () => {
  const group = buildGroup({
    proposedConsumers: 8,
    proposedAssignor: 'sticky',
    proposedPerConsumerRate: 600,
    proposedProduceRate: 0,
  });

  expect(listChanges('group', group)).toEqual([
    buildChange('consumers', 4, 8),
    buildChange('assignor', 'range', 'sticky'),
    buildChange('perConsumerRate', 500, 600),
    buildChange('produceRate', 1_000, 0),
  ]);
});

test('divides a throttle between topics by their rates', () => {
  const subscriptions = [
    createSubscription({topicName: 'orders', produceRate: 3_000}),
    createSubscription({topicName: 'returns', produceRate: 1_000}),
  ];

  const [change] = listChanges('group', {
    ...buildGroup({proposedProduceRate: 2_000}),
    subscriptions,
  });

  expect(change.topicValues).toMatchObject([{proposedValue: 1_500}, {proposedValue: 500}]);
});

test('omits a proposed value that equals the current value', () => {
  expect(listChanges('topic', buildTopic({proposedPartitions: 8}))).toEqual([]);
});

test("a topic's partition increase is upstream of its group, and its replication is not", () => {
  const lookup = buildLookup({topic: {proposedPartitions: 16, proposedReplicationFactor: 4}});

  expect(listUpstreamChanges({entityType: 'group', entityId: 'group-1'}, lookup)).toEqual([
    buildChange('partitions', 8, 16),
  ]);
});

test.each(['topic', 'group', 'cluster'])('lists no changes for a deleted %s', entityType => {
  expect(listEntityChanges({entityType, entityId: 'deleted'}, buildLookup())).toEqual([]);
});
