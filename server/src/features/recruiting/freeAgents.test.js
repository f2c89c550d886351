import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;
const [MONDAY, THURSDAY] = [1, 4];

async function createFreeAgent(league, nights) {
  const student = await campus.student();
  await student.put(`/leagues/${league.id}/free-agents/me`, { nights });
  return student;
}

const listAgentIds = async (league, query = '') =>
  (await admin.get(`/leagues/${league.id}/free-agents${query}`)).items.map(agent => agent.userId);

/** Previews teams of two from two Monday agents and two Thursday agents. */
async function previewTwoTeams() {
  const league = await campus.league({ minRoster: 2 });
  const agents = [];
  for (const night of [MONDAY, THURSDAY, MONDAY, THURSDAY]) agents.push(await createFreeAgent(league, [night]));
  const preview = await admin.post(`/leagues/${league.id}/free-agent-teams/preview`, { teamSize: 2 });
  const teams = preview.teams.map(team => ({ ...team, userIds: team.players.map(player => player.userId) }));
  return { league, agents, teams };
}

test('the night filter returns only agents who listed that night', async () => {
  const league = await campus.league();
  await createFreeAgent(league, [MONDAY]);
  const thursdayAgent = await createFreeAgent(league, [MONDAY, THURSDAY]);
  assert.deepEqual(await listAgentIds(league, `?night=${THURSDAY}`), [thursdayAgent.id]);
});

test('joining a team deletes the listing', async () => {
  const league = await campus.league();
  await campus.team(league, { players: [await createFreeAgent(league, [MONDAY])] });
  assert.deepEqual(await listAgentIds(league), []);
});

test('a rostered player cannot list as a free agent', async () => {
  const team = await campus.team(await campus.league());
  const { status } = await team.captain.send('PUT', `/leagues/${team.leagueId}/free-agents/me`, { nights: [MONDAY] });
  assert.equal(status, 409);
});

test('the preview groups agents by night', async () => {
  const { agents, teams } = await previewTwoTeams();
  assert.deepEqual(
    teams.map(team => team.userIds),
    [
      [agents[0].id, agents[2].id],
      [agents[1].id, agents[3].id],
    ],
  );
});

test('staff can create the previewed teams after regCloses', async () => {
  const { league, teams } = await previewTwoTeams();
  await admin.patch(`/leagues/${league.id}`, { regCloses: campus.inDays(-0.5) });
  await admin.post(`/leagues/${league.id}/free-agent-teams`, { teams });
  const { items } = await admin.get(`/teams?leagueId=${league.id}`);
  assert.deepEqual(
    items.map(team => `${team.name}: ${team.rosterSize}`),
    ['Free Agents 1: 2', 'Free Agents 2: 2'],
  );
});

test('an outdated preview creates no team', async () => {
  const { league, agents, teams } = await previewTwoTeams();
  await agents[3].delete(`/leagues/${league.id}/free-agents/me`);
  assert.equal((await admin.send('POST', `/leagues/${league.id}/free-agent-teams`, { teams })).status, 409);
  assert.deepEqual((await admin.get(`/teams?leagueId=${league.id}`)).items, []);
});
