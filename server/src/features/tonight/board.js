import { computeRate } from '@pinnie/rules/reports';
import { dayBounds, dayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';
import { rowsOf } from '../../platform/database.js';
import { selectClosures } from '../closures/queries.js';
import { selectGames } from '../games/queries.js';
import { loadSeasons } from '../reports/queries.js';
import { countMissingScores, findShortTeams } from './queries.js';

const MAX_GAMES = 500;

const loadGames = (ctx, { from, to }) =>
  selectGames(ctx)
    .select('g.venueKey')
    .where('g.startsAt', '>=', from)
    .where('g.startsAt', '<', to)
    .orderBy('g.startsAt')
    .limit(MAX_GAMES)
    .execute();

/** The classes that share a venue with one of `games`, and so occupy a cell of the board. */
const loadClasses = (ctx, { from, to }, games) =>
  rowsOf(
    ctx.db,
    sql`
      select id, title, starts_at, ends_at, venue, status from fitness_classes
      where school_id = ${ctx.schoolId} and starts_at >= ${from} and starts_at < ${to}
        and venue_key = any(${games.map(game => game.venueKey)})`,
  );

/** Distinct players, in the games that have started or have a check-in. */
async function countCheckIns(ctx, games) {
  const [counts] = await rowsOf(
    ctx.db,
    sql`
      with started as (
        select id, home_team_id, away_team_id from games g
        where id = any(${games.map(game => game.id)})
          and (status in ('in_progress', 'final') or exists (select from game_players where game_id = g.id and checked_in))
      ), checked_in as (
        select distinct user_id from game_players where game_id = any(array(select id from started)) and checked_in
      ), rostered as (
        select user_id from memberships
        where team_id = any(array(select unnest(array[home_team_id, away_team_id]) from started)) and status = 'active'
        union select user_id from checked_in
      )
      select (select count(user_id) from checked_in) as checked_in_count, (select count(user_id) from rostered) as roster_count`,
  );
  return counts;
}

/** The forfeit rates of the latest two seasons that have a result, newest first. */
async function loadForfeitRates(ctx) {
  const seasons = (await loadSeasons(ctx))
    .filter(season => season.leagues.some(league => league.hasResults))
    .slice(-2)
    .reverse();
  const counts = await rowsOf(
    ctx.db,
    sql`
      select league_id, count(*) as game_count, count(*) filter (where status = 'forfeit') as forfeit_count from games
      where league_id = any(${seasons.flatMap(season => season.leagues.map(league => league.id))})
        and status in ('final', 'forfeit')
      group by league_id`,
  );
  return seasons.map(({ name, leagues }) => {
    const rows = counts.filter(row => leagues.some(league => league.id === row.leagueId));
    return { season: name, rate: computeRate(sumBy(rows, 'forfeitCount'), sumBy(rows, 'gameCount')) };
  });
}

export async function loadBoard(ctx, date = dayOf(ctx.now, ctx.school.timezone)) {
  const range = dayBounds(date, ctx.school.timezone);
  const games = await loadGames(ctx, range);
  const [classes, closures, shortTeams, checkIns, missingScores, forfeitRates] = await Promise.all([
    loadClasses(ctx, range, games),
    selectClosures(ctx).where('date', '=', date).where('undoneAt', 'is', null).orderBy('position').execute(),
    findShortTeams(ctx, games),
    countCheckIns(ctx, games),
    countMissingScores(ctx),
    loadForfeitRates(ctx),
  ]);
  const shortGameIds = new Set(shortTeams.map(team => team.gameId));
  return {
    date,
    games: games.map(game => ({ ...game, isShort: shortGameIds.has(game.id) })),
    classes,
    closures,
    checkIns,
    missingScores,
    forfeitRates,
  };
}
