import { after, choice, clockTime, day, id, instant, line, listOf, phrase, record } from '../validation/index.js';
import { createEndTimeField } from '../venues/schemas.js';

export const CLOSURE_STATUSES = ['postponed', 'cancelled'];
export const REASON_MAX = 160;
export const MAKE_UPS_MAX = 500;
const VENUES_MAX = 100;

const createVenueListField = () => listOf(line(80), VENUES_MAX).nullable();

/** Without `venues` a closure covers every venue, and without `fromTime` and `toTime` the whole day. */
export const closureScopeSchema = record({
  date: day().required(),
  fromTime: clockTime().nullable(),
  toTime: createEndTimeField().nullable(),
  venues: createVenueListField(),
  status: choice(CLOSURE_STATUSES).required(),
});

export const closureSchema = closureScopeSchema.shape({ reason: line(REASON_MAX).required() });

/** Without `closureId`, every postponed game of the school gets a proposal. */
export const makeUpQuerySchema = record({
  closureId: id().nullable(),
  firstDate: day().nullable(),
  lastDate: after(day().nullable(), 'firstDate', { orSame: true }),
  venues: createVenueListField(),
});

const hasDistinctGames = slots =>
  !Array.isArray(slots) || new Set(slots.map(slot => slot?.gameId)).size === slots.length;

export const makeUpsSchema = record({
  games: listOf(
    record({ gameId: id().required(), startsAt: instant().required(), venue: line(80).defined() }),
    MAKE_UPS_MAX,
  )
    .min(1)
    .required()
    .test('distinct', phrase('closures.duplicateGame'), hasDistinctGames),
});
