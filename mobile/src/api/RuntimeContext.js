import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The app's services: `request`, `session`, `outbox`, `live`, `push` and `serverUrl`. */
export const useRuntime = () => useContext(RuntimeContext);
