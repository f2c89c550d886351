export default {
  'GET /leaderboards': {
    allowed: ['student', 'scorekeeper'],
    async createRequest({ campus, league, home, game }) {
      await campus.final(game, 21, 18);
      return { sender: home.captain, query: { leagueId: league.id, metric: 'wins' } };
    },
  },
  'GET /leaderboards/filters': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ league, home }) => ({ sender: home.captain, query: { season: league.season } }),
  },
};
