import { addDays } from '@pinnie/rules/time';
import {
  TEAM_NAMES,
  createDraftSettings,
  createLeagueWithTeams,
  generateDraft,
  getSeasonStart,
} from '../support/scheduling.js';
import { dragOnto, getCell, readCellLabel } from './calendarCells.js';
import { DESKTOP, button, expect, field, pickDate, press, review, see, select, test } from './journey.js';

/** Generates a round robin of five teams on Tuesdays, at 6 and 7 PM on two courts. */
async function createTuesdayDraft(campus, overrides) {
  const league = await createLeagueWithTeams(campus);
  const settings = { venues: ['Court 1', 'Court 2'], weekdays: [2], toTime: '20:00', ...overrides };
  return { league, draft: await generateDraft(campus.admin, createDraftSettings(campus, [league], settings)) };
}

test('acceptance check 5: five eligible teams get ten games with no overlapping team times', async ({
  campus,
  open,
}) => {
  const league = await createLeagueWithTeams(campus, TEAM_NAMES, { name: 'Co-Rec Basketball' });
  const page = await open(campus.admin, '/admin/schedule');
  await press(page, 'Plan a season');
  for (const venue of ['Court 1', 'Court 2']) {
    await field(page, 'Another venue').fill(venue);
    await page.keyboard.press('Enter');
  }
  await review(page, 'schedule-setup');
  await press(page, 'Generate draft');
  await see(page, '10 of 10 games placed');
  await review(page, 'schedule-draft');
  await press(page, 'Publish 10 games');
  await press(page, 'Publish and notify');
  await see(page, 'Schedule published');

  const { items: games } = await campus.admin.get(`/games?divisionId=${league.divisionId}`);
  expect(new Set(games.map(game => [game.homeTeamId, game.awayTeamId].sort().join())).size).toBe(10);
  for (const team of league.teams) {
    const teamGames = games.filter(game => [game.homeTeamId, game.awayTeamId].includes(team.id));
    expect(teamGames).toHaveLength(4);
    expect(teamGames.slice(1).every((game, index) => game.startsAt >= teamGames[index].endsAt)).toBe(true);
  }
});

test('a dragged game is refused at a slot that one of its teams has blocked', async ({ campus, open }) => {
  const { league } = await createTuesdayDraft(campus);
  for (const team of league.teams)
    await team.captain.put(`/teams/${team.id}/blocked-times`, { items: [{ weekday: 2, fromTime: '19:00' }] });
  const page = await open(campus.admin, '/admin/schedule', DESKTOP);
  const target = getCell(page, '7:00 PM, Court 2');

  await dragOnto(page, getCell(page, '6:00 PM, Court 1'), target);
  await expect(target).toContainText('cannot play then');
  await page.mouse.up();
  await expect(target).toHaveAccessibleName(/^Free slot.*Court 2$/);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a move by keyboard can be undone after a reload', async ({ campus, open }) => {
  await createTuesdayDraft(campus);
  const page = await open(campus.admin, '/admin/schedule', DESKTOP);
  const [source, target] = [getCell(page, '6:00 PM, Court 2'), getCell(page, '7:00 PM, Court 1')];
  const { homeTeam } = await readCellLabel(source);

  await source.focus();
  for (const key of ['Enter', 'ArrowDown']) await page.keyboard.press(key);
  await review(page, 'schedule-selection');
  await page.keyboard.press('Enter');
  await expect(target).toContainText(homeTeam);

  await page.reload();
  await expect(target).toContainText(homeTeam);
  await press(page, 'Undo');
  await expect(source).toContainText(homeTeam);
});

test('a suggested change makes room for the games that do not fit', async ({ campus, open }) => {
  await createTuesdayDraft(campus, { venues: ['Court 1'], lastDate: addDays(getSeasonStart(campus), 20) });
  const page = await open(campus.admin, '/admin/schedule', DESKTOP);
  await see(page, '4 games have no slot');
  await review(page, 'schedule-unplaced');
  await page.getByRole('button', { name: /^End on/ }).click();
  await see(page, '10 of 10 games placed');
});

test('an admin adds one game by hand', async ({ campus, open }) => {
  const league = await createLeagueWithTeams(campus, TEAM_NAMES.slice(0, 2));
  const date = getSeasonStart(campus);
  const page = await open(campus.admin, `/admin/schedule?week=${date}`);
  await press(page, 'Add game');
  await select(page, 'Division', league.name);
  await select(page, 'Home team', 'Net Gains');
  await select(page, 'Away team', 'Air Ballers');
  await pickDate(page, 'Starts, date', date);
  await field(page, 'Venue').fill('Court 3');
  await review(page, 'schedule-add-game');
  await press(page, 'Add and notify');
  await see(page, 'Net Gains vs Air Ballers');
  await see(page, '7:00 PM · Court 3');
});

test('a move by tap that is made offline shows at once and is saved on reconnect', async ({ campus, open }) => {
  await createTuesdayDraft(campus);
  const page = await open(campus.admin, '/admin/schedule');
  const [source, target] = [getCell(page, '6:00 PM, Court 1'), getCell(page, '7:00 PM, Court 2')];
  const { homeTeam } = await readCellLabel(source);

  await page.context().setOffline(true);
  await source.click();
  await target.click();
  await expect(target).toContainText(homeTeam);

  await page.context().setOffline(false);
  await expect.poll(async () => (await campus.admin.get('/schedule/draft')).draft.version).toBe(2);
  await expect(target).toContainText(homeTeam);
});
