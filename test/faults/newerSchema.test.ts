import {openCatalog} from '../../src/store/catalog/openCatalog';
import {NewerSchemaError} from '../../src/store/errors';
import {buildTopic, WORKSPACE_ID} from '../support/builders';
import {executeSql} from '../support/databaseFaults';
import {openTestWorkspace} from '../support/testWorkspace';

test('refuses a database with a newer user_version without writing to it', async () => {
  const {services} = await openTestWorkspace({topics: [buildTopic()]});
  await executeSql(services, 'PRAGMA user_version = 999');
  const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');

  await expect(openCatalog(services)).rejects.toBeInstanceOf(NewerSchemaError);

  expect(executeBatch).not.toHaveBeenCalled();
});

test.each([
  ['open', catalog => catalog.openWorkspace(WORKSPACE_ID)],
  ['rename', catalog => catalog.renameWorkspace(WORKSPACE_ID, 'Renamed')],
  ['duplicate', catalog => catalog.duplicateWorkspace(WORKSPACE_ID)],
])('refuses to %s a workspace with a newer schemaVersion', async (_operationName, runOperation) => {
  const {services} = await openTestWorkspace({topics: [buildTopic()]});
  await executeSql(services, "UPDATE workspaces SET json = json_set(json, '$.schemaVersion', 999)");
  const catalog = await openCatalog(services);

  await expect(runOperation(catalog)).rejects.toBeInstanceOf(NewerSchemaError);
});
