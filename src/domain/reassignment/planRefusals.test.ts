import {buildPlannerInput, runPlanner} from '../../../test/support/plannerBuilders';

function findReason(fields) {
  return runPlanner(buildPlannerInput(fields)).reason;
}

test('names the topic that has more replicas than brokers remain', () => {
  expect(findReason({racks: 'abc', partitions: [[[1, 2, 3], 1]], removedBrokerIds: [3]})).toEqual({
    kind: 'tooFewBrokers',
    topic: 'orders',
    replicationFactor: 3,
    brokerCount: 2,
  });
});

test('refuses a factor below min.insync.replicas', () => {
  const fields = {
    racks: 'abc',
    partitions: [[[1, 2, 3], 1]],
    replicationFactors: {orders: 1},
    minInSyncReplicas: {orders: 2},
  };

  expect(findReason(fields)).toEqual({
    kind: 'belowMinInSync',
    topic: 'orders',
    replicationFactor: 1,
    minInSyncReplicas: 2,
  });
});

test('gives the space that the cluster lacks', () => {
  expect(
    findReason({
      racks: '--',
      partitions: [
        [[1], 50],
        [[2], 50],
      ],
      removedBrokerIds: [2],
    }),
  ).toEqual({kind: 'diskSpace', rack: null, requiredBytes: 100, availableBytes: 85});
});

test('names the one rack that lacks space', () => {
  expect(
    findReason({
      racks: 'aab',
      partitions: [
        [[1, 3], 45],
        [[2, 3], 45],
      ],
    }),
  ).toEqual({kind: 'diskSpace', rack: 'b', requiredBytes: 90, availableBytes: 85});
});

test.each([
  [90, null, 'disk'],
  [60, 0.05, 'balance'],
])(
  'names a partition of %d bytes that no broker can hold at tolerance %s',
  (sizeBytes, balanceTolerance, limit) => {
    expect(
      findReason({racks: '--', partitions: [[[1], sizeBytes]], balanceTolerance}),
    ).toMatchObject({kind: 'partitionSize', partition: {partition: 0}, limit});
  },
);

test('refuses a change that cannot finish without a fenced broker', () => {
  expect(
    findReason({
      racks: '----',
      partitions: [[[1, 2], 1]],
      replicationFactors: {orders: 3},
      fencedIds: [2],
    }),
  ).toEqual({kind: 'fencedBrokers', topic: 'orders', brokerIds: [2]});
});

test('refuses a cluster in which only some brokers have a rack', () => {
  expect(findReason({racks: 'ab-', partitions: [[[1, 2], 1]]})).toEqual({
    kind: 'missingRacks',
    brokerIds: [3],
  });
});

test('counts the large replicas that the disks have no room for', () => {
  const partitions = [
    [[1], 50],
    [[2], 50],
    [[3], 50],
  ];

  expect(findReason({racks: '---', partitions, removedBrokerIds: [3]})).toEqual({
    kind: 'largeReplicas',
    rack: null,
    replicaCount: 3,
    minSizeBytes: 50,
    slotCount: 2,
    limit: 'disk',
  });
});

test('counts the large replicas that balanced brokers have no room for', () => {
  // A balanced broker holds 45 ± 5 bytes.
  const partitions = [
    [[1], 30],
    [[1], 30],
    [[2], 30],
  ];

  expect(findReason({racks: '--', partitions, balanceTolerance: 0.05})).toMatchObject({
    kind: 'largeReplicas',
    replicaCount: 3,
    slotCount: 2,
    limit: 'balance',
  });
});

test('names the one rack that has no room for its large replicas', () => {
  const partitions = [
    [[1, 4], 50],
    [[2, 5], 50],
    [[3, 6], 50],
  ];

  expect(findReason({racks: 'aaabbbb', partitions, removedBrokerIds: [3]})).toMatchObject({
    kind: 'largeReplicas',
    rack: 'a',
    replicaCount: 3,
    slotCount: 2,
  });
});

test('names a partition that more racks need for balance than it has replicas', () => {
  // A balanced broker holds 60 ± 10 bytes, and a rack without partition 0 has only 40.
  const partitions = [
    [[1, 2], 30],
    [[1, 2, 3], 40],
  ];

  expect(findReason({racks: 'abc', partitions, balanceTolerance: 0.1})).toMatchObject({
    kind: 'rackBalance',
    partition: {partition: 0},
    replicationFactor: 2,
    rackCount: 3,
  });
});

test('reports "not found" when it has neither a placement nor a proof', () => {
  // 60 bytes need a disk of their own under the limit of 85, which leaves 100 for the other.
  const partitions = [
    [[1], 60],
    [[2], 40],
    [[2], 30],
    [[3], 30],
  ];

  expect(
    runPlanner(buildPlannerInput({racks: '---', partitions, removedBrokerIds: [3]})).kind,
  ).toBe('notFound');
});
