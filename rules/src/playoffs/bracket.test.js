import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { MAX_BRACKET_TEAMS, countRounds, getMatchTeamIds, resolveBracket } from './index.js';

const TEAM_COUNTS = range(2, MAX_BRACKET_TEAMS + 1);
const HOME_WIN = { status: 'final', homeScore: 1, awayScore: 0 };
const AWAY_WIN = { status: 'final', homeScore: 0, awayScore: 1 };
const DOUBLE_FORFEIT = { status: 'forfeit', forfeitedBy: 'both' };

const createSeeds = teamCount => range(1, teamCount + 1).map(seed => ({ id: `team${seed}` }));

/** Plays every playable match with `chooseResult(match, gameIndex)`, and returns the resolved matches. */
function playBracket(seeds, chooseResult) {
  const games = [];
  for (let round = 1; round <= countRounds(seeds.length); round++) {
    const playable = resolveBracket(seeds, games).filter(match => match.round === round && !match.winner.isDecided);
    for (const match of playable) games.push({ round, position: match.position, ...chooseResult(match, games.length) });
  }
  return resolveBracket(seeds, games);
}

function checkRandomBrackets(possibleResults, assertMatches) {
  const results = fc.array(fc.constantFrom(...possibleResults), { minLength: 63, maxLength: 63 });
  const property = fc.property(fc.constantFrom(...TEAM_COUNTS), results, (teamCount, gameResults) =>
    assertMatches(
      playBracket(createSeeds(teamCount), (_match, gameIndex) => gameResults[gameIndex]),
      teamCount,
    ),
  );
  fc.assert(property, { seed: 11, numRuns: 150 });
}

function assertEachTeamIsEliminatedOnceOrChampion(matches, teamCount) {
  const eliminatedTeams = matches.flatMap(({ home, away, winner }) =>
    [home.team, away.team].filter(team => team !== winner.team),
  );
  const seeds = [...eliminatedTeams, matches.at(-1).winner.team].filter(Boolean).map(team => team.seed);
  assert.deepEqual(
    seeds.sort((first, second) => first - second),
    range(1, teamCount + 1),
  );
}

test('a bracket of n teams has n - 1 games', () => {
  for (const teamCount of TEAM_COUNTS)
    assert.equal(resolveBracket(createSeeds(teamCount)).filter(match => !match.isBye).length, teamCount - 1);
});

test('byes go to the top seeds', () => {
  for (const teamCount of TEAM_COUNTS) {
    const byes = resolveBracket(createSeeds(teamCount)).filter(match => match.isBye);
    const expectedSeeds = range(1, 2 ** countRounds(teamCount) - teamCount + 1);
    assert.deepEqual(new Set(byes.map(match => match.winner.team.seed)), new Set(expectedSeeds));
  }
});

test('if the better seed always wins, every round pairs the best remaining seed with the worst', () => {
  for (const teamCount of TEAM_COUNTS) {
    const matches = playBracket(createSeeds(teamCount), ({ home, away }) =>
      home.team.seed < away.team.seed ? HOME_WIN : AWAY_WIN,
    );
    for (const { round, home, away } of matches.filter(match => !match.isBye))
      assert.equal(home.team.seed + away.team.seed, 2 ** (countRounds(teamCount) - round + 1) + 1);
  }
});

test('any sequence of wins ends with a champion', () => {
  checkRandomBrackets([HOME_WIN, AWAY_WIN], matches => assert.notEqual(matches.at(-1).winner.team, null));
});

test('every team but the champion is eliminated exactly once, also with double forfeits', () => {
  checkRandomBrackets([HOME_WIN, AWAY_WIN, DOUBLE_FORFEIT], assertEachTeamIsEliminatedOnceOrChampion);
});

test('with 5 teams, seed 1 reaches the final when seeds 4 and 5 both forfeit', () => {
  const matches = resolveBracket(createSeeds(5), [{ round: 1, position: 1, ...DOUBLE_FORFEIT }]);
  assert.deepEqual(getMatchTeamIds(matches.at(-1)), { homeTeamId: 'team1', awayTeamId: null });
});

test('a game in progress advances nobody', () => {
  const matches = resolveBracket(createSeeds(4), [{ round: 1, position: 0, ...HOME_WIN, status: 'in_progress' }]);
  assert.equal(matches.at(-1).home.isDecided, false);
});

test('a team that withdraws after its bye stays in the next round, as the absent side', () => {
  const [topSeed, ...otherSeeds] = createSeeds(3);
  const matches = resolveBracket(
    [{ ...topSeed, isWithdrawn: true }, ...otherSeeds],
    [{ round: 1, position: 1, ...HOME_WIN }],
  );
  const { home, absentSide } = matches.at(-1);
  assert.deepEqual([home.team.id, absentSide], ['team1', 'home']);
});
