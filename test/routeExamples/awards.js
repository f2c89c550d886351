import { randomUUID } from 'node:crypto';
import { createAchievementBody } from '../support/awards.js';
import { unique } from '../support/campus.js';

const ANY_MEMBER = ['student', 'scorekeeper', 'otherAdmin'];
const MEMBER_READ = { allowed: ANY_MEMBER, createRequest: ({ home }) => ({ sender: home.captain }) };
const ADMIN_READ = { allowed: ['otherAdmin'], createRequest: ({ campus }) => ({ sender: campus.admin }) };

const createUniqueBody = () => createAchievementBody({ title: `Award ${unique()}`, threshold: 500 });
const createManualBody = team => ({ userId: team.captain.id, code: 'goodSport', note: 'Helped an injured opponent' });

async function createAchievementRequest({ campus }) {
  const { code } = await campus.admin.post('/achievements', createUniqueBody());
  return { sender: campus.admin, params: { id: code } };
}

export default {
  'GET /me/awards': MEMBER_READ,
  'GET /me/awards/nearest': MEMBER_READ,
  'GET /me/awards/unseen': MEMBER_READ,
  'POST /me/awards/seen': {
    allowed: ANY_MEMBER,
    createRequest: ({ home }) => ({ sender: home.captain, body: { awardIds: [randomUUID()] } }),
  },
  'GET /trophies': MEMBER_READ,
  'GET /trophies/filters': MEMBER_READ,
  'GET /trophies/:leagueId': {
    allowed: ['student', 'scorekeeper'],
    async createRequest({ campus, league, home, away }) {
      await campus.final(await campus.game(home, away, { isChampionship: true, venue: '' }), 21, 18);
      return { sender: home.captain, params: { leagueId: league.id } };
    },
  },
  'GET /achievements': ADMIN_READ,
  'POST /achievements/preview': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: { measure: 'wins', threshold: 3, sport: 'soccer' } }),
  },
  'POST /achievements': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: createUniqueBody() }),
  },
  'PUT /achievements/:id': {
    allowed: [],
    createRequest: async fixture => ({ ...(await createAchievementRequest(fixture)), body: createUniqueBody() }),
  },
  'DELETE /achievements/:id': { allowed: [], createRequest: createAchievementRequest },
  'GET /awards/manual': ADMIN_READ,
  'POST /awards/manual': {
    allowed: [],
    createRequest: ({ campus, home }) => ({ sender: campus.admin, body: createManualBody(home) }),
  },
  'DELETE /awards/manual/:id': {
    allowed: [],
    async createRequest({ campus, home }) {
      const { id } = await campus.admin.post('/awards/manual', createManualBody(home));
      return { sender: campus.admin, params: { id } };
    },
  },
};
