import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: { user: null, sports: null },
  reducers: {
    /** Another person, or nobody, is now signed in. Every slice that holds an account's data empties on this. */
    accountChanged: (_state, { payload }) => ({ user: payload, sports: null }),
    sportsLoaded: (state, { payload }) => ({ ...state, sports: payload }),
    userUpdated(state, { payload }) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { accountChanged, sportsLoaded, userUpdated } = slice.actions;
export default slice.reducer;
