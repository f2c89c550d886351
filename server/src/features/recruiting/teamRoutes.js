import { MIN_SEARCH_LENGTH } from '@pinnie/rules/recruiting';
import { playerIdSchema } from '@pinnie/rules/teams';
import { id, line, record } from '@pinnie/rules/validation';
import { number, pageOf } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { teamReply, teamSummaryReply } from '../teams/replies.js';
import { acceptInvitation, dismissInvitation, invitePastRoster, invitePlayer } from './invitations.js';
import { acceptJoinRequest, dismissJoinRequest, requestToJoin } from './joinRequests.js';
import { listMyInvitations, listPastTeams, loadPendingPlayers, searchCandidates } from './queries.js';
import { candidateReply, freeAgentReply } from './replies.js';

// Each of these calls sends a push notification to another student.
const RECRUITING_LIMIT = { name: 'recruiting', max: 120, minutes: 60 };

export default [
  {
    method: 'GET',
    url: '/me/invitations',
    access: 'member',
    reply: pageOf(teamSummaryReply),
    run: listMyInvitations,
  },
  {
    method: 'GET',
    url: '/teams/:id/pending-players',
    access: 'member',
    reply: { invitations: [playerReply], requests: [freeAgentReply] },
    run: (ctx, { params }) => loadPendingPlayers(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/teams/:id/candidates',
    access: 'member',
    query: record({ q: line(60).min(MIN_SEARCH_LENGTH).required() }),
    reply: pageOf(candidateReply),
    run: (ctx, { params, query }) => searchCandidates(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/teams/:id/past-teams',
    access: 'member',
    reply: pageOf(teamSummaryReply),
    run: (ctx, { params }) => listPastTeams(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/teams/:id/invitations',
    access: 'member',
    limit: RECRUITING_LIMIT,
    body: playerIdSchema,
    run: (ctx, { params, body }) => invitePlayer(ctx, params.id, body.userId),
  },
  {
    method: 'POST',
    url: '/teams/:id/invitations/past-roster',
    access: 'member',
    limit: RECRUITING_LIMIT,
    body: record({ sourceTeamId: id().required() }),
    reply: { invitedCount: number },
    run: (ctx, { params, body }) => invitePastRoster(ctx, params.id, body.sourceTeamId),
  },
  {
    method: 'POST',
    url: '/teams/:id/invitations/accept',
    access: 'member',
    reply: teamReply,
    run: (ctx, { params }) => acceptInvitation(ctx, params.id),
  },
  {
    method: 'DELETE',
    url: '/teams/:id/invitations/:userId',
    access: 'member',
    run: (ctx, { params }) => dismissInvitation(ctx, params.id, params.userId),
  },
  {
    method: 'POST',
    url: '/teams/:id/join-requests',
    access: 'member',
    limit: RECRUITING_LIMIT,
    run: (ctx, { params }) => requestToJoin(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/teams/:id/join-requests/:userId/accept',
    access: 'member',
    run: (ctx, { params }) => acceptJoinRequest(ctx, params.id, params.userId),
  },
  {
    method: 'DELETE',
    url: '/teams/:id/join-requests/:userId',
    access: 'member',
    run: (ctx, { params }) => dismissJoinRequest(ctx, params.id, params.userId),
  },
];
