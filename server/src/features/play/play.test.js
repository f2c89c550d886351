import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const getIds = records => records.map(record => record.id);

test('a student with no team has no team ids and no games', async () => {
  const campus = await server.campus();
  await campus.matchup();
  const play = await (await campus.student()).get('/me/play');
  assert.deepEqual([play.teamIds, play.upcomingGames], [[], []]);
});

test('upcoming home and away games are sorted by start time', async () => {
  const campus = await server.campus();
  const { home, away, game: laterGame } = await campus.matchup({ game: { startsAt: campus.inDays(5) } });
  const earlierGame = await campus.game(away, home, { startsAt: campus.inDays(2) });
  assert.deepEqual(getIds((await home.captain.get('/me/play')).upcomingGames), [earlierGame.id, laterGame.id]);
});

test('a cancelled game moves from upcoming to called off, with its reason', async () => {
  const campus = await server.campus();
  const { home, game } = await campus.matchup();
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled', reason: 'Lightning' });
  const play = await home.captain.get('/me/play');
  assert.deepEqual(play.upcomingGames, []);
  assert.equal(play.calledOffGames[0].statusReason, 'Lightning');
});

test('a cancellation from yesterday is not listed', async () => {
  const campus = await server.campus();
  const { home, game } = await campus.matchup({ game: { startsAt: campus.inDays(-1) } });
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  assert.deepEqual((await home.captain.get('/me/play')).calledOffGames, []);
});

test('a past game with no score is not upcoming', async () => {
  const campus = await server.campus();
  const { home } = await campus.matchup({ game: { startsAt: campus.inDays(-1) } });
  assert.deepEqual((await home.captain.get('/me/play')).upcomingGames, []);
});

test('a cancelled class is listed only for those who booked it', async () => {
  const campus = await server.campus();
  const student = await campus.student();
  const yoga = await campus.admin.post('/classes', { title: 'Yoga', startsAt: campus.inDays(1), capacity: 5 });
  await student.post('/bookings', { classId: yoga.id });
  await campus.admin.post(`/classes/${yoga.id}/cancel`, { reason: 'Studio closed' });
  assert.deepEqual(getIds((await student.get('/me/play')).cancelledClasses), [yoga.id]);
  assert.deepEqual((await campus.admin.get('/me/play')).cancelledClasses, []);
});

test('a game forfeited before its start is listed as called off', async () => {
  const campus = await server.campus();
  const { home, game } = await campus.matchup();
  await campus.admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'away' });
  assert.deepEqual(getIds((await home.captain.get('/me/play')).calledOffGames), [game.id]);
});
