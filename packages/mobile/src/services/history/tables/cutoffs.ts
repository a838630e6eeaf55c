// Statements that remove a session up to a cutoff, and record that cutoff so
// that neither sync nor a bridge's replay restores the removed part.

import type { SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../historyDatabase';
import type { CutoffKind, SessionCutoff } from '../types';
import { buildRowWrites, formatPlaceholders } from './statements';

export function queryCutoffs(
  database: HistoryDatabase,
  sessionIds: readonly string[]
) {
  return database.queryRows<
    SessionCutoff & { kind: CutoffKind; isSynced: 0 | 1 }
  >(
    `SELECT session_id AS sessionId, kind, updated_at AS updatedAt, seq,
      is_synced AS isSynced
      FROM cutoffs WHERE session_id IN ${formatPlaceholders(sessionIds)}`,
    sessionIds
  );
}

export function buildCutoffWrite(
  { sessionId, updatedAt, seq }: SessionCutoff,
  kind: CutoffKind,
  isSynced: boolean
): SqlStatement[] {
  return [
    ...buildRowWrites('cutoffs', [
      {
        session_id: sessionId,
        kind,
        updated_at: updatedAt,
        seq,
        is_synced: Number(isSynced),
      },
    ]),
    [
      'DELETE FROM sessions WHERE id = ? AND updated_at <= ?',
      [sessionId, updatedAt],
    ],
    [
      'DELETE FROM items WHERE session_id = ? AND (seq <= ? OR created_at <= ?)',
      [sessionId, seq, updatedAt],
    ],
    [
      `DELETE FROM requests WHERE session_id = ? AND (
        created_at <= ? OR NOT EXISTS (SELECT 1 FROM sessions WHERE id = ?)
      )`,
      [sessionId, updatedAt, sessionId],
    ],
  ];
}
