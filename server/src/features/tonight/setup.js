import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { IS_ELIGIBLE_TEAM, countRows } from './queries.js';

/** The league that is closest to a schedule. `eligibleTeamCount` is that of its fullest division. */
async function findLeadingLeague(ctx) {
  const [league] = await rowsOf(
    ctx.db,
    sql`
      select l.id, l.name, l.status, l.min_roster,
        coalesce((
          select count(*) from teams t where t.league_id = l.id and ${IS_ELIGIBLE_TEAM}
          group by t.division_id order by count(*) desc limit 1
        ), 0) as eligible_team_count
      from leagues l where l.school_id = ${ctx.schoolId} and l.status <> 'complete'
      order by eligible_team_count desc, l.status = 'draft', l.created_at limit 1`,
  );
  return league ?? null;
}

/** The school's progress toward its first published schedule, or null once it has a game. */
export async function loadSetupProgress(ctx) {
  const game = await ctx.db
    .selectFrom('games')
    .select('id')
    .where('schoolId', '=', ctx.schoolId)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  if (game) return null;
  return { venueCount: await countRows(ctx, 'venues', sql`true`), league: await findLeadingLeague(ctx) };
}
