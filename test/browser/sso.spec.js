import { createSsoSchool } from '../support/sso.js';
import { expect, field, press, review, see, test as base } from './journey.js';

const test = base.extend({
  ssoSchool: async ({ server }, use) => {
    const ssoSchool = await createSsoSchool(server);
    await use(ssoSchool);
    ssoSchool.provider.close();
  },
});

async function openProviderPage(page, school) {
  await press(page, 'Sign in with your school');
  await see(page, school.name);
  await page.getByRole('button', { name: school.name }).click();
  await see(page, 'Log in to continue to Pinnie');
}

test('single sign-on creates an account and opens the link that the student followed', async ({ ssoSchool, open }) => {
  const account = ssoSchool.addAccount();
  const page = await open(null, '/settings');
  await openProviderPage(page, ssoSchool.school);
  await field(page, 'Campus email').fill(account.email);
  await field(page, 'Campus password').fill(account.password);
  await press(page, 'Log in');

  await press(page, 'Yes, email me');
  await expect(page).toHaveURL('/settings');
  await see(page, account.email);
  await expect(page.getByRole('switch', { name: 'Email me' })).toBeChecked();
});

test('cancelling at the provider offers another attempt', async ({ ssoSchool, open }) => {
  const page = await open(null);
  await openProviderPage(page, ssoSchool.school);
  await press(page, 'Cancel');
  await see(page, 'The sign-in was cancelled');
  await press(page, 'Try again');
  await see(page, ssoSchool.school.name);
  await review(page, 'sso');
});

test('a return link from another device opens no session', async ({ open }) => {
  const page = await open(null, '/sso/finish?state=other&code=other');
  await see(page, 'was not started on this device');
  await review(page, 'sso-failed');
});
