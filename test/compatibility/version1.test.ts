// Every release must open these files. Once version 1 is released, never regenerate them.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {createSqlJsDatabaseService} from '../../dev/sqlJsDatabase';
import {compareCodeUnits} from '../../src/domain/text';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveTopic} from '../../src/store/commands/topics';
import {runTask} from '../../src/tasks/runTask';
import {createFakeServices} from '../support/fakeServices';
import {readWorkspaceData} from '../support/testWorkspace';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version-1', fileName));
}

const DERIVED_KEYS = ['riskScore', 'riskBand'];
const EXPECTED_DATA = JSON.parse(readFixture('workspace.json').toString(), (key, value) =>
  DERIVED_KEYS.includes(key) ? undefined : value,
);
EXPECTED_DATA.topics = EXPECTED_DATA.topics.map(({strimziResource, ...fields}) => ({
  ...fields,
  topicResource: strimziResource && {...strimziResource, operator: 'strimzi', isManaged: true},
}));

EXPECTED_DATA.decisions = EXPECTED_DATA.decisions.map(({decidedChanges, ...fields}) => ({
  ...fields,
  entries: (decidedChanges ?? []).map(change => ({change})),
}));

async function openDatabaseFixture() {
  const {Database} = await initSqlJs();
  const databaseService = createSqlJsDatabaseService(new Database(readFixture('database.sqlite')));
  return openCatalog(await createFakeServices({databaseService}));
}

async function restoreJsonFixture() {
  const catalog = await openCatalog(await createFakeServices());
  await catalog.addWorkspace(() =>
    runTask(parseWorkspaceJson(readFixture('workspace.json').toString())),
  );
  return catalog;
}

function sortById(records) {
  return [...records].sort((left, right) => compareCodeUnits(left.id, right.id));
}

describe.each([
  ['database', openDatabaseFixture],
  ['workspace JSON', restoreJsonFixture],
])('the version 1 %s', (_fixtureName, openFixtureCatalog) => {
  async function openFixtureStore() {
    const catalog = await openFixtureCatalog();
    return catalog.openWorkspace(EXPECTED_DATA.workspace.id);
  }

  test('lists its workspace with the record counts', async () => {
    const catalog = await openFixtureCatalog();

    expect(catalog.listWorkspaces()).toMatchObject([
      {name: 'Peak season', topicCount: 3, groupCount: 2, openDecisionCount: 2},
    ]);
  });

  test('keeps its assumptions', async () => {
    const store = await openFixtureStore();

    expect(store.getQueries().getAssumptions()).toMatchObject(EXPECTED_DATA.assumptions);
  });

  test.each(['topics', 'evidence', 'decisions', 'imports'])(
    'keeps every field of its %s',
    async tableId => {
      const store = await openFixtureStore();

      const records = (await readWorkspaceData(store))[tableId];

      expect(sortById(records)).toMatchObject(sortById(EXPECTED_DATA[tableId]));
    },
  );

  test('keeps the fields of its groups, which each have one topic', async () => {
    const store = await openFixtureStore();

    const {groups} = await readWorkspaceData(store);

    const flatGroups = sortById(groups).map(group => ({...group, ...group.subscriptions[0]}));
    const expectedGroups = sortById(EXPECTED_DATA.groups).map(group =>
      Object.fromEntries(
        Object.entries({...group, groupId: group.kafkaGroupId ?? group.groupId}).filter(
          ([key]) => key !== 'kafkaGroupId' && key !== 'snapshot',
        ),
      ),
    );
    expect(flatGroups).toMatchObject(expectedGroups);
  });

  test('accepts a new topic', async () => {
    const store = await openFixtureStore();

    await saveTopic(store, {fields: {name: 'archive', partitions: 6}});

    expect(store.getQueries().listTopicFindings()).toHaveLength(4);
  });
});
