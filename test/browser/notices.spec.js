import { sendNotice } from '../support/notices.js';
import { DESKTOP, expect, field, link, press, review, see, select, test } from './journey.js';

const waitForStatus = (campus, status) =>
  expect.poll(async () => (await campus.admin.get('/notices')).items[0].status).toBe(status);

test('acceptance check 9: a league notice emails the opted-in players, and its count matches the audience', async ({
  server,
  campus,
  open,
}) => {
  const league = await campus.league({ name: 'Co-Rec Soccer' });
  const optedIn = await campus.team(league, { size: 2, profile: { emailOptIn: true } });
  const optedOut = await campus.team(league, { profile: { emailOptIn: false } });
  const outsider = await campus.student({ emailOptIn: true });
  const playerPage = await open(optedOut.captain, '/inbox');

  const page = await open(campus.admin, '/admin/notices', DESKTOP);
  await press(page, 'New notice');
  await select(page, 'League', 'Co-Rec Soccer');
  await field(page, 'Title').fill('Bring a white shirt');
  await field(page, 'Message').fill('We are short of pinnies this week.');
  await expect(page.getByRole('group', { name: 'Push' })).toContainText('3');
  await expect(page.getByRole('group', { name: 'Email' })).toContainText('2');
  await review(page, 'new-notice');
  await press(page, 'Send notice');
  await see(page, 'Send to 3 people?');
  await press(page, 'Send now');

  await see(playerPage, 'We are short of pinnies this week.');
  await see(page, 'Recipients');
  await waitForStatus(campus, 'sent');
  const people = [...optedIn.players, optedOut.captain, outsider];
  expect(people.map(person => server.mailbox.sentTo(person.email).length)).toEqual([1, 1, 0, 0]);
  expect((await campus.admin.get('/notices')).items[0].recipientCount).toBe(3);
});

test('an inbox message opens its game and becomes read', async ({ campus, open }) => {
  const { game, home } = await campus.matchup();
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  const page = await open(home.captain, '/inbox');
  await see(page, 'Your game is cancelled');
  await review(page, 'inbox');
  await link(page, 'Your game is cancelled').click();
  await expect(page).toHaveURL(`/games/${game.id}`);
  await expect.poll(async () => (await home.captain.get('/me/inbox')).items[0].readAt).not.toBeNull();
});

test('a saved template fills the composer', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin/notices/new');
  await field(page, 'Title').fill('Pool closed');
  await field(page, 'Message').fill('The pool is closed today.');
  await press(page, 'Save as template');
  await see(page, 'Template saved');
  for (const label of ['Title', 'Message']) await field(page, label).clear();
  await press(page, 'Templates');
  await page.getByRole('button', { name: 'The pool is closed today.' }).click();
  await expect(field(page, 'Title')).toHaveValue('Pool closed');
});

test('a failed notice names who was not reached, and Retry reaches them', async ({ server, campus, open }) => {
  const student = await campus.student({ emailOptIn: true, displayName: 'Noor Haddad' });
  server.mailbox.refused.add(student.email);
  await sendNotice(campus, { title: 'Gym hours' });
  await waitForStatus(campus, 'failed');

  const page = await open(campus.admin, '/admin/notices?filter=failed');
  await see(page, 'Gym hours');
  await review(page, 'notices');
  await link(page, 'Gym hours').click();
  await expect(link(page, 'Noor Haddad')).toContainText('Email failed');
  await review(page, 'notice-failed');

  server.mailbox.refused.delete(student.email);
  await press(page, 'Retry');
  await expect.poll(() => server.mailbox.sentTo(student.email).length).toBe(1);
});

test('the link in an email unsubscribes without signing in', async ({ server, campus, open }) => {
  const student = await campus.student({ emailOptIn: true });
  await sendNotice(campus);
  await waitForStatus(campus, 'sent');
  const [path] = server.mailbox.sentTo(student.email)[0].text.match(/\/unsubscribe\?token=\S+/);
  const page = await open(null, path);
  await press(page, 'Unsubscribe');
  await see(page, 'You are unsubscribed');
  await review(page, 'unsubscribe');
  expect((await student.get('/me')).emailOptIn).toBe(false);
});
