// The app's history services under Node, on sql.js and a cloud in memory.

import type { Clock } from '@nodkin/mobile/src/device/clock';
import type { CloudStore } from '@nodkin/mobile/src/device/cloud';
import type { SqlDatabase } from '@nodkin/mobile/src/device/sqlite';
import { createHistoryServices } from '@nodkin/mobile/src/services/history/historyServices';
import type { SyncStatus } from '@nodkin/mobile/src/services/sync/types';
import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase, type SqlJsHooks } from '../standIns/sqlJsDatabase';

export const NOW_MS = Date.UTC(2027, 0, 8, 12);

export const STOPPED_CLOCK: Clock = {
  getMonotonicMs: () => 0,
  getEpochMs: () => NOW_MS,
  setTimeout: () => () => {},
  setInterval: () => () => {},
};

export async function openConnection(hooks?: SqlJsHooks) {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database(), hooks);
}

export function createNodeHistory(
  connection: SqlDatabase,
  cloud: CloudStore | null = null
) {
  const sqlite = { openDatabase: () => Promise.resolve(connection) };
  const services = createHistoryServices({
    clock: STOPPED_CLOCK,
    cloud,
    sqlite,
  });
  let status: SyncStatus = { phase: 'off' };
  services.sync?.subscribe(nextStatus => (status = nextStatus));

  async function syncOrThrow(): Promise<void> {
    await services.sync?.setEnabled(true);
    if (status.phase !== 'synced') {
      throw new Error(`Sync ended with ${JSON.stringify(status)}`);
    }
  }

  return { ...services, connection, syncOrThrow };
}

export type NodeHistory = ReturnType<typeof createNodeHistory>;
