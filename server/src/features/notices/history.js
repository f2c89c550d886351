import { sql } from 'kysely';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { logChange } from '../changeLog/logChange.js';
import { queueDelivery } from './notify.js';

// Each is written with literals, as the predicate of its partial index is.
export const HISTORY_FILTERS = {
  all: sql`(n.kind in ('announcement', 'cancellation', 'change') or n.status = 'failed')`,
  announcements: sql`n.kind = 'announcement'`,
  failed: sql`n.status = 'failed'`,
};

export const RECIPIENT_FILTERS = {
  failed: sql`(i.push_state = 'failed' or i.email_state = 'failed')`,
  unread: sql`i.read_at is null`,
};

const selectNotices = ctx =>
  ctx.db
    .selectFrom('notices as n')
    .leftJoin('users as sender', 'sender.id', 'n.senderId')
    .selectAll('n')
    .select('sender.displayName as senderName')
    .where('n.schoolId', '=', ctx.schoolId);

export const listNotices = (ctx, { filter, ...paging }) =>
  page(
    selectNotices(ctx).where(HISTORY_FILTERS[filter]),
    { limit: 20, ...paging },
    { by: ['n.sentAt', 'n.id'], direction: 'desc' },
  );

export const loadNotice = (ctx, id) => firstOr404(selectNotices(ctx).where('n.id', '=', id));

export async function listRecipients(ctx, id, { filter, ...paging }) {
  await loadNotice(ctx, id);
  const recipients = ctx.db
    .selectFrom('inbox as i')
    .innerJoin('users as u', 'u.id', 'i.userId')
    .select(['i.pushState', 'i.emailState', 'i.readAt', 'u.email', ...playerColumns('u')])
    .where('i.noticeId', '=', id)
    .where('u.schoolId', '=', ctx.schoolId)
    .where(RECIPIENT_FILTERS[filter]);
  return page(recipients, paging, { by: ['i.id'] });
}

/** Queues the failed sends of a notice again, and no others. */
export async function retryNotice(ctx, id) {
  const notice = await loadNotice(ctx, id);
  if (notice.status !== 'failed') throw againstRule('notices.nothingToRetry');

  const requeue = column => sql`replace(${sql.ref(column)}, 'failed', 'waiting')`;
  await ctx.db
    .updateTable('inbox as i')
    .set({ pushState: requeue('pushState'), emailState: requeue('emailState') })
    .where('i.noticeId', '=', id)
    .where(RECIPIENT_FILTERS.failed)
    .execute();
  const columns = { status: 'queued', queuedAt: ctx.now, failedCount: 0 };
  await ctx.db.updateTable('notices').set(columns).where('id', '=', id).execute();
  await queueDelivery(ctx, notice.channels);
  await logChange(ctx, 'notices.log.retried', { count: notice.failedCount }, { link: `/admin/notices/${id}` });
  ctx.changed('staff:notices', 'staff:counts');
  return { ...notice, ...columns };
}
