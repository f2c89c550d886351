import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_SPORTS } from '../sports/index.js';
import { classifyMargin, selectHighlights, selectPollWinners } from './index.js';

const BASKETBALL = BUILT_IN_SPORTS.find(sport => sport.key === 'basketball');

for (const [homeScore, awayScore, expected] of [
  [0, 0, 'tie'],
  [1, 0, 'close'],
  [48, 51, 'close'],
  [2, 0, 'clear'],
  [1, 6, 'wide'],
]) {
  test(`the margin of ${homeScore}-${awayScore} is ${expected}`, () => {
    assert.equal(classifyMargin({ homeScore, awayScore }), expected);
  });
}

test('highlights exclude penalties and zero values', () => {
  const highlights = selectHighlights(BASKETBALL, { points: 0, assists: 1, fouls: 5 });
  assert.deepEqual(
    highlights.map(({ stat }) => stat.key),
    ['assists'],
  );
});

test('votes outrank the fantasy score', () => {
  const nominees = [
    { voteCount: 1, fantasy: 30 },
    { voteCount: 2, fantasy: 0 },
  ];
  assert.deepEqual(selectPollWinners(nominees), [nominees[1]]);
});

test('a tied vote goes to the higher fantasy score', () => {
  const nominees = [
    { voteCount: 2, fantasy: 4 },
    { voteCount: 2, fantasy: 9 },
  ];
  assert.deepEqual(selectPollWinners(nominees), [nominees[1]]);
});

test('nominees with equal votes and fantasy scores share the award', () => {
  const nominees = [
    { voteCount: 2, fantasy: 4 },
    { voteCount: 2, fantasy: 4 },
  ];
  assert.equal(selectPollWinners(nominees).length, 2);
});
