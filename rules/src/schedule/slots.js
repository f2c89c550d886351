import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { venueKey } from '../games/index.js';
import { DAY_MS, addDays, atLocal, formatClock, weekdayOf } from '../time/index.js';
import { getMinuteRange, getOpenRanges } from '../venues/index.js';
import { getLocalInterval } from './localTime.js';

/** Combines a division's own nights, hours and dates with the draft's `settings`. */
function getSlotPattern(division, settings, venues) {
  const ownDates = settings.keepsLeagueDates ? division : {};
  const ownVenues = settings.leagueVenues.find(({ leagueId }) => leagueId === division.leagueId)?.venues;
  const venueKeys = (ownVenues ?? settings.venues).map(venueKey);
  return {
    minutes: division.gameMinutes,
    firstDate: ownDates.firstDate > settings.firstDate ? ownDates.firstDate : settings.firstDate,
    lastDate: ownDates.lastDate < settings.lastDate ? ownDates.lastDate : settings.lastDate,
    weekdays: division.nights.length ? division.nights : settings.weekdays,
    hours: getMinuteRange({
      fromTime: division.fromTime ?? settings.fromTime,
      toTime: division.toTime ?? settings.toTime,
    }),
    venues: venues.filter(venue => venueKeys.includes(venueKey(venue.name))),
  };
}

const getPatternKey = pattern => JSON.stringify({ ...pattern, venues: pattern.venues.map(venue => venue.name) });

const listDates = ({ firstDate, lastDate, weekdays }) =>
  range(0, (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1, 1)
    .map(offset => addDays(firstDate, offset))
    .filter(date => weekdays.includes(weekdayOf(date)));

const listStartMinutes = (venue, date, { hours, minutes }) =>
  getOpenRanges(venue, date).flatMap(open =>
    range(
      Math.max(open.startMinute, hours.startMinute),
      Math.min(open.endMinute, hours.endMinute) - minutes + 1,
      minutes,
    ),
  );

/**
 * Returns a Map from division id to the slots in which it may play, back to back from the start of its hours. A slot
 * is a local interval with `id`, `venue`, `venueKey`, `startsAt` and `minutes`. Divisions that share a slot see one id.
 */
export function buildSlots({ divisions, venues, timezone }, settings) {
  const getTimes = memoize(
    (date, startMinute, minutes) => {
      const startsAt = atLocal(date, formatClock(startMinute), timezone).toISOString();
      return { startsAt, minutes, ...getLocalInterval(startsAt, minutes, timezone) };
    },
    (...parts) => parts.join(),
  );
  const listSlots = memoize(
    pattern =>
      listDates(pattern).flatMap(date =>
        pattern.venues.flatMap(venue => {
          const key = venueKey(venue.name);
          return listStartMinutes(venue, date, pattern).map(startMinute => {
            const times = getTimes(date, startMinute, pattern.minutes);
            return { id: `${times.start}+${times.minutes}@${key}`, venue: venue.name, venueKey: key, ...times };
          });
        }),
      ),
    getPatternKey,
  );
  return new Map(divisions.map(division => [division.id, listSlots(getSlotPattern(division, settings, venues))]));
}

/** Returns an upper bound on the number of slots that `buildSlots` creates, without creating them. */
export function estimateSlotCount({ divisions, venues }, settings) {
  const patterns = uniqBy(
    divisions.map(division => getSlotPattern(division, settings, venues)),
    getPatternKey,
  );
  return sumBy(patterns, pattern => {
    const slotsPerDay = Math.max(
      0,
      Math.floor((pattern.hours.endMinute - pattern.hours.startMinute) / pattern.minutes),
    );
    return listDates(pattern).length * pattern.venues.length * slotsPerDay;
  });
}

/** Returns the number of games in a full season of `teamCount` teams. */
export const countRequiredGames = (teamCount, { meetings, gameCap }) =>
  Math.floor((teamCount * Math.min(meetings * Math.max(0, teamCount - 1), gameCap ?? Infinity)) / 2);
