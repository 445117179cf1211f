import {isDiskFullError} from '../../src/services/isDiskFullError';
import {saveTopic} from '../../src/store/commands/topics';
import {buildTopic, WORKSPACE_ID} from '../support/builders';
import {dumpDatabase, fillDisk, freeDiskSpace} from '../support/databaseFaults';
import {openTestWorkspace, reopenWorkspace} from '../support/testWorkspace';
import {buildTopicsCsv, importText} from './csvImport';

const TOPICS_CSV = buildTopicsCsv(100);

async function openWorkspaceOnFullDisk() {
  const workspace = await openTestWorkspace({topics: [buildTopic()]});
  await fillDisk(workspace.services);
  return workspace;
}

test('rejects with an error that isDiskFullError recognizes', async () => {
  const {store} = await openWorkspaceOnFullDisk();

  const [result] = await Promise.allSettled([importText(store, TOPICS_CSV)]);

  expect(isDiskFullError(result.reason)).toBe(true);
});

test('leaves the database unchanged', async () => {
  const {store, services} = await openWorkspaceOnFullDisk();
  const expectedRows = await dumpDatabase(services);

  await expect(importText(store, TOPICS_CSV)).rejects.toThrow('disk is full');

  expect(await dumpDatabase(services)).toEqual(expectedRows);
});

test('stores a retried import once space is free', async () => {
  const {store, services} = await openWorkspaceOnFullDisk();
  await expect(importText(store, TOPICS_CSV)).rejects.toThrow('disk is full');
  await freeDiskSpace(services);

  await importText(store, TOPICS_CSV);

  const queries = (await reopenWorkspace(services)).getQueries();
  expect(queries.listTopicFindings()).toHaveLength(101);
});

test('does not store a failed import together with the next command', async () => {
  const {store, services} = await openWorkspaceOnFullDisk();
  await expect(importText(store, TOPICS_CSV)).rejects.toThrow('disk is full');
  await freeDiskSpace(services);

  await saveTopic(store, {recordId: 'topic-1', fields: {partitions: 12}});

  const queries = (await reopenWorkspace(services)).getQueries();
  expect(queries.getResidentData().topics).toEqual([buildTopic({partitions: 12})]);
});

test('deletes a workspace without allocating a page', async () => {
  const {catalog, services} = await openWorkspaceOnFullDisk();

  await catalog.deleteWorkspace(WORKSPACE_ID);

  expect(await dumpDatabase(services)).toEqual({workspaces: [], records: []});
});
