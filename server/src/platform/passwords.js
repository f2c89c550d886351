import { Piscina } from 'piscina';

/** Hashes and checks passwords on other threads, since bcryptjs blocks the one it runs on. */
export function createPasswords({ cost = 10 } = {}) {
  const filename = new URL('./passwordWorker.js', import.meta.url).href;
  const pool = new Piscina({ filename, minThreads: 0, maxThreads: 3, idleTimeout: 30_000 });
  const hash = password => pool.run({ password, cost }, { name: 'hash' });
  return {
    hash,
    // An account without a password takes as long to refuse as one with another password.
    matches: (password, stored) =>
      stored ? pool.run({ password, stored }, { name: 'matches' }) : hash(password).then(() => false),
    close: () => pool.destroy(),
  };
}
