import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@pinnie/rules/time';
import { createGameDay } from '../../../../test/support/closures.js';
import { createBookedClass } from '../../../../test/support/fitness.js';
import { createPlayoffs, getLeagueStatus } from '../../../../test/support/leagues.js';
import { getInboxTitles } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const undoClosure = (admin, { id }) => admin.post(`/closures/${id}/undo`);

test('undo restores a cancelled game and notifies its players', async () => {
  const { admin, game, home, callOff, loadGame } = await createGameDay(await server.campus());
  await undoClosure(admin, await callOff({ status: 'cancelled' }));
  const { status, statusReason } = await loadGame(game);
  assert.deepEqual([status, statusReason], ['scheduled', null]);
  assert.deepEqual(await getInboxTitles(home.captain), ['Your game is back on', 'Your game is cancelled']);
});

test('undo restores a class and notifies its students', async () => {
  const { campus, admin, getInstant, callOff } = await createGameDay(await server.campus());
  const { students } = await createBookedClass(campus, 1, { startsAt: getInstant('07:00') });
  await undoClosure(admin, await callOff());
  assert.deepEqual(await getInboxTitles(students[0]), ['Your class is back on', 'Your class is cancelled']);
});

test('undo resumes a suspended game with its score', async () => {
  const { admin, game, callOff, loadGame } = await createGameDay(await server.campus());
  await admin.patch(`/games/${game.id}`, { status: 'in_progress', homeScore: 12, awayScore: 9 });
  await undoClosure(admin, await callOff());
  const { status, homeScore } = await loadGame(game);
  assert.deepEqual([status, homeScore], ['in_progress', 12]);
});

test('a cancelled game becomes postponed when its venue was booked meanwhile', async () => {
  const { campus, admin, league, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff({ status: 'cancelled' });
  await campus.game(await campus.team(league), await campus.team(league), { startsAt: game.startsAt });
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).status, 'postponed');
});

test('a game stays postponed when one of its teams was scheduled elsewhere meanwhile', async () => {
  const { campus, admin, league, home, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff();
  await campus.game(home, await campus.team(league), { startsAt: game.startsAt, venue: 'Court 2' });
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).status, 'postponed');
});

test('undo keeps an accepted make-up', async () => {
  const { campus, admin, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff();
  const startsAt = campus.inDays(9);
  await admin.post('/make-ups', { games: [{ gameId: game.id, startsAt, venue: 'Court 1' }] });
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).startsAt, startsAt);
});

test('undo skips a game that a later closure called off again', async () => {
  const { admin, game, callOff, loadGame } = await createGameDay(await server.campus());
  const firstClosure = await callOff({ status: 'cancelled' });
  await admin.post(`/games/${game.id}/reopen`);
  await callOff({ status: 'cancelled' });
  await undoClosure(admin, firstClosure);
  assert.equal((await loadGame(game)).status, 'cancelled');
});

test('a second undo is a 409', async () => {
  const { admin, callOff } = await createGameDay(await server.campus());
  const closure = await undoClosure(admin, await callOff());
  assert.equal((await admin.send('POST', `/closures/${closure.id}/undo`)).status, 409);
});

test('undo leaves a game cancelled when its league was closed meanwhile', async () => {
  const { admin, league, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff({ status: 'cancelled' });
  await admin.post(`/leagues/${league.id}/status`, { action: 'close' });
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).status, 'cancelled');
});

test('undo forfeits the game of a team that withdrew meanwhile', async () => {
  const { admin, home, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff({ status: 'cancelled' });
  await home.captain.post(`/teams/${home.id}/withdraw`);
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).forfeitedBy, 'home');
});

test('undo does not restore a final to before its rescheduled semifinal', async () => {
  const campus = await server.campus();
  const { admin } = campus;
  const [semifinal, , final] = (await createPlayoffs(campus, 4)).games;
  const date = dayOf(final.startsAt, campus.school.timezone);
  const closure = await admin.post('/closures', { date, status: 'postponed', reason: 'Lightning' });
  await admin.patch(`/games/${semifinal.id}`, { startsAt: campus.inDays(40) });
  await undoClosure(admin, closure);
  assert.equal((await admin.get(`/games/${final.id}`)).status, 'postponed');
});

test('undo reopens a league that completed while one of its championships was cancelled', async () => {
  const { campus, admin, league, home, away, callOff, getInstant } = await createGameDay(await server.campus());
  await campus.game(home, away, { isChampionship: true, startsAt: getInstant('21:00') });
  const otherChampionship = await campus.game(home, away, { isChampionship: true, startsAt: campus.inDays(9) });
  const closure = await callOff({ status: 'cancelled' });
  await campus.final(otherChampionship, 2, 1);
  await undoClosure(admin, closure);
  assert.equal(await getLeagueStatus(campus, league), 'active');
});

test('undo leaves a game cancelled when one of its teams moved to another division', async () => {
  const { admin, league, home, game, callOff, loadGame } = await createGameDay(await server.campus());
  const closure = await callOff({ status: 'cancelled' });
  const divisions = [...league.divisions, { name: 'Second', maxTeams: 4 }];
  const [, secondDivision] = (await admin.patch(`/leagues/${league.id}`, { divisions })).divisions;
  await admin.post(`/teams/${home.id}/division`, { divisionId: secondDivision.id });
  await undoClosure(admin, closure);
  assert.equal((await loadGame(game)).status, 'cancelled');
});
