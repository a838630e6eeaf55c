// Decides when to sync, runs one sync at a time, and reports the outcome.

import { createNanoEvents } from 'nanoevents';

import { SYNC_DELAY_MS, SYNC_INTERVAL_MS } from '../../config/history';
import { CloudError } from '../../device/cloud';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { StorageError } from '../history/storageError';
import { syncHistory } from './syncHistory';
import type { SyncDependencies, SyncStatus } from './types';

type StatusListener = (status: SyncStatus) => void;

export function createSyncService(context: SyncDependencies) {
  const { clock } = context;
  const events = createNanoEvents<{
    status: StatusListener;
    fileMerged: () => void;
  }>();
  const timer = createRestartableTimer(clock);
  let isEnabled = false;
  let isRunning = false;
  let isRequested = false;
  let pendingFileCount = 0;

  async function attemptSync(): Promise<SyncStatus> {
    try {
      const unreadableCount = await syncHistory({
        ...context,
        isCancelled: () => !isEnabled,
        setPendingFileCount: fileCount => (pendingFileCount = fileCount),
        onFileMerged: () => events.emit('fileMerged'),
      });
      if (unreadableCount > 0)
        return { phase: 'failed', errorCode: 'unreadable' };
      if (pendingFileCount > 0) return { phase: 'downloading' };
      return { phase: 'synced', syncedAt: clock.getEpochMs() };
    } catch (error) {
      if (error instanceof CloudError) {
        return { phase: 'failed', errorCode: error.errorCode };
      }
      if (error instanceof StorageError) {
        return { phase: 'failed', errorCode: 'storage' };
      }
      throw error;
    }
  }

  function scheduleSync(): void {
    const delayMs = isRequested ? SYNC_DELAY_MS : SYNC_INTERVAL_MS;
    timer.start(delayMs, () => void syncNow());
  }

  /** Syncs shortly, so that a burst of changes makes one sync. */
  function requestSync(): void {
    if (!isEnabled || isRequested) return;
    isRequested = true;
    if (!isRunning) scheduleSync();
  }

  async function syncNow(): Promise<void> {
    if (!isEnabled) return;
    if (isRunning) return requestSync();
    timer.cancel();
    isRunning = true;
    isRequested = false;
    const previousFileCount = pendingFileCount;
    const status = await attemptSync().finally(() => (isRunning = false));
    if (!isEnabled) return;
    // Retries early only while downloads progress, which they do not offline.
    isRequested ||=
      pendingFileCount > 0 && pendingFileCount !== previousFileCount;
    scheduleSync();
    events.emit('status', status);
  }

  function setEnabled(nextIsEnabled: boolean): Promise<void> {
    isEnabled = nextIsEnabled;
    timer.cancel();
    events.emit('status', { phase: isEnabled ? 'syncing' : 'off' });
    return syncNow();
  }

  return {
    setEnabled,
    requestSync,
    syncNow,
    subscribe: (listener: StatusListener) => events.on('status', listener),
    /** True if the last listing has a file that no pull has read yet. */
    hasPendingFiles: () => pendingFileCount > 0,
    subscribeToMergedFiles: (listener: () => void) =>
      events.on('fileMerged', listener),
  };
}
