// Archives inactive sessions and applies retention: at launch, then periodically.

import {
  ARCHIVE_CHECK_INTERVAL_MS,
  PURGE_INTERVAL_MS,
  PURGE_SYNC_TIMEOUT_MS,
} from '../../config/history';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { withStorageFallback } from '../../services/history/storageError';
import { observeStore } from '../observeStore';
import type { ListenerContext, RootState } from '../types';
import { selectSyncStatus } from './historySlice';

const selectRetentionDays = (state: RootState) => state.settings.retentionDays;

export function startMaintenanceListener({
  device: { clock, lifecycle },
  services,
  store,
}: ListenerContext): Unsubscribe {
  const { archive, deletes, storage, sync } = services.history;
  const syncTimeout = createRestartableTimer(clock);
  // A deadline and not a timer, since a suspended app runs no timers.
  let purgeDueMs = -Infinity;
  let isPurgeDeferred = false;

  const updateArchive = () =>
    withStorageFallback(undefined, async () => {
      await deletes.completePendingDeletes();
      await archive.archiveInactiveSessions();
    });

  function cancelDeferredPurge(): void {
    isPurgeDeferred = false;
    syncTimeout.cancel();
  }

  function applyRetention(): void {
    cancelDeferredPurge();
    const retentionDays = selectRetentionDays(store.getState());
    if (retentionDays === null) return;
    void withStorageFallback(undefined, async () => {
      // The purge applies to archived sessions only.
      await updateArchive();
      await archive.purgeExpiredSessions(retentionDays);
    });
  }

  function deferPurge(): void {
    isPurgeDeferred = true;
    syncTimeout.start(PURGE_SYNC_TIMEOUT_MS, () => void runDeferredPurge());
  }

  async function runDeferredPurge(): Promise<void> {
    // A download may have finished since the last sync. This sync can itself
    // trigger the purge, or restart the timeout.
    await sync?.syncNow();
    if (isPurgeDeferred && !syncTimeout.isPending()) applyRetention();
  }

  /** A long pull may merge a session's newest file last. */
  function restartSyncTimeout(): void {
    if (isPurgeDeferred) deferPurge();
  }

  function runMaintenance(): void {
    void updateArchive();
    if (clock.getMonotonicMs() < purgeDueMs) return;
    purgeDueMs = clock.getMonotonicMs() + PURGE_INTERVAL_MS;
    // A session that looks expired may have continued on another device, and a
    // purge is final. So it waits for the next sync to end.
    if (store.getState().settings.syncEnabled) {
      deferPurge();
    } else {
      applyRetention();
    }
  }

  void storage.expirePendingRequests();
  runMaintenance();
  return combineSubscriptions([
    observeStore(store, selectRetentionDays, (_retentionDays, previous) => {
      if (previous !== undefined) applyRetention();
    }),
    // Another device may also have sent sessions that are too old for this one.
    observeStore(store, selectSyncStatus, ({ phase }) => {
      // A pending file may continue a session that looks expired.
      if (sync?.hasPendingFiles()) return;
      if (phase === 'synced' || phase === 'failed') applyRetention();
    }),
    ...(sync ? [sync.subscribeToMergedFiles(restartSyncTimeout)] : []),
    cancelDeferredPurge,
    clock.setInterval(runMaintenance, ARCHIVE_CHECK_INTERVAL_MS),
    lifecycle.subscribe(state => {
      if (state === 'active') runMaintenance();
    }),
  ]);
}
