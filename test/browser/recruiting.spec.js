import { unique } from '../support/campus.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

test('an invite link carries a newcomer through sign-up onto the roster', async ({ campus, open }) => {
  const team = await campus.team(await campus.league());
  const page = await open(null, `/join/${team.inviteCode}`);
  await see(page, 'A team is waiting for you');
  await press(page, 'Create an account');
  await field(page, 'Full name').fill('Ines Duarte');
  await field(page, 'Email').fill(`ines-${unique()}@example.edu`);
  await field(page, 'Password').fill('a long password');
  await page.getByRole('radio', { name: 'Yes, email me' }).click();
  await press(page, 'Sign up');
  await field(page, 'Search schools').fill(campus.school.name);
  await page.getByRole('button', { name: campus.school.name }).click();

  await see(page, team.name);
  await press(page, 'Join team');
  await expect(page).toHaveURL(`/teams/${team.id}`);
  await expect(link(page, 'Ines Duarte')).toBeVisible();
});

test('a free agent is invited by a captain and accepts', async ({ campus, open }) => {
  const league = await campus.league();
  const team = await campus.team(league);
  const agent = await campus.student();
  const agentPage = await open(agent, `/leagues/${league.id}`);
  await link(agentPage, 'No team? Find one').click();
  await agentPage.getByRole('checkbox', { name: 'Wed' }).click();
  await press(agentPage, 'List me as a free agent');
  await see(agentPage, 'You are a free agent');

  const captainPage = await open(team.captain, `/teams/${team.id}`, DESKTOP);
  await press(captainPage, 'Invite players');
  await link(captainPage, 'Browse free agents').click();
  await press(captainPage, `Invite ${agent.displayName}`);
  await review(captainPage, 'free-agents');

  await press(agentPage, 'Accept');
  await see(agentPage, `You play for ${team.name}`);
});

test('a student asks a recruiting team and the captain accepts', async ({ campus, open }) => {
  const team = await campus.team(await campus.league());
  const student = await campus.student();
  const captainPage = await open(team.captain, `/teams/${team.id}`);
  await captainPage.getByRole('switch', { name: 'Looking for players' }).click();

  const studentPage = await open(student, `/leagues/${team.leagueId}/free-agents`, DESKTOP);
  await press(studentPage, 'Ask to join');
  await see(studentPage, 'Waiting for the captain');
  await review(studentPage, 'find-a-team');

  await press(captainPage, `Accept ${student.displayName}`);
  await see(captainPage, '2 of 10 players');
});

test('a captain invites a student by name', async ({ campus, open }) => {
  const team = await campus.team(await campus.league());
  const student = await campus.student({ displayName: 'Lucía Ferrer' });
  const page = await open(team.captain, `/teams/${team.id}`);
  await press(page, 'Invite players');
  await field(page, 'Search students by name').fill('lucia');
  await press(page, 'Invite Lucía Ferrer');

  await see(page.getByRole('dialog'), 'Invited');
  expect((await student.get('/me/invitations')).items).toMatchObject([{ id: team.id }]);
});

test('an admin previews and creates a team of free agents', async ({ campus, open }) => {
  const league = await campus.league({ minRoster: 2 });
  const agents = [await campus.student(), await campus.student()];
  for (const agent of agents) await agent.put(`/leagues/${league.id}/free-agents/me`, { nights: [2] });
  const page = await open(campus.admin, `/admin/leagues/${league.id}/free-agents`, DESKTOP);
  await press(page, 'Preview teams');
  await field(page, 'Team name').fill('Tuesday Club');
  await review(page, 'form-teams');
  await press(page, 'Create 1 team');

  await see(page, 'No free agents');
  expect((await agents[1].get('/me/teams')).items).toMatchObject([{ name: 'Tuesday Club', rosterSize: 2 }]);
});
