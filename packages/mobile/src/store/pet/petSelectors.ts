// Derives the pet director's context from the rest of the state.

import { createStructuredSelector } from 'reselect';

import { BUDDIES } from '../../buddies';
import {
  getPetActivity,
  type PetActivity,
} from '../../services/pet/petActivity';
import { selectHasActiveSession } from '../agents/agentSelectors';
import {
  selectIsAwaitingConfirmation,
  selectIsDriveActivity,
  selectMode,
} from '../modes/modeSelectors';
import { selectIsOnboarded } from '../settings/settingsSlice';
import { selectIsSleepSession } from '../sound/soundSelectors';
import { selectIsForeground } from '../system/systemSlice';
import type { RootState } from '../types';

const ACTIVITIES_BEFORE_DOZE: readonly PetActivity[] = [
  'idle',
  'parked',
  'stopped',
];

export const selectBuddy = (state: RootState) =>
  BUDDIES[state.settings.buddyId];

export function selectPetActivity(state: RootState): PetActivity {
  return getPetActivity({
    isDriveActivity: selectIsDriveActivity(state),
    isAwaitingConfirmation: selectIsAwaitingConfirmation(state),
    drive: state.drive,
    isInTunnel: state.pet.isInTunnel,
    isIdleTimedOut: state.pet.isIdleTimedOut,
    workState: state.pet.workState,
  });
}

export const selectPetContext = createStructuredSelector.withTypes<RootState>()(
  {
    buddy: selectBuddy,
    activity: selectPetActivity,
    isDrowsy: state =>
      state.pet.isDrowsy &&
      ACTIVITIES_BEFORE_DOZE.includes(selectPetActivity(state)),
    isDriveConfirmed: state =>
      state.drive.drivingConfirmed && selectIsDriveActivity(state),
    isForeground: selectIsForeground,
    arePastimesAllowed: state =>
      state.settings.pastimesEnabled &&
      selectMode(state) !== 'drive' &&
      !selectHasActiveSession(state),
    isVoiceEnabled: state =>
      state.settings.reactionSounds &&
      selectIsOnboarded(state) &&
      !selectIsSleepSession(state),
  }
);
