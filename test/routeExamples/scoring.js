import { dayOf } from '@pinnie/rules/time';

const createDateRequest = ({ campus, game }) => ({
  sender: campus.admin,
  query: { date: dayOf(game.startsAt, campus.school.timezone) },
});

const createGameRequest = ({ campus, game }) => ({ sender: campus.admin, params: { id: game.id } });

async function createFinalGameRequest(fixture) {
  await fixture.campus.final(fixture.game, 21, 18);
  return createGameRequest(fixture);
}

export default {
  'GET /scoring/games': { allowed: ['scorekeeper', 'otherAdmin'], createRequest: createDateRequest },
  'GET /scoring/missing': {
    allowed: ['scorekeeper', 'otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin }),
  },
  'GET /scoresheets': { allowed: ['scorekeeper', 'otherAdmin'], createRequest: createDateRequest },
  'GET /games/:id/scoresheet': { allowed: [], createRequest: createGameRequest },
  'GET /games/:id/score-writes': { allowed: [], createRequest: createFinalGameRequest },
  'POST /games/:id/check-ins': {
    allowed: [],
    createRequest: fixture => ({
      ...createGameRequest(fixture),
      body: { checkIns: [{ userId: fixture.home.captain.id, checkedIn: true }] },
    }),
  },
  'POST /games/:id/players': {
    allowed: [],
    async createRequest(fixture) {
      const { email } = await fixture.campus.student();
      return { ...createGameRequest(fixture), body: { teamId: fixture.home.id, email } };
    },
  },
  'POST /games/:id/correction-preview': {
    allowed: [],
    createRequest: async fixture => ({
      ...(await createFinalGameRequest(fixture)),
      body: { homeScore: 18, awayScore: 21 },
    }),
  },
  'POST /games/:id/reopen-preview': { allowed: [], createRequest: createFinalGameRequest },
};
