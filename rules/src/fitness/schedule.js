import range from 'lodash/range.js';
import { DAY_MS, MINUTE_MS, addDays, atLocal, clockOf, dayOf } from '../time/index.js';

export const getMinutes = ({ startsAt, endsAt }) => (new Date(endsAt) - new Date(startsAt)) / MINUTE_MS;

/** Booking, cancelling and waitlist promotion all stop at `startsAt`. */
export const hasStarted = ({ startsAt }, now) => new Date(startsAt) <= now;

/** Returns `weekCount` start times, one a week at the same wall-clock time in `zone`, beginning with `startsAt`. */
export function listWeeklyStarts(startsAt, weekCount, zone) {
  const [day, clock] = [dayOf(startsAt, zone), clockOf(startsAt, zone)];
  return [new Date(startsAt), ...range(1, weekCount).map(week => atLocal(addDays(day, 7 * week), clock, zone))];
}

/** Applies the move `from` → `to` to another occurrence: the same offset in days, at the wall-clock time of `to`. */
export function shiftStart(startsAt, { from, to }, zone) {
  const dayOffset = (Date.parse(dayOf(to, zone)) - Date.parse(dayOf(from, zone))) / DAY_MS;
  return atLocal(addDays(dayOf(startsAt, zone), dayOffset), clockOf(to, zone), zone);
}
