import { isCalledOff } from '@pinnie/rules/games';
import { CompiledQuery } from 'kysely';
import { buildCrestSql } from '../games/queries.js';

const UPCOMING_LIMIT = 5;
const CALLED_OFF_LIMIT = 10;
const UNVOTED_LIMIT = 2;
const ISO_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

// JSON would otherwise carry the session's UTC offset, unlike every other time in the API.
const buildTimesSql = alias => `
  to_char(${alias}.starts_at at time zone 'UTC', '${ISO_FORMAT}') as "startsAt",
  to_char(${alias}.ends_at at time zone 'UTC', '${ISO_FORMAT}') as "endsAt"`;

// Constant SQL, since every app start runs it and compiling it would cost more than executing it.
// Parameters: $1 user id, $2 school id, $3 current time.
const PLAY_SQL = `
  with my_teams as (
    select m.team_id, (select status from leagues where id = m.league_id) as league_status
    from memberships m where m.user_id = $1 and m.school_id = $2 and m.status = 'active'
  ), my_games as (
    select g.*
    from my_teams, lateral (
      select * from games where home_team_id = team_id and starts_at > $3::timestamptz - interval '7 days'
      union all
      select * from games where away_team_id = team_id and starts_at > $3::timestamptz - interval '7 days'
    ) g
    where league_status <> 'draft'
  ), listed_games as (
    (
      select * from my_games
      where (status = 'scheduled' and ends_at > $3) or (status = 'in_progress' and ends_at > $3 - interval '3 hours')
      order by starts_at limit ${UPCOMING_LIMIT}
    ) union all (
      select * from my_games
      where (status = 'postponed' and ends_at > $3 - interval '3 days')
        or (status = 'cancelled' and ends_at > $3 - interval '3 hours')
        or (status = 'forfeit' and starts_at between $3 and $3 + interval '7 days')
      order by ends_at < $3, starts_at limit ${CALLED_OFF_LIMIT}
    ) union all (
      select * from my_games g
      where status = 'final'
        and (select closes_at from game_polls where game_id = g.id) > $3
        and (select result from game_players where game_id = g.id and user_id = $1) is not null
        and (select nominee_id from game_votes where game_id = g.id and voter_id = $1) is null
      order by starts_at limit ${UNVOTED_LIMIT}
    )
  )
  select (
    select coalesce(json_agg(team_id), '[]') from my_teams
    where league_status not in ('draft', 'complete') and (select withdrawn_at from teams where id = team_id) is null
  ) as team_ids, (
    select coalesce(json_agg(game order by "startsAt"), '[]') from (
      select g.id, g.league_id as "leagueId", g.division_id as "divisionId",
        (select name from leagues where id = g.league_id) as "leagueName",
        (select sport from leagues where id = g.league_id) as sport,
        g.home_team_id as "homeTeamId", g.away_team_id as "awayTeamId", ${buildTimesSql('g')},
        g.venue, g.status, g.status_reason as "statusReason", g.home_score as "homeScore", g.away_score as "awayScore",
        g.is_playoff as "isPlayoff", g.is_championship as "isChampionship", g.version,
        ${buildCrestSql('g.home_team_id')} as home, ${buildCrestSql('g.away_team_id')} as away
      from listed_games g
    ) game
  ) as games, (
    select coalesce(json_agg(class), '[]') from (
      select c.id, c.title, ${buildTimesSql('c')}, c.status_reason as "statusReason"
      from fitness_classes c
      where c.school_id = $2 and c.status = 'cancelled' and c.ends_at > $3
        and (select true from bookings where class_id = c.id and user_id = $1 and state <> 'cancelled')
      order by c.ends_at limit ${CALLED_OFF_LIMIT}
    ) class
  ) as cancelled_classes`;

/** Loads the user's current teams and the games that the Play tab shows, in one query. */
export async function loadPlay(ctx) {
  const { rows } = await ctx.db.executeQuery(CompiledQuery.raw(PLAY_SQL, [ctx.user.id, ctx.schoolId, ctx.now]));
  const [{ teamIds, games, cancelledClasses }] = rows;
  return {
    teamIds,
    cancelledClasses,
    calledOffGames: games.filter(game => isCalledOff(game) || game.status === 'forfeit'),
    upcomingGames: games.filter(game => game.status === 'scheduled' || game.status === 'in_progress'),
    unvotedGames: games.filter(game => game.status === 'final'),
  };
}
