export {
  FANTASY_METRIC,
  MIN_RANKED_GAMES,
  buildHistograms,
  getLineValue,
  listRankedMetricKeys,
  summarizeSport,
} from './metrics.js';
export { averageOf, countResults, sumLines } from './totals.js';
