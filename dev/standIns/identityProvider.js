import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import { renderLoginPage } from './identityProviderPage.js';

const TTL_SECONDS = 600;
const LOGIN_PATH = '/login/';

/** Stores one oidc-provider model. The library's default adapter does the same, but prints a warning on every start. */
function createMemoryAdapter() {
  const payloads = new Map();
  return {
    upsert: async (id, payload) => payloads.set(id, payload),
    find: async id => payloads.get(id),
    findByUid: async uid => [...payloads.values()].find(payload => payload.uid === uid),
    consume: async id => Object.assign(payloads.get(id), { consumed: true }),
    destroy: async id => payloads.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}

function createProvider({ issuer, clientId, clientSecret }, { redirectUri, accounts }) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomBytes(32).toString('hex')], long: { sameSite: 'lax' } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { url: (_ctx, interaction) => `${LOGIN_PATH}${interaction.uid}` },
    // A one-second session makes every sign-in show the login page, so that a developer can switch accounts.
    ttl: { Session: 1, AccessToken: TTL_SECONDS, Grant: TTL_SECONDS, IdToken: TTL_SECONDS, Interaction: TTL_SECONDS },
    expiresWithSession: () => false,
    // The default error page loads a font from another host.
    renderError(ctx, details) {
      ctx.body = details;
    },
    findAccount(_ctx, accountId) {
      const { email, displayName, emailVerified = true } = accounts.find(account => account.email === accountId);
      return { accountId, claims: () => ({ sub: accountId, email, email_verified: emailVerified, name: displayName }) };
    },
  });
}

async function handleLogin(provider, options, request, response) {
  const sendLoginPage = error =>
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(renderLoginPage({ ...options, error }));
  const { params } = await provider.interactionDetails(request, response);
  if (request.method !== 'POST') return sendLoginPage();

  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) return provider.interactionFinished(request, response, { error: 'access_denied' });
  const account = options.accounts.find(({ email }) => email === form.get('email'));
  if (!account || account.password !== form.get('password')) return sendLoginPage('Wrong email or password.');

  const grant = new provider.Grant({ accountId: account.email, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  const result = { login: { accountId: account.email }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/**
 * Starts an OpenID provider on a free loopback port. `options` are `{ name, hint?, redirectUri, accounts }`, where an
 * account is `{ email, password, displayName, emailVerified? }`. Returns `{ issuer, clientId, clientSecret, close }`.
 */
export async function startIdentityProvider(options) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = {
    issuer: `http://127.0.0.1:${server.address().port}`,
    clientId: 'pinnie',
    clientSecret: randomBytes(32).toString('hex'),
  };
  const provider = createProvider(client, options);
  const handleProtocolRequest = provider.callback();

  server.on('request', (request, response) => {
    if (!request.url.startsWith(LOGIN_PATH)) return handleProtocolRequest(request, response);
    return handleLogin(provider, options, request, response).catch(error =>
      response.writeHead(400, { 'content-type': 'text/plain' }).end(error.error_description ?? error.message),
    );
  });

  function close() {
    server.close();
    server.closeAllConnections();
  }
  return { ...client, close };
}
