import ical, { ICalEventStatus } from 'ical-generator';
import { firstOr404 } from '../../platform/errors.js';
import { perform } from '../../platform/transaction.js';
import { loadUser } from '../accounts/queries.js';
import { listEvents } from './events.js';

const REFRESH_SECONDS = 3600;
const CANCELLED_STATUSES = ['cancelled', 'postponed', 'forfeit'];

function toCalendarEvent(ctx, event) {
  const isCancelled = CANCELLED_STATUSES.includes(event.status);
  return {
    id: event.id,
    sequence: event.version,
    stamp: ctx.now,
    start: event.startsAt,
    end: event.endsAt,
    // The status is repeated in the summary for calendar apps that do not display STATUS.
    summary: isCancelled ? ctx.t(`calendar.titles.${event.status}`, { title: event.title }) : event.title,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    description: event.description || null,
    location: event.venue || null,
    url: ctx.parts.settings.publicUrl + event.path,
  };
}

async function renderCalendar(ctx) {
  const calendar = ical({
    name: 'Pinnie',
    prodId: { company: 'Pinnie', product: 'Pinnie', language: ctx.language },
    ttl: REFRESH_SECONDS,
    events: (await listEvents(ctx)).map(event => toCalendarEvent(ctx, event)),
  });
  return { name: 'pinnie.ics', type: 'text/calendar; charset=utf-8', content: calendar.toString() };
}

/** Renders the feed as its owner. Calendar apps have no session, so `token` is the only credential. */
export async function renderFeed(ctx, token) {
  const { userId } = await firstOr404(ctx.db.selectFrom('calendarFeeds').select('userId').where('token', '=', token));
  const user = await loadUser(ctx.db, userId);
  return perform(ctx.parts, { user, school: user.school, language: user.language }, renderCalendar);
}
