// The latest error message for the user. NoticeHost displays it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NoticesState {
  /** A new object each time, so that a repeated error is shown again. */
  latest: { text: string } | null;
}

const initialState: NoticesState = { latest: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showError(state, action: PayloadAction<string>) {
      state.latest = { text: action.payload };
    },
  },
});

export const { showError } = noticesSlice.actions;
