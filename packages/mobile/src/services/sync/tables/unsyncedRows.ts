// Finds the rows that are still to be pushed, and marks them afterwards.

import {
  CHANGE_FILE_TARGET_CHARS,
  ITEM_OVERHEAD_CHARS,
  SESSIONS_PER_TRANSACTION,
} from '../../../config/history';
import type { SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../../history/historyDatabase';
import { ITEM_COLUMNS } from '../../history/tables/items';
import {
  SESSION_COLUMNS,
  toSessionRecord,
  type SessionRow,
} from '../../history/tables/sessions';
import { formatPlaceholders } from '../../history/tables/statements';
import type { ConversationItem, SessionCutoff } from '../../history/types';

const MAX_ITEMS_PER_FILE = CHANGE_FILE_TARGET_CHARS / ITEM_OVERHEAD_CHARS;

interface Revision {
  revision: number;
}

export function queryUnsyncedTombstones(database: HistoryDatabase) {
  return database.queryRows<SessionCutoff & Revision>(
    `SELECT revision, session_id AS sessionId, updated_at AS updatedAt, seq
      FROM cutoffs WHERE is_synced = 0 AND kind = 'tombstone' LIMIT ?`,
    [SESSIONS_PER_TRANSACTION]
  );
}

export async function queryNextUnsyncedSession(database: HistoryDatabase) {
  const [row] = await database.queryRows<SessionRow & Revision>(
    `SELECT revision, ${SESSION_COLUMNS} FROM sessions
      WHERE is_synced = 0 AND is_archived = 1
      AND id NOT IN (SELECT session_id FROM pending_deletes)
      ORDER BY revision DESC LIMIT 1`
  );
  if (row === undefined) return null;
  const { revision, ...sessionRow } = row;
  return { revision, session: toSessionRecord(sessionRow) };
}

/** Reads the lengths first, so that it loads no more text than one file takes. */
export async function queryUnsyncedItems(
  database: HistoryDatabase,
  sessionId: string,
  fromSeq: number
) {
  const candidates = await database.queryRows<{ textChars: number } & Revision>(
    `SELECT revision, length(text) AS textChars FROM items
      WHERE session_id = ? AND seq >= ? AND is_synced = 0 ORDER BY seq LIMIT ?`,
    [sessionId, fromSeq, MAX_ITEMS_PER_FILE + 1]
  );
  const revisions: number[] = [];
  let sizeChars = 0;
  for (const { revision, textChars } of candidates) {
    const nextSizeChars = sizeChars + textChars + ITEM_OVERHEAD_CHARS;
    if (sizeChars > 0 && nextSizeChars > CHANGE_FILE_TARGET_CHARS) break;
    revisions.push(revision);
    sizeChars = nextSizeChars;
  }
  const items = await database.queryRows<ConversationItem>(
    `SELECT ${ITEM_COLUMNS} FROM items
      WHERE revision IN ${formatPlaceholders(revisions)} ORDER BY seq`,
    revisions
  );
  const hasMore = revisions.length < candidates.length;
  return { items, revisions, sizeChars, hasMore };
}

export function buildSyncedMark(
  table: 'sessions' | 'items' | 'cutoffs',
  revisions: readonly number[]
): SqlStatement {
  return [
    `UPDATE ${table} SET is_synced = 1
      WHERE revision IN ${formatPlaceholders(revisions)}`,
    revisions,
  ];
}

/** For items that a bridge sent while their session had no row. */
export function buildUnsyncedItemsCheck(sessionId: string): SqlStatement {
  return [
    `UPDATE sessions SET is_synced = 0 WHERE id = ? AND is_synced = 1
      AND EXISTS (SELECT 1 FROM items WHERE session_id = ? AND is_synced = 0)`,
    [sessionId, sessionId],
  ];
}
