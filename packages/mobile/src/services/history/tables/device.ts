// Statements for the one row that identifies this installation.

import type { HistoryDatabase } from '../historyDatabase';
import { StorageError } from '../storageError';

async function queryDevice(database: HistoryDatabase) {
  const [row] = await database.queryRows<{ id: string; fileCount: number }>(
    'SELECT id, pushed_file_count AS fileCount FROM device'
  );
  if (!row) throw new StorageError('damaged', 'The device table is empty');
  return row;
}

export async function queryDeviceId(database: HistoryDatabase) {
  return (await queryDevice(database)).id;
}

/** Counts up before the push, so that an interrupted one never reuses an id. */
export async function reserveFileId(database: HistoryDatabase) {
  await database.executeBatch([
    ['UPDATE device SET pushed_file_count = pushed_file_count + 1'],
  ]);
  const { id, fileCount } = await queryDevice(database);
  return `${id}-${fileCount}`;
}
