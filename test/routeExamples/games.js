export default {
  'GET /games': {
    allowed: ['student', 'scorekeeper'],
    createRequest: ({ home, league }) => ({ sender: home.captain, query: { divisionId: league.divisionId } }),
  },
  'GET /games/:id': {
    allowed: ['student', 'scorekeeper'],
    createRequest: ({ home, game }) => ({ sender: home.captain, params: { id: game.id } }),
  },
  'POST /games': {
    allowed: [],
    createRequest: ({ campus, league, home, away }) => ({
      sender: campus.admin,
      body: { divisionId: league.divisionId, homeTeamId: home.id, awayTeamId: away.id, startsAt: campus.inDays(-3) },
    }),
  },
  'PATCH /games/:id': {
    allowed: [],
    createRequest: ({ campus, game }) => ({
      sender: campus.admin,
      params: { id: game.id },
      body: { status: 'final', homeScore: 21, awayScore: 18 },
    }),
  },
  'POST /games/:id/reopen': {
    allowed: [],
    async createRequest({ campus, game }) {
      await campus.final(game, 21, 18);
      return { sender: campus.admin, params: { id: game.id } };
    },
  },
  'POST /games/:id/suspend': {
    allowed: [],
    async createRequest({ campus, game }) {
      await campus.admin.patch(`/games/${game.id}`, { status: 'in_progress' });
      return { sender: campus.admin, params: { id: game.id }, body: { reason: 'Lightning' } };
    },
  },
};
