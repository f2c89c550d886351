const body = { reason: 'Argued with an official' };

const createPlayerRequest = ({ campus, home }) => ({ sender: campus.admin, params: { id: home.captain.id } });
const createDisciplineRequest = fixture => ({ ...createPlayerRequest(fixture), body });
const createSearchRequest = ({ campus, home }) => ({ sender: campus.admin, query: { q: home.captain.displayName } });

export default {
  'GET /players': { allowed: ['otherAdmin'], createRequest: createSearchRequest },
  'GET /players/export': { allowed: ['otherAdmin'], createRequest: createSearchRequest },
  'GET /players/:id': { allowed: [], createRequest: createPlayerRequest },
  'GET /players/:id/games': { allowed: [], createRequest: createPlayerRequest },
  'POST /players/:id/ejections': { allowed: [], createRequest: createDisciplineRequest },
  'POST /ejections/:id/dismiss': {
    allowed: [],
    async createRequest({ campus, home }) {
      const { id } = await campus.admin.post(`/players/${home.captain.id}/ejections`, body);
      return { sender: campus.admin, params: { id } };
    },
  },
  'PUT /players/:id/suspension': { allowed: [], createRequest: createDisciplineRequest },
  'DELETE /players/:id/suspension': {
    allowed: [],
    async createRequest(fixture) {
      await fixture.campus.admin.put(`/players/${fixture.home.captain.id}/suspension`, body);
      return createPlayerRequest(fixture);
    },
  },
  'GET /me/discipline': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
};
