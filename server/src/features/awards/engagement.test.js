import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pinnie/rules/time';
import { createAchievementBody, findAchievement, listEarnedCodes } from '../../../../test/support/awards.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const getProgress = async (player, code) => (await findAchievement(player, code)).progress;

async function joinClub(campus) {
  const student = await campus.student();
  const club = await campus.admin.post('/clubs', { name: 'Climbing' });
  await student.post(`/clubs/${club.id}/requests`);
  await campus.admin.put(`/clubs/${club.id}/members/${student.id}`, { state: 'member' });
  return { student, club };
}

test('a corrected score changes the progress of correct picks', async () => {
  const campus = await server.campus();
  const { home, game } = await campus.matchup();
  const fan = await campus.student();
  await fan.put(`/games/${game.id}/pick`, { teamId: home.id });
  await campus.final(game, 21, 18);
  assert.equal(await getProgress(fan, 'calledIt'), 1);
  await campus.final(game, 18, 21);
  assert.deepEqual([await getProgress(fan, 'calledIt'), await getProgress(fan, 'armchairAnalyst')], [0, 1]);
});

test('the fifth attendance answer earns Count on Me', async () => {
  const campus = await server.campus();
  const { home, away } = await campus.matchup();
  for (let answerCount = 0; answerCount < 5; answerCount += 1) {
    assert.deepEqual(await listEarnedCodes(home.captain), []);
    const { id, startsAt } = await campus.game(home, away);
    await home.captain.put(`/games/${id}/attendance`, { isAttending: false, startsAt });
  }
  assert.deepEqual(await listEarnedCodes(home.captain), ['countOnMe']);
});

test('a counted vote puts player of the game on the card', async () => {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup();
  await campus.final(game, 21, 18);
  await home.captain.put(`/games/${game.id}/vote`, { nomineeId: away.captain.id });
  server.clock.advance(2 * DAY_MS);
  await server.runJobs();
  assert.equal((await findAchievement(away.captain, 'gameBall')).gameId, game.id);
  assert.equal((await home.captain.get(`/cards/${away.captain.id}`)).playerOfGameCount, 1);
});

test('leaving a club keeps the achievement for joining it', async () => {
  const campus = await server.campus();
  const { student, club } = await joinClub(campus);
  await student.delete(`/clubs/${club.id}/members/${student.id}`);
  // A manual award recomputes the player.
  await campus.admin.post('/awards/manual', { userId: student.id, code: 'goodSport', note: 'Thanks' });
  assert.deepEqual(await listEarnedCodes(student), ['goodSport', 'cardCarrying']);
});

test('raising the threshold of a permanent measure revokes the achievement from players below it', async () => {
  const campus = await server.campus();
  const { student } = await joinClub(campus);
  const { code } = await campus.admin.post('/achievements', createAchievementBody({ measure: 'clubs' }));
  assert.deepEqual(await listEarnedCodes(student), ['cardCarrying', code]);
  await campus.admin.put(`/achievements/${code}`, createAchievementBody({ measure: 'clubs', threshold: 2 }));
  assert.deepEqual(await listEarnedCodes(student), ['cardCarrying']);
});

test('a booked class earns its achievement only after it starts', async () => {
  const campus = await server.campus();
  const student = await campus.student();
  const { id: classId } = await campus.admin.post('/classes', {
    title: 'Yoga',
    startsAt: campus.inDays(1),
    capacity: 5,
  });
  await student.post('/bookings', { classId });
  assert.deepEqual(await listEarnedCodes(student), []);
  server.clock.advance(2 * DAY_MS);
  await server.runJobs();
  assert.deepEqual(await listEarnedCodes(student), ['breakASweat']);
});
