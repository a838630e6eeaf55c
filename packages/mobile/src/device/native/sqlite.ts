// SQLite on react-native-sqlite-storage. It uses the callback API, because the
// library's promise API resolves even when opening fails.

import { Mutex } from 'async-mutex';
import SQLite, {
  type Database,
  type ErrorCallback,
  type ResultSet,
} from 'react-native-sqlite-storage';

import type { SqlDatabase, SqliteDriver } from '../sqlite';

/** The library fails with an Error, a plain object, a string or nothing. */
function callLibrary<Result = void>(
  operation: (
    onSuccess: (result: Result) => void,
    onError: ErrorCallback
  ) => void
): Promise<Result> {
  return new Promise((resolve, reject) => {
    operation(resolve, (error = 'SQLite operation failed') =>
      reject(new Error(typeof error === 'string' ? error : error.message))
    );
  });
}

function wrapDatabase(database: Database): SqlDatabase {
  // The library refuses to close while it has statements in progress.
  const mutex = new Mutex();
  return {
    queryRows: (sql, params = []) =>
      mutex.runExclusive(async () => {
        const { rows } = await callLibrary<ResultSet>((onSuccess, onError) =>
          database.executeSql(sql, params, onSuccess, onError)
        );
        return rows.raw();
      }),
    executeBatch: statements =>
      mutex.runExclusive(() =>
        callLibrary((onSuccess, onError) =>
          database.sqlBatch(statements, onSuccess, onError)
        )
      ),
    close: () =>
      mutex.runExclusive(() =>
        callLibrary((onSuccess, onError) => database.close(onSuccess, onError))
      ),
  };
}

export function createNativeSqlite(): SqliteDriver {
  return {
    async openDatabase(name) {
      const database = await callLibrary<Database>((onSuccess, onError) =>
        // The default location is left out of iOS backups.
        SQLite.openDatabase({ name, location: 'default' }, onSuccess, onError)
      );
      return wrapDatabase(database);
    },
  };
}
