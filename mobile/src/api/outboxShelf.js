import { nanoid } from '@reduxjs/toolkit';
import { createMigrate, createPersistoid, getStoredState } from 'redux-persist';

// An outbox is never dropped. A change to its format raises the version and adds a migration here.
const VERSION = 1;
const migrate = createMigrate({});

/**
 * One account's stored outbox, `{ deviceId, entries }`. Every change reads, edits and writes under a lock, so that
 * tabs never overwrite each other, and resolves only once it is on disk.
 */
export function createOutboxShelf({ storage, withLock, userId }) {
  const key = `outbox.${userId}`;
  const writeFailHandler = error => {
    throw error;
  };

  async function read() {
    const stored = await migrate(await getStoredState({ key, storage }), VERSION);
    return stored ?? { deviceId: nanoid(), entries: [] };
  }

  const change = edit =>
    withLock(key, async () => {
      const { deviceId, entries } = await read();
      const next = { deviceId, entries: edit(entries), _persist: { version: VERSION } };
      const persistoid = createPersistoid({ key, storage, writeFailHandler });
      persistoid.update(next);
      await persistoid.flush();
      return next;
    });

  return { read: () => withLock(key, read), change };
}
