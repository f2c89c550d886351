const createRequest = ({ home, game }) => ({ sender: home.captain, params: { id: game.id } });

export default {
  'GET /games/:id/attendance': { allowed: ['student', 'scorekeeper'], createRequest },
  'PUT /games/:id/attendance': {
    allowed: [],
    createRequest: fixture => ({
      ...createRequest(fixture),
      body: { isAttending: true, startsAt: fixture.game.startsAt },
    }),
  },
  'POST /games/:id/nudge': { allowed: [], createRequest },
  'POST /games/:id/concede': { allowed: [], createRequest },
};
