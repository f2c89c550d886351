import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const lucia = await campus.student({ displayName: 'Lucía Muñoz', email: 'lm42@example.edu' });
const sean = await campus.student({ displayName: "Seán O'Brien" });
await campus.student({ displayName: '=1+1' });

const league = await campus.league();
const game = await campus.game(
  await campus.team(league, { players: [lucia] }),
  await campus.team(league, { players: [sean] }),
);
await campus.final(game, 7, 9, {
  homeRating: 5,
  awayRating: 3,
  stats: [
    { userId: lucia.id, values: { points: 7 } },
    { userId: sean.id, values: { points: 9 } },
  ],
});

const fetchPage = query => campus.admin.get(`/players?${new URLSearchParams(query)}`);
const listNames = async query => (await fetchPage(query)).items.map(player => player.displayName);

test('search ignores case and accents', async () => {
  assert.deepEqual(await listNames({ q: 'LUCIA munoz' }), ['Lucía Muñoz']);
});

test('search ignores term order and punctuation', async () => {
  assert.deepEqual(await listNames({ q: 'O’Brien, Sean' }), ["Seán O'Brien"]);
});

test('a two-letter search matches only the start of a word', async () => {
  assert.deepEqual([await listNames({ q: 'mu' }), await listNames({ q: 'oz' })], [['Lucía Muñoz'], []]);
});

test('search matches the start of an email address', async () => {
  assert.deepEqual(await listNames({ q: 'LM42@' }), ['Lucía Muñoz']);
});

test('search treats a percent sign as text', async () => {
  assert.deepEqual(await listNames({ q: '%' }), []);
});

test('each stat sorts the directory', async () => {
  const expectedLeaders = { wins: sean, points: sean, sportsmanship: lucia };
  for (const [sort, leader] of Object.entries(expectedLeaders)) {
    assert.deepEqual(await listNames({ sort, order: 'desc', limit: 1 }), [leader.displayName], sort);
  }
});

test('paging a sorted directory returns every account once', async () => {
  const query = { sort: 'sportsmanship', order: 'desc' };
  const names = [];
  let cursor = '';
  do {
    const { items, next } = await fetchPage({ ...query, limit: 1, cursor });
    names.push(items[0].displayName);
    cursor = next;
  } while (cursor);
  assert.deepEqual(names, await listNames(query));
});

test('the sport filter lists only those who have played that sport', async () => {
  assert.deepEqual(await listNames({ sport: 'basketball', sort: 'points' }), ['Lucía Muñoz', "Seán O'Brien"]);
  assert.deepEqual(await listNames({ sport: 'soccer' }), []);
});

test('each filter returns its subset of the directory', async () => {
  const expectedCounts = { onTeam: 2, noTeam: 2, captain: 2, noWaiver: 0, suspended: 0, ejected: 0 };
  for (const [filter, expectedCount] of Object.entries(expectedCounts)) {
    assert.equal((await listNames({ filter })).length, expectedCount, filter);
  }
});

test('the export contains the filtered players with their stats', async () => {
  const csv = await campus.admin.get('/players/export?q=lucia');
  assert.deepEqual(csv.trim().split('\r\n').slice(1), ['Lucía Muñoz,lm42@example.edu,1,0,7,5,No,No']);
});

test('the export escapes a name that looks like a formula', async () => {
  assert.match(await campus.admin.get('/players/export'), /"'=1\+1"/);
});

test("reopening a player's only game resets their totals", async () => {
  const otherCampus = await server.campus();
  const matchup = await otherCampus.matchup();
  await otherCampus.final(matchup.game, 1, 0, { homeRating: 4 });
  await otherCampus.admin.post(`/games/${matchup.game.id}/reopen`);
  const { games, wins, sportsmanship } = await otherCampus.admin.get(`/players/${matchup.home.captain.id}`);
  assert.deepEqual([games, wins, sportsmanship], [0, 0, null]);
});
