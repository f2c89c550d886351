import { ALERT_KINDS, BODY_MAX, TITLE_MAX } from '@pinnie/rules/notices';
import truncate from 'lodash/truncate.js';
import { anyOf, insertMany } from '../../platform/database.js';
import { wordsFor } from '../../platform/language.js';

const clip = (text, length) => truncate(text, { length, omission: '…' });

export const insertNotice = (ctx, fields) =>
  ctx.db
    .insertInto('notices')
    .values({
      schoolId: ctx.schoolId,
      senderId: ctx.user?.id,
      isUrgent: Boolean(ALERT_KINDS[fields.kind].urgent),
      sentAt: ctx.now,
      queuedAt: ctx.now,
      ...fields,
    })
    .returningAll()
    .executeTakeFirst();

export async function queueDelivery(ctx, channels) {
  for (const channel of channels) await ctx.enqueue(`deliver_${channel}`, {}, { key: `deliver_${channel}` });
}

/**
 * Sends an automatic notice: one message to each person, in their inbox and by the channels of its `kind`.
 * `text(reader)` gives `{ title, body, link }`, where `link` is an app path and the reader has `id`, `t`, `date`,
 * `time` and `when`. If the text names a person, pass `aboutUserId`. Gives the notice, or null with nobody to tell.
 */
export async function notify(ctx, { kind, userIds, text, aboutUserId = null }) {
  const readers = await ctx.db
    .selectFrom('users')
    .select(['id', 'language', 'emailOptIn', 'mutedAlerts'])
    .where('id', '=', anyOf(userIds))
    .where('schoolId', '=', ctx.schoolId)
    .execute();
  if (!readers.length) return null;

  const channels = ALERT_KINDS[kind].email ? ['push', 'email'] : ['push'];
  const messages = readers.map(reader => {
    const { title, body, link = null } = text({ id: reader.id, ...wordsFor(reader.language, ctx.school.timezone) });
    const isMuted = reader.mutedAlerts.includes(kind);
    return {
      userId: reader.id,
      title: clip(title, TITLE_MAX),
      body: clip(body, BODY_MAX),
      link,
      readAt: isMuted ? ctx.now : null,
      pushState: isMuted ? null : 'waiting',
      emailState: !isMuted && reader.emailOptIn && channels.includes('email') ? 'waiting' : null,
    };
  });

  // The history shows one recipient's copy, preferably in the sender's language.
  const sampleIndex = readers.findIndex(reader => reader.language === ctx.language);
  const { title, body, link } = messages[sampleIndex] ?? messages[0];
  const notice = await insertNotice(ctx, {
    kind,
    title,
    body,
    link,
    channels,
    aboutUserId,
    recipientCount: readers.length,
    emailCount: messages.filter(message => message.emailState).length,
  });
  await insertMany(
    ctx.db,
    'inbox',
    messages.map(message => ({ ...message, schoolId: ctx.schoolId, noticeId: notice.id })),
  );
  await queueDelivery(ctx, channels);
  ctx.changedFor(userIds, 'inbox');
  ctx.changed('staff:notices');
  return notice;
}
