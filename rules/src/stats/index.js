import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

/** The mean of the values that are there, or null when none is. */
export function averageOf(values) {
  const given = values.filter(value => value != null);
  return given.length ? mean(given) : null;
}

/** Adds up the settled lines of games that counted for a player. */
export function sumLines(lines) {
  const totals = {};
  for (const { countedValues } of lines) {
    for (const [key, value] of Object.entries(countedValues)) totals[key] = (totals[key] ?? 0) + value;
  }
  const count = result => lines.filter(line => line.result === result).length;
  return {
    games: lines.length,
    wins: count('win'),
    losses: count('loss'),
    ties: count('tie'),
    points: sumBy(lines, 'points'),
    fantasy: round(sumBy(lines, 'fantasy'), 1),
    totals,
    ratedGames: lines.filter(line => line.sportsmanship != null).length,
    sportsmanshipAvg: averageOf(lines.map(line => line.sportsmanship)),
  };
}
