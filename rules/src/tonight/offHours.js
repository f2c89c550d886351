import { venueKey } from '../games/index.js';
import { clockOf, dayOf } from '../time/index.js';
import { getMinuteRange, getOpenRanges } from '../venues/index.js';

const MINUTES_PER_HOUR = 60;

function isOpenDuringHour(venue, hour, zone) {
  const { startMinute } = getMinuteRange({ fromTime: clockOf(hour, zone) });
  return getOpenRanges(venue, dayOf(hour, zone)).some(
    range => range.startMinute < startMinute + MINUTES_PER_HOUR && startMinute < range.endMinute,
  );
}

/** Returns the board `layout` with the state `offHours` on each free cell that is outside its venue's hours. */
export function markOffHours(layout, venues, zone) {
  const venuesByKey = new Map(venues.map(venue => [venueKey(venue.name), venue]));
  function markCell(cell, hour) {
    const venue = venuesByKey.get(cell.venueKey);
    const isOffHours = cell.state === 'free' && venue && !isOpenDuringHour(venue, hour, zone);
    return isOffHours ? { ...cell, state: 'offHours' } : cell;
  }
  return {
    ...layout,
    rows: layout.rows.map(row => ({ ...row, cells: row.cells.map(cell => markCell(cell, row.hour)) })),
  };
}
