import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@pinnie/rules/time';
import { dismissUnseenAwards, findAchievement, listEarnedCodes } from '../../../../test/support/awards.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const CHAMPIONSHIP = { game: { isChampionship: true } };

async function createMatchup(options) {
  const campus = await server.campus();
  return { campus, ...(await campus.matchup(options)) };
}

const listTrophyLeagueIds = async player => (await player.get('/me/awards')).trophies.map(trophy => trophy.leagueId);
const listHonorCodes = async player => (await player.get('/me/awards')).honors.map(honor => honor.code);

async function listAwardNotices(player) {
  server.clock.advance(3 * MINUTE_MS);
  await server.runJobs();
  const { items } = await player.get('/me/inbox');
  return items.filter(notice => notice.kind === 'award').map(notice => notice.body);
}

test('a championship final sent twice gives one trophy and one Champion', async () => {
  const { campus, home, game } = await createMatchup(CHAMPIONSHIP);
  await Promise.all([campus.final(game, 21, 18), campus.final(game, 21, 18)]);
  const { items } = await home.captain.get('/me/awards/unseen');
  const kinds = items.filter(award => award.code === 'champion').map(award => award.kind);
  assert.deepEqual(kinds.sort(), ['achievement', 'trophy']);
});

test('the database rejects a second row for one achievement', async () => {
  const { campus, home, game } = await createMatchup();
  await campus.final(game, 21, 18);
  const row = { schoolId: campus.school.id, userId: home.captain.id, kind: 'achievement', code: 'firstGame' };
  const insert = server.db.insertInto('awards').values({ ...row, earnedAt: new Date() });
  await assert.rejects(insert.execute(), { constraint: 'award_once' });
});

test('a championship won by forfeit gives the whole roster a trophy', async () => {
  const { campus, league, home, game } = await createMatchup({ ...CHAMPIONSHIP, size: 2 });
  await campus.admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'away' });
  assert.deepEqual(await Promise.all(home.players.map(listTrophyLeagueIds)), [[league.id], [league.id]]);
});

test('a correction moves the trophy to the new winner', async () => {
  const { campus, league, home, away, game } = await createMatchup(CHAMPIONSHIP);
  await campus.final(game, 21, 18);
  await campus.final(game, 18, 21);
  assert.deepEqual(await Promise.all([home.captain, away.captain].map(listTrophyLeagueIds)), [[], [league.id]]);
});

test('a correction revokes only the achievements that are no longer true', async () => {
  const { campus, home, game } = await createMatchup();
  await campus.final(game, 21, 18);
  await campus.final(game, 18, 21);
  assert.deepEqual(await listEarnedCodes(home.captain), ['firstGame', 'armband']);
});

test('an award that is revoked and granted again is not celebrated twice', async () => {
  const { campus, home, game } = await createMatchup();
  await campus.final(game, 21, 18);
  assert.deepEqual(await dismissUnseenAwards(home.captain), ['armband', 'firstGame', 'firstWin']);
  await campus.final(game, 18, 21);
  await campus.final(game, 21, 18);
  assert.deepEqual(await dismissUnseenAwards(home.captain), []);
});

test('unseen awards produce one notice, also when they are granted again', async () => {
  const { campus, away, game } = await createMatchup();
  await campus.final(game, 21, 18);
  assert.match((await listAwardNotices(away.captain))[0], /First Game/);
  await campus.admin.post(`/games/${game.id}/reopen`);
  await campus.final(game, 21, 18);
  assert.equal((await listAwardNotices(away.captain)).length, 1);
});

test('an award that was seen in the app produces no notice', async () => {
  const { campus, home, game } = await createMatchup();
  await campus.final(game, 21, 18);
  await dismissUnseenAwards(home.captain);
  assert.deepEqual(await listAwardNotices(home.captain), []);
});

test('a locked secret achievement reveals neither its title nor its criteria', async () => {
  const student = await (await server.campus()).student();
  const { title, measure, progress } = await findAchievement(student, 'nightOwl');
  assert.deepEqual([title, measure, progress], ['Secret', undefined, undefined]);
});

test('rarity excludes a deleted account', async () => {
  const { campus, home, game } = await createMatchup({ size: 2 });
  await campus.final(game, 21, 18);
  assert.equal((await findAchievement(home.captain, 'firstWin')).holderShare, 2 / 4);
  await home.players[1].delete('/me');
  assert.equal((await findAchievement(home.captain, 'firstWin')).holderShare, 1 / 3);
});

test('a stat correction in a complete league moves its honors', async () => {
  const { campus, home, away, game } = await createMatchup(CHAMPIONSHIP);
  const saveScorer = player => campus.final(game, 21, 18, { stats: [{ userId: player.id, values: { points: 18 } }] });
  await saveScorer(home.captain);
  assert.deepEqual(await listHonorCodes(home.captain), ['mostValuable', 'topScorer']);
  await saveScorer(away.captain);
  assert.deepEqual(await listHonorCodes(home.captain), []);
  assert.deepEqual(await listHonorCodes(away.captain), ['mostValuable', 'runnerUp', 'topScorer']);
});

test('reopening the final revokes the honors', async () => {
  const { campus, away, game } = await createMatchup(CHAMPIONSHIP);
  await campus.final(game, 21, 18);
  assert.deepEqual(await listHonorCodes(away.captain), ['runnerUp']);
  await campus.admin.post(`/games/${game.id}/reopen`);
  assert.deepEqual(await listHonorCodes(away.captain), []);
});

test('the trophy page names a private player in the roster but not in the honors', async () => {
  const { campus, league, home, away, game } = await createMatchup(CHAMPIONSHIP);
  await home.captain.patch('/me', { cardPrivate: true });
  await campus.final(game, 21, 18, { stats: [{ userId: home.captain.id, values: { points: 21 } }] });
  const { champions, honors } = await away.captain.get(`/trophies/${league.id}`);
  assert.equal(champions[0].roster[0].displayName, home.captain.displayName);
  assert.equal(honors.find(honor => honor.code === 'topScorer').player, null);
});

test('the Hall of Champions files a final under its year in the school’s time zone', async () => {
  const { campus, game } = await createMatchup({ game: { isChampionship: true, startsAt: '2025-01-01T02:00:00Z' } });
  await campus.final(game, 18, 21);
  const listTeamNames = async year => (await campus.admin.get(`/trophies?year=${year}`)).items.map(row => row.teamName);
  assert.deepEqual([await listTeamNames(2024), await listTeamNames(2025)], [['Brick Layers'], []]);
});
