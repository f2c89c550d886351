import { sql } from 'kysely';
import { notAllowed } from '../../platform/errors.js';

/** A condition on `games as g`. Admins score any game. A scorekeeper scores their leagues' games, except their own. */
export function matchScorableGames(ctx) {
  if (ctx.isAdmin) return sql`true`;
  return sql`exists (
    select from scorekeepers k
    where k.user_id = ${ctx.user.id} and k.league_id = g.league_id
      and not exists (
        select from memberships
        where user_id = k.user_id and status = 'active' and team_id in (g.home_team_id, g.away_team_id)
      )
      and not exists (select from game_players where game_id = g.id and user_id = k.user_id)
  )`;
}

export async function mayScore(ctx, game) {
  if (ctx.isAdmin) return true;
  const scorableGame = await ctx.db
    .selectFrom('games as g')
    .select('g.id')
    .where('g.id', '=', game.id)
    .where(matchScorableGames(ctx))
    .executeTakeFirst();
  return Boolean(scorableGame);
}

export async function assertMayScore(ctx, game) {
  if (!(await mayScore(ctx, game))) throw notAllowed('games.notYourGame');
}
