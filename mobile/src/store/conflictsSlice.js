import { createSlice } from '@reduxjs/toolkit';
import { writeSent } from './outboxSlice';
import { accountChanged } from './sessionSlice';

const initialState = { byGame: {} };

/** Replies to score writes that met another, until the person has seen both values. */
const slice = createSlice({
  name: 'conflicts',
  initialState,
  reducers: {
    conflictDismissed(state, { payload: gameId }) {
      delete state.byGame[gameId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSent, (state, { payload: { reply } }) => {
        if (reply?.conflict) state.byGame[reply.id] = reply;
      })
      .addCase(accountChanged, () => initialState),
});

export const { conflictDismissed } = slice.actions;
export default slice.reducer;
