import { json } from '../../platform/reply.js';

export default [
  {
    method: 'GET',
    url: '/admin/counts',
    access: 'admin',
    reply: { counts: json },
    run: async ctx => ({ counts: Object.assign({}, ...(await ctx.announce('consoleCounts'))) }),
  },
];
