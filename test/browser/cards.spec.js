import { readFile } from 'node:fs/promises';
import { dismissUnseenAwards, listEarnedCodes } from '../support/awards.js';
import { DESKTOP, PHONE, expect, field, link, press, review, see, select, test } from './journey.js';

const PNG_WIDTH_OFFSET = 16;
const WITH_CELEBRATION = { showCelebration: true };

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const getCelebration = page => page.getByTestId('unlock-celebration');

/** Net Gains win a championship 21–18, with 21 points by their captain, who has seen the resulting awards. */
async function playChampionship(campus) {
  const matchup = await campus.matchup({ game: { isChampionship: true } });
  const winner = matchup.home.captain;
  await campus.final(matchup.game, 21, 18, { stats: [{ userId: winner.id, values: { points: 21, assists: 3 } }] });
  await dismissUnseenAwards(winner);
  return { ...matchup, winner, loser: matchup.away.captain };
}

async function expectImageDownload(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share image')]);
  if (process.env.SCREENSHOTS) await download.saveAs(`${process.env.SCREENSHOTS}/shared-${name}.png`);
  const image = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^pinnie-.+\.png$/);
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET), name).toBe(1080);
}

test('acceptance check 7: a championship puts a trophy on each member’s card, and Champion once', async ({
  campus,
  open,
}) => {
  const { league, home, game } = await campus.matchup({ size: 2, game: { isChampionship: true } });
  const adminPage = await open(campus.admin, `/games/${game.id}`, DESKTOP);
  await press(adminPage, 'Enter result');
  await field(adminPage, 'Net Gains').fill('21');
  await field(adminPage, 'Brick Layers').fill('18');
  await press(adminPage, 'Mark final');
  await see(adminPage, 'Result saved');
  await adminPage.goto(`/players/${home.players[1].id}?tab=trophies`);
  await expect(link(adminPage, league.name)).toBeVisible();

  const secondLeague = await campus.league({ sport: 'soccer' });
  const secondTeam = await campus.team(secondLeague, { players: home.players });
  await campus.final(await campus.game(secondTeam, await campus.team(secondLeague), { isChampionship: true }), 2, 1);

  const page = await open(home.captain, '/me?tab=trophies', PHONE, WITH_CELEBRATION);
  await expect(page.getByRole('radio', { name: 'Championship trophy' })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: 'Champion', exact: true })).toHaveCount(1);
  await review(page, 'celebration');
  await press(page, 'Keep playing');
  await expect(link(page, league.name)).toBeVisible();
  await expect(link(page, secondLeague.name)).toBeVisible();
  await openTab(page, 'Achievements');
  await expect(page.getByRole('button', { name: /^Champion, Earned/ })).toHaveCount(1);
});

test('an unlock is celebrated live with confetti, and not again after a reload', async ({ campus, open }) => {
  const { home, game } = await campus.matchup();
  const page = await open(home.captain, '/me', PHONE, { ...WITH_CELEBRATION, reducedMotion: 'no-preference' });
  await see(page, 'Your rookie season starts here');
  await campus.final(game, 21, 18);
  await see(page, '3 new awards!');
  await expect(page.getByTestId('confetti')).toBeAttached();
  await Promise.all([page.waitForResponse('**/me/awards/seen'), press(page, 'Keep playing')]);

  await page.reload();
  await see(page, 'Last game');
  await expect(getCelebration(page)).toHaveCount(0);
  expect((await home.captain.get('/me/awards/unseen')).items).toEqual([]);
});

test('a celebration has no confetti when motion is reduced', async ({ campus, open }) => {
  const student = await campus.student();
  await campus.admin.post('/awards/manual', { userId: student.id, code: 'goodSport', note: 'You refereed for us' });
  const page = await open(student, '/me', PHONE, { ...WITH_CELEBRATION, reducedMotion: 'reduce' });
  await see(getCelebration(page), 'You refereed for us');
  await review(page, 'celebration-note');
  await expect(page.getByTestId('confetti')).toHaveCount(0);
});

test('a jersey change made offline shows at once and syncs on reconnect', async ({ campus, open }) => {
  const student = await campus.student();
  const page = await open(student, '/me');
  await press(page, 'Change your jersey');
  await page.context().setOffline(true);
  await field(page, 'Number').fill('77');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await review(page, 'jersey');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Change your jersey' })).toContainText('77');
  await page.context().setOffline(false);
  await expect.poll(() => student.get('/me')).toMatchObject({ jerseyNumber: 77, jerseyColor: 'teal' });
});

test('the Hall of Champions leads through a roster to a card, its game log and a comparison', async ({
  campus,
  open,
}) => {
  const { winner, loser } = await playChampionship(campus);
  await dismissUnseenAwards(loser);
  const page = await open(loser, '/champions');
  await link(page, 'Net Gains').click();
  await see(page, 'Road to the final');
  await review(page, 'trophy');
  await link(page, winner.displayName).click();
  await see(page, 'Career high');
  await review(page, 'player-card');
  await press(page, 'Seasons and game log');
  await expect(page.getByRole('table', { name: 'Game log' })).toContainText('25.5');
  await review(page, 'player-sport');
  await press(page, 'Back');
  await press(page, 'Compare with me');
  await see(page, '0-1-0');
  await review(page, 'comparison');
});

test('the card, an achievement, a trophy, a score and a recap each download as an image', async ({ campus, open }) => {
  const { league, game, winner } = await playChampionship(campus);
  const page = await open(winner, '/me?tab=achievements');
  await press(page, 'Share my card');
  await expectImageDownload(page, 'card');
  await press(page, 'Close');
  await page.getByRole('button', { name: /^Champion, Earned/ }).click();
  await review(page, 'achievement');
  await expectImageDownload(page, 'achievement');
  await press(page, 'See the game');
  await expect(page).toHaveURL(`/games/${game.id}`);
  await press(page, 'Share the score');
  await expectImageDownload(page, 'score');
  await page.goto(`/trophies/${league.id}`);
  await press(page, 'Share trophy');
  await expectImageDownload(page, 'trophy');
  await page.goto('/me/recap');
  await expectImageDownload(page, 'recap');
});

test('staff preview a custom achievement and grant it for past play', async ({ campus, open }) => {
  await playChampionship(campus);
  const page = await open(campus.admin, '/admin/achievements', DESKTOP);
  await press(page, 'New achievement');
  await field(page, 'Name').fill('Dime Dropper');
  await select(page, 'Earned for', 'A stat in one game');
  await select(page, 'Sport', 'Basketball');
  await select(page, 'Stat', 'Assists');
  await field(page, 'Target').fill('3');
  await see(page, '1 of 2 players will have it for past play.');
  await review(page, 'achievement-editor');
  await press(page, 'Save');
  await expect(page.getByRole('row', { name: /Dime Dropper/ })).toContainText('50%');
});

test('staff give an achievement by hand, with a note', async ({ campus, open }) => {
  const student = await campus.student({ displayName: 'Noor Haddad' });
  const page = await open(campus.admin, '/admin/achievements', DESKTOP);
  await press(page, 'Give by hand');
  await press(page, 'Player: Choose');
  await field(page, 'Search players').fill('noor');
  await page.getByRole('button', { name: 'Noor Haddad' }).click();
  await select(page, 'Achievement', 'Good Sport');
  await field(page, 'Note').fill('Called her own foul');
  await press(page, 'Give achievement');
  await expect(page.getByRole('row', { name: /Noor Haddad/ })).toContainText('Called her own foul');
  await review(page, 'manual-awards');
  expect(await listEarnedCodes(student)).toEqual(['goodSport']);
});
