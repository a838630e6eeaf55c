// The user's settings.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createSettingsSchema, type Settings } from '../../config/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createSettingsSchema(null).parse({}),
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state,
    selectIsOnboarded: state => state.safetyAcked && state.onboardingComplete,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings, selectIsOnboarded } = settingsSlice.selectors;
