import {createCluster, createTopic} from '../schemas';
import {inferPlatform, resolvePlatform} from './platform';

function buildManagedTopic(operator) {
  return createTopic({
    id: 't1',
    workspaceId: 'w1',
    name: 'orders',
    partitions: 3,
    topicResource: {operator, name: 'orders', namespace: 'kafka', isManaged: true},
  });
}

test.each([
  [[], 'kafka'],
  [['topicsDescribe', 'groupsCsv'], 'kafka'],
  [['topicsCsv', 'rpkGroupDescribe'], 'redpanda'],
  [['topicsDescribe', 'cloudWatchMetrics'], 'msk'],
  [['rpkTopicList', 'confluentMetrics'], 'confluentCloud'],
])('infers the platform of the imports %j as %s', (kinds, expectedPlatform) => {
  expect(inferPlatform({topics: [], imports: kinds.map(kind => ({kind}))})).toBe(expectedPlatform);
});

test.each([
  ['strimzi', 'strimzi'],
  ['koperator', 'kafka'],
])('infers the platform of a KafkaTopic with operator %s as %s', (operator, expectedPlatform) => {
  expect(inferPlatform({topics: [buildManagedTopic(operator)], imports: []})).toBe(
    expectedPlatform,
  );
});

test('prefers the platform that the user set', () => {
  const clusters = [createCluster({platform: 'msk'})];

  expect(resolvePlatform({clusters, topics: [], imports: [{kind: 'rpkTopicList'}]})).toBe('msk');
});
