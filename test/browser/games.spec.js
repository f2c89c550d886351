import { addDays, atLocal, dayOf } from '@pinnie/rules/time';
import { DESKTOP, expect, field, link, pickTime, press, review, see, test } from './journey.js';

async function fillResult(page, homeScore, awayScore) {
  await field(page, 'Net Gains').fill(String(homeScore));
  await field(page, 'Brick Layers').fill(String(awayScore));
}

test('acceptance check 6: a final of 21–18 gives the winner 3 points and each player a game', async ({
  campus,
  open,
}) => {
  const { league, home, away, game } = await campus.matchup();
  const page = await open(campus.admin, `/games/${game.id}`);
  await press(page, 'Enter result');
  await fillResult(page, 21, 18);
  await review(page, 'game-result');
  await press(page, 'Mark final');
  await see(page, 'Result saved');

  await link(page, league.name).click();
  const winnerRow = page.getByRole('row', { name: /Net Gains.*1-0-0/ });
  await expect(winnerRow.getByRole('cell').last()).toHaveText('3');
  for (const player of [home.captain, away.captain]) {
    expect((await player.get('/me/stats')).items).toMatchObject([{ games: 1 }]);
  }
});

test('acceptance check 8: cancelling a game reaches both teams by push and inbox', async ({ campus, open }) => {
  const { home, away, game } = await campus.matchup();
  const playerPages = await Promise.all([home, away].map(team => open(team.captain, '/inbox')));
  const adminPage = await open(campus.admin, `/games/${game.id}`);
  await press(adminPage, 'Cancel game');
  await adminPage.getByRole('radio', { name: 'Lightning' }).click();
  await review(adminPage, 'game-cancel');

  const pushesShown = playerPages.map(page => see(page.locator('[aria-live]'), 'Your game is cancelled'));
  await Promise.all([press(adminPage, 'Cancel and notify'), ...pushesShown]);
  for (const page of playerPages) await see(page.getByRole('main'), /Lightning\s+Net Gains vs Brick Layers/);
});

test('acceptance check 12: a game time edited on a desktop appears on a phone', async ({ campus, open }) => {
  const { timezone } = campus.school;
  const startsAt = atLocal(addDays(dayOf(Date.now(), timezone), 3), '18:00', timezone);
  const { home, game } = await campus.matchup({ game: { startsAt } });
  const phonePage = await open(home.captain, `/games/${game.id}`);
  await see(phonePage, '6:00 PM · Court 1');

  const desktopPage = await open(campus.admin, `/games/${game.id}`, DESKTOP);
  await press(desktopPage, 'Edit time and venue');
  await pickTime(desktopPage, 'Starts, time', '8:30 PM');
  await press(desktopPage, 'Save');
  await see(phonePage, '8:30 PM · Court 1');
  await review(phonePage, 'game-detail');
});

test('a correction previews the standings and awards before it is saved', async ({ campus, open }) => {
  const { game } = await campus.matchup();
  await campus.final(game, 21, 18);
  const page = await open(campus.admin, `/games/${game.id}`, DESKTOP);
  await press(page, 'Correct score');
  await fillResult(page, 18, 21);
  await see(page, '2nd to 1st');
  await see(page, 'Taken back');
  await review(page, 'game-correction');

  await press(page, 'Save correction');
  await see(page, 'Result corrected');
  expect(await campus.admin.get(`/games/${game.id}`)).toMatchObject({ homeScore: 18, awayScore: 21 });
});
