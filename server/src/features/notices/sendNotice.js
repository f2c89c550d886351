import { NOTICES_PER_HOUR } from '@pinnie/rules/notices';
import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { lock, rowsOf } from '../../platform/database.js';
import { tooOften } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { resolveAudience } from './audiences.js';
import { insertNotice, queueDelivery } from './notify.js';

/** How many mass notices the admin can still send, and when the oldest one leaves the one-hour window. */
export async function getQuota(ctx) {
  const recent = await ctx.db
    .selectFrom('notices')
    .select('sentAt')
    .where('senderId', '=', ctx.user.id)
    .where('audience', 'is not', null)
    .where('sentAt', '>', addMinutes(ctx.now, -60))
    .orderBy('sentAt')
    .execute();
  return {
    remainingCount: Math.max(0, NOTICES_PER_HOUR - recent.length),
    resetsAt: recent.length ? addMinutes(recent[0].sentAt, 60) : null,
  };
}

export async function countRecipients(ctx, audience) {
  const { condition } = await resolveAudience(ctx, audience);
  const [counts] = await rowsOf(
    ctx.db,
    sql`select count(*) as recipient_count, count(*) filter (where u.email_opt_in) as email_count from users u where ${condition}`,
  );
  return counts;
}

async function insertInboxRows(ctx, notice, condition) {
  const [counts] = await rowsOf(
    ctx.db,
    sql`
      with inserted as (
        insert into inbox (school_id, notice_id, user_id, push_state, email_state)
        select u.school_id, ${notice.id}, u.id,
          case when ${notice.channels.includes('push')} then 'waiting' end,
          case when ${notice.channels.includes('email')} and u.email_opt_in then 'waiting' end
        from users u where ${condition}
        returning email_state
      )
      select count(*) as recipient_count, count(email_state) as email_count from inserted`,
  );
  return counts;
}

/** Sends an admin's mass notice. */
export async function sendNotice(ctx, input) {
  const { title, body } = input;
  const channels = uniq(input.channels);
  await lock(ctx.db, `notices ${ctx.user.id}`);
  if ((await getQuota(ctx)).remainingCount === 0) throw tooOften('notices.hourlyLimit', { max: NOTICES_PER_HOUR });

  const { audience, condition, link } = await resolveAudience(ctx, input.audience);
  const notice = await insertNotice(ctx, {
    kind: 'announcement',
    audience: JSON.stringify(audience),
    title,
    body,
    link,
    channels,
  });
  const columns = { ...(await insertInboxRows(ctx, notice, condition)), status: channels.length ? 'queued' : 'sent' };
  await ctx.db.updateTable('notices').set(columns).where('id', '=', notice.id).execute();
  await queueDelivery(ctx, channels);
  await logChange(
    ctx,
    'notices.log.sent',
    { title, count: columns.recipientCount },
    { link: `/admin/notices/${notice.id}` },
  );
  // An open app reloads its inbox on a push, so it needs the topic only without one.
  ctx.changed('staff:notices', channels.includes('push') ? [] : 'inbox');
  return { ...notice, ...columns };
}
