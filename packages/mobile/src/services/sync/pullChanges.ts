// Merges the change files that this device has not seen, one per transaction.

import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';

import { SESSIONS_PER_TRANSACTION } from '../../config/history';
import type { ChangeFile } from '../../device/cloud';
import type { HistoryWrite } from '../history/historyWriter';
import { createRemoval, createSessionHistory } from '../history/mergeHistory';
import { type Change, parseChange } from './changeFormat';
import {
  buildFileRecord,
  buildFileRecordRemoval,
  queryKnownFileIds,
} from './tables/cloudFiles';
import { buildUnsyncedItemsCheck } from './tables/unsyncedRows';
import type { SyncContext } from './types';

function toHistoryWrite(
  file: ChangeFile,
  change: Change,
  nowMs: number
): HistoryWrite {
  const record = buildFileRecord(file, change, nowMs);
  if (change.kind === 'tombstones') {
    const histories = change.tombstones.map(cutoff =>
      createRemoval('tombstone', cutoff)
    );
    return { histories, isSynced: true, statements: record };
  }
  const { sessionId, session, items } = change;
  return {
    histories: [createSessionHistory(sessionId, { session, items })],
    isSynced: true,
    statements: [...record, buildUnsyncedItemsCheck(sessionId)],
  };
}

/** Also removes the records of files that are no longer in the cloud. */
async function listNewFiles({ cloud, database, writer }: SyncContext) {
  const unlistedIds = await queryKnownFileIds(database);
  const newFiles: ChangeFile[] = [];
  for (const file of await cloud.listChanges()) {
    const isKnown = unlistedIds.delete(file.id);
    if (!isKnown) newFiles.push(file);
  }
  for (const ids of chunk([...unlistedIds], SESSIONS_PER_TRANSACTION)) {
    await writer.commitWrite({ statements: ids.map(buildFileRecordRemoval) });
  }
  // Tombstones first, so that a deleted session does not appear for a moment.
  const [tombstoneFiles, historyFiles] = partition(
    newFiles,
    file => file.kind === 'tombstones'
  );
  return [...tombstoneFiles, ...historyFiles];
}

/** Resolves to the number of unreadable files. */
export async function pullChanges(context: SyncContext): Promise<number> {
  const { clock, cloud, writer, isCancelled, setPendingFileCount } = context;
  let unreadableCount = 0;
  const newFiles = await listNewFiles(context);
  let pendingFileCount = newFiles.length;
  setPendingFileCount(pendingFileCount);
  for (const file of newFiles) {
    if (isCancelled()) break;
    const content = await cloud.pullChange(file);
    if (content === null) continue;
    const change = parseChange(content);
    if (change === null) {
      unreadableCount += 1;
    } else {
      await writer.commitWrite(
        toHistoryWrite(file, change, clock.getEpochMs())
      );
      context.onFileMerged();
    }
    pendingFileCount -= 1;
    setPendingFileCount(pendingFileCount);
  }
  return unreadableCount;
}
