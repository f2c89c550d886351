import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countAttendance, getRequiredPlayerCount, getShortTeamWarningTime } from './index.js';

const SEED = 20_270_108;
const answerLists = fc.array(fc.constantFrom(true, false, null), { maxLength: 15 });
const requiredCounts = fc.integer({ min: 1, max: 11 });

const isShort = (answers, requiredCount) => countAttendance(answers, requiredCount).isShort;

test('a large enough roster with no answers is not short', () => {
  assert.equal(isShort([null, null, null, null, null], 5), false);
});

test('four in, two out and one unanswered is short when five are required', () => {
  assert.equal(isShort([true, true, true, true, false, false, null], 5), true);
});

test('answering yes never makes a team short', () => {
  const property = fc.property(
    answerLists,
    requiredCounts,
    (answers, count) => isShort([...answers, null], count) || !isShort([...answers, true], count),
  );
  fc.assert(property, { seed: SEED });
});

test('answering no never stops a team from being short', () => {
  const property = fc.property(
    answerLists,
    requiredCounts,
    (answers, count) => !isShort([...answers, null], count) || isShort([...answers, false], count),
  );
  fc.assert(property, { seed: SEED });
});

test("the sport's required player count is capped at minRoster", () => {
  assert.equal(getRequiredPlayerCount({ minRoster: 3, playersNeeded: null }, { playersNeeded: 5 }), 3);
});

test('the warning for an evening game is due at 09:00 local time, also on a DST change', () => {
  const warningTime = getShortTeamWarningTime('2026-11-02T02:00:00Z', 'America/New_York');
  assert.equal(warningTime.toISOString(), '2026-11-01T14:00:00.000Z');
});

test('the warning for a morning game is due three hours before it', () => {
  const warningTime = getShortTeamWarningTime('2026-10-10T13:00:00Z', 'America/New_York');
  assert.equal(warningTime.toISOString(), '2026-10-10T10:00:00.000Z');
});
