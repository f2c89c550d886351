import { unique } from '../support/campus.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

async function signUp(page, email) {
  await press(page, 'Create an account');
  await field(page, 'Full name').fill('Noor Haddad');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('a long password');
  await press(page, 'Sign up');
  await see(page, 'Choose yes or no');
  await page.getByRole('radio', { name: 'Yes, email me' }).click();
  await review(page, 'sign-up');
  await press(page, 'Sign up');
}

async function chooseSchool(page, school) {
  await field(page, 'Search schools').fill(school.name);
  await page.getByRole('button', { name: school.name }).click();
}

async function mailedCode(server, email) {
  await expect.poll(() => server.mailbox.sentTo(email).length).toBe(1);
  return server.mailbox.sentTo(email)[0].text.match(/\d{8}/)[0];
}

test('acceptance check 1: a new user signs up, joins a school and sees the empty Play tab', async ({
  campus,
  open,
}) => {
  const page = await open(null);
  await signUp(page, `noor-${unique()}@example.edu`);
  await chooseSchool(page, campus.school);
  await expect(page).toHaveURL('/play');
  await see(page, 'No teams yet – browse leagues');
  await review(page, 'play-empty');
});

test('a school with its own domain asks for the mailed code', async ({ server, open }) => {
  const { school } = await server.campus({ isOpen: false, domains: ['closed.example'] });
  const email = `noor-${unique()}@closed.example`;
  const page = await open(null, '/', DESKTOP);
  await signUp(page, email);
  await chooseSchool(page, school);
  await field(page, 'Code').fill('00000000');
  await page.keyboard.press('Enter');
  await see(page, 'That code is wrong or has expired');
  await review(page, 'prove-address');
  await field(page, 'Code').fill(await mailedCode(server, email));
  await press(page, 'Confirm');
  await expect(page).toHaveURL('/play');
});

test('a forgotten password is reset by a mailed code', async ({ server, campus, open }) => {
  const { email } = await campus.student();
  const page = await open(null);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not my password');
  await press(page, 'Sign in');
  await see(page, 'The email or password is not right');
  await review(page, 'sign-in');

  await press(page, 'Forgot password');
  await field(page, 'Email').fill(email);
  await press(page, 'Send code');
  await field(page, 'Code').fill(await mailedCode(server, email));
  await field(page, 'New password').fill('one I will remember');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/play');
});

test('a pasted link survives sign-in and reload, and Back retraces the way', async ({ campus, open }) => {
  const page = await open(campus.admin, '/clubs', DESKTOP);
  await expect(page).toHaveURL('/clubs');
  await page.reload();
  await expect(page).toHaveTitle('Clubs · Pinnie');

  const steps = {
    Fitness: '/fitness',
    Admin: '/admin',
    'Score entry': '/admin/scores',
    Tonight: '/admin/tonight',
    'Back to Play': '/play',
  };
  for (const [name, path] of Object.entries(steps)) {
    await link(page.getByRole('navigation'), name).click();
    await expect(page).toHaveURL(path);
  }
  for (const path of ['/clubs', ...Object.values(steps)].reverse().slice(1)) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Clubs');
});

test('a student who follows a link to the console is told there is no such page', async ({ campus, open }) => {
  const page = await open(await campus.student(), '/admin/tonight');
  await see(page, 'There is no such page');
  await expect(link(page, 'Admin')).toBeHidden();
});
