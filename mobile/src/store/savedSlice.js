import { createAction } from '@reduxjs/toolkit';
import { accountChanged } from './sessionSlice';

const MAX_REPLIES = 400;
const MAX_CHARACTERS = 1_500_000;

export const replySaved = createAction('saved/replySaved', (key, data) => ({
  payload: { key, data, size: JSON.stringify(data).length, at: Date.now() },
}));
export const replyDropped = createAction('saved/replyDropped');

function newestThatFit(replies) {
  let total = 0;
  const newestFirst = Object.entries(replies).sort(([, a], [, b]) => b.at - a.at);
  return Object.fromEntries(
    newestFirst.slice(0, MAX_REPLIES).filter(([, reply]) => (total += reply.size) <= MAX_CHARACTERS),
  );
}

/** The last reply to each read, by address. It is what a screen draws at once, and all it has offline. */
const savedReducer = (state = {}, action) => {
  if (replySaved.match(action)) {
    const { key, ...reply } = action.payload;
    return reply.size > MAX_CHARACTERS / 4 ? state : newestThatFit({ ...state, [key]: reply });
  }
  if (replyDropped.match(action)) {
    const { [action.payload]: dropped, ...kept } = state;
    return kept;
  }
  return accountChanged.match(action) ? {} : state;
};

export default savedReducer;
