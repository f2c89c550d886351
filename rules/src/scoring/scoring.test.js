import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SIDES } from '../games/index.js';
import { BUILT_IN_SPORTS, pointsOf } from '../sports/index.js';
import { applyKeyPress, createRestoreChange, listKeypadKeys, parseResultInput, revertKeyPress } from './index.js';

const OPTIONS = { seed: 1 };
const BLANK_SCORESHEET = { homeScore: 0, awayScore: 0, players: SIDES.map(side => ({ userId: side, values: {} })) };
const FINAL_GAME = { status: 'final', homeTeamId: 'home', awayTeamId: 'away', homeScore: 21, awayScore: 18 };

const playedGameArbitrary = fc.constantFrom(...BUILT_IN_SPORTS).chain(sport => {
  const keyPressArbitrary = fc
    .tuple(fc.constantFrom(...SIDES), fc.constantFrom(...listKeypadKeys(sport)))
    .map(([side, key]) => ({ side, userId: side, key }));
  return fc.record({ sport: fc.constant(sport), keyPresses: fc.array(keyPressArbitrary) });
});

test("key presses keep a team's score equal to its players' points", () => {
  const property = fc.property(playedGameArbitrary, ({ sport, keyPresses }) => {
    const { homeScore, awayScore, players } = keyPresses.reduce(applyKeyPress, BLANK_SCORESHEET);
    const playerPoints = players.map(player => pointsOf(sport, player.values));
    assert.deepEqual(playerPoints, [homeScore, awayScore]);
  });
  fc.assert(property, OPTIONS);
});

test('reverting every key press restores the blank scoresheet', () => {
  const property = fc.property(playedGameArbitrary, ({ keyPresses }) => {
    const scoresheet = keyPresses.reduce(applyKeyPress, BLANK_SCORESHEET);
    assert.deepEqual(keyPresses.reduceRight(revertKeyPress, scoresheet), BLANK_SCORESHEET);
  });
  fc.assert(property, OPTIONS);
});

test("each built-in sport's keypad covers exactly its stats", () => {
  for (const sport of BUILT_IN_SPORTS) {
    const statKeys = listKeypadKeys(sport).flatMap(key => Object.keys(key.values));
    assert.deepEqual(new Set(statKeys), new Set(sport.stats.map(stat => stat.key)), sport.key);
  }
});

test('a sport without a scoring stat gets a +1 key for the team', () => {
  assert.deepEqual(listKeypadKeys({ key: 'chess', stats: [] }), [{ statKey: null, values: {}, points: 1 }]);
});

test('an undo never makes a score negative', () => {
  const keyPress = { side: 'home', userId: null, key: { values: {}, points: 3 } };
  assert.equal(revertKeyPress({ ...BLANK_SCORESHEET, homeScore: 1 }, keyPress).homeScore, 0);
});

test('restoring a running score keeps a final game final', () => {
  const { status, homeScore } = createRestoreChange(FINAL_GAME, { status: 'in_progress', homeScore: 4, awayScore: 2 });
  assert.deepEqual([status, homeScore], ['final', 4]);
});

test('a forfeit cannot be restored onto a final game', () => {
  assert.equal(createRestoreChange(FINAL_GAME, { status: 'forfeit', forfeitedBy: 'home' }), null);
});

test('two typed numbers parse as a final', () => {
  assert.deepEqual(parseResultInput({}, { home: '21', away: '0' }).change, {
    status: 'final',
    homeScore: 21,
    awayScore: 0,
  });
});

test('a typed F names the side that forfeited', () => {
  const inputs = [
    { home: 'f', away: '' },
    { home: '2', away: 'F' },
    { home: 'F', away: 'f' },
  ];
  const forfeitingSides = inputs.map(input => parseResultInput({}, input).change.forfeitedBy);
  assert.deepEqual(forfeitingSides, ['home', 'away', 'both']);
});

test('an invalid cell is reported with its side', () => {
  for (const away of ['', ' ', '-1', '1.5', 'x', '1000']) {
    assert.equal(parseResultInput({}, { home: '3', away }).side, 'away', away);
  }
});

test('a typed tie is rejected in a playoff game', () => {
  assert.equal(parseResultInput({ isPlayoff: true }, { home: '3', away: '3' }).problem.key, 'rules.games.playoffTie');
});
