// Deletes a session in two steps: it leaves History at once, and is erased when
// the time to undo has passed. The first step is stored, so it survives a kill.

import { createNanoEvents } from 'nanoevents';

import { UNDO_DELETE_WINDOW_MS } from '../../config/history';
import type { Clock } from '../../device/clock';
import type { SqlStatement } from '../../device/sqlite';
import type { Unsubscribe } from '../../device/subscription';
import type { HistoryDatabase } from './historyDatabase';
import type { HistoryWriter } from './historyWriter';
import { createRemoval } from './mergeHistory';
import { withStorageFallback } from './storageError';
import {
  buildPendingDeleteRemoval,
  buildPendingDeleteWrite,
  queryPendingDeletes,
} from './tables/archive';
import { buildProjectRefresh, querySession } from './tables/sessions';
import type { SessionHistory } from './types';

type UndoListener = (undoableCount: number) => void;

export function createSessionDeletes(
  database: HistoryDatabase,
  writer: HistoryWriter,
  clock: Clock
) {
  const events = createNanoEvents<{ change: UndoListener }>();
  /** By session id, oldest delete first. */
  const undoTimers = new Map<string, Unsubscribe>();

  function closeUndoWindow(sessionId: string): void {
    undoTimers.get(sessionId)?.();
    undoTimers.delete(sessionId);
    events.emit('change', undoTimers.size);
  }

  /** Commits a change to pending_deletes, which decides what History lists. */
  const updateListing = (
    sessionId: string,
    statement: SqlStatement,
    histories: SessionHistory[] = []
  ) =>
    writer.runExclusive(async commit => {
      const session = await querySession(database, sessionId);
      const refresh = session ? buildProjectRefresh(session.project) : [];
      await commit({ histories, statements: [statement, ...refresh] });
    });

  /** Erases every deleted session whose delete can no longer be undone. */
  async function completePendingDeletes(): Promise<void> {
    const cutoffs = await writer.runExclusive(async () => {
      const pendingCutoffs = await queryPendingDeletes(database);
      return pendingCutoffs.filter(cutoff => !undoTimers.has(cutoff.sessionId));
    });
    for (const cutoff of cutoffs) {
      const removal = buildPendingDeleteRemoval(cutoff.sessionId);
      const tombstone = createRemoval('tombstone', cutoff);
      await updateListing(cutoff.sessionId, removal, [tombstone]);
    }
  }

  async function deleteSession(sessionId: string): Promise<void> {
    if (undoTimers.has(sessionId)) return;
    const cancelTimer = clock.setTimeout(() => {
      closeUndoWindow(sessionId);
      void withStorageFallback(undefined, completePendingDeletes);
    }, UNDO_DELETE_WINDOW_MS);
    undoTimers.set(sessionId, cancelTimer);
    try {
      await updateListing(sessionId, buildPendingDeleteWrite(sessionId));
    } catch (error) {
      closeUndoWindow(sessionId);
      throw error;
    }
    events.emit('change', undoTimers.size);
  }

  async function undoLastDelete(): Promise<void> {
    const sessionId = [...undoTimers.keys()].at(-1);
    if (sessionId === undefined) return;
    await updateListing(sessionId, buildPendingDeleteRemoval(sessionId));
    closeUndoWindow(sessionId);
  }

  return {
    deleteSession,
    undoLastDelete,
    completePendingDeletes,
    /** The deletes stay pending, and the next launch completes them. */
    closeUndoWindows: () => [...undoTimers.keys()].forEach(closeUndoWindow),
    subscribe: (listener: UndoListener) => events.on('change', listener),
  };
}
