import { createBracketRequest, publishBracket } from '../support/leagues.js';

const newBracketExample = {
  allowed: [],
  createRequest: ({ campus, league, home, away }) => ({
    sender: campus.admin,
    params: { id: league.id },
    body: createBracketRequest(campus, [home, away], { nights: [1, 3] }),
  }),
};

export default {
  'GET /leagues/:id/brackets': {
    allowed: ['student', 'scorekeeper'],
    async createRequest({ campus, league, home, away }) {
      await publishBracket(campus, [home, away]);
      return { sender: home.captain, params: { id: league.id } };
    },
  },
  'GET /leagues/:id/seeding': {
    allowed: [],
    createRequest: ({ campus, league }) => ({ sender: campus.admin, params: { id: league.id } }),
  },
  'POST /leagues/:id/brackets/preview': newBracketExample,
  'POST /leagues/:id/brackets': newBracketExample,
  'DELETE /brackets/:id': {
    allowed: [],
    async createRequest({ campus, home, away }) {
      const { id } = await publishBracket(campus, [home, away]);
      return { sender: campus.admin, params: { id } };
    },
  },
};
