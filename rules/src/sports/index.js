export { BUILT_IN_SPORTS } from './builtIn.js';
export {
  MAX_CUSTOM_SPORTS,
  MAX_STATS,
  SPORT_ICONS,
  assignStatKeys,
  createUniqueKey,
  findAlteredStat,
  sportSchema,
} from './customSports.js';
export { fantasyScore, pointsOf, sportName, statName, statShortName, sumMismatch } from './scoring.js';
