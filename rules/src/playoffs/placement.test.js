import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { addMinutes, atLocal, clockOf, dayOf } from '../time/index.js';
import { placeMatches, resolveBracket } from './index.js';

const TIME_ZONE = 'America/New_York';
const createVenue = (name, fields) => ({ name, hours: [], closedDates: [], ...fields });
const createCourts = courtCount => range(1, courtCount + 1).map(number => createVenue(`Court ${number}`));
const createTeams = teamCount => range(teamCount).map(index => ({ id: `team${index + 1}` }));

const DEFAULT_SETTINGS = {
  firstDate: '2026-10-27',
  nights: [],
  fromTime: '19:00',
  toTime: '23:00',
  venues: createCourts(1),
  gameMinutes: 60,
  timeZone: TIME_ZONE,
  now: new Date('2026-10-01T00:00Z'),
};

function createExistingGame(clock, fields) {
  const startsAt = atLocal(DEFAULT_SETTINGS.firstDate, clock, TIME_ZONE);
  return { startsAt, endsAt: addMinutes(startsAt, 60), ...fields };
}

const placeGames = (teams, settings, existingGames = []) =>
  placeMatches(resolveBracket(teams), { ...DEFAULT_SETTINGS, ...settings }, existingGames);
const listStarts = games =>
  games.map(({ startsAt }) => `${dayOf(startsAt, TIME_ZONE).slice(5)} ${clockOf(startsAt, TIME_ZONE)}`);

function checkRandomPlacements(assertGames) {
  const scenario = fc.record({
    teamCount: fc.integer({ min: 2, max: 64 }),
    venues: fc.integer({ min: 1, max: 4 }).map(createCourts),
    gameMinutes: fc.constantFrom(25, 45, 60, 90),
    oneRoundPerDay: fc.boolean(),
  });
  const property = fc.property(scenario, ({ teamCount, ...settings }) =>
    assertGames(placeGames(createTeams(teamCount), settings), teamCount),
  );
  fc.assert(property, { seed: 5, numRuns: 40 });
}

test('every game is placed when there is room', () => {
  checkRandomPlacements((games, teamCount) => assert.equal(games.length, teamCount - 1));
});

test('no game starts before an earlier round has ended', () => {
  checkRandomPlacements(games => {
    for (const game of games)
      assert.ok(games.every(other => other.round >= game.round || other.endsAt <= game.startsAt));
  });
});

test('no venue hosts overlapping games', () => {
  checkRandomPlacements(games => {
    for (const game of games) {
      const sameVenueGames = games.filter(other => other !== game && other.venue === game.venue);
      assert.ok(sameVenueGames.every(other => other.endsAt <= game.startsAt || game.endsAt <= other.startsAt));
    }
  });
});

test('with 4 teams and 3 free courts, the final starts after both semifinals end', () => {
  assert.deepEqual(listStarts(placeGames(createTeams(4), { venues: createCourts(3) })), [
    '10-27 19:00',
    '10-27 19:00',
    '10-27 20:00',
  ]);
});

test('weekly rounds keep their local time across a clock change', () => {
  const games = placeGames(createTeams(3), { nights: [2], oneRoundPerDay: true });
  assert.deepEqual(
    games.map(game => game.startsAt.toISOString()),
    ['2026-10-27T23:00:00.000Z', '2026-11-04T00:00:00.000Z'],
  );
});

test('an existing game blocks every slot that it overlaps at its venue, however the name is typed', () => {
  const games = placeGames(createTeams(2), {}, [createExistingGame('19:30', { venue: 'court  1' })]);
  assert.deepEqual(listStarts(games), ['10-27 21:00']);
});

test('a later round avoids the other games of any team that could reach it', () => {
  const games = placeGames(createTeams(3), {}, [createExistingGame('20:00', { venue: 'Field', awayTeamId: 'team3' })]);
  assert.deepEqual(listStarts(games), ['10-27 19:00', '10-27 21:00']);
});

test('a team is not placed in its blocked time', () => {
  const teams = [{ id: 'team1', blockedTimes: [{ weekday: 2, toTime: '20:30' }] }, { id: 'team2' }];
  assert.deepEqual(listStarts(placeGames(teams)), ['10-27 21:00']);
});

test('a venue is used only on open dates and within its hours', () => {
  const venue = createVenue('Gym', {
    hours: [{ weekdays: [2, 4], fromTime: '20:15', toTime: '22:00' }],
    closedDates: [{ firstDate: '2026-10-27' }],
  });
  assert.deepEqual(listStarts(placeGames(createTeams(2), { venues: [venue] })), ['10-29 20:15']);
});

test('a slot that has already started is skipped', () => {
  const now = atLocal('2026-10-27', '19:10', TIME_ZONE);
  assert.deepEqual(listStarts(placeGames(createTeams(2), { now })), ['10-27 20:00']);
});

test('hours shorter than one game place nothing', () => {
  assert.deepEqual(placeGames(createTeams(2), { toTime: '19:30' }), []);
});
