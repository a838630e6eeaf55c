import { createSlice } from '@reduxjs/toolkit';

// SCAFFOLD
export const agentsSlice = createSlice({
  name: 'agents',
  initialState: {},
  reducers: {},
});
