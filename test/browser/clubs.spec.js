import { createStaffedClub } from '../support/clubs.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

test('a student requests to join a club, and staff approve the request', async ({ campus, open }) => {
  const { club } = await createStaffedClub(campus);
  const student = await campus.student();
  const studentPage = await open(student, '/clubs');
  await see(studentPage, club.name);
  await review(studentPage, 'clubs');
  await link(studentPage, club.name).click();
  await press(studentPage, 'Request to join');
  await see(studentPage, 'Withdraw request');

  const adminPage = await open(campus.admin, `/clubs/${club.id}`);
  await press(adminPage, `Approve: ${student.displayName}`);
  await see(studentPage, '3 members');
  await review(adminPage, 'club');
});

test('an admin creates a club and names an officer', async ({ campus, open }) => {
  const student = await campus.student({ displayName: 'Imani Brooks' });
  const page = await open(campus.admin, '/admin/clubs', DESKTOP);
  await see(page, 'No clubs yet');
  await press(page, 'New club');
  await field(page, 'Name').fill('Fencing');
  await press(page, 'Save');
  await press(page, 'Name an officer');
  await field(page, 'Search by name or email').fill('imani');
  await see(page, 'Imani Brooks');
  await review(page, 'club-officer');
  await page.getByRole('button', { name: 'Imani Brooks' }).click();
  await see(page, 'Imani Brooks is now an officer');
  expect((await student.get('/clubs?mine=true')).items).toMatchObject([{ name: 'Fencing', myState: 'officer' }]);
});

test('a posted event appears on the club page', async ({ campus, open }) => {
  const { club } = await createStaffedClub(campus);
  const page = await open(campus.admin, `/clubs/${club.id}`);
  await press(page, 'Post an event');
  await field(page, 'Title').fill('Learn to row');
  await field(page, 'Venue').fill('Boathouse');
  await press(page, 'Post');
  await see(page, '6:00 PM · Boathouse');
});
