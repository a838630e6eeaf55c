// Creates the services that store, archive and sync agent sessions.

import type { Device } from '../../device';
import { createSyncService } from '../sync/syncService';
import { createHistoryDatabase } from './historyDatabase';
import { createHistoryWriter } from './historyWriter';
import { createSessionArchive } from './sessionArchive';
import { createSessionDeletes } from './sessionDeletes';
import { createSessionStorage } from './sessionStorage';

export function createHistoryServices({
  clock,
  cloud,
  sqlite,
}: Pick<Device, 'clock' | 'cloud' | 'sqlite'>) {
  const database = createHistoryDatabase(sqlite);
  const writer = createHistoryWriter(database);
  const archive = createSessionArchive(database, writer, clock);
  const { archiveInactiveSessions } = archive;
  return {
    database,
    storage: createSessionStorage(database, writer, clock),
    archive,
    deletes: createSessionDeletes(database, writer, clock),
    /** Null on a platform that has no private cloud. */
    sync:
      cloud &&
      createSyncService({
        clock,
        cloud,
        database,
        writer,
        archiveInactiveSessions,
      }),
  };
}

export type HistoryServices = ReturnType<typeof createHistoryServices>;
