import { sql } from 'kysely';
import { leagueRow } from '../leagues/queries.js';
import { loadRankingPage } from './rankings.js';

const MAX_SEASONS = 100;
const MAX_LEAGUES = 300;

/** Ranks players over the leagues that match every given filter. With no filter it is the all-time leaderboard. */
export async function loadLeaderboard(ctx, { leagueId, sport, season, metric, stat, ...paging }) {
  const value = stat ? sql`(t.totals -> ${stat}::text)::numeric` : sql.id('t', metric);
  const conditions = [
    sql`l.school_id = ${ctx.schoolId} and l.status <> 'draft'`,
    leagueId && sql`l.id = ${leagueId}`,
    sport && sql`l.sport = ${sport}`,
    season && sql`l.season = ${season}`,
  ];
  const scores = sql`
    select t.user_id, sum(${value}) as value, sum(t.games) as game_count
    from league_totals t join leagues l on l.id = t.league_id
    where ${sql.join(conditions.filter(Boolean), sql` and `)}
    group by t.user_id`;
  const key = ['players', leagueId, sport, season, metric, stat];
  const ranking = await loadRankingPage(ctx, { key, scores }, paging);
  // An unknown leagueId also gives an empty ranking, and must be a 404.
  if (leagueId && !ranking.playerCount) await leagueRow(ctx, leagueId);
  return ranking;
}

/** Lists the seasons that have results, newest first, and the leagues with results in `season` or else the newest. */
export async function loadLeaderboardFilters(ctx, query) {
  const playedLeagues = ctx.db
    .selectFrom('leagues as l')
    .where('l.schoolId', '=', ctx.schoolId)
    .where('l.status', '!=', 'draft')
    .where(sql`(select true from league_totals where league_id = l.id limit 1)`);
  const rows = await playedLeagues
    .select(['l.season', sql`array_agg(distinct l.sport)`.as('sports')])
    .groupBy('l.season')
    .orderBy(sql`max(l.reg_closes)`, 'desc')
    .limit(MAX_SEASONS)
    .execute();
  const leagues = await playedLeagues
    .select(['l.id', 'l.name', 'l.sport'])
    .where('l.season', '=', query.season ?? rows[0]?.season ?? '')
    .orderBy('l.name')
    .limit(MAX_LEAGUES)
    .execute();
  return { seasons: rows.map(({ season, sports }) => ({ name: season, sports })), leagues };
}
