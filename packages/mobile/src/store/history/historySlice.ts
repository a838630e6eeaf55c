// The state of storage and sync. The history itself stays in SQLite.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '../../services/history/types';
import type { SyncStatus } from '../../services/sync/types';

interface HistoryState {
  /** Why the last database operation failed, until a write succeeds. */
  storageProblem: StorageProblem | null;
  syncStatus: SyncStatus;
  undoableDeleteCount: number;
}

const initialState: HistoryState = {
  storageProblem: null,
  syncStatus: { phase: 'off' },
  undoableDeleteCount: 0,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setStorageProblem(state, action: PayloadAction<StorageProblem | null>) {
      state.storageProblem = action.payload;
    },
    setSyncStatus(state, action: PayloadAction<SyncStatus>) {
      state.syncStatus = action.payload;
    },
    setUndoableDeleteCount(state, action: PayloadAction<number>) {
      state.undoableDeleteCount = action.payload;
    },
  },
  selectors: {
    selectStorageProblem: state => state.storageProblem,
    selectSyncStatus: state => state.syncStatus,
    selectUndoableDeleteCount: state => state.undoableDeleteCount,
  },
});

export const { setStorageProblem, setSyncStatus, setUndoableDeleteCount } =
  historySlice.actions;
export const {
  selectStorageProblem,
  selectSyncStatus,
  selectUndoableDeleteCount,
} = historySlice.selectors;
