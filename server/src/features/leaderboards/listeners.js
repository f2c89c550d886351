import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { anyOf } from '../../platform/database.js';
import { recordRankingChanges } from './rankings.js';

async function refreshLeagueTotals({ db, schoolId }, leagueIds, userIds) {
  const isAffected = sql`user_id = any(${userIds}) and league_id = ${anyOf(leagueIds)}`;
  await sql`
    with sums as (
      select league_id, user_id, count(*) as games, count(*) filter (where result = 'win') as wins,
        sum(points) as points, sum(fantasy::numeric) as fantasy, array_agg(counted_values) as stat_lines
      from game_players where ${isAffected} and result is not null
      group by league_id, user_id
    ), deleted as (
      delete from league_totals where ${isAffected} and (league_id, user_id) not in (select league_id, user_id from sums)
    )
    insert into league_totals (school_id, league_id, user_id, games, wins, points, fantasy, totals)
    select ${schoolId}, league_id, user_id, games, wins, points, fantasy, (
      select coalesce(jsonb_object_agg(key, total), '{}')
      from (select key, sum(value::numeric) as total from unnest(stat_lines) line, jsonb_each(line) group by key) stats
    )
    from sums
    on conflict (user_id, league_id) do update set (games, wins, points, fantasy, totals) =
      (excluded.games, excluded.wins, excluded.points, excluded.fantasy, excluded.totals)`.execute(db);
}

export default {
  async gamesSettled(ctx, { games, userIds }) {
    if (!userIds.length) return;
    await refreshLeagueTotals(ctx, uniq(games.map(game => game.leagueId)), userIds);
    await recordRankingChanges(ctx, userIds);
  },
};
