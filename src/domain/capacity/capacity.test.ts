import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {buildCluster} from '../../../test/support/clusterBuilders';
import {
  calculateDiskBytes,
  calculateHeadroom,
  calculateMovedKeyFraction,
  calculateRequiredPartitions,
} from './capacity';

const DEFAULTS = buildAssumptions();

describe('calculateRequiredPartitions', () => {
  test('rounds up', () => {
    expect(calculateRequiredPartitions(50, DEFAULTS)).toBe(8);
  });

  test('tolerates floating-point error', () => {
    expect(calculateRequiredPartitions(21, buildAssumptions({perPartitionMBps: 3}))).toBe(10);
  });

  test('returns at least 1', () => {
    expect(calculateRequiredPartitions(0, DEFAULTS)).toBe(1);
  });

  test('returns null for an unknown peak', () => {
    expect(calculateRequiredPartitions(null, DEFAULTS)).toBeNull();
  });

  test('applies growthPercent', () => {
    expect(calculateRequiredPartitions(50, buildAssumptions({growthPercent: 50}))).toBe(11);
  });
});

describe('calculateHeadroom', () => {
  test('returns 12% for 50 MB/s on 8 partitions', () => {
    expect(calculateHeadroom(50, 8, DEFAULTS)).toBeCloseTo(0.12, 10);
  });

  test('returns null for a peak of 0', () => {
    expect(calculateHeadroom(0, 8, DEFAULTS)).toBeNull();
  });
});

describe('calculateDiskBytes', () => {
  test('returns 90.72 TB for 50 MB/s, 168 h and 3 replicas', () => {
    expect(calculateDiskBytes(buildTopic({peakMBps: 50, retentionHours: 168}), 3, DEFAULTS)).toBe(
      90.72e12,
    );
  });

  test.each([
    {retentionHours: -1},
    {retentionHours: null},
    {peakMBps: null},
    {cleanupPolicy: 'compact'},
  ])('returns null for %j', overrides => {
    expect(calculateDiskBytes(buildTopic(overrides), 3, DEFAULTS)).toBeNull();
  });

  // The topic has 50 MB/s on 8 partitions. One hour of it on 3 replicas is 540 GB.
  test.each([
    [
      'inherits the default time limit',
      {retentionHours: null},
      {defaultRetentionHours: 2},
      1_080e9,
    ],
    ['prefers its own time limit', {retentionHours: 1}, {defaultRetentionHours: 2}, 540e9],
    ['overrides the default with no limit', {retentionHours: -1}, {defaultRetentionHours: 2}, null],
    ['inherits the default size limit', {segmentBytes: 1e9}, {defaultRetentionBytes: 9e9}, 240e9],
    ['is tiered', {remoteStorageEnabled: true, localRetentionHours: 1}, {}, 540e9],
  ])('a topic that %s', (_, topicFields, clusterFields, expectedBytes) => {
    const cluster = buildCluster(['a'], clusterFields);

    expect(calculateDiskBytes(buildTopic(topicFields), 3, DEFAULTS, cluster)).toBe(expectedBytes);
  });
});

test.each([
  [6, 8, 0.75],
  [6, 12, 0.5],
])(
  'an increase from %d to %d partitions moves %d of the keys',
  (currentCount, proposedCount, expectedFraction) => {
    expect(calculateMovedKeyFraction(currentCount, proposedCount)).toBe(expectedFraction);
  },
);

test('a size limit caps the disk usage at one more segment for each partition', () => {
  const topic = buildTopic({retentionBytes: 9e9, segmentBytes: 1e9});

  expect(calculateDiskBytes(topic, 3, buildAssumptions())).toBe(240e9);
});
