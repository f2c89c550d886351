import { formationOptionsSchema, formedTeamsSchema, freeAgentSchema } from '@pinnie/rules/recruiting';
import { record, whole } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, pageOf } from '../../platform/reply.js';
import { crestReply, teamSummaryReply } from '../teams/replies.js';
import {
  deleteListing,
  listFreeAgents,
  listRecruitingTeams,
  loadRecruitingSummary,
  saveListing,
} from './freeAgents.js';
import { formationReply, freeAgentReply, recruitingSummaryReply } from './replies.js';
import { createFormedTeams, previewTeamFormation } from './teamFormation.js';

export default [
  {
    method: 'GET',
    url: '/leagues/:id/recruiting',
    access: 'member',
    reply: recruitingSummaryReply,
    run: (ctx, { params }) => loadRecruitingSummary(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/leagues/:id/recruiting-teams',
    access: 'member',
    query: record(pageFields),
    reply: pageOf({ ...teamSummaryReply, hasRequested: bool, isInvited: bool }),
    run: (ctx, { params, query }) => listRecruitingTeams(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/leagues/:id/free-agents',
    access: 'member',
    query: record({ night: whole(0, 6), ...pageFields }),
    reply: pageOf(freeAgentReply),
    run: (ctx, { params, query }) => listFreeAgents(ctx, params.id, query),
  },
  {
    method: 'PUT',
    url: '/leagues/:id/free-agents/me',
    access: 'member',
    body: freeAgentSchema,
    run: (ctx, { params, body }) => saveListing(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/leagues/:id/free-agents/me',
    access: 'member',
    run: (ctx, { params }) => deleteListing(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues/:id/free-agent-teams/preview',
    access: 'admin',
    mode: 'plain',
    body: formationOptionsSchema,
    reply: formationReply,
    run: (ctx, { params, body }) => previewTeamFormation(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/leagues/:id/free-agent-teams',
    access: 'admin',
    body: formedTeamsSchema,
    status: 201,
    reply: pageOf(crestReply),
    run: (ctx, { params, body }) => createFormedTeams(ctx, params.id, body),
  },
];
