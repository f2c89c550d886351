import { BATCH_SIZE, refreshPlayers } from './refreshPlayers.js';

/** Sorts before every user id. */
export const INITIAL_CURSOR = '00000000-0000-0000-0000-000000000000';

/** The ids of up to `limit` of the school's players that sort after `cursor`. */
export async function listPlayerIds(ctx, cursor, limit) {
  const cards = await ctx.db
    .selectFrom('playerCards')
    .select('userId')
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '>', cursor)
    .orderBy('userId')
    .limit(limit)
    .execute();
  return cards.map(card => card.userId);
}

/** Evaluates a custom achievement against the past play of the next batch of players. Returns whether more remain. */
export async function backfillNextBatch(ctx, achievementId) {
  const achievement = await ctx.db
    .selectFrom('achievements')
    .select('backfillCursor')
    .where('id', '=', achievementId)
    .forUpdate()
    .executeTakeFirst();
  if (!achievement?.backfillCursor) return false;

  const userIds = await listPlayerIds(ctx, achievement.backfillCursor, BATCH_SIZE);
  await refreshPlayers(ctx, userIds, { quiet: true, shouldCelebrate: true });
  const backfillCursor = userIds.length === BATCH_SIZE ? userIds.at(-1) : null;
  await ctx.db.updateTable('achievements').set({ backfillCursor }).where('id', '=', achievementId).execute();
  return backfillCursor !== null;
}
