// The pet's timed states. What it performs is in the pet director.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WorkActivity } from '../../services/pet/petActivity';

interface PetState {
  interactionCount: number;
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
    /** Any touch in the app: wakes the pet and restarts the idle timers. */
    recordInteraction(state) {
      state.interactionCount += 1;
    },
    updatePetState(state, action: PayloadAction<Partial<PetState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsPetDozing: state => state.isDozing,
    selectIdleDozeAtMs: state => state.idleDozeAtMs,
    selectInteractionCount: state => state.interactionCount,
  },
});

export const { recordInteraction, updatePetState } = petSlice.actions;
export const { selectIsPetDozing, selectIdleDozeAtMs, selectInteractionCount } =
  petSlice.selectors;
