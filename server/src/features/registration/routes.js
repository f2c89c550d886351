import { newTeamSchema } from '@pinnie/rules/teams';
import { id, record } from '@pinnie/rules/validation';
import { number, pageOf, text, time } from '../../platform/reply.js';
import { leagueRow } from '../leagues/queries.js';
import { moveTeam } from './moveTeam.js';
import { findMyWaitlistEntry, listDivisionTeams, loadRegistration } from './queries.js';
import { remindShortTeams } from './remindTeams.js';
import { deleteWaitlistEntry, joinWaitlist } from './waitlist.js';

const teamReply = {
  id: text,
  divisionId: text,
  name: text,
  color: text,
  groupName: text,
  memberCount: number,
  rosterState: text,
};
const entryReply = { id: text, divisionId: text, name: text, color: text, rank: number, createdAt: time };

export const constraints = {
  waitlist_user_once: 'registration.alreadyWaiting',
  waitlist_name_once: 'teams.nameTaken',
};

export default [
  {
    method: 'GET',
    url: '/divisions/:id/teams',
    access: 'member',
    reply: pageOf(teamReply),
    run: (ctx, { params }) => listDivisionTeams(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/leagues/:id/registration',
    access: 'admin',
    reply: {
      teams: [{ ...teamReply, captainName: text, rosterRemindedAt: time }],
      waitlist: [{ ...entryReply, captainName: text }],
    },
    run: (ctx, { params }) => loadRegistration(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues/:id/roster-reminders',
    access: 'admin',
    body: record({ teamId: id() }),
    reply: { teamCount: number },
    run: (ctx, { params, body }) => remindShortTeams(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/teams/:id/division',
    access: 'admin',
    body: record({ divisionId: id().required() }),
    run: (ctx, { params, body }) => moveTeam(ctx, params.id, body.divisionId),
  },
  {
    method: 'GET',
    url: '/leagues/:id/waitlist-entry',
    access: 'member',
    reply: { entry: entryReply },
    async run(ctx, { params }) {
      await leagueRow(ctx, params.id);
      return { entry: (await findMyWaitlistEntry(ctx, params.id)) ?? null };
    },
  },
  {
    method: 'POST',
    url: '/divisions/:id/waitlist',
    access: 'member',
    body: newTeamSchema.pick(['name', 'color', 'groupId']),
    status: 201,
    reply: entryReply,
    run: (ctx, { params, body }) => joinWaitlist(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/waitlist-entries/:id',
    access: 'member',
    run: (ctx, { params }) => deleteWaitlistEntry(ctx, params.id),
  },
];
