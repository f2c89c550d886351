import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests({ live: true });

/** Returns `waitForTitles(lastTitle)`, which resolves to the titles of all pushes once `lastTitle` has arrived. */
async function recordPushes(context, person) {
  const auth = { token: person.session.accessToken };
  const socket = io(server.origin, { path: '/api/socket', transports: ['websocket'], forceNew: true, auth });
  context.after(() => socket.close());
  const titles = [];
  socket.on('push', message => titles.push(message.title));
  await once(socket, 'connect');
  return async lastTitle => {
    while (!titles.includes(lastTitle)) await once(socket, 'push');
    return titles;
  };
}

test('each notice to everyone reaches an open socket exactly once', { timeout: 30_000 }, async context => {
  const campus = await server.campus();
  const waitForTitles = await recordPushes(context, await campus.student({ emailOptIn: true }));
  await sendNotice(campus, { title: 'First' });
  await waitForTitles('First');
  await sendNotice(campus, { title: 'Second' });
  assert.deepEqual(await waitForTitles('Second'), ['First', 'Second']);
});

test('a notice to everyone does not reach a socket of another school', { timeout: 30_000 }, async context => {
  const [campus, otherCampus] = [await server.campus(), await server.campus()];
  const waitForTitles = await recordPushes(context, campus.admin);
  await sendNotice(otherCampus, { title: 'Other school' });
  await sendNotice(campus, { title: 'Own school' });
  assert.deepEqual(await waitForTitles('Own school'), ['Own school']);
});
