import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

/** A league in which `homePlayers` beat `awayPlayers` once for each entry of `statsByGame`. */
async function playSeason(campus, leagueFields, [homePlayers, awayPlayers], statsByGame = [[]]) {
  const league = await campus.league(leagueFields);
  const home = await campus.team(league, { players: homePlayers });
  const away = await campus.team(league, { players: awayPlayers });
  const games = [];
  for (const stats of statsByGame) games.push(await campus.final(await campus.game(home, away), 21, 18, { stats }));
  return games;
}

async function createPlayers() {
  const campus = await server.campus();
  const [player, rival] = await Promise.all([campus.student(), campus.student()]);
  return { campus, player, rival, rosters: [[player], [rival]] };
}

const createStatLine = (player, values, sportsmanship) => ({ userId: player.id, values, sportsmanship });

async function getPointsMetric(player, query = '') {
  const { metrics } = await player.get(`/cards/${player.id}/stats?sport=basketball${query}`);
  return metrics.find(metric => metric.key === 'points');
}

test('a student who has never played has an empty card', async () => {
  const { player } = await createPlayers();
  const { games, xp, sports, tags } = await player.get(`/cards/${player.id}`);
  assert.deepEqual({ games, xp, sports, tags }, { games: 0, xp: 0, sports: [], tags: [] });
});

test('lifetime sportsmanship averages over games, not over seasons', async () => {
  const { campus, player, rosters } = await createPlayers();
  const createStats = rating => [createStatLine(player, {}, rating)];
  await playSeason(campus, { season: 'Fall' }, rosters, [5].map(createStats));
  await playSeason(campus, { season: 'Spring' }, rosters, [3, 3, 3].map(createStats));
  assert.equal((await player.get('/me/stats')).items[0].sportsmanshipAvg, 3.5);
  assert.equal((await player.get(`/cards/${player.id}`)).sportsmanshipAvg, 3.5);
});

test('a season filter limits the total, average and high to that season', async () => {
  const { campus, player, rosters } = await createPlayers();
  const createStats = points => [createStatLine(player, { points })];
  await playSeason(campus, { season: 'Fall' }, rosters, [21].map(createStats));
  const springGames = await playSeason(campus, { season: 'Spring' }, rosters, [4, 9].map(createStats));
  const { total, average, high } = await getPointsMetric(player, '&season=Spring');
  assert.deepEqual([total, average, high.value, high.gameId], [13, 6.5, 9, springGames[1].id]);
});

test('campus ranks follow a correction', async () => {
  const { campus, player, rival, rosters } = await createPlayers();
  const stats = [createStatLine(player, { points: 21 }), createStatLine(rival, { points: 18 })];
  const [game] = await playSeason(campus, {}, rosters, [stats, stats, stats]);
  await server.runJobs();
  assert.equal((await getPointsMetric(player)).rank, 1);
  await campus.final(game, 21, 18, { stats: stats.slice(1) });
  await server.runJobs();
  assert.deepEqual(
    [(await getPointsMetric(player)).rank, (await getPointsMetric(player, '&season=Spring')).rank],
    [2, 2],
  );
});

test('the game log gives the score from the player’s side, with the weighted fantasy score', async () => {
  const { campus, rival, rosters } = await createPlayers();
  await playSeason(campus, {}, rosters, [[createStatLine(rival, { points: 10, assists: 2, fouls: 1 })]]);
  const [{ teamScore, opponentScore, fantasy }] = (await rival.get(`/cards/${rival.id}/games?sport=basketball`)).items;
  assert.deepEqual([teamScore, opponentScore, fantasy], [18, 21, 12.5]);
});

test('a comparison separates games as teammates from games as opponents', async () => {
  const { campus, player, rival, rosters } = await createPlayers();
  await playSeason(campus, {}, rosters, [[], []]);
  await playSeason(campus, {}, [[player, rival], [await campus.student()]]);
  const { together, against } = await rival.get(`/cards/${player.id}/comparison`);
  assert.deepEqual(together, { games: 1, wins: 1, losses: 0, ties: 0 });
  assert.deepEqual(against, { games: 2, wins: 0, losses: 2, ties: 0 });
});

test('every route of a private card rejects another student and serves its owner', async () => {
  const { player, rival } = await createPlayers();
  await player.patch('/me', { cardPrivate: true });
  for (const suffix of ['', '/awards', '/comparison', '/stats?sport=soccer', '/games?sport=soccer']) {
    const getStatus = async client => (await client.send('GET', `/cards/${player.id}${suffix}`)).status;
    assert.deepEqual([await getStatus(rival), await getStatus(player)], [403, 200], suffix);
  }
});

test('search omits private cards', async () => {
  const { player, rival } = await createPlayers();
  await player.patch('/me', { cardPrivate: true });
  assert.deepEqual((await rival.get(`/cards?q=${player.displayName}`)).items, []);
});

test('search gives a student no email address', async () => {
  const { player, rival } = await createPlayers();
  const [match] = (await rival.get(`/cards?q=${player.displayName}`)).items;
  assert.deepEqual([match.userId, match.email], [player.id, undefined]);
});

test('another student does not see achievement progress', async () => {
  const { campus, player, rival, rosters } = await createPlayers();
  await playSeason(campus, {}, rosters);
  const getProgress = async client =>
    (await client.get(`/cards/${player.id}/awards`)).achievements.find(({ code }) => code === 'tenWins').progress;
  assert.deepEqual([await getProgress(player), await getProgress(rival)], [1, undefined]);
});

test('the activity history pages without gaps or duplicates', async () => {
  const { campus, rival, rosters } = await createPlayers();
  await playSeason(campus, {}, rosters);
  const firstPage = await rival.get('/me/activity?limit=2');
  const secondPage = await rival.get(`/me/activity?cursor=${firstPage.next}`);
  const types = [...firstPage.items, ...secondPage.items].map(event => event.type);
  assert.deepEqual(types.sort(), ['award', 'award', 'game', 'team']);
});

test('a recap covers one season across sports', async () => {
  const { campus, player, rosters } = await createPlayers();
  await playSeason(campus, { season: 'Fall' }, rosters, [[], []]);
  await playSeason(campus, { season: 'Fall', sport: 'soccer' }, rosters);
  await playSeason(campus, { season: 'Spring' }, rosters);
  const { wins, sports, seasons } = await player.get('/me/recap?season=Fall');
  assert.deepEqual(
    { wins, sports, seasons },
    { wins: 3, sports: ['basketball', 'soccer'], seasons: ['Spring', 'Fall'] },
  );
});
