// Archives silent sessions and applies retention: at launch, then periodically.

import {
  ARCHIVE_CHECK_INTERVAL_MS,
  FIRST_SYNC_TIMEOUT_MS,
  PURGE_INTERVAL_MS,
} from '../../config/history';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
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
  const { archive, deletes, storage } = services.history;
  // A session that looks expired may have continued on another device, and a
  // purge is final. So the purge at launch lets the first sync finish.
  const firstPurgeDelayMs = store.getState().settings.syncEnabled
    ? FIRST_SYNC_TIMEOUT_MS
    : 0;
  // A deadline and not a timer, since a suspended app runs no timers.
  let purgeDueMs = clock.getMonotonicMs() + firstPurgeDelayMs;

  async function maintainHistory(): Promise<void> {
    await deletes.completePendingDeletes();
    // Before the purge, which applies to archived sessions only.
    await archive.archiveSilentSessions();
    const retentionDays = selectRetentionDays(store.getState());
    if (retentionDays === null || clock.getMonotonicMs() < purgeDueMs) return;
    purgeDueMs = clock.getMonotonicMs() + PURGE_INTERVAL_MS;
    await archive.purgeExpiredSessions(retentionDays);
  }

  function runMaintenance(): void {
    void withStorageFallback(undefined, maintainHistory);
  }

  function purgeNow(): void {
    purgeDueMs = -Infinity;
    runMaintenance();
  }

  void storage.expirePendingRequests();
  runMaintenance();
  return combineSubscriptions([
    observeStore(store, selectRetentionDays, (_retentionDays, previous) => {
      if (previous !== undefined) purgeNow();
    }),
    // Another device may also have sent sessions that are too old for this one.
    observeStore(store, selectSyncStatus, ({ phase }) => {
      if (phase === 'synced' || phase === 'failed') purgeNow();
    }),
    clock.setInterval(runMaintenance, ARCHIVE_CHECK_INTERVAL_MS),
    lifecycle.subscribe(state => {
      if (state === 'active') runMaintenance();
    }),
  ]);
}
