import { t } from 'i18next';
import { confirm } from '../../components';
import { storage } from '../../services/storage';
import { updateProfile } from '../accounts/accountsApi';
import { PLATFORM, openProviderPage } from './providerBrowser';

// Persisted, because the page unloads, and a phone may kill the app, while the provider's page is open.
const ATTEMPT_KEY = 'sso.attempt';

export async function startSso({ request }, schoolId) {
  const { url, ...attempt } = await request({
    method: 'POST',
    url: '/auth/sso',
    data: { schoolId, platform: PLATFORM },
  });
  await storage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  await openProviderPage(url);
}

/** Asks the email question of the sign-up form, which an account created by single sign-on never saw. */
async function askEmailOptIn(runtime) {
  const emailOptIn = await confirm({
    title: t('accounts.emailQuestion'),
    body: t('accounts.emailWhy'),
    action: t('accounts.emailYes'),
    cancel: t('accounts.emailNo'),
  });
  if (emailOptIn) await runtime.outbox.submit(updateProfile({ emailOptIn }));
}

/** Opens a session from the provider's authorization response. Rejects a response that this device did not request. */
export async function finishSso(runtime, { state, code, iss }) {
  const attempt = JSON.parse(await storage.getItem(ATTEMPT_KEY));
  if (!attempt || attempt.state !== state) throw new Error(t('sso.notStartedHere'));
  await storage.removeItem(ATTEMPT_KEY);
  if (!code) throw new Error(t('sso.denied'));

  const response = { state, code, iss, codeVerifier: attempt.codeVerifier };
  const { isNewAccount } = await runtime.session.enter('/auth/sso/finish', response);
  if (isNewAccount) await askEmailOptIn(runtime);
}
