import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

/** The mean of the non-null values, or null when there are none. */
export function averageOf(values) {
  const given = values.filter(value => value != null);
  return given.length ? mean(given) : null;
}

export function countResults(lines) {
  const countResult = result => lines.filter(line => line.result === result).length;
  return { games: lines.length, wins: countResult('win'), losses: countResult('loss'), ties: countResult('tie') };
}

/** Aggregates the lines of games that counted for a player. */
export function sumLines(lines) {
  const totals = {};
  for (const { countedValues } of lines) {
    for (const [key, value] of Object.entries(countedValues)) totals[key] = (totals[key] ?? 0) + value;
  }
  return {
    ...countResults(lines),
    points: sumBy(lines, 'points'),
    fantasy: round(sumBy(lines, 'fantasy'), 1),
    totals,
    ratedGames: lines.filter(line => line.sportsmanship != null).length,
    sportsmanshipAvg: averageOf(lines.map(line => line.sportsmanship)),
  };
}
