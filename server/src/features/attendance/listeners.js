import { sql } from 'kysely';

export default {
  /** Deletes a concession once its game is reopened or the forfeit is reassigned to the other team. */
  async gamesSettled(ctx, { games }) {
    const gameIds = games.filter(game => game.status !== 'final').map(game => game.id);
    if (!gameIds.length) return;
    await sql`
      delete from concessions c using games g
      where c.game_id = any(${gameIds}) and g.id = c.game_id
        and (g.status <> 'forfeit' or g.forfeited_by = case c.team_id when g.home_team_id then 'away' else 'home' end)
    `.execute(ctx.db);
  },

  async memberLeft(ctx, { team, userId }) {
    await sql`
      delete from attendance a using games g
      where a.user_id = ${userId} and a.team_id = ${team.id} and g.id = a.game_id and g.status = 'scheduled'
    `.execute(ctx.db);
  },
};
