import { inDomains } from '@pinnie/rules/accounts';
import { addMinutes } from '@pinnie/rules/time';
import { check, emailAddress, line } from '@pinnie/rules/validation';
import { calculatePKCECodeChallenge, randomNonce, randomPKCECodeVerifier, randomState } from 'openid-client';
import { againstRule, badInput, notAllowed } from '../../platform/errors.js';
import { inTransaction } from '../../platform/transaction.js';
import { findByEmail } from '../accounts/queries.js';
import { claimAddress, insertUser, openSession } from '../accounts/signIn.js';
import { enroll } from '../schools/joinSchool.js';
import { getRedirectUri, loadProvider } from './providers.js';

const ATTEMPT_TTL_MINUTES = 15;
const MAX_NAME_LENGTH = 60;

// A 409, because the app takes a gateway status to mean that the device is offline.
const createProviderErrorHandler = (ctx, provider) => error => {
  ctx.parts.log.warn(`OpenID Connect request to ${provider.issuer} failed: ${error.error ?? error.message}`);
  throw againstRule('sso.providerFailed', { school: provider.schoolName });
};

/** Returns the provider's authorization `url`, and the `state` and `codeVerifier` that the app keeps until it returns. */
export async function startSignIn(ctx, { schoolId, platform }) {
  const provider = await loadProvider(ctx, schoolId);
  const codeVerifier = randomPKCECodeVerifier();
  const checks = {
    state: randomState(),
    nonce: randomNonce(),
    codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
  };
  const url = await ctx.parts.oidc
    .buildAuthorizationUrl(provider, { ...checks, redirectUri: getRedirectUri(ctx.parts.settings) })
    .catch(createProviderErrorHandler(ctx, provider));
  await ctx.db
    .insertInto('ssoAttempts')
    .values({ ...checks, schoolId, platform, expiresAt: addMinutes(ctx.now, ATTEMPT_TTL_MINUTES) })
    .execute();
  return { url, state: checks.state, codeVerifier };
}

/**
 * Returns the app URL to which the provider's authorization response is relayed. The target is one of two fixed
 * addresses, and the code is useless without the verifier that only the initiating app holds.
 */
export async function getAppReturnUrl(ctx, response) {
  const attempt = await ctx.db
    .selectFrom('ssoAttempts')
    .select('platform')
    .where('state', '=', response.state ?? '')
    .executeTakeFirst();
  const prefix = attempt?.platform === 'native' ? 'pinnie://' : `${ctx.parts.settings.publicUrl}/`;
  return `${prefix}sso/finish?${new URLSearchParams(response)}`;
}

const consumeAttempt = async (ctx, state, codeVerifier) =>
  ctx.db
    .deleteFrom('ssoAttempts')
    .where('state', '=', state)
    .where('codeChallenge', '=', await calculatePKCECodeChallenge(codeVerifier))
    .where('expiresAt', '>', ctx.now)
    .returningAll()
    .executeTakeFirstOrThrow(() => badInput('sso.expired'));

/** Returns `{ email, displayName }` from `claims`, or throws unless `provider` may assert that address. */
function readProfile(provider, claims) {
  const { value: email } = check(emailAddress().required(), claims.email);
  // Some providers omit email_verified for addresses from their own directory, and some send it as a string.
  if (!email || String(claims.email_verified) === 'false') throw notAllowed('sso.noAddress');
  if (!inDomains(email, provider.domains))
    throw notAllowed('sso.wrongDomain', { school: provider.schoolName, domains: provider.domains.join(', ') });
  const { value: name } = check(line(1000).required(), claims.name);
  return { email, displayName: (name ?? email.split('@')[0]).slice(0, MAX_NAME_LENGTH) };
}

/** Exchanges the authorization response for a session, creating the account and joining the school where needed. */
export async function finishSignIn(outer, { codeVerifier, ...response }) {
  const attempt = await consumeAttempt(outer, response.state, codeVerifier);
  const provider = await loadProvider(outer, attempt.schoolId);
  const callbackUrl = new URL(`${getRedirectUri(outer.parts.settings)}?${new URLSearchParams(response)}`);
  const claims = await outer.parts.oidc
    .fetchClaims(provider, callbackUrl, { ...attempt, codeVerifier })
    .catch(createProviderErrorHandler(outer, provider));
  const profile = readProfile(provider, claims);

  return inTransaction(outer, async ctx => {
    const newUser = await insertUser(ctx, { ...profile, emailProvedAt: ctx.now, language: ctx.language });
    const user = newUser ?? (await findByEmail(ctx.db, profile.email));
    await claimAddress(ctx, user);
    if (!user.schoolId) await enroll(ctx, user, attempt.schoolId);
    return { ...(await openSession(ctx, user.id)), isNewAccount: Boolean(newUser) };
  });
}
