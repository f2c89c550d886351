import { picksTableQuerySchema } from '@pinnie/rules/leaderboards';
import { pickSchema } from '@pinnie/rules/picks';
import { id, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf, text } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { rankingReply } from '../leaderboards/rankings.js';
import { listOpenGames, listPickedGames, loadPickSummary, loadPicksTable } from './queries.js';
import { savePick } from './savePick.js';

const summaryReply = { homeCount: number, awayCount: number, myTeamId: text, isCorrect: bool };
const gamesReply = pageOf({ ...gameReply, picks: summaryReply });

export default [
  {
    method: 'GET',
    url: '/games/:id/picks',
    access: 'member',
    reply: summaryReply,
    run: (ctx, { params }) => loadPickSummary(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/games/:id/pick',
    access: 'member',
    body: pickSchema,
    reply: summaryReply,
    run: (ctx, { params, body }) => savePick(ctx, params.id, body),
  },
  {
    method: 'GET',
    url: '/picks/games',
    access: 'member',
    query: record({ leagueId: id(), divisionId: id(), ...pageFields }),
    reply: gamesReply,
    run: (ctx, { query }) => listOpenGames(ctx, query),
  },
  {
    method: 'GET',
    url: '/me/picks',
    access: 'member',
    query: record(pageFields),
    reply: gamesReply,
    run: (ctx, { query }) => listPickedGames(ctx, query),
  },
  {
    method: 'GET',
    url: '/picks/table',
    access: 'member',
    query: picksTableQuerySchema,
    reply: rankingReply,
    run: (ctx, { query }) => loadPicksTable(ctx, query),
  },
];
