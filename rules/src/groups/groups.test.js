import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import { DEFAULT_CUP_POINTS, computeCupEntries, getCupYear, parseGroupTable } from './index.js';

const TEAMS = [
  { id: 'a1', groupId: 'alpha' },
  { id: 'a2', groupId: 'alpha' },
  { id: 'b1', groupId: 'beta' },
  { id: 'b2', groupId: 'beta' },
];

const createGame = fields => ({ id: 'game', homeTeamId: 'a1', awayTeamId: 'b1', status: 'forfeit', ...fields });
const getLineKinds = (teamId, games) =>
  computeCupEntries(TEAMS, games, DEFAULT_CUP_POINTS)
    .find(entry => entry.teamId === teamId)
    ?.lines.map(({ kind }) => kind);
const parseCells = (...rows) => parseGroupTable(rows.map((cells, index) => ({ line: index + 1, cells })));

const gamesArbitrary = fc.array(
  fc
    .record({
      teams: fc.shuffledSubarray(TEAMS, { minLength: 2, maxLength: 2 }),
      status: fc.constantFrom('final', 'forfeit', 'postponed'),
      forfeitedBy: fc.constantFrom('home', 'away', 'both'),
      homeScore: fc.nat(2),
      awayScore: fc.nat(2),
    })
    .map(({ teams: [home, away], ...fields }) => createGame({ homeTeamId: home.id, awayTeamId: away.id, ...fields })),
);

test("the cup year changes at midnight on August 1 in the school's zone", () => {
  assert.equal(getCupYear('2026-08-01T03:59:00Z', 'America/New_York'), 2025);
  assert.equal(getCupYear('2026-08-01T04:00:00Z', 'America/New_York'), 2026);
});

test('a team that has only forfeited has no entry', () => {
  assert.equal(getLineKinds('a1', [createGame({ forfeitedBy: 'home' })]), undefined);
});

test('a forfeit win counts as played', () => {
  assert.deepEqual(getLineKinds('b1', [createGame({ forfeitedBy: 'home' })]), ['entry', 'win']);
});

test('a forfeit earns forfeit points in place of loss points', () => {
  const games = [createGame({ forfeitedBy: 'home' }), createGame({ status: 'final', homeScore: 1, awayScore: 1 })];
  assert.deepEqual(getLineKinds('a1', games), ['entry', 'forfeit', 'tie']);
});

test('a championship that both teams forfeit has no champion or runner-up', () => {
  const games = [createGame({ forfeitedBy: 'away' }), createGame({ forfeitedBy: 'both', isChampionship: true })];
  assert.deepEqual(getLineKinds('a1', games), ['entry', 'win', 'forfeit']);
});

test('a walkover in the championship makes a champion', () => {
  const final = createGame({ awayTeamId: null, forfeitedBy: 'away', isChampionship: true });
  assert.deepEqual(getLineKinds('a1', [final]), ['entry', 'win', 'champion']);
});

test('exactly one entry of each group counts, and it has the most points', () => {
  const property = fc.property(gamesArbitrary, games => {
    for (const entries of Object.values(groupBy(computeCupEntries(TEAMS, games, DEFAULT_CUP_POINTS), 'groupId'))) {
      const countedPoints = entries.filter(entry => entry.isCounted).map(entry => entry.points);
      assert.deepEqual(countedPoints, [Math.max(...entries.map(entry => entry.points))]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('entries do not depend on the order of the teams', () => {
  const property = fc.property(gamesArbitrary, games => {
    const expected = computeCupEntries(TEAMS, games, DEFAULT_CUP_POINTS);
    assert.deepEqual(computeCupEntries(TEAMS.toReversed(), games, DEFAULT_CUP_POINTS), expected);
  });
  fc.assert(property, { seed: 2 });
});

test('a table without a name column is rejected', () => {
  assert.equal(parseCells(['Alpha', 'Greek']).problem.key, 'rules.groups.missingHeader');
});

test('a table with two name columns is rejected', () => {
  assert.equal(parseCells(['Name', 'Chapter'], ['Ana', 'Alpha']).problem.key, 'rules.groups.ambiguousHeader');
});

test('a row of punctuation only is skipped', () => {
  assert.equal(parseCells(['Name'], ['-----'], ['Alpha']).rows.length, 1);
});

test('names that differ only in typographic punctuation are duplicates', () => {
  const { rows } = parseCells(['Name'], ["O'Brien-Lee House"], ['O’Brien–Lee House']);
  assert.equal(rows[1].problem.key, 'rules.groups.duplicateName');
});

test('each invalid row names its cause', () => {
  const { rows } = parseCells(
    ['Name', 'Type', 'Color'],
    ['', 'Greek'],
    ['x'.repeat(61)],
    ['A', 'Guild'],
    ['B', '', 'Plaid'],
  );
  const expected = ['missingName', 'nameTooLong', 'unknownKind', 'unknownColor'].map(key => `rules.groups.${key}`);
  assert.deepEqual(
    rows.map(({ problem }) => problem.key),
    expected,
  );
});
