import { DAY_MS, dayOf } from '@pinnie/rules/time';
import { DESKTOP, expect, link, press, review, see, test } from './journey.js';

const getMyRank = page => page.getByRole('group', { name: 'Your rank' });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('a fan goes from a pick, through the live score in a second browser, to the picks table', async ({
  campus,
  open,
}) => {
  const { game } = await campus.matchup();
  const fanPage = await open(await campus.student({ displayName: 'Fran Ito' }), '/play');
  await link(fanPage, 'Picks').click();
  await fanPage.getByRole('radio', { name: 'Net Gains' }).click();
  await expect(fanPage.getByRole('radio', { name: '100% Net Gains' })).toBeChecked();
  await openTab(fanPage, 'My picks');
  await see(fanPage, '1 pick');
  await review(fanPage, 'picks');
  await fanPage.goto(`/scores?date=${dayOf(game.startsAt, campus.school.timezone)}`);
  await see(fanPage, 'Still to play');

  const scorerPage = await open(campus.admin, `/admin/games/${game.id}/score?tab=scoring`);
  await scorerPage.getByRole('button', { name: '+3' }).click();
  await see(fanPage, 'Live now');
  await expect(link(fanPage, 'Net Gains 3 Brick Layers 0')).toBeVisible();
  await review(fanPage, 'scoreboard');

  await fanPage.goto('/picks?tab=table');
  await see(fanPage, 'Nobody is on the table yet');
  await campus.final(game, 3, 0);
  await expect(link(fanPage, 'Fran Ito')).toBeVisible();
  await expect(getMyRank(fanPage)).toContainText('1st of 1 · 1 of 1 correct');
  await review(fanPage, 'picks-table');
});

test('a cancellation replaces the next game on an open Play tab', async ({ campus, open }) => {
  const { home, game } = await campus.matchup();
  const page = await open(home.captain, '/play');
  await see(page, 'Brick Layers');
  await review(page, 'play');
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled', reason: 'The gym is flooded' });
  await expect(link(page, 'Basketball is cancelled')).toContainText('The gym is flooded');
  await see(page, 'No games coming up');
  await review(page, 'play-cancelled');
});

test('the game and league schedule are readable offline without having been opened', async ({ campus, open }) => {
  const { league, home, game } = await campus.matchup();
  const page = await open(home.captain, '/play');
  const getFetchedUrls = () => page.evaluate(() => performance.getEntriesByType('resource').map(entry => entry.name));
  for (const pattern of [`/games/${game.id}$`, `/leagues/${league.id}$`, `divisionId=${league.divisionId}`])
    await expect.poll(getFetchedUrls).toContainEqual(expect.stringMatching(pattern));
  await page.route('**/api/**', route => route.abort());

  await link(page, 'Brick Layers').click();
  await link(page, 'Standings and schedule').click();
  await openTab(page, 'Schedule');
  await see(page, 'Offline – showing saved data');
  await expect(link(page, 'Court 1 Net Gains Brick Layers')).toBeVisible();
});

test('a vote from Play decides the player of the game', async ({ server, campus, open }) => {
  const { home, away, game } = await campus.matchup();
  const nominee = away.captain;
  await campus.final(game, 20, 21, { stats: [{ userId: nominee.id, values: { points: 21, assists: 1 } }] });
  const page = await open(home.captain, '/play');
  await link(page, 'Vote for player of the game').click();
  await see(page, `${nominee.displayName} had 21 points and 1 assist for Brick Layers.`);
  await press(page, 'Vote');
  await review(page, 'ballot');
  await page.getByRole('button', { name: nominee.displayName }).click();
  await see(page, '1 vote');

  server.clock.advance(DAY_MS);
  await server.runJobs();
  await expect(link(page, `Player of the game ${nominee.displayName}`)).toBeVisible();
});

test('a team followed from its page is listed on the scoreboard', async ({ campus, open }) => {
  const { home } = await campus.matchup();
  const page = await open(await campus.student(), `/teams/${home.id}`, DESKTOP);
  await press(page, 'Follow');
  await see(page, 'You will get results from Net Gains');
  await link(page, 'Scoreboard').click();
  await openTab(page, 'Following');
  await expect(link(page, 'Net Gains 0-0-0')).toBeVisible();
  await review(page, 'following');
});

test('a cheer in the feed is stored', async ({ campus, open }) => {
  const { game } = await campus.matchup();
  await campus.final(game, 21, 20);
  const page = await open(await campus.student(), '/feed?kind=result');
  await see(page, 'Net Gains edged Brick Layers 21–20');
  await page.getByRole('checkbox', { name: 'Cheer' }).click();
  await expect(page.getByRole('checkbox', { name: 'Cheer, 1 cheer' })).toBeChecked();
  await expect.poll(async () => (await campus.admin.get('/feed?kind=result')).items[0].cheerCount).toBe(1);
  await review(page, 'feed');
});

test('a stat leaderboard omits a leader whose card is private', async ({ campus, open }) => {
  const { home, away, game } = await campus.matchup();
  const [privatePlayer, publicPlayer] = [home.captain, away.captain];
  await privatePlayer.patch('/me', { cardPrivate: true });
  const stats = [
    { userId: privatePlayer.id, values: { rebounds: 11 } },
    { userId: publicPlayer.id, values: { rebounds: 7 } },
  ];
  await campus.final(game, 21, 18, { stats });
  const page = await open(await campus.student(), '/leaderboards', DESKTOP);
  await page.getByRole('radio', { name: 'Basketball' }).click();
  await openTab(page, 'Rebounds');
  await expect(page.getByRole('row', { name: `1 ${publicPlayer.displayName} 1 7.0 7` })).toBeVisible();
  await expect(page.getByText(privatePlayer.displayName)).toHaveCount(0);
  await review(page, 'leaderboards');
});
