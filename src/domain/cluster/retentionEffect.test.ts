import {buildTopic} from '../../../test/support/builders';
import {
  analyzeTestCluster,
  buildCluster,
  buildPlacement,
} from '../../../test/support/clusterBuilders';
import {buildTraffic} from '../../../test/support/trafficBuilders';
import {calculateRetentionEffect, listBrokerRetentionEffects} from './retentionEffect';

/** 7 TB: 2.8 on broker 1, 3.5 on broker 2 and 0.7 on broker 3. */
const PLACEMENT = buildPlacement({
  replicas: [
    [1, 2],
    [2, 3],
  ],
  partitionSizes: [2.8e12, 0.7e12],
});

function buildSteadyTopic(fields) {
  return buildTopic({
    partitions: 2,
    replicationFactor: 2,
    retentionHours: 168,
    segmentBytes: 1,
    ...fields,
  });
}

function calculateEffect(topicFields) {
  return calculateRetentionEffect(buildSteadyTopic(topicFields), buildCluster(), PLACEMENT);
}

function listSteadyTerabytes(topicFields) {
  const topic = buildSteadyTopic(topicFields);
  const analysis = analyzeTestCluster({topics: [topic], placements: [PLACEMENT]});
  return listBrokerRetentionEffects(analysis, topic, calculateEffect(topicFields)).map(effect =>
    Number((effect.steadyBytes / 1e12).toFixed(3)),
  );
}

test('frees 4 TB of a steady 7 TB when 7 days become 3', () => {
  expect(calculateEffect({proposedRetentionHours: 72}).total.freedBytes / 1e12).toBeCloseTo(4);
});

test('frees the same 4 TB when the mean rate comes from a quiet period', () => {
  const effect = calculateEffect({
    proposedRetentionHours: 72,
    traffic: buildTraffic({bytesIn: 1e6}),
  });

  expect(effect.total.freedBytes / 1e12).toBeCloseTo(4);
});

test('leaves each broker three sevenths of its replicas', () => {
  expect(listSteadyTerabytes({proposedRetentionHours: 72})).toEqual([1.2, 1.5, 0.3]);
});

test('shrinks only the partitions above a proposed size limit', () => {
  expect(listSteadyTerabytes({proposedRetentionBytes: 1e12})).toEqual([1, 1.7, 0.7]);
});

test('bounds an unlimited topic at its rate × the proposed retention', () => {
  const fields = {
    retentionHours: -1,
    proposedRetentionHours: 10,
    traffic: buildTraffic({bytesIn: 10e6}),
  };

  expect(listSteadyTerabytes(fields)).toEqual([0.288, 0.36, 0.072]);
});

test('frees nothing and doubles the steady size when the retention doubles', () => {
  expect(calculateEffect({proposedRetentionHours: 336}).total).toEqual({
    freedBytes: 0,
    currentSteadyBytes: 7e12,
    proposedSteadyBytes: 14e12,
  });
});

test('is unknown for an unlimited topic without a rate', () => {
  expect(calculateEffect({retentionHours: -1, proposedRetentionHours: 72})).toBeNull();
});

test('is unknown for a time change on a topic that its size limit bounds', () => {
  expect(calculateEffect({retentionBytes: 0.7e12, proposedRetentionHours: 72})).toBeNull();
});

test("uses the topic's stored size when its placement is not loaded", () => {
  const placementSummary = {
    offlineCount: 0,
    underReplicatedCounts: [],
    sharedRackCount: 0,
    sizeBytes: 3.5e12,
  };
  const topic = buildSteadyTopic({proposedRetentionHours: 72, placementSummary});

  expect(calculateRetentionEffect(topic, undefined).total.freedBytes / 1e12).toBeCloseTo(4);
});
