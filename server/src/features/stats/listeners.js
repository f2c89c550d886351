import { invalidateHistograms } from './histograms.js';

export default {
  gamesSettled: (ctx, { games }) => invalidateHistograms(ctx, games),

  async leagueChanged(ctx, { league, previous }) {
    if (league.season !== previous.season) await invalidateHistograms(ctx, [league, previous]);
  },
};
