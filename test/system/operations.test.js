import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createDatabase, dropDatabase, onServer, siblingUrl } from '../../dev/database.js';
import { rowsOf } from '../../server/src/platform/database.js';
import { PASSWORD, signInAgain } from '../support/campus.js';
import { apiClient } from '../support/client.js';
import { SERVER_ENTRY_POINT, createDeployment, runProgram } from '../support/deployment.js';
import { waitUntil } from '../support/waitUntil.js';

const FORWARDED_ADDRESS = '203.0.113.7';

const deployment = await createDeployment();
after(() => deployment.stop());
const server = await deployment.startServer({ LOG_LEVEL: 'trace' });
const campus = await deployment.createCampus(server);

async function getLoggedClientAddress(targetServer) {
  const headers = { 'X-Forwarded-For': `198.51.100.1, ${FORWARDED_ADDRESS}` };
  await apiClient(targetServer.origin).send('GET', '/sports', undefined, headers);
  const logLine = await waitUntil(() => targetServer.output.split('\n').find(line => line.includes('/api/sports')));
  return JSON.parse(logLine).ip;
}

test('a missing setting stops the server with a message that names it', async () => {
  const { TOKEN_SECRET, ...env } = deployment.environment;
  const expectedFailure = { code: 1, stderr: 'Set TOKEN_SECRET to a random secret of at least 32 characters.\n' };
  await assert.rejects(runProgram(process.execPath, [SERVER_ENTRY_POINT], { env }), expectedFailure);
});

test('logs contain no password, token or code', async () => {
  const student = await campus.student();
  const { url: calendarUrl } = await student.get('/me/calendar');
  await fetch(`${calendarUrl}x`);
  await student.post('/auth/code', { email: student.email });
  const message = await waitUntil(() => deployment.mailbox.sentTo(student.email)[0]);
  const [, code] = message.text.match(/code is (\S+)/);
  await student.post('/auth/reset', { email: student.email, code, password: PASSWORD });
  await waitUntil(() => server.output.includes('/api/auth/code'));
  await student.send('GET', '/leagues');
  await waitUntil(() => server.output.includes('/api/auth/refresh'));

  const [calendarToken] = calendarUrl.match(/[\w-]{20,}/);
  for (const secret of [PASSWORD, student.session.accessToken, student.session.refreshToken, calendarToken]) {
    assert.ok(!server.output.includes(secret), `The log contains "${secret}"`);
  }
  assert.doesNotMatch(server.output, new RegExp(`\\b${code}\\b`));
});

test('X-Forwarded-For is ignored by default', async () => {
  assert.equal(await getLoggedClientAddress(server), '127.0.0.1');
});

test('behind a trusted proxy, the client address is the one that the proxy appended', async () => {
  const proxiedServer = await deployment.startServer({ LOG_LEVEL: 'info', TRUSTED_PROXIES: '127.0.0.1' });
  assert.equal(await getLoggedClientAddress(proxiedServer), FORWARDED_ADDRESS);
  await proxiedServer.kill('SIGTERM');
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const stoppingServer = await deployment.startServer();
  const admin = apiClient(stoppingServer.origin, campus.admin.session);
  const blockingTransaction = await deployment.db.startTransaction().execute();
  await blockingTransaction.selectFrom('users').select('id').where('id', '=', campus.admin.id).forUpdate().execute();
  const pendingUpdate = admin.patch('/me', { displayName: 'Dana' });
  const blockedQueries = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await waitUntil(async () => (await rowsOf(deployment.db, blockedQueries)).length > 0);

  const pendingExitCode = stoppingServer.kill('SIGTERM');
  await waitUntil(async () => !(await fetch(`${stoppingServer.origin}/api/health`).catch(() => null))?.ok);
  await blockingTransaction.commit().execute();

  assert.equal((await pendingUpdate).displayName, 'Dana');
  assert.equal(await pendingExitCode, 0);
});

test('a pg_dump backup restores to a campus where games can be scored', async context => {
  const { league, home, away, game } = await campus.matchup();
  await campus.final(game, 21, 18);
  const backupDirectory = await mkdtemp(`${tmpdir()}/pinnie-backup-`);
  const backupPath = `${backupDirectory}/pinnie.dump`;
  const restoredName = `${deployment.database.name}_restored`;
  context.after(() => rm(backupDirectory, { recursive: true }));
  context.after(() => onServer(client => dropDatabase(client, restoredName)));

  await runProgram('pg_dump', ['--format=custom', `--file=${backupPath}`, deployment.database.url]);
  await onServer(client => createDatabase(client, restoredName));
  await runProgram('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${siblingUrl(restoredName)}`, backupPath]);

  const restoredServer = await deployment.startServer({ DATABASE_URL: siblingUrl(restoredName) });
  const admin = await signInAgain({ ...campus.admin, origin: restoredServer.origin });
  const teamIds = { divisionId: league.divisionId, homeTeamId: home.id, awayTeamId: away.id };
  const rematch = await admin.post('/games', { ...teamIds, startsAt: campus.inDays(30) });
  await admin.patch(`/games/${rematch.id}`, { status: 'final', homeScore: 10, awayScore: 5 });
  const standings = await admin.get(`/divisions/${league.divisionId}/standings`);
  await restoredServer.kill('SIGTERM');
  assert.deepEqual([standings.items[0].teamId, standings.items[0].points], [home.id, 6]);
});
