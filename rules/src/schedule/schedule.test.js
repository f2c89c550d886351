import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import { atLocal } from '../time/index.js';
import { buildSlots, countRequiredGames, createBoard, findDropProblem, measureFairness } from './index.js';
import { listRequiredPairs } from './pairings.js';

const TIMEZONE = 'America/New_York';
const SETTINGS = {
  firstDate: '2026-10-27',
  lastDate: '2026-11-03',
  weekdays: [2],
  fromTime: '19:00',
  toTime: '20:00',
  venues: ['Court 1'],
  leagueVenues: [],
};
const NOW = new Date('2026-10-01');

const createContext = ({ division, venue, linked = [] } = {}) => ({
  timezone: TIMEZONE,
  divisions: [{ id: 'd', name: 'Open', gameMinutes: 60, nights: [], ...division }],
  teams: [...'ABCD'].map(id => ({ id, name: id, divisionId: 'd', blockedTimes: [] })),
  venues: [{ name: 'Court 1', hours: [], closedDates: [], ...venue }],
  linked,
  publishedGames: [],
  reservations: [],
});

const createGame = (pair, date, time, venue = 'Court 1') => ({
  id: pair,
  divisionId: 'd',
  homeTeamId: pair[0],
  awayTeamId: pair[1],
  startsAt: atLocal(date, time, TIMEZONE).toISOString(),
  venue,
});

const listStarts = (context, settings) =>
  buildSlots(context, { ...SETTINGS, ...settings })
    .get('d')
    .map(slot => slot.startsAt);

test('a weekly slot keeps its local time across a clock change', () => {
  assert.deepEqual(listStarts(createContext()), ['2026-10-27T23:00:00.000Z', '2026-11-04T00:00:00.000Z']);
});

test('a closed date has no slots', () => {
  const venue = { closedDates: [{ firstDate: '2026-10-27', lastDate: null }] };
  assert.deepEqual(listStarts(createContext({ venue })), ['2026-11-04T00:00:00.000Z']);
});

test("a division's own nights and hours replace those of the draft", () => {
  const division = { nights: [6], fromTime: '23:00', toTime: '00:00' };
  assert.deepEqual(listStarts(createContext({ division })), ['2026-11-01T03:00:00.000Z']);
});

test("keepsLeagueDates ends the slots on the league's last date", () => {
  const division = { firstDate: null, lastDate: '2026-10-31' };
  assert.deepEqual(listStarts(createContext({ division }), { keepsLeagueDates: true }), ['2026-10-27T23:00:00.000Z']);
});

test('a capped season has as many games as the cap allows, and no team exceeds it', () => {
  const formatArbitrary = fc.record({ meetings: fc.constantFrom(1, 2), gameCap: fc.integer({ min: 1, max: 20 }) });
  const property = fc.property(fc.nat(15), formatArbitrary, (teamCount, format) => {
    const pairs = listRequiredPairs({ teams: range(teamCount), ...format });
    assert.equal(pairs.length, countRequiredGames(teamCount, format));
    assert.ok(Object.values(countBy(pairs.flat())).every(count => count <= format.gameCap));
    assert.ok(Object.values(countBy(pairs, pair => [...pair].sort())).every(count => count <= format.meetings));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

const FAIRNESS_CASES = {
  sameDay: [createGame('AB', '2026-10-27', '19:00'), createGame('CA', '2026-10-27', '21:00')],
  consecutiveDays: [createGame('AB', '2026-10-27', '19:00'), createGame('CA', '2026-10-28', '19:00')],
  weekSpread: [createGame('AB', '2026-10-27', '19:00'), createGame('CA', '2026-10-29', '19:00')],
  homeAway: [createGame('AB', '2026-10-27', '19:00'), createGame('AC', '2026-11-03', '19:00')],
  lateShare: ['AB', 'AC', 'AD'].map((pair, index) => createGame(pair, `2026-10-2${index}`, '22:00')),
  linkedOverlap: [createGame('AB', '2026-10-27', '19:00'), createGame('CD', '2026-10-27', '19:30', 'Court 2')],
};

for (const [measure, games] of Object.entries(FAIRNESS_CASES)) {
  test(`measureFairness names the team that has a ${measure} fault`, () => {
    const context = createContext({ linked: [['A', 'D']] });
    const findings = measureFairness(createBoard(context, games), buildSlots(context, SETTINGS))[measure];
    assert.deepEqual(new Set(findings.map(finding => finding.team.name)), new Set('A'));
  });
}

function getDropProblem(games, target) {
  const context = createContext();
  return findDropProblem(createBoard(context, games), buildSlots(context, SETTINGS), games[0], target, NOW);
}

test('two games that share a team can swap slots', () => {
  const games = [createGame('AB', '2026-10-27', '19:00'), createGame('AC', '2026-11-03', '19:00')];
  assert.equal(getDropProblem(games, { ...games[1], game: games[1] }), null);
});

test("a drop outside the division's slots is refused", () => {
  const target = { startsAt: atLocal('2026-10-28', '19:00', TIMEZONE).toISOString(), venue: 'Court 1' };
  assert.equal(
    getDropProblem([createGame('AB', '2026-10-27', '19:00')], target).key,
    'rules.schedule.problems.notInDivision',
  );
});
