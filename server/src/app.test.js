import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../../test/support/campus.js';
import { serverForTests } from '../../test/support/serverForTests.js';

const server = await serverForTests();

test('a request with a JSON content type may have an empty body', async () => {
  const user = await signUp(server.origin);
  const { status } = await user.send('DELETE', '/me', undefined, { 'content-type': 'application/json' });
  assert.equal(status, 204);
});
