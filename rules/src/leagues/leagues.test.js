import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, clockOf, dayOf } from '../time/index.js';
import { listScheduleWeeks, shiftLeagueDates } from './index.js';

const TIME_ZONE = 'America/New_York';
const createTeams = names => [...names].map(name => ({ id: name }));
const createGame = (date, [homeTeamId, awayTeamId], fields) => ({ date, homeTeamId, awayTeamId, ...fields });
const listByes = (names, games) =>
  listScheduleWeeks(createTeams(names), games).map(week => week.byes.map(bye => [bye.id, bye.date]));

test('each team of an odd division has a bye in the week that it does not play', () => {
  const games = [createGame('2026-09-15', 'BC'), createGame('2026-09-01', 'AB'), createGame('2026-09-08', 'AC')];
  assert.deepEqual(listByes('ABC', games), [[['C', null]], [['B', null]], [['A', null]]]);
});

test('byes name their date when a week has several rounds', () => {
  const games = [createGame('2026-09-01', 'AB'), createGame('2026-09-03', 'AC')];
  assert.deepEqual(listByes('ABC', games), [
    [
      ['C', '2026-09-01'],
      ['B', '2026-09-03'],
    ],
  ]);
});

test('a team that is not in the schedule has no byes', () => {
  assert.deepEqual(listByes('ABCD', [createGame('2026-09-01', 'AB'), createGame('2026-09-01', 'AC')]), [[]]);
});

test('an even division has no byes when a round spans two weeks', () => {
  assert.deepEqual(listByes('ABCD', [createGame('2026-09-05', 'AB'), createGame('2026-09-06', 'CD')]), [[], []]);
});

test('a playoff week has no byes', () => {
  const games = [
    createGame('2026-09-01', 'AB'),
    createGame('2026-09-01', 'BC'),
    createGame('2026-09-08', 'AC', { isPlayoff: true }),
  ];
  assert.deepEqual(listByes('ABC', games), [[], []]);
});

test('a copied league opens on the chosen date at the same local time', () => {
  const property = fc.property(fc.integer({ min: -400, max: 400 }), dayCount => {
    const date = addDays('2026-09-01', dayCount);
    const [{ regOpens }] = shiftLeagueDates([{ regOpens: '2026-09-02T03:00Z' }], date, TIME_ZONE);
    assert.deepEqual([dayOf(regOpens, TIME_ZONE), clockOf(regOpens, TIME_ZONE)], [date, '23:00']);
  });
  fc.assert(property, { seed: 2, numRuns: 100 });
});

test('the leagues of a copied season keep their distance from each other', () => {
  const leagues = [
    { regOpens: '2026-09-11T13:00Z', firstDate: '2026-10-01' },
    { regOpens: '2026-09-01T13:00Z', firstDate: null },
  ];
  assert.deepEqual(
    shiftLeagueDates(leagues, '2027-01-01', TIME_ZONE).map(league => league.firstDate),
    ['2027-01-31', null],
  );
});
