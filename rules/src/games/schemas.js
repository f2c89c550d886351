import { choice, flag, id, instant, line, listOf, mapOf, phrase, record, whole } from '../validation/index.js';
import { DAY_MS } from '../time/index.js';
import { GAME_STATUSES } from './status.js';

const score = () => whole(0, 999).nullable();
const rating = () => whole(1, 5).nullable();

const statLineSchema = record({ userId: id().required(), values: mapOf(whole(0, 999), 20), sportsmanship: rating() });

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
  stats: listOf(statLineSchema, 200),
  startsAt: instant(),
  venue: line(80).nullable(),
  reason: line(120),
  version: whole(0, 2 ** 31 - 1),
  ageMs: whole(0, 3650 * DAY_MS),
  deviceId: line(64),
});
