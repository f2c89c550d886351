import { line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf, text } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { listActivity } from './activity.js';
import { loadComparison } from './comparison.js';
import { loadCard, searchCards } from './queries.js';
import { loadRecap } from './recap.js';
import { activityReply, cardReply, comparisonReply, gameLogReply, recapReply, sportStatsReply } from './replies.js';
import { listGameLog, loadSportStats } from './sportStats.js';

const season = line(30);
const sportFields = { sport: line(60).required(), season };

export default [
  {
    method: 'GET',
    url: '/cards',
    access: 'member',
    query: record({ q: line(60) }),
    reply: pageOf({ ...playerReply, email: text }),
    run: (ctx, { query }) => searchCards(ctx, query),
  },
  {
    method: 'GET',
    url: '/cards/:userId',
    access: 'member',
    reply: cardReply,
    run: (ctx, { params }) => loadCard(ctx, params.userId),
  },
  {
    method: 'GET',
    url: '/cards/:userId/stats',
    access: 'member',
    query: record(sportFields),
    reply: sportStatsReply,
    run: (ctx, { params, query }) => loadSportStats(ctx, params.userId, query),
  },
  {
    method: 'GET',
    url: '/cards/:userId/games',
    access: 'member',
    query: record({ ...sportFields, ...pageFields }),
    reply: pageOf(gameLogReply),
    run: (ctx, { params, query }) => listGameLog(ctx, params.userId, query),
  },
  {
    method: 'GET',
    url: '/cards/:userId/comparison',
    access: 'member',
    reply: comparisonReply,
    run: (ctx, { params }) => loadComparison(ctx, params.userId),
  },
  {
    method: 'GET',
    url: '/me/activity',
    access: 'member',
    query: record(pageFields),
    reply: pageOf(activityReply),
    run: (ctx, { query }) => listActivity(ctx, query),
  },
  {
    method: 'GET',
    url: '/me/recap',
    access: 'member',
    query: record({ season }),
    reply: recapReply,
    run: (ctx, { query }) => loadRecap(ctx, query),
  },
];
