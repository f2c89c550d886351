import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import pick from 'lodash/pick.js';
import { startMemoryServer } from '../../dev/standIns/memoryServer/index.js';
import { PASSWORD, campusOf, enter } from '../support/campus.js';
import { apiClient, outcome } from '../support/client.js';
import { serverForTests } from '../support/serverForTests.js';

const realServer = await serverForTests();

async function createMemoryCampus() {
  const adminCredentials = { email: 'director@example.edu', password: PASSWORD };
  const memoryServer = await startMemoryServer(adminCredentials);
  after(() => memoryServer.stop());
  return campusOf(await enter(memoryServer.origin, 'login', adminCredentials));
}

const assertFields = (actual, expected) => assert.deepEqual(pick(actual, Object.keys(expected)), expected);

for (const [serverName, createCampus] of [
  ['the real server', () => realServer.campus()],
  ['the in-memory server', createMemoryCampus],
]) {
  describe(serverName, () => {
    test('signs up a participant who can join the school', async () => {
      const campus = await createCampus();
      const student = await campus.student({ displayName: 'Maya' });
      assertFields(await student.get('/me'), { displayName: 'Maya', role: 'participant', schoolId: campus.school.id });
    });

    test('rejects a wrong password with 401', async () => {
      const { admin } = await createCampus();
      const response = admin.send('POST', '/auth/login', { email: admin.email, password: 'wrong' });
      assert.deepEqual(await outcome(response), [401, 'The email or password is not right']);
    });

    test('rotates the refresh token', async () => {
      const { admin } = await createCampus();
      const { refreshToken } = admin.session;
      const refreshedClient = apiClient(admin.origin, await admin.post('/auth/refresh', { refreshToken }));
      assert.equal((await refreshedClient.get('/me')).id, admin.id);
      assert.equal((await admin.send('POST', '/auth/refresh', { refreshToken })).status, 401);
    });

    test('rejects single sign-on at a school without a provider', async () => {
      const { admin, school } = await createCampus();
      const { status, body } = await admin.send('POST', '/auth/sso', { schoolId: school.id });
      assert.deepEqual([status, body.code], [404, 'sso.notConfigured']);
    });

    test('rejects a request without a session with 401', async () => {
      const { admin } = await createCampus();
      assert.equal((await apiClient(admin.origin).send('GET', '/leagues')).status, 401);
    });

    test('lists leagues', async () => {
      const campus = await createCampus();
      const league = await campus.league({ name: 'Co-Rec' });
      const { items, next } = await campus.admin.get('/leagues');
      assert.deepEqual([items.length, next], [1, null]);
      assertFields(items[0], { id: league.id, name: 'Co-Rec', status: 'open', program: 'intramural' });
    });

    test("lists a division's games", async () => {
      const campus = await createCampus();
      const { league, game } = await campus.matchup();
      const { items } = await campus.admin.get(`/games?divisionId=${league.divisionId}`);
      assertFields(items[0], { id: game.id, status: 'scheduled', version: 1 });
    });

    test('rejects joining a full team with 409', async () => {
      const campus = await createCampus();
      const { inviteCode } = await campus.team(await campus.league({ maxRoster: 2 }), { size: 2 });
      const student = await campus.student();
      assert.deepEqual(await outcome(student.send('POST', '/teams/join', { inviteCode })), [409, 'Team is full']);
    });

    test('repeats the first response for an idempotency key', async () => {
      const campus = await createCampus();
      const [{ divisionId }, student] = [await campus.league(), await campus.student()];
      const createTeam = () => student.post('/teams', { divisionId, name: 'Net Gains' }, { 'Idempotency-Key': 'key' });
      assert.deepEqual(await createTeam(), await createTeam());
    });

    test("rejects a participant's score with 403", async () => {
      const { home, game } = await (await createCampus()).matchup();
      assert.equal((await home.captain.send('PATCH', `/games/${game.id}`, { homeScore: 1 })).status, 403);
    });

    test('counts a final in lifetime stats', async () => {
      const campus = await createCampus();
      const { home, game } = await campus.matchup();
      await campus.final(game, 21, 18);
      assertFields((await home.captain.get('/me/stats')).items[0], { sport: 'basketball', games: 1, wins: 1 });
    });

    test('answers a conflicting score with the latest write and a flag', async () => {
      const campus = await createCampus();
      const { game } = await campus.matchup();
      await campus.final(game, 21, 18, { version: game.version, deviceId: 'office' });
      const response = await campus.final(game, 20, 18, { version: game.version, deviceId: 'phone', ageMs: 60_000 });
      assert.deepEqual([response.conflict, response.homeScore, response.overruled.homeScore], [true, 21, 20]);
    });

    test('waitlists a booking for a full class', async () => {
      const campus = await createCampus();
      const { id } = await campus.admin.post('/classes', { title: 'Yoga', startsAt: campus.inDays(1), capacity: 1 });
      const bookClass = async () => (await (await campus.student()).post('/bookings', { classId: id })).state;
      assert.deepEqual([await bookClass(), await bookClass()], ['booked', 'waitlisted']);
    });

    test("counts a league notice's recipients", async () => {
      const campus = await createCampus();
      const { league } = await campus.matchup({ size: 2 });
      const notice = { audience: { type: 'league', refId: league.id }, title: 'Hi', body: 'Hello', channels: [] };
      assert.equal((await campus.admin.post('/notices', notice)).recipientCount, 4);
    });

    test('rejects a notice without a title with 400', async () => {
      const { admin } = await createCampus();
      const notice = { audience: { type: 'everyone' }, title: '', body: 'Hello', channels: [] };
      const { status, body } = await admin.send('POST', '/notices', notice);
      assert.deepEqual([status, Object.keys(body.fields)], [400, ['title']]);
    });

    test('ends the session of a deleted account', async () => {
      const student = await (await createCampus()).student();
      assert.equal((await student.send('DELETE', '/me')).status, 204);
      assert.equal((await student.send('GET', '/me')).status, 401);
    });

    test("rejects deleting a captain's account with 409", async () => {
      const { home } = await (await createCampus()).matchup({ size: 2 });
      const response = home.captain.send('DELETE', '/me');
      assert.deepEqual(await outcome(response), [409, 'First name a new captain for Net Gains']);
    });
  });
}
