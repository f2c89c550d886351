import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rankTeams } from './index.js';

const teamsOf = names => [...names].map(name => ({ id: name, name }));
const final = (homeTeamId, homeScore, awayScore, awayTeamId) => ({
  status: 'final',
  homeTeamId,
  awayTeamId,
  homeScore,
  awayScore,
});
const forfeit = (homeTeamId, awayTeamId, forfeitedBy) => ({ status: 'forfeit', homeTeamId, awayTeamId, forfeitedBy });
const order = (names, games) =>
  rankTeams(teamsOf(names), games)
    .map(row => row.name)
    .join('');

test('a circle of wins falls to point differential', () => {
  const rows = rankTeams(teamsOf('BCA'), [final('A', 10, 0, 'B'), final('B', 3, 0, 'C'), final('C', 1, 0, 'A')]);
  assert.deepEqual(
    rows.map(row => `${row.name} ${row.tiebreak}`),
    ['A differential', 'C differential', 'B differential'],
  );
});

test('a forfeit counts head-to-head and adds nothing to the differential', () => {
  const games = [forfeit('B', 'A', 'home'), final('C', 1, 0, 'A'), final('B', 9, 0, 'D'), final('C', 1, 0, 'D')];
  assert.equal(order('ABCD', games), 'CABD');
});

test('postponed and playoff games stay out of the table', () => {
  const games = [
    { ...final('A', 2, 0, 'B'), status: 'postponed' },
    { ...final('A', 2, 0, 'B'), isPlayoff: true },
    final('C', 0, 0, 'D'),
  ];
  assert.deepEqual(
    rankTeams(teamsOf('ABCD'), games).map(row => row.name + row.points + row.losses),
    ['C10', 'D10', 'A00', 'B00'],
  );
});

test('when neither team comes, both lose', () => {
  assert.deepEqual(
    rankTeams(teamsOf('AB'), [forfeit('A', 'B', 'both')]).map(row => [row.losses, row.points]),
    [
      [1, 0],
      [1, 0],
    ],
  );
});

test('among teams that have not all met, only beating or losing to all the others moves one', () => {
  const beatOne = [final('A', 1, 0, 'B'), final('B', 5, 0, 'X'), final('C', 9, 0, 'X')];
  assert.equal(order('ABCX', beatOne), 'CBAX');
  const beatBoth = [...beatOne, final('A', 1, 0, 'C'), final('B', 5, 0, 'Y'), final('C', 9, 0, 'Y')];
  assert.equal(order('ABCXY', beatBoth), 'ACBXY');
});

test('the table follows points, and does not depend on the order of teams or games', () => {
  const names = [...'ABCDEF'];
  const game = fc
    .tuple(
      fc.shuffledSubarray(names, { minLength: 2, maxLength: 2 }),
      fc.nat(2),
      fc.nat(2),
      fc.constantFrom(null, null, null, 'home', 'both'),
    )
    .map(([[home, away], homeScore, awayScore, by]) =>
      by ? forfeit(home, away, by) : final(home, homeScore, awayScore, away),
    );
  const property = fc.property(
    fc.array(game, { maxLength: 20 }),
    fc.shuffledSubarray(names, { minLength: 6 }),
    (games, shuffled) => {
      const rows = rankTeams(teamsOf(names), games);
      assert.deepEqual(rankTeams(teamsOf(shuffled), games.toReversed()), rows);
      rows.forEach((row, index) => {
        assert.equal(row.points, 3 * row.wins + row.ties);
        assert.ok(index === 0 || rows[index - 1].points >= row.points);
        assert.equal(
          row.tiebreak !== null,
          rows.some(other => other !== row && other.points === row.points),
        );
      });
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
