// The pet's rest state. What it performs is in the pet director.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const petSlice = createSlice({
  name: 'pet',
  initialState: { interactionCount: 0, isIdleTimedOut: false, isDozing: false },
  reducers: {
    /** Any touch in the app: wakes the pet and restarts the idle timers. */
    recordInteraction(state) {
      state.interactionCount += 1;
    },
    setIdleTimedOut(state, action: PayloadAction<boolean>) {
      state.isIdleTimedOut = action.payload;
    },
    setPetDozing(state, action: PayloadAction<boolean>) {
      state.isDozing = action.payload;
    },
  },
  selectors: { selectIsPetDozing: state => state.isDozing },
});

export const { recordInteraction, setIdleTimedOut, setPetDozing } =
  petSlice.actions;
export const { selectIsPetDozing } = petSlice.selectors;
