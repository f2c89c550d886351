import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, addMinutes } from '@pinnie/rules/time';
import { signInAgain } from '../../../../test/support/campus.js';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const career = async player => (await player.get('/me/stats')).items[0];
const gamesAndWins = async player => (await player.get('/me/stats')).items.flatMap(({ games, wins }) => [games, wins]);
const table = async ({ admin }, league) =>
  (await admin.get(`/divisions/${league.divisionId}/standings`)).items.map(row => `${row.name} ${row.points}`);

test('a score sent twice counts once, and a correction moves the win', async () => {
  const campus = await server.campus();
  const { league, home, away, game } = await campus.matchup();
  await campus.final(game, 21, 18);
  await campus.final(game, 21, 18);
  assert.deepEqual(await table(campus, league), ['Net Gains 3', 'Brick Layers 0']);
  assert.deepEqual(
    [await gamesAndWins(home.captain), await gamesAndWins(away.captain)],
    [
      [1, 1],
      [1, 0],
    ],
  );

  await campus.admin.patch(`/games/${game.id}`, { homeScore: 18, awayScore: 21 });
  assert.deepEqual(await table(campus, league), ['Brick Layers 3', 'Net Gains 0']);
  assert.deepEqual(
    [await gamesAndWins(home.captain), await gamesAndWins(away.captain)],
    [
      [1, 0],
      [1, 1],
    ],
  );
});

test('a reopened game keeps its line-up, and as a forfeit counts only for the side that came', async () => {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup();
  await campus.final(game, 5, 9);
  const latecomer = await campus.student();
  await latecomer.post('/teams/join', { inviteCode: home.inviteCode });

  await campus.admin.post(`/games/${game.id}/reopen`);
  assert.deepEqual(await gamesAndWins(away.captain), []);
  await campus.admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'away' });
  assert.deepEqual(await Promise.all([home.captain, away.captain, latecomer].map(gamesAndWins)), [[1, 1], [], []]);
});

test('stats add up, and sportsmanship is averaged over games', async () => {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup();
  const stats = [{ userId: home.captain.id, values: { points: 7 }, sportsmanship: 5 }];
  await campus.final(game, 9, 2, { stats });
  for (let i = 0; i < 3; i++) await campus.final(await campus.game(home, away), 1, 0, { homeRating: 3 });
  const { totals, sportsmanshipAvg } = await career(home.captain);
  assert.deepEqual([totals, sportsmanshipAvg], [{ points: 7 }, 3.5]);

  const negative = [{ userId: home.captain.id, values: { points: -1 } }];
  assert.equal((await campus.admin.send('PATCH', `/games/${game.id}`, { stats: negative })).status, 400);
});

test('games clash when they overlap at all, for a team or a venue', async () => {
  const campus = await server.campus();
  const { league, home, game } = await campus.matchup();
  const [third, fourth] = [await campus.team(league), await campus.team(league)];
  const later = minutes => addMinutes(game.startsAt, minutes).toISOString();
  await assert.rejects(
    campus.game(third, fourth, { startsAt: later(30), venue: ' court  1' }),
    /409 Court 1 already has a game/,
  );
  await assert.rejects(campus.game(third, home, { startsAt: later(30), venue: 'TBD' }), /409 Net Gains already plays/);
  await campus.game(third, home, { startsAt: later(60) });

  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled' });
  await campus.game(third, fourth, { startsAt: later(0) });
  assert.equal((await campus.admin.post(`/games/${game.id}/reopen`)).status, 'postponed');
});

test('cancelling tells both teams by push and inbox, and by email those who opted in', async () => {
  const campus = await server.campus();
  const { home, away, game } = await campus.matchup();
  await server.runJobs();
  await home.captain.patch('/me', { emailOptIn: true });
  await away.captain.patch('/me', { language: 'es' });
  await campus.admin.patch(`/games/${game.id}`, { status: 'cancelled', reason: 'Lightning' });
  await server.runJobs();

  const lastPush = player => server.push.sentTo(player.id).at(-1).title;
  assert.deepEqual(
    [lastPush(home.captain), lastPush(away.captain)],
    ['Your game is cancelled', 'Tu partido se canceló'],
  );
  assert.match((await home.captain.get('/me/inbox')).items[0].body, /^Lightning\nNet Gains vs Brick Layers/);
  assert.deepEqual(
    [home, away].map(team => server.mailbox.sentTo(team.captain.email).length),
    [1, 0],
  );
  assert.equal(
    (
      await outcome(campus.admin.send('PATCH', `/games/${game.id}`, { status: 'final', homeScore: 1, awayScore: 0 }))
    )[0],
    409,
  );
});

test('the score made last wins, whenever it arrives, and a running score never reopens a final', async () => {
  const campus = await server.campus();
  const { game } = await campus.matchup();
  const phone = await signInAgain(campus.admin);
  const fromPhone = (status, homeScore, ageMs) =>
    phone.patch(`/games/${game.id}`, { status, homeScore, awayScore: 0, version: game.version, ageMs });
  const brief = ({ status, homeScore, conflict, overruled }) => [status, homeScore, conflict, overruled?.homeScore];

  await campus.final(game, 21, 0, { version: game.version });
  assert.deepEqual(brief(await fromPhone('final', 19, 10 * MINUTE_MS)), ['final', 21, true, 19]);
  assert.deepEqual(brief(await fromPhone('in_progress', 4, 0)), ['final', 21, true, 4]);
  assert.deepEqual(brief(await fromPhone('final', 23, 0)), ['final', 23, true, 21]);
  assert.deepEqual(brief(await fromPhone('final', 25, 0)), ['final', 25, false, undefined]);
});
