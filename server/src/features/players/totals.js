import { sql } from 'kysely';

/** Recomputes the all-sports totals of `userIds` from their lifetime stats. */
export async function refreshPlayerTotals(ctx, { userIds }) {
  if (userIds.length === 0) return;
  await sql`
    update enrollments e set (total_games, total_wins, total_points, total_sportsmanship) = (
      select coalesce(sum(games), 0), coalesce(sum(wins), 0), coalesce(sum(points), 0),
        coalesce(sum(sportsmanship_avg * rated_games) / nullif(sum(rated_games), 0), 0)
      from lifetime_stats where user_id = e.user_id and school_id = e.school_id
    )
    where e.school_id = ${ctx.schoolId} and e.user_id = any(${userIds})`.execute(ctx.db);
}
