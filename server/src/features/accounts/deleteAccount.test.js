import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pinnie/rules/time';
import difference from 'lodash/difference.js';
import { createAccountHistory, findTablesContaining } from '../../../../test/support/accountHistory.js';
import { signInAgain, signUp, unique } from '../../../../test/support/campus.js';
import { createBookedClass, getBookingStates } from '../../../../test/support/fitness.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

async function getDeletionError(user) {
  const { status, body } = await user.send('DELETE', '/me');
  return [status, body.code];
}

async function createUserWithHistory() {
  const campus = await server.campus();
  const nameParts = [`Quilla${unique()}`, `Zarnowski${unique()}`];
  const user = await campus.student({ displayName: nameParts.join(' '), emailOptIn: true });
  await server.db.updateTable('users').set({ emailProvedAt: new Date() }).where('id', '=', user.id).execute();
  await createAccountHistory(campus, user);
  await server.runJobs();
  server.clock.advance(3 * DAY_MS);
  await server.runJobs();
  return { user, identifiers: [...nameParts, user.email, user.id] };
}

/** Creates a final game in which `player`, who is not a captain, scored 15 points. */
async function createPlayedGame() {
  const campus = await server.campus();
  const { league, home, game } = await campus.matchup({ size: 2 });
  const player = home.players[1];
  await campus.final(game, 21, 18, { stats: [{ userId: player.id, values: { points: 15 } }] });
  return { campus, league, home, game, player };
}

test("no table holds a deleted user's name, address or id", async () => {
  const { user, identifiers } = await createUserWithHistory();
  const tablesWithCopies = ['change_log', 'idempotency_keys', 'inbox', 'notices', 'score_writes'];
  assert.deepEqual(difference(tablesWithCopies, await findTablesContaining(server.db, identifiers)), []);
  await user.delete('/me', undefined, { 'idempotency-key': unique() });
  assert.deepEqual(await findTablesContaining(server.db, identifiers), []);
});

test('deletion also erases the history at a previous school', async () => {
  const { user, identifiers } = await createUserWithHistory();
  await user.patch('/me', { schoolId: (await server.campus()).school.id });
  await user.delete('/me');
  assert.deepEqual(await findTablesContaining(server.db, identifiers), []);
});

test('a past game shows the stat line as "Former player"', async () => {
  const { campus, game, player } = await createPlayedGame();
  await player.delete('/me');
  const line = (await campus.admin.get(`/games/${game.id}`)).boxScore.find(({ values }) => values?.points === 15);
  assert.deepEqual([line.displayName, line.userId, line.jerseyNumber], ['Former player', null, null]);
});

test('deletion leaves the standings unchanged', async () => {
  const { campus, league, player } = await createPlayedGame();
  const getRecords = async () =>
    (await campus.admin.get(`/divisions/${league.divisionId}/standings`)).items.map(row => [
      row.teamId,
      row.wins,
      row.points,
    ]);
  const expected = await getRecords();
  await player.delete('/me');
  assert.deepEqual(await getRecords(), expected);
});

test('a captain must transfer the role before deletion', async () => {
  const { home, player } = await createPlayedGame();
  assert.deepEqual(await getDeletionError(home.captain), [409, 'teams.transferBeforeLeaving']);
  await home.captain.put(`/teams/${home.id}/captain`, { userId: player.id });
  assert.equal((await home.captain.send('DELETE', '/me')).status, 204);
});

test("a school's last admin cannot delete the account", async () => {
  const { admin } = await server.campus();
  assert.deepEqual(await getDeletionError(admin), [409, 'schools.lastAdmin']);
});

test('deletion frees a booked spot for the waitlist', async () => {
  const { students } = await createBookedClass(await server.campus(), 3);
  await students[0].delete('/me');
  assert.deepEqual(await getBookingStates([students[2]]), ['booked']);
});

test('deletion ends the sessions on other devices', async () => {
  const user = await signUp(server.origin);
  const otherDevice = await signInAgain(user);
  await user.delete('/me');
  assert.equal((await otherDevice.send('GET', '/me')).status, 401);
});

test("another user's idempotency key still replays after its reply is scrubbed", async () => {
  const { campus, home, player } = await createPlayedGame();
  const student = await campus.student();
  const joinTeam = () => student.post('/teams/join', { inviteCode: home.inviteCode }, { 'idempotency-key': 'join' });
  await joinTeam();
  await player.delete('/me');
  const replay = await joinTeam();
  assert.deepEqual([replay.id, replay.members], [home.id, undefined]);
});

test('a stored reply keeps a field that has the deleted name only inside a longer word', async () => {
  const campus = await server.campus();
  const [user, captain] = [await campus.student({ displayName: 'Al' }), await campus.student()];
  const fields = { divisionId: (await campus.league()).divisionId, name: 'Alpha Dogs' };
  const createTeam = () => captain.post('/teams', fields, { 'idempotency-key': 'create' });
  const expected = await createTeam();
  await user.delete('/me');
  assert.deepEqual(await createTeam(), expected);
});
