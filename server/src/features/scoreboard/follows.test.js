import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FOLLOWED_TEAMS } from '@pinnie/rules/scoreboard';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

/** A future game whose home team `fan` follows. */
async function createFollowedGame() {
  const campus = await server.campus();
  const [matchup, fan] = await Promise.all([campus.matchup(), campus.student({ emailOptIn: true })]);
  await fan.put(`/teams/${matchup.home.id}/follow`, { isFollowing: true });
  return { campus, fan, ...matchup };
}

async function deliverAlerts(fan) {
  await server.runJobs();
  return (await fan.get('/me/inbox')).items.map(message => message.body);
}

test('a result reaches a follower once, although it is saved twice', async () => {
  const { campus, fan, game } = await createFollowedGame();
  await campus.final(game, 21, 18);
  await deliverAlerts(fan);
  await campus.final(game, 21, 18);
  assert.deepEqual(await deliverAlerts(fan), ['Net Gains 21–18 Brick Layers']);
});

test('a corrected result is sent again', async () => {
  const { campus, fan, game } = await createFollowedGame();
  await campus.final(game, 21, 18);
  await deliverAlerts(fan);
  await campus.final(game, 18, 21);
  assert.deepEqual(await deliverAlerts(fan), ['Net Gains 18–21 Brick Layers', 'Net Gains 21–18 Brick Layers']);
});

test('a result is not emailed', async () => {
  const { campus, fan, game } = await createFollowedGame();
  await campus.admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'away' });
  assert.deepEqual(await deliverAlerts(fan), ['Net Gains beat Brick Layers by forfeit']);
  assert.deepEqual(server.mailbox.sentTo(fan.email), []);
});

test('unfollowing stops the alerts', async () => {
  const { campus, fan, home, game } = await createFollowedGame();
  await fan.put(`/teams/${home.id}/follow`, { isFollowing: false });
  await campus.final(game, 21, 18);
  assert.deepEqual(await deliverAlerts(fan), []);
});

test('a followed team lists its latest result and its next game', async () => {
  const { campus, fan, home, away, game: nextGame } = await createFollowedGame();
  const latestGame = await campus.final(await campus.game(away, home, { startsAt: campus.inDays(-1) }), 1, 2);
  await campus.game(home, away);
  const [team] = (await fan.get('/me/follows')).items;
  assert.deepEqual(
    team.games.map(game => game.id),
    [latestGame.id, nextGame.id],
  );
});

test('concurrent follows stop at the limit', async () => {
  const campus = await server.campus();
  const league = await campus.league({ divisions: [{ name: 'Open', maxTeams: MAX_FOLLOWED_TEAMS + 1 }] });
  const teams = await Promise.all(Array.from({ length: MAX_FOLLOWED_TEAMS + 1 }, () => campus.team(league)));
  const replies = await Promise.all(
    teams.map(team => campus.admin.send('PUT', `/teams/${team.id}/follow`, { isFollowing: true })),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).filter(status => status !== 200),
    [409],
  );
});
