import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { venueKey } from '../games/index.js';
import { HOUR_MS, MINUTE_MS, clockOf } from '../time/index.js';

export { markOffHours } from './offHours.js';

/** Whether `game` should have a result by `now`, and has none. */
export const isScoreMissing = (game, now) =>
  ['scheduled', 'in_progress'].includes(game.status) &&
  Boolean(game.homeTeamId && game.awayTeamId) &&
  new Date(game.endsAt) <= now;

const toTimestamp = instant => new Date(instant).getTime();

// Subtracts local minutes, because some zones are offset from UTC by a fraction of an hour.
function floorToHour(instant, zone) {
  const timestamp = toTimestamp(instant);
  const localMinutes = Number(clockOf(instant, zone).slice(3));
  return timestamp - (timestamp % MINUTE_MS) - localMinutes * MINUTE_MS;
}

function listColumns(events) {
  const venues = uniqBy(
    events.map(event => ({ key: venueKey(event.venue), name: event.venue })),
    'key',
  );
  venues.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  return sortBy(venues, venue => venue.key === null);
}

function getCellState(key, hour, events, closureWindows) {
  const overlapsHour = (from, to) => toTimestamp(from) < hour + HOUR_MS && toTimestamp(to) > hour;
  const isClosed = closureWindows.some(
    ({ from, to, venueKeys }) => overlapsHour(from, to) && (venueKeys === null || venueKeys.includes(key)),
  );
  const isBusy = events.some(
    event =>
      venueKey(event.venue) === key &&
      !['cancelled', 'postponed'].includes(event.status) &&
      overlapsHour(event.startsAt, event.endsAt),
  );
  if (isBusy) return 'busy';
  return isClosed ? 'closed' : 'free';
}

/**
 * Arranges one day's `events` as a column for each venue and a row for each local hour in which one starts.
 * A cell has the `events` that start in it, and a `state`: busy, closed or free.
 */
export function buildBoard(events, zone, closureWindows = []) {
  const venues = listColumns(events);
  const sorted = sortBy(events, event => toTimestamp(event.startsAt));
  const rows = Object.entries(groupBy(sorted, event => floorToHour(event.startsAt, zone))).map(([hour, starting]) => ({
    hour: Number(hour),
    cells: venues.map(({ key }) => ({
      venueKey: key,
      events: starting.filter(event => venueKey(event.venue) === key),
      state: getCellState(key, Number(hour), events, closureWindows),
    })),
  }));
  return { venues, rows: sortBy(rows, 'hour') };
}

/** Splits a board into the fewest boards of at most `maxColumnCount` venues, each without its empty rows. */
export function splitBoard({ venues, rows }, maxColumnCount) {
  const boardCount = Math.ceil(venues.length / maxColumnCount);
  return chunk(venues, Math.ceil(venues.length / boardCount)).map(columns => ({
    venues: columns,
    rows: rows
      .map(row => ({ ...row, cells: row.cells.filter(cell => columns.some(({ key }) => key === cell.venueKey)) }))
      .filter(row => row.cells.some(cell => cell.events.length > 0)),
  }));
}
