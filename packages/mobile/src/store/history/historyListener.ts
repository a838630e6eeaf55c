// Connects stored history to the store, and reports storage errors.

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { StorageErrorCode } from '../../services/history/types';
import { showError } from '../notices/noticesSlice';
import type { ListenerContext } from '../types';
import {
  selectStorageErrorCode,
  setStorageErrorCode,
  setUndoableDeleteCount,
} from './historySlice';
import { startMaintenanceListener } from './maintenanceListener';
import { STORAGE_MESSAGES } from './storageMessages';
import { startSyncListener } from './syncListener';

function reportStorageErrors({ services, store }: ListenerContext) {
  // Every batch of live events fails alike, and one notice is enough.
  const reportedErrorCodes = new Set<StorageErrorCode>();
  return services.history.database.subscribeToErrors(errorCode => {
    if (errorCode === selectStorageErrorCode(store.getState())) return;
    store.dispatch(setStorageErrorCode(errorCode));
    if (errorCode === null || reportedErrorCodes.has(errorCode)) return;
    reportedErrorCodes.add(errorCode);
    store.dispatch(showError(STORAGE_MESSAGES[errorCode]));
  });
}

export function startHistoryListener(context: ListenerContext): Unsubscribe {
  const { deletes } = context.services.history;
  return combineSubscriptions([
    reportStorageErrors(context),
    deletes.subscribe(undoableCount =>
      context.store.dispatch(setUndoableDeleteCount(undoableCount))
    ),
    deletes.closeUndoWindows,
    startMaintenanceListener(context),
    startSyncListener(context),
  ]);
}
