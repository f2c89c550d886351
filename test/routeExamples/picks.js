const MEMBERS = ['student', 'scorekeeper'];

export default {
  'GET /games/:id/picks': {
    allowed: MEMBERS,
    createRequest: ({ home, game }) => ({ sender: home.captain, params: { id: game.id } }),
  },
  'PUT /games/:id/pick': {
    allowed: MEMBERS,
    createRequest: ({ home, game }) => ({ sender: home.captain, params: { id: game.id }, body: { teamId: home.id } }),
  },
  'GET /picks/games': {
    allowed: [...MEMBERS, 'otherAdmin'],
    createRequest: ({ league, home }) => ({ sender: home.captain, query: { leagueId: league.id } }),
  },
  'GET /me/picks': {
    allowed: [...MEMBERS, 'otherAdmin'],
    async createRequest({ home, game }) {
      await home.captain.put(`/games/${game.id}/pick`, { teamId: home.id });
      return { sender: home.captain };
    },
  },
  'GET /picks/table': {
    allowed: [...MEMBERS, 'otherAdmin'],
    createRequest: ({ league, home }) => ({ sender: home.captain, query: { season: league.season } }),
  },
};
