import { anyOf } from '../../platform/database.js';

/** Which of these people are suspended now, as a set of ids. */
export async function suspendedAmong(ctx, userIds) {
  const rows = await ctx.db
    .selectFrom('suspensions')
    .select('userId')
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '=', anyOf(userIds))
    .where('startsAt', '<=', ctx.now)
    .where(eb => eb('endsAt', 'is', null).or('endsAt', '>', ctx.now))
    .execute();
  return new Set(rows.map(row => row.userId));
}
