import {buildPlacedRecords, planRecords} from '../../../test/support/reassignmentWorkspace';

const RACKS = [null, null, null];

test.each([
  ['incompletePlacement', {partitions: 3}],
  ['incompletePlacement', {partitions: 1}],
  ['incompletePlacement', {replicas: [[1], [9]]}],
  ['offlinePartitions', {placement: {leaders: [1, -1]}}],
  [
    'runningReassignment',
    {
      placement: {
        runningReassignments: [{partition: 0, addingReplicas: [1], removingReplicas: []}],
      },
    },
  ],
])('refuses with %s for a topic with %j', (kind, fields) => {
  const records = buildPlacedRecords(RACKS, {
    orders: {replicas: [[1], [2]], ...fields},
    payments: {replicas: [[3]]},
  });

  expect(planRecords(records)).toEqual({kind: 'notReady', problem: {kind, topicNames: ['orders']}});
});

test('refuses on Confluent Cloud', () => {
  const records = buildPlacedRecords(
    RACKS,
    {orders: {replicas: [[1]]}},
    {platform: 'confluentCloud'},
  );

  expect(planRecords(records).problem).toEqual({kind: 'managedPlatform'});
});

test('refuses to remove a broker that stores topics which the workspace lacks', () => {
  const records = buildPlacedRecords(RACKS, {orders: {replicas: [[1]], sizeGB: 10}});
  records.clusters[0].brokers[0].measuredBytes = 11e9;

  expect(planRecords(records, {removedBrokerIds: [1]}).problem).toEqual({
    kind: 'unlistedTopics',
    brokerIds: [1],
  });
});

test('fills the broker whose id the user gave', () => {
  const records = buildPlacedRecords([null], {orders: {replicas: [[1], [1]], sizeGB: 300}});
  const {plan} = planRecords(records, {addedBrokers: [{id: 42, rack: null}]});

  expect(plan.batches.flat().map(move => move.targetReplicas)).toEqual([[42]]);
});

test('does not copy to a broker that is in sync for none of its replicas', () => {
  const records = buildPlacedRecords(RACKS, {
    orders: {replicas: [[1], [3]], sizeGB: 100},
    payments: {replicas: [[3, 2]], sizeGB: 1, placement: {inSyncReplicas: [[3]]}},
  });
  const {plan} = planRecords(records, {removedBrokerIds: [1], diskGoal: 'none'});

  expect(plan.batches.flat().map(move => move.targetReplicas)).toEqual([[3]]);
});

test('gives the same plan for any order of the records', () => {
  const topic = {replicas: [[1], [1], [2]], sizeGB: 100};
  const records = buildPlacedRecords(RACKS, {orders: topic, payments: topic, refunds: topic});

  expect(planRecords({...records, topics: records.topics.toReversed()})).toEqual(
    planRecords(records),
  );
});
