export { formTeams } from './formTeams.js';
export {
  EXPERIENCE_LEVELS,
  MIN_SEARCH_LENGTH,
  WEEKDAYS,
  formationOptionsSchema,
  formedTeamsSchema,
  freeAgentSchema,
} from './schemas.js';
