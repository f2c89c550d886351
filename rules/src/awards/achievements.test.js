import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, createLines } from '../../../test/support/playerLines.js';
import { BUILT_IN_SPORTS } from '../sports/index.js';
import {
  BUILT_IN_ACHIEVEMENTS,
  MEASURES,
  computeAwards,
  evaluateAchievement,
  findNearestAchievement,
} from './index.js';
import strings from './strings.en.js';

const WIN = { result: 'win' };
const createTitleFields = index => ({ ...WIN, isChampionship: true, leagueId: `league ${index}` });

// For each game measure, the lines that give it exactly `value`.
const LINE_FACTORIES = {
  games: value => createLines(value),
  sports: value => createLines(value * 2, index => ({ sport: `sport ${index % value}` })),
  seasons: value => createLines(value * 2, index => ({ season: `season ${index % value}` })),
  teams: value => createLines(value * 2, index => ({ teamId: `team ${index % value}` })),
  attendanceStreak: value => [createLine(), createLine({ result: null }), ...createLines(value)],
  playoffGames: value => [createLine(), ...createLines(value, { isPlayoff: true })],
  championshipGames: value => [createLine({ isPlayoff: true }), ...createLines(value, { isChampionship: true })],
  lateGames: value => [createLine({ localHour: 21 }), ...createLines(value, { localHour: 22 })],
  gamesInDay: value => [...createLines(1), ...createLines(value, { localDay: 'same day' })],
  wins: value => [createLine({ result: null, teamResult: 'win' }), ...createLines(value, WIN)],
  ties: value => [createLine(), ...createLines(value, { result: 'tie' })],
  winStreak: value => [createLine(WIN), createLine({ result: 'tie' }), ...createLines(value, WIN)],
  playoffWins: value => [createLine(WIN), ...createLines(value, { ...WIN, isPlayoff: true })],
  shutouts: value => [
    createLine({ ...WIN, teamScore: null, opponentScore: null }),
    ...createLines(value, { ...WIN, opponentScore: 0 }),
  ],
  closeWins: value => [createLine({ teamScore: 19 }), ...createLines(value, { ...WIN, teamScore: 21 })],
  bounceBacks: value => createLines(value * 4 + 3, index => (index % 4 === 2 ? WIN : {})),
  championships: value => [createLine({ isChampionship: true }), ...createLines(value, createTitleFields)],
  points: value => createLines(value, { points: 1 }),
  fantasyInGame: value => createLines(2, { fantasy: value }),
  scoringStreak: value => [createLine({ points: 2 }), createLine(), ...createLines(value, { points: 2 })],
  doubleDoubles: value =>
    createLines(value + 1, index => ({ countedValues: { points: 10, rebounds: index ? 10 : 9 } })),
  statTotal: (value, { sport, stat }) => createLines(value, { sport, countedValues: { [stat]: 1 } }),
  statInGame: (value, { sport, stat }) => createLines(2, { sport, countedValues: { [stat]: value } }),
  fairGames: value => createLines(value + 1, index => ({ sportsmanship: index ? 4 : 3.9 })),
  fairStreak: value => createLines(value + 2, index => ({ sportsmanship: index === 1 ? 3 : 4 })),
  perfectRatings: value => createLines(value + 1, index => ({ sportsmanship: index ? 5 : 4 })),
  perfectRatingLosses: value => createLines(value + 1, index => ({ sportsmanship: 5, result: index ? 'loss' : 'tie' })),
  captainGames: value => [createLine(), ...createLines(value, { wasCaptain: true })],
  captainTeams: value => createLines(value + 1, index => ({ wasCaptain: index > 0, teamId: `team ${index}` })),
  captainChampionships: value =>
    createLines(value + 1, index => ({ ...createTitleFields(index), wasCaptain: index > 0 })),
  playerOfGame: value => [createLine(), ...createLines(value, { isPlayerOfGame: true })],
};

function createHistory(achievement, value) {
  const { measure } = achievement;
  return MEASURES[measure].source === 'games'
    ? { lines: LINE_FACTORIES[measure](value, achievement), counts: {} }
    : { lines: [], counts: { [measure]: value } };
}

const getAchievement = code => BUILT_IN_ACHIEVEMENTS.find(achievement => achievement.code === code);
const evaluateLines = (code, lines) => evaluateAchievement(getAchievement(code), { lines, counts: {} });

for (const achievement of BUILT_IN_ACHIEVEMENTS) {
  const { code, threshold } = achievement;
  test(`${code} is locked at ${threshold - 1} and earned at ${threshold}`, () => {
    const belowThreshold = evaluateAchievement(achievement, createHistory(achievement, threshold - 1));
    const atThreshold = evaluateAchievement(achievement, createHistory(achievement, threshold));
    assert.deepEqual([belowThreshold.isEarned, belowThreshold.progress], [false, threshold - 1]);
    assert.deepEqual([atThreshold.isEarned, atThreshold.progress], [true, threshold]);
  });
}

test('every achievement has a unique code with a title', () => {
  assert.deepEqual(BUILT_IN_ACHIEVEMENTS.map(({ code }) => code).sort(), Object.keys(strings.titles).sort());
});

test('every built-in sport has an achievement for one of its stats', () => {
  for (const { key, stats } of BUILT_IN_SPORTS) {
    const statKeys = stats.map(stat => stat.key);
    assert.ok(
      BUILT_IN_ACHIEVEMENTS.some(({ sport, stat }) => sport === key && statKeys.includes(stat)),
      key,
    );
  }
});

test('at least half of the achievements can be earned without a win', () => {
  const earnable = BUILT_IN_ACHIEVEMENTS.filter(achievement => {
    const { lines, counts } = createHistory(achievement, achievement.threshold);
    return evaluateAchievement(achievement, { lines: lines.filter(line => line.teamResult !== 'win'), counts })
      .isEarned;
  });
  assert.ok(earnable.length >= BUILT_IN_ACHIEVEMENTS.length / 2);
});

test('an achievement links to the game that first reached its threshold', () => {
  assert.equal(evaluateLines('tenWins', createLines(12, WIN)).line.gameId, 'game 9');
});

test('a streak achievement stays earned after the streak ends', () => {
  assert.equal(evaluateLines('heatingUp', [...createLines(3, WIN), createLine()]).isEarned, true);
});

test('an achievement with a sport ignores the same stat in another sport', () => {
  assert.equal(evaluateLines('hatTrick', [createLine({ sport: 'hockey', countedValues: { goals: 3 } })]).progress, 0);
});

test('two championship games in one league give one trophy', () => {
  const lines = createLines(2, { ...WIN, isChampionship: true });
  assert.equal(computeAwards([], { lines, counts: {} }).length, 1);
});

test('the nearest achievement of a new player is First Game', () => {
  assert.equal(findNearestAchievement(BUILT_IN_ACHIEVEMENTS, { lines: [], counts: {} }).code, 'firstGame');
});

test('the nearest achievement is never a secret one', () => {
  const history = { lines: createLines(2, { result: 'tie' }), counts: {} };
  assert.equal(
    findNearestAchievement(['evenSteven', 'gymRat', 'regular'].map(getAchievement), history).code,
    'regular',
  );
});
