import { sideOf } from '@pinnie/rules/games';
import { updateMany } from '../../platform/database.js';
import { saveGame } from '../games/changeGame.js';
import { selectGames } from '../games/queries.js';
import { settleGames } from '../games/settleGames.js';
import { findForfeitSlot } from '../games/slots.js';
import { describeGame, gamesByPlayer } from '../games/tellPlayers.js';
import { notify } from '../notices/notify.js';
import { activeMembers, isRemainingGame } from './queries.js';

async function notifyOpponents(ctx, team, games) {
  const gamesByUser = await gamesByPlayer(ctx, games);
  for (const member of await activeMembers(ctx, [team.id])) gamesByUser.delete(member.userId);
  const userIds = [...gamesByUser.keys()];
  ctx.changedFor(userIds, 'myGames');
  await notify(ctx, {
    kind: 'cancellation',
    userIds,
    text(reader) {
      const readerGames = gamesByUser.get(reader.id);
      const summary = reader.t('teams.notices.opponentWithdrew.body', { count: readerGames.length });
      return {
        title: reader.t('teams.notices.opponentWithdrew.title', { team: team.name }),
        body: [summary, ...readerGames.map(game => describeGame(game, reader))].join('\n'),
        link: `/games/${readerGames[0].id}`,
      };
    },
  });
}

/** Forfeits each remaining game of `team` whose opponent is known. The caller holds `lockPlay`. */
export async function forfeitRemainingGames(ctx, team) {
  const games = await selectGames(ctx)
    .where(eb => eb('g.homeTeamId', '=', team.id).or('g.awayTeamId', '=', team.id))
    .where('g.homeTeamId', 'is not', null)
    .where('g.awayTeamId', 'is not', null)
    .where(isRemainingGame(ctx.now))
    .orderBy('g.startsAt')
    .execute();
  const getResult = game => ({
    status: 'forfeit',
    forfeitedBy: sideOf(game, team.id),
    homeScore: null,
    awayScore: null,
    statusReason: null,
  });

  const scheduledGames = games.filter(game => game.status === 'scheduled');
  const rows = scheduledGames.map(game => ({ id: game.id, version: game.version + 1, ...getResult(game) }));
  await updateMany(ctx.db, 'games', rows);
  for (const game of games.filter(({ status }) => status === 'postponed')) {
    await saveGame(ctx, game, { ...getResult(game), ...(await findForfeitSlot(ctx, game)) });
  }
  const gameIds = games.map(game => game.id);
  await settleGames(ctx, gameIds);
  await notifyOpponents(ctx, team, games);
}
