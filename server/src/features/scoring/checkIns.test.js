import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { appointScorekeeper } from '../../../../test/support/staff.js';

const server = await serverForTests();

async function createFixture(options) {
  const campus = await server.campus();
  return { campus, admin: campus.admin, ...(await campus.matchup({ size: 2, ...options })) };
}

const checkIn = (sender, game, player, checkedIn = true) =>
  sender.send('POST', `/games/${game.id}/check-ins`, { checkIns: [{ userId: player.id, checkedIn }] });

const countGames = players =>
  Promise.all(players.map(async player => (await player.get('/me/stats')).items[0]?.games ?? 0));

async function findScoresheetPlayer(reader, game, player) {
  const { players } = await reader.get(`/games/${game.id}/scoresheet`);
  return players.find(({ userId }) => userId === player.id);
}

test('a final counts for checked-in players, or for the whole roster of a team without check-ins', async () => {
  const { campus, admin, home, away, game } = await createFixture();
  await checkIn(admin, game, home.captain);
  await campus.final(game, 2, 1);
  assert.deepEqual(await countGames([...home.players, ...away.players]), [1, 0, 1, 1]);
});

test('a check-in that arrives after the final replaces the default line-up', async () => {
  const { campus, admin, home, game } = await createFixture();
  await campus.final(game, 2, 1);
  await checkIn(admin, game, home.captain);
  assert.deepEqual(await countGames(home.players), [1, 0]);
});

test('undoing the only late check-in restores the default line-up', async () => {
  const { campus, admin, home, game } = await createFixture();
  await campus.final(game, 2, 1);
  await checkIn(admin, game, home.captain);
  await checkIn(admin, game, home.captain, false);
  assert.deepEqual(await countGames(home.players), [1, 1]);
});

test('a suspended player is left out of the default line-up', async () => {
  const { campus, admin, home, game } = await createFixture();
  await admin.put(`/players/${home.captain.id}/suspension`, { reason: 'Fighting' });
  await campus.final(game, 2, 1);
  assert.deepEqual(await countGames(home.players), [0, 1]);
});

test('a check-in for someone on neither team is rejected', async () => {
  const { campus, admin, game } = await createFixture();
  assert.deepEqual(await outcome(checkIn(admin, game, await campus.student())), [
    400,
    'That player is on neither team',
  ]);
});

test('an admin sees every reason why a player is not cleared', async () => {
  const { admin, home, game } = await createFixture();
  const player = home.players[1];
  await checkIn(admin, game, player);
  await admin.delete(`/teams/${home.id}/members/${player.id}`);
  await admin.post('/waivers', { title: 'Release', body: 'I accept the risks of play.' });
  await admin.put(`/players/${player.id}/suspension`, { reason: 'Fighting' });
  const { clearanceIssues } = await findScoresheetPlayer(admin, game, player);
  assert.deepEqual(clearanceIssues, ['roster', 'waiver', 'suspension']);
});

test('a scorekeeper sees that a player is not cleared, but not why', async () => {
  const { campus, admin, league, home, game } = await createFixture();
  const scorekeeper = await appointScorekeeper(server, campus, await campus.student(), league);
  await admin.put(`/players/${home.captain.id}/suspension`, { reason: 'Fighting' });
  const { isCleared, clearanceIssues } = await findScoresheetPlayer(scorekeeper, game, home.captain);
  assert.deepEqual([isCleared, clearanceIssues], [false, undefined]);
});

test('checking in an uncleared player is logged', async () => {
  const { admin, home, game } = await createFixture();
  await admin.put(`/players/${home.captain.id}/suspension`, { reason: 'Fighting' });
  for (const player of home.players) await checkIn(admin, game, player);
  const entries = await server.db
    .selectFrom('changeLog')
    .select('subjectId')
    .where(eb => eb.and({ actorId: admin.id, message: 'scoring.log.unclearedCheckIn' }))
    .execute();
  assert.deepEqual(entries, [{ subjectId: home.captain.id }]);
});

test('a player added at the game is on the roster and checked in', async () => {
  const { campus, admin, home, game } = await createFixture();
  const student = await campus.student();
  await admin.post(`/games/${game.id}/players`, { teamId: home.id, email: student.email.toUpperCase() });
  const { teamId, checkedIn, isCleared } = await findScoresheetPlayer(admin, game, student);
  assert.deepEqual([teamId, checkedIn, isCleared], [home.id, true, true]);
});

test('a player cannot be added to a full team', async () => {
  const { campus, admin, home, game } = await createFixture({ league: { maxRoster: 2 } });
  const { email } = await campus.student();
  await assert.rejects(admin.post(`/games/${game.id}/players`, { teamId: home.id, email }), /409 Team is full/);
});

test("another school's student cannot be added", async () => {
  const { admin, home, game } = await createFixture();
  const { email } = await (await server.campus()).student();
  await assert.rejects(
    admin.post(`/games/${game.id}/players`, { teamId: home.id, email }),
    /404 Nobody at this school/,
  );
});

test('a player who was suspended at the start is left out of a default line-up stored later', async () => {
  const { campus, admin, home, game } = await createFixture();
  await admin.put(`/players/${home.captain.id}/suspension`, { reason: 'Fighting' });
  server.clock.set(game.endsAt);
  await admin.delete(`/players/${home.captain.id}/suspension`);
  await campus.final(game, 2, 1);
  assert.deepEqual(await countGames(home.players), [0, 1]);
});
