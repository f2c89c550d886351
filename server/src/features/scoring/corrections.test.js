import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import { createPlayoffs } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

async function createFinalGame(options) {
  const campus = await server.campus();
  const matchup = await campus.matchup(options);
  const stats = [matchup.home, matchup.away].map(team => ({ userId: team.captain.id, values: { points: 1 } }));
  await campus.final(matchup.game, 21, 18, { stats });
  return { campus, admin: campus.admin, ...matchup };
}

const previewReversal = ({ admin, game }) =>
  admin.post(`/games/${game.id}/correction-preview`, { homeScore: 18, awayScore: 21 });

const listScoreWrites = async ({ admin, game }) => (await admin.get(`/games/${game.id}/score-writes`)).items;

test('a correction preview lists the standings that change', async () => {
  const { standings } = await previewReversal(await createFinalGame());
  const changes = standings.map(({ before, after }) => `${after.name}: ${before.points} to ${after.points}`);
  assert.deepEqual(changes, ['Brick Layers: 0 to 3', 'Net Gains: 3 to 0']);
});

test('a correction preview lists who gains and loses the trophy', async () => {
  const fixture = await createFinalGame({ game: { isChampionship: true } });
  const { awards } = await previewReversal(fixture);
  const trophies = awards
    .filter(award => award.kind === 'trophy')
    .map(award => [award.isGranted, ...award.playerNames]);
  assert.deepEqual(trophies, [
    [true, fixture.away.captain.displayName],
    [false, fixture.home.captain.displayName],
  ]);
});

test('a correction preview shows a semifinal swapping the finalist', async () => {
  const campus = await server.campus();
  const [semifinal] = (await createPlayoffs(campus, 4)).games;
  await campus.final(semifinal, 21, 18);
  const { bracket } = await previewReversal({ admin: campus.admin, game: semifinal });
  const finalists = bracket.map(({ before, after }) => [before.home.name, after.home.name]);
  assert.deepEqual(finalists, [['Seed 1', 'Seed 4']]);
});

test('a correction preview leaves the game unchanged', async () => {
  const fixture = await createFinalGame();
  const expectedGame = await fixture.admin.get(`/games/${fixture.game.id}`);
  await previewReversal(fixture);
  assert.deepEqual(await fixture.admin.get(`/games/${fixture.game.id}`), expectedGame);
});

test('a reopen preview shows the win being removed', async () => {
  const { admin, home, game } = await createFinalGame();
  const { standings } = await admin.post(`/games/${game.id}/reopen-preview`);
  const { before, after } = standings.find(({ id }) => id === home.id);
  assert.deepEqual([before.wins, after.wins], [1, 0]);
});

test('the history keeps a write that lost a conflict', async () => {
  const fixture = await createFinalGame();
  const { campus, game } = fixture;
  await campus.final(game, 19, 18, { version: game.version, ageMs: 10 * MINUTE_MS, deviceId: 'phone' });
  const writes = (await listScoreWrites(fixture)).map(write => [write.change.homeScore, write.applied]);
  assert.deepEqual(writes, [
    [19, false],
    [21, true],
  ]);
});

test('deleting an account removes its user id from the history', async () => {
  const fixture = await createFinalGame();
  await fixture.home.captain.delete('/me');
  const [{ change }] = await listScoreWrites(fixture);
  assert.deepEqual(change.stats, [{ userId: fixture.away.captain.id, values: { points: 1 } }]);
});

test('missing scores are the games that ended without a result', async () => {
  const { campus, admin, home, away } = await createFinalGame({ game: { startsAt: '2020-01-01T20:00:00Z' } });
  const unscoredGame = await campus.game(home, away, { startsAt: campus.inDays(-1) });
  await campus.game(home, away);
  const gameIds = (await admin.get('/scoring/missing')).items.map(game => game.id);
  assert.deepEqual(gameIds, [unscoredGame.id]);
});
