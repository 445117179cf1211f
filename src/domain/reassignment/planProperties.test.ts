import fc from 'fast-check';
import {
  isValidReplicaList,
  listLoadRanges,
  searchExhaustively,
  sumBrokerBytes,
} from '../../../test/support/placementOracle';
import {createPlannerInputArbitrary, runPlanner} from '../../../test/support/plannerBuilders';
import {sumCopiedBytes} from './duration';

// The builder numbers partitions across topics, so `move.partition` indexes a placement.
function applyBatch(placement, batch, replicaKey) {
  return batch.reduce((result, move) => result.with(move.partition, move[replicaKey]), placement);
}

describe('plans for random clusters', () => {
  const arbitrary = createPlannerInputArbitrary({
    rackLayouts: ['-----', 'ababab', 'abcabcabc', 'aaabbc'],
    minPartitionCount: 12,
    maxPartitionCount: 20,
    tolerances: [null, 0.05, 0.1],
  });
  const cases = fc.sample(arbitrary, {seed: 1, numRuns: 18}).flatMap(input => {
    const {plan} = runPlanner(input);
    if (plan === undefined) {
      return [];
    }
    const placements = [input.partitions.map(partition => partition.replicas)];
    plan.batches.forEach(batch =>
      placements.push(applyBatch(placements.at(-1), batch, 'targetReplicas')),
    );
    return [{input, plan, placements}];
  });

  test('include plans that disk space alone splits into batches', () => {
    expect(
      cases.some(({input, plan}) => input.maxBatchSize === null && plan.batches.length > 1),
    ).toBe(true);
  });

  test('take no disk past its limit while a batch holds both copies', () => {
    for (const {input, plan, placements} of cases) {
      for (const batchIndex of plan.batches.keys()) {
        const before = placements[batchIndex];
        const during = before.map((replicas, index) => [
          ...replicas,
          ...placements[batchIndex + 1][index],
        ]);
        for (const {id, diskBytes} of input.brokers) {
          expect(sumBrokerBytes(input, during, id)).toBeLessThanOrEqual(
            Math.max(diskBytes * 0.85, sumBrokerBytes(input, before, id)),
          );
        }
      }
    }
  });

  test('list each partition once, and only if it changes', () => {
    for (const {plan, placements} of cases) {
      const changedIndexes = [...placements[0].keys()].filter(
        index => String(placements[0][index]) !== String(placements.at(-1)[index]),
      );

      expect(
        plan.batches
          .flat()
          .map(move => move.partition)
          .sort((left, right) => left - right),
      ).toEqual(changedIndexes);
    }
  });

  test('give every partition its replica count and rack spread on remaining brokers', () => {
    for (const {input, placements} of cases) {
      expect(
        input.partitions.filter(
          (partition, index) => !isValidReplicaList(input, partition, placements.at(-1)[index]),
        ),
      ).toEqual([]);
    }
  });

  test('leave every broker within its disk limit and the balance tolerance', () => {
    for (const {input, placements} of cases) {
      for (const {id, min, max} of listLoadRanges(input)) {
        expect(sumBrokerBytes(input, placements.at(-1), id)).toBeGreaterThanOrEqual(min);
        expect(sumBrokerBytes(input, placements.at(-1), id)).toBeLessThanOrEqual(max);
      }
    }
  });

  test('restore the placement before each batch with its rollback', () => {
    for (const {plan, placements} of cases) {
      plan.batches.forEach((batch, index) => {
        expect(applyBatch(placements[index + 1], batch, 'replicas')).toEqual(placements[index]);
      });
    }
  });

  test('are the same for the same input', () => {
    for (const {input, plan} of cases.slice(0, 3)) {
      expect(runPlanner(input).plan).toEqual(plan);
    }
  });
});

test('tiny clusters get a plan within 10% of an exhaustive search, and none where that has none', () => {
  const arbitrary = createPlannerInputArbitrary({
    rackLayouts: ['----', 'abab', 'abca', 'abcab'],
    minPartitionCount: 4,
    maxPartitionCount: 7,
    tolerances: [null, 0.05, 0.1, 0.2],
  });
  const property = fc.property(arbitrary, input => {
    const {plan} = runPlanner(input);
    const copiedBytes = plan === undefined ? Infinity : sumCopiedBytes(plan.batches.flat());
    const minBytes = searchExhaustively(input);

    expect(copiedBytes).toBeGreaterThanOrEqual(minBytes);
    expect(copiedBytes).toBeLessThanOrEqual(minBytes * 1.1);
  });

  fc.assert(property, {seed: 1, numRuns: 30, endOnFailure: true});
});
