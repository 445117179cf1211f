import type {Database, Statement} from 'sql.js';
import type {DatabaseService, SqlRow, SqlStatement} from '../src/services/types';

function selectRows(database: Database, {sql, parameters = []}: SqlStatement): SqlRow[] {
  const preparedStatement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (preparedStatement.step()) {
      // sql.js also types BLOB values, which the app's schema does not have.
      rows.push(preparedStatement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

function runStatements(database: Database, statements: SqlStatement[]): void {
  const preparedStatementsBySql = new Map<string, Statement>();
  try {
    for (const {sql, parameters = []} of statements) {
      const preparedStatement = preparedStatementsBySql.get(sql) ?? database.prepare(sql);
      preparedStatementsBySql.set(sql, preparedStatement);
      preparedStatement.run(parameters);
    }
  } finally {
    preparedStatementsBySql.forEach(preparedStatement => preparedStatement.free());
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.run('ROLLBACK');
  } catch {
    // After SQLITE_FULL and some other errors, SQLite has already ended the transaction.
  }
}

/** SQLite compiled to WebAssembly, for the preview and the tests. */
export function createSqlJsDatabaseService(database: Database): DatabaseService {
  return {
    async execute(statement) {
      return selectRows(database, statement);
    },

    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        runStatements(database, statements);
        database.run('COMMIT');
      } catch (error) {
        rollBackTransaction(database);
        throw error;
      }
    },
  };
}
