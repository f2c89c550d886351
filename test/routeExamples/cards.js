const SCHOOL_MEMBERS = ['student', 'scorekeeper'];

const createOwnExample = query => ({
  allowed: [...SCHOOL_MEMBERS, 'otherAdmin'],
  createRequest: ({ home }) => ({ sender: home.captain, query }),
});

const createCardExample = query => ({
  allowed: SCHOOL_MEMBERS,
  async createRequest({ campus, home, away, game }) {
    await campus.final(game, 21, 18);
    return { sender: away.captain, params: { userId: home.captain.id }, query };
  },
});

export default {
  'GET /cards': createOwnExample({ q: 'student' }),
  'GET /cards/:userId': createCardExample(),
  'GET /cards/:userId/stats': createCardExample({ sport: 'basketball' }),
  'GET /cards/:userId/games': createCardExample({ sport: 'basketball' }),
  'GET /cards/:userId/comparison': createCardExample(),
  'GET /cards/:userId/awards': createCardExample(),
  'GET /me/activity': createOwnExample(),
  'GET /me/recap': createOwnExample({ season: 'Spring' }),
};
