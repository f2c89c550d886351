import { isFinished } from '@pinnie/rules/games';
import { againstRule } from '../../platform/errors.js';
import { holdGame, saveGame } from './changeGame.js';
import { logGame } from './logGame.js';
import { loadGame } from './queries.js';
import { settleGames } from './settleGames.js';
import { findClash } from './slots.js';
import { gamesChanged, tellPlayers } from './tellPlayers.js';

const NO_RESULT = { homeScore: null, awayScore: null, forfeitedBy: null, statusReason: null };
const NO_STANDING_WRITE = { scoreVersion: null, scoreDevice: null, scoreMadeAt: null };

/** Takes a final, forfeit or cancelled game back to scheduled, or to postponed if its slot is gone. */
export async function reopenGame(ctx, id) {
  const game = await holdGame(ctx, id);
  if (!isFinished(game) && game.status !== 'cancelled') throw againstRule('games.cannotReopen');
  const status = (await findClash(ctx, game)) ? 'postponed' : 'scheduled';
  await saveGame(ctx, game, { status, ...NO_RESULT, ...NO_STANDING_WRITE });
  await settleGames(ctx, [id]);

  const after = await loadGame(ctx, id);
  // Settling records a bracket's walkover again.
  if (after.forfeitedBy && after.forfeitedBy === game.forfeitedBy) throw againstRule('games.walkoverStands');
  if (after.status === 'scheduled' && game.status !== 'final' && after.startsAt > ctx.now)
    await tellPlayers(ctx, [after], 'restored');
  await logGame(ctx, 'reopened', after);
  return after;
}

/** Takes a game in progress to postponed, and keeps its score. */
export async function suspendGame(ctx, id, { reason }) {
  const game = await holdGame(ctx, id);
  if (game.status !== 'in_progress') throw againstRule('games.cannotSuspend');
  await saveGame(ctx, game, { status: 'postponed', statusReason: reason || null });

  const after = await loadGame(ctx, id);
  await tellPlayers(ctx, [after], 'postponed', reason);
  await logGame(ctx, 'suspended', after);
  gamesChanged(ctx, [after]);
  return after;
}
