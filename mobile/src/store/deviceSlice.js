import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  initialState: { language: null, returnTo: null },
  reducers: {
    languageChosen: (state, { payload }) => ({ ...state, language: payload }),
    /** The path to open once the person has signed in and has a school. */
    returnToSet: (state, { payload }) => ({ ...state, returnTo: payload }),
  },
});

export const { languageChosen, returnToSet } = slice.actions;
export default slice.reducer;
