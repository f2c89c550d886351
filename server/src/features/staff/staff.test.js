import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@pinnie/rules/time';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { appointScorekeeper, verifyEmail } from '../../../../test/support/staff.js';

const server = await serverForTests();
const FINAL = { status: 'final', homeScore: 2, awayScore: 1 };

async function createScorekeeperFixture() {
  const campus = await server.campus();
  const matchup = await campus.matchup();
  const scorekeeper = await appointScorekeeper(server, campus, await campus.student(), matchup.league);
  return { campus, scorekeeper, ...matchup };
}

async function appointAdmin(campus) {
  const student = await campus.student();
  await verifyEmail(server, student);
  await campus.admin.put(`/staff/${student.id}`, { role: 'admin' });
  return student;
}

test('an appointed admin has access with their existing session', async () => {
  const secondAdmin = await appointAdmin(await server.campus());
  assert.equal((await secondAdmin.get('/staff')).items.length, 2);
});

test('a removed admin is refused on their next request', async () => {
  const campus = await server.campus();
  const secondAdmin = await appointAdmin(campus);
  await campus.admin.delete(`/staff/${secondAdmin.id}`);
  await assert.rejects(secondAdmin.get('/staff'), /: 403 /);
});

test('an unverified email address cannot be appointed', async () => {
  const campus = await server.campus();
  const student = await campus.student();
  await assert.rejects(campus.admin.put(`/staff/${student.id}`, { role: 'admin' }), /409 They must confirm/);
});

test('the last admin cannot be removed', async () => {
  const { admin } = await server.campus();
  await assert.rejects(admin.delete(`/staff/${admin.id}`), /409 A school needs at least one admin/);
});

test('the last admin cannot become a scorekeeper', async () => {
  const campus = await server.campus();
  await assert.rejects(appointScorekeeper(server, campus, campus.admin, await campus.league()), /409 A school needs/);
});

test('when two admins remove each other concurrently, only one succeeds', async () => {
  const campus = await server.campus();
  const secondAdmin = await appointAdmin(campus);
  const replies = await Promise.all([
    campus.admin.send('DELETE', `/staff/${secondAdmin.id}`),
    secondAdmin.send('DELETE', `/staff/${campus.admin.id}`),
  ]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 403]);
});

test("a scorekeeper cannot be assigned another school's league", async () => {
  const campus = await server.campus();
  const foreignLeague = await (await server.campus()).league();
  await assert.rejects(appointScorekeeper(server, campus, await campus.student(), foreignLeague), /: 404 /);
});

test('a scorekeeper keeps the participant role', async () => {
  const { scorekeeper, league } = await createScorekeeperFixture();
  const { role, scorekeeperOf } = await scorekeeper.get('/me');
  assert.deepEqual([role, scorekeeperOf], ['participant', [league.id]]);
});

test('a scorekeeper can mark a game of their league final', async () => {
  const { scorekeeper, game } = await createScorekeeperFixture();
  assert.equal((await scorekeeper.patch(`/games/${game.id}`, FINAL)).status, 'final');
});

test("a scorekeeper cannot score their own team's game", async () => {
  const { scorekeeper, home, game } = await createScorekeeperFixture();
  await scorekeeper.post('/teams/join', { inviteCode: home.inviteCode });
  await assert.rejects(scorekeeper.patch(`/games/${game.id}`, FINAL), /: 403 /);
});

test('a scorekeeper cannot move or call off a game', async () => {
  const { scorekeeper, game } = await createScorekeeperFixture();
  for (const change of [{ status: 'cancelled' }, { status: 'postponed' }, { ...FINAL, venue: 'Court 9' }]) {
    await assert.rejects(scorekeeper.patch(`/games/${game.id}`, change), /: 403 /);
  }
});

test('a scorekeeper cannot edit a called-off game', async () => {
  const { campus, scorekeeper, game } = await createScorekeeperFixture();
  await campus.admin.patch(`/games/${game.id}`, { homeScore: 7, awayScore: 3 });
  await campus.admin.post(`/games/${game.id}/suspend`, { reason: 'Lightning' });
  await scorekeeper.send('PATCH', `/games/${game.id}`, { homeScore: null });
  await scorekeeper.send('PATCH', `/games/${game.id}`, { homeRating: 3, reason: 'Edited' });
  const { homeScore, statusReason } = await campus.admin.get(`/games/${game.id}`);
  assert.deepEqual([homeScore, statusReason], [7, 'Lightning']);
});

test('a removed scorekeeper is refused on their next request', async () => {
  const { campus, scorekeeper, game } = await createScorekeeperFixture();
  await campus.admin.delete(`/staff/${scorekeeper.id}`);
  await assert.rejects(scorekeeper.patch(`/games/${game.id}`, FINAL), /: 403 /);
});

test("a scorekeeper's scoresheets exclude other leagues", async () => {
  const { campus, scorekeeper, game } = await createScorekeeperFixture();
  await campus.matchup({ game: { startsAt: game.startsAt, venue: 'Court 2' } });
  const { items } = await scorekeeper.get(`/scoresheets?date=${dayOf(game.startsAt, campus.school.timezone)}`);
  const gameIds = items.map(scoresheet => scoresheet.id);
  assert.deepEqual(gameIds, [game.id]);
});
