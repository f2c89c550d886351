import { choice, id, line, record, whole } from '../validation/index.js';

const LEADERBOARD_METRICS = ['fantasy', 'wins', 'games'];

/** A ranking lists this many leaders. The user's own rank is exact at any depth. */
export const MAX_LEADERS = 100;

const rankingFields = { season: line(100), cursor: whole(0, MAX_LEADERS), limit: whole(1, MAX_LEADERS) };

export const picksTableQuerySchema = record(rankingFields);

/** `stat` is the key of one of a sport's stats, and overrides `metric`. */
export const leaderboardQuerySchema = record({
  ...rankingFields,
  leagueId: id(),
  sport: line(100),
  metric: choice(LEADERBOARD_METRICS).default('fantasy'),
  stat: line(100),
});
