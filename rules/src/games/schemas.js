import * as yup from 'yup';
import {
  choice,
  emailAddress,
  flag,
  id,
  instant,
  line,
  listOf,
  mapOf,
  phrase,
  record,
  whole,
} from '../validation/index.js';
import { DAY_MS } from '../time/index.js';
import { GAME_STATUSES } from './status.js';

const MAX_STAT_LINES = 200;
export const MAX_SCORE = 999;

const createStatValueField = () => whole(0, MAX_SCORE);
const score = () => whole(0, MAX_SCORE).nullable();
const rating = () => whole(1, 5).nullable();

const statLineSchema = record({
  userId: id().required(),
  values: mapOf(createStatValueField(), 20),
  sportsmanship: rating(),
});

export const newGameSchema = record({
  divisionId: id().required(),
  homeTeamId: id().required(),
  awayTeamId: id()
    .required()
    .test('different', phrase('games.sameTeam'), (value, { parent }) => value !== parent.homeTeamId),
  startsAt: instant().required(),
  venue: line(80).nullable().default(''),
  isPlayoff: flag().default(false),
  isChampionship: flag().default(false),
});

export const gameChangeSchema = record({
  status: choice(GAME_STATUSES),
  homeScore: score(),
  awayScore: score(),
  forfeitedBy: choice(['home', 'away', 'both']).nullable(),
  homeRating: rating(),
  awayRating: rating(),
  stats: listOf(statLineSchema, MAX_STAT_LINES),
  startsAt: instant(),
  venue: line(80).nullable(),
  reason: line(120),
  version: whole(0, 2 ** 31 - 1),
  ageMs: whole(0, 3650 * DAY_MS),
  deviceId: line(64),
});

export const rescheduleSchema = newGameSchema.pick(['startsAt', 'venue']);
export const reasonSchema = gameChangeSchema.pick(['reason']);
export const forfeitSchema = record({ forfeitedBy: gameChangeSchema.fields.forfeitedBy.required() });

/** The schema of a final result. It depends on `isPlayoff`, because a playoff game cannot be tied. */
export const createResultSchema = ({ isPlayoff }) =>
  record({
    homeScore: score().required(),
    awayScore: score()
      .required()
      .test('decisive', phrase('games.playoffTie'), (value, { parent }) => !isPlayoff || value !== parent.homeScore),
    homeRating: rating(),
    awayRating: rating(),
  });

/** One team's typed score and stats. `rows[playerIndex][statIndex]` is null for a blank cell. */
export const teamStatsSchema = record({
  score: score().required(),
  rows: listOf(yup.array(createStatValueField().nullable()), MAX_STAT_LINES),
});

export const checkInSchema = record({
  checkIns: listOf(record({ userId: id().required(), checkedIn: flag().required() }), MAX_STAT_LINES)
    .min(1)
    .required(),
});

export const addedPlayerSchema = record({ teamId: id().required(), email: emailAddress().required() });
