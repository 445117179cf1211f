import {
  buildPlannerInput,
  repeatPartition,
  runPlanner,
} from '../../../test/support/plannerBuilders';

function planUsage(fields, key) {
  return runPlanner(buildPlannerInput(fields)).plan.brokers.map(broker => broker.after[key]);
}

describe('balancing', () => {
  test('exchanges many small partitions for a large one', () => {
    // Each rack holds 1,400 bytes on three brokers, so the valid range is 466.7 ± 50.
    const sizes = planUsage(
      {
        racks: 'abcabcabc',
        partitions: [
          ...repeatPartition(2, [[1, 2, 3], 300]),
          ...repeatPartition(40, [[4, 5, 6], 20]),
        ],
        diskBytes: 1_000,
        balanceTolerance: 0.05,
      },
      'sizeBytes',
    );

    expect(sizes.filter(size => size < 417 || size > 516)).toEqual([]);
  });

  test('gives a new broker half of each topic', () => {
    const partitions = [
      ...repeatPartition(4, [[1], 10]),
      ...repeatPartition(4, [[1], 10, 'payments']),
    ];
    const {plan} = runPlanner(buildPlannerInput({racks: '--', partitions, balanceTolerance: 0.05}));

    expect(
      plan.batches
        .flat()
        .map(move => move.topic)
        .sort(),
    ).toEqual(['orders', 'orders', 'payments', 'payments']);
  });

  // The new broker needs 150 of the 400 bytes. Three of `orders` are exactly that, but uneven.
  test.each([
    ['copies 7% more to spread a topic evenly', 60, ['audit', 'orders', 'orders']],
    ['does not copy 13% more to spread a topic evenly', 70, ['orders', 'orders', 'orders']],
  ])('%s', (_, auditBytes, expectedTopics) => {
    const partitions = [
      ...repeatPartition(4, [[1], 50]),
      [[1], auditBytes, 'audit'],
      [[1], 200 - auditBytes, 'payments'],
    ];
    const {plan} = runPlanner(
      buildPlannerInput({racks: '--', partitions, diskBytes: 1_000, balanceTolerance: 0.05}),
    );

    expect(
      plan.batches
        .flat()
        .map(move => move.topic)
        .sort(),
    ).toEqual(expectedTopics);
  });

  test('balances replica counts when sizes are unknown', () => {
    const partitions = repeatPartition(9, [[1, 2], null]);

    expect(planUsage({racks: '---', partitions, balanceTolerance: 0.05}, 'replicaCount')).toEqual([
      6, 6, 6,
    ]);
  });

  test('balances bytes when disk sizes are unknown', () => {
    const partitions = [
      [[1], 600],
      [[1], 300],
      [[1], 200],
      [[1], 100],
    ];

    expect(
      planUsage({racks: '--', diskBytes: null, partitions, balanceTolerance: 0.05}, 'sizeBytes'),
    ).toEqual([600, 600]);
  });

  test('spreads the preferred leaders of the partitions that it changes', () => {
    const fields = {
      racks: '---',
      partitions: repeatPartition(6, [[1, 2], 10]),
      replicationFactors: {orders: 3},
      balancesLeaders: true,
    };

    expect(planUsage(fields, 'leaderCount')).toEqual([2, 2, 2]);
  });
});
