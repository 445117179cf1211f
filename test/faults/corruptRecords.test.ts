import {createEmptyWorkspaceData} from '../../src/domain/workspace/workspaceData';
import {serializeWorkspace} from '../../src/exporters/workspaceJson';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveTopic} from '../../src/store/commands/topics';
import {runTask} from '../../src/tasks/runTask';
import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  TEST_TIMESTAMP,
  WORKSPACE_ID,
} from '../support/builders';
import {dumpDatabase, executeSql} from '../support/databaseFaults';
import {openTestWorkspace, readWorkspaceData, reopenWorkspace} from '../support/testWorkspace';

const READABLE_TOPIC = buildTopic({id: 'topic-0', name: 'returns'});

function openPopulatedWorkspace() {
  return openTestWorkspace({
    topics: [READABLE_TOPIC, buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence()],
    decisions: [buildDecision()],
  });
}

async function openWithCorruptTopic(json = '{"id":') {
  const {services} = await openPopulatedWorkspace();
  await executeSql(services, "UPDATE records SET json = ? WHERE row_id = 'topic-1'", [json]);
  const catalog = await openCatalog(services);
  return {services, catalog, store: await catalog.openWorkspace(WORKSPACE_ID)};
}

describe('a corrupt record', () => {
  test.each([
    ['truncated JSON', '{"id":"topic-1",'],
    ['an empty string', ''],
    ['a leading U+FFFD', '\uFFFD{'],
    ['null', 'null'],
    ['an array', '[]'],
    ['a missing field', JSON.stringify({...buildTopic(), owner: undefined})],
    ['a field of the wrong type', JSON.stringify(buildTopic({partitions: '8'}))],
    ['a value out of range', JSON.stringify(buildTopic({partitions: 3e9}))],
    ['the id of another row', JSON.stringify(buildTopic({id: 'topic-9'}))],
    ['the id of another workspace', JSON.stringify(buildTopic({workspaceId: 'workspace-9'}))],
    ['the name of another topic', JSON.stringify(buildTopic({name: 'returns'}))],
  ])('is counted as unreadable when it has %s', async (_description, json) => {
    const {store} = await openWithCorruptTopic(json);

    expect(store.unreadableRecordCount).toBe(1);
  });

  test.each(['assumptions', 'groups', 'evidence', 'decisions'])(
    'is counted as unreadable in the %s table',
    async tableId => {
      const {services} = await openPopulatedWorkspace();
      await executeSql(services, "UPDATE records SET json = '{}' WHERE table_id = ?", [tableId]);

      const store = await reopenWorkspace(services);

      expect((await store.loadWorkspaceData()).unreadableRecordCount).toBe(1);
    },
  );

  test('is counted as unreadable when its table is unknown', async () => {
    const {services} = await openPopulatedWorkspace();
    await executeSql(services, "UPDATE records SET table_id = 'other' WHERE row_id = 'topic-1'");

    expect((await reopenWorkspace(services)).unreadableRecordCount).toBe(1);
  });

  test('makes the workspace read-only', async () => {
    const {store, services} = await openWithCorruptTopic();
    const expectedRows = await dumpDatabase(services);

    await expect(saveTopic(store, {fields: {name: 'new', partitions: 1}})).rejects.toThrow(
      'read-only',
    );

    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('leaves its groups unlinked', async () => {
    const {store} = await openWithCorruptTopic();

    expect(store.getQueries().getGroup('group-1')).toEqual(buildGroup({topicId: null}));
  });

  test('has its evidence omitted', async () => {
    const {store} = await openWithCorruptTopic();

    expect((await readWorkspaceData(store)).evidence).toEqual([]);
  });

  test('does not prevent exporting and restoring the readable records', async () => {
    const {store} = await openWithCorruptTopic();

    const json = serializeWorkspace(await readWorkspaceData(store), TEST_TIMESTAMP);

    expect(runTask(parseWorkspaceJson(json))).toMatchObject({
      topics: [READABLE_TOPIC],
      groups: [buildGroup({topicId: null})],
      decisions: [buildDecision()],
    });
  });

  test('is absent from a duplicate, which is writable', async () => {
    const {catalog} = await openWithCorruptTopic();

    const {workspaceId: copyId} = await catalog.duplicateWorkspace(WORKSPACE_ID);

    expect((await catalog.openWorkspace(copyId)).unreadableRecordCount).toBe(0);
  });

  test('does not affect another workspace', async () => {
    const {catalog, services} = await openWithCorruptTopic();

    const otherId = await catalog.addWorkspace(context =>
      createEmptyWorkspaceData('Other', context),
    );

    expect((await reopenWorkspace(services, otherId)).unreadableRecordCount).toBe(0);
  });
});

describe('missing assumptions', () => {
  async function openWithoutAssumptions() {
    const {services} = await openTestWorkspace({
      assumptions: buildAssumptions({growthPercent: 50}),
    });
    await executeSql(services, "DELETE FROM records WHERE table_id = 'assumptions'");
    return reopenWorkspace(services);
  }

  test('are counted as unreadable', async () => {
    expect((await openWithoutAssumptions()).unreadableRecordCount).toBe(1);
  });

  test('are replaced by the defaults', async () => {
    const store = await openWithoutAssumptions();

    expect(store.getQueries().getAssumptions()).toEqual(buildAssumptions());
  });
});

describe('a corrupt workspace row', () => {
  async function createDatabaseWithCorruptRow() {
    const {services, catalog} = await openPopulatedWorkspace();
    await catalog.addWorkspace(context => createEmptyWorkspaceData('Other', context));
    await executeSql(services, "UPDATE workspaces SET json = '{' WHERE id = ?", [WORKSPACE_ID]);
    return services;
  }

  test('is listed with its record counts beside the other workspaces', async () => {
    const catalog = await openCatalog(await createDatabaseWithCorruptRow());

    expect(catalog.listWorkspaces()).toMatchObject([
      {name: 'Other'},
      {name: 'Recovered workspace', topicCount: 2, groupCount: 1},
    ]);
  });

  test('does not prevent opening its records', async () => {
    const store = await reopenWorkspace(await createDatabaseWithCorruptRow());

    expect(store.getQueries().getTopic('topic-1')).toEqual(buildTopic());
  });
});
