import { anyOf } from '../../platform/database.js';
import { matchActiveSuspensions } from './queries.js';

/** Returns the set of `userIds` that have an active suspension. */
export async function suspendedAmong(ctx, userIds) {
  const rows = await ctx.db
    .selectFrom('suspensions')
    .select('userId')
    .where('userId', '=', anyOf(userIds))
    .where(matchActiveSuspensions(ctx))
    .execute();
  return new Set(rows.map(row => row.userId));
}
