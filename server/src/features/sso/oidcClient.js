import { HOUR_MS } from '@pinnie/rules/time';
import * as openid from 'openid-client';

const DISCOVERY_TTL_MS = HOUR_MS;
// Finishing a sign-in makes up to three requests, which must fit in the app's 15-second timeout.
const REQUEST_TIMEOUT_SECONDS = 4;

/**
 * Creates the server's OpenID Connect relying party. A `provider` argument is `{ issuer, clientId, clientSecret }`.
 * `discoveryOptions` are passed to openid-client's `discovery`, which by default accepts only https issuers.
 */
export function createOidcClient(discoveryOptions) {
  const configurations = new Map();

  async function discover({ issuer, clientId, clientSecret }) {
    const cacheKey = JSON.stringify([issuer, clientId, clientSecret]);
    const cached = configurations.get(cacheKey);
    if (cached?.expiresAt > Date.now()) return cached.configuration;
    const configuration = await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      ...discoveryOptions,
    });
    configurations.set(cacheKey, { configuration, expiresAt: Date.now() + DISCOVERY_TTL_MS });
    return configuration;
  }

  async function buildAuthorizationUrl(provider, { redirectUri, state, nonce, codeChallenge }) {
    return openid.buildAuthorizationUrl(await discover(provider), {
      scope: 'openid email profile',
      redirect_uri: redirectUri,
      state,
      nonce,
      code_challenge: codeChallenge,
      code_challenge_method: 'S256',
    }).href;
  }

  /** Exchanges the authorization code in `callbackUrl`, validates the ID token and returns the user's claims. */
  async function fetchClaims(provider, callbackUrl, { state, nonce, codeVerifier }) {
    const configuration = await discover(provider);
    const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: codeVerifier,
    });
    const claims = tokens.claims();
    // In the code flow, a provider may release the email claim only at its UserInfo endpoint.
    return claims.email ? claims : openid.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  }

  return { discover, buildAuthorizationUrl, fetchClaims };
}
