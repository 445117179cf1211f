import {openCatalog} from '../../src/store/catalog/openCatalog';
import {
  dumpDatabase,
  executeSql,
  failNextTransaction,
  fillDisk,
  freeDiskSpace,
  INJECTED_ERROR_MESSAGE,
} from '../support/databaseFaults';
import {readWorkspaceData} from '../support/testWorkspace';
import {
  createVersion1Services,
  openOnlyWorkspace,
  openVersion1Database,
  readVersion1Records,
} from '../support/version1Database';

async function dumpSchemaAndRows(services) {
  return {
    version: await executeSql(services, 'PRAGMA user_version'),
    schema: await executeSql(services, 'SELECT sql FROM sqlite_master'),
    rows: await dumpDatabase(services),
  };
}

function selectStoredRows(services, jsonPattern) {
  return executeSql(
    services,
    'SELECT workspace_id, table_id, row_id, json FROM records WHERE json LIKE ?',
    [jsonPattern],
  );
}

describe('a failed migration', () => {
  async function countMigrationStatements() {
    const services = await createVersion1Services('multi-topic-groups');
    const spy = jest.spyOn(services.databaseService, 'executeBatch');
    await openCatalog(services);
    expect(spy).toHaveBeenCalledTimes(1);
    return spy.mock.calls[0][0].length;
  }

  test('leaves version 1 untouched after a failure at any statement', async () => {
    const totalCount = await countMigrationStatements();
    const services = await createVersion1Services('multi-topic-groups');
    const expectedDump = await dumpSchemaAndRows(services);

    for (let statementCount = 0; statementCount <= totalCount; statementCount++) {
      failNextTransaction(services, statementCount);
      await expect(openCatalog(services)).rejects.toThrow(INJECTED_ERROR_MESSAGE);

      expect(await dumpSchemaAndRows(services)).toEqual(expectedDump);
    }
  });

  test('gives the same records on a retry after a full disk', async () => {
    const expectedData = await readWorkspaceData(await openVersion1Database('multi-topic-groups'));
    const services = await createVersion1Services('multi-topic-groups');
    await fillDisk(services);
    await expect(openCatalog(services)).rejects.toThrow('disk is full');

    await freeDiskSpace(services);

    expect(await readWorkspaceData(await openOnlyWorkspace(services))).toEqual(expectedData);
  });
});

describe('a corrupt version 1 row', () => {
  test('is stored unchanged', async () => {
    const services = await createVersion1Services('corrupt-row');
    const {id} = readVersion1Records('corrupt-row').groups.find(
      ({groupId}) => groupId === 'ledger',
    );
    const [expectedRow] = await selectStoredRows(services, `{"id":"${id}"%`);

    await openCatalog(services);

    expect(await selectStoredRows(services, `{"id":"${id}"%`)).toEqual([expectedRow]);
  });

  test('keeps its evidence in the database', async () => {
    const services = await createVersion1Services('corrupt-row');

    await openCatalog(services);

    expect(await selectStoredRows(services, '%"entityType":"group"%')).toHaveLength(2);
  });

  test('does not prevent reading the other rows', async () => {
    const store = await openVersion1Database('corrupt-row');

    expect(await store.loadWorkspaceData()).toMatchObject({
      unreadableRecordCount: 1,
      data: {topics: [{name: 'orders'}, {name: 'payments'}], groups: [{groupId: 'billing'}]},
    });
  });

  test('stays unreadable when the current format would accept it', async () => {
    const services = await createVersion1Services('corrupt-evidence');
    await executeSql(
      services,
      `UPDATE records SET json = json_set(json, '$.strimziResource', 'corrupt')
        WHERE json ->> 'name' = 'payments'`,
    );

    expect((await openOnlyWorkspace(services)).unreadableRecordCount).toBe(1);
  });

  test('in the workspaces table does not prevent migrating the records', async () => {
    const services = await createVersion1Services('multi-topic-groups');
    await executeSql(services, "UPDATE workspaces SET json = '{'");

    const {data, unreadableRecordCount} = await (
      await openOnlyWorkspace(services)
    ).loadWorkspaceData();

    expect(unreadableRecordCount).toBe(0);
    expect(data.topics).toHaveLength(5);
  });
});

describe('a corrupt version 1 evidence entry', () => {
  test('is the only entry that a copy lacks', async () => {
    const catalog = await openCatalog(await createVersion1Services('corrupt-evidence'));
    const expectedIds = readVersion1Records('corrupt-evidence')
      .evidence.filter(({text}) => text !== 'Corrupt note.')
      .map(({id}) => id);

    const copy = await catalog.duplicateWorkspace(catalog.listWorkspaces()[0].id);

    const {evidence} = await readWorkspaceData(await catalog.openWorkspace(copy.workspaceId));
    expect(evidence.map(({id}) => id).sort()).toEqual(expectedIds.sort());
    expect(copy.unreadableRecordCount).toBe(1);
  });

  test('is counted with the evidence of its record', async () => {
    const store = await openVersion1Database('corrupt-evidence');
    const topicId = store.getQueries().findTopicByName('orders').id;

    expect(await store.loadRecords('evidence', [topicId])).toMatchObject({
      unreadableRecordCount: 1,
    });
  });

  test('leaves the workspace writable', async () => {
    expect((await openVersion1Database('corrupt-evidence')).unreadableRecordCount).toBe(0);
  });
});
