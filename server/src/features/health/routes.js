import { sql } from 'kysely';
import { bool } from '../../platform/reply.js';

export default [
  {
    method: 'GET',
    url: '/health',
    access: 'public',
    reply: { ok: bool },
    run: ctx => ctx.db.selectNoFrom(sql`true`.as('ok')).executeTakeFirst(),
  },
];
