import fc from 'fast-check';
import drainRuns from '../../../test/fixtures/kafka/drain-runs.json';
import {simulateDrain} from './simulateDrain';

const drainingRuns = drainRuns.runs.filter(run => run.measuredDrainSeconds !== null);
const overloadedRuns = drainRuns.runs.filter(run => run.measuredDrainSeconds === null);

function simulateRun(run) {
  return simulateDrain({
    partitionLags: run.partitionLags,
    partitionProduceRates: run.partitionProduceRates,
    consumerCount: run.consumers,
    perConsumerRate: run.perConsumerRate,
    assignor: run.assignor,
  });
}

function listConsumerTotals({loads}) {
  return loads.flatMap(load => Array(load.consumerCount).fill([load.lag, load.produceRate]));
}

test.each(drainingRuns)('is within 3% of each measured drain time of $name', run => {
  const {drainSeconds} = simulateRun(run);

  const errors = run.measuredDrainSeconds.map(seconds => Math.abs(drainSeconds / seconds - 1));
  expect(Math.max(...errors)).toBeLessThanOrEqual(0.03);
});

test.each(overloadedRuns)('returns neverDrains with the measured lag growth of $name', run => {
  expect(simulateRun(run)).toMatchObject({
    kind: 'neverDrains',
    lagGrowthRate: expect.closeTo(run.finalLagSlopes[0], 0),
  });
});

test('treats a net rate within floating-point error of 0 as 0', () => {
  const result = simulateDrain({
    partitionLags: [10, 10],
    partitionProduceRates: [0.1, 0.7],
    consumerCount: 1,
    perConsumerRate: 0.8,
    assignor: 'range',
  });

  expect(result).toMatchObject({kind: 'neverDrains', lagGrowthRate: 0});
});

test('gives an even split the same consumer loads as its per-partition arrays', () => {
  const count = fc.integer({min: 1, max: 40});
  const assignor = fc.constantFrom('range', 'roundrobin');
  const input = fc.record({consumerCount: count, perConsumerRate: fc.constant(100), assignor});

  fc.assert(
    fc.property(input, count, fc.nat(40), (consumers, oldCount, addedCount) => {
      const partitionCount = oldCount + addedCount;
      const actual = simulateDrain({
        ...consumers,
        partitionLags: {total: oldCount * 600, length: oldCount},
        partitionProduceRates: {total: partitionCount * 3, length: partitionCount},
      });
      const expected = simulateDrain({
        ...consumers,
        partitionLags: Array(oldCount).fill(600),
        partitionProduceRates: Array(partitionCount).fill(3),
      });

      expect(listConsumerTotals(actual)).toEqual(listConsumerTotals(expected));
    }),
    {seed: 4_001, numRuns: 1_000},
  );
});

test('represents 70,000 consumers of an even split with 3 loads', () => {
  const {loads} = simulateDrain({
    partitionLags: {total: 1_000_000, length: 100_000},
    partitionProduceRates: {total: 1_000, length: 100_000},
    consumerCount: 70_000,
    perConsumerRate: 5,
    assignor: 'range',
  });

  expect(loads).toHaveLength(3);
});
