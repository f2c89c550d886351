import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFullLeague, joinWaitlist, listInboxTitles } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

const loadRegistration = league => admin.get(`/leagues/${league.id}/registration`);
const withdrawTeam = team => team.captain.post(`/teams/${team.id}/withdraw`);
const moveTeam = (team, divisionId) => admin.post(`/teams/${team.id}/division`, { divisionId });
const remindTeams = league => admin.post(`/leagues/${league.id}/roster-reminders`, {});

async function listNames(league) {
  const { teams, waitlist } = await loadRegistration(league);
  return { teams: teams.map(team => team.name), waitlist: waitlist.map(entry => entry.name) };
}

/** Creates a league of two one-team divisions, with `team` in the first. */
async function createTwoDivisions() {
  const league = await campus.league({ divisions: ['East', 'West'].map(name => ({ name, maxTeams: 1 })) });
  return { league, team: await campus.team(league, { name: 'Movers' }), emptyDivisionId: league.divisions[1].id };
}

test('teams are listed as short, eligible or confirmed', async () => {
  const league = await campus.league({ minRoster: 2 });
  await campus.team(league, { name: 'A', size: 1 });
  await campus.team(league, { name: 'B', size: 2 });
  const confirmedTeam = await campus.team(league, { name: 'C', size: 2 });
  await confirmedTeam.captain.post(`/teams/${confirmedTeam.id}/confirm-roster`);
  assert.deepEqual(
    (await loadRegistration(league)).teams.map(team => team.rosterState),
    ['short', 'eligible', 'confirmed'],
  );
});

test('a reminder reaches only short teams', async () => {
  const league = await campus.league({ minRoster: 3 });
  const teams = [await campus.team(league, { size: 2 }), await campus.team(league, { size: 3 })];
  await remindTeams(league);
  const inboxes = await Promise.all(teams.map(team => listInboxTitles(team.players[1])));
  assert.deepEqual(inboxes, [['Your team needs 1 more player'], []]);
});

test('a team is not reminded twice within an hour', async () => {
  const league = await campus.league({ minRoster: 2 });
  await campus.team(league);
  await remindTeams(league);
  await assert.rejects(remindTeams(league), /409 A reminder already went out/);
});

test('a moved team is in the standings of its new division', async () => {
  const { team, emptyDivisionId } = await createTwoDivisions();
  await moveTeam(team, emptyDivisionId);
  assert.equal((await admin.get(`/divisions/${emptyDivisionId}/standings`)).items[0].teamId, team.id);
});

test('a team cannot move into a full division', async () => {
  const { team, emptyDivisionId } = await createTwoDivisions();
  await campus.team({ divisionId: emptyDivisionId });
  await assert.rejects(moveTeam(team, emptyDivisionId), /409 Division is full/);
});

test('a team cannot move into another league', async () => {
  const { team } = await createFullLeague(campus);
  await assert.rejects(moveTeam(team, (await campus.league()).divisionId), /404/);
});

test('a team with games cannot move', async () => {
  const divisions = ['East', 'West'].map(name => ({ name, maxTeams: 2 }));
  const { league, home } = await campus.matchup({ league: { divisions } });
  await assert.rejects(moveTeam(home, league.divisions[1].id), /409 Net Gains already has games/);
});

test('a withdrawal promotes the first team on the waitlist', async () => {
  const { league, team } = await createFullLeague(campus);
  for (const name of ['Zebras', 'Antelopes']) await joinWaitlist(campus, league, name);
  await withdrawTeam(team);
  assert.deepEqual(await listNames(league), { teams: ['Zebras'], waitlist: ['Antelopes'] });
});

test('a promoted captain gets one notice', async () => {
  const { league, team } = await createFullLeague(campus);
  const { captain } = await joinWaitlist(campus, league);
  await withdrawTeam(team);
  assert.deepEqual(await listInboxTitles(captain), ['Your team is off the waitlist']);
});

test('raising the team limit promotes as many teams as fit', async () => {
  const { league } = await createFullLeague(campus);
  for (const name of ['A', 'B', 'C']) await joinWaitlist(campus, league, name);
  await admin.patch(`/leagues/${league.id}`, { divisions: [{ ...league.divisions[0], maxTeams: 3 }] });
  assert.deepEqual((await listNames(league)).waitlist, ['C']);
});

test('moving a team out promotes the waitlist of its old division', async () => {
  const { league, team, emptyDivisionId } = await createTwoDivisions();
  await joinWaitlist(campus, league, 'Waiters');
  await moveTeam(team, emptyDivisionId);
  assert.deepEqual(await listNames(league), { teams: ['Movers', 'Waiters'], waitlist: [] });
});

test('deleting the account of a one-person team promotes the waitlist', async () => {
  const { league, team } = await createFullLeague(campus);
  await joinWaitlist(campus, league, 'Waiters');
  await team.captain.delete('/me');
  assert.deepEqual((await listNames(league)).teams, ['Waiters']);
});

test('a captain who leaves and rejoins goes to the back', async () => {
  const { league } = await createFullLeague(campus);
  const entry = await joinWaitlist(campus, league, 'A');
  await joinWaitlist(campus, league, 'B');
  await entry.captain.delete(`/waitlist-entries/${entry.id}`);
  await entry.captain.post(`/divisions/${league.divisionId}/waitlist`, { name: 'A' });
  assert.deepEqual((await listNames(league)).waitlist, ['B', 'A']);
});

test('joining a team in the league takes the captain off its waitlist', async () => {
  const { league, team } = await createFullLeague(campus);
  const { captain } = await joinWaitlist(campus, league);
  await captain.post('/teams/join', { inviteCode: team.inviteCode });
  assert.deepEqual((await listNames(league)).waitlist, []);
});

test('a promoted team whose name was taken meanwhile gets a suffix', async () => {
  const { league, team, emptyDivisionId } = await createTwoDivisions();
  await joinWaitlist(campus, league, 'Owls');
  await campus.team({ divisionId: emptyDivisionId }, { name: 'Owls' });
  await withdrawTeam(team);
  assert.deepEqual((await listNames(league)).teams, ['Owls', 'Owls 2']);
});

test('a division with room has no waitlist', async () => {
  await assert.rejects(joinWaitlist(campus, await campus.league()), /409 This division has room/);
});

test('a player on a team in the league cannot join its waitlist', async () => {
  const { league, team } = await createFullLeague(campus);
  await assert.rejects(
    team.captain.post(`/divisions/${league.divisionId}/waitlist`, { name: 'Second' }),
    /409 You are already on a team/,
  );
});

test('a captain has one waitlist entry in a league', async () => {
  const { league } = await createFullLeague(campus);
  const { captain } = await joinWaitlist(campus, league);
  await assert.rejects(
    captain.post(`/divisions/${league.divisionId}/waitlist`, { name: 'Second' }),
    /409 You are already on a waitlist/,
  );
});

test('a team of an archived group cannot join a waitlist', async () => {
  const league = await campus.league({ isGroupLeague: true, divisions: [{ name: 'First', maxTeams: 1 }] });
  const { id: groupId } = await admin.post('/groups', { name: 'Sigma Chi', kind: 'greek' });
  await campus.team(league, { groupId });
  await admin.patch(`/groups/${groupId}`, { isArchived: true });
  const student = await campus.student();
  const { status } = await student.send('POST', `/divisions/${league.divisionId}/waitlist`, { name: 'Owls', groupId });
  assert.equal(status, 404);
});
