import { DESKTOP, button, expect, field, press, review, see, test } from './journey.js';

test('a student creates a team and gets its invite as a code and a QR code', async ({ campus, open }) => {
  const league = await campus.league();
  const page = await open(await campus.student(), `/leagues/${league.id}/new-team`);
  await field(page, 'Team name').fill('Net Gains');
  await review(page, 'create-team');
  await press(page, 'Create team');

  await expect(page).toHaveTitle('Net Gains · Pinnie');
  const inviteCode = await page.getByTestId('invite-code').textContent();
  await review(page, 'new-team');
  await press(page, 'Show QR code');
  await expect(page.getByRole('img', { name: `/join/${inviteCode}` })).toBeVisible();
  await review(page, 'invite-qr');
});

test('acceptance check 3: a fourth student who enters the invite code sees "Team is full"', async ({
  campus,
  open,
}) => {
  const team = await campus.team(await campus.league({ maxRoster: 3 }), { size: 3 });
  const page = await open(await campus.student(), '/join');
  await field(page, 'Invite code').fill(team.inviteCode.toLowerCase());
  await see(page, team.name);
  await press(page, 'Join team');

  await see(page, 'Team is full');
  await review(page, 'join-team');
  expect((await team.captain.get(`/teams/${team.id}`)).members).toHaveLength(3);
});

test('acceptance check 4: a student on a team is blocked from creating another in the league', async ({
  campus,
  open,
}) => {
  const league = await campus.league();
  const team = await campus.team(league, { size: 2 });
  const page = await open(team.players[1], `/leagues/${league.id}/new-team`);

  await see(page, 'You are already on a team in this league');
  await expect(button(page, 'Create team')).toBeHidden();
});

test('a captain names a successor and leaves', async ({ campus, open }) => {
  const team = await campus.team(await campus.league(), { size: 2 });
  const successor = team.players[1];
  const page = await open(team.captain, `/teams/${team.id}`);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await press(page, 'Leave team');
  await page.getByRole('button', { name: successor.displayName }).click();
  await press(page.getByRole('dialog').last(), 'Leave team');

  await see(page, `You left ${team.name}`);
  expect(await successor.get(`/teams/${team.id}`)).toMatchObject({ captainId: successor.id, rosterSize: 1 });
});

test('an admin moves a player to another team', async ({ campus, open }) => {
  const { home, away } = await campus.matchup({ size: 2 });
  const player = home.players[1];
  const page = await open(campus.admin, `/teams/${home.id}`, DESKTOP);
  await press(page, `Manage ${player.displayName}`);
  await press(page, 'Move to another team');
  await page.getByRole('button', { name: away.name }).click();

  await see(page, '1 of 10 players');
  await review(page, 'team-as-admin');
  expect((await player.get('/me/teams')).items).toMatchObject([{ id: away.id }]);
});
