import { hasStarted } from '@pinnie/rules/fitness';
import { anyOf } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';
import { loadClass, loadOwnBooking, lockClass, selectClassesForUpdate } from './queries.js';
import { promoteWaitlists } from './waitlist.js';

export async function createBooking(ctx, classId) {
  await lockClass(ctx, classId);
  // A separate statement, so that the counts include transactions that committed while this one waited for the lock.
  const fitnessClass = await loadClass(ctx, classId);
  if (fitnessClass.status === 'cancelled') throw againstRule('fitness.isCancelled');
  if (hasStarted(fitnessClass, ctx.now)) throw againstRule('fitness.hasStarted');
  if (fitnessClass.myBooking) throw againstRule(`fitness.duplicate.${fitnessClass.myBooking.state}`);

  const state = fitnessClass.bookedCount < fitnessClass.capacity ? 'booked' : 'waitlisted';
  const booking = await ctx.db
    .insertInto('bookings')
    .values({ schoolId: ctx.schoolId, classId, userId: ctx.user.id, state, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  ctx.changed('classes');
  return loadOwnBooking(ctx, booking.id);
}

export async function cancelBooking(ctx, bookingId) {
  const booking = await loadOwnBooking(ctx, bookingId);
  if (booking.state === 'cancelled') return booking;
  if (hasStarted(await lockClass(ctx, booking.classId), ctx.now)) throw againstRule('fitness.hasStarted');

  await ctx.db.updateTable('bookings').set({ state: 'cancelled' }).where('id', '=', bookingId).execute();
  await promoteWaitlists(ctx, [booking.classId]);
  ctx.changed('classes');
  return loadOwnBooking(ctx, bookingId);
}

/** Cancels the bookings of `userId` for every class that has not started, and promotes the waitlists. */
export async function cancelUpcomingBookings(ctx, userId) {
  const bookedClassIds = ctx.db
    .selectFrom('bookings')
    .select('classId')
    .where('userId', '=', userId)
    .where('state', '!=', 'cancelled');
  const classes = await selectClassesForUpdate(ctx)
    .where('c.id', 'in', bookedClassIds)
    .where('c.startsAt', '>', ctx.now)
    .execute();
  if (!classes.length) return;

  const classIds = classes.map(({ id }) => id);
  await ctx.db
    .updateTable('bookings')
    .set({ state: 'cancelled' })
    .where('userId', '=', userId)
    .where('classId', '=', anyOf(classIds))
    .execute();
  await promoteWaitlists(ctx, classIds);
  ctx.changed('classes');
}
