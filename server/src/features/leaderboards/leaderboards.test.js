import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const NAMES = ['Ana Alba', 'Ben Boyd', 'Cam Cruz', 'Dee Diaz'];

/** A final basketball game in which Ana and Ben beat Cam and Dee. They score 12, 9, 9 and 4 points. */
async function createPlayedGame() {
  const campus = await server.campus();
  const league = await campus.league();
  const players = await Promise.all(NAMES.map(displayName => campus.student({ displayName })));
  const home = await campus.team(league, { players: players.slice(0, 2) });
  const away = await campus.team(league, { players: players.slice(2) });
  const game = await campus.game(home, away);
  await players[0].put(`/games/${game.id}/pick`, { teamId: home.id });
  const stats = [12, 9, 9, 4].map((points, index) => ({ userId: players[index].id, values: { points } }));
  await campus.final(game, 21, 13, { stats });
  return { campus, league, players, home, away, game };
}

async function loadRows(client, query) {
  const { items } = await client.get(`/leaderboards?${query}`);
  return items.map(({ rank, displayName, value }) => `${rank} ${displayName.split(' ')[0]} ${value}`);
}

test('equal values share a rank', async () => {
  const { campus } = await createPlayedGame();
  assert.deepEqual(await loadRows(campus.admin, 'stat=points'), ['1 Ana 12', '2 Ben 9', '2 Cam 9', '4 Dee 4']);
});

test('the reply has my rank when I am not on the page', async () => {
  const { players } = await createPlayedGame();
  const { items, me, playerCount } = await players[3].get('/leaderboards?limit=1');
  assert.deepEqual([items.length, me.rank, me.value, playerCount], [1, 4, 4, 4]);
});

test('the cursor continues the ranking', async () => {
  const { campus } = await createPlayedGame();
  const { next } = await campus.admin.get('/leaderboards?limit=3');
  assert.deepEqual(await loadRows(campus.admin, `limit=3&cursor=${next}`), ['4 Dee 4']);
});

test('a correction replaces a cached ranking', async () => {
  const { campus, game } = await createPlayedGame();
  assert.deepEqual(await loadRows(campus.admin, 'metric=wins'), ['1 Ana 1', '1 Ben 1']);
  await campus.final(game, 13, 21);
  assert.deepEqual(await loadRows(campus.admin, 'metric=wins'), ['1 Cam 1', '1 Dee 1']);
});

test('a final merges its players into a cached ranking', async () => {
  const { campus, league } = await createPlayedGame();
  const player = await campus.student({ displayName: 'Eli Ebert' });
  const game = await campus.game(await campus.team(league, { players: [player] }), await campus.team(league));
  await loadRows(campus.admin, 'stat=points');
  await campus.final(game, 10, 0, { stats: [{ userId: player.id, values: { points: 10 } }] });
  const expectedRows = ['1 Ana 12', '2 Eli 10', '3 Ben 9', '3 Cam 9', '5 Dee 4'];
  assert.deepEqual(await loadRows(campus.admin, 'stat=points'), expectedRows);
});

test('a correction replaces a cached ranking when the list of changed users is full', async () => {
  const { campus, game } = await createPlayedGame();
  const changedUserIds = Array(2000).fill(campus.admin.id);
  await server.db
    .updateTable('rankingVersions')
    .set({ changedUserIds })
    .where('schoolId', '=', campus.school.id)
    .execute();
  await loadRows(campus.admin, 'metric=wins');
  await campus.final(game, 13, 21);
  assert.deepEqual(await loadRows(campus.admin, 'metric=wins'), ['1 Cam 1', '1 Dee 1']);
});

test('a correct pick by a user who did not play enters a cached picks table', async () => {
  const { campus, home, away } = await createPlayedGame();
  const [picker, game] = [await campus.student(), await campus.game(away, home)];
  await picker.put(`/games/${game.id}/pick`, { teamId: away.id });
  await picker.get('/picks/table');
  await campus.final(game, 2, 1);
  assert.ok((await picker.get('/picks/table')).items.some(entry => entry.userId === picker.id));
});

test('league, sport and season each restrict the games that count', async () => {
  const { campus, league, players } = await createPlayedGame();
  const soccer = await campus.league({ sport: 'soccer', season: 'Fall' });
  const game = await campus.game(await campus.team(soccer, { players: [players[0]] }), await campus.team(soccer));
  await campus.final(game, 1, 0);
  const expectedGameCounts = {
    '': 2,
    [`leagueId=${league.id}`]: 1,
    'sport=soccer': 1,
    'season=Fall': 1,
    'sport=soccer&season=Spring': 0,
  };
  for (const [query, expected] of Object.entries(expectedGameCounts))
    assert.equal((await players[0].get(`/leaderboards?metric=games&${query}`)).me.value, expected, query);
});

test('a private card has no rank and leaves no gap', async () => {
  const { campus, players } = await createPlayedGame();
  await players[1].patch('/me', { cardPrivate: true });
  assert.deepEqual(await loadRows(campus.admin, ''), ['1 Ana 12', '2 Cam 9', '3 Dee 4']);
  assert.equal((await players[1].get('/leaderboards')).me.rank, null);
});

test('a deleted account is removed from a cached ranking', async () => {
  const { campus, players } = await createPlayedGame();
  await loadRows(campus.admin, '');
  await players[1].delete('/me');
  assert.deepEqual(await loadRows(campus.admin, ''), ['1 Ana 12', '2 Cam 9', '3 Dee 4']);
});

test('a private card appears in no leaderboard, picks table, feed, preview or recap', async () => {
  const { campus, league, players, home, away, game } = await createPlayedGame();
  const [privatePlayer, viewer] = players;
  const rematch = await campus.game(away, home);
  const paths = [
    '/leaderboards',
    `/leaderboards?leagueId=${league.id}&stat=points`,
    '/picks/table',
    '/feed',
    `/games/${rematch.id}/preview`,
    `/games/${game.id}/recap`,
  ];
  const identity = new RegExp(`${privatePlayer.id}|${privatePlayer.displayName}`);
  for (const path of paths) assert.match(JSON.stringify(await viewer.get(path)), identity, path);
  await privatePlayer.patch('/me', { cardPrivate: true });
  for (const path of paths) assert.doesNotMatch(JSON.stringify(await viewer.get(path)), identity, path);
});
