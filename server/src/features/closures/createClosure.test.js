import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGameDay } from '../../../../test/support/closures.js';
import { createBookedClass } from '../../../../test/support/fitness.js';
import { getInboxTitles } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const getGameIds = closure => closure.games.map(game => game.id);

test('a closure of 2026-10-06 in New York includes its 9 pm game and not that of the day before', async () => {
  const { campus, home, away, callOff } = await createGameDay(await server.campus());
  const lateGame = await campus.game(home, away, { startsAt: '2026-10-07T01:00:00Z' });
  await campus.game(home, away, { startsAt: '2026-10-06T01:00:00Z' });
  assert.deepEqual(getGameIds(await callOff({ date: '2026-10-06' })), [lateGame.id]);
});

test('a closure stores its status and reason on the game, and raises the version', async () => {
  const { game, callOff, loadGame } = await createGameDay(await server.campus());
  await callOff({ status: 'cancelled' });
  const { status, statusReason, version } = await loadGame(game);
  assert.deepEqual([status, statusReason, version], ['cancelled', 'Lightning', game.version + 1]);
});

test('venues are matched without regard to case or spacing', async () => {
  const { campus, home, away, getInstant, callOff } = await createGameDay(await server.campus());
  const outdoorGame = await campus.game(home, away, { startsAt: getInstant('20:00'), venue: 'North Field' });
  assert.deepEqual(getGameIds(await callOff({ venues: ['north  FIELD'] })), [outdoorGame.id]);
});

test('hours cover the games that overlap them, and not those that only touch them', async () => {
  const { campus, home, away, game, getInstant, callOff } = await createGameDay(await server.campus());
  await campus.game(home, away, { startsAt: getInstant('18:00') });
  await campus.game(home, away, { startsAt: getInstant('21:00') });
  assert.deepEqual(getGameIds(await callOff({ fromTime: '19:30', toTime: '21:00' })), [game.id]);
});

test('a cancelling closure suspends a game in progress and keeps its score', async () => {
  const { admin, game, callOff, loadGame } = await createGameDay(await server.campus());
  await admin.patch(`/games/${game.id}`, { status: 'in_progress', homeScore: 12, awayScore: 9 });
  await callOff({ status: 'cancelled' });
  const { status, homeScore, awayScore } = await loadGame(game);
  assert.deepEqual([status, homeScore, awayScore], ['postponed', 12, 9]);
});

test('a finished game is not changed', async () => {
  const { campus, game, callOff, loadGame } = await createGameDay(await server.campus());
  await campus.final(game, 21, 18);
  await callOff();
  assert.equal((await loadGame(game)).status, 'final');
});

test('a postponing closure cancels classes', async () => {
  const { campus, getInstant, callOff } = await createGameDay(await server.campus());
  const { students } = await createBookedClass(campus, 1, { startsAt: getInstant('07:00') });
  assert.equal((await callOff()).classCount, 1);
  assert.deepEqual(await getInboxTitles(students[0]), ['Your class is cancelled']);
});

test('a person with two games and a class gets one message that lists all three', async () => {
  const { campus, home, away, getInstant, callOff } = await createGameDay(await server.campus());
  await campus.game(away, home, { startsAt: getInstant('21:00') });
  const { fitnessClass } = await createBookedClass(campus, 0, { startsAt: getInstant('07:00') });
  await home.captain.post('/bookings', { classId: fitnessClass.id });
  await callOff();

  assert.deepEqual(await getInboxTitles(home.captain), ['3 of your events are called off']);
  const [message] = (await home.captain.get('/me/inbox')).items;
  assert.deepEqual(
    message.body.split('\n').map(line => line.split(' · ')[0]),
    ['Lightning', 'Cancelled: Spin', 'Postponed: Net Gains vs Brick Layers', 'Postponed: Brick Layers vs Net Gains'],
  );
});

test('a repeated closure sends no second message', async () => {
  const { home, callOff } = await createGameDay(await server.campus());
  await Promise.all([callOff(), callOff()]);
  assert.deepEqual(await getInboxTitles(home.captain), ['Your game is postponed']);
});

test('the preview reports what the closure then does, and changes nothing itself', async () => {
  const { campus, admin, getInstant, closureFields, callOff } = await createGameDay(await server.campus());
  await createBookedClass(campus, 1, { startsAt: getInstant('07:00') });
  const getCounts = ({ games, classes, recipientCount }) => [games.length, classes.length, recipientCount];
  assert.deepEqual(getCounts(await admin.post('/closures/preview', closureFields)), [1, 1, 3]);
  assert.deepEqual(getCounts(await callOff()), [1, 1, 3]);
});

test('a closure does not affect another school', async () => {
  const { game, loadGame } = await createGameDay(await server.campus());
  await (await createGameDay(await server.campus())).callOff();
  assert.equal((await loadGame(game)).status, 'scheduled');
});

test('a toTime before fromTime is a 400 on that field', async () => {
  const { admin, closureFields } = await createGameDay(await server.campus());
  const { status, body } = await admin.send('POST', '/closures', {
    ...closureFields,
    fromTime: '20:00',
    toTime: '18:00',
  });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['toTime']]);
});
