import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { GAME_STATUSES, isCalledOff, reviseGame } from './index.js';

const STARTS_AT = '2026-10-06T23:00:00Z';
const SCHEDULED_GAME = { status: 'scheduled', homeTeamId: 'home', awayTeamId: 'away', startsAt: STARTS_AT };
const ALLOWED_TRANSITIONS = [
  'in_progress>final',
  'postponed>cancelled',
  'postponed>scheduled',
  'scheduled>cancelled',
  'scheduled>final',
  'scheduled>forfeit',
  'scheduled>in_progress',
  'scheduled>postponed',
];

const scoreArbitrary = fc.option(fc.nat(2));
const changeArbitrary = fc.record(
  {
    status: fc.constantFrom(...GAME_STATUSES),
    homeScore: scoreArbitrary,
    awayScore: scoreArbitrary,
    forfeitedBy: fc.constantFrom('home', 'away', 'both', null, null, null),
    startsAt: fc.constantFrom(STARTS_AT, '2026-10-13T23:00:00Z'),
  },
  { requiredKeys: [] },
);

/** Calls `assertStep(before, after)` for every accepted change in random sequences that start from a scheduled game. */
function checkAcceptedSteps(assertStep) {
  const property = fc.property(fc.boolean(), fc.array(changeArbitrary, { minLength: 20 }), (isPlayoff, changes) => {
    let game = { ...SCHEDULED_GAME, isPlayoff };
    for (const change of changes) {
      const { next } = reviseGame(game, change);
      if (next) assertStep(game, { ...game, ...next });
      game = { ...game, ...next };
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('the reachable status transitions are exactly the allowed ones', () => {
  const transitions = new Set();
  checkAcceptedSteps((before, after) => {
    if (before.status !== after.status) transitions.add(`${before.status}>${after.status}`);
  });
  assert.deepEqual([...transitions].sort(), ALLOWED_TRANSITIONS);
});

test('a game has both scores exactly when it is live or final', () => {
  checkAcceptedSteps((_before, game) => {
    const expectsScores = game.status === 'in_progress' || game.status === 'final';
    assert.deepEqual([game.homeScore !== null, game.awayScore !== null], [expectsScores, expectsScores]);
  });
});

test('forfeitedBy is set exactly when the game is a forfeit', () => {
  checkAcceptedSteps((_before, game) => assert.equal(game.forfeitedBy !== null, game.status === 'forfeit'));
});

test('a final playoff game is never tied', () => {
  checkAcceptedSteps((_before, game) => {
    if (game.isPlayoff && game.status === 'final') assert.notEqual(game.homeScore, game.awayScore);
  });
});

test('a called-off game rejects a result', () => {
  const games = GAME_STATUSES.map(status => ({ ...SCHEDULED_GAME, status })).filter(isCalledOff);
  const refusals = games.map(game => reviseGame(game, { status: 'final', homeScore: 1, awayScore: 0 }).refusal);
  assert.deepEqual(refusals, ['calledOff', 'calledOff']);
});
