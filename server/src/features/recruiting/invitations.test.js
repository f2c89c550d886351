import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();

const invitePlayer = (team, student) => team.captain.post(`/teams/${team.id}/invitations`, { userId: student.id });
const listIds = async (student, path) => (await student.get(path)).items.map(item => item.id);
const searchCandidates = async (team, query) =>
  (await team.captain.get(`/teams/${team.id}/candidates?q=${query}`)).items;

async function createTeamAndStudent() {
  return { team: await campus.team(await campus.league()), student: await campus.student() };
}

async function requestToJoin(team, student) {
  await team.captain.patch(`/teams/${team.id}`, { isRecruiting: true });
  await student.post(`/teams/${team.id}/join-requests`);
}

test('accepting two invitations in a league at once gives one success and one 409', async () => {
  const { home, away } = await campus.matchup();
  const student = await campus.student();
  await Promise.all([home, away].map(team => invitePlayer(team, student)));
  const replies = await Promise.all(
    [home, away].map(team => student.send('POST', `/teams/${team.id}/invitations/accept`)),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
});

test('a repeated invitation sends one notice', async () => {
  const { team, student } = await createTeamAndStudent();
  await invitePlayer(team, student);
  await invitePlayer(team, student);
  assert.equal((await student.get('/me/inbox')).items.length, 1);
});

test('a declined invitation cannot be accepted', async () => {
  const { team, student } = await createTeamAndStudent();
  await invitePlayer(team, student);
  await student.delete(`/teams/${team.id}/invitations/${student.id}`);
  assert.equal((await student.send('POST', `/teams/${team.id}/invitations/accept`)).status, 404);
});

test("joining a team deletes the player's other invitations in the league", async () => {
  const { home, away } = await campus.matchup();
  const student = await campus.student();
  await invitePlayer(home, student);
  await student.post('/teams/join', { inviteCode: away.inviteCode });
  assert.deepEqual(await listIds(student, '/me/invitations'), []);
});

test('inviting a past roster skips players who have a team in the league', async () => {
  const pastTeam = await campus.team(await campus.league(), { size: 3 });
  const [captain, availablePlayer, rosteredPlayer] = pastTeam.players;
  const league = await campus.league();
  const team = await campus.team(league, { players: [captain] });
  await campus.team(league, { players: [rosteredPlayer] });

  const reply = await captain.post(`/teams/${team.id}/invitations/past-roster`, { sourceTeamId: pastTeam.id });
  assert.equal(reply.invitedCount, 1);
  assert.deepEqual(await listIds(availablePlayer, '/me/invitations'), [team.id]);
});

test('a captain cannot invite the roster of a team that they were not on', async () => {
  const { home, away } = await campus.matchup();
  const reply = await home.captain.send('POST', `/teams/${home.id}/invitations/past-roster`, { sourceTeamId: away.id });
  assert.equal(reply.status, 404);
});

test("a captain's search omits private cards", async () => {
  const { team, student } = await createTeamAndStudent();
  await student.patch('/me', { displayName: 'Quinn Hidden', cardPrivate: true });
  assert.deepEqual(await searchCandidates(team, 'quinn'), []);
});

test("a captain's search omits email addresses", async () => {
  const { team, student } = await createTeamAndStudent();
  const [candidate] = await searchCandidates(team, student.displayName);
  assert.deepEqual([candidate.userId, candidate.email], [student.id, undefined]);
});

test('a team that is not recruiting refuses join requests', async () => {
  const { team, student } = await createTeamAndStudent();
  const result = await outcome(student.send('POST', `/teams/${team.id}/join-requests`));
  assert.deepEqual(result, [409, 'This team is not looking for players']);
});

test('accepting a join request adds the player', async () => {
  const { team, student } = await createTeamAndStudent();
  await requestToJoin(team, student);
  await team.captain.post(`/teams/${team.id}/join-requests/${student.id}/accept`);
  assert.deepEqual(await listIds(student, '/me/teams'), [team.id]);
});

test('a captain cannot accept a student who did not ask', async () => {
  const { team, student } = await createTeamAndStudent();
  assert.equal((await team.captain.send('POST', `/teams/${team.id}/join-requests/${student.id}/accept`)).status, 404);
});

test('inviting a student who already asked adds them', async () => {
  const { team, student } = await createTeamAndStudent();
  await requestToJoin(team, student);
  await invitePlayer(team, student);
  assert.deepEqual(await listIds(student, '/me/teams'), [team.id]);
});

test("a team's join requests are hidden from other students", async () => {
  const { home, away } = await campus.matchup();
  await requestToJoin(home, await campus.student());
  assert.deepEqual((await away.captain.get(`/teams/${home.id}/pending-players`)).requests, []);
});

test("a withdrawn team is not in an invited player's team history", async () => {
  const { home } = await campus.matchup();
  const student = await campus.student();
  await invitePlayer(home, student);
  await home.captain.post(`/teams/${home.id}/withdraw`);
  assert.deepEqual((await campus.admin.get(`/players/${student.id}`)).teams, []);
});
