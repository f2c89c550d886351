import moment from 'moment-timezone';
import { MINUTE_MS } from '../time/index.js';
import { MINUTES_PER_DAY } from '../venues/availability.js';

// The Unix epoch fell on a Thursday, and weeks start on Sunday.
const EPOCH_WEEKDAY = 4;

/**
 * Describes an interval in integers. `start` and `end` are minutes since the epoch, `dayNumber` and `weekNumber` count
 * local days and weeks since the epoch, and `startMinute` and `endMinute` count from local midnight.
 */
export function getLocalInterval(startsAt, minutes, timezone) {
  const timestamp = new Date(startsAt).getTime();
  const start = Math.floor(timestamp / MINUTE_MS);
  const localStart = start - moment.tz.zone(timezone).utcOffset(timestamp);
  const dayNumber = Math.floor(localStart / MINUTES_PER_DAY);
  const startMinute = localStart - dayNumber * MINUTES_PER_DAY;
  const end = Math.ceil(timestamp / MINUTE_MS + minutes);
  return {
    start,
    end,
    date: new Date(localStart * MINUTE_MS).toISOString().slice(0, 10),
    weekday: (dayNumber + EPOCH_WEEKDAY) % 7,
    dayNumber,
    weekNumber: Math.floor((dayNumber + EPOCH_WEEKDAY) / 7),
    startMinute,
    endMinute: startMinute + end - start,
  };
}

export const hasOverlap = (a, b) => a.start < b.end && b.start < a.end;
