// The app's history services under Node, on sql.js and a cloud in memory.

import type { Clock } from '@nodkin/mobile/src/device/clock';
import type { CloudStore } from '@nodkin/mobile/src/device/cloud';
import { UNAVAILABLE_ADAPTERS } from '@nodkin/mobile/src/device/native/unavailableAdapters';
import type { SqlDatabase } from '@nodkin/mobile/src/device/sqlite';
import { createWebSocketConnector } from '@nodkin/mobile/src/device/webSocketConnector';
import { createHistoryServices } from '@nodkin/mobile/src/services/history/historyServices';
import type { SyncStatus } from '@nodkin/mobile/src/services/sync/types';
import initSqlJs from 'sql.js';

import { createStandIns } from '../standIns';
import { wrapSqlJsDatabase, type SqlJsHooks } from '../standIns/sqlJsDatabase';

export const NOW_MS = Date.UTC(2027, 0, 8, 12);

const STOPPED_CLOCK: Clock = {
  getMonotonicMs: () => 0,
  getEpochMs: () => NOW_MS,
  setTimeout: () => () => {},
  setInterval: () => () => {},
};

export async function openConnection(hooks?: SqlJsHooks) {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database(), hooks);
}

export function createNodeDevice(connection: SqlDatabase) {
  return {
    ...UNAVAILABLE_ADAPTERS,
    ...createStandIns(1),
    clock: STOPPED_CLOCK,
    sockets: createWebSocketConnector(),
    sqlite: { openDatabase: () => Promise.resolve(connection) },
  };
}

export function createNodeHistory(
  connection: SqlDatabase,
  cloud: CloudStore | null = null
) {
  const device = { ...createNodeDevice(connection), cloud };
  const services = createHistoryServices(device);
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
