import { unique } from '../support/campus.js';
import { publishWaiver } from '../support/leagues.js';

const MEMBERS = ['student', 'scorekeeper'];

const createStaffRequest = async ({ campus }) => ({
  sender: campus.admin,
  params: { id: (await publishWaiver(campus)).id },
});
const createPlayerRequest = async fixture => ({ ...(await createStaffRequest(fixture)), sender: fixture.home.captain });

export default {
  'GET /me/waiver': { allowed: [...MEMBERS, 'otherAdmin'], createRequest: ({ home }) => ({ sender: home.captain }) },
  'GET /waivers/:id': { allowed: MEMBERS, createRequest: createPlayerRequest },
  'POST /waivers/:id/acceptances': { allowed: MEMBERS, createRequest: createPlayerRequest },
  'GET /waivers': { allowed: ['otherAdmin'], createRequest: ({ campus }) => ({ sender: campus.admin }) },
  'POST /waivers': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: { title: 'Agreement', body: `Terms ${unique()}` } }),
  },
  'PATCH /waivers/:id': {
    allowed: [],
    createRequest: async fixture => ({ ...(await createStaffRequest(fixture)), body: { isRequired: false } }),
  },
  'GET /waivers/:id/acceptances': { allowed: [], createRequest: createStaffRequest },
  'GET /waivers/:id/export': { allowed: [], createRequest: createStaffRequest },
};
