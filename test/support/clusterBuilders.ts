import {analyzeCluster} from '../../src/domain/cluster/analyzeCluster';
import {createTopicSummarizer} from '../../src/domain/cluster/health';
import {createBroker, createCluster, createPlacement} from '../../src/domain/schemas';
import {runTask} from '../../src/tasks/runTask';
import {buildAssumptions, buildTopic, TEST_TIMESTAMP} from './builders';

/** Returns a cluster of brokers 1, 2, and so on, with one broker for each entry of `racks`. */
export function buildCluster(racks = ['a', 'b', 'c'], overrides = {}) {
  return createCluster({
    brokers: racks.map((rack, index) => createBroker({id: index + 1, rack})),
    ...overrides,
  });
}

/** Returns sizes in which every replica of partition `index` has `partitionSizes[index]` bytes. */
export function buildSizes(replicas, partitionSizes, overrides = {}) {
  return {
    measuredAt: TEST_TIMESTAMP,
    brokerIds: replicas,
    byteCounts: replicas.map((brokerIds, index) => brokerIds.map(() => partitionSizes[index])),
    baseline: null,
    ...overrides,
  };
}

/** Returns a placement in which every replica is in sync and every preferred leader leads. */
export function buildPlacement({
  topicId = 'topic-1',
  replicas,
  partitionSizes = null,
  ...overrides
}) {
  return createPlacement(topicId, {
    describedAt: TEST_TIMESTAMP,
    replicas,
    leaders: replicas.map(brokerIds => brokerIds[0]),
    inSyncReplicas: replicas,
    sizes: partitionSizes && buildSizes(replicas, partitionSizes),
    ...overrides,
  });
}

export function buildClusterModel({
  cluster = buildCluster(),
  topics = [buildTopic()],
  placements = [],
  groupCount = 0,
  assumptions = {},
} = {}) {
  return {
    cluster,
    assumptions: buildAssumptions(assumptions),
    topics,
    placements: new Map(placements.map(placement => [placement.entityId, placement])),
    groupCounts: new Map(groupCount === 0 ? [] : topics.map(topic => [topic.id, groupCount])),
  };
}

export function analyzeTestCluster(fields) {
  return runTask(analyzeCluster(buildClusterModel(fields)));
}

/** Returns a topic with the factor that Kafka reports for `replicas`, and their placement summary. */
export function buildTopicWithReplicas(replicas, overrides = {}) {
  return createTopicSummarizer([])(
    buildTopic({partitions: replicas.length, replicationFactor: replicas[0].length, ...overrides}),
    buildPlacement({replicas}),
  );
}
