// The soundscape that is playing. It is never stored, so a launch is silent.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SoundscapeSession } from '../../services/sound/soundscapeController';

interface SoundState {
  session: SoundscapeSession | null;
  /** Whether the last session ended because the audio device failed. */
  hasFailed: boolean;
}

const initialState: SoundState = { session: null, hasFailed: false };

export const soundSlice = createSlice({
  name: 'sound',
  initialState,
  reducers: {
    setSoundscapeSession(
      state,
      action: PayloadAction<SoundscapeSession | null>
    ) {
      state.session = action.payload;
      if (action.payload !== null) state.hasFailed = false;
    },
    recordSoundscapeFailure(state) {
      state.hasFailed = true;
    },
  },
  selectors: {
    selectSoundscapeSession: state => state.session,
    /** Null while stopped or paused. */
    selectPlayingSoundId: ({ session }) =>
      session?.pauseReason === null ? session.soundId : null,
    selectHasSoundscapeFailed: state => state.hasFailed,
  },
});

export const { setSoundscapeSession, recordSoundscapeFailure } =
  soundSlice.actions;
export const {
  selectSoundscapeSession,
  selectPlayingSoundId,
  selectHasSoundscapeFailed,
} = soundSlice.selectors;
