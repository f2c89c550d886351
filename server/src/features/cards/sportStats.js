import { summarizeSport } from '@pinnie/rules/stats';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { notFound } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { findSport } from '../sports/queries.js';
import { loadHistograms } from '../stats/histograms.js';
import { loadCard } from './queries.js';

const RECENT_GAME_COUNT = 12;

const GAME_LOG_COLUMNS = sql.raw(`
  p.game_id, p.team_id, p.sport, l.season, p.starts_at, p.result, p.counted_values, p.points, p.fantasy, p.sportsmanship,
  g.status, g.is_playoff, opponent.name as opponent_name, opponent.color as opponent_color,
  case p.team_id when g.home_team_id then g.home_score else g.away_score end as team_score,
  case p.team_id when g.home_team_id then g.away_score else g.home_score end as opponent_score,
  exists (select from players_of_the_game v where v.game_id = p.game_id and v.user_id = p.user_id) as is_player_of_game`);

/** The games that counted for a user, as `p`, joined to the game `g` and the league `l`. */
export const selectGameLog = (ctx, userId) =>
  ctx.db
    .selectFrom('gamePlayers as p')
    .innerJoin('games as g', 'g.id', 'p.gameId')
    .innerJoin('leagues as l', 'l.id', 'g.leagueId')
    .leftJoin('teams as opponent', join =>
      join.on(sql`opponent.id = case p.team_id when g.home_team_id then g.away_team_id else g.home_team_id end`),
    )
    .select(GAME_LOG_COLUMNS)
    .where('p.userId', '=', userId)
    .where('p.schoolId', '=', ctx.schoolId)
    .where('p.result', 'is not', null);

/** A player's stats in one sport for a `season`, or for life without one, and their totals for each season. */
export async function loadSportStats(ctx, userId, { sport: sportKey, season }) {
  await loadCard(ctx, userId);
  const sport = await findSport(ctx, sportKey);
  if (!sport) throw notFound();
  const lifetimeLines = await selectGameLog(ctx, userId)
    .where('p.sport', '=', sportKey)
    .orderBy('p.startsAt')
    .execute();
  const filterBySeason = name => lifetimeLines.filter(line => line.season === name);
  const lines = season ? filterBySeason(season) : lifetimeLines;
  const seasonNames = uniq(lifetimeLines.map(line => line.season).reverse());
  return {
    ...summarizeSport(sport, lines, await loadHistograms(ctx, sportKey, season)),
    recentGames: lines.slice(-RECENT_GAME_COUNT),
    seasons: seasonNames.map(name => ({ season: name, ...summarizeSport(sport, filterBySeason(name)) })),
  };
}

export async function listGameLog(ctx, userId, { sport, season, ...paging }) {
  await loadCard(ctx, userId);
  const games = selectGameLog(ctx, userId)
    .where('p.sport', '=', sport)
    .$if(Boolean(season), query => query.where('l.season', '=', season));
  return page(games, paging, { by: ['p.startsAt', 'p.gameId'], direction: 'desc' });
}
