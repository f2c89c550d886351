import { findReservation, listOverlappingGames } from '@pinnie/rules/schedule';
import { addDays, atLocal, clockOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

// Games without a venue can share a time, so each gets a row of its own.
const getRowKey = item => `${item.startMinute} ${item.venueKey ?? item.id}`;

const compareRows = (a, b) =>
  a.startMinute - b.startMinute || a.venue.localeCompare(b.venue, undefined, { numeric: true });

const isVenueFree = (board, slot) =>
  !findReservation(board, slot) && !listOverlappingGames(board, slot).some(game => game.venueKey === slot.venueKey);

/**
 * Lays out one week of the divisions in `divisionIds` as `{ dates, rows }`. A row is a time at a venue, and has one
 * cell for each date. A cell has its `startsAt` and `venue`, its `game` if it has one, and `isFree`.
 */
export function buildWeek({ board, slotsByDivision, divisionIds, weekStart, now }) {
  const weekEnd = addDays(weekStart, 6);
  const isInWeek = item => weekStart <= item.date && item.date <= weekEnd;
  const slots = uniq(divisionIds.map(id => slotsByDivision.get(id))).flatMap(list => list.filter(isInWeek));
  const freeSlots = slots.filter(slot => new Date(slot.startsAt) > now && isVenueFree(board, slot));
  const venueDays = new Set(slots.map(slot => `${slot.date} ${slot.venueKey}`));
  const games = board.games.filter(
    game => isInWeek(game) && (divisionIds.includes(game.divisionId) || venueDays.has(`${game.date} ${game.venueKey}`)),
  );

  const dates = uniq([...slots, ...games].map(item => item.date)).sort();
  const rows = Object.entries(groupBy([...games, ...freeSlots], getRowKey)).map(([key, items]) => {
    const [{ startMinute, startsAt, venue, venueKey }] = items;
    const clock = clockOf(startsAt, board.timezone);
    const cells = dates.map(date => {
      const item = items.find(candidate => candidate.date === date);
      const game = item?.divisionId ? item : null;
      const cellStart = item?.startsAt ?? atLocal(date, clock, board.timezone).toISOString();
      return {
        key: `${date} ${key}`,
        date,
        startsAt: cellStart,
        venue,
        venueKey,
        game,
        isFree: Boolean(item) && !game,
      };
    });
    return { key, startMinute, clock, venue, cells };
  });
  return { dates, rows: rows.sort(compareRows) };
}

/** Narrows a week to one date, without the rows that have neither a game nor a free slot then. */
export function selectDay(week, date) {
  const rows = week.rows.map(row => ({
    ...row,
    cells: row.cells.filter(cell => cell.date === date && (cell.game || cell.isFree)),
  }));
  return { dates: [date], rows: rows.filter(row => row.cells.length > 0) };
}
