import { addDays } from '@pinnie/rules/time';
import { getSeasonStart } from '../support/scheduling.js';
import { DESKTOP, button, expect, pickDate, pickTime, press, review, see, field, test } from './journey.js';

test('an admin gives a venue weekly hours and a closed date', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin/venues');
  await press(page, 'Add venue');
  await field(page, 'Name').fill('Court 1');
  await press(page, 'Add hours');
  await press(page, 'Add closed dates');
  await pickDate(page, 'First closed day', addDays(getSeasonStart(campus), 2));
  await field(page, 'Reason').fill('Career fair');
  await review(page, 'venue-sheet');
  await press(page, 'Save');
  await see(page, 'Sun–Thu · 6:00 PM to 11:00 PM');
  await see(page, /Closed .* · Career fair/);
  await review(page, 'venues');
});

test("a captain blocks times up to the league's limit", async ({ campus, open }) => {
  const team = await campus.team(await campus.league({ blockedTimesLimit: 1 }));
  const page = await open(team.captain, `/teams/${team.id}`, DESKTOP);
  await press(page, 'Block a time');
  await page.getByRole('radio', { name: 'Tue' }).click();
  await pickTime(page, 'Until', '8:00 PM');
  await review(page, 'blocked-time-sheet');
  await press(page, 'Save');
  await see(page, 'Tuesdays');
  await see(page, 'Until 8:00 PM');
  await expect(button(page, 'Block a time')).toBeHidden();
});
