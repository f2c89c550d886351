import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findExclusion, getDefaultTeamCount, rankCandidates } from './index.js';

const createRow = (name, rank, wins, losses, fields) => ({
  id: name,
  name,
  divisionId: name[0],
  rank,
  wins,
  losses,
  ties: 0,
  points: 3 * wins,
  pointsFor: 0,
  pointsAgainst: 0,
  forfeits: 0,
  ...fields,
});
const listSeeds = (teams, league = {}) => rankCandidates(teams, league).qualified.map(team => team.name);

const TWO_DIVISIONS = [
  createRow('A1', 1, 4, 2),
  createRow('A2', 2, 3, 3),
  createRow('B1', 1, 3, 0),
  createRow('B2', 2, 1, 2),
];

test('ratings 3, 3 and 2 meet a threshold of 2.67', () => {
  assert.equal(findExclusion({ sportsmanshipAvg: 8 / 3 }, { playoffMinSportsmanship: 2.67 }), null);
});

test('an average of 2.66 misses a threshold of 2.67', () => {
  assert.equal(findExclusion({ sportsmanshipAvg: 2.66 }, { playoffMinSportsmanship: 2.67 }), 'sportsmanship');
});

test('an unrated team passes the sportsmanship gate', () => {
  assert.equal(findExclusion({ sportsmanshipAvg: null }, { playoffMinSportsmanship: 4 }), null);
});

test('a forfeit limit of 0 excludes only teams that forfeited', () => {
  const exclusions = [0, 1].map(forfeits => findExclusion({ forfeits }, { playoffMaxForfeits: 0 }));
  assert.deepEqual(exclusions, [null, 'forfeits']);
});

test('divisions are merged by rank and then points per game, whatever the input order', () => {
  const property = fc.property(fc.shuffledSubarray(TWO_DIVISIONS, { minLength: 4 }), teams =>
    assert.deepEqual(listSeeds(teams), ['B1', 'A1', 'A2', 'B2']),
  );
  fc.assert(property, { seed: 3, numRuns: 50 });
});

test('the team below an excluded one takes its rank', () => {
  const teams = TWO_DIVISIONS.map(team => ({ ...team, isWithdrawn: team.name === 'B1' }));
  assert.deepEqual(listSeeds(teams), ['A1', 'B2', 'A2']);
});

test('a team that was left out of a played schedule is excluded', () => {
  const { excluded } = rankCandidates(
    [createRow('A1', 1, 1, 0), createRow('A2', 2, 0, 0), createRow('A3', 3, 0, 1)],
    {},
  );
  assert.deepEqual(
    excluded.map(team => [team.name, team.exclusion]),
    [['A2', 'noGames']],
  );
});

test('only ties that the name broke are reported', () => {
  const teams = [
    createRow('A1', 1, 2, 1, { tiebreak: 'headToHead' }),
    createRow('A2', 2, 2, 1, { tiebreak: 'headToHead' }),
    createRow('A3', 3, 1, 2, { tiebreak: 'name' }),
    createRow('A4', 4, 1, 2, { tiebreak: 'name' }),
  ];
  assert.deepEqual(
    rankCandidates(teams, {}).qualified.map(team => team.tiedWith),
    [[], [], ['A4'], ['A3']],
  );
});

test('division winners with equal averages are tied', () => {
  const { qualified } = rankCandidates([createRow('A1', 1, 2, 0), createRow('B1', 1, 4, 0)], {});
  assert.deepEqual(qualified[0].tiedWith, ['B1']);
});

test('the default bracket never has more than 64 teams', () => {
  assert.equal(getDefaultTeamCount({ playoffTeams: 8 }, 10, 100), 64);
});
