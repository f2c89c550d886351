import { seenAwardsSchema } from '@pinnie/rules/awards';
import { id, line, record, whole } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf, text } from '../../platform/reply.js';
import { loadCard } from '../cards/queries.js';
import { listUnseenAwards, loadNearestAchievement, loadPlayerAwards, markAwardsSeen } from './playerAwards.js';
import { awardReply, leagueTrophiesReply, playerAchievementReply, playerAwardsReply, trophyReply } from './replies.js';
import staffRoutes from './staffRoutes.js';
import { listTrophies, loadLeagueTrophies, loadTrophyFilters } from './trophies.js';

export const constraints = { achievements_title_once: 'awards.titleTaken' };

export default [
  {
    method: 'GET',
    url: '/me/awards',
    access: 'member',
    reply: playerAwardsReply,
    run: ctx => loadPlayerAwards(ctx, ctx.user.id),
  },
  {
    method: 'GET',
    url: '/me/awards/nearest',
    access: 'member',
    reply: { achievement: playerAchievementReply },
    run: loadNearestAchievement,
  },
  { method: 'GET', url: '/me/awards/unseen', access: 'member', reply: pageOf(awardReply), run: listUnseenAwards },
  {
    method: 'POST',
    url: '/me/awards/seen',
    access: 'member',
    body: seenAwardsSchema,
    run: (ctx, { body }) => markAwardsSeen(ctx, body),
  },
  {
    method: 'GET',
    url: '/cards/:userId/awards',
    access: 'member',
    reply: playerAwardsReply,
    run: async (ctx, { params }) => loadPlayerAwards(ctx, (await loadCard(ctx, params.userId)).userId),
  },
  {
    method: 'GET',
    url: '/trophies',
    access: 'member',
    query: record({ year: whole(1900, 2100), sport: line(60), teamId: id(), groupId: id(), ...pageFields }),
    reply: pageOf(trophyReply),
    run: (ctx, { query }) => listTrophies(ctx, query),
  },
  {
    method: 'GET',
    url: '/trophies/filters',
    access: 'member',
    reply: { years: [number], sports: [text] },
    run: loadTrophyFilters,
  },
  {
    method: 'GET',
    url: '/trophies/:leagueId',
    access: 'member',
    reply: leagueTrophiesReply,
    run: (ctx, { params }) => loadLeagueTrophies(ctx, params.leagueId),
  },
  ...staffRoutes,
];
