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

/** Returns `isSuspended(userId, game)` for `userIds`: true if they are suspended now, or were at `game.startsAt`. */
export async function loadSuspensionCheck(ctx, userIds) {
  const suspensions = await ctx.db
    .selectFrom('suspensions')
    .select(['userId', 'startsAt', 'endsAt'])
    .where('userId', '=', anyOf(userIds))
    .where('schoolId', '=', ctx.schoolId)
    .execute();
  const isSuspendedAt = (userId, instant) =>
    suspensions.some(row => row.userId === userId && row.startsAt <= instant && (!row.endsAt || row.endsAt > instant));
  return (userId, game) => isSuspendedAt(userId, ctx.now) || isSuspendedAt(userId, game.startsAt);
}
