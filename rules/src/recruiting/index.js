export { formTeams } from './formTeams.js';
export {
  EXPERIENCE_LEVELS,
  MAX_FORMED_TEAMS,
  MIN_SEARCH_LENGTH,
  WEEKDAYS,
  formationOptionsSchema,
  formedTeamsSchema,
  freeAgentSchema,
} from './schemas.js';
