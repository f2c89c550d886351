import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BUILT_IN_SPORTS } from '../sports/index.js';
import { settleLines } from './index.js';

const FOOTBALL = BUILT_IN_SPORTS.find(sport => sport.key === 'football');
const TEAMS = { homeTeamId: 'home', awayTeamId: 'away' };
const HOME_WIN = { ...TEAMS, status: 'final', homeScore: 12, awayScore: 6 };

const linesArbitrary = fc.array(
  fc.record({
    teamId: fc.constantFrom('home', 'away'),
    checkedIn: fc.boolean(),
    byDefault: fc.boolean(),
    statValues: fc.option(fc.record({ touchdowns: fc.nat(3), extraPoints: fc.nat(3) }), { freq: 2 }),
    rating: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
  }),
  { minLength: 1 },
);

const isInLineUp = line => line.checkedIn || line.byDefault || line.statValues !== null;

function checkSettledLines(game, assertLine) {
  const property = fc.property(linesArbitrary, lines => settleLines(game, FOOTBALL, lines).lines.forEach(assertLine));
  fc.assert(property, { seed: 1 });
}

test("a final gives the team's result to the line-up and to nobody else", () => {
  const resultByTeam = { home: 'win', away: 'loss' };
  checkSettledLines(HOME_WIN, line => assert.equal(line.result, isInLineUp(line) ? resultByTeam[line.teamId] : null));
});

test("a player's points are their stats weighted by the sport", () => {
  checkSettledLines(HOME_WIN, ({ statValues, points }) => {
    assert.equal(points, statValues ? 6 * statValues.touchdowns + statValues.extraPoints : 0);
  });
});

test('a forfeit counts only for the winning line-up', () => {
  checkSettledLines({ ...TEAMS, status: 'forfeit', forfeitedBy: 'away' }, line => {
    assert.equal(line.result, line.teamId === 'home' && isInLineUp(line) ? 'win' : null);
  });
});

test('a forfeit counts no stats', () => {
  checkSettledLines({ ...TEAMS, status: 'forfeit', forfeitedBy: 'away' }, line =>
    assert.deepEqual(line.countedValues, {}),
  );
});

test('a double forfeit counts for nobody', () => {
  checkSettledLines({ ...TEAMS, status: 'forfeit', forfeitedBy: 'both' }, line => assert.equal(line.result, null));
});

test('an unfinished game counts for nobody', () => {
  checkSettledLines({ ...HOME_WIN, status: 'in_progress' }, line => assert.equal(line.result, null));
});

test("an unrated player takes the team's rating", () => {
  checkSettledLines({ ...HOME_WIN, homeRating: 4, awayRating: 4 }, line => {
    assert.equal(line.sportsmanship, isInLineUp(line) ? (line.rating ?? 4) : null);
  });
});

test("an unrated team takes the mean of its players' ratings", () => {
  const lines = [5, 2, null].map(rating => ({ teamId: 'home', checkedIn: true, rating }));
  assert.equal(settleLines(HOME_WIN, FOOTBALL, lines).homeSportsmanship, 3.5);
});
