// The archive: which sessions enter it, how it is listed, and retention.

import {
  INITIAL_SESSIONS_PER_PROJECT,
  SESSION_INACTIVITY_TIMEOUT_MS,
} from '../../config/history';
import { DAY_MS } from '../../config/units';
import type { Clock } from '../../device/clock';
import type { HistoryDatabase } from './historyDatabase';
import type { HistoryWriter } from './historyWriter';
import { createRemoval, createSessionHistory } from './mergeHistory';
import {
  queryExpiredCount,
  queryExpiredCutoffs,
  queryInactiveSessions,
  queryProjectCutoffs,
  queryProjects,
  queryProjectSessions,
} from './tables/archive';
import type { ArchivedProject, SessionHistory } from './types';

export interface ArchiveLimits {
  projectLimit: number;
  /** By project name, for the projects that the user has expanded. */
  sessionLimits?: ReadonlyMap<string, number>;
}

export interface ArchivePage {
  /** Ordered by each project's newest session. */
  projects: ArchivedProject[];
  hasMoreProjects: boolean;
}

export function createSessionArchive(
  database: HistoryDatabase,
  writer: HistoryWriter,
  clock: Clock
) {
  const getExpiryMs = (retentionDays: number) =>
    clock.getEpochMs() - retentionDays * DAY_MS;

  /** Repeats until a batch changes nothing. Live events commit in between. */
  async function commitBatches(loadBatch: () => Promise<SessionHistory[]>) {
    let changes;
    do {
      changes = await writer.runExclusive(async commit =>
        commit({ histories: await loadBatch() })
      );
    } while (changes.length > 0);
  }

  async function loadPage({
    projectLimit,
    sessionLimits,
  }: ArchiveLimits): Promise<ArchivePage> {
    const summaries = await queryProjects(database, projectLimit + 1);
    const projects = await Promise.all(
      summaries.slice(0, projectLimit).map(async ({ name, sessionCount }) => {
        const limit = sessionLimits?.get(name) ?? INITIAL_SESSIONS_PER_PROJECT;
        const sessions = await queryProjectSessions(database, name, limit);
        return { name, sessionCount, sessions };
      })
    );
    return { projects, hasMoreProjects: summaries.length > projectLimit };
  }

  return {
    // Exclusive, so that each project's count and sessions agree.
    loadPage: (limits: ArchiveLimits) =>
      writer.runExclusive(() => loadPage(limits)),

    archiveInactiveSessions: () =>
      commitBatches(async () => {
        const inactiveSinceMs =
          clock.getEpochMs() - SESSION_INACTIVITY_TIMEOUT_MS;
        const sessions = await queryInactiveSessions(database, inactiveSinceMs);
        return sessions.map(session =>
          createSessionHistory(session.id, {
            session: { ...session, archived: true },
          })
        );
      }),

    countExpiredSessions: (retentionDays: number) =>
      queryExpiredCount(database, getExpiryMs(retentionDays)),

    purgeExpiredSessions: (retentionDays: number) =>
      commitBatches(async () => {
        const endedBeforeMs = getExpiryMs(retentionDays);
        const cutoffs = await queryExpiredCutoffs(database, endedBeforeMs);
        return cutoffs.map(cutoff => createRemoval('purge', cutoff));
      }),

    /** Leaves the project's live sessions alone. */
    deleteProject: (project: string) =>
      commitBatches(async () => {
        const cutoffs = await queryProjectCutoffs(database, project);
        return cutoffs.map(cutoff => createRemoval('tombstone', cutoff));
      }),
  };
}
