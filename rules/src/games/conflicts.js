import { isFinished } from './results.js';

// An age is measured when a request leaves, so a slow request looks newer than it is, by up to the request time-out.
const TRANSIT_MS = 15_000;

const SCORE_FIELDS = ['homeScore', 'awayScore', 'forfeitedBy', 'stats', 'homeRating', 'awayRating'];

export const touchesScore = change =>
  SCORE_FIELDS.some(field => change[field] !== undefined) ||
  ['in_progress', 'final', 'forfeit'].includes(change.status);

/**
 * Decides a score write against the one that stands, which the game records as `scoreVersion`, `scoreDevice` and
 * `scoreMadeAt`. The write has the `version` it was based on, its `device`, `madeAt` and `status`.
 */
export function judgeScoreWrite(game, write) {
  const hasSeenStanding = write.version != null && write.version >= game.scoreVersion;
  if (game.scoreMadeAt == null || hasSeenStanding) return { wins: true, conflict: false };

  const lead = write.madeAt - game.scoreMadeAt;
  const continuesOwnRun = write.device === game.scoreDevice && lead > -TRANSIT_MS;
  if (continuesOwnRun || (write.version == null && lead >= 0)) return { wins: true, conflict: false };

  const wouldReopen = write.status === 'in_progress' && isFinished(game);
  return { wins: lead >= 0 && !wouldReopen, conflict: true };
}
