import { createSportFields } from '../support/leagues.js';

async function createSportRequest({ campus }) {
  const { key } = await campus.admin.post('/sports', createSportFields());
  return { sender: campus.admin, params: { key } };
}

export default {
  'GET /sports': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
  'POST /sports': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: createSportFields() }),
  },
  'PUT /sports/:key': {
    allowed: [],
    createRequest: async fixture => ({ ...(await createSportRequest(fixture)), body: createSportFields() }),
  },
  'DELETE /sports/:key': { allowed: [], createRequest: createSportRequest },
};
