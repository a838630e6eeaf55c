// The pet's timed states. What it performs is in the pet director.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WorkActivity } from '../../services/pet/petActivity';

interface PetState {
  interactionCount: number;
  hasRecentTouch: boolean;
  /** Monotonic time of the idle doze. Null while something keeps the pet up. */
  idleDozeAtMs: number | null;
  isIdleTimedOut: boolean;
  isDrowsy: boolean;
  isDozing: boolean;
  isInTunnel: boolean;
  /** The agents' most urgent state, held for the minimum acting time. */
  workState: WorkActivity | null;
}

const initialState: PetState = {
  interactionCount: 0,
  hasRecentTouch: false,
  idleDozeAtMs: null,
  isIdleTimedOut: false,
  isDrowsy: false,
  isDozing: false,
  isInTunnel: false,
  workState: null,
};

export const petSlice = createSlice({
  name: 'pet',
  initialState,
  reducers: {
    /** Any touch in the app: restarts the idle timers, and ends an idle doze. */
    recordInteraction(state) {
      state.interactionCount += 1;
      state.hasRecentTouch = true;
    },
    updatePetState(state, action: PayloadAction<Partial<PetState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsPetDozing: state => state.isDozing,
    /** A touch does not end a doze in the car, but must still reveal the modes. */
    selectIsDozeUndisturbed: state => state.isDozing && !state.hasRecentTouch,
    selectIdleDozeAtMs: state => state.idleDozeAtMs,
    selectInteractionCount: state => state.interactionCount,
  },
});

export const { recordInteraction, updatePetState } = petSlice.actions;
export const {
  selectIsPetDozing,
  selectIsDozeUndisturbed,
  selectIdleDozeAtMs,
  selectInteractionCount,
} = petSlice.selectors;
