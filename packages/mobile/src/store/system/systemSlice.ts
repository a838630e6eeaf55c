// What the phone currently allows, and whether Home is on screen.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '../../device/lifecycle';
import type { MotionCapabilities } from '../../device/motion';
import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';

interface SystemState {
  lifecycle: LifecycleState;
  isHomeFocused: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  motionCapabilities: MotionCapabilities;
}

const initialState: SystemState = {
  lifecycle: 'active',
  isHomeFocused: false,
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
    setHomeFocused(state, action: PayloadAction<boolean>) {
      state.isHomeFocused = action.payload;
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

export const {
  setLifecycleState,
  setHomeFocused,
  setPermissionStatus,
  setMotionCapabilities,
} = systemSlice.actions;
export const { selectIsForeground, selectHasLocation } = systemSlice.selectors;
