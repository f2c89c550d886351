import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../../../test/support/campus.js';
import { serverForTests } from '../../../test/support/serverForTests.js';
import { identify } from './sessions.js';

const server = await serverForTests();

test('each token in a batch resolves to its own user, or is rejected on its own', async () => {
  const users = [await signUp(server.origin), await signUp(server.origin), await signUp(server.origin)];
  await server.db.deleteFrom('sessions').where('userId', '=', users[1].id).execute();
  const results = await Promise.allSettled(users.map(user => identify(server.parts, user.session.accessToken)));
  assert.deepEqual(
    results.map(result => result.value?.user.id ?? result.status),
    [users[0].id, 'rejected', users[2].id],
  );
});
