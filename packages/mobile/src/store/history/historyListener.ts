// Connects stored history to the store, and reports storage problems.

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { StorageProblem } from '../../services/history/types';
import { showError } from '../notices/noticesSlice';
import type { ListenerContext } from '../types';
import {
  selectStorageProblem,
  setStorageProblem,
  setUndoableDeleteCount,
} from './historySlice';
import { startMaintenanceListener } from './maintenanceListener';
import { STORAGE_MESSAGES } from './storageMessages';
import { startSyncListener } from './syncListener';

function reportStorageProblems({ services, store }: ListenerContext) {
  // Every batch of live events fails alike, and one notice is enough.
  const reportedProblems = new Set<StorageProblem>();
  return services.history.database.subscribeToProblems(problem => {
    if (problem === selectStorageProblem(store.getState())) return;
    store.dispatch(setStorageProblem(problem));
    if (problem === null || reportedProblems.has(problem)) return;
    reportedProblems.add(problem);
    store.dispatch(showError(STORAGE_MESSAGES[problem]));
  });
}

export function startHistoryListener(context: ListenerContext): Unsubscribe {
  const { deletes } = context.services.history;
  return combineSubscriptions([
    reportStorageProblems(context),
    deletes.subscribe(undoableCount =>
      context.store.dispatch(setUndoableDeleteCount(undoableCount))
    ),
    deletes.closeUndoWindows,
    startMaintenanceListener(context),
    startSyncListener(context),
  ]);
}
