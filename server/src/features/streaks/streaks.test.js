import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

/** A New York school whose clock is at Sunday 2030-09-01, with `player` on one of three teams. */
async function createSeason() {
  server.clock.set('2030-09-01T12:00:00-04:00');
  const campus = await server.campus();
  const league = await campus.league();
  const [ownTeam, opponent, otherTeam] = await Promise.all([1, 2, 3].map(() => campus.team(league)));
  const playGame = async (team, startsAt) => campus.final(await campus.game(team, opponent, { startsAt }), 2, 1);
  return { campus, player: ownTeam.captain, ownTeam, otherTeam, playGame };
}

async function loadCurrentStreak(player, now) {
  server.clock.set(now);
  return (await player.get('/me/streak')).current;
}

test('a missed week breaks the streak only if the school played a game in it', async () => {
  const { player, ownTeam, otherTeam, playGame } = await createSeason();
  await playGame(ownTeam, '2030-09-03T19:00:00-04:00');
  await playGame(ownTeam, '2030-09-17T19:00:00-04:00');
  assert.equal(await loadCurrentStreak(player, '2030-09-18T12:00:00-04:00'), 2);
  await playGame(otherTeam, '2030-09-10T19:00:00-04:00');
  assert.equal(await loadCurrentStreak(player, '2030-09-18T13:00:00-04:00'), 1);
});

test('Saturday night and Sunday are different weeks in the school’s time zone', async () => {
  const { player, ownTeam, playGame } = await createSeason();
  await playGame(ownTeam, '2030-09-07T22:00:00-04:00');
  await playGame(ownTeam, '2030-09-08T10:00:00-04:00');
  assert.equal(await loadCurrentStreak(player, '2030-09-09T12:00:00-04:00'), 2);
});

test('a booked class counts once it has started', async () => {
  const { campus, player } = await createSeason();
  const yoga = await campus.admin.post('/classes', {
    title: 'Yoga',
    startsAt: '2030-09-03T08:00:00-04:00',
    capacity: 5,
  });
  await player.post('/bookings', { classId: yoga.id });
  assert.equal(await loadCurrentStreak(player, '2030-09-03T07:00:00-04:00'), 0);
  assert.equal(await loadCurrentStreak(player, '2030-09-03T09:00:00-04:00'), 1);
});

test('a club event counts only for those who were members at its start', async () => {
  const { campus, player } = await createSeason();
  const club = await campus.admin.post('/clubs', { name: 'Climbing' });
  for (const date of ['2030-09-03', '2030-09-10']) {
    await campus.admin.post(`/clubs/${club.id}/events`, { title: 'Practice', startsAt: `${date}T18:00:00-04:00` });
  }
  server.clock.set('2030-09-05T12:00:00-04:00');
  await player.post(`/clubs/${club.id}/requests`);
  await campus.admin.put(`/clubs/${club.id}/members/${player.id}`, { state: 'member' });
  assert.equal(await loadCurrentStreak(player, '2030-09-11T12:00:00-04:00'), 1);
});

test('a game that was forfeited in advance counts only from its own week', async () => {
  const { campus, player, ownTeam, otherTeam } = await createSeason();
  const game = await campus.game(ownTeam, otherTeam, { startsAt: '2030-09-24T19:00:00-04:00' });
  await otherTeam.captain.post(`/games/${game.id}/concede`);
  assert.equal(await loadCurrentStreak(player, '2030-09-11T12:00:00-04:00'), 0);
  assert.equal(await loadCurrentStreak(player, '2030-09-25T12:00:00-04:00'), 1);
});
