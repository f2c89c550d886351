import { randomBytes } from 'node:crypto';

const TOKEN_BYTES = 24;

export const deleteFeedLink = (ctx, userId) =>
  ctx.db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();

/** Returns the caller's feed URL, creating its token on first use. */
export async function getFeedLink(ctx) {
  await ctx.db
    .insertInto('calendarFeeds')
    .values({ schoolId: ctx.schoolId, userId: ctx.user.id, token: randomBytes(TOKEN_BYTES).toString('base64url') })
    .onConflict(conflict => conflict.column('userId').doNothing())
    .execute();
  const { token } = await ctx.db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', ctx.user.id)
    .executeTakeFirstOrThrow();
  return { url: `${ctx.parts.settings.publicUrl}/api/calendar/${token}/pinnie.ics` };
}

export async function resetFeedLink(ctx) {
  await deleteFeedLink(ctx, ctx.user.id);
  ctx.changedFor([ctx.user.id], 'calendar');
  return getFeedLink(ctx);
}
