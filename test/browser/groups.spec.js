import { approveTeam, createGroupMatchup } from '../support/groups.js';
import { DESKTOP, expect, field, link, press, review, see, select, test } from './journey.js';

const getPointsCell = (page, groupName) => page.getByRole('row', { name: groupName }).getByRole('cell').last();

/** Creates a cup in which Alpha House, which is approved, has beaten Beta House, which is pending. */
async function createPlayedCup(campus) {
  const matchup = await createGroupMatchup(campus, ['Alpha House', 'Beta House']);
  await approveTeam(campus, matchup.home);
  await campus.final(matchup.game, 21, 18);
  return matchup;
}

async function uploadCsv(page, buttonName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await fileChooser).setFiles({ name: 'groups.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a student traces cup points from the podium to the game', async ({ campus, open }) => {
  const { league, game } = await createPlayedCup(campus);
  const page = await open(await campus.student(), '/cup');
  await expect(getPointsCell(page, 'Alpha House')).toHaveText('60');
  await review(page, 'cup');
  await link(page, 'Alpha House').click();
  await page.getByRole('button', { name: league.name }).click();
  await see(page, 'vs Beta Blockers · 21–18');
  await review(page, 'group-points');
  await link(page.getByRole('dialog'), 'Win').click();
  await expect(page).toHaveURL(`/games/${game.id}`);
});

test('approving a team adds its past games to the cup', async ({ campus, open }) => {
  await createPlayedCup(campus);
  const page = await open(campus.admin, '/admin/groups?tab=approvals', DESKTOP);
  await see(page, 'Asked to play for');
  await review(page, 'group-approvals');
  await press(page, 'Approve: Beta Blockers');
  await see(page, 'No teams are waiting');
  await page.getByRole('tab', { name: 'Cup points' }).click();
  await expect(getPointsCell(page, 'Beta House')).toHaveText('55');
});

test('an admin previews and saves a new points table', async ({ campus, open }) => {
  await createPlayedCup(campus);
  const page = await open(campus.admin, '/admin/groups?tab=cup', DESKTOP);
  await press(page, 'Edit points table');
  await field(page, 'Win').fill('25');
  await see(page, 'Now 1st with 60');
  await review(page, 'cup-table');
  await press(page, 'Save');
  await expect(getPointsCell(page, 'Alpha House')).toHaveText('75');
});

test('an admin deducts points with a reason', async ({ campus, open }) => {
  await createPlayedCup(campus);
  const page = await open(campus.admin, '/admin/groups?tab=cup');
  await press(page, 'Adjust points');
  await select(page, 'Group', 'Alpha House');
  await field(page, 'Points').fill('-15');
  await field(page, 'Reason').fill('Missed the meeting');
  await press(page, 'Save');
  await expect(getPointsCell(page, 'Alpha House')).toHaveText('45');
});

test('an admin corrects a group file and imports it', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin/groups', DESKTOP);
  await press(page, 'Import groups');
  await uploadCsv(page, 'Choose a file', 'Name,Type\nNorth Hall,Castle\nGamma Rho,Sorority');
  await see(page, 'Line 2 · North Hall');
  await uploadCsv(page, 'Choose another file', 'Name,Type\nNorth Hall,Dorm\nGamma Rho,Sorority');
  await see(page, '2 new, 0 to update');
  await review(page, 'group-import');
  await press(page, 'Import');
  await expect(page.getByRole('row', { name: 'North Hall' })).toContainText('Residence hall');
});
