import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../time/index.js';
import { computeWeeklyStreak } from './index.js';

const toWeek = index => addDays('2026-09-06', 7 * index);
const computeStreak = (activeIndexes, gameIndexes, currentIndex) =>
  computeWeeklyStreak({
    activeWeeks: activeIndexes.map(toWeek),
    gameWeeks: gameIndexes.map(toWeek),
    currentWeek: toWeek(currentIndex),
  });

test('a missed week with games resets the current streak and keeps the longest', () => {
  assert.deepEqual(computeStreak([0, 1, 3], [0, 1, 2, 3], 3), { current: 1, longest: 2 });
});

test('the unfinished current week does not reset the streak', () => {
  assert.equal(computeStreak([0, 1], [0, 1, 2], 2).current, 2);
});

test('inserting a week with no games never changes a streak', () => {
  const weekIndexes = fc.uniqueArray(fc.nat(12));
  const property = fc.property(weekIndexes, weekIndexes, fc.nat(12), (activeIndexes, gameIndexes, breakIndex) => {
    const shiftIndex = index => (index >= breakIndex ? index + 1 : index);
    assert.deepEqual(
      computeStreak(activeIndexes.map(shiftIndex), gameIndexes.map(shiftIndex), 13),
      computeStreak(activeIndexes, gameIndexes, 12),
    );
  });
  fc.assert(property, { seed: 1 });
});
