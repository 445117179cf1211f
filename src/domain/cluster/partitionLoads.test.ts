import {buildTopic} from '../../../test/support/builders';
import {buildPlacement, buildSizes} from '../../../test/support/clusterBuilders';
import {calculateSizeGrowthRate, listPartitionLoads} from './partitionLoads';

const TOPIC = buildTopic({partitions: 2, peakMBps: 40});
const REPLICAS = [
  [1, 2],
  [2, 3],
];

function listPeakRates(placement) {
  return listPartitionLoads(TOPIC, placement).map(load => load.peakBytesPerSecond);
}

test("splits a topic's rate by the sizes of its partitions", () => {
  const placement = buildPlacement({replicas: REPLICAS, partitionSizes: [300, 100]});

  expect(listPeakRates(placement)).toEqual([30e6, 10e6]);
});

test('splits the rate evenly when one partition has no size', () => {
  const placement = buildPlacement({replicas: REPLICAS, sizes: buildSizes([[1, 2]], [300])});

  expect(listPeakRates(placement)).toEqual([20e6, 20e6]);
});

test('splits the rate evenly when every partition is empty', () => {
  const placement = buildPlacement({replicas: REPLICAS, partitionSizes: [0, 0]});

  expect(listPeakRates(placement)).toEqual([20e6, 20e6]);
});

test("takes a partition's size from its largest replica", () => {
  const sizes = buildSizes(REPLICAS, [], {
    byteCounts: [
      [10, 700],
      [5, 5],
    ],
  });

  const [load] = listPartitionLoads(TOPIC, buildPlacement({replicas: REPLICAS, sizes}));

  expect(load.sizeBytes).toBe(700);
});

test('measures a growth rate from two sizes one day apart', () => {
  const baseline = {measuredAt: '2027-01-08T03:00:00.000Z', byteCount: 136_000};

  expect(calculateSizeGrowthRate(buildSizes(REPLICAS, [5e5, 5e5], {baseline}), 2)).toBe(10);
});

test('measures no growth rate from sizes less than a day apart', () => {
  const baseline = {measuredAt: '2027-01-08T04:00:00.000Z', byteCount: 136_000};

  expect(calculateSizeGrowthRate(buildSizes(REPLICAS, [5e5, 5e5], {baseline}), 2)).toBeNull();
});
