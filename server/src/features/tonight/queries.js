import { DAY_MS } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { loadHeadcounts } from '../attendance/queries.js';
import { ROSTER_SIZE } from '../teams/queries.js';

// An address that always bounces would otherwise keep every notice in the count forever.
const FAILED_NOTICE_MAX_AGE_MS = 2 * DAY_MS;

/** A condition on `teams as t` in `leagues as l`: the team can be scheduled. */
export const IS_ELIGIBLE_TEAM = sql`t.withdrawn_at is null
  and ${ROSTER_SIZE} >= l.min_roster`;

export async function countRows(ctx, table, condition) {
  const [{ count }] = await rowsOf(
    ctx.db,
    sql`select count(*) from ${sql.table(table)} where school_id = ${ctx.schoolId} and ${condition}`,
  );
  return count;
}

/** The SQL form of `isScoreMissing`. Returns `{ count, oldestAt }`. */
export async function countMissingScores(ctx) {
  const [row] = await rowsOf(
    ctx.db,
    sql`
      select count(*), min(g.starts_at) as oldest_at from games g
      where g.school_id = ${ctx.schoolId} and g.status in ('scheduled', 'in_progress')
        and g.starts_at < ${ctx.now} and g.ends_at <= ${ctx.now}
        and g.home_team_id is not null and g.away_team_id is not null`,
  );
  return row;
}

export const countFailedNotices = ctx =>
  countRows(ctx, 'notices', sql`status = 'failed' and sent_at > ${new Date(ctx.now - FAILED_NOTICE_MAX_AGE_MS)}`);

export const countUndecidedEjections = ctx =>
  countRows(
    ctx,
    'ejections',
    sql`decided_at is null and school_id = (select u.school_id from users u where u.id = user_id)`,
  );

/** The headcounts of the teams that are short for one of `games` that has not started. */
export async function findShortTeams(ctx, games) {
  const upcoming = games.filter(game => game.status === 'scheduled' && game.startsAt > ctx.now);
  return (await loadHeadcounts(ctx, upcoming)).filter(headcount => headcount.isShort);
}
