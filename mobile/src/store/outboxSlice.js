import { createSlice } from '@reduxjs/toolkit';
import { accountChanged } from './sessionSlice';

const initialState = { entries: [], landing: [] };

/** What screens see of the outbox. `landing` holds sent writes until the reads that show them have caught up. */
const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesChanged: (state, { payload }) => ({ ...state, entries: payload }),
    writeSent(state, { payload: { entry } }) {
      state.entries = state.entries.filter(({ key }) => key !== entry.key);
      state.landing.push({ ...entry, state: 'sent' });
    },
    writesLanded(state, { payload: keys }) {
      state.landing = state.landing.filter(({ key }) => !keys.includes(key));
    },
  },
  extraReducers: builder => builder.addCase(accountChanged, () => initialState),
});

export const { entriesChanged, writeSent, writesLanded } = slice.actions;
export default slice.reducer;
