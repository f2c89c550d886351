import { averageOf } from '../stats/index.js';
import { fantasyScore, pointsOf } from '../sports/index.js';
import { SIDES, resultFor } from './results.js';

/**
 * Works out what a game means for each of its players. A line has `teamId`, `checkedIn`, `byDefault` (added because
 * nobody on that side was checked in), `statValues` and `rating`. `result` is null for anyone it does not count for.
 */
export function settleLines(game, sport, lines) {
  const settled = { lines: [] };
  for (const side of SIDES) {
    const own = lines.filter(({ teamId }) => teamId === game[`${side}TeamId`]);
    const result = resultFor(game, side);
    const teamRating = game[`${side}Rating`] ?? averageOf(own.map(({ rating }) => rating));
    const sideCounts = game.status === 'final' || result === 'win';

    settled[`${side}Sportsmanship`] = result ? teamRating : null;
    for (const line of own) {
      const counts = sideCounts && (line.checkedIn || line.byDefault || line.statValues != null);
      const countedValues = counts && game.status === 'final' ? (line.statValues ?? {}) : {};
      settled.lines.push({
        ...line,
        result: counts ? result : null,
        countedValues,
        points: pointsOf(sport, countedValues),
        fantasy: fantasyScore(sport, countedValues),
        sportsmanship: counts ? (line.rating ?? teamRating) : null,
      });
    }
  }
  return settled;
}
