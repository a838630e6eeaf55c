// Derives what may run, and what Home shows, from the settings and the system
// state.

import { createSelector, createStructuredSelector } from 'reselect';

import { getServicePlan } from '../../services/modes/servicePlan';
import { selectIsOnboarded } from '../settings/settingsSlice';
import { selectHasLocation, selectIsForeground } from '../system/systemSlice';
import type { RootState } from '../types';

export const selectMode = (state: RootState) => state.settings.mode;

export const selectHasMotion = (state: RootState) =>
  state.settings.motionConsent &&
  state.system.motionCapabilities.hasAccelerometer;

export const selectServicePlan = createSelector(
  createStructuredSelector({
    mode: selectMode,
    isOnboarded: selectIsOnboarded,
    isForeground: selectIsForeground,
    hasLocation: selectHasLocation,
    hasMotion: selectHasMotion,
  }),
  getServicePlan
);

/** True in Drive mode, and in Auto on a confirmed drive. */
export function selectIsDriveActivity(state: RootState): boolean {
  const { mode } = selectServicePlan(state).drive;
  return mode === 'drive' || (mode === 'auto' && state.drive.drivingConfirmed);
}

/** True in Auto while the car moves and the drive is not yet confirmed. */
export const selectIsAwaitingConfirmation = (state: RootState) =>
  selectServicePlan(state).drive.mode === 'auto' &&
  state.drive.moving &&
  !state.drive.drivingConfirmed;

/** Just after a return to the app, the car may be moving with no fix yet. */
export const selectIsAwaitingFix = (state: RootState) =>
  selectServicePlan(state).drive.mode === 'auto' && state.drive.awaitingFix;
