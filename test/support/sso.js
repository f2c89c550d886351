import { startIdentityProvider } from '../../dev/standIns/identityProvider.js';
import { getRedirectUri, saveProvider } from '../../server/src/features/sso/providers.js';
import { transact } from '../../server/src/platform/transaction.js';
import { PASSWORD, unique } from './campus.js';

/** Creates a school with its own domain and a running identity provider. The caller must call `provider.close()`. */
export async function createSsoSchool(server) {
  const domain = `${unique()}.example`;
  const { school } = await server.campus({ isOpen: false, domains: [domain] });
  const accounts = [];
  const redirectUri = getRedirectUri(server.parts.settings);
  const provider = await startIdentityProvider({ name: school.name, redirectUri, accounts });
  await transact(server.parts, {}, ctx => saveProvider(ctx, school.name, provider));

  /** Adds an account to the identity provider only, and returns it. */
  function addAccount(fields) {
    const account = {
      email: `jordan-${unique()}@${domain}`,
      password: PASSWORD,
      displayName: 'Jordan Blake',
      ...fields,
    };
    accounts.push(account);
    return account;
  }
  return { school, provider, addAccount };
}

/** Logs in at `authorizationUrl` as a browser would, and returns the URL to which Pinnie's callback redirects. */
export async function authorizeAccount(authorizationUrl, { email, password }) {
  const cookies = [];
  async function fetchRedirect(url, options) {
    const response = await fetch(url, { ...options, redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    cookies.push(...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]));
    return new URL(response.headers.get('location'), url);
  }
  const loginUrl = await fetchRedirect(authorizationUrl);
  const resumeUrl = await fetchRedirect(loginUrl, { method: 'POST', body: new URLSearchParams({ email, password }) });
  const callbackUrl = await fetchRedirect(resumeUrl);
  return fetchRedirect(callbackUrl);
}
