import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, atLocal, dayOf } from '@pinnie/rules/time';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { sendGameAlerts } from './gameAlerts.js';

const TIMEZONE = 'America/New_York';
const GAME_DAY = addDays(dayOf(new Date(), TIMEZONE), 2);
const server = await serverForTests();

const getGameDayTime = clockTime => atLocal(GAME_DAY, clockTime, TIMEZONE).toISOString();
const countNotices = async (user, kind) =>
  (await user.get('/me/inbox')).items.filter(item => item.kind === kind).length;

/** Two teams of two, in a league that requires two players, with a game at 20:00 on `GAME_DAY`. */
async function createEveningGame() {
  const campus = await server.campus({ timezone: TIMEZONE });
  const matchup = await campus.matchup({
    size: 2,
    profile: { emailOptIn: true },
    league: { minRoster: 2 },
    game: { startsAt: getGameDayTime('20:00') },
  });
  return { ...matchup, admin: campus.admin };
}

function sweepAt(clockTime) {
  server.clock.set(getGameDayTime(clockTime));
  return sendGameAlerts(server.parts);
}

test('no reminder is sent more than three hours ahead', async () => {
  const { home } = await createEveningGame();
  await sweepAt('16:55');
  assert.equal(await countNotices(home.captain, 'reminder'), 0);
});

test('concurrent and repeated sweeps send one reminder', async () => {
  const { home } = await createEveningGame();
  await Promise.all([sweepAt('17:05'), sweepAt('17:05')]);
  await sweepAt('18:00');
  assert.equal(await countNotices(home.captain, 'reminder'), 1);
});

test('a reminder is emailed to a player who opted in', async () => {
  const { home } = await createEveningGame();
  server.clock.set(getGameDayTime('17:05'));
  await server.runJobs();
  const subjects = server.mailbox.sentTo(home.captain.email).map(message => message.subject);
  assert.deepEqual(subjects, ['You play at 8:00 PM']);
});

test('a player who declined gets no reminder', async () => {
  const { home, game } = await createEveningGame();
  await home.captain.put(`/games/${game.id}/attendance`, { isAttending: false });
  await sweepAt('17:05');
  assert.equal(await countNotices(home.captain, 'reminder'), 0);
});

test('a cancelled game gets no reminder', async () => {
  const { admin, home, game } = await createEveningGame();
  await admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  await sweepAt('17:05');
  assert.equal(await countNotices(home.captain, 'reminder'), 0);
});

test('a moved game gets its reminder for the new time only', async () => {
  const { admin, home, game } = await createEveningGame();
  await admin.patch(`/games/${game.id}`, { startsAt: getGameDayTime('22:00') });
  await sweepAt('17:05');
  assert.equal(await countNotices(home.captain, 'reminder'), 0);
  await sweepAt('19:05');
  assert.equal(await countNotices(home.captain, 'reminder'), 1);
});

test('only the captain of a short team is warned, once', async () => {
  const { home, away, game } = await createEveningGame();
  await home.players[1].put(`/games/${game.id}/attendance`, { isAttending: false });
  await sweepAt('09:05');
  await sweepAt('12:00');
  const counts = await Promise.all([...home.players, away.captain].map(user => countNotices(user, 'shortTeam')));
  assert.deepEqual(counts, [1, 0, 0]);
});

test('a reminder that is still queued when its game is cancelled is not delivered', async () => {
  const { admin, home, game } = await createEveningGame();
  await sweepAt('17:05');
  await admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  await server.runJobs();
  assert.deepEqual(
    server.push.sentTo(home.captain.id).filter(push => push.kind === 'reminder'),
    [],
  );
  assert.equal(server.mailbox.sentTo(home.captain.email).length, 1);
});
