import { readFile } from 'node:fs/promises';
import { verifyEmail } from '../support/staff.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

test("appointing and removing a scorekeeper takes effect on the student's open app", async ({
  server,
  campus,
  open,
}) => {
  const league = await campus.league();
  const student = await campus.student({ displayName: 'Sam Adeyemi' });
  await verifyEmail(server, student);
  const studentPage = await open(student, '/play');
  const adminTab = studentPage.getByText('Admin', { exact: true });

  const page = await open(campus.admin, '/admin/staff', DESKTOP);
  await press(page, 'Add staff');
  await field(page, 'Search by name or email').fill('adey');
  await page.getByRole('button', { name: 'Sam Adeyemi' }).click();
  await page.getByRole('checkbox', { name: league.name }).click();
  await press(page, 'Save');
  await expect(adminTab).toBeVisible();
  await review(page, 'staff');

  await press(page, 'Remove Sam Adeyemi from the staff');
  await press(page, 'Remove');
  await expect(adminTab).toBeHidden();
});

test('an admin finds, ejects and suspends a player, who sees it on Play', async ({ campus, open }) => {
  const student = await campus.student({ displayName: 'Lucía Muñoz' });
  const page = await open(campus.admin, '/admin/players', DESKTOP);
  await field(page, 'Search by name or email').fill('MUNOZ lucia');
  await expect(page.getByRole('row')).toHaveCount(2);
  await review(page, 'players');
  await link(page, 'Lucía Muñoz').click();

  await press(page, 'Record ejection');
  await field(page, 'What happened').fill('Shoved an opponent');
  await press(page, 'Record ejection');
  await see(page, 'An ejection awaits your decision');
  await review(page, 'player-record');
  await press(page, 'Suspend');
  await page.getByRole('radio', { name: 'Until reinstated' }).click();
  await press(page, 'Suspend player');
  await see(page, 'Player suspended');

  await see(await open(student, '/play'), 'Suspended from all sports until reinstated');
});

test('the player export downloads the current search as CSV', async ({ campus, open }) => {
  const student = await campus.student({ displayName: 'Lucía Muñoz' });
  const page = await open(campus.admin, '/admin/players?q=lucia', DESKTOP);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows.slice(1)).toEqual([`Lucía Muñoz,${student.email},0,0,0,,No,No`]);
});
