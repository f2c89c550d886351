import { anyOf } from '../../platform/database.js';
import { selectGames } from '../games/queries.js';
import { describeGame, gamesByPlayer } from '../games/tellPlayers.js';
import { leagueRow } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { activeMembers } from '../teams/queries.js';

/** Tells each player whose team is in one of `games` when and where that game is. */
export async function notifyEntrants(ctx, games, titleKey) {
  if (!games.length) return;
  const currentGames = await selectGames(ctx)
    .where('g.id', '=', anyOf(games.map(game => game.id)))
    .execute();
  const gamesByUser = await gamesByPlayer(ctx, currentGames);
  const userIds = [...gamesByUser.keys()];
  ctx.changedFor(userIds, 'myGames');
  await notify(ctx, {
    kind: 'schedule',
    userIds,
    text(reader) {
      const [game] = gamesByUser.get(reader.id);
      const body = game.status === 'scheduled' ? describeGame(game, reader) : reader.t('playoffs.notices.needsTime');
      return { title: reader.t(titleKey), body, link: `/games/${game.id}` };
    },
  });
}

/** Tells the players of `teamIds` that they no longer have a playoff game. `messageKey` has a `title` and a `body`. */
export async function notifyRemovedTeams(ctx, teamIds, messageKey, leagueId) {
  if (!teamIds.length) return;
  const league = await leagueRow(ctx, leagueId);
  const userIds = (await activeMembers(ctx, teamIds)).map(member => member.userId);
  ctx.changedFor(userIds, 'myGames');
  await notify(ctx, {
    kind: 'change',
    userIds,
    text: ({ t }) => ({
      title: t(`${messageKey}.title`),
      body: t(`${messageKey}.body`, { league: league.name }),
      link: `/leagues/${leagueId}?tab=playoffs`,
    }),
  });
}
