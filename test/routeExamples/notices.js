import { NOTICE } from '../support/notices.js';

const MEMBERS = ['student', 'scorekeeper', 'otherAdmin'];
const TEMPLATE = { title: 'Rain', body: 'The fields are closed.' };

const createAdminRequest = ({ campus }) => ({ sender: campus.admin });
const createCaptainRequest = ({ home }) => ({ sender: home.captain });

/** Uses the automatic notice about the fixture's game, which does not count toward the hourly limit. */
async function createNoticeRequest({ campus, home }) {
  const [{ id }] = (await home.captain.get('/me/inbox')).items;
  return { sender: campus.admin, params: { id } };
}

export default {
  'POST /notices': {
    allowed: [],
    createRequest: ({ campus, league }) => ({
      sender: campus.admin,
      body: { ...NOTICE, audience: { type: 'league', refId: league.id } },
    }),
  },
  'POST /notices/preview': {
    allowed: [],
    createRequest: ({ campus, league }) => ({
      sender: campus.admin,
      body: { audience: { type: 'division', refId: league.divisionId } },
    }),
  },
  'GET /notices': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'GET /notices/audiences': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'GET /notices/quota': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'GET /notices/:id': { allowed: [], createRequest: createNoticeRequest },
  'GET /notices/:id/recipients': {
    allowed: [],
    createRequest: async fixture => ({ ...(await createNoticeRequest(fixture)), query: { filter: 'unread' } }),
  },
  'POST /notices/:id/retry': { allowed: [], expectedStatus: 409, createRequest: createNoticeRequest },
  'GET /notice-templates': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'POST /notice-templates': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: TEMPLATE }),
  },
  'DELETE /notice-templates/:id': {
    allowed: [],
    createRequest: async ({ campus }) => ({
      sender: campus.admin,
      params: { id: (await campus.admin.post('/notice-templates', TEMPLATE)).id },
    }),
  },
  'GET /me/inbox': { allowed: MEMBERS, createRequest: createCaptainRequest },
  'GET /me/inbox/unread': { allowed: MEMBERS, createRequest: createCaptainRequest },
  'POST /me/inbox/read': { allowed: MEMBERS, createRequest: ({ home }) => ({ sender: home.captain, body: {} }) },
  'POST /unsubscribe': {
    allowed: [],
    expectedStatus: 404,
    createRequest: ({ stranger, home }) => ({ sender: stranger, query: { token: `${home.captain.id}.unsigned` } }),
  },
};
