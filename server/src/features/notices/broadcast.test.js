import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendNotice } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { connectSocket, getEventPayloads } from '../../../../test/support/sockets.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';

const server = await serverForTests({ live: true });

/** Returns `waitForTitles(lastTitle)`, which resolves to the titles of all pushes once `lastTitle` has arrived. */
async function recordPushes(context, person) {
  const socket = await connectSocket(person);
  context.after(() => socket.close());
  const getTitles = () => getEventPayloads(socket, 'push').map(message => message.title);
  return async lastTitle => {
    await waitUntil(() => getTitles().includes(lastTitle));
    return getTitles();
  };
}

test('each notice to everyone reaches an open socket exactly once', async context => {
  const campus = await server.campus();
  const waitForTitles = await recordPushes(context, await campus.student({ emailOptIn: true }));
  await sendNotice(campus, { title: 'First' });
  await waitForTitles('First');
  await sendNotice(campus, { title: 'Second' });
  assert.deepEqual(await waitForTitles('Second'), ['First', 'Second']);
});

test('a notice to everyone does not reach a socket of another school', async context => {
  const [campus, otherCampus] = [await server.campus(), await server.campus()];
  const waitForTitles = await recordPushes(context, campus.admin);
  await sendNotice(otherCampus, { title: 'Other school' });
  await sendNotice(campus, { title: 'Own school' });
  assert.deepEqual(await waitForTitles('Own school'), ['Own school']);
});
