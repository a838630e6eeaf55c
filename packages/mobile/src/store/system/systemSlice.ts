// What the phone currently allows: lifecycle state, permissions and sensors.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '../../device/lifecycle';
import type { MotionCapabilities } from '../../device/motion';
import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';

interface SystemState {
  lifecycle: LifecycleState;
  permissions: Record<PermissionName, PermissionStatus>;
  motionCapabilities: MotionCapabilities;
}

const initialState: SystemState = {
  lifecycle: 'active',
  permissions: {
    location: 'undetermined',
    notifications: 'undetermined',
    localNetwork: 'undetermined',
  },
  motionCapabilities: { hasAccelerometer: true, hasGyroscope: true },
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    setLifecycleState(state, action: PayloadAction<LifecycleState>) {
      state.lifecycle = action.payload;
    },
    setPermissionStatus(
      state,
      action: PayloadAction<{ name: PermissionName; status: PermissionStatus }>
    ) {
      state.permissions[action.payload.name] = action.payload.status;
    },
    setMotionCapabilities(state, action: PayloadAction<MotionCapabilities>) {
      state.motionCapabilities = action.payload;
    },
  },
  selectors: {
    selectIsForeground: state => state.lifecycle !== 'background',
    selectHasLocation: state => state.permissions.location === 'granted',
  },
});

export const { setLifecycleState, setPermissionStatus, setMotionCapabilities } =
  systemSlice.actions;
export const { selectIsForeground, selectHasLocation } = systemSlice.selectors;
