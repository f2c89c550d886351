export {
  MAX_BRACKET_TEAMS,
  countRounds,
  formatRoundName,
  getMatchTeamIds,
  hasEnteredResult,
  isFeeder,
  resolveBracket,
} from './bracket.js';
export { PLACEMENT_WINDOW_DAYS, placeMatches } from './placement.js';
export { bracketSchema, placementSchema } from './schemas.js';
export { findExclusion, getDefaultTeamCount, rankCandidates } from './seeding.js';
