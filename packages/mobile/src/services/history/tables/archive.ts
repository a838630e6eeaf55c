// Queries for listing, archiving and removing sessions.

import {
  SESSION_TITLE_MAX_CHARS,
  SESSIONS_PER_TRANSACTION,
} from '../../../config/history';
import type { HistoryDatabase } from '../historyDatabase';
import type { ArchivedSession, SessionCutoff } from '../types';
import { SESSION_COLUMNS, type SessionRow, toSessionRecord } from './sessions';

/** The cutoff that covers all that is stored of the row named `session`. */
const CUTOFF_COLUMNS = `id AS sessionId, updated_at AS updatedAt,
  coalesce((SELECT max(seq) FROM items WHERE session_id = session.id), -1) AS seq`;

/**
 * Takes `endedBeforeMs` twice. The last item can be newer than the row named
 * `session`, because items can arrive ahead of their session's update.
 */
const IS_EXPIRED = `updated_at < ? AND NOT EXISTS (
  SELECT 1 FROM items WHERE session_id = session.id AND created_at >= ?
  AND seq = (SELECT max(seq) FROM items WHERE session_id = session.id)
)`;

export function queryProjects(database: HistoryDatabase, limit: number) {
  return database.queryRows<{ name: string; sessionCount: number }>(
    `SELECT name, session_count AS sessionCount FROM projects
      ORDER BY updated_at DESC, name DESC LIMIT ?`,
    [limit]
  );
}

export function queryProjectSessions(
  database: HistoryDatabase,
  project: string,
  limit: number
) {
  return database.queryRows<ArchivedSession>(
    `SELECT id, agent_kind AS agentKind, updated_at AS endedAt, (
        SELECT substr(text, 1, ${SESSION_TITLE_MAX_CHARS}) FROM items
        WHERE session_id = session.id AND kind = 'prompt' ORDER BY seq LIMIT 1
      ) AS firstPrompt
      FROM archived_sessions AS session WHERE project = ?
      ORDER BY updated_at DESC, id DESC LIMIT ?`,
    [project, limit]
  );
}

export async function queryInactiveSessions(
  database: HistoryDatabase,
  inactiveSinceMs: number
) {
  const rows = await database.queryRows<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions
      WHERE is_archived = 0 AND last_event_at <= ? LIMIT ?`,
    [inactiveSinceMs, SESSIONS_PER_TRANSACTION]
  );
  return rows.map(toSessionRecord);
}

export async function queryExpiredCount(
  database: HistoryDatabase,
  endedBeforeMs: number
): Promise<number> {
  const [row] = await database.queryRows<{ sessionCount: number }>(
    `SELECT count(*) AS sessionCount FROM archived_sessions AS session
      WHERE ${IS_EXPIRED}`,
    [endedBeforeMs, endedBeforeMs]
  );
  return row?.sessionCount ?? 0;
}

export function queryExpiredCutoffs(
  database: HistoryDatabase,
  endedBeforeMs: number
) {
  return database.queryRows<SessionCutoff>(
    `SELECT ${CUTOFF_COLUMNS} FROM sessions AS session
      WHERE is_archived = 1 AND ${IS_EXPIRED} LIMIT ?`,
    [endedBeforeMs, endedBeforeMs, SESSIONS_PER_TRANSACTION]
  );
}

export function queryProjectCutoffs(
  database: HistoryDatabase,
  project: string
) {
  return database.queryRows<SessionCutoff>(
    `SELECT ${CUTOFF_COLUMNS} FROM archived_sessions AS session
      WHERE project = ? LIMIT ?`,
    [project, SESSIONS_PER_TRANSACTION]
  );
}

export function queryPendingDeletes(database: HistoryDatabase) {
  return database.queryRows<SessionCutoff>(
    `SELECT session_id AS sessionId, updated_at AS updatedAt, seq
      FROM pending_deletes`
  );
}

export function buildPendingDeleteWrite(sessionId: string) {
  return [
    `INSERT INTO pending_deletes (session_id, updated_at, seq)
      SELECT ${CUTOFF_COLUMNS} FROM archived_sessions AS session WHERE id = ?`,
    [sessionId],
  ] as const;
}

export function buildPendingDeleteRemoval(sessionId: string) {
  return [
    'DELETE FROM pending_deletes WHERE session_id = ?',
    [sessionId],
  ] as const;
}
