// The loaded part of History. It reloads whenever the archive changes.

import { useEffect, useState } from 'react';

import {
  HISTORY_RELOAD_INTERVAL_MS,
  PROJECTS_PER_PAGE,
  SESSIONS_PER_PAGE,
} from '../config/history';
import { useRuntime } from '../context/RuntimeContext';
import { combineSubscriptions } from '../helpers/combineSubscriptions';
import { createThrottle } from '../helpers/throttle';
import type {
  ArchiveLimits,
  ArchivePage,
} from '../services/history/sessionArchive';
import { toStorageError } from '../services/history/storageError';
import type {
  ArchivedProject,
  StorageErrorCode,
} from '../services/history/types';

export type ArchiveState =
  | { phase: 'loading' }
  | { phase: 'failed'; errorCode: StorageErrorCode }
  | { phase: 'loaded'; page: ArchivePage };

const INITIAL_LIMITS: ArchiveLimits = { projectLimit: PROJECTS_PER_PAGE };

export function useArchivePage() {
  const { device, services } = useRuntime();
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const [state, setState] = useState<ArchiveState>({ phase: 'loading' });

  useEffect(() => {
    const { archive, deletes, storage } = services.history;
    // Loads are queued, so their results arrive in the order of the calls.
    function loadPage() {
      archive.loadPage(limits).then(
        page => setState({ phase: 'loaded', page }),
        (error: unknown) =>
          setState({
            phase: 'failed',
            errorCode: toStorageError(error).errorCode,
          })
      );
    }
    const reload = createThrottle(
      device.clock,
      HISTORY_RELOAD_INTERVAL_MS,
      loadPage
    );
    loadPage();
    return combineSubscriptions([
      deletes.subscribe(loadPage),
      storage.subscribe(changes => {
        if (changes.some(change => change.isArchiveChanged)) {
          reload.scheduleCall();
        }
      }),
      reload.cancelCall,
    ]);
  }, [device, services, limits]);

  function loadMoreProjects() {
    if (state.phase !== 'loaded' || !state.page.hasMoreProjects) return;
    const projectLimit = state.page.projects.length + PROJECTS_PER_PAGE;
    setLimits({ ...limits, projectLimit });
  }

  function loadMoreSessions({ name, sessions }: ArchivedProject) {
    const sessionLimits = new Map(limits.sessionLimits);
    sessionLimits.set(name, sessions.length + SESSIONS_PER_PAGE);
    setLimits({ ...limits, sessionLimits });
  }

  function retryLoad() {
    services.history.database.allowReopen();
    setState({ phase: 'loading' });
    setLimits({ ...INITIAL_LIMITS });
  }

  return { state, loadMoreProjects, loadMoreSessions, retryLoad };
}
