/** Compiles, and fails while it runs, inside the transaction. */
const FAILING_STATEMENT = {sql: 'INSERT INTO workspaces (id, json) VALUES (NULL, NULL)'};
export const INJECTED_ERROR_MESSAGE = 'NOT NULL constraint failed';

export function executeSql(services, sql, parameters = []) {
  return services.databaseService.execute({sql, parameters});
}

/** Returns every stored row, for comparing the database before and after an operation. */
export async function dumpDatabase(services) {
  return {
    workspaces: await executeSql(services, 'SELECT * FROM workspaces ORDER BY id'),
    records: await executeSql(services, 'SELECT * FROM records ORDER BY 1, 2, 3'),
  };
}

/** Makes the next transaction fail in SQLite after `statementCount` of its statements have run. */
export function failNextTransaction({databaseService}, statementCount = Infinity) {
  const spy = jest.spyOn(databaseService, 'executeBatch').mockImplementation(statements => {
    spy.mockRestore();
    return databaseService.executeBatch([
      ...statements.slice(0, statementCount),
      FAILING_STATEMENT,
    ]);
  });
  return spy;
}

/** Holds the next transaction until `resume` is called. `started` resolves once it is held. */
export function suspendNextTransaction({databaseService}) {
  let resume;
  const resumed = new Promise(resolve => {
    resume = resolve;
  });
  const started = new Promise(resolve => {
    const spy = jest.spyOn(databaseService, 'executeBatch').mockImplementation(async statements => {
      spy.mockRestore();
      resolve();
      await resumed;
      return databaseService.executeBatch(statements);
    });
  });
  return {started, resume};
}

/** Makes SQLite fail with SQLITE_FULL when it needs another page. */
export async function fillDisk(services) {
  const [{page_count: pageCount}] = await executeSql(services, 'PRAGMA page_count');
  await executeSql(services, `PRAGMA max_page_count = ${pageCount}`);
}

export async function freeDiskSpace(services) {
  await executeSql(services, 'PRAGMA max_page_count = 1000000');
}
