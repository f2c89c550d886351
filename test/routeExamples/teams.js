import { unique } from '../support/campus.js';

export const createCaptainRequest = (team, { params, ...request } = {}) => ({
  sender: team.captain,
  params: { id: team.id, ...params },
  ...request,
});

const captainOnly = { allowed: [], createRequest: ({ home }) => createCaptainRequest(home) };

const withInviteCode = {
  allowed: ['student', 'scorekeeper'],
  createRequest: async ({ campus, home }) => ({
    sender: await campus.student(),
    body: { inviteCode: home.inviteCode },
  }),
};

export default {
  'POST /teams': {
    allowed: ['student', 'scorekeeper'],
    createRequest: async ({ campus, league }) => ({
      sender: await campus.student(),
      body: { divisionId: league.divisionId, name: `Team ${unique()}`, color: 'teal' },
    }),
  },
  'POST /teams/lookup': withInviteCode,
  'POST /teams/join': withInviteCode,
  'GET /teams': {
    allowed: ['student', 'scorekeeper'],
    createRequest: ({ home, league }) => ({ sender: home.captain, query: { leagueId: league.id } }),
  },
  'GET /me/teams': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
  'GET /teams/:id': { ...captainOnly, allowed: ['student', 'scorekeeper'] },
  'PATCH /teams/:id': {
    allowed: [],
    createRequest: ({ campus, home }) => ({
      sender: campus.admin,
      params: { id: home.id },
      body: { name: `Team ${unique()}`, color: 'pink', isRecruiting: true },
    }),
  },
  'POST /teams/:id/invite-code': captainOnly,
  'POST /teams/:id/confirm-roster': captainOnly,
  'POST /teams/:id/withdraw': captainOnly,
  'PUT /teams/:id/captain': {
    allowed: [],
    createRequest: ({ home }) => createCaptainRequest(home, { body: { userId: home.players[1].id } }),
  },
  'POST /teams/:id/leave': {
    allowed: [],
    createRequest: ({ home }) => createCaptainRequest(home, { body: { newCaptainId: home.players[1].id } }),
  },
  'POST /teams/:id/members': {
    allowed: [],
    createRequest: async ({ campus, home }) => ({
      sender: campus.admin,
      params: { id: home.id },
      body: { userId: (await campus.student()).id },
    }),
  },
  'POST /teams/:id/members/:userId/move': {
    allowed: [],
    createRequest: ({ campus, home, away }) => ({
      sender: campus.admin,
      params: { id: home.id, userId: home.players[1].id },
      body: { teamId: away.id },
    }),
  },
  'DELETE /teams/:id/members/:userId': {
    allowed: [],
    createRequest: ({ home }) => createCaptainRequest(home, { params: { userId: home.players[1].id } }),
  },
};
