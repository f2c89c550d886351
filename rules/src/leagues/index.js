export { LEAGUE_ACTIONS, countTeams, listLeagueActions } from './actions.js';
export { shiftLeagueDates } from './copying.js';
export { isRegistrationOpen, isRosterOpen } from './registration.js';
export {
  LEAGUE_STATUSES,
  MAX_COPIED_LEAGUES,
  MAX_DIVISIONS,
  MAX_RULES_LENGTH,
  PROGRAMS,
  leagueChangeSchema,
  leagueCopySchema,
  leagueSchema,
  newLeagueSchema,
} from './schemas.js';
export { listScheduleWeeks } from './weeks.js';
