import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMinutes, dayOf } from '../time/index.js';
import { getClosureWindow, isCoveredByClosure } from './index.js';

const ZONE = 'America/New_York';

// Three days around the end of daylight saving time.
const gameArbitrary = fc.tuple(fc.nat(3 * 24 * 60), fc.integer({ min: 10, max: 240 })).map(([offset, minutes]) => {
  const startsAt = addMinutes('2026-10-31T00:00:00Z', offset);
  return { startsAt, endsAt: addMinutes(startsAt, minutes), venue: 'Court 1', status: 'scheduled' };
});

const isCovered = (game, scope) => isCoveredByClosure(game, getClosureWindow(scope, ZONE));

test('a game is covered by the whole-day closure of its local start date only', () => {
  const property = fc.property(gameArbitrary, game => {
    const dates = [-1, 0, 1].map(offset => addDays(dayOf(game.startsAt, ZONE), offset));
    assert.deepEqual(
      dates.map(date => isCovered(game, { date })),
      [false, true, false],
    );
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test('two closures that split a day cover every game of that day', () => {
  const property = fc.property(gameArbitrary, fc.constantFrom('01:30', '12:00', '19:15'), (game, splitTime) => {
    const date = dayOf(game.startsAt, ZONE);
    assert.ok(isCovered(game, { date, toTime: splitTime }) || isCovered(game, { date, fromTime: splitTime }));
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});
