import { groupIntoSeasons } from '@pinnie/rules/reports';
import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';

/** The school's seasons, oldest first. A league starts at its first game, or without one when registration closes. */
export async function loadSeasons(ctx) {
  const leagues = await rowsOf(
    ctx.db,
    sql`
      select l.id, l.season, l.sport,
        coalesce((select min(starts_at) from games where league_id = l.id), l.reg_closes) as starts_at,
        (select true from games where league_id = l.id and status in ('final', 'forfeit') order by status limit 1) as has_results
      from leagues l where l.school_id = ${ctx.schoolId} and l.status <> 'draft'`,
  );
  return groupIntoSeasons(leagues);
}

/** A relation `l (id, season_index, sport, is_in_season, is_in_sport)`; the flags say which filters a league passes. */
export function buildLeagueRelation(seasons, { season, sport }) {
  const leagues = seasons.flatMap((group, seasonIndex) =>
    group.leagues.map(league => ({
      ...league,
      seasonIndex,
      isInSeason: !season || group.name === season,
      isInSport: !sport || league.sport === sport,
    })),
  );
  const getColumn = field => leagues.map(league => league[field]);
  return sql`unnest(
    ${getColumn('id')}::uuid[], ${getColumn('seasonIndex')}::int[], ${getColumn('sport')}::text[],
    ${getColumn('isInSeason')}::boolean[], ${getColumn('isInSport')}::boolean[]
  ) as l (id, season_index, sport, is_in_season, is_in_sport)`;
}

/** Aggregates the relation `facts` three ways. Each table ignores its own filter, so that its rows can be compared. */
const aggregateFacts = aggregates => sql`
  select 'totals' as table_name, '' as key, ${aggregates} from facts where is_in_season and is_in_sport
  union all select 'seasons', season_index::text, ${aggregates} from facts where is_in_sport group by season_index
  union all select 'sports', sport, ${aggregates} from facts where is_in_season group by sport`;

/** A deleted account's lines have no `user_id`: they count as participations, but not as participants. */
export const countParticipants = (ctx, leagues) =>
  rowsOf(
    ctx.db,
    sql`
      with facts as (
        select l.*, p.*, l.season_index > min(l.season_index) over (partition by p.user_id) as is_returning
        from ${leagues} cross join lateral (
          select user_id, count(*) as line_count from game_players
          where league_id = l.id and result is not null group by user_id
        ) p
      )
      ${aggregateFacts(sql`
        count(distinct user_id) as participant_count,
        count(distinct user_id) filter (where is_returning) as returning_count,
        coalesce(sum(line_count), 0) as participation_count`)}`,
  );

export const countTeamsAndGames = (ctx, leagues) =>
  rowsOf(
    ctx.db,
    sql`
      with facts as (
        select l.*, g.*, (select count(*) from teams where league_id = l.id) as team_count
        from ${leagues} cross join lateral (
          select count(*) as game_count, count(*) filter (where status = 'forfeit') as forfeit_count
          from games where league_id = l.id and status in ('final', 'forfeit')
        ) g
      )
      ${aggregateFacts(sql`
        coalesce(sum(team_count), 0) as team_count,
        coalesce(sum(game_count), 0) as game_count,
        coalesce(sum(forfeit_count), 0) as forfeit_count`)}`,
  );

/** `hours` counts final games only: a forfeit leaves its slot unused. */
export const countVenueUse = (ctx, leagues) =>
  rowsOf(
    ctx.db,
    sql`
      select min(g.venue) as name,
        count(*) filter (where g.status <> 'cancelled') as game_count,
        count(*) filter (where g.status = 'forfeit') as forfeit_count,
        count(*) filter (where g.status = 'cancelled') as cancelled_count,
        coalesce(round(extract(epoch from sum(g.ends_at - g.starts_at) filter (where g.status = 'final')) / 3600, 1), 0) as hours
      from ${leagues} join games g on g.league_id = l.id
      where l.is_in_season and l.is_in_sport and g.status in ('final', 'forfeit', 'cancelled')
      group by g.venue_key order by hours desc, name`,
  );
