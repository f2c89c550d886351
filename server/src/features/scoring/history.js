import { page } from '../../platform/paging.js';
import { assertMayScore } from '../games/permissions.js';
import { loadGame } from '../games/queries.js';

/** Returns a page of a game's score writes, last received first. */
export async function listScoreWrites(ctx, gameId, paging) {
  await assertMayScore(ctx, await loadGame(ctx, gameId));
  const writes = ctx.db
    .selectFrom('scoreWrites as w')
    .leftJoin('users as u', 'u.id', 'w.userId')
    .select(['w.id', 'w.change', 'w.applied', 'w.conflict', 'w.madeAt', 'u.displayName as authorName'])
    .where('w.gameId', '=', gameId);
  return page(writes, paging, { by: ['w.position'], direction: 'desc' });
}
