import fc from 'fast-check';
import {
  buildPlannerInput,
  repeatPartition,
  runPlanner,
} from '../../../test/support/plannerBuilders';

function planLeaders(fields) {
  return runPlanner(
    buildPlannerInput({racks: '---', diskBytes: 1e6, balancesLeaders: true, ...fields}),
  ).plan;
}

function listLeaderCounts(plan) {
  return plan.brokers.map(({after}) => after.leaderCount);
}

test.each([true, false])(
  'evens out leaders without a move when relievesDisks is %s',
  relievesDisks => {
    const plan = planLeaders({partitions: repeatPartition(9, [[1, 2, 3], 10]), relievesDisks});

    expect(listLeaderCounts(plan)).toEqual([3, 3, 3]);
    expect(plan.batches.flat()).toHaveLength(6);
  },
);

test('weighs a leader by the size of its partition', () => {
  // The mean size is 20, so the large partition weighs 0.5 + 4 and each small one 0.5 + 0.25.
  const partitions = [[[1, 2], 80], ...repeatPartition(4, [[1, 2], 5])];

  expect(listLeaderCounts(planLeaders({racks: '--', partitions}))).toEqual([4, 1]);
});

test('leaves leaders that are within a tenth of the mean load of each other', () => {
  const partitions = [...repeatPartition(52, [[1, 2], 10]), ...repeatPartition(48, [[2, 1], 10])];

  expect(planLeaders({racks: '--', partitions}).batches).toEqual([]);
});

test('does not reorder a partition that has a fenced replica', () => {
  const partitions = repeatPartition(6, [[1, 2, 3], 10]);

  expect(planLeaders({partitions, fencedIds: [3], relievesDisks: false}).batches).toEqual([]);
});

test('keeps every replica on its broker, and has nothing to do once applied', () => {
  const partition = fc.tuple(fc.shuffledSubarray([1, 2, 3, 4], {minLength: 1}), fc.nat(1_000));
  const fields = {racks: '----', relievesDisks: false};

  fc.assert(
    fc.property(fc.array(partition, {minLength: 1, maxLength: 60, size: 'max'}), partitions => {
      const reordered = partitions.slice();
      for (const move of planLeaders({...fields, partitions}).batches.flat()) {
        expect([...move.targetReplicas].sort()).toEqual([...move.replicas].sort());
        reordered[move.partition] = [move.targetReplicas, move.sizeBytes];
      }

      expect(planLeaders({...fields, partitions: reordered}).batches).toEqual([]);
    }),
  );
});
