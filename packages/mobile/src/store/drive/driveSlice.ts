// The drive's discrete status. It holds no location or motion value.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type DriveStatus, IDLE_STATUS } from '../../services/drive/types';

export const driveSlice = createSlice({
  name: 'drive',
  initialState: IDLE_STATUS,
  reducers: {
    setDriveStatus: (_state, action: PayloadAction<DriveStatus>) =>
      action.payload,
  },
  selectors: {
    selectIsLocked: state => state.locked,
    /** True while a confirmed drive is under the lock, so false at each stop. */
    selectIsLockedOnDrive: state => state.drivingConfirmed && state.locked,
  },
});

export const { setDriveStatus } = driveSlice.actions;
export const { selectIsLocked, selectIsLockedOnDrive } = driveSlice.selectors;
