import { sql } from 'kysely';
import { page } from '../../platform/paging.js';

const mine = ctx => eb => eb.and({ 'i.userId': ctx.user.id, 'i.schoolId': ctx.schoolId });

const COLUMNS = sql`
  n.id, n.kind, n.sent_at, i.read_at, coalesce(i.title, n.title) as title, coalesce(i.body, n.body) as body,
  case when i.title is null then n.link else i.link end as link`;

export function listInbox(ctx, paging) {
  const messages = ctx.db
    .selectFrom('inbox as i')
    .innerJoin('notices as n', 'n.id', 'i.noticeId')
    .select(COLUMNS)
    .where(mine(ctx));
  return page(messages, { limit: 20, ...paging }, { by: ['i.id'], direction: 'desc' });
}

export const countUnread = ctx =>
  ctx.db
    .selectFrom('inbox as i')
    .select(sql`count(*)`.as('count'))
    .where(mine(ctx))
    .where('i.readAt', 'is', null)
    .executeTakeFirst();

/** Marks one notice as read, or all of them. */
export async function markRead(ctx, { id }) {
  await ctx.db
    .updateTable('inbox as i')
    .set({ readAt: ctx.now })
    .where(mine(ctx))
    .where('i.readAt', 'is', null)
    .$if(Boolean(id), query => query.where('i.noticeId', '=', id))
    .execute();
  ctx.changedFor([ctx.user.id], 'inbox');
}
