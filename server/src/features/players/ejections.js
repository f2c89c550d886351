import { badInput, firstOr404 } from '../../platform/errors.js';
import { loadGame } from '../games/queries.js';
import { teamsByPlayer } from '../games/statLines.js';
import { selectSchoolUser } from './queries.js';
import { reportDiscipline } from './reportDiscipline.js';

const MAX_LISTED_EJECTIONS = 100;

export const listEjections = (ctx, userId) =>
  ctx.db
    .selectFrom('ejections')
    .selectAll()
    .where('schoolId', '=', ctx.schoolId)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_EJECTIONS)
    .execute();

/** An update query that marks the school's undecided ejections as decided. Callers narrow it with `where`. */
export const updatePendingEjections = ctx =>
  ctx.db
    .updateTable('ejections')
    .set({ decidedAt: ctx.now })
    .where('schoolId', '=', ctx.schoolId)
    .where('decidedAt', 'is', null);

export async function recordEjection(ctx, userId, { gameId, reason }) {
  await firstOr404(selectSchoolUser(ctx, userId));
  if (gameId) {
    const teamIdByUser = await teamsByPlayer(ctx, await loadGame(ctx, gameId));
    if (!teamIdByUser.has(userId)) throw badInput('players.notInGame', { field: 'gameId' });
  }
  const ejection = await ctx.db
    .insertInto('ejections')
    .values({ schoolId: ctx.schoolId, userId, gameId, reason, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirst();
  await reportDiscipline(ctx, userId, 'ejected');
  return ejection;
}

/** Closes an undecided ejection without a suspension. */
export async function dismissEjection(ctx, ejectionId) {
  const { userId } = await firstOr404(updatePendingEjections(ctx).where('id', '=', ejectionId).returning('userId'));
  await reportDiscipline(ctx, userId, 'dismissed');
}
