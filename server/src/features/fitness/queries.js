import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';

/** The 1-based waitlist position of booking `b`, or null unless it is waitlisted. */
const WAITLIST_POSITION = sql`(case when b.state = 'waitlisted' then (
  select count(*) from bookings earlier
  where earlier.class_id = b.class_id and earlier.state = 'waitlisted' and earlier.position <= b.position
) end)`;

const countBookings = state => sql`(select count(*) from bookings where class_id = c.id and state = ${sql.lit(state)})`;

/** Selects the school's class rows as `c`. */
const selectClassRows = ctx =>
  ctx.db.selectFrom('fitnessClasses as c').selectAll('c').where('c.schoolId', '=', ctx.schoolId);

/** Selects the school's classes as `c`, with the fields of `classReply`. */
export const selectClasses = ctx =>
  selectClassRows(ctx).select([
    countBookings('booked').as('bookedCount'),
    countBookings('waitlisted').as('waitlistCount'),
    sql`(
      select json_build_object('id', b.id, 'state', b.state, 'waitlistPosition', ${WAITLIST_POSITION})
      from bookings b where b.class_id = c.id and b.user_id = ${ctx.user.id} and b.state <> 'cancelled'
    )`.as('myBooking'),
  ]);

/** Selects class rows for update. Every write to a class or its bookings takes this lock first, in this order. */
export const selectClassesForUpdate = ctx =>
  selectClassRows(ctx).orderBy('c.startsAt').orderBy('c.id').forNoKeyUpdate();

export const lockClass = (ctx, classId) => firstOr404(selectClassesForUpdate(ctx).where('c.id', '=', classId));
export const loadClass = (ctx, classId) => firstOr404(selectClasses(ctx).where('c.id', '=', classId));

/** Lists classes in start order, beginning with the local day `from` or, when that is absent, with `ctx.now`. */
export function listClasses(ctx, { from, ...paging }) {
  const start = from ? dayBounds(from, ctx.school.timezone).from : ctx.now;
  return page(selectClasses(ctx).where('c.startsAt', '>=', start), paging, { by: ['c.startsAt', 'c.id'] });
}

const selectOwnBookings = ctx =>
  ctx.db
    .selectFrom('bookings as b')
    .innerJoin('fitnessClasses as c', 'c.id', 'b.classId')
    .selectAll('b')
    .select(['c.title', 'c.startsAt', 'c.endsAt', 'c.venue', 'c.status as classStatus'])
    .select(WAITLIST_POSITION.as('waitlistPosition'))
    .where('b.schoolId', '=', ctx.schoolId)
    .where('b.userId', '=', ctx.user.id);

export const loadOwnBooking = (ctx, bookingId) => firstOr404(selectOwnBookings(ctx).where('b.id', '=', bookingId));

/** Lists the caller's active bookings: latest class first, or soonest first when `upcoming` is set. */
export function listOwnBookings(ctx, { upcoming, ...paging }) {
  const bookings = selectOwnBookings(ctx)
    .where('b.state', '!=', 'cancelled')
    .$if(Boolean(upcoming), query => query.where('c.endsAt', '>', ctx.now));
  return page(bookings, paging, { by: ['c.startsAt', 'b.id'], direction: upcoming ? 'asc' : 'desc' });
}

export async function listClassBookings(ctx, classId, paging) {
  await firstOr404(selectClassRows(ctx).where('c.id', '=', classId));
  const bookings = ctx.db
    .selectFrom('bookings as b')
    .innerJoin('users as u', 'u.id', 'b.userId')
    .select(['b.id', 'b.state', ...playerColumns('u'), WAITLIST_POSITION.as('waitlistPosition')])
    .where('b.classId', '=', classId)
    .where('b.state', '!=', 'cancelled');
  return page(bookings, paging, { by: ['b.state', 'b.position'] });
}
