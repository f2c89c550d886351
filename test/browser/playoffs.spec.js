import { createSeededLeague } from '../support/leagues.js';
import { expect, link, press, review, see, test } from './journey.js';

test('staff see who missed a gate, and settle a tie before publishing the bracket', async ({ campus, open }) => {
  const { league, teams } = await createSeededLeague(campus, 4, { playoffMaxForfeits: 0 });
  const forfeitedGame = await campus.game(teams[0], teams[3]);
  await campus.admin.patch(`/games/${forfeitedGame.id}`, { status: 'forfeit', forfeitedBy: 'away' });
  await campus.final(await campus.game(teams[1], teams[2]), 10, 10);

  const page = await open(campus.admin, `/admin/leagues/${league.id}/playoffs`);
  await expect(link(page, 'Seed 4')).toContainText('Forfeits: 1, over the limit of 0');
  await press(page, 'Publish bracket');
  await see(page, 'Confirm the order of the tied teams first');
  await press(page, 'Move Seed 3 up');
  await page.getByRole('switch', { name: 'The tied teams are in the right order' }).click();
  await review(page, 'bracket-builder');
  await press(page, 'Publish bracket');
  await press(page, 'Publish');
  await see(page, 'Delete bracket');

  const [{ seeds }] = (await campus.admin.get(`/leagues/${league.id}/brackets`)).items;
  expect(seeds.map(team => team.name)).toEqual(['Seed 1', 'Seed 3', 'Seed 2']);
});
