import { otherSide, resultFor } from '@pinnie/rules/games';
import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';

function addTeamResult(line) {
  const opponentSide = otherSide(line.side);
  const isFinal = line.status === 'final';
  return Object.assign(line, {
    teamResult: resultFor(line, line.side),
    opponentResult: resultFor(line, opponentSide),
    teamScore: isFinal ? line[`${line.side}Score`] : null,
    opponentScore: isFinal ? line[`${opponentSide}Score`] : null,
  });
}

async function loadLines(ctx, condition) {
  const rows = await rowsOf(
    ctx.db,
    sql`
      select p.user_id, p.game_id, p.team_id, p.league_id, p.sport, l.season, p.on_roster, p.was_captain, p.result,
        p.counted_values, p.points, p.fantasy, p.sportsmanship, g.status, g.home_score, g.away_score, g.forfeited_by,
        g.is_playoff, g.is_championship, least(g.ends_at, g.finished_at) as ended_at,
        case p.team_id when g.home_team_id then 'home' else 'away' end as side,
        local_start::date as local_day, extract(hour from local_start)::int as local_hour
      from game_players p
      join games g on g.id = p.game_id
      join leagues l on l.id = g.league_id
      cross join timezone(${ctx.school.timezone}, g.starts_at) local_start
      where ${condition} and p.school_id = ${ctx.schoolId} and g.status in ('final', 'forfeit')
        and (p.on_roster or p.result is not null)
      order by g.starts_at, g.id`,
  );
  return rows.map(addTeamResult);
}

/** The lines of these users, oldest first. `rules/src/awards/lines.js` describes a line. */
export const loadPlayerLines = (ctx, userIds) => loadLines(ctx, sql`p.user_id = any(${userIds})`);

/** The lines of these leagues, oldest first, without those of deleted accounts. */
export const loadLeagueLines = (ctx, leagueIds) =>
  loadLines(ctx, sql`g.league_id = any(${leagueIds}) and p.user_id is not null`);
