import {buildTopic, TEST_TIMESTAMP} from '../../../test/support/builders';
import {
  analyzeTestCluster,
  buildCluster,
  buildPlacement,
  buildSizes,
} from '../../../test/support/clusterBuilders';
import {buildTraffic} from '../../../test/support/trafficBuilders';
import {createBroker, createCluster} from '../schemas';
import {findDiskStatus} from './diskStatus';

const DAY_MS = 86_400_000;
const ONE_GB_PER_DAY = 1e9 / 86_400;

/** Analyzes one partition with one replica on a broker with a disk of 100 GB. */
function analyzePartition(topicFields, placementFields = {partitionSizes: [10e9]}) {
  return analyzeTestCluster({
    cluster: buildCluster(['a'], {diskBytes: 100e9}),
    topics: [
      buildTopic({
        partitions: 1,
        replicationFactor: 1,
        peakMBps: null,
        segmentBytes: 1e9,
        ...topicFields,
      }),
    ],
    placements: [buildPlacement({replicas: [[1]], ...placementFields})],
  });
}

function getDaysUntilFull({brokers: [{fullAtMs}]}) {
  return fullAtMs && (fullAtMs - Date.parse(TEST_TIMESTAMP)) / DAY_MS;
}

describe('steady size', () => {
  const traffic = buildTraffic({bytesIn: 1e6});

  test.each([
    ['rate × retention, plus a segment', {retentionHours: 10}, 37e9],
    ['retention.bytes, plus a segment', {retentionHours: 10, retentionBytes: 5e9}, 6e9],
    ['a segment that segment.ms closes early', {retentionHours: 10, segmentHours: 0.1}, 36.36e9],
    [
      'the local retention of a tiered topic',
      {remoteStorageEnabled: true, localRetentionHours: 1},
      4.6e9,
    ],
    [
      'the total retention when the local one inherits it',
      {retentionHours: 10, remoteStorageEnabled: true, localRetentionHours: -2},
      37e9,
    ],
    ['the total retention when tiering is off', {retentionHours: 10, localRetentionHours: 1}, 37e9],
    ['the measured size of a compacted topic', {cleanupPolicy: 'compact'}, 10e9],
    ['the measured size without a rate', {traffic: null}, 10e9],
    ['the measured size without a retention', {retentionHours: null}, 10e9],
  ])('follows %s', (_rule, topicFields, expectedBytes) => {
    expect(analyzePartition({traffic, ...topicFields}).brokers[0].steadyBytes).toBeCloseTo(
      expectedBytes,
    );
  });

  test('is an upper bound when only the peak is known', () => {
    const analysis = analyzePartition({peakMBps: 2, retentionHours: 10}, {});

    expect(analysis).toMatchObject({usedBytes: 73e9, coverage: {upperBoundCount: 1}});
  });

  test('omits and counts a topic with neither a size nor a rate', () => {
    expect(analyzePartition({}, {})).toMatchObject({usedBytes: 0, coverage: {noSizeCount: 1}});
  });
});

describe('disk-full date', () => {
  const traffic = buildTraffic({bytesIn: 10 * ONE_GB_PER_DAY});

  test('is the free space divided by the rate of an unlimited topic', () => {
    expect(getDaysUntilFull(analyzePartition({traffic, retentionHours: -1}))).toBeCloseTo(9);
  });

  test('is absent when retention stops the growth first', () => {
    expect(getDaysUntilFull(analyzePartition({traffic, retentionHours: 168}))).toBeNull();
  });

  test('accounts for a partition that stops growing before the disk fills', () => {
    const fields = {partitions: 1, traffic, retentionHours: -1, segmentBytes: 1};
    const analysis = analyzeTestCluster({
      cluster: buildCluster(['a'], {diskBytes: 100e9}),
      topics: [
        buildTopic({...fields, retentionBytes: 30e9}),
        buildTopic({...fields, id: 'topic-2'}),
      ],
      placements: ['topic-1', 'topic-2'].map(topicId =>
        buildPlacement({topicId, replicas: [[1]], partitionSizes: [10e9]}),
      ),
    });

    // 80 GB are free. The limited topic takes 20, and the other needs 6 days for the remaining 60.
    expect(getDaysUntilFull(analysis)).toBeCloseTo(6);
  });

  test('uses the growth between two size imports when there are no metrics', () => {
    const baseline = {measuredAt: '2027-01-07T03:00:00.000Z', byteCount: 4e9};
    const analysis = analyzePartition(
      {retentionHours: -1},
      {sizes: buildSizes([[1]], [10e9], {baseline})},
    );

    expect(getDaysUntilFull(analysis)).toBeCloseTo(30);
  });

  test('is absent when only the upper bound of an unmeasured topic exceeds the disk', () => {
    const analysis = analyzeTestCluster({
      cluster: buildCluster(['a'], {diskBytes: 100e9}),
      topics: [buildTopic({partitions: 1}), buildTopic({id: 'topic-2'})],
      placements: [buildPlacement({replicas: [[1]], partitionSizes: [10e9]})],
    });

    expect(getDaysUntilFull(analysis)).toBeNull();
  });

  test('reports a disk that settles above the limit without filling', () => {
    const status = findDiskStatus(analyzePartition({traffic, retentionHours: 9 * 24}));

    expect(status).toMatchObject({kind: 'willExceedLimit', fraction: expect.closeTo(0.91)});
  });
});

describe('broker loads', () => {
  const fields = {
    topics: [buildTopic({partitions: 1, peakMBps: 10})],
    placements: [buildPlacement({replicas: [[1, 2, 3]], partitionSizes: [500]})],
    groupCount: 2,
  };

  test('gives every replica the peak in, and the leader the followers and groups out', () => {
    expect(analyzeTestCluster(fields).brokers).toMatchObject([
      {inRate: 10e6, outRate: 40e6, leaderCount: 1},
      {inRate: 10e6, outRate: 0, leaderCount: 0},
      {inRate: 10e6, outRate: 0, leaderCount: 0},
    ]);
  });

  test('prefers bytes out ÷ bytes in to the number of groups', () => {
    const topics = [
      buildTopic({
        partitions: 1,
        peakMBps: 10,
        traffic: buildTraffic({bytesIn: 1e6, bytesOut: 5e6}),
      }),
    ];

    expect(analyzeTestCluster({...fields, topics}).brokers[0].outRate).toBe(70e6);
  });

  test('sends nothing to a fenced follower', () => {
    const cluster = createCluster({
      brokers: [1, 2, 3].map(id => createBroker({id, isFenced: id === 3})),
    });

    expect(analyzeTestCluster({...fields, cluster}).brokers).toMatchObject([
      {outRate: 30e6},
      {},
      {inRate: 0},
    ]);
  });

  test('includes measured data of topics that are not in the workspace', () => {
    const cluster = createCluster({
      brokers: [1, 2, 3].map(id => createBroker({id, measuredBytes: 800})),
    });

    expect(analyzeTestCluster({...fields, cluster}).brokers[0]).toMatchObject({
      usedBytes: 800,
      otherBytes: 300,
    });
  });

  test('counts a broker that holds replicas but is not listed', () => {
    expect(
      analyzeTestCluster({...fields, cluster: buildCluster(['a', 'b'])}).unlistedBrokerCount,
    ).toBe(1);
  });

  test('puts a topic that is yet to be created on no broker, but sizes the cluster for it', () => {
    const analysis = analyzeTestCluster({topics: [buildTopic({isPendingCreation: true})]});

    expect(analysis).toMatchObject({usedBytes: 0, demand: {replicaCount: 24}});
  });
});
