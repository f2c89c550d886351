const MEMBERS = ['student', 'scorekeeper'];

export default {
  'GET /teams/:id/follow': {
    allowed: MEMBERS,
    createRequest: ({ home, away }) => ({ sender: home.captain, params: { id: away.id } }),
  },
  'PUT /teams/:id/follow': {
    allowed: MEMBERS,
    createRequest: ({ home, away }) => ({ sender: home.captain, params: { id: away.id }, body: { isFollowing: true } }),
  },
  'GET /me/follows': {
    allowed: [...MEMBERS, 'otherAdmin'],
    async createRequest({ home, away }) {
      await home.captain.put(`/teams/${away.id}/follow`, { isFollowing: true });
      return { sender: home.captain };
    },
  },
};
