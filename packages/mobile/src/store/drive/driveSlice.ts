// The drive's discrete status. It holds no location or motion value.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DriveStatus } from '../../services/drive/types';

const initialState: DriveStatus = {
  fix: 'none',
  drivingConfirmed: false,
  moving: false,
  dozing: false,
  locked: false,
  canUnlock: false,
  awaitingFix: false,
};

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    setDriveStatus: (_state, action: PayloadAction<DriveStatus>) =>
      action.payload,
  },
  selectors: {
    selectIsLocked: state => state.locked,
  },
});

export const { setDriveStatus } = driveSlice.actions;
export const { selectIsLocked } = driveSlice.selectors;
