import { createSchool } from '../../server/src/features/schools/createSchool.js';
import { getRedirectUri, saveProvider } from '../../server/src/features/sso/providers.js';
import { closeParts, makeParts } from '../../server/src/parts.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { transact } from '../../server/src/platform/transaction.js';
import { startIdentityProvider } from '../standIns/identityProvider.js';
import { createLocalOidcClient } from '../standIns/localOidcClient.js';
import { DEMO_PASSWORD } from './logins.js';

export const SSO_SCHOOL = { name: 'Northgate College', timezone: 'America/Chicago', domains: ['northgate.example'] };

export const SSO_ACCOUNTS = [
  { email: 'alex.rivera@northgate.example', displayName: 'Alex Rivera', description: 'Admin of a school with no data' },
  { email: 'jordan@northgate.example', displayName: 'Jordan Blake', description: 'Student with no account yet' },
].map(account => ({ ...account, password: DEMO_PASSWORD }));

/** Creates the second demo school unless it exists, then starts its identity provider and registers that. */
export async function startSsoSchool(env) {
  const settings = readSettings(env);
  const provider = await startIdentityProvider({
    name: SSO_SCHOOL.name,
    hint: `Test logins: ${SSO_ACCOUNTS.map(({ email }) => email).join(' or ')}, with the password ${DEMO_PASSWORD}`,
    redirectUri: getRedirectUri(settings),
    accounts: SSO_ACCOUNTS,
  });
  const parts = await makeParts(settings, { oidc: createLocalOidcClient() });
  try {
    await transact(parts, {}, async ctx => {
      const school = await ctx.db
        .selectFrom('schools')
        .select('id')
        .where('name', '=', SSO_SCHOOL.name)
        .executeTakeFirst();
      if (!school) await createSchool(ctx, { ...SSO_SCHOOL, adminEmail: SSO_ACCOUNTS[0].email });
      await saveProvider(ctx, SSO_SCHOOL.name, provider);
    });
  } finally {
    await closeParts(parts);
  }
  return provider;
}
