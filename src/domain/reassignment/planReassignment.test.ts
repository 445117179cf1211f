import {
  buildPlannerInput,
  repeatPartition,
  runPlanner,
} from '../../../test/support/plannerBuilders';
import {runTaskInSlices} from '../../tasks/runTask';
import {planReassignment} from './planReassignment';

/** Returns each batch as an object of target replicas by partition. */
function planBatches(fields) {
  const {plan} = runPlanner(buildPlannerInput(fields));
  return plan.batches.map(batch =>
    Object.fromEntries(batch.map(move => [move.partition, move.targetReplicas])),
  );
}

describe('plans', () => {
  test('moves nothing when the goal is met', () => {
    expect(planBatches({racks: 'ab', partitions: [[[1, 2], 50]], balanceTolerance: 0.05})).toEqual(
      [],
    );
  });

  test('moves nothing in a cluster without partitions', () => {
    expect(planBatches({racks: 'ab', partitions: [], balanceTolerance: 0.05})).toEqual([]);
  });

  test('relieves a disk at 90 of 85 with the smallest partition that is enough', () => {
    const partitions = [
      [[1], 50],
      [[1], 30],
      [[1], 6],
      [[1], 4],
    ];

    expect(planBatches({racks: '--', partitions})).toEqual([{2: [2]}]);
  });

  test('replaces a removed broker within its rack and at its index', () => {
    expect(planBatches({racks: 'abab', partitions: [[[2, 1], 10]], removedBrokerIds: [2]})).toEqual(
      [{0: [4, 1]}],
    );
  });

  test('appends a new replica in the unused rack', () => {
    expect(
      planBatches({racks: 'abac', partitions: [[[2, 1], 10]], replicationFactors: {orders: 3}}),
    ).toEqual([{0: [2, 1, 4]}]);
  });

  test('drops the replica on the full disk, so that nothing is copied', () => {
    const partitions = [
      [[1, 2, 3], 20],
      [[2], 70, 'payments'],
    ];

    expect(planBatches({racks: '---', partitions, replicationFactors: {orders: 2}})).toEqual([
      {0: [1, 3]},
    ]);
  });

  test('frees a disk in an earlier batch than the copy that needs the space', () => {
    // Only broker 2 can hold 60 bytes, and only after its 30 have left.
    const fields = {
      racks: '---',
      diskBytes: [100, 100, 50],
      partitions: [
        [[1], 60],
        [[2], 30],
      ],
      removedBrokerIds: [1],
    };

    expect(planBatches(fields)).toEqual([{1: [3]}, {0: [2]}]);
  });

  test('keeps batches within maxBatchSize', () => {
    const batches = planBatches({
      racks: '--',
      partitions: repeatPartition(25, [[1], 1]),
      removedBrokerIds: [1],
      maxBatchSize: 10,
    });

    expect(batches.map(batch => Object.keys(batch).length)).toEqual([10, 10, 5]);
  });

  test('counts the data of other topics against a disk', () => {
    const fields = {
      racks: '---',
      partitions: [
        [[1], 20],
        [[3], 30],
      ],
      otherBytes: [0, 70, 0],
      removedBrokerIds: [1],
    };

    expect(planBatches(fields)).toEqual([{0: [3]}]);
  });

  test('never copies to a fenced broker', () => {
    const partitions = [
      [[1], 10],
      [[3], 60],
    ];

    expect(planBatches({racks: '---', partitions, removedBrokerIds: [1], fencedIds: [2]})).toEqual([
      {0: [3]},
    ]);
  });

  test('does not move a partition that keeps a replica on a fenced broker', () => {
    const partitions = [
      [[1, 2], 10],
      [[1], 80],
    ];

    expect(planBatches({racks: '---', partitions, fencedIds: [2]})).toEqual([{1: [3]}]);
  });

  test('leaves other topics, full disks and shared racks alone when the goal is only replication', () => {
    const fields = {
      racks: 'aab',
      partitions: [
        [[2], 5],
        [[1, 2], 50, 'payments'],
        [[1], 40, 'payments'],
      ],
      replicationFactors: {orders: 2},
      relievesDisks: false,
      repairsRackSpread: false,
    };

    expect(planBatches(fields)).toEqual([{0: [2, 3]}]);
  });

  test('stops when cancelled', async () => {
    const task = planReassignment(buildPlannerInput({racks: '--', partitions: [[[1], 10]]}));
    const isCancelled = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);

    expect(await runTaskInSlices(task, {isCancelled})).toBeNull();
  });
});
