import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { addMinutes } from '@pinnie/rules/time';
import { createSigner, createVerifier } from 'fast-jwt';
import { CompiledQuery, sql } from 'kysely';
import memoize from 'lodash/memoize.js';
import { noSession } from './errors.js';
import { keyedHash } from './secrets.js';

const ACCESS_MINUTES = 15;
const REFRESH_MINUTES = 90 * 24 * 60;

// Expiry is checked against the server's own clock, which tests hand in.
const jwtFor = memoize(key => ({
  sign: createSigner({ key, algorithm: 'HS256' }),
  verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: 5000 }),
}));

const hashOf = (ctx, refreshToken) => keyedHash(ctx.parts.settings, 'refresh', refreshToken);
const holding = hash => eb => eb('refreshHash', '=', hash).or('previousHash', '=', hash);

function tokensFor(ctx, session, refreshToken) {
  const exp = Math.floor(addMinutes(ctx.now, ACCESS_MINUTES) / 1000);
  const accessToken = jwtFor(ctx.parts.settings.tokenSecret).sign({ sid: session.id, gen: session.generation, exp });
  return { accessToken, refreshToken, userId: session.userId };
}

export async function startSession(ctx, userId) {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await ctx.db
    .insertInto('sessions')
    .values({ userId, refreshHash: hashOf(ctx, refreshToken), expiresAt: addMinutes(ctx.now, REFRESH_MINUTES) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return tokensFor(ctx, session, refreshToken);
}

/**
 * Trades a refresh token for the next. Until the new tokens are first used, the old one gives the same successor
 * again, so that a reply lost on the way signs nobody out.
 */
export async function rotateSession(ctx, refreshToken) {
  const hash = hashOf(ctx, refreshToken);
  const successor = keyedHash(ctx.parts.settings, 'successor', refreshToken);
  const session = await ctx.db
    .updateTable('sessions')
    .set({
      generation: sql`generation + (refresh_hash = ${hash})::int`,
      previousHash: hash,
      refreshHash: hashOf(ctx, successor),
      expiresAt: addMinutes(ctx.now, REFRESH_MINUTES),
    })
    .where(holding(hash))
    .where('expiresAt', '>', ctx.now)
    .returningAll()
    .executeTakeFirst();
  if (!session) throw noSession();
  return tokensFor(ctx, session, successor);
}

async function end(ctx, which) {
  const ended = await ctx.db.deleteFrom('sessions').where(which).returning('id').execute();
  ctx.afterCommit(() => ctx.parts.live.closeSessions(ended.map(session => session.id)));
}

export const endSession = (ctx, refreshToken) => end(ctx, holding(hashOf(ctx, refreshToken)));

/** Ends all of a person's sessions, or all `except` one, and closes their sockets. */
export const endSessions = (ctx, userId, { except = null } = {}) =>
  end(ctx, eb => eb('userId', '=', userId).and('id', 'is distinct from', except));

function readClaims(settings, accessToken) {
  try {
    return jwtFor(settings.tokenSecret).verify(accessToken);
  } catch {
    throw noSession();
  }
}

// Read on every request, so that a removed role or an ended session takes effect at once. The subquery hides the
// array's length from the planner, which would otherwise replan the statement for every short array.
const SESSIONS_SQL = `
  select s.id as session_id, u.id, u.role, u.language, u.display_name, u.school_id, c.name as school_name, c.timezone,
    s.generation, s.previous_hash is not null as in_handover
  from sessions s join users u on u.id = s.user_id left join schools c on c.id = u.school_id
  where s.id = any((select $1::uuid[])::uuid[])`;

const pendingBatches = new WeakMap();

async function executeBatch(db, sessionIds) {
  await setImmediate();
  pendingBatches.delete(db);
  const { rows } = await db.executeQuery(CompiledQuery.raw(SESSIONS_SQL, [sessionIds]));
  return new Map(rows.map(row => [row.sessionId, row]));
}

/** Requests that arrive in the same event loop iteration share one query, which starts after the last of them. */
async function loadSession(db, sessionId) {
  if (!pendingBatches.has(db)) {
    const sessionIds = [];
    pendingBatches.set(db, { sessionIds, rowsBySessionId: executeBatch(db, sessionIds) });
  }
  const batch = pendingBatches.get(db);
  batch.sessionIds.push(sessionId);
  return (await batch.rowsBySessionId).get(sessionId);
}

/** Who holds an access token: `{ user, school, sessionId, language }`. */
export async function identify({ db, settings, clock }, accessToken) {
  const { sid, gen, exp } = readClaims(settings, accessToken);
  if (exp * 1000 <= clock.now()) throw noSession();
  const row = await loadSession(db, sid);
  if (!row) throw noSession();
  if (row.inHandover && row.generation === gen) {
    await db
      .updateTable('sessions')
      .set({ previousHash: null })
      .where('id', '=', sid)
      .where('generation', '=', gen)
      .execute();
  }
  return {
    sessionId: sid,
    language: row.language,
    user: { id: row.id, role: row.role, displayName: row.displayName },
    school: row.schoolId && { id: row.schoolId, name: row.schoolName, timezone: row.timezone },
  };
}
