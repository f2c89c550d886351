import { bool, number } from '../../platform/reply.js';
import { loadWeeklyStreaks } from './queries.js';

export default [
  {
    method: 'GET',
    url: '/me/streak',
    access: 'member',
    reply: { current: number, longest: number, isActiveThisWeek: bool },
    run: async ctx => (await loadWeeklyStreaks(ctx, [ctx.user.id])).get(ctx.user.id),
  },
];
