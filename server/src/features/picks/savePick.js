import { sideOf } from '@pinnie/rules/games';
import { isOpenForPicks } from '@pinnie/rules/picks';
import { againstRule, badInput, firstOr404 } from '../../platform/errors.js';
import { selectGames } from '../games/queries.js';
import { loadPickSummary } from './queries.js';

/** Queues `playersChanged`, so that neither a pick nor a final waits for the awards of every picker. */
export const queuePickersChanged = (ctx, userIds, quiet = false) =>
  ctx.enqueue('announcePickersChanged', { schoolId: ctx.schoolId, userIds, quiet });

export async function savePick(ctx, gameId, { teamId }) {
  // The share lock orders this pick before or after a concurrent score write.
  const game = await firstOr404(selectGames(ctx).where('g.id', '=', gameId).forShare('g'));
  if (!sideOf(game, teamId)) throw badInput('picks.teamNotInGame');
  if (!isOpenForPicks(game, ctx.now)) throw againstRule('picks.closed');

  const pick = { teamId, pickedAt: ctx.now };
  await ctx.db
    .insertInto('picks')
    .values({ schoolId: ctx.schoolId, leagueId: game.leagueId, gameId, userId: ctx.user.id, ...pick })
    .onConflict(conflict => conflict.columns(['gameId', 'userId']).doUpdateSet(pick))
    .execute();
  await queuePickersChanged(ctx, [ctx.user.id]);
  ctx.changed(`picks:${gameId}`);
  ctx.changedFor([ctx.user.id], 'myPicks');
  return loadPickSummary(ctx, gameId);
}
