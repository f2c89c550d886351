export default {
  'GET /games/:id/preview': {
    allowed: ['student', 'scorekeeper'],
    createRequest: ({ home, game }) => ({ sender: home.captain, params: { id: game.id } }),
  },
  'GET /games/:id/recap': {
    allowed: ['student', 'scorekeeper'],
    async createRequest({ campus, home, game }) {
      await campus.final(game, 21, 18);
      return { sender: home.captain, params: { id: game.id } };
    },
  },
  'PUT /games/:id/vote': {
    allowed: [],
    async createRequest({ campus, home, away, game }) {
      await campus.final(game, 21, 18);
      return { sender: home.captain, params: { id: game.id }, body: { nomineeId: away.captain.id } };
    },
  },
};
