import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pinnie/rules/time';
import { createGameDay } from '../../../../test/support/closures.js';
import { getFutureDay } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const listTasks = async ({ admin }) =>
  (await admin.get('/admin/tasks')).items.map(({ kind, count, link }) => [kind, count, link]);
const loadSetup = async ({ admin }) => (await admin.get('/admin/tasks')).setup;

test('the board has the games of one local day', async () => {
  const { campus, admin, home, away, game, date, getInstant } = await createGameDay(await server.campus());
  const lateGame = await campus.game(home, away, { startsAt: getInstant('23:00') });
  await campus.game(home, away, { startsAt: getFutureDay(campus, 3).getInstant('00:00') });
  const { games } = await admin.get(`/admin/tonight?date=${date}`);
  assert.deepEqual(
    games.map(({ id }) => id),
    [game.id, lateGame.id],
  );
});

test('check-ins are counted against the rosters of started games only', async () => {
  const { campus, admin, league, home, game, date, getInstant } = await createGameDay(await server.campus());
  await campus.game(await campus.team(league), await campus.team(league), { startsAt: getInstant('21:00') });
  await admin.post(`/games/${game.id}/check-ins`, { checkIns: [{ userId: home.captain.id, checkedIn: true }] });
  assert.deepEqual((await admin.get(`/admin/tonight?date=${date}`)).checkIns, { checkedInCount: 1, rosterCount: 2 });
});

test('forfeit rates are those of the latest two seasons with results', async () => {
  const campus = await server.campus();
  const fall = await campus.matchup({ league: { season: 'Fall' }, game: { startsAt: campus.inDays(-100) } });
  const spring = await campus.matchup({ league: { season: 'Spring' }, game: { startsAt: campus.inDays(-3) } });
  await campus.matchup({ league: { season: 'Summer' } });
  await campus.admin.patch(`/games/${fall.game.id}`, { status: 'forfeit', forfeitedBy: 'both' });
  await campus.final(spring.game, 2, 1);
  assert.deepEqual((await campus.admin.get('/admin/tonight')).forfeitRates, [
    { season: 'Spring', rate: 0 },
    { season: 'Fall', rate: 1 },
  ]);
});

test('a past game without a result is a task and a menu count', async () => {
  const { campus, admin, home, away } = await createGameDay(await server.campus());
  await campus.game(home, away, { startsAt: campus.inDays(-1) });
  assert.deepEqual(await listTasks(campus), [['missingScores', 1, '/admin/scores?tab=missing']]);
  assert.equal((await admin.get('/admin/counts')).counts.scores, 1);
});

test('a postponed game is a task that links to the make-up screen', async () => {
  const { campus, callOff } = await createGameDay(await server.campus());
  await callOff();
  assert.deepEqual(await listTasks(campus), [['postponedGames', 1, '/admin/make-ups']]);
});

test('a short team within 24 hours is a task that links to its game', async () => {
  const campus = await server.campus();
  const { game, home } = await campus.matchup({ game: { startsAt: campus.inDays(0.5) } });
  await home.captain.put(`/games/${game.id}/attendance`, { isAttending: false });
  assert.deepEqual(await listTasks(campus), [['shortTeam', 0, `/games/${game.id}`]]);
});

test('a league without a schedule becomes a task when registration closes', async () => {
  const campus = await server.campus();
  const league = await campus.league({ regCloses: campus.inDays(1) });
  await Promise.all([campus.team(league), campus.team(league)]);
  assert.deepEqual(await listTasks(campus), []);
  server.clock.advance(2 * DAY_MS);
  assert.deepEqual(await listTasks(campus), [['unscheduledLeague', 1, `/admin/schedule?leagueId=${league.id}`]]);
});

test('a league with all games played is a task that links to its playoffs', async () => {
  const { campus, league, game } = await createGameDay(await server.campus());
  await campus.final(game, 2, 1);
  assert.deepEqual(await listTasks(campus), [['playoffsDue', 1, `/admin/leagues/${league.id}/playoffs`]]);
});

test('setup progress starts empty in a new school', async () => {
  assert.deepEqual(await loadSetup(await server.campus()), { venueCount: 0, league: null });
});

test('setup progress counts only the teams that reach minRoster', async () => {
  const campus = await server.campus();
  const league = await campus.league({ minRoster: 2 });
  await Promise.all([campus.team(league, { size: 2 }), campus.team(league, { size: 1 })]);
  assert.equal((await loadSetup(campus)).league.eligibleTeamCount, 1);
});

test('setup ends with the first game', async () => {
  const { campus } = await createGameDay(await server.campus());
  assert.equal(await loadSetup(campus), null);
});

async function createSearchableRecords(campus) {
  const league = await campus.league({ name: 'Copa Muñoz' });
  await campus.team(league, { name: 'Muñoz United', profile: { displayName: 'José Muñoz' } });
}

test('search finds players, teams and leagues of the own school, ignoring case and accents', async () => {
  const campus = await server.campus();
  await createSearchableRecords(campus);
  await createSearchableRecords(await server.campus());
  const { players, teams, leagues } = await campus.admin.get('/admin/search?q=MUNOZ');
  const names = [...players, ...teams, ...leagues].map(result => result.displayName ?? result.name);
  assert.deepEqual(names, ['José Muñoz', 'Muñoz United', 'Copa Muñoz']);
});
