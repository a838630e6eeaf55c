// A real SQLite in memory. Its file outlives the runtime, so starting a second
// runtime on the same device is a relaunch.

import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';

export function createTestSqlite(fileBytes?: Uint8Array) {
  let opening;
  /** The sql.js database, for inspecting or exporting the file. */
  const getRawDatabase = () =>
    (opening ??= initSqlJs().then(
      ({ Database }) => new Database(fileBytes && Uint8Array.from(fileBytes))
    ));
  /** Set `beforeStatement` to record statements, or to throw from one. */
  const hooks = {};
  return {
    hooks,
    getRawDatabase,
    openDatabase: async () => wrapSqlJsDatabase(await getRawDatabase(), hooks),
  };
}
