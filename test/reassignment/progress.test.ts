import {applyImport} from '../../src/store/commands/applyImport';
import {saveBroker} from '../../src/store/commands/cluster';
import {withdrawReassignmentPlan} from '../../src/store/commands/reassignment';
import {
  exportText,
  getProposalStatuses,
  listLoggedStatuses,
  logDecision,
} from '../support/decisionActions';
import {buildImportOptions, parseText} from '../support/importText';
import {proposePlan} from '../support/reassignmentActions';
import {buildPlacedRecords, formatTopicDescription} from '../support/reassignmentWorkspace';
import {openTestWorkspace} from '../support/testWorkspace';

const repeatReplicas = (count, replicas) => Array.from({length: count}, () => replicas);

/** On MSK, emptying broker 1 takes a batch of 10 partitions and one of 2, all to brokers 4 and 2. */
async function openWithPlan(disposition = 'accepted') {
  const topics = {
    orders: {replicas: repeatReplicas(12, [1, 2]), sizeGB: 10},
    payments: {replicas: [[4, 3]], sizeGB: 1},
  };
  const {store} = await openTestWorkspace(
    buildPlacedRecords(['a', 'b', 'b', 'a'], topics, {platform: 'msk'}),
  );
  await proposePlan(store, {removedBrokerIds: [1]});
  return {store, decisionId: await logDecision(store, 'cluster', {disposition})};
}

function importDescription(store, ...descriptionArguments) {
  const parsed = parseText(formatTopicDescription(...descriptionArguments));
  return applyImport(store, parsed, buildImportOptions());
}

function importMovedCount(store, movedCount) {
  return importDescription(store, 'orders', [
    ...repeatReplicas(movedCount, [4, 2]),
    ...repeatReplicas(12 - movedCount, [1, 2]),
  ]);
}

function getBatchStatuses(store) {
  return store.getQueries().getCluster().proposedReassignment.batchStatuses;
}

async function listExecutedFiles(store) {
  return (await exportText(store, 'runbook')).match(/\S+\.json(?= --execute)/g) ?? [];
}

test.each([
  ['accepted', ['move-01.json', 'move-02.json']],
  ['proposed', []],
  ['deferred', []],
  ['rejected', []],
])('a plan that is %s executes %j', async (disposition, expectedFiles) => {
  const {store} = await openWithPlan(disposition);

  expect(await listExecutedFiles(store)).toEqual(expectedFiles);
});

test('a new plan does not inherit the acceptance of the one that it replaces', async () => {
  const {store, decisionId} = await openWithPlan();

  await proposePlan(store, {removedBrokerIds: [1]});

  expect(listLoggedStatuses(store, decisionId)).toEqual(['outdated']);
  expect(await listExecutedFiles(store)).toEqual([]);
});

test('a withdrawn plan has no commands', async () => {
  const {store, decisionId} = await openWithPlan();

  await withdrawReassignmentPlan(store);

  expect(listLoggedStatuses(store, decisionId)).toEqual(['withdrawn']);
  expect(await listExecutedFiles(store)).toEqual([]);
});

test('a plan is excluded until the replication change that it includes is accepted', async () => {
  const {store} = await openTestWorkspace(
    buildPlacedRecords(['a', 'b'], {orders: {replicas: [[1]], proposedReplicationFactor: 2}}),
  );
  await proposePlan(store, {
    replicationChanges: [{topicId: 'orders', topicName: 'orders', replicationFactor: 2}],
  });

  await logDecision(store, 'cluster', {disposition: 'accepted'});

  expect(getProposalStatuses(store)).toEqual({
    reassignment: 'excluded',
    replicationFactor: 'undecided',
  });
});

test('a replication change stays accepted while only some partitions have the new factor', async () => {
  const {store} = await openTestWorkspace(
    buildPlacedRecords(['a', 'b'], {orders: {replicas: [[1], [2]], proposedReplicationFactor: 2}}),
  );
  await logDecision(store, 'orders', {disposition: 'accepted'});

  await importDescription(store, 'orders', [[1, 2], [2]]);

  expect(await exportText(store, 'runbook')).toContain('Batch 1 of 1: 1 partition.');
});

test('an import marks a finished batch as done, and the runbook skips it', async () => {
  const {store} = await openWithPlan();

  await importMovedCount(store, 10);

  expect(getBatchStatuses(store)).toEqual(['done', 'pending']);
  expect(await listExecutedFiles(store)).toEqual(['move-02.json']);
});

test('a finished batch keeps the command that removes its throttle', async () => {
  const {store} = await openWithPlan();

  await importMovedCount(store, 10);

  expect(await exportText(store, 'runbook')).toContain('move-01.json --verify\n');
});

test('an import marks a batch with a running copy as started', async () => {
  const {store} = await openWithPlan();

  await importDescription(
    store,
    'orders',
    [[1, 2], [4, 2, 1], ...repeatReplicas(10, [1, 2])],
    ['', '\tAdding Replicas: 4\tRemoving Replicas: 1'],
  );

  expect(getBatchStatuses(store)).toEqual(['started', 'pending']);
  expect(getProposalStatuses(store)).toEqual({reassignment: 'accepted'});
});

test('an import after a rollback marks the batch as pending again', async () => {
  const {store} = await openWithPlan();
  await importMovedCount(store, 10);

  await importMovedCount(store, 0);

  expect(getBatchStatuses(store)).toEqual(['pending', 'pending']);
});

test('an import that shows every batch as done applies the decision and clears the proposal', async () => {
  const {store, decisionId} = await openWithPlan();

  await importMovedCount(store, 12);

  expect(listLoggedStatuses(store, decisionId)).toEqual(['applied']);
  expect(getProposalStatuses(store)).toEqual({});
});

test.each([
  [
    'a partition of the plan went elsewhere',
    'orders',
    [[4, 3], ...repeatReplicas(11, [1, 2])],
    'excluded',
  ],
  ['a partition outside the plan moved', 'payments', [[4, 2]], 'excluded'],
  ['a new topic is on the broker to remove', 'refunds', [[1, 2]], 'excluded'],
  ['a new topic is on other brokers', 'refunds', [[4, 2]], 'accepted'],
  ['replicas outside the plan are listed in another order', 'payments', [[3, 4]], 'accepted'],
])('when %s (%s %j), the plan is %s', async (_cause, topicName, replicaLists, expectedStatus) => {
  const {store} = await openWithPlan();

  await importDescription(store, topicName, replicaLists);

  expect(getProposalStatuses(store)).toEqual({reassignment: expectedStatus});
});

test.each([{rack: 'b'}, {isFenced: true}, {diskBytes: 1e11}])(
  'the plan has no commands once its destination has %j',
  async fields => {
    const {store} = await openWithPlan();

    await saveBroker(store, {id: 4, ...fields});

    expect(await listExecutedFiles(store)).toEqual([]);
  },
);
