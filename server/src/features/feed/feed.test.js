import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const loadEvents = async (client, kind = 'result') => (await client.get(`/feed?kind=${kind}`)).items;
const loadKinds = async client => (await loadEvents(client)).map(event => event.kind);

/** Plays `gameCount` past games on consecutive days, all won by the home team. */
async function createHomeWins(gameCount, gameFields) {
  const campus = await server.campus();
  const league = await campus.league();
  const [home, away] = [await campus.team(league), await campus.team(league)];
  const games = [];
  for (let daysAgo = gameCount; daysAgo > 0; daysAgo--) {
    const game = await campus.game(home, away, { startsAt: campus.inDays(-daysAgo), ...gameFields });
    games.push(await campus.final(game, 21, 18));
  }
  return { campus, fan: home.captain, games };
}

async function createCheeredResult() {
  const fixture = await createHomeWins(1);
  const [event] = await loadEvents(fixture.fan);
  await fixture.fan.put(`/feed/${event.id}/cheer`, { isCheered: true });
  return { ...fixture, event };
}

test('correcting an earlier game removes a later streak', async () => {
  const { campus, fan, games } = await createHomeWins(3);
  assert.deepEqual(await loadKinds(fan), ['streak', 'result', 'result']);
  await campus.final(games[0], 18, 21);
  assert.deepEqual(await loadKinds(fan), ['result', 'result', 'result']);
});

test('a correction can turn a streak into an upset', async () => {
  const { campus, fan, games } = await createHomeWins(4);
  await campus.final(games[3], 18, 21);
  assert.deepEqual(await loadKinds(fan), ['upset', 'streak', 'result', 'result']);
});

test('a championship is a title', async () => {
  const { fan } = await createHomeWins(1, { isChampionship: true });
  assert.deepEqual(await loadKinds(fan), ['title']);
});

test('unlocks of one achievement on one day share an event', async () => {
  const { fan } = await createHomeWins(1);
  const events = (await loadEvents(fan, 'unlock')).filter(event => event.achievement.title === 'First Game');
  assert.deepEqual(
    events.map(event => event.holders.length),
    [2],
  );
});

test('reopening a game removes its result and its unlocks', async () => {
  const { campus, fan, games } = await createHomeWins(1);
  await campus.admin.post(`/games/${games[0].id}/reopen`);
  assert.deepEqual((await fan.get('/feed')).items, []);
});

test('a repeated cheer counts once', async () => {
  const { fan, event } = await createCheeredResult();
  await fan.put(`/feed/${event.id}/cheer`, { isCheered: true });
  const [{ cheerCount, isCheered }] = await loadEvents(fan);
  assert.deepEqual([cheerCount, isCheered], [1, true]);
});

test('a cheer can be removed', async () => {
  const { fan, event } = await createCheeredResult();
  await fan.put(`/feed/${event.id}/cheer`, { isCheered: false });
  assert.equal((await loadEvents(fan))[0].cheerCount, 0);
});

test('a correction keeps cheers only while the winner is the same', async () => {
  const { campus, fan, games } = await createCheeredResult();
  await campus.final(games[0], 23, 18);
  assert.equal((await loadEvents(fan))[0].cheerCount, 1);
  await campus.final(games[0], 18, 23);
  assert.equal((await loadEvents(fan))[0].cheerCount, 0);
});
