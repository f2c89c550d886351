import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import { PASSWORD, enter, signInAgain, signUp, unique } from '../../../../test/support/campus.js';
import { apiClient, outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const { stranger, origin } = server;

const statusOf = async (client, ...request) => (await client.send(...request)).status;
const login = (email, password) => statusOf(stranger, 'POST', '/auth/login', { email, password });

async function mailedCode(email) {
  await server.runJobs();
  return server.mailbox.sentTo(email).at(-1).text.match(/\d{8}/)[0];
}

test('an address signs up once, in any letter case, and cannot choose a role or change itself', async () => {
  const user = await signUp(origin, { email: ` Ana-${unique()}@Example.edu`, role: 'admin' });
  assert.equal(
    await statusOf(stranger, 'POST', '/auth/signup', {
      email: user.email.toUpperCase(),
      password: PASSWORD,
      displayName: 'Ana',
    }),
    409,
  );
  const me = await user.patch('/me', { role: 'admin', email: 'other@example.edu', displayName: 'Ana R.' });
  assert.deepEqual(
    [me.role, me.email, me.displayName, me.passwordHash],
    ['participant', user.email, 'Ana R.', undefined],
  );
});

test('guesses at a password are limited for each account, for a while', async () => {
  const [user, neighbor] = [await signUp(origin), await signUp(origin)];
  for (let i = 0; i < 10; i++) assert.equal(await login(user.email, 'not the password'), 401);
  assert.equal(await login(user.email, PASSWORD), 429);
  assert.equal(await login(neighbor.email, PASSWORD), 200);
  server.clock.advance(16 * MINUTE_MS);
  assert.equal(await login(user.email, PASSWORD), 200);
});

test('a password that bcrypt would cut short is refused', async () => {
  const { status, body } = await stranger.send('POST', '/auth/signup', {
    email: 'long@example.edu',
    displayName: 'L',
    password: 'ñ'.repeat(40),
  });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['password']]);
});

test('an access token is short-lived, and a refresh token dies once its successor is in use', async () => {
  const { accessToken, refreshToken } = (await signUp(origin)).session;
  server.clock.advance(16 * MINUTE_MS);
  assert.equal(await statusOf(apiClient(origin, { accessToken }), 'GET', '/me'), 401);

  const lost = await stranger.post('/auth/refresh', { refreshToken });
  const renewed = await stranger.post('/auth/refresh', { refreshToken });
  assert.equal(renewed.refreshToken, lost.refreshToken);
  assert.notEqual(renewed.refreshToken, refreshToken);
  assert.equal(await statusOf(apiClient(origin, { accessToken: renewed.accessToken }), 'GET', '/me'), 200);
  assert.equal(await statusOf(stranger, 'POST', '/auth/refresh', { refreshToken }), 401);
});

test('signing out ends that session at once and no other', async () => {
  const phone = await signUp(origin);
  const laptop = await signInAgain(phone);
  await phone.post('/auth/logout', { refreshToken: phone.session.refreshToken });
  assert.deepEqual([await statusOf(phone, 'GET', '/me'), await statusOf(laptop, 'GET', '/me')], [401, 200]);
});

test('a mailed code resets the password once, and ends earlier sessions', async () => {
  const user = await signUp(origin);
  assert.equal(await statusOf(stranger, 'POST', '/auth/code', { email: 'nobody@example.edu' }), 204);
  assert.equal(await statusOf(stranger, 'POST', '/auth/code', { email: user.email }), 204);
  const reset = { email: user.email, code: await mailedCode(user.email), password: 'a brand new password' };
  assert.deepEqual(server.mailbox.sentTo('nobody@example.edu'), []);

  assert.equal((await enter(origin, 'reset', reset)).id, user.id);
  assert.equal(await statusOf(stranger, 'POST', '/auth/reset', reset), 400);
  assert.deepEqual(
    [await statusOf(user, 'GET', '/me'), await login(user.email, PASSWORD), await login(user.email, reset.password)],
    [401, 401, 200],
  );
});

test('a code expires, and guesses at one are limited', async () => {
  const { email } = await signUp(origin);
  const tryCode = code => statusOf(stranger, 'POST', '/auth/code/login', { email, code });
  await stranger.post('/auth/code', { email });
  const code = await mailedCode(email);
  for (let i = 0; i < 5; i++) assert.equal(await tryCode('wrong'), 400);
  assert.equal(await tryCode(code), 429);
  server.clock.advance(16 * MINUTE_MS);
  assert.equal(await tryCode(code), 400);
});

test('signing in by code takes an unproved address from whoever signed up with it', async () => {
  const squatter = await signUp(origin);
  await stranger.post('/auth/code', { email: squatter.email });
  await enter(origin, 'code/login', { email: squatter.email, code: await mailedCode(squatter.email) });
  assert.deepEqual([await statusOf(squatter, 'GET', '/me'), await login(squatter.email, PASSWORD)], [401, 401]);
});

test('a school with its own domain takes only a proved address in it', async () => {
  const { school } = await server.campus({ name: 'Universidad de Peñalara', isOpen: false, domains: ['penalara.edu'] });
  assert.deepEqual(
    (await stranger.get('/schools?q=PENALARA')).items.map(({ id }) => id),
    [school.id],
  );
  const join = person => outcome(person.send('PATCH', '/me', { schoolId: school.id }));

  const outsider = await signUp(origin, { email: 'sam@notpenalara.edu' });
  assert.deepEqual(await join(outsider), [403, 'Joining Universidad de Peñalara takes an address at penalara.edu']);
  const student = await signUp(origin, { email: 'sam@penalara.edu' });
  assert.deepEqual(await join(student), [403, 'Confirm your email address with a code first']);
  await student.post('/me/email/code');
  await student.post('/me/email/proof', { code: await mailedCode(student.email) });
  assert.equal((await join(student))[0], 200);
  assert.equal(await login(student.email, PASSWORD), 200);
});

test("a school's only admin cannot move to another school", async () => {
  const [here, there] = [await server.campus(), await server.campus()];
  assert.equal(await statusOf(here.admin, 'PATCH', '/me', { schoolId: there.school.id }), 409);
});
