import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();

const createStudents = count => Promise.all(Array.from({ length: count }, () => campus.student()));
const joinTeam = (student, { inviteCode }) => outcome(student.send('POST', '/teams/join', { inviteCode }));
const createTeam = (student, { divisionId }) =>
  outcome(student.send('POST', '/teams', { divisionId, name: student.displayName }));
const countOutcomes = outcomes => countBy(outcomes, ([status, message]) => message ?? status);

test('twenty simultaneous joins for one vacancy admit one', async () => {
  const team = await campus.team(await campus.league({ maxRoster: 2 }));
  const students = await createStudents(20);
  const outcomes = await Promise.all(students.map(student => joinTeam(student, team)));
  assert.deepEqual(countOutcomes(outcomes), { 200: 1, 'Team is full': 19 });
  assert.equal((await team.captain.get(`/teams/${team.id}`)).members.length, 2);
});

test('simultaneous creations for the last vacancy in a division admit one', async () => {
  const league = await campus.league({ divisions: [{ name: 'Only', maxTeams: 1 }] });
  const outcomes = await Promise.all((await createStudents(4)).map(student => createTeam(student, league)));
  assert.deepEqual(countOutcomes(outcomes), { 201: 1, 'Division is full': 3 });
});

test('a member cannot create a second team in the league', async () => {
  const league = await campus.league();
  const team = await campus.team(league, { size: 2 });
  assert.deepEqual(await createTeam(team.players[1], league), [409, 'You are already on a team in this league']);
});

test('joining is refused after regCloses', async () => {
  const league = await campus.league();
  const team = await campus.team(league);
  await campus.admin.patch(`/leagues/${league.id}`, { regCloses: campus.inDays(-0.5) });
  assert.deepEqual(await joinTeam(await campus.student(), team), [409, 'Registration is closed']);
});

test('a team in a group league requires a groupId', async () => {
  const [status] = await createTeam(await campus.student(), await campus.league({ isGroupLeague: true }));
  assert.equal(status, 400);
});

test('the invite code is hidden from students outside the team', async () => {
  const { home, away } = await campus.matchup();
  assert.equal((await away.captain.get(`/teams/${home.id}`)).inviteCode, undefined);
});

test('a reset invalidates the old invite code', async () => {
  const team = await campus.team(await campus.league());
  await team.captain.post(`/teams/${team.id}/invite-code`);
  assert.deepEqual(await joinTeam(await campus.student(), team), [404, 'No team has that code']);
});

async function createRemovedMember() {
  const team = await campus.team(await campus.league(), { size: 2 });
  const removedMember = team.players[1];
  await team.captain.delete(`/teams/${team.id}/members/${removedMember.id}`);
  return { team, removedMember };
}

test('a removed member cannot rejoin with the old code', async () => {
  const { team, removedMember } = await createRemovedMember();
  const [status] = await joinTeam(removedMember, team);
  assert.equal(status, 409);
});

test('a removed member can rejoin with a new code', async () => {
  const { team, removedMember } = await createRemovedMember();
  const [status] = await joinTeam(removedMember, await team.captain.post(`/teams/${team.id}/invite-code`));
  assert.equal(status, 200);
});

test('a cancelled invitation leaves the old code blocked for a removed member', async () => {
  const { team, removedMember } = await createRemovedMember();
  await team.captain.post(`/teams/${team.id}/invitations`, { userId: removedMember.id });
  await team.captain.delete(`/teams/${team.id}/invitations/${removedMember.id}`);
  const [status] = await joinTeam(removedMember, team);
  assert.equal(status, 409);
});

test('a member who left can rejoin with the same code', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  await team.players[1].post(`/teams/${team.id}/leave`);
  const [status] = await joinTeam(team.players[1], team);
  assert.equal(status, 200);
});
