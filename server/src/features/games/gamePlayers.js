import { randomUUID } from 'node:crypto';
import { anyOf, upsertMany } from '../../platform/database.js';

export const loadGamePlayers = (ctx, gameIds) =>
  ctx.db.selectFrom('gamePlayers').selectAll().where('gameId', '=', anyOf(gameIds)).execute();

/** Returns an unsaved `game_players` row in which nothing is entered or derived yet. */
export const createGamePlayer = (ctx, { gameId, teamId, userId }) => ({
  id: randomUUID(),
  schoolId: ctx.schoolId,
  gameId,
  teamId,
  userId,
  checkedIn: false,
  statValues: null,
  rating: null,
  onRoster: false,
  wasCaptain: false,
  byDefault: false,
  result: null,
  countedValues: {},
  points: 0,
  fantasy: 0,
  sportsmanship: null,
  leagueId: null,
  sport: null,
  startsAt: null,
});

/** Saves rows from `loadGamePlayers` and `createGamePlayer`. The caller has held `lockPlay` since loading them. */
export const saveGamePlayers = (ctx, lines) =>
  // Deleting an account clears `user_id` at the user's former schools without taking their locks.
  upsertMany(ctx.db, 'gamePlayers', lines, { keyFields: ['id'], insertOnlyFields: ['userId'] });
