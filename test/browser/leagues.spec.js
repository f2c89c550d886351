import { createFullLeague } from '../support/leagues.js';
import { DESKTOP, button, expect, field, link, press, review, see, select, test } from './journey.js';

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('acceptance check 2: an admin opens a league, and the team that a student creates appears in it', async ({
  campus,
  open,
}) => {
  const adminPage = await open(campus.admin, '/admin/leagues', DESKTOP);
  await press(adminPage, 'New league');
  await field(adminPage, 'League name').fill('3v3 Basketball');
  await select(adminPage, 'Sport', 'Basketball');
  await field(adminPage, 'Season').fill('Spring');
  await field(adminPage, 'Smallest roster').fill('2');
  await field(adminPage, 'Largest roster').fill('3');
  await review(adminPage, 'new-league');
  await press(adminPage, 'Create league');
  await press(adminPage, 'Open registration');
  await see(adminPage, 'The league is open');

  const page = await open(await campus.student(), '/leagues');
  await see(page, '3v3 Basketball');
  await review(page, 'league-browser');
  await link(page, '3v3 Basketball').click();
  await see(page, '2 to 3 players a team');
  await press(page, 'Create team');
  await field(page, 'Team name').fill('Net Gains');
  await press(page, 'Create team');
  await expect(page).toHaveURL(/\/teams\//);
  await press(page, 'Back');
  await see(page, '1 of 8 teams');
  await expect(link(page, 'Net Gains')).toContainText('1 player · needs 1 more');
  await review(page, 'league-teams');
});

test('the editor saves a new division without undoing the edit of a colleague', async ({ campus, open }) => {
  const league = await campus.league();
  const page = await open(campus.admin, `/admin/leagues/${league.id}`);
  await press(page, 'Add division');
  await field(page, 'Division name').last().fill('Tuesday');
  await page.getByRole('checkbox', { name: 'Tue' }).last().click();
  await campus.admin.patch(`/leagues/${league.id}`, { gameMinutes: 45 });
  await press(page, 'Save changes');

  await expect(field(page, 'Game length in minutes')).toHaveValue('45');
  await expect(button(page, 'Save changes')).toBeHidden();
  expect(await campus.admin.get(`/leagues/${league.id}`)).toMatchObject({
    gameMinutes: 45,
    divisions: [{ id: league.divisionId }, { name: 'Tuesday', nights: [2] }],
  });
});

test('a league page explains its tiebreaks and shows a team its bye', async ({ campus, open }) => {
  const { league, home, away, game } = await campus.matchup({ game: { startsAt: campus.inDays(-14) } });
  const thirdTeam = await campus.team(league, { name: 'Air Ballers' });
  await campus.final(game, 21, 18);
  await campus.final(await campus.game(away, thirdTeam, { startsAt: campus.inDays(-7) }), 40, 2);

  const page = await open(home.captain, `/leagues/${league.id}`);
  await expect(page.getByRole('row').nth(1)).toContainText(/Net Gains.*Ahead on head-to-head/);
  await review(page, 'league-standings');
  await openTab(page, 'Schedule');
  await select(page, 'Team', 'Net Gains');
  await expect(page.getByRole('main')).toContainText(/Week 1.*Brick Layers.*Week 2.*ByeNet Gains/);
  await review(page, 'league-schedule');
});

test('a captain waits for a full division, and gets the spot of a team that staff move', async ({ campus, open }) => {
  const { league, team } = await createFullLeague(campus);
  await campus.admin.patch(`/leagues/${league.id}`, {
    divisions: [...league.divisions, { name: 'Second', maxTeams: 4 }],
  });
  const page = await open(await campus.student(), `/leagues/${league.id}`);
  await press(page, 'Create team');
  await field(page, 'Team name').fill('Late Arrivals');
  await press(page, 'Create team');
  await see(page, 'Division is full');
  await press(page, 'Join the waitlist');
  await see(page, 'Late Arrivals is #1 on the waitlist');

  const adminPage = await open(campus.admin, `/admin/leagues/${league.id}/registration`, DESKTOP);
  await see(adminPage, '1. Late Arrivals');
  await review(adminPage, 'registration');
  await press(adminPage, `Move ${team.name}`);
  await adminPage.getByRole('button', { name: 'Second' }).click();
  await expect(adminPage.getByRole('table', { name: 'First' })).toContainText('Late Arrivals');
});

test('staff publish a waiver and see who accepts it', async ({ campus, open }) => {
  const adminPage = await open(campus.admin, '/admin/waiver', DESKTOP);
  await press(adminPage, 'Write a waiver');
  await field(adminPage, 'Title').fill('Participation agreement');
  await field(adminPage, 'Waiver text').fill('I play at my own risk.');
  await press(adminPage, 'Publish version 1');
  await press(adminPage, 'Publish');

  const page = await open(await campus.student({ displayName: 'Noor Haddad' }), '/play');
  await link(page, 'Accept the waiver before you play').click();
  await see(page, 'I play at my own risk.');
  await review(page, 'waiver');
  await press(page, 'I accept');

  await see(adminPage, 'Noor Haddad');
  await review(adminPage, 'waiver-manager');
});

test('a sport that staff add can be chosen for a league', async ({ campus, open }) => {
  const page = await open(campus.admin, '/admin/leagues', DESKTOP);
  await press(page, 'Sports');
  await press(page, 'Add sport');
  await field(page, 'Sport name').fill('Spikeball');
  await field(page, 'Stat name').fill('Spikes');
  await field(page, 'Short name').fill('spk');
  await review(page, 'sport-editor');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Spikeball' })).toContainText('Spikes');

  await press(page, 'Back');
  await press(page, 'New league');
  await select(page, 'Sport', 'Spikeball');
  await expect(button(page, 'Sport: Spikeball')).toBeVisible();
});
