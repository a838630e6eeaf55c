// Uses every history feature once, and records the SQL that the app runs.

import type { SqlValue } from '@nodkin/mobile/src/device/sqlite';

import { createMemoryCloud } from '../standIns/memoryCloud';
import { createNodeHistory, NOW_MS, openConnection } from './nodeHistory';
import { createSampleBatch } from './sampleSessions';

/** Long enough to need several statements and several change files. */
const LONG_SESSION_ITEM_COUNT = 600;

function formatLiteral(value: SqlValue | undefined): string {
  return typeof value === 'string'
    ? `'${value.replaceAll("'", "''")}'`
    : String(value);
}

/** Parameters are written in as literals, of the types that Android binds. */
export async function recordStatements(): Promise<string[]> {
  const statements: string[] = [];
  const connection = await openConnection({
    beforeStatement(sql, params) {
      const values = [...params];
      statements.push(sql.replaceAll('?', () => formatLiteral(values.shift())));
    },
  });
  const cloud = createMemoryCloud();
  const { archive, database, deletes, storage, syncOrThrow } =
    createNodeHistory(connection, cloud);
  // The migration's random id would differ between a run and its replay.
  await database.executeBatch([[`UPDATE device SET id = 'phone'`]]);

  const tablet = createNodeHistory(await openConnection(), cloud);
  await tablet.storage.saveBatch(createSampleBatch(4, 2, NOW_MS));
  await tablet.syncOrThrow();

  const batch = createSampleBatch(0, 1, NOW_MS, {
    itemCount: LONG_SESSION_ITEM_COUNT,
    state: 'idle',
  });
  await storage.saveBatch({ ...batch, cursor: '007' });
  await storage.saveBatch(createSampleBatch(1, 2, NOW_MS));
  await storage.saveBatch(createSampleBatch(2, 40, NOW_MS));
  await storage.saveBatch(createSampleBatch(3, 3, NOW_MS));
  await storage.expirePendingRequests();
  await storage.loadCursor(batch.hostId);
  await storage.loadLiveSessions();
  await archive.archiveInactiveSessions();
  await syncOrThrow();

  await archive.countExpiredSessions(7);
  await archive.purgeExpiredSessions(7);
  await archive.deleteProject('recipe-box');
  await deletes.deleteSession('sample-3');
  deletes.closeUndoWindows();
  await deletes.completePendingDeletes();
  await storage.removeCursor(batch.hostId);
  await storage.saveBatch(batch);
  await syncOrThrow();

  await archive.loadPage({ projectLimit: 10 });
  await storage.loadSession('sample-0');
  await storage.loadRequests('sample-0');
  const { items } = await storage.loadItems('sample-0', { limit: 50 });
  await storage.loadItems('sample-0', { limit: 50, before: items[0] });
  return statements;
}
