// Runs sync while the user has it on, and mirrors its status in the store.

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { setSyncStatus } from './historySlice';

export function startSyncListener({
  device,
  services,
  store,
}: ListenerContext): Unsubscribe {
  const { storage, sync } = services.history;
  if (sync === null) return () => {};
  return combineSubscriptions([
    sync.subscribe(status => store.dispatch(setSyncStatus(status))),
    observeStore(
      store,
      state => state.settings.syncEnabled,
      isEnabled => void sync.setEnabled(isEnabled)
    ),
    storage.subscribe(changes => {
      if (changes.some(change => change.isArchiveChanged)) sync.requestSync();
    }),
    // Pulls on return to the app, and pushes before the system suspends it.
    device.lifecycle.subscribe(state => {
      if (state !== 'inactive') void sync.syncNow();
    }),
    () => void sync.setEnabled(false),
  ]);
}
