import uniq from 'lodash/uniq.js';
import { syncLeagueCompletion } from '../leagues/completion.js';
import { advanceBrackets, markForfeitsAsWalkovers } from './advanceBracket.js';
import { assertRoundOrder } from './roundOrder.js';

export default {
  async gamesSettled(ctx, { games, quiet }) {
    const postseasonGames = games.filter(game => game.isPlayoff || game.leagueStatus === 'playoffs');
    if (!postseasonGames.length) return;
    const leagueIds = uniq(postseasonGames.map(game => game.leagueId));
    await advanceBrackets(ctx, leagueIds, { quiet });
    await syncLeagueCompletion(ctx, leagueIds, { quiet });
  },

  async gameAdded(ctx, { game }) {
    if (game.isChampionship) await syncLeagueCompletion(ctx, [game.leagueId]);
  },

  async gamesMoved(ctx, { games }) {
    const playoffGames = games.filter(game => game.isPlayoff);
    if (playoffGames.length) await assertRoundOrder(ctx, playoffGames);
  },

  async teamRemoved(ctx, { teamId, leagueId }) {
    await markForfeitsAsWalkovers(ctx, teamId);
    await advanceBrackets(ctx, [leagueId]);
  },
};
