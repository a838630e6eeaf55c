// SQLite for the browser: sql.js in memory, loaded on first use, and copied to
// the origin's private file system after each transaction.

import type { SqliteDriver } from '@nodkin/mobile/src/device/sqlite';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { wrapSqlJsDatabase } from '../../standIns/sqlJsDatabase';

async function openDirectory(storageName: string) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(storageName, { create: true });
}

export async function clearBrowserSqlite(storageName: string): Promise<void> {
  const { name } = await openDirectory(storageName);
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(name, { recursive: true });
}

/** With a null `storageName`, the database lasts until the page reloads. */
export function createBrowserSqlite(storageName: string | null): SqliteDriver {
  async function loadDatabase(fileName: string) {
    const { default: initSqlJs } = await import('sql.js');
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    if (storageName === null) return wrapSqlJsDatabase(new Database());

    const directory = await openDirectory(storageName);
    const handle = await directory.getFileHandle(fileName, { create: true });
    const file = await handle.getFile();
    const database = new Database(new Uint8Array(await file.arrayBuffer()));
    return wrapSqlJsDatabase(database, {
      async afterCommit() {
        // The file is replaced on close, so a reload never finds half of it.
        const stream = await handle.createWritable();
        await stream.write(new Uint8Array(database.export()));
        await stream.close();
      },
    });
  }

  const databases = new Map<string, ReturnType<typeof loadDatabase>>();
  return {
    openDatabase(fileName) {
      const database = databases.get(fileName) ?? loadDatabase(fileName);
      databases.set(fileName, database);
      return database;
    },
  };
}
