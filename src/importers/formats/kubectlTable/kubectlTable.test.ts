import {parseLines} from '../../../../test/support/kafkaSamples';

const HEADER = 'NAME     CLUSTER   PARTITIONS   REPLICATION FACTOR   READY';

test('takes the namespace from the command', () => {
  const {topics} = parseLines('$ kubectl -n kafka get kt', HEADER, 'orders main 6 3 True');

  expect(topics[0].topicResource).toEqual({
    operator: 'strimzi',
    name: 'orders',
    namespace: 'kafka',
    isManaged: true,
  });
});

test('a blank partition count does not shift the replication factor', () => {
  const {topics} = parseLines(HEADER, 'orders   main                   3                    True');

  expect(topics).toMatchObject([{partitions: null, replicationFactor: 3}]);
});

test('a blank count in a table without alignment is a row error', () => {
  expect(parseLines(HEADER, 'orders main 3 True')).toMatchObject({
    topics: [],
    rowErrors: [{name: 'orders'}],
  });
});

test('leaves out a resource whose name has a hash', () => {
  const {topics} = parseLines(
    HEADER,
    `consumer-offsets---${'a'.repeat(40)} main 50 3 True`,
    'orders main 6 3 True',
  );

  expect(topics.map(topic => topic.name)).toEqual(['orders']);
});

test('reads only the topics among several kinds', () => {
  const parsed = parseLines(
    HEADER,
    'kafkatopic.kafka.strimzi.io/orders main 6 3 True',
    'NAME READY UP-TO-DATE AVAILABLE AGE',
    'deployment.apps/operator 1/1 1 1 3d',
  );

  expect(parsed).toMatchObject({topics: [{name: 'orders'}], rowErrors: []});
});

test("reads Confluent's columns, which put the replicas first", () => {
  const {topics} = parseLines(
    'NAME REPLICAS PARTITION STATUS CLUSTERID AGE',
    'orders 3 6 CREATED wJQw6 12s',
  );

  expect(topics).toMatchObject([
    {partitions: 6, replicationFactor: 3, topicResource: {operator: 'confluent'}},
  ]);
});

test('one name in two namespaces is a conflict', () => {
  const parsed = parseLines(
    `NAMESPACE ${HEADER}`,
    'dev orders main 1 1 True',
    'prod orders main 6 3 True',
  );

  expect(parsed.topicConflicts).toMatchObject([{cause: 'namespace'}]);
});
