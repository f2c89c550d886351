import { joinSchema, newTeamSchema } from '@pinnie/rules/teams';
import { createTeam } from './createTeam.js';
import { loadTeam } from './queries.js';
import { teamReply } from './replies.js';
import { joinByCode } from './roster.js';

const CODE_TRIES = { name: 'inviteCodes', max: 60, minutes: 15 };

export const constraints = { one_team_a_league: 'teams.alreadyInLeague', teams_name_once: 'teams.nameTaken' };

export default [
  {
    method: 'POST',
    url: '/teams',
    access: 'member',
    body: newTeamSchema,
    status: 201,
    reply: teamReply,
    run: (ctx, { body }) => createTeam(ctx, body),
  },
  {
    method: 'POST',
    url: '/teams/join',
    access: 'member',
    limit: CODE_TRIES,
    body: joinSchema,
    reply: teamReply,
    run: (ctx, { body }) => joinByCode(ctx, body),
  },
  {
    method: 'GET',
    url: '/teams/:id',
    access: 'member',
    reply: teamReply,
    run: (ctx, { params }) => loadTeam(ctx, params.id),
  },
];
