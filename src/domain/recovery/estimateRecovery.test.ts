import fc from 'fast-check';
import {
  buildAssignmentSnapshot,
  buildEstimate,
  estimateArbitrary,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {getDrainSeconds} from './drainFormula';

const SKEWED_LAGS = indexByPartition([2_900_000, ...Array(7).fill(100_000)]);
const HOT_RATES = indexByPartition([300, ...Array(7).fill(100)]);
const UNEVEN_SNAPSHOT = buildAssignmentSnapshot(['a', 'a', 'a', 'b', 'b', 'c', 'c', 'd']);

function roundToMinutes(drain) {
  return Math.round(getDrainSeconds(drain) / 6) / 10;
}

function listProduceRates({loads}) {
  return loads.flatMap(load => Array(load.consumerCount).fill(Math.round(load.produceRate)));
}

test.each([
  ['4 consumers', {consumers: 4}, {}, 60, 60],
  ['5 consumers', {consumers: 5}, {}, 40, 60],
  ['7 consumers', {consumers: 7}, {}, 24, 60],
  ['8 consumers', {consumers: 8}, {}, 20, 20],
  ['12 consumers', {consumers: 12}, {}, 20, 20],
  ['16 partitions and 16 consumers', {consumers: 16}, {proposedPartitions: 16}, 8.6, 17.1],
  ['16 partitions and 8 consumers', {consumers: 8}, {proposedPartitions: 16}, 20, 40],
  [
    '16 partitions and 8 round-robin consumers',
    {consumers: 8, assignor: 'roundrobin'},
    {proposedPartitions: 16},
    20,
    20,
  ],
  ['8 consumers and skewed lag', {consumers: 8, partitionLags: SKEWED_LAGS}, {}, 20, 128.9],
  ['7 consumers and produce rate 3,000', {consumers: 7, produceRate: 3_000}, {}, 120, Infinity],
])('estimates both drain times for %s', (_, group, topic, aggregateMinutes, assignmentMinutes) => {
  const {aggregate, verdict} = buildEstimate(group, topic);

  expect([aggregate, verdict.drain].map(roundToMinutes)).toEqual([
    aggregateMinutes,
    assignmentMinutes,
  ]);
});

test('never gives an assignment estimate shorter than the aggregate estimate', () => {
  fc.assert(
    fc.property(estimateArbitrary, ({aggregate, verdict}) => {
      fc.pre(verdict.drain !== null);
      expect(getDrainSeconds(verdict.drain)).toBeGreaterThanOrEqual(
        getDrainSeconds(aggregate) * (1 - 1e-9),
      );
    }),
    {seed: 4_002, numRuns: 500},
  );
});

describe('per-partition values', () => {
  test('scales partition lags to an edited total', () => {
    const {loads} = buildEstimate({consumers: 8, lag: 7_200_000, partitionLags: SKEWED_LAGS});

    expect(loads[0].lag).toBeCloseTo(5_800_000);
  });

  test('scales partition produce rates to a proposed total', () => {
    const estimate = buildEstimate({proposedProduceRate: 500, partitionProduceRates: HOT_RATES});

    expect(listProduceRates(estimate)).toEqual([200, 100, 100, 100]);
  });

  test('splits evenly when every partition value is 0', () => {
    const zeros = indexByPartition(Array(8).fill(0));

    const {verdict} = buildEstimate({partitionLags: zeros, partitionProduceRates: zeros});

    expect(verdict.drain).toEqual({kind: 'drains', drainSeconds: 3_600});
  });

  test('keeps the rate above the median on its partition when partitions are added', () => {
    const estimate = buildEstimate(
      {consumers: 10, partitionProduceRates: HOT_RATES},
      {proposedPartitions: 10},
    );

    expect(listProduceRates(estimate)).toEqual([280, ...Array(9).fill(80)]);
  });

  test('takes the mean of the two middle rates as the median of an even count', () => {
    const estimate = buildEstimate(
      {consumers: 5, partitionProduceRates: indexByPartition([100, 200, 300, 400])},
      {partitions: 4, proposedPartitions: 5},
    );

    expect(listProduceRates(estimate)).toEqual([160, 160, 210, 310, 160]);
  });
});

describe('observed assignment', () => {
  test('applies while the counts match the snapshot', () => {
    expect(roundToMinutes(buildEstimate({snapshots: [UNEVEN_SNAPSHOT]}).verdict.drain)).toBe(180);
  });

  test('is ignored for another consumer count', () => {
    const {verdict} = buildEstimate({snapshots: [UNEVEN_SNAPSHOT], proposedConsumers: 5});

    expect(roundToMinutes(verdict.drain)).toBe(60);
  });

  test('is ignored for another partition count', () => {
    const {verdict} = buildEstimate({snapshots: [UNEVEN_SNAPSHOT]}, {proposedPartitions: 16});

    expect(roundToMinutes(verdict.drain)).toBe(120);
  });

  test('is not green while a partition has no member', () => {
    const snapshots = [buildAssignmentSnapshot(['a', 'a', 'b', 'b', 'c', 'c', null, 'd'])];

    expect(buildEstimate({snapshots}).verdict.state.kind).toBe('tooEarly');
  });
});

describe('the verdict', () => {
  const partialValues = indexByPartition([null, ...Array(7).fill(100)]);

  test('is meetsTarget for a drain time equal to the target', () => {
    expect(buildEstimate().verdict.state.kind).toBe('meetsTarget');
  });

  test('is missesTarget when only the aggregate estimate is on time', () => {
    expect(buildEstimate({consumers: 5, lag: 4_000_000}).verdict.state.kind).toBe('missesTarget');
  });

  test.each([
    ['a null partition lag', {partitionLags: partialValues}],
    ['an absent partition lag', {partitionLags: indexByPartition(Array(7).fill(100))}],
    ['a null partition produce rate', {partitionProduceRates: partialValues}],
  ])('is unknownPartitions for an estimate on time with %s', (_, overrides) => {
    expect(buildEstimate({consumers: 8, ...overrides}).verdict.state.kind).toBe(
      'unknownPartitions',
    );
  });
});
