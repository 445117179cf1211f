import {addOmittedChanges, listOmittedChanges} from '../../src/domain/recovery/omittedChanges';
import {createWorkload} from '../../src/domain/recovery/workload';
import {saveRecoveryPlan} from '../../src/store/commands/saveRecoveryPlan';
import {buildGroup, buildTopic} from '../support/builders';
import {getProposalStatuses, logDecision} from '../support/decisionActions';
import {openTestWorkspace} from '../support/testWorkspace';

async function decideProposals(disposition) {
  const {store} = await openTestWorkspace({
    topics: [buildTopic({proposedPartitions: 16, proposedRetentionHours: -1})],
    groups: [buildGroup({proposedProduceRate: 400})],
  });
  await logDecision(store, 'topic-1', {disposition});
  await logDecision(store, 'group-1', {disposition});
  const queries = store.getQueries();
  const workload = createWorkload(queries.getGroup('group-1'), queries, queries.getAssumptions());
  return {store, queries, workload};
}

test.each([
  ['adds consumers', {consumerCount: 8}, ['produceRate', 'partitions', 'retentionHours']],
  ['has its own throttle', {produceRate: 300}, ['partitions', 'retentionHours']],
])(
  'lists the accepted changes that a plan omits when it %s',
  async (_description, planFields, expectedFields) => {
    const {queries, workload} = await decideProposals('accepted');

    const changes = listOmittedChanges({...workload.currentPlan, ...planFields}, workload, queries);

    expect(changes.map(({field}) => field)).toEqual(expectedFields);
  },
);

test('lists no rejected change', async () => {
  const {queries, workload} = await decideProposals('rejected');

  expect(listOmittedChanges(workload.currentPlan, workload, queries)).toEqual([]);
});

test('a plan with the omitted changes added leaves them accepted', async () => {
  const {store, queries, workload} = await decideProposals('accepted');
  const plan = {...workload.currentPlan, consumerCount: 8};
  const changes = listOmittedChanges(plan, workload, queries);

  await saveRecoveryPlan(store, 'group-1', addOmittedChanges(plan, changes, workload));

  expect(getProposalStatuses(store)).toEqual({
    partitions: 'accepted',
    retentionHours: 'accepted',
    produceRate: 'accepted',
    consumers: 'undecided',
  });
});
