import { joinSchema, leaveTeamSchema, newTeamSchema, playerIdSchema, teamChangeSchema } from '@pinnie/rules/teams';
import { id, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf } from '../../platform/reply.js';
import { createTeam } from './createTeam.js';
import { joinByCode, loadTeamByCode } from './joinByCode.js';
import { addMemberAsStaff, leaveTeam, moveMember, removeMember } from './manageMembers.js';
import { confirmRoster, resetInviteCode, transferCaptaincy, updateTeam } from './manageTeam.js';
import { listLeagueTeams, listMyTeams, loadTeam } from './queries.js';
import { teamReply, teamSummaryReply } from './replies.js';
import { withdrawTeam } from './withdrawTeam.js';

const INVITE_CODE_LIMIT = { name: 'inviteCodes', max: 60, minutes: 15 };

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
    url: '/teams/lookup',
    access: 'member',
    mode: 'plain',
    limit: INVITE_CODE_LIMIT,
    body: joinSchema,
    reply: teamReply,
    run: (ctx, { body }) => loadTeamByCode(ctx, body),
  },
  {
    method: 'POST',
    url: '/teams/join',
    access: 'member',
    limit: INVITE_CODE_LIMIT,
    body: joinSchema,
    reply: teamReply,
    run: (ctx, { body }) => joinByCode(ctx, body),
  },
  {
    method: 'GET',
    url: '/teams',
    access: 'member',
    query: record({ leagueId: id().required(), ...pageFields }),
    reply: pageOf(teamSummaryReply),
    run: (ctx, { query }) => listLeagueTeams(ctx, query),
  },
  {
    method: 'GET',
    url: '/me/teams',
    access: 'member',
    reply: pageOf({ ...teamSummaryReply, joinRequestCount: number }),
    run: listMyTeams,
  },
  {
    method: 'GET',
    url: '/teams/:id',
    access: 'member',
    reply: teamReply,
    run: (ctx, { params }) => loadTeam(ctx, params.id),
  },
  {
    method: 'PATCH',
    url: '/teams/:id',
    access: 'member',
    body: teamChangeSchema,
    reply: teamReply,
    run: (ctx, { params, body }) => updateTeam(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/teams/:id/invite-code',
    access: 'member',
    reply: teamReply,
    run: (ctx, { params }) => resetInviteCode(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/teams/:id/confirm-roster',
    access: 'member',
    reply: teamReply,
    run: (ctx, { params }) => confirmRoster(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/teams/:id/captain',
    access: 'member',
    body: playerIdSchema,
    reply: teamReply,
    run: (ctx, { params, body }) => transferCaptaincy(ctx, params.id, body.userId),
  },
  {
    method: 'POST',
    url: '/teams/:id/leave',
    access: 'member',
    body: leaveTeamSchema,
    run: (ctx, { params, body }) => leaveTeam(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/teams/:id/withdraw',
    access: 'member',
    reply: { isDeleted: bool },
    run: (ctx, { params }) => withdrawTeam(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/teams/:id/members',
    access: 'admin',
    body: playerIdSchema,
    reply: teamReply,
    run: (ctx, { params, body }) => addMemberAsStaff(ctx, params.id, body.userId),
  },
  {
    method: 'POST',
    url: '/teams/:id/members/:userId/move',
    access: 'admin',
    body: record({ teamId: id().required() }),
    reply: teamReply,
    run: (ctx, { params, body }) => moveMember(ctx, params.id, params.userId, body.teamId),
  },
  {
    method: 'DELETE',
    url: '/teams/:id/members/:userId',
    access: 'member',
    run: (ctx, { params }) => removeMember(ctx, params.id, params.userId),
  },
];
