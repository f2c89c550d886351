import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../support/serverForTests.js';
import { connectSocket, getEventPayloads } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await serverForTests({ live: true });

async function watchTopics(context, client, topics) {
  const socket = await connectSocket(client);
  context.after(() => socket.close());
  socket.grantedTopics = await socket.emitWithAck('watch', topics);
  return socket;
}

/** Events arrive in order, so after one round trip the socket has every event that was sent before it. */
const flushEvents = socket => socket.emitWithAck('watch', []);

test('a stranger cannot connect', async () => {
  await assert.rejects(connectSocket(server.stranger), { message: 'noSession' });
});

test('an admin is granted staff topics', async context => {
  const campus = await server.campus();
  const socket = await watchTopics(context, campus.admin, ['games', 'staff:notices']);
  assert.deepEqual(socket.grantedTopics, ['games', 'staff:notices']);
});

test('a student is denied staff topics', async context => {
  const campus = await server.campus();
  const socket = await watchTopics(context, await campus.student(), ['games', 'staff:notices']);
  assert.deepEqual(socket.grantedTopics, ['games']);
});

test('a scorekeeper is denied staff topics', async context => {
  const campus = await server.campus();
  const [league, scorekeeper] = [await campus.league(), await campus.student()];
  await server.db
    .insertInto('scorekeepers')
    .values({ schoolId: campus.school.id, userId: scorekeeper.id, leagueId: league.id })
    .execute();
  const socket = await watchTopics(context, scorekeeper, ['games', 'staff:notices']);
  assert.deepEqual(socket.grantedTopics, ['games']);
});

test('a watcher receives only the topics that it watches', async context => {
  const campus = await server.campus();
  const { game } = await campus.matchup();
  const socket = await watchTopics(context, await campus.student(), [`game:${game.id}`, 'sports']);
  await campus.final(game, 21, 18);
  await flushEvents(socket);
  assert.deepEqual(socket.receivedEvents, [['changed', [`game:${game.id}`]]]);
});

test("another school's admin receives nothing, even on this school's topics and user rooms", async context => {
  const [campus, otherCampus] = [await server.campus(), await server.campus()];
  const { league, home, game } = await campus.matchup();
  const recordTopics = [`game:${game.id}`, `team:${home.id}`, `league:${league.id}`, `player:${home.captain.id}`];
  const topics = [...recordTopics, 'games', 'results', 'staff:notices', `user/${home.captain.id}`];
  const outsiderSocket = await watchTopics(context, otherCampus.admin, topics);
  const playerSocket = await watchTopics(context, home.captain, []);

  await campus.admin.patch(`/games/${game.id}`, { venue: 'Court 2' });
  await campus.final(game, 21, 18);
  await waitUntil(() => getEventPayloads(playerSocket, 'push').length > 0);
  await flushEvents(outsiderSocket);
  assert.deepEqual(outsiderSocket.receivedEvents, []);
});

test('a malformed watch request grants no topics', async context => {
  const campus = await server.campus();
  const socket = await watchTopics(context, campus.admin, [null, 5, {}, 'x'.repeat(101)]);
  assert.deepEqual(socket.grantedTopics, []);
});

test('signing out closes the socket', async context => {
  const campus = await server.campus();
  const socket = await watchTopics(context, campus.admin, []);
  const disconnection = new Promise(resolve => socket.once('disconnect', resolve));
  await campus.admin.post('/auth/logout', { refreshToken: campus.admin.session.refreshToken });
  assert.equal(await disconnection, 'io server disconnect');
});
