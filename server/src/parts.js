import { Piscina } from 'piscina';
import { createOidcClient } from './features/sso/oidcClient.js';
import { connectDatabase } from './platform/database.js';
import { loadFeatures } from './platform/features.js';
import { createLive, createSocketPushSender } from './platform/live.js';
import { createMailer } from './platform/mailer.js';
import { createPasswords } from './platform/passwords.js';

/** Makes the real parts of the server, except those that the caller hands in. */
export async function makeParts(settings, handedIn = {}) {
  const live = handedIn.live ?? createLive(settings.databaseUrl);
  return {
    settings,
    live,
    features: await loadFeatures(),
    db: handedIn.db ?? connectDatabase(settings.databaseUrl),
    mailer: handedIn.mailer ?? createMailer(settings),
    pushSender: handedIn.pushSender ?? createSocketPushSender(live),
    passwords: handedIn.passwords ?? createPasswords(),
    oidc: handedIn.oidc ?? createOidcClient(),
    clock: handedIn.clock ?? { now: () => new Date() },
    // For long computations: `workers.run(input, { filename })`.
    workers: new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 30_000 }),
    log: console,
    ...handedIn,
  };
}

export async function closeParts({ live, mailer, passwords, workers, db }) {
  await Promise.all([live.close(), mailer.close(), passwords.close(), workers.destroy()]);
  await db.destroy();
}
