import {planBulkProposal} from '../../src/domain/capacity/bulkProposal';
import {compareRecord} from '../../src/presentation/comparison/compareRecord';
import {applyImport} from '../../src/store/commands/applyImport';
import {buildTopic} from '../support/builders';
import {buildImportOptions, parseText} from '../support/importText';
import {formatTopicDescription} from '../support/reassignmentWorkspace';
import {openTestWorkspace} from '../support/testWorkspace';

/** The description has `ReplicationFactor: 3`, which is the replica count of partition 0 only. */
async function importMixedTopic(topicOverrides = {}) {
  const topic = buildTopic({name: 'orders', partitions: 3, peakMBps: 1, ...topicOverrides});
  const {store} = await openTestWorkspace({topics: [topic]});
  const description = formatTopicDescription('orders', [[1, 2, 3], [2], [3]]);
  await applyImport(store, parseText(description), buildImportOptions());
  const queries = store.getQueries();
  return {finding: queries.getFinding(topic.id), queries};
}

test('a topic is scored by its least replicated partition', async () => {
  const {finding} = await importMixedTopic();

  expect(finding.risk.factors).toEqual(['lowReplication']);
});

test('one partition with one replica raises the alert', async () => {
  const {finding} = await importMixedTopic();

  expect(finding.alerts).toEqual(['singleReplica']);
});

test('the bulk proposal raises the other partitions to the minimum', async () => {
  const {finding, queries} = await importMixedTopic();

  const {proposals} = planBulkProposal([finding.topic], queries.getAssumptions());

  expect(proposals).toMatchObject([{replicationFactor: 3}]);
});

test('a proposed factor applies to every partition', async () => {
  const {finding, queries} = await importMixedTopic({
    replicationFactor: 1,
    proposedReplicationFactor: 3,
  });

  expect(compareRecord(finding, queries, queries.getAssumptions())).toMatchObject({
    currentRisk: {score: 20},
    proposedRisk: {score: 0},
    proposedAlerts: [],
  });
});
