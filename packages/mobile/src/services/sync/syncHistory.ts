// One full sync. Each step handles one bounded file and then awaits the cloud or
// the database, so a large sync never holds the JS thread for long.

import { createSessionHistory, mergeHistory } from '../history/mergeHistory';
import {
  pushFile,
  readHistoryFile,
  removeFile,
  toHistoryChange,
} from './changeFiles';
import { pullChanges } from './pullChanges';
import { pushHistory, pushTombstones } from './pushChanges';
import {
  queryFilesWithDeletedParts,
  queryLatestOwnFile,
  queryObsoleteFiles,
} from './tables/cloudFiles';
import type { SyncContext } from './types';

/** Includes other devices' files: their owner may never come online again. */
async function removeObsoleteFiles(context: SyncContext): Promise<void> {
  const { clock, database, isCancelled } = context;
  for (const file of await queryObsoleteFiles(database, clock.getEpochMs())) {
    if (isCancelled()) return;
    await removeFile(context, file);
  }
}

/** Replaces each partly deleted file with an own file that holds the rest. */
async function removeDeletedParts(context: SyncContext): Promise<void> {
  const rows = await queryFilesWithDeletedParts(context.database);
  for (const { id, kind, ...tombstone } of rows) {
    if (context.isCancelled()) return;
    const history = await readHistoryFile(context, { id, kind });
    if (history === null) continue;
    const remainder = mergeHistory(
      history,
      createSessionHistory(history.sessionId, { tombstone })
    );
    if (remainder.session !== null || remainder.items.length > 0) {
      await pushFile(context, toHistoryChange(remainder));
    }
    await removeFile(context, { id, kind });
  }
}

/** Resolves to the number of unreadable files. */
export async function syncHistory(context: SyncContext): Promise<number> {
  // Pulling first keeps this device from pushing what another one has deleted.
  const unreadableCount = await pullChanges(context);
  // Before any push, so that a delete can make room in a full cloud.
  await removeObsoleteFiles(context);
  await pushTombstones(context);
  await removeDeletedParts(context);
  // Only archived sessions are pushed, and a purge can follow this sync.
  await context.archiveInactiveSessions();
  await pushHistory(context);
  const latestFile = await queryLatestOwnFile(context.database);
  if (latestFile) await context.cloud.checkUpload(latestFile);
  return unreadableCount;
}
