import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, atLocal, clockOf, dayOf } from '../time/index.js';
import { MAX_WEEKS, listWeeklyStarts, shiftStart } from './index.js';

const zoneArbitrary = fc.constantFrom('America/New_York', 'Europe/Madrid', 'Australia/Sydney');
const dayArbitrary = fc.nat(730).map(offset => addDays('2026-01-01', offset));
const clockArbitrary = fc.constantFrom('06:30', '12:00', '23:45');

test('weekly starts are seven local days apart at the same wall-clock time', () => {
  const property = fc.property(zoneArbitrary, dayArbitrary, clockArbitrary, (zone, day, clock) => {
    for (const [week, start] of listWeeklyStarts(atLocal(day, clock, zone), MAX_WEEKS, zone).entries())
      assert.deepEqual([dayOf(start, zone), clockOf(start, zone)], [addDays(day, 7 * week), clock]);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('shifting a series equals creating it at the new start', () => {
  const property = fc.property(
    zoneArbitrary,
    dayArbitrary,
    dayArbitrary,
    clockArbitrary,
    (zone, fromDay, toDay, clock) => {
      const move = { from: atLocal(fromDay, '19:00', zone), to: atLocal(toDay, clock, zone) };
      const shifted = listWeeklyStarts(move.from, 8, zone).map(start => shiftStart(start, move, zone));
      assert.deepEqual(shifted, listWeeklyStarts(move.to, 8, zone));
    },
  );
  fc.assert(property, { seed: 2, numRuns: 40 });
});
