import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { findTablesContaining } from '../../../../test/support/accountHistory.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

async function createFixture() {
  const { home, game } = await campus.matchup({ size: 2 });
  return { home, game, player: home.players[1] };
}

const createStats = (player, points) => ({ stats: [{ userId: player.id, values: { points } }] });

async function listFormerPlayerLines(game) {
  const { boxScore } = await admin.get(`/games/${game.id}`);
  return boxScore.filter(line => line.userId === null).map(({ teamId, values }) => ({ teamId, values }));
}

test('a queued stat line of a deleted account is saved as a former player', async () => {
  const { home, game, player } = await createFixture();
  await player.delete('/me');
  await campus.final(game, 21, 18, createStats(player, 15));
  assert.deepEqual(await listFormerPlayerLines(game), [{ teamId: home.id, values: { points: 15 } }]);
});

test('a queued stat line of a deleted account replaces the line saved before the deletion', async () => {
  const { home, game, player } = await createFixture();
  await admin.patch(`/games/${game.id}`, { homeScore: 2, ...createStats(player, 2) });
  await player.delete('/me');
  await campus.final(game, 21, 18, createStats(player, 15));
  assert.deepEqual(await listFormerPlayerLines(game), [{ teamId: home.id, values: { points: 15 } }]);
});

test('a queued stat line does not store the id of a deleted account', async () => {
  const { game, player } = await createFixture();
  await player.delete('/me');
  await campus.final(game, 21, 18, createStats(player, 15));
  assert.deepEqual(await findTablesContaining(server.db, [player.id]), []);
});

test('a queued check-in of a deleted account puts a former player in the line-up', async () => {
  const { home, game, player } = await createFixture();
  await player.delete('/me');
  const checkIns = home.players.map(({ id }) => ({ userId: id, checkedIn: true }));
  await admin.post(`/games/${game.id}/check-ins`, { checkIns });
  await campus.final(game, 21, 18);
  assert.deepEqual(await listFormerPlayerLines(game), [{ teamId: home.id, values: null }]);
});

test('a deleted account that no write names is not in the line-up', async () => {
  const { game, player } = await createFixture();
  await player.delete('/me');
  await campus.final(game, 21, 18);
  assert.deepEqual(await listFormerPlayerLines(game), []);
});

test('a deleted account that no write names is not on the scoresheet', async () => {
  const { game, player } = await createFixture();
  await player.delete('/me');
  assert.equal((await admin.get(`/games/${game.id}/scoresheet`)).players.length, 3);
});

test('a queued stat line of a player who changed school is saved', async () => {
  const { game, player } = await createFixture();
  await player.patch('/me', { schoolId: (await server.campus()).school.id });
  await campus.final(game, 21, 18, createStats(player, 15));
  const { boxScore } = await admin.get(`/games/${game.id}`);
  assert.deepEqual(boxScore.find(line => line.userId === player.id).values, { points: 15 });
});

test('a stat line with an unknown user id is rejected', async () => {
  const { game } = await createFixture();
  const { status, body } = await admin.send('PATCH', `/games/${game.id}`, createStats({ id: randomUUID() }, 15));
  assert.deepEqual([status, body.code], [400, 'games.notInGame']);
});
