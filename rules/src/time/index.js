import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The calendar day, `YYYY-MM-DD`, on which an instant falls in a time zone. */
export const dayOf = (instant, zone) => moment.tz(instant, zone).format('YYYY-MM-DD');

/** The wall-clock time, `HH:mm`, of an instant in a time zone. */
export const clockOf = (instant, zone) => moment.tz(instant, zone).format('HH:mm');

/** Formats minutes after midnight as `HH:mm`. */
export const formatClock = minutes =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

/** The instant at which a zone's clocks show `clock` on `day`. */
export const atLocal = (day, clock, zone) => moment.tz(`${day}T${clock}`, zone).toDate();

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const addMinutes = (instant, count) => new Date(new Date(instant).getTime() + count * MINUTE_MS);

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = day => new Date(day).getUTCDay();

/** The Sunday that starts a day's week. */
export const weekStartOf = day => addDays(day, -weekdayOf(day));

/** A local day as `from <= instant < to`. It is 23 or 25 hours long when the clocks change. */
export const dayBounds = (day, zone) => ({
  from: atLocal(day, '00:00', zone),
  to: atLocal(addDays(day, 1), '00:00', zone),
});

export const isTimeZone = name => moment.tz.names().includes(name);
