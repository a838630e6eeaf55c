// Loads the stored side of a merge.

import { chunk, uniq } from 'es-toolkit/array';

import { SESSIONS_PER_TRANSACTION } from '../../config/history';
import type { HistoryDatabase } from './historyDatabase';
import { queryCutoffs, type CutoffKind } from './tables/cutoffs';
import { queryStoredVersions } from './tables/items';
import { querySessionsById } from './tables/sessions';
import type { SessionHistory } from './types';

export interface StoredHistory extends SessionHistory {
  /** False if the session has changes that are still to be pushed. */
  isSynced: boolean;
}

/**
 * Returns one entry for each session in `incoming`. It loads only the items
 * that `incoming` also has, so the cost does not grow with the conversation.
 */
export async function loadStoredHistories(
  database: HistoryDatabase,
  incoming: readonly SessionHistory[]
): Promise<StoredHistory[]> {
  const items = await queryStoredVersions(
    database,
    incoming.flatMap(history => history.items)
  );
  const allSessionIds = uniq(incoming.map(history => history.sessionId));
  const storedHistories: StoredHistory[] = [];
  for (const sessionIds of chunk(allSessionIds, SESSIONS_PER_TRANSACTION)) {
    const sessions = await querySessionsById(database, sessionIds);
    const cutoffs = await queryCutoffs(database, sessionIds);
    const findCutoff = (sessionId: string, kind: CutoffKind) => {
      const row = cutoffs.find(
        cutoff => cutoff.sessionId === sessionId && cutoff.kind === kind
      );
      return row ? { updatedAt: row.updatedAt, seq: row.seq } : null;
    };
    for (const sessionId of sessionIds) {
      const row = sessions.find(({ session }) => session.id === sessionId);
      storedHistories.push({
        sessionId,
        session: row?.session ?? null,
        isSynced: row?.isSynced ?? true,
        items: items.filter(item => item.sessionId === sessionId),
        tombstone: findCutoff(sessionId, 'tombstone'),
        purge: findCutoff(sessionId, 'purge'),
      });
    }
  }
  return storedHistories;
}
