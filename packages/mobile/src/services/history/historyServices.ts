// Creates the services that store, archive and sync agent sessions.

import type { Device } from '../../device';
import { createHistoryDatabase } from './historyDatabase';
import { createHistoryWriter } from './historyWriter';
import { createSessionStorage } from './sessionStorage';

export function createHistoryServices({
  clock,
  sqlite,
}: Pick<Device, 'clock' | 'cloud' | 'sqlite'>) {
  const database = createHistoryDatabase(sqlite);
  const writer = createHistoryWriter(database);
  return { database, storage: createSessionStorage(database, writer, clock) };
}

export type HistoryServices = ReturnType<typeof createHistoryServices>;
