import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAchievementBody, findAchievement, listEarnedCodes } from '../../../../test/support/awards.js';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { INITIAL_CURSOR } from './backfill.js';

const server = await serverForTests();

async function playGame() {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup();
  await campus.final(game, 21, 18);
  return { campus, admin: campus.admin, game, winner: home.captain, loser: away.captain };
}

const holdsAchievement = async (player, code) => (await listEarnedCodes(player)).includes(code);
const createManualBody = (player, code) => ({ userId: player.id, code, note: 'From the paper records' });

test('a preview counts the players whose past play meets the criteria', async () => {
  const { admin } = await playGame();
  const preview = await admin.post('/achievements/preview', { measure: 'wins', threshold: 1 });
  assert.deepEqual(preview, { matchCount: 1, playerCount: 2, isEstimate: false });
});

test('a new custom achievement is granted for past play, with the game that earned it', async () => {
  const { admin, game, winner, loser } = await playGame();
  const { code } = await admin.post('/achievements', createAchievementBody());
  assert.equal((await findAchievement(winner, code)).gameId, game.id);
  assert.equal(await holdsAchievement(loser, code), false);
});

test('the sweep finishes an interrupted backfill', async () => {
  const { campus, winner } = await playGame();
  const row = createAchievementBody({
    schoolId: campus.school.id,
    backfillCursor: INITIAL_CURSOR,
    createdAt: new Date(),
  });
  const { id } = await server.db.insertInto('achievements').values(row).returning('id').executeTakeFirst();
  await server.runJobs();
  assert.equal(await holdsAchievement(winner, id), true);
});

test('raising a threshold revokes the achievement from players below it', async () => {
  const { admin, winner } = await playGame();
  const { code } = await admin.post('/achievements', createAchievementBody());
  await admin.put(`/achievements/${code}`, createAchievementBody({ threshold: 2 }));
  assert.equal(await holdsAchievement(winner, code), false);
});

test('deleting a custom achievement deletes its awards', async () => {
  const { admin, winner } = await playGame();
  const { achievementCount: expected } = await winner.get(`/cards/${winner.id}`);
  const { code } = await admin.post('/achievements', createAchievementBody());
  await admin.delete(`/achievements/${code}`);
  assert.equal((await winner.get(`/cards/${winner.id}`)).achievementCount, expected);
});

test('a custom achievement does not exist at another school', async () => {
  const [{ admin }, { winner: otherSchoolWinner }] = await Promise.all([playGame(), playGame()]);
  const { code } = await admin.post('/achievements', createAchievementBody());
  assert.equal(await findAchievement(otherSchoolWinner, code), undefined);
});

test('a stat that the sport does not track is rejected', async () => {
  const { admin } = await server.campus();
  const body = createAchievementBody({ measure: 'statTotal', sport: 'soccer', stat: 'rebounds' });
  assert.deepEqual(await outcome(admin.send('POST', '/achievements', body)), [
    400,
    'That sport does not track this stat',
  ]);
});

test('the title of a built-in achievement is rejected', async () => {
  const { admin } = await server.campus();
  const body = createAchievementBody({ title: 'first game' });
  assert.deepEqual(await outcome(admin.send('POST', '/achievements', body)), [
    409,
    'Another achievement has that name',
  ]);
});

test('a correction does not revoke a manual award', async () => {
  const { campus, admin, game, loser } = await playGame();
  await admin.post('/awards/manual', createManualBody(loser, 'firstWin'));
  await campus.final(game, 18, 21);
  await campus.final(game, 21, 18);
  assert.equal((await findAchievement(loser, 'firstWin')).note, 'From the paper records');
});

test('a manual award of a held achievement is rejected', async () => {
  const { admin, winner } = await playGame();
  const response = admin.send('POST', '/awards/manual', createManualBody(winner, 'firstWin'));
  assert.deepEqual(await outcome(response), [409, 'This player already has that achievement']);
});

test('revoking a manual award keeps an achievement that play has earned since', async () => {
  const { campus, admin, game, loser } = await playGame();
  const { id } = await admin.post('/awards/manual', createManualBody(loser, 'firstWin'));
  await campus.final(game, 18, 21);
  await admin.delete(`/awards/manual/${id}`);
  const { gameId, isManual } = await findAchievement(loser, 'firstWin');
  assert.deepEqual([gameId, isManual], [game.id, false]);
});

test('other students do not see the note of a manual award', async () => {
  const { admin, winner, loser } = await playGame();
  await admin.post('/awards/manual', createManualBody(loser, 'goodSport'));
  const { achievements } = await winner.get(`/cards/${loser.id}/awards`);
  assert.equal(achievements.find(({ code }) => code === 'goodSport').note, null);
});
