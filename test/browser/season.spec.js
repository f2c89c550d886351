import { dragOnto, getCell, readCellLabel } from './calendarCells.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

const LEAGUE_NAMES = ['Co-Rec Basketball', 'Open Volleyball'];
// In order of strength: a team beats every team after it.
const TEAM_NAMES = ['Net Gains', 'Air Ballers', 'Brick Layers'];

async function copyLastSeason(page) {
  await press(page, 'Copy season');
  await press(page, 'Last Fall');
  await field(page, 'New season').fill('This Spring');
  await page.getByRole('radio', { name: 'Open', exact: true }).click();
  await review(page, 'copy-season');
  await press(page, 'Copy 2 leagues');
  await see(page, '2 leagues copied to This Spring');
}

async function generateSchedule(page) {
  await link(page, 'Schedule').click();
  await press(page, 'Plan a season');
  for (const name of LEAGUE_NAMES) await page.getByRole('checkbox', { name }).check();
  for (const venue of ['Court 1', 'Court 2']) {
    await field(page, 'Another venue').fill(venue);
    await page.keyboard.press('Enter');
  }
  await press(page, 'Generate draft');
  await see(page, '6 of 6 games placed');
}

async function dragGameToFreeSlot(page) {
  const [source, target] = [getCell(page, ' vs '), getCell(page, /^Free slot/)];
  const { homeTeam } = await readCellLabel(source);
  const { placement } = await readCellLabel(target);
  await dragOnto(page, source, target);
  await page.mouse.up();
  await expect(getCell(page, placement)).toContainText(homeTeam);
}

async function playRegularSeason(campus, league) {
  const getScore = team => 30 - TEAM_NAMES.indexOf(team.name);
  for (const game of (await campus.admin.get(`/games?leagueId=${league.id}`)).items)
    await campus.final(game, getScore(game.home), getScore(game.away));
}

async function enterBracketResult(page, homeTeam, awayTeam, [homeScore, awayScore]) {
  await link(page.getByRole('group', { name: 'Bracket' }), new RegExp(`${homeTeam}.*${awayTeam}`)).click();
  await press(page, 'Enter result');
  await field(page, homeTeam).fill(homeScore);
  await field(page, awayTeam).fill(awayScore);
  await press(page, 'Mark final');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Back');
}

test('a director copies a season, schedules it on shared courts, and plays a bracket to its champion', async ({
  campus,
  open,
}) => {
  for (const name of LEAGUE_NAMES) {
    const { id } = await campus.league({
      name,
      season: 'Last Fall',
      regOpens: '2025-09-01T00:00-04:00',
      regCloses: '2025-09-15T00:00-04:00',
    });
    await campus.admin.post(`/leagues/${id}/status`, { action: 'close' });
  }
  const page = await open(campus.admin, '/admin/leagues', DESKTOP);
  await copyLastSeason(page);

  const { items: leagues } = await campus.admin.get('/leagues?status=open');
  await Promise.all(
    leagues.flatMap(({ divisions }) => TEAM_NAMES.map(name => campus.team({ divisionId: divisions[0].id }, { name }))),
  );
  await generateSchedule(page);
  await dragGameToFreeSlot(page);
  await press(page, 'Publish 6 games');
  await press(page, 'Publish and notify');
  await see(page, 'Schedule published');

  await playRegularSeason(
    campus,
    leagues.find(league => league.name === LEAGUE_NAMES[0]),
  );
  await link(page, 'Leagues').click();
  await link(page, LEAGUE_NAMES[0]).click();
  await page.getByRole('tab', { name: 'Playoffs' }).click();
  await press(page, 'Publish bracket');
  await press(page, 'Publish');
  await enterBracketResult(page, 'Air Ballers', 'Brick Layers', ['18', '21']);
  await enterBracketResult(page, 'Net Gains', 'Brick Layers', ['20', '22']);

  await expect(link(page.getByRole('main'), 'Champions')).toContainText('Brick Layers');
  await see(page, /^Complete$/);
  await review(page, 'bracket');
});
