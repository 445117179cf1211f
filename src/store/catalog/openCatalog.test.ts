import {
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
  WORKSPACE_ID,
} from '../../../test/support/builders';
import {createFakeServices} from '../../../test/support/fakeServices';
import {
  openTestWorkspace,
  readWorkspaceData,
  reopenWorkspace,
} from '../../../test/support/testWorkspace';
import {saveTopic} from '../commands/topics';
import {openCatalog} from './openCatalog';

const RECORDS = {
  topics: [buildTopic()],
  groups: [buildGroup()],
  evidence: [buildEvidence()],
  decisions: [buildDecision()],
};

function listNames(catalog) {
  return catalog.listWorkspaces().map(workspace => workspace.name);
}

describe('openCatalog', () => {
  test('lists no workspace in a new database', async () => {
    const catalog = await openCatalog(await createFakeServices());

    expect(catalog.listWorkspaces()).toEqual([]);
  });

  test('reads no record', async () => {
    const {services} = await openTestWorkspace(RECORDS);
    const execute = jest.spyOn(services.databaseService, 'execute');

    await openCatalog(services);

    expect(JSON.stringify(execute.mock.calls)).not.toContain('records');
  });

  test('returns the counts that the last command stored', async () => {
    const {store, services} = await openTestWorkspace(RECORDS);
    await saveTopic(store, {fields: {name: 'returns', partitions: 1, peakMBps: 50}});

    const [summary] = (await openCatalog(services)).listWorkspaces();

    expect(summary).toMatchObject({
      topicCount: 2,
      groupCount: 1,
      openDecisionCount: 1,
      bandCounts: {critical: 0, high: 1, medium: 0, low: 2},
    });
  });
});

describe('addWorkspace', () => {
  test('stores identical records when no id collides', async () => {
    const {store} = await openTestWorkspace(RECORDS);

    expect(await readWorkspaceData(store)).toEqual(buildWorkspaceData(RECORDS));
  });

  test('assigns a new id when the workspace id exists', async () => {
    const {catalog} = await openTestWorkspace(RECORDS);

    expect(await catalog.addWorkspace(() => buildWorkspaceData())).not.toBe(WORKSPACE_ID);
  });

  test('does not modify the workspace whose id collides', async () => {
    const {catalog, services} = await openTestWorkspace(RECORDS);

    await catalog.addWorkspace(() => buildWorkspaceData({topics: [buildTopic({partitions: 1})]}));

    const store = await reopenWorkspace(services);
    expect(await readWorkspaceData(store)).toEqual(buildWorkspaceData(RECORDS));
  });

  test('stores a topic whose id is __proto__', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic({id: '__proto__'})]});

    expect(store.getQueries().listTopicFindings()).toHaveLength(1);
  });
});

describe('renameWorkspace', () => {
  test('updates the open store', async () => {
    const {catalog, store} = await openTestWorkspace();

    await catalog.renameWorkspace(WORKSPACE_ID, 'Renamed');

    expect(store.getQueries().getWorkspace().name).toBe('Renamed');
  });

  test('preserves a name with NUL and a lone surrogate across a restart', async () => {
    const {catalog, services} = await openTestWorkspace();

    await catalog.renameWorkspace(WORKSPACE_ID, 'a\u0000b\uD83D');

    expect(listNames(await openCatalog(services))).toEqual(['a\u0000b\uD83D']);
  });

  test('rejects a name of 81 characters', async () => {
    const {catalog} = await openTestWorkspace();

    await expect(catalog.renameWorkspace(WORKSPACE_ID, 'x'.repeat(81))).rejects.toThrow(
      'at most 80',
    );
  });

  test('moves the workspace to the start of the list', async () => {
    const {catalog, services} = await openTestWorkspace();
    const {workspaceId: copyId} = await catalog.duplicateWorkspace(WORKSPACE_ID);
    services.clock.setCurrentTime(new Date('2027-02-01T00:00:00.000Z'));

    await catalog.renameWorkspace(copyId, 'Renamed');

    expect(listNames(catalog)).toEqual(['Renamed', 'Peak season']);
  });
});

describe('duplicateWorkspace', () => {
  test('copies the records into a workspace with a new id', async () => {
    const {catalog} = await openTestWorkspace(RECORDS);

    const copy = await catalog.openWorkspace(
      (await catalog.duplicateWorkspace(WORKSPACE_ID)).workspaceId,
    );

    expect((await readWorkspaceData(copy)).topics).toEqual([buildTopic({workspaceId: 'id-1'})]);
  });

  test('numbers repeated copies', async () => {
    const {catalog} = await openTestWorkspace();

    await catalog.duplicateWorkspace(WORKSPACE_ID);
    await catalog.duplicateWorkspace(WORKSPACE_ID);

    expect(listNames(catalog)).toEqual(['Peak season', 'Peak season copy', 'Peak season copy 2']);
  });

  test('keeps the name of the copy within 80 characters', async () => {
    const {catalog} = await openTestWorkspace();
    await catalog.renameWorkspace(WORKSPACE_ID, 'x'.repeat(80));

    await catalog.duplicateWorkspace(WORKSPACE_ID);

    expect(listNames(catalog)).toContain(`${'x'.repeat(74)}… copy`);
  });
});

test('deleteWorkspace keeps the records of other workspaces', async () => {
  const {catalog, services} = await openTestWorkspace(RECORDS);

  await catalog.deleteWorkspace((await catalog.duplicateWorkspace(WORKSPACE_ID)).workspaceId);

  const store = await reopenWorkspace(services);
  expect(await readWorkspaceData(store)).toEqual(buildWorkspaceData(RECORDS));
});
