import { createSlice } from '@reduxjs/toolkit';

// SCAFFOLD
export const petSlice = createSlice({
  name: 'pet',
  initialState: { isDozing: false },
  reducers: {},
  selectors: { selectIsPetDozing: state => state.isDozing },
});

export const { selectIsPetDozing } = petSlice.selectors;
