export { judgeScoreWrite, touchesScore } from './conflicts.js';
export { settleLines } from './lineUp.js';
export { SIDES, isFinished, listTeamIds, otherSide, resultFor, sideOf, winnerSide } from './results.js';
export {
  MAX_SCORE,
  addedPlayerSchema,
  checkInSchema,
  createResultSchema,
  forfeitSchema,
  gameChangeSchema,
  newGameSchema,
  reasonSchema,
  rescheduleSchema,
  teamStatsSchema,
} from './schemas.js';
export { GAME_STATUSES, isCalledOff, reviseGame } from './status.js';
export { tidyVenue, venueKey } from './venue.js';
