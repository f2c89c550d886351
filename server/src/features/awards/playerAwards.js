import { MAX_UNSEEN_AWARDS, evaluateAchievement, findNearestAchievement } from '@pinnie/rules/awards';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { anyOf } from '../../platform/database.js';
import { loadRarities, loadTranslatedAchievements } from './catalog.js';
import { describeAwards } from './describeAwards.js';
import { loadHistories } from './histories.js';

/** A user's awards as `a`, newest first, with the names of their league (`l`) and team. */
export const selectPlayerAwards = (ctx, userId) =>
  ctx.db
    .selectFrom('awards as a')
    .leftJoin('leagues as l', 'l.id', 'a.leagueId')
    .leftJoin('teams as t', 't.id', 'a.teamId')
    .selectAll('a')
    .select(['l.name as leagueName', 'l.sport', 'l.season', 't.name as teamName'])
    .where('a.userId', '=', userId)
    .where('a.schoolId', '=', ctx.schoolId)
    .orderBy('a.earnedAt', 'desc')
    .orderBy('a.code');

const maskSecret = (achievement, t) => ({
  ...pick(achievement, 'code', 'category', 'tier', 'isSecret', 'holderShare', 'earnedAt'),
  icon: 'help',
  title: t('rules.awards.secretTitle'),
  requirement: t('rules.awards.secretDescription'),
});

/** Every achievement with the user's award, if any. Only the user gets their progress, which reveals their activity. */
async function listPlayerAchievements(ctx, userId, awards) {
  const isOwn = userId === ctx.user.id;
  const [history] = isOwn ? await loadHistories(ctx, [userId]) : [];
  const getRarity = await loadRarities(ctx);
  const awardsByCode = keyBy(awards, 'code');
  const achievements = await loadTranslatedAchievements(ctx);

  return achievements.map(achievement => {
    const award = awardsByCode[achievement.code];
    const entry = { ...achievement, ...getRarity(achievement.code), earnedAt: award?.earnedAt ?? null };
    if (award)
      return { ...entry, ...pick(award, 'gameId', 'isManual'), note: isOwn || ctx.isAdmin ? award.note : null };
    if (achievement.isSecret) return maskSecret(entry, ctx.t);
    return { ...entry, progress: history && evaluateAchievement(achievement, history).progress };
  });
}

export async function loadPlayerAwards(ctx, userId) {
  const awards = await selectPlayerAwards(ctx, userId).execute();
  const filterByKind = kind => awards.filter(award => award.kind === kind);
  return {
    trophies: filterByKind('trophy'),
    honors: await describeAwards(ctx, filterByKind('honor')),
    achievements: await listPlayerAchievements(ctx, userId, filterByKind('achievement')),
  };
}

export async function loadNearestAchievement(ctx) {
  const [history] = await loadHistories(ctx, [ctx.user.id]);
  const heldCodes = history.awards.filter(award => award.kind === 'achievement').map(award => award.code);
  const achievements = await loadTranslatedAchievements(ctx);
  const lockedAchievements = achievements.filter(({ code }) => !heldCodes.includes(code));
  return { achievement: findNearestAchievement(lockedAchievements, history) };
}

export async function listUnseenAwards(ctx) {
  const awards = await selectPlayerAwards(ctx, ctx.user.id)
    .where('a.seenAt', 'is', null)
    .limit(MAX_UNSEEN_AWARDS)
    .execute();
  return { items: await describeAwards(ctx, awards), next: null };
}

export async function markAwardsSeen(ctx, { awardIds }) {
  await ctx.db
    .updateTable('awards')
    .set({ seenAt: ctx.now, notifyAt: null })
    .where('userId', '=', ctx.user.id)
    .where('id', '=', anyOf(awardIds))
    .execute();
  // A dismissal that was queued offline can arrive after a correction has revoked the award.
  await ctx.db
    .updateTable('revokedAwards')
    .set({ seenAt: ctx.now, notifyAt: null })
    .where('userId', '=', ctx.user.id)
    .where('awardId', '=', anyOf(awardIds))
    .execute();
  ctx.changedFor([ctx.user.id], 'unseenAwards');
}
