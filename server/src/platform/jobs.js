import { DAY_MS } from '@pinnie/rules/time';
import { Logger, run } from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import { createJobPool } from './database.js';
import { transactAtSchool } from './transaction.js';

const SWEEP_EVERY_MS = 20_000;
const KEY_DAYS = 30;

async function dropExpired({ db, clock }) {
  const now = clock.now();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', new Date(now - KEY_DAYS * DAY_MS))
    .execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
}

export const sweepsOf = parts => ({ ...parts.features.sweeps, dropExpired });

/** Returns the queue's task list. Each task is called with `(parts, payload, shutdownSignal)`. */
export const createTaskList = (parts, shutdownSignal) =>
  mapValues({ ...parts.features.jobs, ...sweepsOf(parts) }, task => async payload => {
    await task(parts, payload, shutdownSignal);
  });

/** Calls `processRow` for each of a sweep's `rows`. A failure is thrown only after the remaining rows are processed. */
export async function processEachRow(rows, processRow) {
  const failures = [];
  for (const row of rows) await processRow(row).catch(error => failures.push({ row, error }));
  if (!failures.length) return;
  throw new AggregateError(
    failures.map(({ error }) => error),
    failures.map(({ row, error }) => `${JSON.stringify(row)}: ${error.stack}`).join('\n'),
  );
}

/** Runs `work(ctx)` in a separate transaction at the `schoolId` of each of `rows`. */
export const transactAtEachSchool = (parts, rows, work) =>
  processEachRow(rows, ({ schoolId }) => transactAtSchool(parts, schoolId, work));

/**
 * Starts working the queue. A job held by a process that was killed stays locked for hours, so whatever must not be
 * lost keeps its state in its own rows and has a sweep, which runs at start and every 20 seconds.
 */
export async function startJobs(parts) {
  const pgPool = createJobPool(parts.settings.databaseUrl);
  const shutdownController = new AbortController();
  const runner = await run({
    pgPool,
    concurrency: 5,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: createTaskList(parts, shutdownController.signal),
    logger: new Logger(() => (level, message) => level === 'error' && parts.log.error(message)),
  });

  const sweep = async () => {
    try {
      for (const name of Object.keys(sweepsOf(parts))) await runner.addJob(name, {}, { jobKey: name, maxAttempts: 1 });
    } catch (error) {
      parts.log.warn(`Sweeps were not queued: ${error.message}`);
    }
  };
  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);

  return {
    async stop() {
      clearInterval(timer);
      shutdownController.abort();
      await runner.stop();
      await pgPool.end();
    },
  };
}
