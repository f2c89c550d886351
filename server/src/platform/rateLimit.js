import { MINUTE_MS, addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { rowsOf } from './database.js';
import { tooOften } from './errors.js';
import { keyedHash } from './secrets.js';

// Hashed, so that the table holds no address.
const keyOf = (parts, limit, subject) => keyedHash(parts.settings, `limit ${limit.name}`, subject);

/**
 * Counts one try against `{ name, max, minutes }`, and refuses those past it. The count must outlast a refusal, so
 * call it outside any transaction.
 */
export async function countTry(parts, limit, subject) {
  const now = parts.clock.now();
  const [{ hits, resetsAt }] = await rowsOf(
    parts.db,
    sql`
      insert into rate_limits as held (key, hits, resets_at)
      values (${keyOf(parts, limit, subject)}, 1, ${addMinutes(now, limit.minutes)})
      on conflict (key) do update set
        hits = case when held.resets_at <= ${now} then 1 else held.hits + 1 end,
        resets_at = case when held.resets_at <= ${now} then excluded.resets_at else held.resets_at end
      returning hits, resets_at`,
  );
  if (hits > limit.max) throw tooOften('errors.tooOften', { count: Math.ceil((resetsAt - now) / MINUTE_MS) });
}

export const forgetTries = (ctx, limit, subject) =>
  ctx.db
    .deleteFrom('rateLimits')
    .where('key', '=', keyOf(ctx.parts, limit, subject))
    .execute();
