import { reviseGame } from '../games/index.js';

const RESULT_STATUSES = ['in_progress', 'final', 'forfeit'];

function convertToChange(game, { status, forfeitedBy, homeScore, awayScore, homeRating, awayRating, stats }) {
  if (status === 'forfeit') return { status, forfeitedBy };
  return { status: game.status === 'final' ? 'final' : status, homeScore, awayScore, homeRating, awayRating, stats };
}

/**
 * Returns the change that gives `game` the result in `pastChange`, or null if the status rules forbid it.
 * A final game stays final when a running score is restored.
 */
export function createRestoreChange(game, pastChange) {
  if (!RESULT_STATUSES.includes(pastChange.status)) return null;
  const change = convertToChange(game, pastChange);
  return reviseGame(game, change).refusal ? null : change;
}
