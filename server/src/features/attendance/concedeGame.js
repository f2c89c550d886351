import { sideOf } from '@pinnie/rules/games';
import { notAllowed } from '../../platform/errors.js';
import { adminIds } from '../accounts/queries.js';
import { applyChange, holdGame } from '../games/changeGame.js';
import { teamIdsOf } from '../games/queries.js';
import { describeGame } from '../games/tellPlayers.js';
import { notify } from '../notices/notify.js';
import { activeMembers } from '../teams/queries.js';
import { assertUpcoming, loadCallerTeam } from './answers.js';

/** Both rosters, the league's scorekeepers and every admin. */
async function listAffectedUserIds(ctx, game) {
  const members = await activeMembers(ctx, teamIdsOf([game]));
  const scorekeepers = await ctx.db
    .selectFrom('scorekeepers')
    .select('userId')
    .where('leagueId', '=', game.leagueId)
    .execute();
  return [...members, ...scorekeepers].map(({ userId }) => userId).concat(await adminIds(ctx));
}

export async function concedeGame(ctx, gameId) {
  const game = await holdGame(ctx, gameId);
  const { player } = await loadCallerTeam(ctx, game);
  if (!player.isCaptain) throw notAllowed('teams.captainOnly');
  assertUpcoming(ctx, game);

  const side = sideOf(game, player.teamId);
  await ctx.db
    .insertInto('concessions')
    .values({ schoolId: ctx.schoolId, gameId, teamId: player.teamId, concededAt: ctx.now })
    .execute();
  const forfeitedGame = await applyChange(ctx, game, { status: 'forfeit', forfeitedBy: side, version: game.version });

  const userIds = await listAffectedUserIds(ctx, game);
  ctx.changedFor(userIds, 'myGames');
  await notify(ctx, {
    kind: 'concession',
    userIds: userIds.filter(userId => userId !== ctx.user.id),
    text: reader => ({
      title: reader.t('attendance.concession.title', { team: game[side].name }),
      body: `${reader.t('attendance.concession.body')}\n${describeGame(game, reader)}`,
      link: `/games/${gameId}`,
    }),
  });
  return forfeitedGame;
}
