import { getCorrectTeamId } from '@pinnie/rules/picks';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { rowsOf } from '../../platform/database.js';

/**
 * Recomputes `is_correct` for every pick on `games`, and returns the ids of the users whose picks changed. A pick is
 * void if its team is no longer in the game, or if the start was later corrected to before the pick.
 */
export async function gradePicks(ctx, games) {
  const grade = sql`
    case when p.picked_at < g.starts_at and p.team_id in (g.home_team_id, g.away_team_id)
    then p.team_id = result.correct_team_id end`;
  const changedPicks = await rowsOf(
    ctx.db,
    sql`
      update picks p set is_correct = ${grade}
      from unnest(${games.map(game => game.id)}::uuid[], ${games.map(getCorrectTeamId)}::uuid[])
        as result (game_id, correct_team_id)
      join games g on g.id = result.game_id
      where p.game_id = result.game_id and p.is_correct is distinct from ${grade}
      returning p.user_id`,
  );
  return uniq(changedPicks.map(pick => pick.userId));
}
