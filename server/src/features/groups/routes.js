import { text } from '../../platform/reply.js';

export default [
  {
    method: 'GET',
    url: '/groups',
    access: 'member',
    reply: { items: [{ id: text, name: text, kind: text, color: text }] },
    run: async ctx => ({
      items: await ctx.db
        .selectFrom('groups')
        .selectAll()
        .where('schoolId', '=', ctx.schoolId)
        .where('isArchived', '=', false)
        .orderBy('name')
        .execute(),
    }),
  },
];
