import { leaderboardQuerySchema } from '@pinnie/rules/leaderboards';
import { text } from '../../platform/reply.js';
import { loadLeaderboard, loadLeaderboardFilters } from './queries.js';
import { rankingReply } from './rankings.js';

export default [
  {
    method: 'GET',
    url: '/leaderboards',
    access: 'member',
    query: leaderboardQuerySchema,
    reply: rankingReply,
    run: (ctx, { query }) => loadLeaderboard(ctx, query),
  },
  {
    method: 'GET',
    url: '/leaderboards/filters',
    access: 'member',
    query: leaderboardQuerySchema.pick(['season']),
    reply: { seasons: [{ name: text, sports: [text] }], leagues: [{ id: text, name: text, sport: text }] },
    run: (ctx, { query }) => loadLeaderboardFilters(ctx, query),
  },
];
