import { sql } from 'kysely';
import { insertMany } from '../../platform/database.js';
import { badInput } from '../../platform/errors.js';
import { findSport } from '../sports/queries.js';
import { teamIdsOf } from './queries.js';

/**
 * The team of everyone who may appear in a game, by user id. Past members count, since an entry made offline can
 * arrive after the roster has changed.
 */
export async function teamsByPlayer(ctx, game) {
  const members = await ctx.db
    .selectFrom('memberships')
    .select(['userId', 'teamId'])
    .where('teamId', '=', sql`any(${teamIdsOf([game])})`)
    .where('status', '!=', 'invited')
    .orderBy(sql`status = 'active'`)
    .execute();
  const listed = await ctx.db
    .selectFrom('gamePlayers')
    .select(['userId', 'teamId'])
    .where('gameId', '=', game.id)
    .execute();
  return new Map([...members, ...listed].map(({ userId, teamId }) => [userId, teamId]));
}

/** Replaces a game's stat lines and player ratings. Former players' lines stay as they are. */
export async function saveStatLines(ctx, game, lines) {
  const known = (await findSport(ctx, game.sport)).stats.map(stat => stat.key);
  const unknown = lines.flatMap(line => Object.keys(line.values)).find(key => !known.includes(key));
  if (unknown !== undefined) throw badInput('games.unknownStat', { stat: unknown.slice(0, 40) });
  const teamOf = await teamsByPlayer(ctx, game);
  if (lines.some(line => !teamOf.has(line.userId))) throw badInput('games.notInGame');
  if (new Set(lines.map(line => line.userId)).size < lines.length) throw badInput('games.playerTwice');

  await ctx.db
    .updateTable('gamePlayers')
    .set({ statValues: null, rating: null })
    .where('gameId', '=', game.id)
    .where('userId', 'is not', null)
    .execute();
  await insertMany(
    ctx.db,
    'gamePlayers',
    lines.map(({ userId, values, sportsmanship }) => ({
      schoolId: ctx.schoolId,
      gameId: game.id,
      teamId: teamOf.get(userId),
      userId,
      statValues: Object.keys(values).length ? values : null,
      rating: sportsmanship ?? null,
    })),
    sql`on conflict (game_id, user_id) do update set stat_values = excluded.stat_values, rating = excluded.rating`,
  );
}
