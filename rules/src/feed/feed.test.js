import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildGameEvents, groupConsecutiveUnlocks } from './index.js';

/** Each result is two letters, the winner then the loser, and is played one day after the previous one. */
const createGames = results =>
  results.map(([homeTeamId, awayTeamId], index) => ({
    id: index,
    homeTeamId,
    awayTeamId,
    status: 'final',
    homeScore: 2,
    awayScore: 1,
    startsAt: new Date(Date.UTC(2026, 9, index + 1)),
  }));

function buildLastEvent(results, lastGameFields) {
  const games = createGames(results);
  Object.assign(games.at(-1), lastGameFields);
  return buildGameEvents(games).get(results.length - 1);
}

test('the third consecutive win is a streak and the second is not', () => {
  assert.equal(buildLastEvent(['AB', 'AC']).kind, 'result');
  assert.deepEqual(buildLastEvent(['AB', 'AC', 'AD']), { kind: 'streak', winnerTeamId: 'A', winStreak: 3 });
});

test('a loss resets the win streak', () => {
  assert.equal(buildLastEvent(['AB', 'AC', 'DA', 'AE']).winStreak, 1);
});

test('an upset needs three earlier games from both teams', () => {
  assert.equal(buildLastEvent(['AB', 'AB', 'BA']).kind, 'result');
  assert.equal(buildLastEvent(['AB', 'AB', 'AB', 'BA']).kind, 'upset');
});

test('a 1-2 team that beats a 2-1 team is not an upset', () => {
  assert.equal(buildLastEvent(['BA', 'AB', 'AB', 'BA']).kind, 'result');
});

test('a forfeit has an event only in a championship', () => {
  const forfeit = { status: 'forfeit', forfeitedBy: 'away' };
  assert.equal(buildLastEvent(['AB'], forfeit), undefined);
  assert.equal(buildLastEvent(['AB'], { ...forfeit, isChampionship: true }).kind, 'title');
});

test('events do not depend on the order of the input', () => {
  const result = fc.shuffledSubarray(['A', 'B', 'C', 'D'], { minLength: 2, maxLength: 2 });
  const property = fc.property(fc.array(result), results => {
    const games = createGames(results);
    assert.deepEqual(buildGameEvents(games.toReversed()), buildGameEvents(games));
  });
  fc.assert(property, { seed: 1 });
});

test('only consecutive unlocks share a group', () => {
  const events = ['unlock', 'unlock', 'result', 'result', 'unlock'].map(kind => ({ kind }));
  assert.deepEqual(
    groupConsecutiveUnlocks(events).map(group => group.length),
    [2, 1, 1, 1],
  );
});
