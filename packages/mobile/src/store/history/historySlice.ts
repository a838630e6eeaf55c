// The state of storage and sync. The history itself stays in SQLite.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageErrorCode } from '../../services/history/types';
import type { SyncStatus } from '../../services/sync/types';

interface HistoryState {
  /** Why the last database operation failed, until a write succeeds. */
  storageErrorCode: StorageErrorCode | null;
  syncStatus: SyncStatus;
  undoableDeleteCount: number;
}

const initialState: HistoryState = {
  storageErrorCode: null,
  syncStatus: { phase: 'off' },
  undoableDeleteCount: 0,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setStorageErrorCode(state, action: PayloadAction<StorageErrorCode | null>) {
      state.storageErrorCode = action.payload;
    },
    setSyncStatus(state, action: PayloadAction<SyncStatus>) {
      state.syncStatus = action.payload;
    },
    setUndoableDeleteCount(state, action: PayloadAction<number>) {
      state.undoableDeleteCount = action.payload;
    },
  },
  selectors: {
    selectStorageErrorCode: state => state.storageErrorCode,
    selectSyncStatus: state => state.syncStatus,
    selectUndoableDeleteCount: state => state.undoableDeleteCount,
  },
});

export const { setStorageErrorCode, setSyncStatus, setUndoableDeleteCount } =
  historySlice.actions;
export const {
  selectStorageErrorCode,
  selectSyncStatus,
  selectUndoableDeleteCount,
} = historySlice.selectors;
