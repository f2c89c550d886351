import { readFile } from 'node:fs/promises';
import { TEAM_NAMES, createLeagueWithTeams, getImportFixturePath } from '../support/scheduling.js';
import { DESKTOP, button, expect, pickTime, press, review, see, select, test } from './journey.js';

async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose file');
  await (await fileChooser).setFiles(file);
}

test('an import is saved only after each problem is fixed or left out', async ({ campus, open }) => {
  await createLeagueWithTeams(campus, TEAM_NAMES, {
    name: 'Co-Rec Basketball',
    firstDate: '2027-02-01',
    lastDate: '2027-04-30',
  });
  const page = await open(campus.admin, '/admin/schedule', DESKTOP);
  await press(page, 'Import');
  await chooseFile(page, getImportFixturePath('with-problems.csv'));
  await see(page, '5 lines must be fixed or left out');
  await expect(button(page, 'Import 1 game')).toBeDisabled();
  await review(page, 'import-preview');

  await press(page, 'Use Net Gains: Line 4');
  await press(page, 'Fix: Line 5');
  await pickTime(page, 'Time', '8:00 PM');
  await press(page, 'Apply');
  await see(page, '3 lines must be fixed or left out');
  await press(page, 'Leave them out');
  await press(page, 'Import 3 games');
  await see(page, '3 games imported');
});

test('an admin maps a column that was not guessed', async ({ campus, open }) => {
  await createLeagueWithTeams(campus, TEAM_NAMES.slice(0, 2));
  const page = await open(campus.admin, '/admin/schedule/import');
  const buffer = Buffer.from(
    'Night,Time,Home,Away\n2027-02-16,19:00,Net Gains,Air Ballers\n2027-02-23,19:00,Air Balers,Net Gains',
  );
  await chooseFile(page, { name: 'games.csv', mimeType: 'text/csv', buffer });
  await see(page, 'Some columns were not found');
  await press(page, 'Change columns');
  await select(page, 'Date', 'Night');
  await press(page, 'Done');
  await see(page, 'Net Gains vs Air Ballers');
  await review(page, 'import-preview');
});

test("a player exports a league's schedule", async ({ campus, open }) => {
  const { league, home } = await campus.matchup();
  const page = await open(home.captain, `/leagues/${league.id}?tab=schedule`);
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Net Gains,Brick Layers,Court 1');
});

test("a player prints a league's schedule", async ({ campus, open }) => {
  const { league, home } = await campus.matchup();
  const page = await open(home.captain, `/leagues/${league.id}?tab=schedule`);
  await press(page, 'Print');
  await expect(page.locator('#printout')).toHaveAttribute(
    'srcdoc',
    /<td>Court 1<\/td><td>Net Gains<\/td><td>Brick Layers<\/td>/,
  );
});
