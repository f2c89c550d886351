import { MAX_CUSTOM_ACHIEVEMENTS, MEASURES, evaluateAchievement } from '@pinnie/rules/awards';
import { fold } from '@pinnie/rules/text';
import isMatch from 'lodash/isMatch.js';
import { lock } from '../../platform/database.js';
import { againstRule, badInput, firstOr404, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { findSport } from '../sports/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { INITIAL_CURSOR, backfillNextBatch, listPlayerIds } from './backfill.js';
import { loadRarities, loadTranslatedAchievements } from './catalog.js';
import { loadHistories } from './histories.js';
import { announceAwards, revokeAwards } from './syncAwards.js';

const PREVIEW_SAMPLE_SIZE = 1000;
const LOG_OPTIONS = { link: '/admin/achievements' };

export async function listAchievements(ctx) {
  const getRarity = await loadRarities(ctx);
  const achievements = await loadTranslatedAchievements(ctx);
  return { items: achievements.map(achievement => ({ ...achievement, ...getRarity(achievement.code) })), next: null };
}

async function assertValidCriteria(ctx, criteria) {
  if (!criteria.sport) return;
  const sport = await findSport(ctx, criteria.sport);
  if (!sport) throw badInput('awards.unknownSport', { field: 'sport' });
  if (criteria.stat && !sport.stats.some(stat => stat.key === criteria.stat))
    throw badInput('awards.unknownStat', { field: 'stat' });
}

/** Counts the players whose past play meets `criteria`. User ids are random, so the first ones are a uniform sample. */
export async function previewAchievement(ctx, criteria) {
  await assertValidCriteria(ctx, criteria);
  const histories = await loadHistories(ctx, await listPlayerIds(ctx, INITIAL_CURSOR, PREVIEW_SAMPLE_SIZE));
  if (!histories.length) return { matchCount: 0, playerCount: 0, isEstimate: false };
  const { playerCount } = await ctx.db
    .selectFrom('playerCounts')
    .select('playerCount')
    .where('schoolId', '=', ctx.schoolId)
    .executeTakeFirstOrThrow();
  const matches = histories.filter(history => evaluateAchievement(criteria, history).isEarned);
  return {
    matchCount: Math.round((matches.length * playerCount) / histories.length),
    playerCount,
    isEstimate: playerCount > histories.length,
  };
}

/** Checks `fields` for a new custom achievement, or for the existing one with this `id`. */
async function assertCanSave(ctx, fields, id) {
  await lock(ctx.db, `achievements ${ctx.schoolId}`);
  const achievements = await loadTranslatedAchievements(ctx);
  const customAchievements = achievements.filter(({ category }) => category === 'school');
  if (id && !customAchievements.some(({ code }) => code === id)) throw notFound();
  if (!id && customAchievements.length >= MAX_CUSTOM_ACHIEVEMENTS)
    throw againstRule('awards.tooMany', { max: MAX_CUSTOM_ACHIEVEMENTS });
  if (achievements.some(({ code, title }) => code !== id && fold(title) === fold(fields.title)))
    throw againstRule('awards.titleTaken', { field: 'title' });
  await assertValidCriteria(ctx, fields);
}

async function finishSave(ctx, { id, title }, logMessage) {
  await backfillNextBatch(ctx, id);
  await logChange(ctx, logMessage, { title }, LOG_OPTIONS);
  ctx.changed('achievements', 'staff:achievements');
  const { items } = await listAchievements(ctx);
  return items.find(({ code }) => code === id);
}

export async function createAchievement(ctx, fields) {
  await assertCanSave(ctx, fields);
  const achievement = await ctx.db
    .insertInto('achievements')
    .values({ ...fields, schoolId: ctx.schoolId, backfillCursor: INITIAL_CURSOR, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return finishSave(ctx, achievement, 'awards.log.created');
}

/** Revokes every award that play earned for an achievement. The backfill restores those that meet its new criteria. */
async function revokeEarnedAwards(ctx, code) {
  const revoked = await ctx.db
    .selectFrom('awards')
    .selectAll()
    .where(eb => eb.and({ schoolId: ctx.schoolId, code, isManual: false }))
    .execute();
  await revokeAwards(ctx, revoked);
  await announceAwards(ctx, { revoked, quiet: true });
}

export async function updateAchievement(ctx, id, fields) {
  await assertCanSave(ctx, fields, id);
  const criteria = await firstOr404(
    ctx.db.selectFrom('achievements').select(['measure', 'threshold']).where('id', '=', id),
  );
  // Recomputing a player never revokes an award of a permanent measure.
  if (MEASURES[fields.measure].isPermanent && !isMatch(fields, criteria)) await revokeEarnedAwards(ctx, id);
  const achievement = await firstOr404(
    ctx.db
      .updateTable('achievements')
      .set({ ...fields, backfillCursor: INITIAL_CURSOR })
      .where(eb => eb.and({ id, schoolId: ctx.schoolId }))
      .returningAll(),
  );
  return finishSave(ctx, achievement, 'awards.log.updated');
}

export async function deleteAchievement(ctx, id) {
  const { db, schoolId } = ctx;
  await lockPlay(ctx);
  const { title } = await firstOr404(
    db
      .deleteFrom('achievements')
      .where(eb => eb.and({ id, schoolId }))
      .returning('title'),
  );
  const matchesAchievement = eb => eb.and({ schoolId, code: id });
  const revoked = await db.deleteFrom('awards').where(matchesAchievement).returningAll().execute();
  await db.deleteFrom('revokedAwards').where(matchesAchievement).execute();
  await db.deleteFrom('achievementCounts').where(matchesAchievement).execute();
  await announceAwards(ctx, { revoked, quiet: true });
  await logChange(ctx, 'awards.log.deleted', { title }, LOG_OPTIONS);
  ctx.changed('achievements', 'staff:achievements');
}
