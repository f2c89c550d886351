import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, createLines } from '../../../test/support/playerLines.js';
import { computeHonors } from './index.js';

const listHolders = (code, lines) =>
  computeHonors(lines)
    .filter(honor => honor.code === code)
    .map(honor => honor.userId);

test('players with equal point totals share top scorer', () => {
  const lines = [
    ...createLines(2, { userId: 'a', points: 5 }),
    createLine({ userId: 'b', points: 10 }),
    createLine({ userId: 'c', points: 9 }),
  ];
  assert.deepEqual(listHolders('topScorer', lines), ['a', 'b']);
});

test('floating-point error does not break a tie for most valuable player', () => {
  const lines = [...createLines(3, { userId: 'a', fantasy: 1.2 }), createLine({ userId: 'b', fantasy: 3.6 })];
  assert.deepEqual(listHolders('mostValuable', lines), ['a', 'b']);
});

test('best sportsmanship requires half as many rated games as the most-rated player', () => {
  const lines = [
    ...createLines(4, { userId: 'a', sportsmanship: 4 }),
    ...createLines(2, { userId: 'b', sportsmanship: 4.5 }),
    createLine({ userId: 'c', sportsmanship: 5 }),
  ];
  assert.deepEqual(listHolders('sportsmanship', lines), ['b']);
});

test('a league without stats, ratings or a final has no honors', () => {
  assert.deepEqual(computeHonors(createLines(3)), []);
});

test('runner-up includes a roster member who missed the final', () => {
  assert.deepEqual(listHolders('runnerUp', [createLine({ userId: 'a', result: null, isChampionship: true })]), ['a']);
});

test('a final that both teams forfeit has no runner-up', () => {
  assert.deepEqual(computeHonors([createLine({ result: null, opponentResult: 'loss', isChampionship: true })]), []);
});
