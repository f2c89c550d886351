import { readFile } from 'node:fs/promises';
import { createGameDay } from '../support/closures.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

test('the board shows a result from another device without a reload', async ({ campus, open }) => {
  const { game, date } = await createGameDay(campus);
  const page = await open(campus.admin, `/admin/tonight?date=${date}`, DESKTOP);
  await see(page, 'Net Gains');
  await review(page, 'tonight');
  await campus.final(game, 21, 18);
  await expect(link(page, 'Net Gains')).toContainText(/Final.*Net Gains21.*Brick Layers18/);
});

test('Ctrl K finds a team and Enter opens it', async ({ campus, open }) => {
  const { away } = await campus.matchup();
  const page = await open(campus.admin, '/admin/notices', DESKTOP);
  await see(page, 'No notices yet');
  await page.keyboard.press('Control+k');
  await expect(field(page, 'Find a player, team or league')).toBeFocused();
  await page.keyboard.type('brick');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/teams/${away.id}`);
});

test('the search button on a phone opens results that the arrow keys select', async ({ campus, open }) => {
  await campus.student({ displayName: 'Ana Muñoz' });
  const secondMatch = await campus.student({ displayName: 'José Muñoz' });
  const page = await open(campus.admin, '/admin');
  await press(page, 'Search');
  await field(page, 'Find a player, team or league').fill('munoz');
  await see(page, 'José Muñoz');
  await review(page, 'search');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('button', { name: 'José Muñoz' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/admin/players/${secondMatch.id}`);
});

test('the setup guide of an empty school advances to the schedule builder', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin', DESKTOP);
  await see(page, '0 of 5 steps');
  await review(page, 'setup-guide');
  const league = await campus.league();
  await see(page, 'Add a venue');
  await campus.admin.put('/venues', { name: 'Court 1' });
  await see(page, 'Share the league link');
  await Promise.all([campus.team(league), campus.team(league)]);
  await press(page, 'Build the schedule');
  await expect(page).toHaveURL(`/admin/schedule?leagueId=${league.id}`);
});

test('a report table downloads as CSV', async ({ campus, open }) => {
  const { game } = await campus.matchup({ size: 2 });
  await campus.final(game, 21, 18);
  const page = await open(campus.admin, '/admin/reports', DESKTOP);
  await see(page, 'Venue use');
  await review(page, 'reports');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV: By sport')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFSport,.*\r\nBasketball,4,4,0,0,2,1,0,0\r\n$/);
});

test('a search narrows the change log', async ({ campus, open }) => {
  const { game } = await campus.matchup();
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  const page = await open(campus.admin, '/admin/log');
  await see(page, 'added Net Gains vs Brick Layers');
  await review(page, 'change-log');
  await field(page, 'Search by person, team or action').fill('cancelled brick');
  await expect(page.getByText('added Net Gains vs Brick Layers')).toBeHidden();
  await see(page, 'cancelled Net Gains vs Brick Layers');
});
