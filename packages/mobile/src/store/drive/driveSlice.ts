// The drive's discrete status. It holds no location or motion value.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { IDLE_STATUS, type DriveStatus } from '../../services/drive/types';

export const driveSlice = createSlice({
  name: 'drive',
  initialState: IDLE_STATUS,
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
