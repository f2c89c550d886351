import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

/** A future game whose home team `fan` has picked. */
async function createPickedGame() {
  const campus = await server.campus();
  const [matchup, fan] = await Promise.all([campus.matchup(), campus.student()]);
  await fan.put(`/games/${matchup.game.id}/pick`, { teamId: matchup.home.id });
  return { campus, fan, ...matchup };
}

async function loadRecord(fan, season = 'Spring') {
  const { me } = await fan.get(`/picks/table?season=${season}`);
  return `${me.value} of ${me.gameCount}`;
}

test('a changed pick counts once in the campus split', async () => {
  const { fan, home, away, game } = await createPickedGame();
  await home.captain.put(`/games/${game.id}/pick`, { teamId: home.id });
  const summary = await fan.put(`/games/${game.id}/pick`, { teamId: away.id });
  assert.deepEqual(summary, { homeCount: 1, awayCount: 1, myTeamId: away.id, isCorrect: null });
});

test('a pick that arrives after the start is refused and the earlier pick stands', async () => {
  const { fan, home, away, game } = await createPickedGame();
  server.clock.set(game.startsAt);
  assert.equal((await fan.send('PUT', `/games/${game.id}/pick`, { teamId: away.id })).status, 409);
  assert.equal((await fan.get(`/games/${game.id}/picks`)).myTeamId, home.id);
});

test('a game that goes live early is no longer open for picks', async () => {
  const { campus, fan, away, game } = await createPickedGame();
  await campus.admin.patch(`/games/${game.id}`, { status: 'in_progress' });
  assert.equal((await fan.send('PUT', `/games/${game.id}/pick`, { teamId: away.id })).status, 409);
  assert.deepEqual((await fan.get('/picks/games')).items, []);
});

test('a pick for a team that is not in the game is a 400', async () => {
  const { campus, fan, league, game } = await createPickedGame();
  const otherTeam = await campus.team(league);
  assert.equal((await fan.send('PUT', `/games/${game.id}/pick`, { teamId: otherTeam.id })).status, 400);
});

test('a corrected score regrades the picks', async () => {
  const { campus, fan, game } = await createPickedGame();
  await campus.final(game, 21, 18);
  assert.equal(await loadRecord(fan), '1 of 1');
  await campus.final(game, 18, 21);
  assert.equal(await loadRecord(fan), '0 of 1');
});

test('reopening a game removes its picks from the table', async () => {
  const { campus, fan, game } = await createPickedGame();
  await campus.final(game, 21, 18);
  await campus.admin.post(`/games/${game.id}/reopen`);
  assert.equal(await loadRecord(fan), '0 of 0');
});

for (const [name, change] of Object.entries({
  tie: { status: 'final', homeScore: 2, awayScore: 2 },
  forfeit: { status: 'forfeit', forfeitedBy: 'away' },
})) {
  test(`a ${name} voids the picks`, async () => {
    const { campus, fan, game } = await createPickedGame();
    await campus.admin.patch(`/games/${game.id}`, change);
    assert.equal(await loadRecord(fan), '0 of 0');
  });
}

test('a pick is void when the start is corrected to before it', async () => {
  const { campus, fan, game } = await createPickedGame();
  await campus.final(game, 21, 18, { startsAt: campus.inDays(-1) });
  assert.equal(await loadRecord(fan), '0 of 0');
});

test('a pick counts only in the season of its league', async () => {
  const { campus, fan, game } = await createPickedGame();
  await campus.final(game, 21, 18);
  assert.equal(await loadRecord(fan, 'Fall'), '0 of 0');
});
