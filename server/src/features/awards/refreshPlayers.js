import { MEASURES, computeAwards } from '@pinnie/rules/awards';
import { summarizeCard } from '@pinnie/rules/cards';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { upsertMany } from '../../platform/database.js';
import { loadAchievements } from './catalog.js';
import { loadHistories } from './histories.js';
import { syncAwards } from './syncAwards.js';

export const BATCH_SIZE = 500;
// Bounds memory: every game and award of each player in a batch is loaded at once.
const HISTORY_BATCH_SIZE = 100;

/**
 * Serializes transactions that recompute the same player. A pick does not hold `lockPlay`, and without this lock it
 * could overwrite a concurrent final's awards from an older snapshot.
 */
export const lockPlayers = (ctx, userIds) =>
  sql`
    select from enrollments where user_id = any(${userIds}) and school_id = ${ctx.schoolId}
    order by user_id for no key update`.execute(ctx.db);

const saveCards = (ctx, histories) =>
  upsertMany(
    ctx.db,
    'playerCards',
    histories.map(history => ({ schoolId: ctx.schoolId, userId: history.userId, summary: summarizeCard(history) })),
    { keyFields: ['schoolId', 'userId'] },
  );

/** Recomputes the cards, achievements and trophies of these users. `options` are those of `syncAwards`. */
export async function refreshPlayers(ctx, userIds, options = {}) {
  if (!userIds.length) return;
  await lockPlayers(ctx, userIds);
  const achievements = await loadAchievements(ctx);
  const permanentCodes = achievements.filter(({ measure }) => MEASURES[measure].isPermanent).map(({ code }) => code);
  const isRevocable = award => !award.isManual && !permanentCodes.includes(award.code);

  for (const batch of chunk(userIds, HISTORY_BATCH_SIZE)) {
    const histories = await loadHistories(ctx, batch);
    const storedAwards = histories.flatMap(history => history.awards);
    const computedAwards = histories.flatMap(history =>
      computeAwards(achievements, history).map(award => ({ ...award, userId: history.userId })),
    );
    await saveCards(ctx, histories);
    await syncAwards(ctx, storedAwards, computedAwards, { ...options, isRevocable });
  }
  ctx.changed(userIds.map(userId => `player:${userId}`));
}
