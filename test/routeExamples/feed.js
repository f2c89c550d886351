export default {
  'GET /feed': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    async createRequest({ campus, home, game }) {
      await campus.final(game, 21, 18);
      return { sender: home.captain };
    },
  },
  'PUT /feed/:id/cheer': {
    allowed: ['student', 'scorekeeper'],
    async createRequest({ campus, home, game }) {
      await campus.final(game, 21, 18);
      const [event] = (await home.captain.get('/feed?kind=result')).items;
      return { sender: home.captain, params: { id: event.id }, body: { isCheered: true } };
    },
  },
};
