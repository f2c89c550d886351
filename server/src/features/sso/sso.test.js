import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import { signUp } from '../../../../test/support/campus.js';
import { apiClient } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { authorizeAccount, createSsoSchool } from '../../../../test/support/sso.js';
import { transact } from '../../platform/transaction.js';
import { createOidcClient } from './oidcClient.js';
import { saveProvider } from './providers.js';

const server = await serverForTests();
const { stranger } = server;
const { school, provider, addAccount } = await createSsoSchool(server);
after(() => provider.close());

/** Runs the flow until the app is reopened. Returns that `returnUrl`, and the `body` for `/auth/sso/finish`. */
async function authorize(account, platform = 'web') {
  const { url, codeVerifier } = await stranger.post('/auth/sso', { schoolId: school.id, platform });
  const returnUrl = await authorizeAccount(url, account);
  return { returnUrl, body: { ...Object.fromEntries(returnUrl.searchParams), codeVerifier } };
}

const signIn = async account => stranger.post('/auth/sso/finish', (await authorize(account)).body);

async function getFinishError(requestBody) {
  const { status, body } = await stranger.send('POST', '/auth/sso/finish', requestBody);
  return [status, body.code];
}

test('a first sign-in creates a verified participant in the school', async () => {
  const account = addAccount();
  const session = await signIn(account);
  const me = await apiClient(server.origin, session).get('/me');
  assert.deepEqual(
    [session.isNewAccount, me.email, me.displayName, me.emailProved, me.schoolId, me.role],
    [true, account.email, 'Jordan Blake', true, school.id, 'participant'],
  );
});

test('a later sign-in opens the same account', async () => {
  const account = addAccount();
  const first = await signIn(account);
  const second = await signIn(account);
  assert.deepEqual([second.user.id, second.isNewAccount], [first.user.id, false]);
});

test('the web flow returns to the public URL with no token', async () => {
  const { returnUrl } = await authorize(addAccount());
  assert.equal(returnUrl.href.split('?')[0], `${server.origin}/sso/finish`);
  assert.deepEqual([...returnUrl.searchParams.keys()].sort(), ['code', 'iss', 'state']);
});

test('the native flow returns by deep link and ends in a session', async () => {
  const { returnUrl, body } = await authorize(addAccount(), 'native');
  assert.equal(returnUrl.href.split('?')[0], 'pinnie://sso/finish');
  assert.equal((await stranger.post('/auth/sso/finish', body)).user.schoolId, school.id);
});

test('a code is rejected with the verifier of another attempt', async () => {
  const { body } = await authorize(addAccount());
  const { codeVerifier } = await stranger.post('/auth/sso', { schoolId: school.id });
  assert.deepEqual(await getFinishError({ ...body, codeVerifier }), [400, 'sso.expired']);
});

test('a code is rejected in another attempt', async () => {
  const first = await authorize(addAccount());
  const second = await authorize(addAccount());
  assert.deepEqual(await getFinishError({ ...second.body, code: first.body.code }), [409, 'sso.providerFailed']);
});

test('an ID token with another nonce is rejected', async () => {
  const { body } = await authorize(addAccount());
  await server.db.updateTable('ssoAttempts').set({ nonce: 'other' }).where('state', '=', body.state).execute();
  assert.deepEqual(await getFinishError(body), [409, 'sso.providerFailed']);
});

test('an attempt can be finished only once', async () => {
  const { body } = await authorize(addAccount());
  await stranger.post('/auth/sso/finish', body);
  assert.deepEqual(await getFinishError(body), [400, 'sso.expired']);
});

test('an attempt expires after 15 minutes', async () => {
  const { body } = await authorize(addAccount());
  server.clock.advance(16 * MINUTE_MS);
  assert.deepEqual(await getFinishError(body), [400, 'sso.expired']);
});

test("an address outside the school's domains is rejected", async () => {
  const { admin } = await server.campus();
  const { body } = await authorize(addAccount({ email: admin.email }));
  assert.deepEqual(await getFinishError(body), [403, 'sso.wrongDomain']);
});

test('an address that the provider marks unverified is rejected', async () => {
  const { body } = await authorize(addAccount({ emailVerified: false }));
  assert.deepEqual(await getFinishError(body), [403, 'sso.noAddress']);
});

test('signing in ends the password and sessions of an unverified account with that address', async () => {
  const account = addAccount();
  const earlierUser = await signUp(server.origin, { email: account.email });
  const { user } = await signIn(account);
  assert.deepEqual([user.hasPassword, (await earlierUser.send('GET', '/me')).status], [false, 401]);
});

test('the sso filter lists only schools with a provider', async () => {
  await server.campus();
  const { items } = await stranger.get('/schools?sso=true');
  assert.deepEqual(
    items.map(({ id }) => id),
    [school.id],
  );
});

test('the client secret is stored encrypted', async () => {
  const rows = await server.db.selectFrom('ssoProviders').selectAll().execute();
  assert.deepEqual([rows.length, JSON.stringify(rows).includes(provider.clientSecret)], [1, false]);
});

test('the production client rejects an http issuer', async () => {
  await assert.rejects(createOidcClient().discover(provider), { code: 'OAUTH_HTTP_REQUEST_FORBIDDEN' });
});

test('a provider cannot be saved for a school without domains', async () => {
  const openSchool = (await server.campus()).school;
  const saving = transact(server.parts, {}, ctx => saveProvider(ctx, openSchool.name, provider));
  await assert.rejects(saving, /has no email domains/);
});
