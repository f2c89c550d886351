import { unique } from '../support/campus.js';
import { createFullLeague, joinWaitlist } from '../support/leagues.js';

const MEMBERS = ['student', 'scorekeeper'];

export default {
  'GET /divisions/:id/teams': {
    allowed: MEMBERS,
    createRequest: ({ home }) => ({ sender: home.captain, params: { id: home.divisionId } }),
  },
  'GET /leagues/:id/registration': {
    allowed: [],
    createRequest: ({ campus, league }) => ({ sender: campus.admin, params: { id: league.id } }),
  },
  'POST /leagues/:id/roster-reminders': {
    allowed: [],
    async createRequest({ campus }) {
      const team = await campus.team(await campus.league({ minRoster: 2 }));
      return { sender: campus.admin, params: { id: team.leagueId }, body: { teamId: team.id } };
    },
  },
  'POST /teams/:id/division': {
    allowed: [],
    async createRequest({ campus }) {
      const league = await campus.league({ divisions: ['East', 'West'].map(name => ({ name, maxTeams: 4 })) });
      const team = await campus.team(league);
      return { sender: campus.admin, params: { id: team.id }, body: { divisionId: league.divisions[1].id } };
    },
  },
  'GET /leagues/:id/waitlist-entry': {
    allowed: MEMBERS,
    createRequest: ({ home, league }) => ({ sender: home.captain, params: { id: league.id } }),
  },
  'POST /divisions/:id/waitlist': {
    allowed: MEMBERS,
    async createRequest({ campus }) {
      const { league } = await createFullLeague(campus);
      return {
        sender: await campus.student(),
        params: { id: league.divisionId },
        body: { name: `Team ${unique()}`, color: 'teal' },
      };
    },
  },
  'DELETE /waitlist-entries/:id': {
    allowed: [],
    async createRequest({ campus }) {
      const entry = await joinWaitlist(campus, (await createFullLeague(campus)).league);
      return { sender: entry.captain, params: { id: entry.id } };
    },
  },
};
