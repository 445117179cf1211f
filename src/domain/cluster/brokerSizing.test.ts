import fc from 'fast-check';
import {buildTopic} from '../../../test/support/builders';
import {analyzeTestCluster} from '../../../test/support/clusterBuilders';
import {buildTraffic} from '../../../test/support/trafficBuilders';
import {createCluster} from '../schemas';
import {
  calculateBrokersNeeded,
  calculateLimitUsage,
  calculateMonthlyCost,
  createSizingModel,
  findMaxGrowthPercent,
  findOversizedTopic,
} from './brokerSizing';

/** Six brokers in three racks, each with 4 TB and 300 MB/s. Segments of 1 byte add nothing. */
function analyzeExample({clusterFields = {}, topicFields = {}, assumptions = {}} = {}) {
  return analyzeTestCluster({
    cluster: createCluster({
      typedBrokerCount: 6,
      typedRackCount: 3,
      diskBytes: 4e12,
      networkMBps: 300,
      ...clusterFields,
    }),
    topics: [
      buildTopic({
        partitions: 24,
        peakMBps: 120,
        traffic: buildTraffic({bytesIn: 60e6}),
        retentionHours: 24,
        segmentBytes: 1,
        ...topicFields,
      }),
    ],
    groupCount: 2,
    assumptions,
  });
}

function createExample(overrides) {
  return createSizingModel(analyzeExample(overrides));
}

test('stores 15.55 TB for 60 MB/s, 3 replicas and 24 hours', () => {
  expect(analyzeExample().usedBytes / 1e12).toBeCloseTo(15.552);
});

test('fills 64.8% of six disks of 4 TB', () => {
  expect(calculateLimitUsage(createExample(), 6, 0).disk.value).toBeCloseTo(0.648, 4);
});

test('needs 12 brokers for disk at +100%', () => {
  expect(calculateBrokersNeeded(createExample(), 100)).toEqual({
    brokerCount: 12,
    decidingLimit: 'disk',
  });
});

test('needs 6 brokers for network at +100%', () => {
  const sizing = createExample({clusterFields: {diskBytes: null}});

  expect(calculateBrokersNeeded(sizing, 100)).toEqual({brokerCount: 6, decidingLimit: 'network'});
});

test('needs at least as many brokers as the largest replication factor', () => {
  const sizing = createExample({
    clusterFields: {diskBytes: null, networkMBps: null, typedRackCount: null},
    topicFields: {replicationFactor: 5},
  });

  expect(calculateBrokersNeeded(sizing, 0)).toEqual({
    brokerCount: 5,
    decidingLimit: 'replicationFactor',
  });
});

test('holds +31% of growth between 64.8% and the limit of 85%', () => {
  expect(findMaxGrowthPercent(createExample())).toBe(31);
});

test('holds no growth when a limit is exceeded already', () => {
  expect(findMaxGrowthPercent(createExample({clusterFields: {diskBytes: 3e12}}))).toBeNull();
});

test('prices the brokers and their whole disks', () => {
  const sizing = createExample({assumptions: {monthlyPricePerBroker: 500, monthlyPricePerTB: 80}});

  expect(calculateMonthlyCost(sizing, 12)).toEqual({brokerCost: 6_000, diskCost: 3_840});
});

test('names a topic whose partition outgrows one disk', () => {
  expect(findOversizedTopic(createExample({topicFields: {partitions: 2}}), 100).name).toBe(
    'orders.v1',
  );
});

const caseArbitrary = fc.record({
  rackCount: fc.integer({min: 1, max: 4}),
  diskBytes: fc.integer({min: 1, max: 40}).map(count => count * 1.01e11),
  networkMBps: fc.integer({min: 20, max: 900}).map(rate => rate + 0.013),
  maxReplicasPerBroker: fc.integer({min: 5, max: 200}),
  groupCount: fc.nat(4),
  growthPercent: fc.nat(400),
  topics: fc.array(
    fc.record({
      partitions: fc.integer({min: 1, max: 30}),
      replicationFactor: fc.integer({min: 1, max: 5}),
      peakMBps: fc.integer({min: 1, max: 80}),
      retentionHours: fc.integer({min: 1, max: 48}),
      retentionBytes: fc.option(
        fc.integer({min: 1, max: 300}).map(count => count * 1e9),
        {freq: 2},
      ),
    }),
    {minLength: 1, maxLength: 5},
  ),
});

/** Sums every topic directly, without the size curve or the traffic totals. */
function meetsEveryLimit(input, brokerCount) {
  const survivorCount = brokerCount - (input.rackCount > 1 ? brokerCount / input.rackCount : 1);
  const totals = {bytes: 0, replicas: 0, inMBps: 0, outMBps: 0};
  for (const topic of input.topics) {
    const peakMBps = topic.peakMBps * (1 + input.growthPercent / 100);
    const partitionRate = ((peakMBps / 2) * 1e6) / topic.partitions;
    const replicaCount = topic.partitions * topic.replicationFactor;
    const runningReplicas = (topic.replicationFactor * survivorCount) / brokerCount;
    const leaders = Math.min(1, runningReplicas);
    totals.bytes +=
      replicaCount *
      (Math.min(partitionRate * topic.retentionHours * 3_600, topic.retentionBytes ?? Infinity) +
        2 ** 30);
    totals.replicas += replicaCount;
    totals.inMBps += peakMBps * runningReplicas;
    totals.outMBps += peakMBps * (runningReplicas - leaders + leaders * input.groupCount);
  }
  return (
    survivorCount > 0 &&
    input.topics.every(topic => topic.replicationFactor <= brokerCount) &&
    totals.bytes <= brokerCount * input.diskBytes * 0.85 &&
    totals.replicas <= brokerCount * input.maxReplicasPerBroker &&
    Math.max(totals.inMBps, totals.outMBps) <= survivorCount * input.networkMBps * 0.7
  );
}

test('returns a count that meets every limit, while no smaller count does', () => {
  fc.assert(
    fc.property(caseArbitrary, input => {
      const {rackCount, diskBytes, networkMBps, maxReplicasPerBroker, groupCount} = input;
      const analysis = analyzeTestCluster({
        cluster: createCluster({
          typedBrokerCount: 12,
          typedRackCount: rackCount,
          diskBytes,
          networkMBps,
        }),
        topics: input.topics.map((topic, index) =>
          buildTopic({
            ...topic,
            id: `topic-${index}`,
            traffic: buildTraffic({bytesIn: (topic.peakMBps / 2) * 1e6}),
          }),
        ),
        groupCount,
        assumptions: {maxReplicasPerBroker},
      });
      let expectedCount = rackCount;
      while (!meetsEveryLimit(input, expectedCount)) {
        expectedCount += rackCount;
      }

      expect(
        calculateBrokersNeeded(createSizingModel(analysis), input.growthPercent).brokerCount,
      ).toBe(expectedCount);
    }),
    {seed: 17, numRuns: 300},
  );
});
