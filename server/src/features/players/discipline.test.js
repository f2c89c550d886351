import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, atLocal, dayOf } from '@pinnie/rules/time';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const reason = 'Shoved an opponent';

async function createFixture() {
  const campus = await server.campus();
  const player = await campus.student();
  return {
    campus,
    player,
    today: dayOf(server.clock.now(), campus.school.timezone),
    suspendPlayer: fields => campus.admin.put(`/players/${player.id}/suspension`, { reason, ...fields }),
    ejectPlayer: fields => campus.admin.post(`/players/${player.id}/ejections`, { reason, ...fields }),
    listFilteredIds: async filter =>
      (await campus.admin.get(`/players?filter=${filter}`)).items.map(item => item.userId),
  };
}

const isSuspended = async player => (await player.get('/me/discipline')).suspension !== null;

test("a suspension ends at midnight after its last day in the school's time zone", async () => {
  const { campus, player, today, suspendPlayer } = await createFixture();
  await suspendPlayer({ lastDate: addDays(today, 2) });
  server.clock.set(atLocal(addDays(today, 2), '23:58', campus.school.timezone));
  assert.equal(await isSuspended(player), true);
  server.clock.set(atLocal(addDays(today, 3), '00:00', campus.school.timezone));
  assert.equal(await isSuspended(player), false);
});

test('a last day in the past is rejected', async () => {
  const { today, suspendPlayer } = await createFixture();
  await assert.rejects(suspendPlayer({ lastDate: addDays(today, -1) }), /400 Choose today or a later day/);
});

test('reinstating ends an open-ended suspension', async () => {
  const { campus, player, suspendPlayer } = await createFixture();
  await suspendPlayer();
  await campus.admin.delete(`/players/${player.id}/suspension`);
  assert.equal(await isSuspended(player), false);
});

test('concurrent suspensions leave one active', async () => {
  const { campus, player, suspendPlayer } = await createFixture();
  await Promise.all(Array.from({ length: 6 }, () => suspendPlayer()));
  const { suspensions } = await campus.admin.get(`/players/${player.id}`);
  assert.equal(suspensions.filter(suspension => suspension.isActive).length, 1);
});

test('a suspension applies to a new account with the address of a deleted one', async () => {
  const { campus, player, suspendPlayer } = await createFixture();
  await suspendPlayer();
  await player.delete('/me');
  assert.equal(await isSuspended(await campus.student({ email: player.email })), true);
});

test('a suspension does not follow the address to another school', async () => {
  const { player, suspendPlayer } = await createFixture();
  await suspendPlayer();
  await player.delete('/me');
  const otherCampus = await server.campus();
  assert.equal(await isSuspended(await otherCampus.student({ email: player.email })), false);
});

test("a deleted account's suspension keeps neither its user id nor its reason", async () => {
  const { player, suspendPlayer } = await createFixture();
  const { id } = await suspendPlayer();
  await player.delete('/me');
  const row = await server.db
    .selectFrom('suspensions')
    .select(['userId', 'reason'])
    .where('id', '=', id)
    .executeTakeFirst();
  assert.deepEqual(row, { userId: null, reason: '' });
});

test('a suspension notifies the player', async () => {
  const { player, suspendPlayer } = await createFixture();
  await suspendPlayer();
  assert.equal((await player.get('/me/inbox')).items[0].title, 'You are suspended from play');
});

test('an ejection awaits review until it is dismissed', async () => {
  const { campus, player, ejectPlayer, listFilteredIds } = await createFixture();
  const { id } = await ejectPlayer();
  assert.deepEqual(await listFilteredIds('ejected'), [player.id]);
  await campus.admin.post(`/ejections/${id}/dismiss`);
  assert.deepEqual(await listFilteredIds('ejected'), []);
});

test("a suspension decides the player's pending ejection", async () => {
  const { player, ejectPlayer, suspendPlayer, listFilteredIds } = await createFixture();
  await ejectPlayer();
  await suspendPlayer();
  assert.deepEqual([await listFilteredIds('ejected'), await listFilteredIds('suspended')], [[], [player.id]]);
});

test('an ejection from a game that the player is not in is rejected', async () => {
  const { campus, ejectPlayer } = await createFixture();
  const { game } = await campus.matchup();
  await assert.rejects(ejectPlayer({ gameId: game.id }), /400 This player is on neither team/);
});

test('the ejection of a player who changed school is no longer a task', async () => {
  const { campus, player, ejectPlayer } = await createFixture();
  await ejectPlayer();
  await player.patch('/me', { schoolId: (await server.campus()).school.id });
  assert.deepEqual((await campus.admin.get('/admin/tasks')).items, []);
});
