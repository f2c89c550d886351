import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { readsApi } from '../api/readsApi';
import scoring from '../features/scoring/scoringSlice';
import conflicts from './conflictsSlice';
import connection from './connectionSlice';
import device from './deviceSlice';
import outbox from './outboxSlice';
import saved from './savedSlice';
import session from './sessionSlice';

/** Raise this when a reply changes shape: what an older version saved is then dropped. */
const CACHE_VERSION = 1;

export function createStore(storage, extraArgument) {
  // Without `timeout: 0`, a slow start would begin empty and then overwrite what is stored.
  const persisted = (key, reducer, options) => persistReducer({ key, storage, timeout: 0, ...options }, reducer);
  const deviceOwned = (key, reducer) => persisted(key, reducer, { version: 1 });
  const cache = (key, reducer) =>
    persisted(key, reducer, {
      version: CACHE_VERSION,
      migrate: async state => (state?._persist.version === CACHE_VERSION ? state : undefined),
    });
  const discarded = reducer => reducer;

  const store = configureStore({
    reducer: {
      device: deviceOwned('device', device),
      session: cache('session', session),
      saved: cache('saved', saved),
      conflicts: cache('conflicts', conflicts),
      scoring: cache('scoring', scoring),
      connection: discarded(connection),
      // A mirror: the outbox itself is persisted by `api/outboxShelf.js`, under a lock that tabs share.
      outbox: discarded(outbox),
      [readsApi.reducerPath]: discarded(readsApi.reducer),
    },
    middleware: getDefaults =>
      getDefaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(
        readsApi.middleware,
      ),
  });

  let persistor;
  const restored = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, restored };
}
