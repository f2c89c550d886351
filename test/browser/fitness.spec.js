import { createBookedClass, getBookingStates } from '../support/fitness.js';
import { DESKTOP, expect, field, press, review, see, select, test, text } from './journey.js';

const OFFLINE_BANNER = 'Offline – showing saved data';

const openTab = (page, name) => page.getByRole('navigation').getByText(name, { exact: true }).click();

test('acceptance check 10: a third user is waitlisted at capacity 2, and promoted on a cancellation', async ({
  campus,
  open,
}) => {
  const { students } = await createBookedClass(campus, 2);
  const waitlistedPage = await open(await campus.student(), '/fitness');
  await press(waitlistedPage, 'Join waitlist: Spin');
  await see(waitlistedPage, '1st in line');
  await review(waitlistedPage, 'fitness');

  const bookedPage = await open(students[0], '/fitness?tab=bookings');
  await press(bookedPage, 'Cancel: Spin');
  await press(bookedPage, 'Cancel booking');

  await see(waitlistedPage, 'A spot opened up, and it is yours');
  await see(waitlistedPage, /^Booked$/);
});

test('acceptance check 11: the schedule shows offline, and a queued booking syncs on reconnect', async ({
  campus,
  open,
}) => {
  const { home, away } = await campus.matchup();
  await createBookedClass(campus, 0);
  const page = await open(home.captain, '/play');
  await see(page, away.name);
  await openTab(page, 'Fitness');
  await see(page, '2 spots left');

  await page.context().setOffline(true);
  await openTab(page, 'Play');
  await see(page, OFFLINE_BANNER);
  await see(page, away.name);
  await openTab(page, 'Fitness');
  await press(page, 'Reserve: Spin');
  await see(page, /^Waiting$/);
  await review(page, 'fitness-offline');
  expect((await home.captain.get('/me/bookings')).items).toEqual([]);

  await page.context().setOffline(false);
  await see(page, /^Booked$/);
  await expect(text(page, OFFLINE_BANNER)).toBeHidden();
  expect(await getBookingStates([home.captain])).toEqual(['booked']);
});

test('an admin adds a weekly class', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin/fitness', DESKTOP);
  await see(page, 'No classes coming up');
  await press(page, 'New class');
  await field(page, 'Title').fill('Sunrise Yoga');
  await field(page, 'Venue').fill('Studio B');
  await select(page, 'Repeat weekly', 'For 3 weeks');
  await review(page, 'fitness-new-class');
  await press(page, 'Add class');
  await expect(page.getByRole('row', { name: 'Sunrise Yoga' })).toHaveCount(3);
});

test('the class editor rejects a capacity below the booked count', async ({ campus, open }) => {
  const { fitnessClass, students } = await createBookedClass(campus, 2, { weekCount: 2 });
  const page = await open(campus.admin, `/admin/fitness/${fitnessClass.id}`);
  await see(page, students[1].displayName);
  await press(page, 'Edit class');
  await field(page, 'Capacity').fill('1');
  await press(page, 'Save');
  await see(page, '2 people are booked, so the capacity cannot be lower');
  await review(page, 'fitness-edit-class');
});

test('an admin cancels a class with a reason', async ({ campus, open }) => {
  const { fitnessClass, students } = await createBookedClass(campus, 3);
  const page = await open(campus.admin, `/admin/fitness/${fitnessClass.id}`, DESKTOP);
  await press(page, 'Cancel class');
  await see(page, '3 people who are booked or in line will be told');
  await field(page, 'Reason').fill('The studio is flooded');
  await page.keyboard.press('Enter');
  await see(page, 'This class is cancelled');
  await review(page, 'fitness-class');
  expect((await students[2].get('/me/inbox')).items[0].body).toContain('The studio is flooded');
});
