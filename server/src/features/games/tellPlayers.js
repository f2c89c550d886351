import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { notify } from '../notices/notify.js';
import { activeMembers } from '../teams/queries.js';
import { teamIdsOf } from './queries.js';

const KIND_OF_NEWS = {
  cancelled: 'cancellation',
  postponed: 'cancellation',
  moved: 'change',
  restored: 'change',
  added: 'schedule',
};
const GAMES_LISTED = 4;

/** Tells open apps that these games changed. */
export function gamesChanged(ctx, games) {
  const topics = games.flatMap(game => [`game:${game.id}`, `division:${game.divisionId}`, `league:${game.leagueId}`]);
  ctx.changed(
    'games',
    uniq(topics),
    teamIdsOf(games).map(id => `team:${id}`),
  );
}

/** For each active player in these games, the ones they are in. */
export async function gamesByPlayer(ctx, games) {
  const entries = games.flatMap(game => teamIdsOf([game]).map(teamId => ({ teamId, game })));
  const entriesByTeam = groupBy(entries, 'teamId');
  const byPlayer = new Map();
  for (const { userId, teamId } of await activeMembers(ctx, teamIdsOf(games))) {
    byPlayer.set(userId, [...(byPlayer.get(userId) ?? []), ...entriesByTeam[teamId].map(entry => entry.game)]);
  }
  return byPlayer;
}

export const matchupOf = (game, t) =>
  t('games.matchup', {
    home: game.home?.name ?? t('rules.games.undecided'),
    away: game.away?.name ?? t('rules.games.undecided'),
  });

/** One game in one line, for a reader that `notify` hands over. */
export const describeGame = (game, { t, when }) =>
  [matchupOf(game, t), when(game.startsAt), game.venue || t('rules.games.unannounced')].join(' · ');

/**
 * Sends each player in these games, which come from `selectGames`, one message about all of theirs.
 * `news` is cancelled, postponed, moved, restored or added.
 */
export async function tellPlayers(ctx, games, news, reason) {
  const byPlayer = await gamesByPlayer(ctx, games);
  ctx.changedFor([...byPlayer.keys()], 'myGames');
  return notify(ctx, {
    kind: KIND_OF_NEWS[news],
    userIds: [...byPlayer.keys()],
    text(reader) {
      const own = byPlayer.get(reader.id).sort((a, b) => a.startsAt - b.startsAt);
      const more = own.length > GAMES_LISTED && reader.t('games.andMore', { count: own.length - GAMES_LISTED });
      return {
        title: reader.t(`games.news.${news}`, { count: own.length }),
        body: [reason, ...own.slice(0, GAMES_LISTED).map(game => describeGame(game, reader)), more]
          .filter(Boolean)
          .join('\n'),
        link: own.length === 1 ? `/games/${own[0].id}` : '/play',
      };
    },
  });
}
