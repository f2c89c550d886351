import uniq from 'lodash/uniq.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { refreshHonors } from './refreshHonors.js';
import { refreshPlayers } from './refreshPlayers.js';

export default {
  playersChanged: (ctx, { userIds, quiet }) => refreshPlayers(ctx, userIds, { quiet }),

  async gamesSettled(ctx, { games, quiet }) {
    if (games.some(game => game.isChampionship)) ctx.changed('trophies');
    const completeLeagueIds = uniq(games.filter(game => game.leagueStatus === 'complete').map(game => game.leagueId));
    await refreshHonors(ctx, completeLeagueIds, { quiet });
  },

  async leagueStatusChanged(ctx, { league, from, quiet }) {
    if (league.status !== 'complete' && from !== 'complete') return;
    await lockPlay(ctx);
    await refreshHonors(ctx, [league.id], { quiet });
  },
};
