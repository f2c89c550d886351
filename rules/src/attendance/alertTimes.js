import min from 'lodash/min.js';
import { addMinutes, atLocal, dayOf } from '../time/index.js';

const REMINDER_LEAD_MINUTES = 180;
const WARNING_LOCAL_TIME = '09:00';

export const NUDGE_INTERVAL_MINUTES = 120;

export const isUpcoming = (game, now) => game.status === 'scheduled' && new Date(game.startsAt) > now;

export const getReminderTime = startsAt => addMinutes(startsAt, -REMINDER_LEAD_MINUTES);

/** The earliest instant for a short-team warning: the morning of game day, or the reminder time if that is earlier. */
export const getShortTeamWarningTime = (startsAt, timezone) =>
  min([atLocal(dayOf(startsAt, timezone), WARNING_LOCAL_TIME, timezone), getReminderTime(startsAt)]);
