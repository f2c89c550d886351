import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pinnie/rules/time';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

async function createFinalGame() {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup({ size: 2 });
  const players = [...home.players, ...away.players];
  const stats = [9, 12, 10, 8].map((points, index) => ({ userId: players[index].id, values: { points } }));
  await campus.final(game, 21, 18, { stats });
  const sendVote = async (voter, nominee) =>
    (await voter.send('PUT', `/games/${game.id}/vote`, { nomineeId: nominee.id })).status;
  const loadRecap = () => campus.admin.get(`/games/${game.id}/recap`);
  return { campus, home, away, game, players, sendVote, loadRecap };
}

async function closePolls() {
  server.clock.advance(DAY_MS);
  await server.runJobs();
}

const getUserIds = players => players.map(player => player.userId);
const countMessages = async (client, title) =>
  (await client.get('/me/inbox')).items.filter(message => message.title === title).length;

test('the recap has the top performer of each team', async () => {
  const { players, loadRecap } = await createFinalGame();
  assert.deepEqual(getUserIds((await loadRecap()).topPerformers), [players[1].id, players[2].id]);
});

test('the preview has each team’s form and top scorers', async () => {
  const { campus, home, away, players } = await createFinalGame();
  const rematch = await campus.game(away, home);
  const preview = await campus.admin.get(`/games/${rematch.id}/preview`);
  assert.deepEqual([preview.home.form, preview.away.form], [['loss'], ['win']]);
  assert.deepEqual(getUserIds(preview.away.topScorers), [players[1].id, players[0].id]);
});

test('past meetings come from other seasons of the same sport only', async () => {
  const { campus, game } = await createFinalGame();
  for (const [sport, expectedIds] of Object.entries({ basketball: [game.id], soccer: [] })) {
    const rematch = await campus.matchup({ league: { sport, season: 'Fall' } });
    const { meetings } = await campus.admin.get(`/games/${rematch.game.id}/preview`);
    assert.deepEqual(
      meetings.map(meeting => meeting.id),
      expectedIds,
    );
  }
});

test('a player cannot vote for themselves', async () => {
  const { players, sendVote } = await createFinalGame();
  assert.equal(await sendVote(players[0], players[0]), 409);
});

test('a student who did not play can neither vote nor be voted for', async () => {
  const { campus, players, sendVote } = await createFinalGame();
  const spectator = await campus.student();
  assert.deepEqual([await sendVote(spectator, players[0]), await sendVote(players[0], spectator)], [403, 400]);
});

test('a vote is refused after 24 hours', async () => {
  const { players, sendVote } = await createFinalGame();
  server.clock.advance(DAY_MS);
  assert.equal(await sendVote(players[0], players[1]), 409);
});

test('only the last vote of a player counts', async () => {
  const { players, sendVote, loadRecap } = await createFinalGame();
  await sendVote(players[0], players[1]);
  await sendVote(players[0], players[3]);
  await closePolls();
  assert.deepEqual(getUserIds((await loadRecap()).poll.winners), [players[3].id]);
});

test('a recount after a correction does not notify the winner again', async () => {
  const { campus, game, players, sendVote } = await createFinalGame();
  await sendVote(players[0], players[1]);
  await closePolls();
  await campus.final(game, 23, 18);
  await server.runJobs();
  assert.equal(await countMessages(players[1], 'You are player of the game'), 1);
});

test('a winner who makes their card private is not shown', async () => {
  const { players, sendVote, loadRecap } = await createFinalGame();
  await sendVote(players[0], players[1]);
  await closePolls();
  await players[1].patch('/me', { cardPrivate: true });
  assert.deepEqual((await loadRecap()).poll.winners, []);
});

test('reopening a game deletes its poll', async () => {
  const { campus, game, loadRecap } = await createFinalGame();
  await campus.admin.post(`/games/${game.id}/reopen`);
  assert.equal((await loadRecap()).poll, null);
});

test('a player is asked to vote once', async () => {
  const { players } = await createFinalGame();
  await server.runJobs();
  await server.runJobs();
  assert.equal(await countMessages(players[0], 'Who was player of the game?'), 1);
});

test('Play lists a game until the player has voted', async () => {
  const { players, sendVote } = await createFinalGame();
  assert.equal((await players[0].get('/me/play')).unvotedGames.length, 1);
  await sendVote(players[0], players[1]);
  assert.equal((await players[0].get('/me/play')).unvotedGames.length, 0);
});

test('Play lists the vote of a championship whose league is complete', async () => {
  const campus = await server.campus();
  const { home, game } = await campus.matchup({ game: { isChampionship: true } });
  await campus.final(game, 21, 18);
  assert.equal((await home.captain.get('/me/play')).unvotedGames.length, 1);
});
