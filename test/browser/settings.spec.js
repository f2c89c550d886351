import { signInAgain } from '../support/campus.js';
import { expect, field, press, review, see, test } from './journey.js';

const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();

async function deleteAccount(page) {
  await press(page, 'Delete account');
  await toggleSwitch(page, 'I understand this cannot be undone');
  await press(page, 'Delete my account');
}

test('profile changes are saved', async ({ campus, open }) => {
  const student = await campus.student();
  const page = await open(student, '/settings');
  for (const name of ['Email me', 'Nudges', 'Results', 'Private player card']) await toggleSwitch(page, name);
  await page.getByRole('button', { name: student.displayName }).click();
  await field(page, 'Full name').fill('Noor Haddad');
  await press(page, 'Save');
  const expected = {
    displayName: 'Noor Haddad',
    emailOptIn: true,
    mutedAlerts: ['nudge', 'result'],
    cardPrivate: true,
  };
  await expect.poll(() => student.get('/me')).toMatchObject(expected);
});

test('choosing Spanish translates the app', async ({ campus, open }) => {
  const student = await campus.student();
  const page = await open(student, '/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await see(page, 'Idioma y privacidad');
  await expect.poll(() => student.get('/me')).toMatchObject({ language: 'es' });
  await review(page, 'settings');
});

test('a user changes the password', async ({ campus, open }) => {
  const student = await campus.student();
  const page = await open(student, '/settings');
  await press(page, 'Change password');
  await field(page, 'Current password').fill(student.password);
  await field(page, 'New password').fill('a brand new password');
  await press(page, 'Save');
  await see(page, 'Password saved');
  expect((await signInAgain({ ...student, password: 'a brand new password' })).id).toBe(student.id);
});

test('with push denied, Settings shows a prompt and the inbox still works', async ({ campus, open }) => {
  const page = await open(await campus.student(), '/settings');
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await page.reload();
  await see(page, 'Allow them for Pinnie in your phone or browser settings');
  await page.goto('/inbox');
  await campus.admin.post('/notices', {
    audience: { type: 'everyone' },
    title: 'Closed',
    body: 'Heavy snow',
    channels: ['push'],
  });
  await see(page, 'Heavy snow');
});

test('deleting the account signs the user out', async ({ campus, open }) => {
  const student = await campus.student();
  const page = await open(student, '/settings');
  await deleteAccount(page);
  await see(page, 'Your account has been deleted');
  await expect(page).toHaveURL('/sign-in');
  await expect(signInAgain(student)).rejects.toThrow('401');
});

test('a captain who tries to delete the account is told which team blocks it', async ({ campus, open }) => {
  const team = await campus.team(await campus.league(), { size: 2 });
  const page = await open(team.captain, '/settings');
  await deleteAccount(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(team.name);
  await review(page, 'delete-account');
});
