// Storage as the agent link and the Conversation screen use it. What the link
// calls never rejects, so monitoring and approvals work without a database.

import { uniq } from 'es-toolkit/array/uniq';

import { SESSION_INACTIVITY_TIMEOUT_MS } from '../../config/history';
import type { Clock } from '../../device/clock';
import type { HistoryDatabase } from './historyDatabase';
import type { HistoryWriter } from './historyWriter';
import { createSessionHistory } from './mergeHistory';
import { withStorageFallback } from './storageError';
import { loadStoredHistories } from './storedHistories';
import { queryDeviceId } from './tables/device';
import { type ItemPageOptions, queryItemPage } from './tables/items';
import {
  buildPendingRequestExpiry,
  buildRequestWrite,
  queryRequests,
} from './tables/requests';
import { queryLiveSessions, querySession } from './tables/sessions';
import { buildRowWrites } from './tables/statements';
import type {
  ConversationItem,
  SessionHistory,
  SessionUpdate,
  StoredRequest,
  StoredSession,
} from './types';

export interface EventBatch {
  hostId: string;
  /** The bridge's opaque position after these events. */
  cursor?: string;
  sessions?: readonly SessionUpdate[];
  items?: readonly ConversationItem[];
  /** Each replaces the stored request with its id. */
  requests?: readonly StoredRequest[];
}

function toSessionHistories(
  { hostId, sessions = [], items = [] }: EventBatch,
  deviceId: string,
  nowMs: number
): SessionHistory[] {
  const itemHistories = uniq(items.map(item => item.sessionId)).map(sessionId =>
    createSessionHistory(sessionId, {
      items: items.filter(item => item.sessionId === sessionId),
    })
  );
  const sessionHistories = sessions.map(update =>
    createSessionHistory(update.id, {
      session: {
        id: update.id,
        agentKind: update.agentKind,
        project: update.project,
        state: update.state,
        tokPerSec: update.tokPerSec,
        startedAt: update.startedAt,
        updatedAt: update.updatedAt,
        lastEventAt: nowMs - update.ageMs,
        archived: update.state === 'done',
        hostId,
        deviceId,
      },
    })
  );
  return [...sessionHistories, ...itemHistories];
}

export function createSessionStorage(
  database: HistoryDatabase,
  writer: HistoryWriter,
  clock: Clock
) {
  /** Hosts whose later cursors would skip the events of a failed batch. */
  const hostIdsWithGap = new Set<string>();

  /** Commits the events with their cursor. Resolves to false if it failed. */
  const saveBatch = (batch: EventBatch): Promise<boolean> =>
    writer.runExclusive(async commit => {
      const { hostId, cursor, requests = [] } = batch;
      const cursorRows =
        cursor === undefined || hostIdsWithGap.has(hostId)
          ? []
          : [{ host_id: hostId, cursor }];
      const isSaved = await withStorageFallback(false, async () => {
        const deviceId = await queryDeviceId(database);
        await commit({
          histories: toSessionHistories(batch, deviceId, clock.getEpochMs()),
          statements: [
            ...requests.map(buildRequestWrite),
            ...buildRowWrites('cursors', cursorRows),
          ],
        });
        return true;
      });
      if (!isSaved) hostIdsWithGap.add(hostId);
      return isSaved;
    });

  /** Call it on every connect: the bridge then resends what was not stored. */
  const loadCursor = (hostId: string): Promise<string | null> =>
    withStorageFallback(null, () =>
      writer.runExclusive(async () => {
        const [row] = await database.queryRows<{ cursor: string }>(
          'SELECT cursor FROM cursors WHERE host_id = ?',
          [hostId]
        );
        hostIdsWithGap.delete(hostId);
        return row?.cursor ?? null;
      })
    );

  const removeCursor = (hostId: string): Promise<void> =>
    withStorageFallback(undefined, async () => {
      await writer.commitWrite({
        statements: [['DELETE FROM cursors WHERE host_id = ?', [hostId]]],
      });
    });

  /** For launch: no request outlives the connection that it came on. */
  const expirePendingRequests = (): Promise<void> =>
    withStorageFallback(undefined, async () => {
      await writer.commitWrite({ statements: [buildPendingRequestExpiry()] });
    });

  const loadLiveSessions = (): Promise<StoredSession[]> =>
    withStorageFallback([], () =>
      queryLiveSessions(
        database,
        clock.getEpochMs() - SESSION_INACTIVITY_TIMEOUT_MS
      )
    );

  /** True if a delete left nothing of it, once earlier batches have committed. */
  const isSessionDeleted = (sessionId: string): Promise<boolean> =>
    withStorageFallback(false, () =>
      writer.runExclusive(async () => {
        const [stored] = await loadStoredHistories(database, [
          createSessionHistory(sessionId),
        ]);
        return stored?.session === null && stored.tombstone !== null;
      })
    );

  return {
    saveBatch,
    loadCursor,
    removeCursor,
    expirePendingRequests,
    loadLiveSessions,
    isSessionDeleted,
    // These three reject with a StorageError, for the screen to show.
    loadSession: (sessionId: string) => querySession(database, sessionId),
    loadRequests: (sessionId: string) => queryRequests(database, sessionId),
    loadItems: (sessionId: string, options: ItemPageOptions) =>
      queryItemPage(database, sessionId, options),
    subscribe: writer.subscribe,
  };
}

export type SessionStorage = ReturnType<typeof createSessionStorage>;
