import {planBulkActions} from '../../src/features/proposals/bulkItems';
import {compareWorkspace} from '../../src/presentation/comparison/compareWorkspace';
import {saveAssumptions} from '../../src/store/commands/assumptions';
import {importText} from '../faults/csvImport';
import {buildTopic} from '../support/builders';
import {listLoggedStatuses, logDecision} from '../support/decisionActions';
import {openTestWorkspace} from '../support/testWorkspace';

/** Decides on a new topic of 12 partitions and 3 replicas. */
async function decideCreation(disposition) {
  const {store} = await openTestWorkspace({
    topics: [buildTopic({partitions: 12, isPendingCreation: true})],
  });
  return {store, recordId: await logDecision(store, 'topic-1', {disposition})};
}

test.each([
  [12, 3, 'applied'],
  [1, 3, 'withdrawn'],
  [12, 1, 'withdrawn'],
])(
  'a topic imported with %d partitions and %d replicas leaves its creation %s',
  async (partitionCount, replicaCount, expectedStatus) => {
    const {store, recordId} = await decideCreation('accepted');

    await importText(
      store,
      `Topic: orders.v1\tPartitionCount: ${partitionCount}\tReplicationFactor: ${replicaCount}\tConfigs:\n`,
    );

    expect(listLoggedStatuses(store, recordId)).toEqual([expectedStatus]);
  },
);

test.each([
  ['accepted', '36'],
  ['rejected', '0'],
])(
  "a creation that is %s takes Compare's replica total from 0 to %s",
  async (disposition, expectedText) => {
    const queries = (await decideCreation(disposition)).store.getQueries();

    const {totalRows} = compareWorkspace(
      queries.listReviewFindings(),
      queries,
      queries.getAssumptions(),
    );

    expect(totalRows[0]).toMatchObject({currentText: '0', proposedText: expectedText});
  },
);

test('Propose capacity does not select a topic whose creation is accepted', async () => {
  const {store} = await decideCreation('accepted');
  await saveAssumptions(store, {growthPercent: 100});

  const [item] = planBulkActions(store.getQueries()).itemsByAction.propose;

  expect(item.isPreselected).toBe(false);
});
