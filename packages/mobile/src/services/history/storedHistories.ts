// Loads the stored side of a merge.

import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';

import { SESSIONS_PER_TRANSACTION } from '../../config/history';
import type { HistoryDatabase } from './historyDatabase';
import { queryCutoffs } from './tables/cutoffs';
import { queryStoredVersions } from './tables/items';
import { querySessionsById } from './tables/sessions';
import type { Cutoff, SessionHistory } from './types';

export interface StoredHistory extends SessionHistory {
  /** False while this device has a change of its own to push. */
  isSessionSynced: boolean;
  isTombstoneSynced: boolean;
}

function toCutoff(row: Cutoff | undefined): Cutoff | null {
  return row ? { updatedAt: row.updatedAt, seq: row.seq } : null;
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
    for (const sessionId of sessionIds) {
      const sessionRow = sessions.find(row => row.session.id === sessionId);
      const cutoffRows = cutoffs.filter(row => row.sessionId === sessionId);
      const tombstoneRow = cutoffRows.find(row => row.kind === 'tombstone');
      storedHistories.push({
        sessionId,
        session: sessionRow?.session ?? null,
        items: items.filter(item => item.sessionId === sessionId),
        tombstone: toCutoff(tombstoneRow),
        purge: toCutoff(cutoffRows.find(row => row.kind === 'purge')),
        isSessionSynced: sessionRow?.isSynced ?? true,
        isTombstoneSynced: tombstoneRow?.isSynced !== 0,
      });
    }
  }
  return storedHistories;
}
