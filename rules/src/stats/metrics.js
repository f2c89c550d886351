import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { sumLines } from './totals.js';

// A metric is one of a sport's stats, or its fantasy score. The colon keeps this key apart from a custom sport's stats.
export const FANTASY_METRIC = ':fantasy';
export const MIN_RANKED_GAMES = 3;

const listMetricKeys = sport => [...sport.stats.map(stat => stat.key), FANTASY_METRIC];

/** The metrics in which a higher value is better. A stat with a negative fantasy weight, such as fouls, is not one. */
export const listRankedMetricKeys = sport => listMetricKeys({ stats: sport.stats.filter(stat => stat.fantasy >= 0) });

export const getLineValue = (line, key) => (key === FANTASY_METRIC ? line.fantasy : (line.countedValues[key] ?? 0));
const getTotal = (summary, key) => (key === FANTASY_METRIC ? summary.fantasy : (summary.totals[key] ?? 0));

// Averages are compared as displayed, to one decimal.
const getAverage = (summary, key) => (summary.games ? round(getTotal(summary, key) / summary.games, 1) : 0);

/** For each metric, the number of ranked players at each average. `summaries` holds one `sumLines` result a player. */
export function buildHistograms(sport, summaries) {
  const rankedSummaries = summaries.filter(summary => summary.games >= MIN_RANKED_GAMES);
  return Object.fromEntries(
    listRankedMetricKeys(sport).map(key => [key, countBy(rankedSummaries, summary => getAverage(summary, key))]),
  );
}

/** 1 plus the number of players with a higher average. Null without a histogram, enough games or a positive average. */
function getRank(summary, key, histogram) {
  const average = getAverage(summary, key);
  if (!histogram || summary.games < MIN_RANKED_GAMES || average <= 0) return null;
  return 1 + sumBy(Object.entries(histogram), ([value, playerCount]) => (Number(value) > average ? playerCount : 0));
}

function findHigh(lines, key) {
  const bestLine = maxBy(lines, line => getLineValue(line, key));
  const value = bestLine ? getLineValue(bestLine, key) : 0;
  return value > 0 ? { value, gameId: bestLine.gameId, startsAt: bestLine.startsAt } : null;
}

/** `sumLines` of one player's lines in `sport`, with the total, average, single-game high and rank of each metric. */
export function summarizeSport(sport, lines, histograms = {}) {
  const summary = sumLines(lines);
  const metrics = listMetricKeys(sport).map(key => ({
    key,
    total: getTotal(summary, key),
    average: getAverage(summary, key),
    high: findHigh(lines, key),
    rank: getRank(summary, key, histograms[key]),
  }));
  return { ...summary, metrics };
}
