// Statements for the requests table.

import type { SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../historyDatabase';
import type { StoredRequest } from '../types';

export function queryRequests(database: HistoryDatabase, sessionId: string) {
  return database.queryRows<StoredRequest>(
    `SELECT id, session_id AS sessionId, tool, summary, state,
      created_at AS createdAt, decided_at AS decidedAt
      FROM requests WHERE session_id = ? ORDER BY created_at, id`,
    [sessionId]
  );
}

/** Writes nothing if the request is in the deleted part of its session. */
export function buildRequestWrite(request: StoredRequest): SqlStatement {
  const { sessionId, id, tool, state, createdAt, decidedAt, summary } = request;
  const values = [sessionId, id, tool, state, createdAt, decidedAt, summary];
  return [
    `INSERT OR REPLACE INTO requests
      (session_id, id, tool, state, created_at, decided_at, summary)
      SELECT ?, ?, ?, ?, ?, ?, ? WHERE NOT EXISTS (
        SELECT 1 FROM cutoffs WHERE session_id = ? AND updated_at >= ?
      )`,
    [...values, sessionId, createdAt],
  ];
}

export function buildPendingRequestExpiry(): SqlStatement {
  return [`UPDATE requests SET state = 'expired' WHERE state = 'pending'`];
}
