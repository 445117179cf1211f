import {parseLines} from '../../../test/support/kafkaSamples';
import {resolveTopicConflicts} from './topicConflicts';

function formatHeader(name, topicId, partitionCount) {
  return `Topic: ${name} ${topicId ? `TopicId: ${topicId}` : ''} PartitionCount: ${partitionCount} ReplicationFactor: 3 Configs:`;
}

function formatCommand(hostName) {
  return `$ kafka-topics.sh --bootstrap-server ${hostName}:9092 --describe`;
}

test('two topic ids conflict although the partition count rises', () => {
  const parsed = parseLines(formatHeader('orders', 'a', 3), formatHeader('orders', 'b', 48));

  expect(parsed).toMatchObject({topics: [], topicConflicts: [{cause: 'topicId'}]});
});

test('the topics of two clusters share one question', () => {
  const headers = [formatHeader('orders', null, 3), formatHeader('returns', null, 3)];

  const parsed = parseLines(
    formatCommand('kafka.eu'),
    ...headers,
    formatCommand('kafka.us'),
    ...headers,
  );

  expect(parsed.topicConflicts).toMatchObject([
    {options: [{label: 'Cluster kafka.eu'}, {label: 'Cluster kafka.us'}]},
  ]);
});

test.each([
  ['two brokers of one cluster', 'kafka-1.eu', 'kafka-2.eu', null],
  ['two addresses with one topic id', 'kafka.eu', 'kafka.internal', 'a'],
])('%s do not conflict', (_description, firstHost, secondHost, topicId) => {
  const {topics} = parseLines(
    formatCommand(firstHost),
    formatHeader('orders', topicId, 3),
    formatCommand(secondHost),
    formatHeader('orders', topicId, 6),
  );

  expect(topics).toMatchObject([{partitions: 6}]);
});

test("the chosen description keeps another tool's fields", () => {
  const parsed = parseLines(
    formatHeader('orders', 'a', 48),
    formatHeader('orders', 'b', 3),
    "Configs for topic 'orders' are retention.ms=3600000",
  );

  expect(resolveTopicConflicts(parsed, {0: 0})).toMatchObject({
    topics: [{partitions: 48, retentionHours: 1}],
    topicConflicts: [],
  });
});
