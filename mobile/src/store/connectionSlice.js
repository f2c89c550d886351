import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: { offlineSet: (_state, { payload }) => ({ isOffline: payload }) },
});

export const { offlineSet } = slice.actions;
export default slice.reducer;
