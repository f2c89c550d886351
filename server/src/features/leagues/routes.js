import { LEAGUE_ACTIONS, PROGRAMS, leagueChangeSchema, leagueCopySchema, newLeagueSchema } from '@pinnie/rules/leagues';
import { choice, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf, text } from '../../platform/reply.js';
import { copyLeagues } from './copyLeagues.js';
import { createLeague } from './createLeague.js';
import { loadLeagueFilters } from './filters.js';
import { applyLeagueAction, previewClosing } from './leagueActions.js';
import { listLeagues, loadLeague } from './queries.js';
import { leagueDetailReply, leagueReply, weekReply } from './replies.js';
import { deleteLeague, updateLeague } from './updateLeague.js';
import { loadScheduleWeeks } from './weeks.js';

const filterSchema = record({
  status: line(60),
  sport: line(40),
  season: line(30),
  program: choice(PROGRAMS),
  q: line(60),
  ...pageFields,
});

export default [
  {
    method: 'GET',
    url: '/leagues',
    access: 'member',
    query: filterSchema,
    reply: pageOf(leagueReply),
    run: (ctx, { query }) => listLeagues(ctx, query),
  },
  {
    method: 'GET',
    url: '/leagues/filters',
    access: 'member',
    reply: { seasons: [text], sports: [text], programs: [text] },
    run: loadLeagueFilters,
  },
  {
    method: 'GET',
    url: '/leagues/:id',
    access: 'member',
    reply: leagueDetailReply,
    run: (ctx, { params }) => loadLeague(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/divisions/:id/weeks',
    access: 'member',
    reply: pageOf(weekReply),
    run: (ctx, { params }) => loadScheduleWeeks(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues',
    access: 'admin',
    body: newLeagueSchema,
    status: 201,
    reply: leagueDetailReply,
    run: (ctx, { body }) => createLeague(ctx, body),
  },
  {
    method: 'POST',
    url: '/leagues/copy',
    access: 'admin',
    body: leagueCopySchema,
    status: 201,
    reply: pageOf(leagueReply),
    run: (ctx, { body }) => copyLeagues(ctx, body),
  },
  {
    method: 'PATCH',
    url: '/leagues/:id',
    access: 'admin',
    body: leagueChangeSchema,
    reply: leagueDetailReply,
    run: (ctx, { params, body }) => updateLeague(ctx, params.id, body),
  },
  {
    method: 'GET',
    url: '/leagues/:id/closing',
    access: 'admin',
    reply: { unplayedGameCount: number },
    run: (ctx, { params }) => previewClosing(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues/:id/status',
    access: 'admin',
    body: record({ action: choice(LEAGUE_ACTIONS).required() }),
    reply: leagueDetailReply,
    run: (ctx, { params, body }) => applyLeagueAction(ctx, params.id, body.action),
  },
  { method: 'DELETE', url: '/leagues/:id', access: 'admin', run: (ctx, { params }) => deleteLeague(ctx, params.id) },
];
