import { newLeagueSchema } from '@pinnie/rules/leagues';
import { line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf } from '../../platform/reply.js';
import { createLeague } from './createLeague.js';
import { listLeagues, loadLeague } from './queries.js';
import { leagueReply } from './replies.js';

export default [
  {
    method: 'GET',
    url: '/leagues',
    access: 'member',
    query: record({ status: line(60), ...pageFields }),
    reply: pageOf(leagueReply),
    run: (ctx, { query }) => listLeagues(ctx, query),
  },
  {
    method: 'GET',
    url: '/leagues/:id',
    access: 'member',
    reply: leagueReply,
    run: (ctx, { params }) => loadLeague(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues',
    access: 'admin',
    body: newLeagueSchema,
    status: 201,
    reply: leagueReply,
    run: (ctx, { body }) => createLeague(ctx, body),
  },
];
