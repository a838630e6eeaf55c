import { createSlice } from '@reduxjs/toolkit';

// SCAFFOLD
export const historySlice = createSlice({
  name: 'history',
  initialState: {},
  reducers: {},
});
