import {DocumentDirectoryPath, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import type {DB} from '@op-engineering/op-sqlite';
import type {DatabaseService, SqlRow} from '../types';

const DATABASE_FILE_NAME = 'workspaces.sqlite';

async function openDatabase(): Promise<DB> {
  // LibraryDirectoryPath exists only on iOS. On Android, DocumentDirectoryPath is app-private.
  const location = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/database`;
  await mkdir(location, {NSURLIsExcludedFromBackupKey: true});
  return open({name: DATABASE_FILE_NAME, location});
}

export function createDatabaseService(): DatabaseService {
  let databasePromise: Promise<DB> | undefined;

  function getDatabase(): Promise<DB> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  }

  return {
    async execute({sql, parameters}) {
      const database = await getDatabase();
      const {rows} = await database.execute(sql, parameters);
      // op-sqlite also types BLOB values, which the schema does not have.
      return rows as SqlRow[];
    },

    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) {
        return;
      }
      const database = await getDatabase();
      await database.executeBatch(statements.map(({sql, parameters = []}) => [sql, parameters]));
    },
  };
}
