import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {setDisposition} from '../../../test/support/decisionActions';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {saveAssumptions} from './assumptions';
import {saveBulkProposal, saveProposalRevisions} from './bulkProposal';

function getProposedPartitions(store) {
  return store.getQueries().getTopic('topic-1').proposedPartitions;
}

// A peak of 50 MB/s needs 8 partitions, and 11 with 50% growth.
async function proposeAndSetGrowth(partitions, initialGrowthPercent, growthPercent) {
  const {store} = await openTestWorkspace({
    topics: [buildTopic({partitions})],
    assumptions: buildAssumptions({growthPercent: initialGrowthPercent}),
  });
  await saveBulkProposal(store, {topicIds: ['topic-1'], logsDecisions: true});
  await saveAssumptions(store, buildAssumptions({growthPercent}));
  return store;
}

test('resizing follows a higher growth, and so does the open decision', async () => {
  const store = await proposeAndSetGrowth(6, 0, 50);

  await saveProposalRevisions(store, ['topic-1'], 'resize');

  expect(store.getQueries().listDecisions()).toMatchObject([
    {title: 'Raise orders.v1 to 11 partitions'},
  ]);
});

test('resizing withdraws a proposal that is no longer needed', async () => {
  const store = await proposeAndSetGrowth(8, 50, 0);

  await saveProposalRevisions(store, ['topic-1'], 'resize');

  expect(getProposedPartitions(store)).toBeNull();
});

test.each(['resize', 'withdraw'])('%s leaves an accepted proposal as it is', async action => {
  const store = await proposeAndSetGrowth(6, 0, 50);
  await setDisposition(store, store.getQueries().listDecisions()[0].id, 'accepted');

  await saveProposalRevisions(store, ['topic-1'], action);

  expect(getProposedPartitions(store)).toBe(8);
});

test.each([
  [7, 8],
  [12, 12],
])('resizing a typed proposal of %d gives %d', async (proposedPartitions, expected) => {
  const {store} = await openTestWorkspace({
    topics: [buildTopic({partitions: 6, proposedPartitions})],
  });

  await saveProposalRevisions(store, ['topic-1'], 'resize');

  expect(getProposedPartitions(store)).toBe(expected);
});

test('Undo of a withdrawal restores the proposal and its decision', async () => {
  const store = await proposeAndSetGrowth(6, 0, 0);
  const {topics, decisions} = store.getQueries().getResidentData();

  await (await saveProposalRevisions(store, ['topic-1'], 'withdraw')).undoChanges();

  expect(store.getQueries().getResidentData()).toMatchObject({topics, decisions});
});
