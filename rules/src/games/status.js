export const GAME_STATUSES = ['scheduled', 'in_progress', 'final', 'cancelled', 'forfeit', 'postponed'];

const MOVES = {
  scheduled: ['in_progress', 'final', 'cancelled', 'postponed', 'forfeit'],
  in_progress: ['final'],
  postponed: ['scheduled', 'cancelled'],
};

export const isCalledOff = game => game.status === 'cancelled' || game.status === 'postponed';

const hasScore = change => change.homeScore != null || change.awayScore != null;
const movesTime = (game, change) => change.startsAt != null && +new Date(change.startsAt) !== +new Date(game.startsAt);

function impliedStatus(game, change) {
  if (game.status === 'scheduled' && hasScore(change)) return 'in_progress';
  if (game.status === 'postponed' && movesTime(game, change)) return 'scheduled';
  return game.status;
}

function objection(game, next, change) {
  const isPlayed = ['in_progress', 'final', 'forfeit'].includes(next.status);
  const changesScore = next.homeScore !== (game.homeScore ?? null) || next.awayScore !== (game.awayScore ?? null);
  if (isCalledOff(game) && (isPlayed || hasScore(change) || changesScore)) return 'calledOff';
  if (next.status !== game.status && !MOVES[game.status]?.includes(next.status)) return 'badMove';
  if (game.status === 'postponed' && next.status === 'scheduled' && change.startsAt == null) return 'needsNewTime';
  if (isPlayed && !(game.homeTeamId && game.awayTeamId)) return 'teamsUnknown';
  if (hasScore(change) && !['in_progress', 'final'].includes(next.status)) return 'takesNoScore';
  if (next.status === 'forfeit' && !next.forfeitedBy) return 'needsForfeiter';
  if (next.status !== 'forfeit' && change.forfeitedBy) return 'notAForfeit';
  if (next.status === 'final' && (next.homeScore == null || next.awayScore == null)) return 'needsScore';
  if (next.status === 'final' && game.isPlayoff && next.homeScore === next.awayScore) return 'playoffLevel';
  return null;
}

/** Applies a change to a game's status and result. Gives `{ next }`, or `{ refusal }` naming the rule it breaks. */
export function reviseGame(game, change) {
  const next = { status: change.status ?? impliedStatus(game, change) };
  for (const field of ['homeScore', 'awayScore', 'forfeitedBy', 'homeRating', 'awayRating']) {
    next[field] = change[field] === undefined ? (game[field] ?? null) : change[field];
  }
  if (next.status === 'in_progress') {
    next.homeScore ??= 0;
    next.awayScore ??= 0;
  }
  if (next.status === 'forfeit') Object.assign(next, { homeScore: null, awayScore: null });
  const refusal = objection(game, next, change);
  return refusal ? { refusal } : { next };
}
