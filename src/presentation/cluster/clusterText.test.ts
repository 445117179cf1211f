import {buildTopic, TEST_TIMESTAMP} from '../../../test/support/builders';
import {
  analyzeTestCluster,
  buildCluster,
  buildPlacement,
  buildSizes,
} from '../../../test/support/clusterBuilders';
import {buildTraffic} from '../../../test/support/trafficBuilders';
import {simulateFailures} from '../../domain/cluster/failures';
import {createBroker} from '../../domain/schemas';
import {runTask} from '../../tasks/runTask';
import {hasGap, listDiskCaveats, listGrowthCaveats} from './caveats';
import {describeCluster} from './clusterText';
import {describeSizeBasis} from './diskText';
import {describeStoppedTopics} from './failureText';
import {describeRelief, describeRetentionCost} from './retentionText';

const NOW = new Date(TEST_TIMESTAMP);
const TOPIC = buildTopic({
  partitions: 1,
  minInSyncReplicas: 2,
  retentionHours: 24,
  traffic: buildTraffic({bytesIn: 1e6}),
});
const UNKNOWN_TOPIC = buildTopic({id: 'topic-2', peakMBps: null});
const CLUSTER = buildCluster(['a', 'b', 'c'], {diskBytes: 1e12, networkMBps: 500});

function analyzeHealthyCluster(overrides = {}) {
  return analyzeTestCluster({
    cluster: CLUSTER,
    topics: [TOPIC],
    groupCount: 1,
    placements: [buildPlacement({replicas: [[1, 2, 3]], partitionSizes: [80e9]})],
    ...overrides,
  });
}

function getWorstFailureTone(analysis) {
  return describeStoppedTopics(runTask(simulateFailures(analysis))[0], analysis).tone;
}

test('is green when every topic and broker is covered', () => {
  const analysis = analyzeHealthyCluster();

  expect([describeCluster(analysis, NOW).tone, getWorstFailureTone(analysis)]).toEqual([
    'low',
    'low',
  ]);
});

describe.each([
  ['a topic without a size', {topics: [TOPIC, UNKNOWN_TOPIC]}, '1 topic without a size'],
  ['a topic without a rate', {topics: [{...TOPIC, traffic: null}]}, '1 topic without a mean rate'],
  [
    'a topic without a replication factor',
    {topics: [TOPIC, {...UNKNOWN_TOPIC, replicationFactor: null}]},
    '1 topic without a replication factor',
  ],
  [
    'brokers without a disk size',
    {
      cluster: {
        ...CLUSTER,
        diskBytes: null,
        brokers: [1, 2, 3].map(id => createBroker({id, diskBytes: id === 1 ? 1e12 : null})),
      },
    },
    '2 brokers without a disk size',
  ],
])('with %s', (_gap, overrides, expectedText) => {
  const analysis = analyzeHealthyCluster(overrides);

  test('the disk verdict is not green', () => {
    expect(describeCluster(analysis, NOW).tone).toBeUndefined();
  });

  test('the disk figures say how many they omit', () => {
    expect(listDiskCaveats(analysis)).toContainEqual({
      text: expect.stringContaining(expectedText),
      isGap: true,
    });
  });

  test('the broker count is incomplete', () => {
    expect(hasGap(listGrowthCaveats(analysis))).toBe(true);
  });
});

test.each([
  ['a topic without placement', {topics: [TOPIC, {...UNKNOWN_TOPIC, minInSyncReplicas: 2}]}],
  ['an unknown min.insync.replicas', {topics: [{...TOPIC, minInSyncReplicas: null}]}],
  ['no topics', {topics: [], placements: []}],
  ['a broker without a rack', {cluster: buildCluster(['a', 'b', null])}],
])('a harmless failure is not green with %s', (_gap, overrides) => {
  expect(getWorstFailureTone(analyzeHealthyCluster(overrides))).toBeUndefined();
});

test('the broker count is complete when every topic and broker is covered', () => {
  expect(hasGap(listGrowthCaveats(analyzeHealthyCluster()))).toBe(false);
});

test.each([
  ['a topic whose consumers are unknown', {groupCount: 0}],
  [
    'a fenced broker',
    {cluster: {...CLUSTER, brokers: [1, 2, 3].map(id => createBroker({id, isFenced: id === 3}))}},
  ],
])('the broker count is incomplete with %s', (_gap, overrides) => {
  expect(hasGap(listGrowthCaveats(analyzeHealthyCluster(overrides)))).toBe(true);
});

test('calls the disk usage partly estimated when a replica is not measured', () => {
  const placements = [buildPlacement({replicas: [[1, 2, 3]], sizes: buildSizes([[1]], [80e9])})];

  expect(describeSizeBasis(analyzeHealthyCluster({placements}))).toBe('partly estimated');
});

test('is not green while a broker exceeds its network limit', () => {
  const analysis = analyzeHealthyCluster({cluster: {...CLUSTER, networkMBps: 100}});

  expect(describeCluster(analysis, NOW)).toEqual({
    sentence: '1 broker is over the network limit',
    tone: 'high',
  });
});

test('says that a disk may be full once its date has passed', () => {
  const analysis = analyzeHealthyCluster({topics: [{...TOPIC, retentionHours: -1}]});

  expect(describeCluster(analysis, new Date('2027-03-01')).sentence).toBe(
    'Broker 1 may be full now',
  );
});

test('costs 10 more hours of 1 MB/s on 3 replicas at 108 GB', () => {
  const workload = {topics: [{topic: TOPIC, retention: {hours: 24, bytes: null}}]};
  const plan = {retentionLimits: new Map([[TOPIC.id, {hours: 34, bytes: null}]])};

  expect(describeRetentionCost(workload, plan)).toBe('about 108 GB more disk');
});

test.each([
  [700e9, 'disk settles at 70%'],
  [1_200e9, 'disk still fills later'],
])('a relief with a steady size of %d bytes on 1 TB says "%s"', (steadyBytes, expectedText) => {
  const [load] = analyzeHealthyCluster().brokers;
  const brokerEffect = {load, usedBytes: 40e9, steadyBytes};

  expect(describeRelief({currentHours: 168, effect: null, brokerEffect})).toContain(expectedText);
});
