import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { venueKey } from '../games/venue.js';
import { addDays, addMinutes, atLocal, formatClock, weekdayOf } from '../time/index.js';
import { findBlockedTime, getMinuteRange, getOpenRanges } from '../venues/availability.js';
import { isFeeder } from './bracket.js';

export const PLACEMENT_WINDOW_DAYS = 60;

const isOverlapping = (first, second) => first.startsAt < second.endsAt && second.startsAt < first.endsAt;

/** Lists the slots on `date` that lie within both the requested hours and each venue's own, earliest first. */
function listSlots(date, settings) {
  const { nights, venues, gameMinutes, timeZone } = settings;
  const weekday = weekdayOf(date);
  if (nights.length && !nights.includes(weekday)) return [];

  const requested = getMinuteRange(settings);
  const getInstant = memoize(minute => atLocal(date, formatClock(minute), timeZone));
  const slots = venues.flatMap(venue =>
    getOpenRanges(venue, date).flatMap(open => {
      const firstStart = Math.max(open.startMinute, requested.startMinute);
      const lastStart = Math.min(open.endMinute, requested.endMinute) - gameMinutes;
      return range(firstStart, lastStart + 1, gameMinutes).map(startMinute => ({
        date,
        weekday,
        startMinute,
        endMinute: startMinute + gameMinutes,
        venue: venue.name,
        startsAt: getInstant(startMinute),
        endsAt: addMinutes(getInstant(startMinute), gameMinutes),
      }));
    }),
  );
  return sortBy(slots, 'startMinute');
}

/** Returns every team that could reach `match`. */
function listContenders(match, matches) {
  if (match.round === 1) return [match.home.team, match.away.team].filter(Boolean);
  return matches.filter(other => isFeeder(other, match)).flatMap(feeder => listContenders(feeder, matches));
}

function isVenueFree(slot, games) {
  const key = venueKey(slot.venue);
  return key === null || !games.some(game => isOverlapping(game, slot) && venueKey(game.venue) === key);
}

// Blocked times count only for teams already in the match: those of every contender could cover the whole week.
function areTeamsFree(match, slot, existingGames) {
  const isBlocked = [match.home.team, match.away.team].some(
    team => team && findBlockedTime(team.blockedTimes ?? [], slot),
  );
  const hasContender = game => match.contenders.some(({ id }) => id === game.homeTeamId || id === game.awayTeamId);
  return !isBlocked && !existingGames.some(game => isOverlapping(game, slot) && hasContender(game));
}

/**
 * Gives each of `matches`, except byes, the earliest free slot after the previous round ends.
 * `settings` has `firstDate`, `nights`, `fromTime`, `toTime`, `venues`, `oneRoundPerDay`, `gameMinutes`, `timeZone` and
 * `now`. Returns `[{ round, position, startsAt, endsAt, venue }]`, which is incomplete if the window has too few slots.
 */
export function placeMatches(matches, settings, existingGames) {
  const pending = matches
    .filter(match => !match.isBye)
    .map(match => ({ ...match, contenders: listContenders(match, matches) }));
  const placed = [];
  const isBefore = (game, slot) =>
    game.endsAt <= slot.startsAt && !(settings.oneRoundPerDay && game.date === slot.date);

  for (let dayOffset = 0; dayOffset < PLACEMENT_WINDOW_DAYS && pending.length; dayOffset++) {
    for (const slot of listSlots(addDays(settings.firstDate, dayOffset), settings)) {
      if (!pending.length) break;
      const { round } = pending[0];
      const canRoundStart =
        slot.startsAt > settings.now && placed.every(game => game.round === round || isBefore(game, slot));
      if (!canRoundStart || !isVenueFree(slot, existingGames) || !isVenueFree(slot, placed)) continue;
      const index = pending.findIndex(match => match.round === round && areTeamsFree(match, slot, existingGames));
      if (index === -1) continue;
      const [{ position }] = pending.splice(index, 1);
      placed.push({ ...slot, round, position });
    }
  }
  return placed;
}
