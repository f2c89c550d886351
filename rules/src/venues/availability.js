import sortBy from 'lodash/sortBy.js';
import { weekdayOf } from '../time/index.js';

export const MINUTES_PER_DAY = 24 * 60;

const parseMinutes = clock => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

/** Converts `HH:mm` bounds to minutes after midnight. A missing bound is open, and a `toTime` of 00:00 ends the day. */
export const getMinuteRange = ({ fromTime, toTime }) => ({
  startMinute: fromTime ? parseMinutes(fromTime) : 0,
  endMinute: (toTime && parseMinutes(toTime)) || MINUTES_PER_DAY,
});

export const isVenueClosed = (venue, date) =>
  venue.closedDates.some(({ firstDate, lastDate }) => firstDate <= date && date <= (lastDate ?? firstDate));

/** Returns the disjoint minute ranges in which `venue` is open on `date`. Without weekly hours it is open all day. */
export function getOpenRanges(venue, date) {
  if (isVenueClosed(venue, date)) return [];
  if (!venue.hours.length) return [getMinuteRange({})];

  const weekday = weekdayOf(date);
  const ranges = venue.hours.filter(hours => hours.weekdays.includes(weekday)).map(getMinuteRange);
  const merged = [];
  for (const range of sortBy(ranges, 'startMinute')) {
    const previous = merged.at(-1);
    if (previous && range.startMinute <= previous.endMinute)
      previous.endMinute = Math.max(previous.endMinute, range.endMinute);
    else merged.push(range);
  }
  return merged;
}

/** Returns the first of a team's blocked times that overlaps the local interval, or undefined. */
export const findBlockedTime = (blockedTimes, { date, weekday, startMinute, endMinute }) =>
  blockedTimes.find(blockedTime => {
    const isSameDay = blockedTime.date ? blockedTime.date === date : blockedTime.weekday === weekday;
    if (!isSameDay) return false;
    const range = getMinuteRange(blockedTime);
    return range.startMinute < endMinute && startMinute < range.endMinute;
  });
