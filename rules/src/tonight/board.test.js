import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getClosureWindow } from '../closures/index.js';
import { venueKey } from '../games/index.js';
import { HOUR_MS, addMinutes, atLocal, clockOf } from '../time/index.js';
import { buildBoard, splitBoard } from './index.js';

const ZONE = 'America/New_York';
const DATE = '2026-11-01';

function createEvent(clockTime, minutes, venue) {
  const startsAt = atLocal(DATE, clockTime, ZONE);
  return { startsAt, endsAt: addMinutes(startsAt, minutes), venue, status: 'scheduled' };
}

test('every event is in exactly one cell: that of its venue and local hour', () => {
  const eventArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 1499 }), fc.constantFrom('Court 1', 'court1', 'Court 2', '', 'TBD'))
    .map(([offset, venue]) => {
      const startsAt = addMinutes(atLocal(DATE, '00:00', ZONE), offset);
      return { startsAt, endsAt: addMinutes(startsAt, 45), venue };
    });
  const property = fc.property(fc.array(eventArbitrary), fc.constantFrom(ZONE, 'Asia/Kolkata'), (events, zone) => {
    const cells = buildBoard(events, zone).rows.flatMap(row => row.cells.map(cell => ({ ...cell, hour: row.hour })));
    for (const event of events) {
      const [cell, ...otherCells] = cells.filter(candidate => candidate.events.includes(event));
      assert.deepEqual(otherCells, []);
      assert.equal(cell.venueKey, venueKey(event.venue));
      assert.ok(cell.hour <= event.startsAt && event.startsAt < cell.hour + HOUR_MS);
      assert.match(clockOf(cell.hour, zone), /:00$/);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});

test('venues are in natural order, with the unannounced one last', () => {
  const events = ['', 'Court 10', 'Court 2'].map(venue => createEvent('19:00', 60, venue));
  assert.deepEqual(
    buildBoard(events, ZONE).venues.map(venue => venue.name),
    ['Court 2', 'Court 10', ''],
  );
});

test('a cell is busy while an earlier game runs into its hour', () => {
  const events = [createEvent('18:00', 90, 'A'), createEvent('18:00', 60, 'B'), createEvent('19:00', 60, 'C')];
  assert.deepEqual(
    buildBoard(events, ZONE).rows[1].cells.map(cell => cell.state),
    ['busy', 'free', 'busy'],
  );
});

test('an empty cell inside a closure is closed', () => {
  const events = [createEvent('18:00', 60, 'A'), createEvent('19:00', 60, 'B')];
  const window = getClosureWindow({ date: DATE, fromTime: '19:00', toTime: '00:00', venues: ['a'] }, ZONE);
  assert.equal(buildBoard(events, ZONE, [window]).rows[1].cells[0].state, 'closed');
});

test('splitBoard balances the columns and drops the rows that become empty', () => {
  const events = ['A', 'B', 'C', 'D', 'E'].map((venue, index) => createEvent(`${15 + index}:00`, 60, venue));
  const sizes = splitBoard(buildBoard(events, ZONE), 4).map(({ venues, rows }) => `${venues.length}x${rows.length}`);
  assert.deepEqual(sizes, ['3x3', '2x2']);
});
