import {saveTopic} from '../../src/store/commands/topics';
import {buildTopic} from '../support/builders';
import {openTestWorkspace, readWorkspaceData, reopenWorkspace} from '../support/testWorkspace';
import {buildTopicsCsv, importText} from './csvImport';

/** Makes the next read of `finding.id` throw. */
function failNextIdRead(finding) {
  const descriptor = Object.getOwnPropertyDescriptor(finding, 'id');
  Object.defineProperty(finding, 'id', {
    get() {
      Object.defineProperty(finding, 'id', descriptor);
      throw new Error('Injected failure');
    },
  });
}

/** The import spans several tinybase transactions, and the recomputation throws after the last. */
async function failImport(store) {
  failNextIdRead(store.getQueries().getFinding('topic-1'));

  const error = await importText(store, buildTopicsCsv(450), 'replace').catch(reason => reason);

  // The stack shows that the recomputation, and no earlier step, read the finding.
  expect(error.stack).toMatch(/Injected failure[^]*updateView/);
}

test('a recomputation that throws leaves nothing of its command to the next one', async () => {
  const {services, store} = await openTestWorkspace({topics: [buildTopic()]});
  await failImport(store);

  await saveTopic(store, {recordId: 'topic-1', fields: {partitions: 12}});

  const expectedData = {topics: [buildTopic({partitions: 12})], evidence: [], imports: []};
  expect(await readWorkspaceData(store)).toMatchObject(expectedData);
  expect(await readWorkspaceData(await reopenWorkspace(services))).toMatchObject(expectedData);
});

test('a recomputation that throws does not affect Undo of the previous command', async () => {
  const {store} = await openTestWorkspace({topics: [buildTopic()]});
  const commit = await importText(store, 'name,partitions\ninvoices,6');
  await failImport(store);

  await commit.undoChanges();

  expect((await readWorkspaceData(store)).topics).toEqual([buildTopic()]);
});

test('a command that fails notifies no subscriber', async () => {
  const {store} = await openTestWorkspace({topics: [buildTopic()]});
  const listener = jest.fn();
  store.subscribe(listener);

  await failImport(store);

  expect(listener).not.toHaveBeenCalled();
});
