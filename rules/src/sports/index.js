export { BUILT_IN_SPORTS } from './builtIn.js';
export { fantasyScore, pointsOf, sportName, statName, statShortName, sumMismatch } from './scoring.js';
