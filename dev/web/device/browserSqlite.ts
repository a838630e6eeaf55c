import type { SqliteDriver } from '@nodkin/mobile/src/device/sqlite';

// SCAFFOLD
export function createBrowserSqlite(_storageName: string | null): SqliteDriver {
  return { openDatabase: () => Promise.reject(new Error('Not implemented')) };
}
