import { MAX_UPCOMING_EVENTS, MEMBER_STATES } from '@pinnie/rules/clubs';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { formatSession } from '../fitness/notices.js';
import { slotColumns } from '../games/slots.js';
import { notify } from '../notices/notify.js';
import { logClubChange } from './clubs.js';
import { publishClubChange } from './notices.js';
import { assertCanManage, listUpcomingEvents, listUserIds, lockClub } from './queries.js';

const NOTICE_KINDS = { eventPosted: 'club', eventMoved: 'club', eventCancelled: 'cancellation' };

async function notifyMembers(ctx, club, event, messageKey) {
  const userIds = await listUserIds(ctx, club.id, MEMBER_STATES);
  await notify(ctx, {
    kind: NOTICE_KINDS[messageKey],
    userIds: userIds.filter(userId => userId !== ctx.user.id),
    text: reader => ({
      title: reader.t(`clubs.notice.${messageKey}`, { club: club.name }),
      body: formatSession(event, reader),
      link: `/clubs/${club.id}`,
    }),
  });
}

function toEventColumns(ctx, { title, startsAt, minutes, venue }) {
  const slot = slotColumns(startsAt, minutes, venue);
  if (slot.endsAt <= ctx.now) throw againstRule('clubs.eventInPast', { field: 'startsAt' });
  return { title, ...slot };
}

async function lockEditableEvent(ctx, eventId) {
  const eventQuery = ctx.db
    .selectFrom('clubEvents')
    .selectAll()
    .where(eb => eb.and({ schoolId: ctx.schoolId, id: eventId }));
  const club = await lockClub(ctx, (await firstOr404(eventQuery)).clubId);
  assertCanManage(club);
  // Read again under the club's lock.
  const event = await firstOr404(eventQuery);
  if (event.status === 'cancelled' || event.endsAt <= ctx.now) throw againstRule('clubs.eventClosed');
  return { club, event };
}

const saveEvent = (ctx, event, columns) =>
  ctx.db
    .updateTable('clubEvents')
    .set({ ...columns, version: event.version + 1 })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function createEvent(ctx, clubId, fields) {
  const club = await lockClub(ctx, clubId);
  assertCanManage(club);
  if ((await listUpcomingEvents(ctx, clubId)).length >= MAX_UPCOMING_EVENTS)
    throw againstRule('clubs.tooManyEvents', { max: MAX_UPCOMING_EVENTS });
  const event = await ctx.db
    .insertInto('clubEvents')
    .values({ schoolId: ctx.schoolId, clubId, ...toEventColumns(ctx, fields) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyMembers(ctx, club, event, 'eventPosted');
  await logClubChange(ctx, 'eventPosted', club, { title: event.title });
  publishClubChange(ctx, clubId);
  return event;
}

export async function updateEvent(ctx, eventId, fields) {
  const { club, event } = await lockEditableEvent(ctx, eventId);
  const updated = await saveEvent(ctx, event, toEventColumns(ctx, fields));
  if (+updated.startsAt !== +event.startsAt || updated.venueKey !== event.venueKey)
    await notifyMembers(ctx, club, updated, 'eventMoved');
  await logClubChange(ctx, 'eventUpdated', club, { title: updated.title });
  publishClubChange(ctx, club.id);
  return updated;
}

export async function cancelEvent(ctx, eventId) {
  const { club, event } = await lockEditableEvent(ctx, eventId);
  const cancelled = await saveEvent(ctx, event, { status: 'cancelled' });
  await notifyMembers(ctx, club, cancelled, 'eventCancelled');
  await logClubChange(ctx, 'eventCancelled', club, { title: event.title });
  publishClubChange(ctx, club.id);
  return cancelled;
}
