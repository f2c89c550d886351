export { NUDGE_INTERVAL_MINUTES, getReminderTime, getShortTeamWarningTime, isUpcoming } from './alertTimes.js';
export { countAttendance, getRequiredPlayerCount } from './headcount.js';
export { attendanceSchema } from './schemas.js';
