import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { containing } from '../../platform/database.js';
import { noSession } from '../../platform/errors.js';
import { endSessions } from '../../platform/sessions.js';
import { leaveSchool } from '../schools/joinSchool.js';

// A key is dated when its transaction starts, and becomes visible only when that commits.
const MAX_TRANSACTION_MINUTES = 60;

/**
 * Removes each top-level field that mentions `user` from the replies stored for other users' idempotency keys.
 * The keys stay, so a repeated write still takes effect only once.
 */
function scrubStoredReplies(ctx, user, keyCondition) {
  const identifiers = [user.id, user.email, user.displayName].map(value => JSON.stringify(value).slice(1, -1));
  const wholeWordPattern = `(?<![[:alnum:]])(${identifiers.map(escapeRegExp).join('|')})(?![[:alnum:]])`;
  return sql`
    update idempotency_keys k set reply = (
      select coalesce(json_object_agg(field.key, field.value), '{}')::text from json_each(k.reply::json) field
      where field.value::text !~ ${wholeWordPattern}
    )
    where ${keyCondition} and k.reply like any(${identifiers.map(containing)}) and k.user_id in (
      select peer.user_id from enrollments own join enrollments peer using (school_id) where own.user_id = ${user.id}
    )`.execute(ctx.db);
}

/** Removes `user` from every idempotency key, or from those created after `since`. */
async function scrubIdempotencyKeys(ctx, user, since) {
  const keyCondition = since ? sql`k.created_at > ${since}` : sql`true`;
  // A write whose URL contains a deleted user's id cannot take effect again, so its key is no longer needed.
  await sql`delete from idempotency_keys k where ${keyCondition} and request like ${containing(user.id)}`.execute(
    ctx.db,
  );
  await scrubStoredReplies(ctx, user, keyCondition);
}

const scrubScoreWrites = (ctx, userId) =>
  sql`
    update score_writes set change = jsonb_set(
      change, '{stats}',
      jsonb_path_query_array(change, '$.stats[*] ? (@.userId != $userId)', ${JSON.stringify({ userId })}::jsonb)
    )
    where change -> 'stats' @> ${JSON.stringify([{ userId }])}::jsonb`.execute(ctx.db);

/** Clears app paths that contain `userId`, such as `/players/ID`. */
async function scrubLinks(ctx, userId) {
  const pattern = containing(userId);
  await sql`update change_log set link = null where subject_id = ${userId} and link like ${pattern}`.execute(ctx.db);
  await sql`
    update notices set link = null
    where id in (select notice_id from inbox where user_id = ${userId}) and link like ${pattern}`.execute(ctx.db);
}

/**
 * Deletes the caller's account. Foreign keys delete or anonymize the rows that reference it; the scrub functions cover
 * the text and JSON columns that foreign keys cannot reach.
 */
export async function deleteAccount(ctx) {
  const userQuery = ctx.db.selectFrom('users').select(['id', 'email', 'displayName']).where('id', '=', ctx.user.id);
  // The scan of all keys precedes `leaveSchool`, whose lock blocks score entry. Only recent keys are scanned under it.
  await scrubIdempotencyKeys(ctx, await userQuery.executeTakeFirstOrThrow(() => noSession()));
  if (ctx.school) await leaveSchool(ctx);
  const user = await userQuery.forUpdate().executeTakeFirstOrThrow(() => noSession());

  await ctx.announce('deletingAccount', { userId: user.id });
  await scrubIdempotencyKeys(ctx, user, addMinutes(ctx.now, -MAX_TRANSACTION_MINUTES));
  await scrubScoreWrites(ctx, user.id);
  await scrubLinks(ctx, user.id);
  await endSessions(ctx, user.id);
  await ctx.db.deleteFrom('users').where('id', '=', user.id).execute();
  if (ctx.school) ctx.changed('results', `player:${user.id}`, 'staff:changeLog');
}
