import {serializeWorkspace} from '../../src/exporters/workspaceJson';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {deleteTopic} from '../../src/store/commands/topics';
import {runTask} from '../../src/tasks/runTask';
import {
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  TEST_TIMESTAMP,
  WORKSPACE_ID,
} from '../support/builders';
import {dumpDatabase, failNextTransaction, INJECTED_ERROR_MESSAGE} from '../support/databaseFaults';
import {openTestWorkspace, readWorkspaceData} from '../support/testWorkspace';
import {buildTopicsCsv, importText} from './csvImport';

/** Enough rows for several INSERT or DELETE statements per operation. */
const TOPIC_COUNT = 450;

const OPERATIONS = {
  'a merge import': ({store}) => importText(store, buildTopicsCsv(TOPIC_COUNT, 300), 'merge'),
  'a replace import': ({store}) => importText(store, buildTopicsCsv(TOPIC_COUNT, 300), 'replace'),
  'a topic deletion': ({store}) => deleteTopic(store, 'topic-1', 'unlink'),
  'a restore': async ({store, catalog}) => {
    const json = serializeWorkspace(await readWorkspaceData(store), TEST_TIMESTAMP);
    return catalog.addWorkspace(() => runTask(parseWorkspaceJson(json)));
  },
  'a duplication': ({catalog}) => catalog.duplicateWorkspace(WORKSPACE_ID),
  'a rename': ({catalog}) => catalog.renameWorkspace(WORKSPACE_ID, 'Renamed'),
  'a workspace deletion': ({catalog}) => catalog.deleteWorkspace(WORKSPACE_ID),
};

async function openPopulatedWorkspace() {
  const workspace = await openTestWorkspace({
    topics: [buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence()],
    decisions: [buildDecision()],
  });
  await importText(workspace.store, buildTopicsCsv(TOPIC_COUNT));
  return workspace;
}

async function countStoredRecords({services}) {
  const {records} = await dumpDatabase(services);
  return records.flatMap(row => JSON.parse(row.json)).length;
}

/** Returns the statements of each transaction of a successful `runOperation`. */
async function recordTransactions(runOperation) {
  const workspace = await openPopulatedWorkspace();
  const spy = jest.spyOn(workspace.services.databaseService, 'executeBatch');
  await runOperation(workspace);
  return spy.mock.calls.map(([statements]) => statements);
}

/** Fails `runOperation` before each statement and before the commit, and yields after each. */
async function* failAtEachStatement(workspace, runOperation) {
  const [statements] = await recordTransactions(runOperation);
  for (let statementCount = 0; statementCount <= statements.length; statementCount++) {
    failNextTransaction(workspace.services, statementCount);
    await expect(runOperation(workspace)).rejects.toThrow(INJECTED_ERROR_MESSAGE);
    yield workspace;
  }
}

describe.each(Object.entries(OPERATIONS))('%s', (_operationName, runOperation) => {
  test('is one transaction', async () => {
    expect(await recordTransactions(runOperation)).toHaveLength(1);
  });

  test('leaves the database unchanged after a failure at any statement', async () => {
    const workspace = await openPopulatedWorkspace();
    const expectedRows = await dumpDatabase(workspace.services);

    for await (const {services} of failAtEachStatement(workspace, runOperation)) {
      expect(await dumpDatabase(services)).toEqual(expectedRows);
    }
  });

  test('leaves the data on screen unchanged after a failure at any statement', async () => {
    const workspace = await openPopulatedWorkspace();
    const expectedQueries = workspace.store.getQueries();
    const expectedSummaries = workspace.catalog.listWorkspaces();

    for await (const {store, catalog} of failAtEachStatement(workspace, runOperation)) {
      expect(store.getQueries()).toBe(expectedQueries);
      expect(catalog.listWorkspaces()).toBe(expectedSummaries);
    }
  });

  test('stores as many records on a retry as without the failure', async () => {
    const reference = await openPopulatedWorkspace();
    await runOperation(reference);
    const workspace = await openPopulatedWorkspace();
    failNextTransaction(workspace.services);
    await expect(runOperation(workspace)).rejects.toThrow(INJECTED_ERROR_MESSAGE);

    await runOperation(workspace);

    expect(await countStoredRecords(workspace)).toBe(await countStoredRecords(reference));
  });

  test('shows the same cards before and after a restart', async () => {
    const workspace = await openPopulatedWorkspace();

    await runOperation(workspace);

    const reopenedCatalog = await openCatalog(workspace.services);
    expect(reopenedCatalog.listWorkspaces()).toEqual(workspace.catalog.listWorkspaces());
  });
});
