import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import { serverForTests } from '../../../test/support/serverForTests.js';

const WRITES_PER_MINUTE = 3000;

const server = await serverForTests();

async function createUserAtWriteLimit() {
  const student = await (await server.campus()).student();
  await server.db.deleteFrom('rateLimits').execute();
  await student.patch('/me', { displayName: 'Maya' });
  await server.db.updateTable('rateLimits').set({ hits: WRITES_PER_MINUTE }).execute();
  return student;
}

test('a body over 256 kB gets 413', async () => {
  const { admin } = await server.campus();
  const response = await admin.send('PATCH', '/me', { displayName: 'x'.repeat(256 * 1024) });
  assert.deepEqual([response.status, response.body.code], [413, 'errors.tooLarge']);
});

test('a body nested more than 12 levels gets 400', async () => {
  const { admin } = await server.campus();
  const nestedArray = JSON.parse('['.repeat(13) + ']'.repeat(13));
  const response = await admin.send('PATCH', '/me', { displayName: nestedArray });
  assert.deepEqual([response.status, response.body.code], [400, 'errors.tooDeep']);
});

test('malformed JSON gets 400', async () => {
  const response = await fetch(`${server.origin}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  assert.deepEqual([response.status, (await response.json()).code], [400, 'errors.unreadable']);
});

test('a write past the rate limit gets 429', async () => {
  const student = await createUserAtWriteLimit();
  assert.equal((await student.send('PATCH', '/me', { displayName: 'Theo' })).status, 429);
});

test('the write rate limit resets after a minute', async () => {
  const student = await createUserAtWriteLimit();
  server.clock.advance(MINUTE_MS);
  assert.equal((await student.send('PATCH', '/me', { displayName: 'Theo' })).status, 200);
});
