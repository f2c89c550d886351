import { unique } from '../support/campus.js';
import { createCaptainRequest } from './teams.js';

const SCHOOL_MEMBERS = ['student', 'scorekeeper'];

async function createInvitee({ campus, home }) {
  const student = await campus.student();
  await home.captain.post(`/teams/${home.id}/invitations`, { userId: student.id });
  return student;
}

async function createRequester({ campus, home }) {
  const student = await campus.student();
  await home.captain.patch(`/teams/${home.id}`, { isRecruiting: true });
  await student.post(`/teams/${home.id}/join-requests`);
  return student;
}

async function createFreeAgent({ campus, league }) {
  const student = await campus.student();
  await student.put(`/leagues/${league.id}/free-agents/me`, { nights: [1, 3] });
  return student;
}

async function createLeagueRead(fixture) {
  await createFreeAgent(fixture);
  await createRequester(fixture);
  return { sender: fixture.home.captain, params: { id: fixture.league.id } };
}

const answerJoinRequest = {
  allowed: [],
  createRequest: async fixture =>
    createCaptainRequest(fixture.home, { params: { userId: (await createRequester(fixture)).id } }),
};

export default {
  'GET /me/invitations': {
    allowed: [...SCHOOL_MEMBERS, 'otherAdmin'],
    createRequest: async fixture => ({ sender: await createInvitee(fixture) }),
  },
  'GET /teams/:id/pending-players': {
    allowed: SCHOOL_MEMBERS,
    createRequest: ({ home }) => createCaptainRequest(home),
  },
  'GET /teams/:id/candidates': {
    allowed: [],
    createRequest: ({ home, away }) => createCaptainRequest(home, { query: { q: away.captain.displayName } }),
  },
  'GET /teams/:id/past-teams': { allowed: [], createRequest: ({ home }) => createCaptainRequest(home) },
  'POST /teams/:id/invitations': {
    allowed: [],
    createRequest: async ({ campus, home }) =>
      createCaptainRequest(home, { body: { userId: (await campus.student()).id } }),
  },
  'POST /teams/:id/invitations/past-roster': {
    allowed: [],
    async createRequest({ campus, home }) {
      const pastTeam = await campus.team(await campus.league(), { players: [home.captain, await campus.student()] });
      return createCaptainRequest(home, { body: { sourceTeamId: pastTeam.id } });
    },
  },
  'POST /teams/:id/invitations/accept': {
    allowed: [],
    createRequest: async fixture => ({ sender: await createInvitee(fixture), params: { id: fixture.home.id } }),
  },
  'DELETE /teams/:id/invitations/:userId': {
    allowed: [],
    createRequest: async fixture =>
      createCaptainRequest(fixture.home, { params: { userId: (await createInvitee(fixture)).id } }),
  },
  'POST /teams/:id/join-requests': {
    allowed: SCHOOL_MEMBERS,
    async createRequest({ campus, home }) {
      await home.captain.patch(`/teams/${home.id}`, { isRecruiting: true });
      return { sender: await campus.student(), params: { id: home.id } };
    },
  },
  'POST /teams/:id/join-requests/:userId/accept': answerJoinRequest,
  'DELETE /teams/:id/join-requests/:userId': answerJoinRequest,
  'GET /leagues/:id/recruiting': { allowed: SCHOOL_MEMBERS, createRequest: createLeagueRead },
  'GET /leagues/:id/recruiting-teams': { allowed: SCHOOL_MEMBERS, createRequest: createLeagueRead },
  'GET /leagues/:id/free-agents': { allowed: [], createRequest: createLeagueRead },
  'PUT /leagues/:id/free-agents/me': {
    allowed: SCHOOL_MEMBERS,
    createRequest: async ({ campus, league }) => ({
      sender: await campus.student(),
      params: { id: league.id },
      body: { nights: [1, 3], experience: 'beginner' },
    }),
  },
  'DELETE /leagues/:id/free-agents/me': {
    allowed: SCHOOL_MEMBERS,
    createRequest: async fixture => ({ sender: await createFreeAgent(fixture), params: { id: fixture.league.id } }),
  },
  'POST /leagues/:id/free-agent-teams/preview': {
    allowed: [],
    async createRequest(fixture) {
      await createFreeAgent(fixture);
      return { sender: fixture.campus.admin, params: { id: fixture.league.id }, body: { teamSize: 2 } };
    },
  },
  'POST /leagues/:id/free-agent-teams': {
    allowed: [],
    async createRequest({ campus, league }) {
      const agent = await createFreeAgent({ campus, league });
      const team = { name: `Team ${unique()}`, divisionId: league.divisionId, userIds: [agent.id] };
      return { sender: campus.admin, params: { id: league.id }, body: { teams: [team] } };
    },
  },
};
