import { sideOf } from '@pinnie/rules/games';
import groupBy from 'lodash/groupBy.js';
import { anyOf } from '../../platform/database.js';
import { loadSuspensionCheck } from '../players/suspended.js';
import { activeMembers } from '../teams/queries.js';
import { createGamePlayer } from './gamePlayers.js';
import { teamIdsOf } from './queries.js';

const getLineKey = ({ id, gameId, userId }) => (userId ? gameId + userId : id);

/**
 * Returns `lines` with the current rosters of `games` merged in, unsaved. A side on which nobody was checked in lines up
 * its whole roster, except suspended players.
 */
export async function addLineUps(ctx, games, lines) {
  if (!games.length) return lines;
  const members = await activeMembers(ctx, teamIdsOf(games));
  const isSuspended = await loadSuspensionCheck(
    ctx,
    members.map(member => member.userId),
  );
  const rosters = groupBy(members, 'teamId');
  const checkedInSides = new Set(lines.filter(line => line.checkedIn).map(({ gameId, teamId }) => gameId + teamId));
  const linesByKey = new Map(lines.map(line => [getLineKey(line), line]));

  for (const game of games) {
    for (const { teamId, userId, isCaptain } of teamIdsOf([game]).flatMap(id => rosters[id] ?? [])) {
      const player = { gameId: game.id, teamId, userId };
      const key = getLineKey(player);
      linesByKey.set(key, {
        ...(linesByKey.get(key) ?? createGamePlayer(ctx, player)),
        teamId,
        onRoster: true,
        wasCaptain: isCaptain,
        byDefault: !checkedInSides.has(game.id + teamId) && !isSuspended(userId, game),
      });
    }
  }
  return [...linesByKey.values()];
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
