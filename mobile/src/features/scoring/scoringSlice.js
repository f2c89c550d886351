import { createSlice } from '@reduxjs/toolkit';
import { writeSent } from '../../store/outboxSlice';
import { accountChanged } from '../../store/sessionSlice';

const MAX_ACCEPTED_WRITES = 100;
const MAX_KEY_PRESSES = 300;

const initialState = { acceptedWrites: [], keyPresses: [] };

/**
 * `acceptedWrites` holds recent game writes with the `version` that each produced. The connection can drop between a
 * write and the next read, and the keypad must not continue from the older score in the cached scoresheet.
 * `keyPresses` is the undo stack of every game.
 */
const slice = createSlice({
  name: 'scoring',
  initialState,
  reducers: {
    keyPressed(state, { payload: keyPress }) {
      state.keyPresses = [...state.keyPresses, keyPress].slice(-MAX_KEY_PRESSES);
    },
    keyPressUndone(state, { payload: gameId }) {
      const index = state.keyPresses.findLastIndex(keyPress => keyPress.gameId === gameId);
      if (index >= 0) state.keyPresses.splice(index, 1);
    },
    keyPressesCleared(state, { payload: gameId }) {
      state.keyPresses = state.keyPresses.filter(keyPress => keyPress.gameId !== gameId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSent, (state, { payload: { entry, reply } }) => {
        const { record, replaces, data, optimisticData } = entry;
        if (!record.startsWith('game:') || !reply?.version) return;
        const isSuperseded = write => Boolean(replaces) && write.record === record && write.replaces === replaces;
        // After a conflict, the reply has the winning result and `data` may not.
        const accepted = {
          record,
          replaces,
          optimisticData,
          data: reply.conflict ? reply : data,
          version: reply.version,
        };
        const retained = state.acceptedWrites.filter(write => !isSuperseded(write));
        state.acceptedWrites = [...retained, accepted].slice(-MAX_ACCEPTED_WRITES);
      })
      .addCase(accountChanged, () => initialState),
});

export const { keyPressed, keyPressUndone, keyPressesCleared } = slice.actions;
export default slice.reducer;
