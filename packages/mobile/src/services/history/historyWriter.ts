// The one write path for sessions: read what is stored, merge, and commit the
// difference in one transaction. Writes run one at a time, in call order.

import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createNanoEvents } from 'nanoevents';

import type { SqlStatement } from '../../device/sqlite';
import type { HistoryDatabase } from './historyDatabase';
import { mergeHistory } from './mergeHistory';
import { loadStoredHistories, type StoredHistory } from './storedHistories';
import { buildCutoffWrite } from './tables/cutoffs';
import { buildItemWrites } from './tables/items';
import { buildProjectRefresh, buildSessionWrite } from './tables/sessions';
import { CUTOFF_KINDS, type SessionChange, type SessionHistory } from './types';

export interface HistoryWrite {
  /** Merged in order. Several may concern one session. */
  histories?: readonly SessionHistory[];
  /** True if `histories` came from the cloud, and so need no push. */
  isSynced?: boolean;
  /** Committed in the same transaction. */
  statements?: readonly SqlStatement[];
}

export type ChangeListener = (changes: readonly SessionChange[]) => void;

function planSessionWrite(
  stored: StoredHistory,
  merged: SessionHistory,
  isSynced: boolean
) {
  const { sessionId, session } = merged;
  const items = difference(merged.items, stored.items);
  const isSessionChanged =
    items.length > 0 || !isEqual(session, stored.session);
  const sessionStatements =
    session && isSessionChanged
      ? buildSessionWrite(session, isSynced && stored.isSessionSynced)
      : [];
  const cutoffStatements = CUTOFF_KINDS.flatMap(kind => {
    const cutoff = merged[kind];
    return cutoff && !isEqual(cutoff, stored[kind])
      ? buildCutoffWrite(
          { sessionId, ...cutoff },
          kind,
          isSynced && stored.isTombstoneSynced
        )
      : [];
  });
  const archivedProjects = [stored.session, session].flatMap(version =>
    version?.archived ? [version.project] : []
  );
  return {
    statements: [
      ...sessionStatements,
      ...buildItemWrites(items, isSynced),
      ...cutoffStatements,
    ],
    archivedProjects,
    change: {
      sessionId,
      items,
      isDeleted: cutoffStatements.length > 0,
      isArchiveChanged: archivedProjects.length > 0,
    },
  };
}

export function createHistoryWriter(database: HistoryDatabase) {
  const events = createNanoEvents<{ change: ChangeListener }>();
  const mutex = new Mutex();

  async function commitWrite({
    histories = [],
    isSynced = false,
    statements = [],
  }: HistoryWrite): Promise<SessionChange[]> {
    const storedHistories = await loadStoredHistories(database, histories);
    const plans = storedHistories
      .map(stored => {
        const merged = histories
          .filter(history => history.sessionId === stored.sessionId)
          .reduce(mergeHistory, stored);
        return planSessionWrite(stored, merged, isSynced);
      })
      .filter(plan => plan.statements.length > 0);
    const projects = uniq(plans.flatMap(plan => plan.archivedProjects));
    await database.executeBatch([
      ...plans.flatMap(plan => plan.statements),
      ...projects.flatMap(buildProjectRefresh),
      ...statements,
    ]);
    const changes = plans.map(plan => plan.change);
    if (changes.length > 0) events.emit('change', changes);
    return changes;
  }

  return {
    /** No other write starts until `task` settles, so it may read first. */
    runExclusive: <Result>(
      task: (commit: typeof commitWrite) => Promise<Result>
    ) => mutex.runExclusive(() => task(commitWrite)),

    commitWrite: (write: HistoryWrite) =>
      mutex.runExclusive(() => commitWrite(write)),

    subscribe: (listener: ChangeListener) => events.on('change', listener),
  };
}

export type HistoryWriter = ReturnType<typeof createHistoryWriter>;
