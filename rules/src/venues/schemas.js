import { venueKey } from '../games/index.js';
import { after, clockTime, day, line, listOf, phrase, record, whole } from '../validation/index.js';

export const MAX_BLOCKED_TIMES = 50;

/** A `toTime` field that must follow its sibling `fromTime`. 00:00 is the end of the day. */
export const createEndTimeField = () =>
  clockTime().test(
    'after',
    phrase('validation.after'),
    (toTime, { parent }) =>
      !toTime || toTime === '00:00' || typeof parent.fromTime !== 'string' || toTime > parent.fromTime,
  );

const hoursSchema = record({
  weekdays: listOf(whole(0, 6), 7).min(1).required(),
  fromTime: clockTime().required(),
  toTime: createEndTimeField().required(),
});

const closedDatesSchema = record({
  firstDate: day().required(),
  lastDate: after(day().nullable().default(null), 'firstDate', { orSame: true }),
  reason: line(60).default(''),
});

export const venueSchema = record({
  name: line(80)
    .required()
    .test('announced', phrase('venues.needsName'), name => !name || venueKey(name) !== null),
  hours: listOf(hoursSchema, 14).default([]),
  closedDates: listOf(closedDatesSchema, 100).default([]),
});

/** A weekly time (`weekday`) or a single `date`. Without times it covers the whole day. */
export const blockedTimeSchema = record({
  weekday: whole(0, 6).nullable().default(null),
  date: day()
    .nullable()
    .default(null)
    .test('exclusive', phrase('venues.needsDay'), (date, { parent }) => (date == null) !== (parent.weekday == null)),
  fromTime: clockTime().nullable().default(null),
  toTime: createEndTimeField().nullable().default(null),
});

export const blockedTimesSchema = record({ items: listOf(blockedTimeSchema, MAX_BLOCKED_TIMES).required() });
