import { NOTICES_PER_HOUR } from '@pinnie/rules/notices';
import { addMinutes } from '@pinnie/rules/time';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { lock } from '../../platform/database.js';
import { tooOften } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { divisionRow } from '../leagues/queries.js';
import { inAudience } from './audiences.js';
import { insertNotice, queueDelivery } from './notify.js';

export async function noticesLeft(ctx) {
  const recent = await ctx.db
    .selectFrom('notices')
    .select('id')
    .where('senderId', '=', ctx.user.id)
    .where('audience', 'is not', null)
    .where('sentAt', '>', addMinutes(ctx.now, -60))
    .execute();
  return Math.max(0, NOTICES_PER_HOUR - recent.length);
}

async function linkFor(ctx, { type, refId }) {
  if (type === 'division') return `/leagues/${(await divisionRow(ctx, refId)).leagueId}`;
  return type === 'league' ? `/leagues/${refId}` : null;
}

/** An admin's mass notice. */
export async function sendNotice(ctx, { audience, title, body, ...chosen }) {
  const channels = uniq(chosen.channels);
  await lock(ctx.db, `notices ${ctx.user.id}`);
  if (!(await noticesLeft(ctx))) throw tooOften('notices.hourlyLimit', { max: NOTICES_PER_HOUR });

  const isRecipient = await inAudience(ctx, audience);
  const link = await linkFor(ctx, audience);
  const notice = await insertNotice(ctx, {
    kind: 'announcement',
    audience: JSON.stringify(audience),
    title,
    body,
    link,
    channels,
  });
  const { numAffectedRows } = await sql`
    insert into inbox (school_id, notice_id, user_id, push_state, email_state)
    select u.school_id, ${notice.id}, u.id,
      case when ${channels.includes('push')} then 'waiting' end,
      case when ${channels.includes('email')} and u.email_opt_in then 'waiting' end
    from users u where ${isRecipient}`.execute(ctx.db);

  const outcome = { recipientCount: Number(numAffectedRows), status: channels.length ? 'queued' : 'sent' };
  await ctx.db.updateTable('notices').set(outcome).where('id', '=', notice.id).execute();
  await queueDelivery(ctx, channels);
  await logChange(ctx, 'notices.log.sent', { title, count: outcome.recipientCount }, { link: '/admin/notices' });
  // A push makes an open app read its inbox again. Without one, it has to be told.
  ctx.changed('staff:notices', channels.includes('push') ? [] : 'inbox');
  return { ...notice, ...outcome };
}
