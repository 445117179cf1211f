import {buildTopicsCsv, importText} from '../../../test/faults/csvImport';
import {buildEvidence, buildGroup, buildTopic, WORKSPACE_ID} from '../../../test/support/builders';
import {dumpDatabase, executeSql, failNextTransaction} from '../../../test/support/databaseFaults';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {deleteTopic, saveTopic} from '../commands/topics';

const TOPICS_CSV = 'name,partitions\ninvoices,6';

function openPopulatedWorkspace() {
  return openTestWorkspace({
    topics: [buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence()],
  });
}

function saveOwner(store) {
  return saveTopic(store, {recordId: 'topic-1', fields: {owner: 'search-team'}});
}

test('restores the records and evidence that a Replace deleted', async () => {
  const {services, store} = await openPopulatedWorkspace();
  const expectedRows = await dumpDatabase(services);
  const commit = await importText(store, TOPICS_CSV, 'replace');

  await commit.undoChanges();

  expect(await dumpDatabase(services)).toEqual(expectedRows);
});

describe('an import that spans several tinybase transactions', () => {
  async function importManyTopics() {
    const {services, store} = await openPopulatedWorkspace();
    await saveOwner(store);
    const expectedRows = await dumpDatabase(services);
    const commit = await importText(store, buildTopicsCsv(450), 'replace');
    return {services, store, commit, expectedRows};
  }

  test('is undone whole, and no further', async () => {
    const {services, commit, expectedRows} = await importManyTopics();

    await commit.undoChanges();

    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('is undone by a retry after Undo failed to save', async () => {
    const {services, commit, expectedRows} = await importManyTopics();
    failNextTransaction(services);
    await expect(commit.undoChanges()).rejects.toThrow();

    await commit.undoChanges();

    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('notifies a subscriber of its Undo once', async () => {
    const {store, commit} = await importManyTopics();
    const listener = jest.fn();
    store.subscribe(listener);

    await commit.undoChanges();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('restores an unreadable evidence row of a deleted record', async () => {
  const {services, store} = await openPopulatedWorkspace();
  await executeSql(
    services,
    "UPDATE records SET json = '{', is_unmigrated = 1 WHERE table_id = 'evidence'",
  );
  const expectedRows = await dumpDatabase(services);
  const commit = await deleteTopic(store, 'topic-1', 'delete');

  await commit.undoChanges();

  expect(await dumpDatabase(services)).toEqual(expectedRows);
});

test('is refused after a later change', async () => {
  const {store} = await openPopulatedWorkspace();
  const commit = await importText(store, TOPICS_CSV);
  await saveOwner(store);

  expect(await commit.undoChanges()).toBe(false);
});

test('stays available after a later command that failed', async () => {
  const {services, store} = await openPopulatedWorkspace();
  const expectedRows = await dumpDatabase(services);
  const commit = await importText(store, TOPICS_CSV);
  failNextTransaction(services);
  await expect(saveOwner(store)).rejects.toThrow();

  await commit.undoChanges();

  expect(await dumpDatabase(services)).toEqual(expectedRows);
});

test('undoes one command when it is called twice', async () => {
  const {store} = await openPopulatedWorkspace();
  await saveOwner(store);
  const commit = await importText(store, TOPICS_CSV);

  await Promise.all([commit.undoChanges(), commit.undoChanges()]);

  expect(store.getQueries().getResidentData().topics).toMatchObject([{owner: 'search-team'}]);
});

test('does not recreate a deleted workspace', async () => {
  const {services, catalog, store} = await openPopulatedWorkspace();
  const commit = await deleteTopic(store, 'topic-1', 'delete');
  await catalog.deleteWorkspace(WORKSPACE_ID);

  await commit.undoChanges();

  expect(await dumpDatabase(services)).toEqual({workspaces: [], records: []});
});

test('notifies a subscriber once', async () => {
  const {store} = await openPopulatedWorkspace();
  const commit = await importText(store, TOPICS_CSV);
  const listener = jest.fn();
  store.subscribe(listener);

  await commit.undoChanges();

  expect(listener).toHaveBeenCalledTimes(1);
});
