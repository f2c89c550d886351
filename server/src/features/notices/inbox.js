import { sql } from 'kysely';
import { page } from '../../platform/paging.js';

const isOwnMessage = ctx => eb => eb.and({ 'i.userId': ctx.user.id, 'i.schoolId': ctx.schoolId });

const COLUMNS = sql`
  n.id, n.kind, n.sent_at, i.read_at, coalesce(i.title, n.title) as title, coalesce(i.body, n.body) as body,
  case when i.title is null then n.link else i.link end as link`;

export function listInbox(ctx, paging) {
  const messages = ctx.db
    .selectFrom('inbox as i')
    .innerJoin('notices as n', 'n.id', 'i.noticeId')
    .select(COLUMNS)
    .where(isOwnMessage(ctx));
  return page(messages, { limit: 20, ...paging }, { by: ['i.id'], direction: 'desc' });
}

export const countUnread = ctx =>
  ctx.db
    .selectFrom('inbox as i')
    .select(sql`count(*)`.as('count'))
    .where(isOwnMessage(ctx))
    .where('i.readAt', 'is', null)
    .executeTakeFirst();

/** Marks the notice `id` as read, or every notice without `id`, and raises each one's `readCount`. */
export async function markRead(ctx, { id }) {
  const rows = await ctx.db
    .updateTable('inbox as i')
    .set({ readAt: ctx.now })
    .where(isOwnMessage(ctx))
    .where('i.readAt', 'is', null)
    .$if(Boolean(id), query => query.where('i.noticeId', '=', id))
    .returning('i.noticeId')
    .execute();
  if (!rows.length) return;

  // Locking in id order prevents a deadlock between two readers of the same notices.
  await sql`
    update notices set read_count = read_count + 1
    where id in (select id from notices where id = any(${rows.map(row => row.noticeId)}) order by id for no key update)
  `.execute(ctx.db);
  ctx.changedFor([ctx.user.id], 'inbox');
}
