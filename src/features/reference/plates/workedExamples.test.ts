import {buildAssumptions, buildTopic} from '../../../../test/support/builders';
import {analyzeTestCluster} from '../../../../test/support/clusterBuilders';
import {buildEstimate} from '../../../../test/support/recoveryBuilders';
import {buildTraffic} from '../../../../test/support/trafficBuilders';
import {
  calculateDiskBytes,
  calculateHeadroom,
  calculateMovedKeyFraction,
  calculateRequiredPartitions,
} from '../../../domain/capacity/capacity';
import {sizePartitions} from '../../../domain/capacity/partitionSizing';
import {calculateBrokersNeeded, createSizingModel} from '../../../domain/cluster/brokerSizing';
import {estimateDuration, listTransfers} from '../../../domain/reassignment/duration';
import {createCluster} from '../../../domain/schemas';
import {formatDuration} from '../../../presentation/formatting';
import {PLATE_IDS} from '../../../presentation/plateIds';
import {getPlate} from '.';

const assumptions = buildAssumptions();

/** The default is 8 partitions, 4 consumers at 500 msgs/s, produce 1,000 and lag 3,600,000. */
function summarizeExample(groupOverrides, topicOverrides = {}) {
  const {aggregate, verdict} = buildEstimate(groupOverrides, topicOverrides);
  return {
    aggregate,
    assignment: verdict.drain,
    retentionDeadlineSeconds: verdict.expiry?.deadlineSeconds,
  };
}

function formatMinutes({drainSeconds}) {
  return `${Number((drainSeconds / 60).toFixed(1))} min`;
}

function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

function getBody(plateKey) {
  return getPlate(PLATE_IDS[plateKey]).body;
}

test.each([7, 8, 12])('quotes the moved keys that the app calculates for 6 to %i', count => {
  const movedKeys = formatPercent(calculateMovedKeyFraction(6, count));

  expect(getBody('addingPartitions')).toMatch(
    new RegExp(`to ${count}( partitions)? moves ${movedKeys}`),
  );
});

test('quotes the required partitions that the app calculates', () => {
  const partitionCount = calculateRequiredPartitions(50, buildAssumptions({growthPercent: 50}));

  expect(getBody('sizingPartitions')).toContain(`which needs ${partitionCount}.`);
});

test('quotes the partitions that the app calculates for consumers', () => {
  const topic = buildTopic({peakMBps: 3, messageSizeBytes: 1_000});

  const {requiredCount} = sizePartitions(topic, {groupId: 'a', perConsumerRate: 500}, assumptions);

  expect(getBody('sizingPartitions')).toContain(`utilization it takes ${requiredCount},`);
});

test.each([
  ['network', {networkMBps: 100}, 'survivors, so'],
  ['disk', {diskBytes: 4e12}, 'takes 11, or'],
])('quotes the brokers that the app calculates for %s', (_, limits, prefix) => {
  const analysis = analyzeTestCluster({
    cluster: createCluster({typedBrokerCount: 6, typedRackCount: 3, ...limits}),
    topics: [buildTopic({partitions: 24, peakMBps: 50, traffic: buildTraffic({bytesIn: 20e6})})],
    groupCount: 4,
  });

  const {brokerCount} = calculateBrokersNeeded(createSizingModel(analysis), 0);

  expect(getBody('networkFanOut')).toContain(`${prefix} ${brokerCount} `);
});

test('quotes the copy time that the app calculates', () => {
  const move = {
    topic: 'orders',
    partition: 0,
    replicas: [1, 2],
    targetReplicas: [1, 2, 3],
    leaderId: 1,
    sizeBytes: 360e9,
    writeBytesPerSecond: 10e6,
  };

  const {totalSeconds} = estimateDuration([listTransfers([move])], 50e6);

  expect(getBody('changingReplication')).toContain(`takes ${formatDuration(totalSeconds)}.`);
});

test('quotes the headroom that the app calculates', () => {
  const headroom = formatPercent(calculateHeadroom(50, 8, assumptions));

  expect(getBody('headroom')).toContain(`has ${headroom} headroom`);
});

test.each([
  ['sizingDisk', 50],
  ['tieredStorage', 50],
  ['compression', 12.5],
])('%s quotes the disk that the app calculates for %d MB/s', (plateKey, peakMBps) => {
  const diskBytes = calculateDiskBytes(buildTopic({peakMBps}), 3, assumptions);

  expect(getBody(plateKey)).toContain(` ${diskBytes / 1e12} TB`);
});

test.each([
  ['unevenAssignment', 'formula promises', 'aggregate', {consumers: 5}, 8],
  ['idleConsumers', 'msgs/s takes', 'assignment', {consumers: 12}, 8],
  ['drainEquation', '3,600,000 takes', 'assignment', {consumers: 4}, 8],
  ['drainEquation', 'still need', 'assignment', {consumers: 6}, 8],
  ['drainEquation', '3,000 and take', 'assignment', {consumers: 8}, 8],
  ['backlogInOldPartitions', 'looks like', 'aggregate', {consumers: 16}, 16],
  ['backlogInOldPartitions', 'It takes', 'assignment', {consumers: 16}, 16],
  ['backlogInOldPartitions', 'the drain takes', 'assignment', {consumers: 8}, 16],
  ['backlogInOldPartitions', 'stays at', 'assignment', {consumers: 8, assignor: 'roundrobin'}, 16],
  ['ratesFromSnapshots', '3,540,000, and', 'assignment', {lag: 3_540_000}, 8],
  ['quotas', 'drains in', 'assignment', {produceRate: 3_000, proposedProduceRate: 1_000}, 8],
  ['validatingPlan', 'will take', 'assignment', {consumers: 8, perConsumerRate: 375}, 8],
])(
  '%s quotes the drain time that the app calculates after "%s"',
  (plateKey, prefix, estimateName, groupOverrides, proposedPartitions) => {
    const drain = summarizeExample(groupOverrides, {proposedPartitions})[estimateName];

    expect(getBody(plateKey)).toContain(`${prefix} ${formatMinutes(drain)}`);
  },
);

test.each([
  ['every hour. In', {produceRate: 3_000}],
  ['reaches the limit in', {produceRate: 3_000, proposedProduceRate: 1_000, lag: 57_600_000}],
])('quotes the retention deadline that the app calculates after "%s"', (prefix, groupOverrides) => {
  const {retentionDeadlineSeconds} = summarizeExample(groupOverrides, {retentionHours: 6});

  expect(getBody('lagOutlivesRetention')).toContain(
    `${prefix} ${Math.round(retentionDeadlineSeconds) / 3_600} h`,
  );
});
