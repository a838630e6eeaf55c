// Opens and migrates the database on first use, and reports why it failed.

import { createNanoEvents } from 'nanoevents';

import { HISTORY_DATABASE_NAME } from '../../config/history';
import type {
  SqlDatabase,
  SqliteDriver,
  SqlStatement,
  SqlValue,
} from '../../device/sqlite';
import { type Migration, MIGRATIONS } from './migrations';
import { StorageError, toStorageError } from './storageError';
import type { StorageErrorCode } from './types';

async function migrateSchema(
  connection: SqlDatabase,
  migrations: readonly Migration[]
): Promise<void> {
  const [row] = await connection.queryRows('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > migrations.length) {
    throw new StorageError(
      'newer',
      `Schema version ${version} is above the supported ${migrations.length}`
    );
  }
  if (version === migrations.length) return;
  // Makes the file shrink after a delete. It must precede the first table.
  if (version === 0) await connection.queryRows('PRAGMA auto_vacuum = FULL');
  const statements = [
    ...migrations.slice(version).flat(),
    `PRAGMA user_version = ${migrations.length}`,
  ];
  await connection.executeBatch(statements.map(sql => [sql]));
}

async function openConnection(
  driver: SqliteDriver,
  migrations: readonly Migration[]
): Promise<SqlDatabase> {
  const connection = await driver.openDatabase(HISTORY_DATABASE_NAME);
  try {
    await migrateSchema(connection, migrations);
    // Overwrites deleted text, which would otherwise stay in the file.
    await connection.queryRows('PRAGMA secure_delete = ON');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function createHistoryDatabase(
  driver: SqliteDriver,
  migrations = MIGRATIONS
) {
  const events = createNanoEvents<{
    errorCode: (errorCode: StorageErrorCode | null) => void;
  }>();
  let opening: Promise<SqlDatabase> | null = null;
  let hasOpenFailed = false;

  function allowReopen(): void {
    if (hasOpenFailed) opening = null;
    hasOpenFailed = false;
  }

  async function runOperation<Result>(
    operation: (connection: SqlDatabase) => Promise<Result>
  ): Promise<Result> {
    try {
      opening ??= openConnection(driver, migrations).catch((error: unknown) => {
        hasOpenFailed = true;
        throw error;
      });
      return await operation(await opening);
    } catch (error) {
      const storageError = toStorageError(error);
      // Other failures to open can take seconds, and would delay every event.
      if (storageError.errorCode === 'full') allowReopen();
      events.emit('errorCode', storageError.errorCode);
      throw storageError;
    }
  }

  return {
    /** After a failure to open, makes the next operation try again. */
    allowReopen,

    /** The caller's column aliases must match `Row`. */
    queryRows: <Row>(sql: string, params?: readonly SqlValue[]) =>
      runOperation(connection => connection.queryRows(sql, params)) as Promise<
        Row[]
      >,

    async executeBatch(statements: readonly SqlStatement[]): Promise<void> {
      if (statements.length === 0) return;
      await runOperation(connection => connection.executeBatch(statements));
      events.emit('errorCode', null);
    },

    /** Reports each failure, and null after each successful write. */
    subscribeToErrors: (
      listener: (errorCode: StorageErrorCode | null) => void
    ) => events.on('errorCode', listener),
  };
}

export type HistoryDatabase = ReturnType<typeof createHistoryDatabase>;
