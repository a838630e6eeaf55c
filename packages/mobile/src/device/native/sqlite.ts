// SQLite on react-native-sqlite-storage. It uses the callback API, because the
// library's promise API resolves even when opening fails.

import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function/noop';
import SQLite, {
  type Database,
  type ErrorCallback,
  type ResultSet,
} from 'react-native-sqlite-storage';

import type {
  SqlDatabase,
  SqliteDriver,
  SqlStatement,
  SqlValue,
} from '../sqlite';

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
  // Keeps queries and closing out of a transaction in progress.
  const mutex = new Mutex();

  async function runStatement(sql: string, params: readonly SqlValue[] = []) {
    const { rows } = await callLibrary<ResultSet>((onSuccess, onError) =>
      database.executeSql(sql, params, onSuccess, onError)
    );
    return rows.raw();
  }

  // The library's sqlBatch continues after a failure. SQLITE_FULL has then
  // already ended the transaction, so the remaining statements would commit.
  async function runTransaction(statements: readonly SqlStatement[]) {
    await runStatement('BEGIN');
    try {
      for (const [sql, params] of statements) await runStatement(sql, params);
      await runStatement('COMMIT');
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back.
      await runStatement('ROLLBACK').catch(noop);
      throw error;
    }
  }

  return {
    queryRows: (sql, params) =>
      mutex.runExclusive(() => runStatement(sql, params)),
    executeBatch: statements =>
      mutex.runExclusive(() => runTransaction(statements)),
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
