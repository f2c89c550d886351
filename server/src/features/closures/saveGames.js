import pick from 'lodash/pick.js';
import { updateMany } from '../../platform/database.js';
import { gamesChanged } from '../games/tellPlayers.js';

/** Stores the status and `extraColumns` of `games` in one statement, and raises each version. Requires `lockPlay`. */
export async function saveGames(ctx, games, extraColumns = []) {
  await updateMany(
    ctx.db,
    'games',
    games.map(game => ({ ...pick(game, 'id', 'status', 'statusReason', ...extraColumns), version: game.version + 1 })),
  );
  gamesChanged(ctx, games);
  ctx.changed('staff:closures');
}
