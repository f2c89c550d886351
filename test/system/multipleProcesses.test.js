import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { createSessions, insertStudents } from '../support/bulkUsers.js';
import { apiClient } from '../support/client.js';
import { createDeployment } from '../support/deployment.js';
import { connectSocket, getEventPayloads } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = await createDeployment();
after(() => deployment.stop());
const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
const campus = await deployment.createCampus(servers[0]);

/** Returns API clients that alternate between the two server processes. */
async function createStudents(count) {
  const sessions = await createSessions(deployment, await insertStudents(deployment, campus.school.id, count));
  return sessions.map((session, index) => apiClient(servers[index % 2].origin, session));
}

/** On a slow machine, a request can time out waiting for a database connection. The client then retries the 503. */
async function postWithRetry(client, path, body) {
  const response = await client.send('POST', path, body);
  return response.status === 503 ? postWithRetry(client, path, body) : response;
}

const countOutcomes = responses => countBy(responses, ({ status, body }) => (status < 400 ? 'admitted' : body.message));

test('500 students who race for 100 roster spots fill exactly 100', async () => {
  const league = await campus.league({ maxRoster: 21 });
  const teams = await Promise.all(
    (await createStudents(5)).map(captain => campus.team(league, { players: [captain] })),
  );
  const students = await createStudents(500);

  const responses = await Promise.all(
    students.map((student, index) =>
      postWithRetry(student, '/teams/join', { inviteCode: teams[index % 5].inviteCode }),
    ),
  );

  assert.deepEqual(countOutcomes(responses), { admitted: 100, 'Team is full': 400 });
  for (const team of teams) assert.equal((await campus.admin.get(`/teams/${team.id}`)).members.length, 21);
});

test('500 captains who race for 100 team slots fill exactly 100', async () => {
  const { divisions } = await campus.league({ divisions: [...'ABCDE'].map(name => ({ name, maxTeams: 20 })) });
  const captains = await createStudents(500);

  const responses = await Promise.all(
    captains.map((captain, index) =>
      postWithRetry(captain, '/teams', { divisionId: divisions[index % 5].id, name: `Team ${index}` }),
    ),
  );

  assert.deepEqual(countOutcomes(responses), { admitted: 100, 'Division is full': 400 });
});

test('a cancellation reaches sockets on both processes', async context => {
  const league = await campus.league();
  const players = await createStudents(2);
  const [home, away] = await Promise.all(players.map(player => campus.team(league, { players: [player] })));
  const game = await campus.game(home, away);
  const sockets = await Promise.all(players.map(player => connectSocket(player)));
  context.after(() => sockets.forEach(socket => socket.close()));

  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });

  for (const socket of sockets) {
    const push = await waitUntil(() => getEventPayloads(socket, 'push').find(({ kind }) => kind === 'cancellation'));
    assert.equal(push.link, `/games/${game.id}`);
  }
});
