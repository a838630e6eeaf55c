// The index of the change files that this device has pushed or merged. It tells
// which files are new, and which hold something that should leave the cloud.

import { sumBy } from 'es-toolkit/math/sumBy';

import {
  CHANGE_FILE_TARGET_CHARS,
  FILE_IDS_PER_QUERY,
  ITEM_OVERHEAD_CHARS,
  TOMBSTONE_LIFETIME_MS,
} from '../../../config/history';
import type { ChangeFile } from '../../../device/cloud';
import type { SqlRow, SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../../history/historyDatabase';
import { buildRowWrites } from '../../history/tables/statements';
import type { Change, HistoryChange } from '../changeFormat';

const IS_OWN_FILE = `file.id LIKE (SELECT id FROM device) || '-%'`;

function summarizeHistory({
  sessionId,
  session,
  items,
}: HistoryChange): SqlRow {
  const seqs = items.map(item => item.seq);
  const times = items.map(item => item.createdAt);
  if (session) times.push(session.updatedAt);
  return {
    session_id: sessionId,
    first_seq: Math.min(Number.MAX_SAFE_INTEGER, ...seqs),
    last_seq: Math.max(-1, ...seqs),
    oldest_at: Math.min(Number.MAX_SAFE_INTEGER, ...times),
    updated_at: session?.updatedAt ?? -1,
    size_chars: sumBy(items, item => item.text.length + ITEM_OVERHEAD_CHARS),
  };
}

export function buildFileRecord(
  file: ChangeFile,
  change: Change,
  nowMs: number
): SqlStatement[] {
  return buildRowWrites('cloud_files', [
    {
      id: file.id,
      kind: file.kind,
      recorded_at: nowMs,
      ...(change.kind === 'history' && summarizeHistory(change)),
    },
  ]);
}

export function buildFileRecordRemoval(fileId: string): SqlStatement {
  return ['DELETE FROM cloud_files WHERE id = ?', [fileId]];
}

export async function queryKnownFileIds(database: HistoryDatabase) {
  const fileIds = new Set<string>();
  let rows: { id: string }[] = [];
  do {
    rows = await database.queryRows(
      'SELECT id FROM cloud_files WHERE id > ? ORDER BY id LIMIT ?',
      [rows.at(-1)?.id ?? '', FILE_IDS_PER_QUERY]
    );
    rows.forEach(row => fileIds.add(row.id));
  } while (rows.length === FILE_IDS_PER_QUERY);
  return fileIds;
}

/**
 * Expired tombstones, history that the user deleted, and own history that
 * retention purged. The last stays until other devices have had time to pull it.
 */
export function queryObsoleteFiles(database: HistoryDatabase, nowMs: number) {
  const expiryMs = nowMs - TOMBSTONE_LIFETIME_MS;
  return database.queryRows<ChangeFile>(
    `SELECT id, kind FROM cloud_files AS file
      WHERE (kind = 'tombstones' AND recorded_at < ?) OR EXISTS (
        SELECT 1 FROM cutoffs AS cutoff
        WHERE cutoff.session_id = file.session_id
        AND file.last_seq <= cutoff.seq AND file.updated_at <= cutoff.updated_at
        AND (cutoff.kind = 'tombstone' OR (recorded_at < ? AND ${IS_OWN_FILE}))
      )`,
    [expiryMs, expiryMs]
  );
}

/** History files that hold anything at all that the user deleted. */
export function queryFilesWithDeletedParts(database: HistoryDatabase) {
  return database.queryRows<ChangeFile & { updatedAt: number; seq: number }>(
    `SELECT file.id AS id, file.kind AS kind, cutoff.updated_at AS updatedAt, seq
      FROM cloud_files AS file JOIN cutoffs AS cutoff USING (session_id)
      WHERE cutoff.kind = 'tombstone'
      AND (first_seq <= cutoff.seq OR oldest_at <= cutoff.updated_at)`
  );
}

/**
 * An own file of the session with room for `addedChars`. One older than a
 * tombstone's lifetime is left out: its content may be deleted unknown to us.
 */
export async function queryFileWithCapacity(
  database: HistoryDatabase,
  sessionId: string,
  addedChars: number,
  nowMs: number
): Promise<ChangeFile | undefined> {
  const [file] = await database.queryRows<ChangeFile>(
    `SELECT id, kind FROM cloud_files AS file
      WHERE session_id = ? AND size_chars <= ? AND recorded_at > ?
      AND ${IS_OWN_FILE} ORDER BY size_chars LIMIT 1`,
    [
      sessionId,
      CHANGE_FILE_TARGET_CHARS - addedChars,
      nowMs - TOMBSTONE_LIFETIME_MS,
    ]
  );
  return file;
}

export async function queryLatestOwnFile(
  database: HistoryDatabase
): Promise<ChangeFile | undefined> {
  const [file] = await database.queryRows<ChangeFile>(
    `SELECT id, kind FROM cloud_files AS file
      WHERE ${IS_OWN_FILE} ORDER BY rowid DESC LIMIT 1`
  );
  return file;
}
