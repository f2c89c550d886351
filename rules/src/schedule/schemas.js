import { DAY_MS } from '../time/index.js';
import {
  after,
  choice,
  clockTime,
  day,
  flag,
  id,
  instant,
  line,
  listOf,
  phrase,
  record,
  whole,
} from '../validation/index.js';
import { createEndTimeField } from '../venues/index.js';

export const DRAFT_LIMITS = { days: 366, divisions: 500, venues: 100, games: 10_000, slots: 100_000, undoSteps: 100 };

/** Applies to a division that has no nights or hours of its own. */
export const DEFAULT_PLAYING_TIMES = { weekdays: [0, 1, 2, 3, 4], fromTime: '18:00', toTime: '23:00' };

const createVenueListField = () => listOf(line(80), DRAFT_LIMITS.venues).min(1).required();
const createVersionField = () => whole(1, 2 ** 31 - 1).required();

export const draftSettingsSchema = record({
  divisionIds: listOf(id(), DRAFT_LIMITS.divisions).min(1).required(),
  firstDate: day().required(),
  lastDate: after(day().required(), 'firstDate', { orSame: true }).test(
    'span',
    phrase('schedule.tooLong'),
    (lastDate, { parent }) =>
      typeof parent.firstDate !== 'string' ||
      !(Date.parse(lastDate) - Date.parse(parent.firstDate) > DRAFT_LIMITS.days * DAY_MS),
  ),
  keepsLeagueDates: flag().default(false),
  venues: createVenueListField(),
  // Restricts a league to some of `venues`.
  leagueVenues: listOf(
    record({ leagueId: id().required(), venues: createVenueListField() }),
    DRAFT_LIMITS.divisions,
  ).default([]),
  weekdays: listOf(whole(0, 6), 7).min(1).default(DEFAULT_PLAYING_TIMES.weekdays),
  fromTime: clockTime().default(DEFAULT_PLAYING_TIMES.fromTime),
  toTime: createEndTimeField().default(DEFAULT_PLAYING_TIMES.toTime),
  meetings: whole(1, 2).default(1),
  gameCap: whole(1, 99).nullable().default(null),
  effort: choice(['default', 'thorough']).default('default'),
});

const gameChangeSchema = record({
  gameId: whole(1, 2 * DRAFT_LIMITS.games).required(),
  startsAt: instant().nullable(),
  venue: line(80),
  isPinned: flag(),
  swapsSides: flag(),
});

/** One undoable step on the draft at `version`: either `changes`, or an undo of the previous step. */
export const draftEditSchema = record({
  version: createVersionField(),
  isUndo: flag().default(false),
  changes: listOf(gameChangeSchema, 2).default([]),
});

export const publishSchema = record({ version: createVersionField() });
