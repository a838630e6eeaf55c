import { createSlice } from '@reduxjs/toolkit';

// SCAFFOLD
export const soundSlice = createSlice({
  name: 'sound',
  initialState: {},
  reducers: {},
});
