// Statements for the sessions table and its summary by project.

import type { SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../historyDatabase';
import type { SessionRecord, StoredSession } from '../types';
import { buildRowWrites, formatPlaceholders } from './statements';

export const SESSION_COLUMNS = `id, host_id AS hostId, device_id AS deviceId,
  agent_kind AS agentKind, project, state, tok_per_sec AS tokPerSec,
  started_at AS startedAt, updated_at AS updatedAt,
  last_event_at AS lastEventAt, is_archived AS archived`;

export type SessionRow = Omit<SessionRecord, 'archived'> & { archived: 0 | 1 };

export function toSessionRecord(row: SessionRow): SessionRecord {
  return { ...row, archived: row.archived === 1 };
}

function toStoredSession(row: SessionRow): StoredSession {
  const session = toSessionRecord(row);
  return { ...session, endedAt: session.archived ? session.updatedAt : null };
}

export async function querySession(database: HistoryDatabase, id: string) {
  const [row] = await database.queryRows<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [id]
  );
  return row ? toStoredSession(row) : null;
}

export async function queryLiveSessions(
  database: HistoryDatabase,
  activeAfterMs: number
) {
  const rows = await database.queryRows<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions
      WHERE is_archived = 0 AND last_event_at > ? ORDER BY started_at`,
    [activeAfterMs]
  );
  return rows.map(toStoredSession);
}

export async function querySessionsById(
  database: HistoryDatabase,
  ids: readonly string[]
) {
  const rows = await database.queryRows<SessionRow & { isSynced: 0 | 1 }>(
    `SELECT ${SESSION_COLUMNS}, is_synced AS isSynced FROM sessions
      WHERE id IN ${formatPlaceholders(ids)}`,
    ids
  );
  return rows.map(({ isSynced, ...row }) => ({
    session: toSessionRecord(row),
    isSynced: isSynced === 1,
  }));
}

export function buildSessionWrite(
  session: SessionRecord,
  isSynced: boolean
): SqlStatement[] {
  return buildRowWrites('sessions', [
    {
      id: session.id,
      host_id: session.hostId,
      device_id: session.deviceId,
      agent_kind: session.agentKind,
      project: session.project,
      state: session.state,
      tok_per_sec: session.tokPerSec,
      started_at: session.startedAt,
      updated_at: session.updatedAt,
      last_event_at: session.lastEventAt,
      is_archived: Number(session.archived),
      is_synced: Number(isSynced),
    },
  ]);
}

export function buildProjectRefresh(project: string): SqlStatement[] {
  return [
    ['DELETE FROM projects WHERE name = ?', [project]],
    [
      `INSERT INTO projects (name, session_count, updated_at)
        SELECT project, count(*), max(updated_at) FROM archived_sessions
        WHERE project = ? GROUP BY project`,
      [project],
    ],
  ];
}
