import { Logger, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { environmentFor, freePort } from '../../dev/environment.js';
import { createLocalOidcClient } from '../../dev/standIns/localOidcClient.js';
import { createLocalPush } from '../../dev/standIns/localPush.js';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { buildServer } from '../../server/src/app.js';
import { createSchool } from '../../server/src/features/schools/createSchool.js';
import { closeParts, makeParts } from '../../server/src/parts.js';
import { createJobPool } from '../../server/src/platform/database.js';
import { createTaskList, startJobs, sweepsOf } from '../../server/src/platform/jobs.js';
import { createPasswords } from '../../server/src/platform/passwords.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { transact } from '../../server/src/platform/transaction.js';
import { PASSWORD, campusOf, enter, unique } from './campus.js';
import { apiClient } from './client.js';
import { createScratchDatabase } from './scratchDatabase.js';

function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: ms => void (offset += ms),
    set: instant => void (offset = new Date(instant) - Date.now()),
    reset: () => void (offset = 0),
  };
}

/**
 * The real server on a scratch database, with a local mailbox. Unless it is `live`, push goes to the local stand-in
 * and jobs run only when a test calls `runJobs`.
 */
export async function startTestServer({ live = false, webRoot } = {}) {
  const [database, mailbox] = await Promise.all([createScratchDatabase(), startMailbox()]);
  const [push, clock] = [createLocalPush(), movableClock()];
  const environment = environmentFor(database, mailbox, await freePort());
  const settings = readSettings(environment);
  const parts = await makeParts(settings, {
    clock,
    oidc: createLocalOidcClient(),
    passwords: createPasswords({ cost: 4 }),
    ...(!live && { pushSender: push }),
  });
  const app = await buildServer(parts, { webRoot });
  await app.listen({ port: settings.port, host: settings.host });
  const jobs = live && (await startJobs(parts));
  const origin = settings.publicUrl;

  return {
    origin,
    environment,
    app,
    parts,
    db: parts.db,
    database,
    mailbox,
    push,
    clock,
    stranger: apiClient(origin),

    /** A new school, open to any address unless told otherwise, with its admin signed in. */
    async campus(fields) {
      const adminEmail = `director-${unique()}@example.edu`;
      const school = { name: `College ${unique()}`, timezone: 'America/New_York', isOpen: true, adminEmail, ...fields };
      const { code } = await transact(parts, {}, ctx => createSchool(ctx, school));
      return campusOf(await enter(origin, 'reset', { email: school.adminEmail, code, password: PASSWORD }), clock.now);
    },

    /** Runs every sweep, then every queued job. */
    async runJobs() {
      for (const sweep of Object.values(sweepsOf(parts))) await sweep(parts);
      await sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
        parts.db,
      );
      const logger = new Logger(() => (level, message) => level === 'error' && console.error(message));
      const pgPool = createJobPool(database.url);
      await runOnce({ pgPool, noHandleSignals: true, logger, taskList: createTaskList(parts) });
      await pgPool.end();
    },

    async stop() {
      if (jobs) await jobs.stop();
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await closeParts(parts);
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}
