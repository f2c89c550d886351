import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';

/** Admins score any game. A scorekeeper scores those of their leagues, except their own team's. */
export async function mayScore(ctx, game) {
  if (ctx.isAdmin) return true;
  const grants = await rowsOf(
    ctx.db,
    sql`
      select 1 from scorekeepers k
      where k.user_id = ${ctx.user.id} and k.league_id = ${game.leagueId}
        and not exists (
          select from memberships
          where user_id = k.user_id and status = 'active' and team_id in (${game.homeTeamId}, ${game.awayTeamId})
        )
        and not exists (select from game_players where game_id = ${game.id} and user_id = k.user_id)`,
  );
  return grants.length > 0;
}
