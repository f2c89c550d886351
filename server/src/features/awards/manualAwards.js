import { sql } from 'kysely';
import { againstRule, badInput, firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { loadCard } from '../cards/queries.js';
import { logChange } from '../changeLog/logChange.js';
import { describeAwards } from './describeAwards.js';
import { lockPlayers, refreshPlayers } from './refreshPlayers.js';
import { announceAwards, insertAwards, revokeAwards } from './syncAwards.js';

const selectManualAwards = ctx =>
  ctx.db
    .selectFrom('awards as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .selectAll('a')
    .select(playerColumns('u'))
    .where('a.schoolId', '=', ctx.schoolId)
    .where(sql`a.is_manual`);

const logAward = (ctx, message, { userId, title }) =>
  logChange(ctx, message, { title }, { subjectId: userId, link: '/admin/achievements?tab=manual' });

export async function listManualAwards(ctx, paging) {
  const { items, next } = await page(selectManualAwards(ctx), paging, {
    by: ['a.earnedAt', 'a.id'],
    direction: 'desc',
  });
  return { items: await describeAwards(ctx, items), next };
}

export async function grantManualAward(ctx, { userId, code, note }) {
  await loadCard(ctx, userId);
  const [award] = await describeAwards(ctx, [{ userId, kind: 'achievement', code, note, isManual: true }]);
  if (!award.title) throw badInput('awards.unknownAchievement', { field: 'code' });

  // Also creates the card of a student who has never played, so that they count in the achievement's rarity.
  await refreshPlayers(ctx, [userId]);
  const granted = await insertAwards(ctx, [award]);
  if (!granted.length) throw againstRule('awards.alreadyHeld', { field: 'code' });
  await announceAwards(ctx, { granted });
  await logAward(ctx, 'awards.log.granted', award);
  return granted[0];
}

export async function revokeManualAward(ctx, id) {
  const [award] = await describeAwards(ctx, [await firstOr404(selectManualAwards(ctx).where('a.id', '=', id))]);
  await lockPlayers(ctx, [award.userId]);
  await revokeAwards(ctx, [award]);
  await announceAwards(ctx, { revoked: [award] });
  // The player keeps the achievement if their play has earned it since.
  await refreshPlayers(ctx, [award.userId], { quiet: true });
  await logAward(ctx, 'awards.log.revoked', award);
}
