import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveTopic} from '../../src/store/commands/topics';
import {buildTopic, WORKSPACE_ID} from '../support/builders';
import {openTestWorkspace, reopenWorkspace} from '../support/testWorkspace';

/** Makes the next query whose SQL contains `sqlFragment` reject. */
function failNextQuery({databaseService}, sqlFragment) {
  const {execute} = databaseService;
  const spy = jest.spyOn(databaseService, 'execute').mockImplementation(async statement => {
    if (!statement.sql.includes(sqlFragment)) {
      return execute(statement);
    }
    spy.mockRestore();
    throw new Error('disk I/O error');
  });
}

test.each(['user_version', 'FROM workspaces', 'FROM records'])(
  'writes nothing when the "%s" query fails',
  async sqlFragment => {
    const {services} = await openTestWorkspace({topics: [buildTopic()]});
    const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');
    failNextQuery(services, sqlFragment);

    await expect(reopenWorkspace(services)).rejects.toThrow('disk I/O error');

    expect(executeBatch).not.toHaveBeenCalled();
  },
);

test('opens the workspace on a retry', async () => {
  const {services} = await openTestWorkspace({topics: [buildTopic()]});
  const catalog = await openCatalog(services);
  failNextQuery(services, 'FROM records');
  await expect(catalog.openWorkspace(WORKSPACE_ID)).rejects.toThrow('disk I/O error');

  const store = await catalog.openWorkspace(WORKSPACE_ID);

  expect(store.getQueries().getTopic('topic-1')).toEqual(buildTopic());
});

test('keeps an open store usable when another workspace fails to load', async () => {
  const {services, catalog, store} = await openTestWorkspace({topics: [buildTopic()]});
  const copy = await catalog.duplicateWorkspace(WORKSPACE_ID);
  failNextQuery(services, 'FROM records');
  await expect(catalog.openWorkspace(copy.workspaceId)).rejects.toThrow('disk I/O error');

  await saveTopic(store, {fields: {name: 'returns', partitions: 6}});

  expect(store.getQueries().listTopicFindings()).toHaveLength(2);
});

test('creates no copy when the source workspace fails to load', async () => {
  const {services, catalog} = await openTestWorkspace({topics: [buildTopic()]});
  failNextQuery(services, 'FROM records');

  await expect(catalog.duplicateWorkspace(WORKSPACE_ID)).rejects.toThrow('disk I/O error');

  expect(catalog.listWorkspaces()).toHaveLength(1);
});
