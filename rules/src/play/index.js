import moment from 'moment-timezone';
import { dayOf } from '../time/index.js';

const NOON_HOUR = 12;
const EVENING_HOUR = 17;
const MORNING_HOUR = 4;

/** Returns 'gameDay' when `nextGame` is live or starts on the local date of `now`, else the part of the day. */
export function selectGreeting(nextGame, now, timezone) {
  const isToday = nextGame && dayOf(nextGame.startsAt, timezone) === dayOf(now, timezone);
  if (isToday || nextGame?.status === 'in_progress') return 'gameDay';
  const hour = moment.tz(now, timezone).hour();
  if (hour < MORNING_HOUR || hour >= EVENING_HOUR) return 'evening';
  return hour < NOON_HOUR ? 'morning' : 'afternoon';
}
