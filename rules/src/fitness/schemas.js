import { flag, id, instant, line, phrase, record, whole } from '../validation/index.js';

export const MAX_WEEKS = 26;

const title = line(60).min(1, phrase('validation.required'));
const minutes = whole(5, 480);
const capacity = whole(1, 1000);
const venue = line(80).nullable();

/** When true, the write also applies to the later occurrences of a weekly class. */
const includeLater = flag().default(false);

export const newClassSchema = record({
  title: title.required(),
  startsAt: instant().required(),
  minutes: minutes.default(60),
  capacity: capacity.required(),
  venue: venue.default(''),
  weekCount: whole(1, MAX_WEEKS).default(1),
});

export const classChangeSchema = record({ title, startsAt: instant(), minutes, capacity, venue, includeLater });
export const cancelClassSchema = record({ reason: line(120).default(''), includeLater });
export const bookingSchema = record({ classId: id().required() });
