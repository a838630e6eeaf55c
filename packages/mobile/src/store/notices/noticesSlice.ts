// The latest transient message for the user. NoticeHost displays it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NoticesState {
  latest: { tone: 'error' | 'confirmation'; text: string } | null;
}

const initialState: NoticesState = { latest: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showError(state, action: PayloadAction<string>) {
      state.latest = { tone: 'error', text: action.payload };
    },
    showConfirmation(state, action: PayloadAction<string>) {
      state.latest = { tone: 'confirmation', text: action.payload };
    },
  },
});

export const { showError, showConfirmation } = noticesSlice.actions;
