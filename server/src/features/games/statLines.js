import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import isEmpty from 'lodash/isEmpty.js';
import { badInput } from '../../platform/errors.js';
import { findSport } from '../sports/queries.js';
import { createGamePlayer, loadGamePlayers } from './gamePlayers.js';

// Past members count, since an entry made offline can arrive after the roster has changed.
async function loadTeamIdsByUserId(ctx, game, storedLines) {
  const members = await ctx.db
    .selectFrom('memberships')
    .select(['userId', 'teamId'])
    .where('teamId', 'in', [game.homeTeamId, game.awayTeamId])
    .where('status', '!=', 'invited')
    .orderBy(sql`status = 'active'`)
    .execute();
  return new Map([...members, ...storedLines].map(({ userId, teamId }) => [userId, teamId]));
}

/** The team id of everyone who may appear in `game`, by user id. */
export const teamsByPlayer = async (ctx, game) => loadTeamIdsByUserId(ctx, game, await loadGamePlayers(ctx, [game.id]));

export async function assertKnownStats(ctx, game, statLines) {
  const knownKeys = (await findSport(ctx, game.sport)).stats.map(stat => stat.key);
  const unknownKey = statLines.flatMap(line => Object.keys(line.values)).find(key => !knownKeys.includes(key));
  if (unknownKey !== undefined) throw badInput('games.unknownStat', { stat: unknownKey.slice(0, 40) });
}

/**
 * Returns the `game_players` rows of `game`, unsaved, with their stats and ratings replaced by `statLines`. The rows of
 * deleted accounts are unchanged.
 */
export async function applyStatLines(ctx, game, statLines) {
  await assertKnownStats(ctx, game, statLines);
  const storedLines = await loadGamePlayers(ctx, [game.id]);
  const teamIdsByUserId = await loadTeamIdsByUserId(ctx, game, storedLines);
  if (statLines.some(line => !teamIdsByUserId.has(line.userId))) throw badInput('games.notInGame');
  const statLinesByUserId = new Map(statLines.map(line => [line.userId, line]));
  if (statLinesByUserId.size < statLines.length) throw badInput('games.playerTwice');

  const newLines = differenceBy(statLines, storedLines, 'userId').map(({ userId }) =>
    createGamePlayer(ctx, { gameId: game.id, teamId: teamIdsByUserId.get(userId), userId }),
  );
  return [...storedLines, ...newLines].map(line => {
    if (!line.userId) return line;
    const { values, sportsmanship = null } = statLinesByUserId.get(line.userId) ?? {};
    return { ...line, statValues: isEmpty(values) ? null : values, rating: sportsmanship };
  });
}
