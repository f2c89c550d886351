import { sql } from 'kysely';
import { translatorFor } from './language.js';

// SQLSTATE of a deadlock, and of a foreign key violation, which means that a referenced row was deleted concurrently.
const RETRYABLE_CODES = ['40P01', '23503'];
const MAX_ATTEMPTS = 3;

/**
 * What every use case is handed. `who` is `{ user, school, sessionId, language }`, any of which a job may leave out.
 * Whatever must wait for the commit is gathered in `effects`.
 */
function createContext(parts, who, db, effects) {
  const ctx = {
    db,
    parts,
    ...who,
    schoolId: who.school?.id,
    isAdmin: who.user?.role === 'admin',
    now: who.now ?? parts.clock.now(),
    t: translatorFor(who.language),

    /** Names topics that changed, for every open app at the school that shows one. */
    changed: (...topics) => topics.flat().forEach(topic => effects.topics.add(topic)),

    /** Names topics that changed for these people only. */
    changedFor: (userIds, ...topics) => ctx.afterCommit(() => parts.live.toUsers(userIds, 'changed', topics.flat())),

    afterCommit: action => void effects.actions.push(action),

    /** Queues a job, which starts once this transaction commits. A `key` replaces a waiting job with the same key. */
    enqueue: (name, payload = {}, { key = null, delayMs = 0 } = {}) =>
      sql`select 1 from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${key},
        max_attempts => 8, run_at => now() + ${delayMs} * interval '1 millisecond')`.execute(db),

    /** Calls every feature's listener for an event, in this transaction. Gives what they return, flattened. */
    async announce(event, payload) {
      const answers = [];
      for (const listeners of parts.features.listeners) {
        if (listeners[event]) answers.push((await listeners[event](ctx, payload)) ?? []);
      }
      return answers.flat();
    },
  };
  return ctx;
}

const noEffects = () => ({ topics: new Set(), actions: [] });

async function withEffects(parts, who, run) {
  const effects = noEffects();
  const result = await run(effects);
  if (effects.topics.size) parts.live.publish(who.school.id, [...effects.topics]);
  for (const action of effects.actions) action();
  return result;
}

/** Runs `work(ctx)` outside a transaction: for reads, and for writes that do slow work before they open one. */
export const perform = (parts, who, work) =>
  withEffects(parts, who, effects => work(createContext(parts, who, parts.db, effects)));

async function retryOnConflict(runTransaction) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runTransaction();
    } catch (error) {
      if (!RETRYABLE_CODES.includes(error.code) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Runs `work(ctx)` as one transaction, then sends its socket events. */
export const transact = (parts, who, work) =>
  retryOnConflict(() =>
    withEffects(parts, who, effects =>
      parts.db.transaction().execute(db => work(createContext(parts, who, db, effects))),
    ),
  );

/** Runs `work(ctx)` and rolls it back, so that a preview shows exactly what the real write would do. */
export async function transactAndRollBack(parts, who, work) {
  const rollbackError = new Error('Preview transaction rolled back');
  let result;
  await retryOnConflict(() =>
    parts.db.transaction().execute(async db => {
      result = await work(createContext(parts, who, db, noEffects()));
      throw rollbackError;
    }),
  ).catch(error => {
    if (error !== rollbackError) throw error;
  });
  return result;
}

/** Opens the transaction of a use case whose route has `mode: 'plain'`. */
export const inTransaction = ({ parts, user, school, sessionId, language }, work) =>
  transact(parts, { user, school, sessionId, language }, work);

/** Runs `work(ctx)` as one transaction at a school, on nobody's behalf: for jobs. */
export async function transactAtSchool(parts, schoolId, work) {
  const school = await parts.db
    .selectFrom('schools')
    .select(['id', 'name', 'timezone'])
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return transact(parts, { school }, work);
}
