import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyPick, computePickSplit, isOpenForPicks } from './index.js';

const GAME = { status: 'scheduled', startsAt: '2026-10-06T23:00:00Z', homeTeamId: 'A', awayTeamId: 'B' };
const BEFORE_START = new Date('2026-10-06T22:59:59Z');

test('picks close at the start time exactly', () => {
  assert.equal(isOpenForPicks(GAME, BEFORE_START), true);
  assert.equal(isOpenForPicks(GAME, new Date(GAME.startsAt)), false);
});

test('a rescheduled game that already has a score takes no picks', () => {
  assert.equal(isOpenForPicks({ ...GAME, homeScore: 0, awayScore: 2 }, BEFORE_START), false);
});

test('each side of the split is within half a percent of its exact share', () => {
  const property = fc.property(fc.nat(999), fc.integer({ min: 1, max: 999 }), (homeCount, awayCount) => {
    const { home, away } = computePickSplit({ homeCount, awayCount });
    return home + away === 100 && Math.abs(away - (100 * awayCount) / (homeCount + awayCount)) <= 0.5;
  });
  fc.assert(property, { seed: 1 });
});

test('any sequence of picks by one user counts once, for the last team', () => {
  const property = fc.property(fc.array(fc.constantFrom('A', 'B'), { minLength: 1 }), teamIds => {
    let summary = { homeCount: 0, awayCount: 0, myTeamId: null };
    for (const teamId of teamIds) summary = applyPick(GAME, summary, teamId);
    assert.deepEqual([summary.homeCount, summary.awayCount], teamIds.at(-1) === 'A' ? [1, 0] : [0, 1]);
  });
  fc.assert(property, { seed: 1 });
});
