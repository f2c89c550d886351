import { unique } from '../support/campus.js';
import { getFutureDay } from '../support/notices.js';

/** The body of a closure that covers only a new game at a venue of its own. */
async function createClosureBody({ campus, home, away }) {
  const { date, getInstant } = getFutureDay(campus, 700);
  const { venue } = await campus.game(home, away, { startsAt: getInstant('19:00'), venue: `Field ${unique()}` });
  return { date, fromTime: '18:00', toTime: '22:00', venues: [venue], status: 'postponed', reason: 'Lightning' };
}

const createClosure = async fixture => fixture.campus.admin.post('/closures', await createClosureBody(fixture));
const createBodyRequest = async fixture => ({ sender: fixture.campus.admin, body: await createClosureBody(fixture) });

const createIdRequest = async fixture => ({
  sender: fixture.campus.admin,
  params: { id: (await createClosure(fixture)).id },
});

export default {
  'POST /closures': { allowed: ['otherAdmin'], createRequest: createBodyRequest },
  'POST /closures/preview': { allowed: ['otherAdmin'], createRequest: createBodyRequest },
  'GET /closures': { allowed: ['otherAdmin'], createRequest: ({ campus }) => ({ sender: campus.admin }) },
  'GET /closures/:id': { allowed: [], createRequest: createIdRequest },
  'POST /closures/:id/undo': { allowed: [], createRequest: createIdRequest },
  'POST /make-ups/preview': {
    allowed: [],
    createRequest: async fixture => ({
      sender: fixture.campus.admin,
      body: { closureId: (await createClosure(fixture)).id },
    }),
  },
  'POST /make-ups': {
    allowed: [],
    async createRequest(fixture) {
      const [{ id, venue }] = (await createClosure(fixture)).games;
      return {
        sender: fixture.campus.admin,
        body: { games: [{ gameId: id, startsAt: fixture.campus.inDays(707), venue }] },
      };
    },
  },
};
