import {createEmptyWorkspaceData} from '../../src/domain/workspace/workspaceData';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveTopic} from '../../src/store/commands/topics';
import {buildTopic, WORKSPACE_ID} from '../support/builders';
import {dumpDatabase, failNextTransaction, suspendNextTransaction} from '../support/databaseFaults';
import {openTestWorkspace, readWorkspaceData, reopenWorkspace} from '../support/testWorkspace';
import {buildTopicsCsv, importText} from './csvImport';

function patchTopic(store, fields) {
  return saveTopic(store, {recordId: 'topic-1', fields});
}

async function readStoredTopic(services) {
  return (await reopenWorkspace(services)).getQueries().getTopic('topic-1');
}

function addOtherWorkspace(catalog) {
  return catalog.addWorkspace(context => createEmptyWorkspaceData('Other', context));
}

describe('overlapping commands', () => {
  test('keep both patches of one record', async () => {
    const {store, services} = await openTestWorkspace({topics: [buildTopic()]});

    await Promise.all([patchTopic(store, {partitions: 12}), patchTopic(store, {notes: 'Checked'})]);

    expect(await readStoredTopic(services)).toEqual(buildTopic({partitions: 12, notes: 'Checked'}));
  });

  test('store only the second patch when the first one fails', async () => {
    const {store, services} = await openTestWorkspace({topics: [buildTopic()]});
    failNextTransaction(services);

    await Promise.allSettled([
      patchTopic(store, {partitions: 12}),
      patchTopic(store, {notes: 'Checked'}),
    ]);

    expect(await readStoredTopic(services)).toEqual(buildTopic({notes: 'Checked'}));
  });

  test.each(['topics', 'evidence'])(
    'add %s once when one file is imported twice',
    async tableId => {
      const {store} = await openTestWorkspace();

      await Promise.all([
        importText(store, buildTopicsCsv(3)),
        importText(store, buildTopicsCsv(3)),
      ]);

      expect((await readWorkspaceData(store))[tableId]).toHaveLength(3);
    },
  );

  test('keep both a rename of the workspace and a new record count', async () => {
    const {store, catalog, services} = await openTestWorkspace();

    await Promise.all([
      catalog.renameWorkspace(WORKSPACE_ID, 'Renamed'),
      importText(store, buildTopicsCsv(3)),
    ]);

    const reopenedCatalog = await openCatalog(services);
    expect(reopenedCatalog.listWorkspaces()).toMatchObject([{name: 'Renamed', topicCount: 3}]);
  });
});

describe('during a save', () => {
  async function startSuspendedSave() {
    const workspace = await openTestWorkspace({topics: [buildTopic()]});
    const otherWorkspaceId = await addOtherWorkspace(workspace.catalog);
    const {started, resume} = suspendNextTransaction(workspace.services);
    const pendingSave = patchTopic(workspace.store, {partitions: 12});
    await started;

    async function finishSave() {
      // Lets any operation that is not waiting for the save finish first.
      await new Promise(resolve => setImmediate(resolve));
      resume();
      await pendingSave;
    }
    return {...workspace, otherWorkspaceId, finishSave};
  }

  test('queries return the committed record', async () => {
    const {store} = await startSuspendedSave();

    expect(store.getQueries().getTopic('topic-1').partitions).toBe(8);
  });

  test('reopening the workspace waits for the save', async () => {
    const {catalog, finishSave} = await startSuspendedSave();

    const pendingQueries = catalog.openWorkspace(WORKSPACE_ID).then(store => store.getQueries());
    await finishSave();

    expect((await pendingQueries).getTopic('topic-1').partitions).toBe(12);
  });

  test('opening another workspace does not discard the save', async () => {
    const {catalog, services, otherWorkspaceId, finishSave} = await startSuspendedSave();

    await Promise.all([catalog.openWorkspace(otherWorkspaceId), finishSave()]);

    expect((await readStoredTopic(services)).partitions).toBe(12);
  });

  test('a duplicate includes the saved change', async () => {
    const {catalog, finishSave} = await startSuspendedSave();

    const [{workspaceId: copyId}] = await Promise.all([
      catalog.duplicateWorkspace(WORKSPACE_ID),
      finishSave(),
    ]);

    const copy = await catalog.openWorkspace(copyId);
    expect(copy.getQueries().findTopicByName('orders.v1').partitions).toBe(12);
  });

  test('deleting the workspace leaves none of its rows', async () => {
    const {catalog, services, finishSave} = await startSuspendedSave();

    await Promise.all([catalog.deleteWorkspace(WORKSPACE_ID), finishSave()]);

    expect(JSON.stringify(await dumpDatabase(services))).not.toContain(WORKSPACE_ID);
  });
});

describe('a command issued after leaving the workspace', () => {
  test('is stored while another workspace is open', async () => {
    const {store, catalog, services} = await openTestWorkspace({topics: [buildTopic()]});
    await catalog.openWorkspace(await addOtherWorkspace(catalog));

    await patchTopic(store, {partitions: 12});

    expect((await readStoredTopic(services)).partitions).toBe(12);
  });

  test('appears in the reopened workspace', async () => {
    const {store, catalog} = await openTestWorkspace({topics: [buildTopic()]});
    const reopenedStore = await catalog.openWorkspace(WORKSPACE_ID);

    await patchTopic(store, {partitions: 12});

    expect(reopenedStore.getQueries().getTopic('topic-1').partitions).toBe(12);
  });

  test('is rejected once another store has loaded the workspace', async () => {
    const {store, catalog} = await openTestWorkspace({topics: [buildTopic()]});
    await catalog.openWorkspace(await addOtherWorkspace(catalog));
    await catalog.openWorkspace(WORKSPACE_ID);

    await expect(patchTopic(store, {partitions: 12})).rejects.toThrow('Store is closed');
  });

  test('is rejected once the workspace is deleted', async () => {
    const {store, catalog} = await openTestWorkspace({topics: [buildTopic()]});
    await catalog.deleteWorkspace(WORKSPACE_ID);

    await expect(patchTopic(store, {partitions: 12})).rejects.toThrow('Store is closed');
  });
});
