import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, signInAgain, signUp } from '../../../../test/support/campus.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const NEW_PASSWORD = 'a brand new password';

const changePassword = (user, currentPassword) =>
  user.send('PUT', '/me/password', { currentPassword, password: NEW_PASSWORD });
const getLoginStatus = async ({ email }, password) =>
  (await server.stranger.send('POST', '/auth/login', { email, password })).status;
const getSessionStatus = async client => (await client.send('GET', '/me')).status;

test('the new password replaces the old one', async () => {
  const user = await signUp(server.origin);
  await changePassword(user, PASSWORD);
  assert.deepEqual([await getLoginStatus(user, PASSWORD), await getLoginStatus(user, NEW_PASSWORD)], [401, 200]);
});

test('changing the password ends every session but the current one', async () => {
  const user = await signUp(server.origin);
  const otherDevice = await signInAgain(user);
  await changePassword(user, PASSWORD);
  assert.deepEqual([await getSessionStatus(user), await getSessionStatus(otherDevice)], [200, 401]);
});

test('a wrong or missing currentPassword is rejected', async () => {
  const user = await signUp(server.origin);
  for (const currentPassword of ['not the password', undefined]) {
    const { status, body } = await changePassword(user, currentPassword);
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['currentPassword']]);
  }
});

test('attempts at currentPassword are rate limited', async () => {
  const user = await signUp(server.origin);
  for (let attempt = 0; attempt < 10; attempt++) await changePassword(user, 'not the password');
  assert.equal((await changePassword(user, PASSWORD)).status, 429);
});

test('an account without a password can set one', async () => {
  const user = await signUp(server.origin);
  await server.db.updateTable('users').set({ passwordHash: null }).where('id', '=', user.id).execute();
  await changePassword(user);
  assert.equal(await getLoginStatus(user, NEW_PASSWORD), 200);
});
