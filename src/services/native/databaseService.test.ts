import {mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {createDatabaseService} from './databaseService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  LibraryDirectoryPath: '/app/Library',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const QUERY = {sql: 'SELECT 1 AS value'};
const database = {execute: jest.fn(), executeBatch: jest.fn()};

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  open.mockReturnValue(database);
  database.execute.mockResolvedValue({rows: [{value: 1}]});
});

test('opens the database in a directory that is excluded from iOS backups', async () => {
  await createDatabaseService().execute(QUERY);

  expect(mkdir).toHaveBeenCalledWith('/app/Library/database', {NSURLIsExcludedFromBackupKey: true});
  expect(open).toHaveBeenCalledWith({name: 'workspaces.sqlite', location: '/app/Library/database'});
});

test('opens the database under the files directory on Android', async () => {
  const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');
  jest.replaceProperty(fileSystem, 'LibraryDirectoryPath', undefined);

  await createDatabaseService().execute(QUERY);

  expect(open).toHaveBeenCalledWith({name: 'workspaces.sqlite', location: '/app/files/database'});
});

test('opens one connection for concurrent queries', async () => {
  const databaseService = createDatabaseService();

  await Promise.all([databaseService.execute(QUERY), databaseService.execute(QUERY)]);

  expect(open).toHaveBeenCalledTimes(1);
});

test('opens the database again after a failed attempt', async () => {
  const databaseService = createDatabaseService();
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(databaseService.execute(QUERY)).rejects.toThrow('unable to open database file');

  expect(await databaseService.execute(QUERY)).toEqual([{value: 1}]);
});

test('passes all statements to one native transaction', async () => {
  await createDatabaseService().executeBatch([
    {sql: 'DELETE FROM records'},
    {sql: 'INSERT INTO records VALUES (?, ?)', parameters: [null, 'orders.v1']},
  ]);

  expect(database.executeBatch).toHaveBeenCalledWith([
    ['DELETE FROM records', []],
    ['INSERT INTO records VALUES (?, ?)', [null, 'orders.v1']],
  ]);
});

test('rejects when the native transaction fails', async () => {
  database.executeBatch.mockRejectedValue(new Error('database or disk is full'));

  await expect(createDatabaseService().executeBatch([QUERY])).rejects.toThrow('disk is full');
});

test('does not pass an empty batch to op-sqlite', async () => {
  await createDatabaseService().executeBatch([]);

  expect(database.executeBatch).not.toHaveBeenCalled();
});
