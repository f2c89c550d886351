export { FANTASY_METRIC, MIN_RANKED_GAMES, buildHistograms, getLineValue, summarizeSport } from './metrics.js';
export { averageOf, countResults, sumLines } from './totals.js';
