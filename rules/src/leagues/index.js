export { isRegistrationOpen, isRosterOpen } from './registration.js';
export { LEAGUE_STATUSES, PROGRAMS, newLeagueSchema } from './schemas.js';
