import { venueKey } from '../games/index.js';
import { atLocal, dayBounds } from '../time/index.js';

/** The instants `from <= t < to` that a closure covers, its `dayStart`, and its `venueKeys`, or null for every venue. */
export function getClosureWindow({ date, fromTime, toTime, venues }, zone) {
  const day = dayBounds(date, zone);
  return {
    dayStart: day.from,
    from: fromTime ? atLocal(date, fromTime, zone) : day.from,
    to: toTime && toTime !== '00:00' ? atLocal(date, toTime, zone) : day.to,
    venueKeys: venues?.length ? venues.map(venueKey) : null,
  };
}

/** Whether `game` is unfinished, starts on the closure's day, overlaps its hours and is at one of its venues. */
export function isCoveredByClosure(game, { dayStart, from, to, venueKeys }) {
  const isUnfinished = game.status === 'scheduled' || game.status === 'in_progress';
  const overlaps = game.startsAt >= dayStart && game.startsAt < to && game.endsAt > from;
  return isUnfinished && overlaps && (venueKeys === null || venueKeys.includes(venueKey(game.venue)));
}

/** A game in progress is suspended, and so postponed, whatever `closureStatus` is. */
export const getStatusAfterClosure = (game, closureStatus) =>
  game.status === 'in_progress' ? 'postponed' : closureStatus;
