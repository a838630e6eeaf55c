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

  const updateListing = (sessionId: string, statement: SqlStatement) =>
    writer.runExclusive(async commit => {
      const session = await querySession(database, sessionId);
      const refresh = session ? buildProjectRefresh(session.project) : [];
      await commit({ statements: [statement, ...refresh] });
    });

  /** Erases every deleted session whose delete can no longer be undone. */
  const completePendingDeletes = () =>
    writer.runExclusive(async commit => {
      const cutoffs = (await queryPendingDeletes(database)).filter(
        cutoff => !undoTimers.has(cutoff.sessionId)
      );
      await commit({
        histories: cutoffs.map(cutoff => createRemoval('tombstone', cutoff)),
        statements: cutoffs.map(cutoff =>
          buildPendingDeleteRemoval(cutoff.sessionId)
        ),
      });
    });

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
