import { storage } from './storage';

const KEY = 'credentials';

export const credentials = {
  read: async () => JSON.parse(await storage.getItem(KEY)),
  write: session => storage.setItem(KEY, JSON.stringify(session)),
  clear: () => storage.removeItem(KEY),
};
