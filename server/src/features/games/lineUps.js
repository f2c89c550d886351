import { sideOf } from '@pinnie/rules/games';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf, insertMany } from '../../platform/database.js';
import { suspendedAmong } from '../players/suspended.js';
import { activeMembers } from '../teams/queries.js';
import { teamIdsOf } from './queries.js';

/** Stores both rosters as they are now, and lines up the whole roster of a side on which nobody was checked in. */
export async function storeLineUps(ctx, games) {
  if (!games.length) return;
  const members = await activeMembers(ctx, teamIdsOf(games));
  const suspended = await suspendedAmong(
    ctx,
    members.map(member => member.userId),
  );
  const checkIns = await ctx.db
    .selectFrom('gamePlayers')
    .select(['gameId', 'teamId'])
    .where('gameId', '=', anyOf(games.map(game => game.id)))
    .where('checkedIn', '=', true)
    .execute();
  const sidesCheckedIn = new Set(checkIns.map(({ gameId, teamId }) => gameId + teamId));
  const rosters = groupBy(members, 'teamId');

  const rows = games.flatMap(game =>
    teamIdsOf([game])
      .flatMap(teamId => rosters[teamId] ?? [])
      .map(({ teamId, userId, isCaptain }) => ({
        schoolId: ctx.schoolId,
        gameId: game.id,
        teamId,
        userId,
        onRoster: true,
        wasCaptain: isCaptain,
        byDefault: !sidesCheckedIn.has(game.id + teamId) && !suspended.has(userId),
      })),
  );
  await insertMany(
    ctx.db,
    'gamePlayers',
    rows,
    sql`on conflict (game_id, user_id) do update
      set team_id = excluded.team_id, on_roster = true, was_captain = excluded.was_captain, by_default = excluded.by_default`,
  );
}

/** Forgets who was in games whose teams have changed, as when a corrected semi-final swaps a finalist. */
export async function resetLineUps(ctx, games) {
  const gameIds = games.map(game => game.id);
  const players = await ctx.db
    .selectFrom('gamePlayers')
    .select(['id', 'gameId', 'teamId'])
    .where('gameId', '=', anyOf(gameIds))
    .execute();
  const gone = players.filter(
    player =>
      !sideOf(
        games.find(game => game.id === player.gameId),
        player.teamId,
      ),
  );
  await ctx.db
    .deleteFrom('gamePlayers')
    .where('id', '=', anyOf(gone.map(player => player.id)))
    .execute();
  await ctx.db
    .updateTable('gamePlayers')
    .set({ onRoster: false, wasCaptain: false, byDefault: false })
    .where('gameId', '=', anyOf(gameIds))
    .execute();
  await ctx.db.updateTable('games').set({ lineUpStored: false }).where('id', '=', anyOf(gameIds)).execute();
}
