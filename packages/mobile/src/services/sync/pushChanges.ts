// Pushes this device's tombstones and archived sessions, each change once.

import { createSessionHistory, mergeHistory } from '../history/mergeHistory';
import type { SessionRecord } from '../history/types';
import {
  pushFile,
  readHistoryFile,
  removeFile,
  toHistoryChange,
} from './changeFiles';
import { queryFileWithCapacity } from './tables/cloudFiles';
import {
  buildSyncedMark,
  queryNextUnsyncedSession,
  queryUnsyncedItems,
  queryUnsyncedTombstones,
} from './tables/unsyncedRows';
import type { SyncContext } from './types';

export async function pushTombstones(context: SyncContext): Promise<void> {
  while (!context.isCancelled()) {
    const rows = await queryUnsyncedTombstones(context.database);
    if (rows.length === 0) return;
    const tombstones = rows.map(({ sessionId, updatedAt, seq }) => ({
      sessionId,
      updatedAt,
      seq,
    }));
    const revisions = rows.map(row => row.revision);
    await pushFile(context, { kind: 'tombstones', tombstones }, [
      buildSyncedMark('cutoffs', revisions),
    ]);
  }
}

/** Returns the seq to continue from, or null once the session is complete. */
async function pushSessionPart(
  context: SyncContext,
  { session, revision }: { session: SessionRecord; revision: number },
  fromSeq: number
): Promise<number | null> {
  const { clock, database } = context;
  const { items, revisions, sizeChars, hasMore } = await queryUnsyncedItems(
    database,
    session.id,
    fromSeq
  );
  const added = createSessionHistory(session.id, { session, items });

  // A session is archived after every answer. Replacing a file with capacity
  // makes the file count follow the amount of text, not the number of answers.
  const earlierFile = await queryFileWithCapacity(
    database,
    session.id,
    sizeChars,
    clock.getEpochMs()
  );
  const earlier = earlierFile && (await readHistoryFile(context, earlierFile));
  const history = earlier ? mergeHistory(earlier, added) : added;
  await pushFile(context, toHistoryChange(history), [
    buildSyncedMark('items', revisions),
    buildSyncedMark('sessions', hasMore ? [] : [revision]),
  ]);
  if (earlierFile && earlier) await removeFile(context, earlierFile);
  return hasMore ? (items.at(-1)?.seq ?? fromSeq) : null;
}

export async function pushHistory(context: SyncContext): Promise<void> {
  while (!context.isCancelled()) {
    const unsynced = await queryNextUnsyncedSession(context.database);
    if (unsynced === null) return;
    let fromSeq: number | null = 0;
    while (fromSeq !== null && !context.isCancelled()) {
      fromSeq = await pushSessionPart(context, unsynced, fromSeq);
    }
  }
}
