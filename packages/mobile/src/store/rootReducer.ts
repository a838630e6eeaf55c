// Combines the slices.

import { combineSlices } from '@reduxjs/toolkit';

import { agentsSlice } from './agents/agentsSlice';
import { driveSlice } from './drive/driveSlice';
import { historySlice } from './history/historySlice';
import { noticesSlice } from './notices/noticesSlice';
import { petSlice } from './pet/petSlice';
import { settingsSlice } from './settings/settingsSlice';
import { soundSlice } from './sound/soundSlice';
import { systemSlice } from './system/systemSlice';

export const rootReducer = combineSlices(
  agentsSlice,
  driveSlice,
  historySlice,
  noticesSlice,
  petSlice,
  settingsSlice,
  soundSlice,
  systemSlice
);
