import { otherSide, resultFor } from '@pinnie/rules/games';
import { sql } from 'kysely';
import { anyOf, rowsOf } from '../../platform/database.js';

function addTeamResult(line) {
  line.teamResult = resultFor(line, line.side);
  line.opponentResult = resultFor(line, otherSide(line.side));
  const scores = line.status === 'final' ? [line.homeScore, line.awayScore] : [null, null];
  [line.teamScore, line.opponentScore] = line.side === 'home' ? scores : scores.reverse();
  return line;
}

// The rows come back as one JSON value, which takes Node less CPU to parse than a result set of this width.
async function loadLines(ctx, condition) {
  const [{ lines }] = await rowsOf(
    ctx.db,
    sql`
      select coalesce(json_agg(line order by "startsAt", "gameId"), '[]') as lines from (
        select p.user_id "userId", p.game_id "gameId", p.team_id "teamId", p.league_id "leagueId", p.sport, l.season,
          p.on_roster "onRoster", p.was_captain "wasCaptain", p.result, p.counted_values "countedValues", p.points,
          p.fantasy, p.sportsmanship, g.status, g.home_score "homeScore", g.away_score "awayScore",
          g.forfeited_by "forfeitedBy", g.is_playoff "isPlayoff", g.is_championship "isChampionship",
          g.starts_at "startsAt", least(g.ends_at, g.finished_at) "endedAt",
          case p.team_id when g.home_team_id then 'home' else 'away' end side,
          local_start::date "localDay", date_part('hour', local_start) "localHour"
        from game_players p
        join games g on g.id = p.game_id
        join leagues l on l.id = g.league_id
        cross join timezone(${ctx.school.timezone}, g.starts_at) local_start
        where ${condition} and p.school_id = ${ctx.schoolId} and g.status in ('final', 'forfeit')
          and (p.on_roster or p.result is not null)
      ) line`,
  );
  return lines.map(addTeamResult);
}

/** The lines of these users, oldest first. `rules/src/awards/lines.js` describes a line. */
export const loadPlayerLines = (ctx, userIds) => loadLines(ctx, sql`p.user_id = ${anyOf(userIds)}`);

/** The lines of these leagues, oldest first, without those of deleted accounts. */
export const loadLeagueLines = (ctx, leagueIds) =>
  loadLines(ctx, sql`g.league_id = any(${leagueIds}) and p.user_id is not null`);
