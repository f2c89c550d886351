import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

const sendAnswer = (player, game, body) => player.send('PUT', `/games/${game.id}/attendance`, body);
const getAttendance = (user, game) => user.get(`/games/${game.id}/attendance`);
const delayGame = game => admin.patch(`/games/${game.id}`, { startsAt: game.endsAt });
const countNotices = async (user, kind, game) =>
  (await user.get('/me/inbox')).items.filter(notice => notice.kind === kind && notice.link.endsWith(game.id)).length;

test('a later answer replaces the earlier one', async () => {
  const { home, game } = await campus.matchup({ size: 2 });
  await sendAnswer(home.captain, game, { isAttending: true });
  await sendAnswer(home.captain, game, { isAttending: false });
  const [team] = (await getAttendance(home.players[1], game)).teams;
  assert.deepEqual([team.attendingCount, team.declinedCount, team.unansweredCount], [0, 1, 1]);
});

test("a team's answers are visible only to its players and admins", async () => {
  const { home, away, game } = await campus.matchup();
  const listVisibleTeamIds = async user => (await getAttendance(user, game)).teams.map(team => team.teamId);
  assert.deepEqual(await listVisibleTeamIds(away.captain), [away.id]);
  assert.deepEqual(await listVisibleTeamIds(await campus.student()), []);
  assert.deepEqual(await listVisibleTeamIds(admin), [home.id, away.id]);
});

test('a new start time clears the answers', async () => {
  const { home, game } = await campus.matchup();
  await sendAnswer(home.captain, game, { isAttending: true });
  await delayGame(game);
  assert.equal((await getAttendance(home.captain, game)).teams[0].attendingCount, 0);
});

test('a new venue keeps the answers', async () => {
  const { home, game } = await campus.matchup();
  await sendAnswer(home.captain, game, { isAttending: true });
  await admin.patch(`/games/${game.id}`, { venue: 'Court 9' });
  assert.equal((await getAttendance(home.captain, game)).teams[0].attendingCount, 1);
});

test('an answer for a previous start time is refused', async () => {
  const { home, game } = await campus.matchup();
  await delayGame(game);
  const { body } = await sendAnswer(home.captain, game, { isAttending: true, startsAt: game.startsAt });
  assert.equal(body.code, 'attendance.rescheduled');
});

test('a suspended player counts as not attending', async () => {
  const { home, game } = await campus.matchup();
  await sendAnswer(home.captain, game, { isAttending: true });
  const suspension = { schoolId: campus.school.id, userId: home.captain.id, addressHash: '', reason: 'Ejected' };
  await server.db
    .insertInto('suspensions')
    .values({ ...suspension, startsAt: campus.inDays(0) })
    .execute();
  assert.equal((await getAttendance(home.captain, game)).teams[0].declinedCount, 1);
});

test('a nudge reaches only teammates who have not answered', async () => {
  const { home, away, game } = await campus.matchup({ size: 3 });
  await sendAnswer(home.players[1], game, { isAttending: false });
  await home.captain.post(`/games/${game.id}/nudge`);
  const counts = await Promise.all([...home.players, away.captain].map(user => countNotices(user, 'nudge', game)));
  assert.deepEqual(counts, [0, 0, 1, 0]);
});

test('a second nudge within the interval is refused', async () => {
  const { home, game } = await campus.matchup({ size: 2 });
  await home.captain.post(`/games/${game.id}/nudge`);
  assert.equal((await home.captain.send('POST', `/games/${game.id}/nudge`)).body.code, 'attendance.nudgedRecently');
});

test('conceding records a forfeit with notice', async () => {
  const { away, game } = await campus.matchup();
  assert.equal((await away.captain.post(`/games/${game.id}/concede`)).forfeitedBy, 'away');
  assert.equal((await getAttendance(admin, game)).concession.teamId, away.id);
});

test('conceding notifies teammates, opponents and admins', async () => {
  const { home, away, game } = await campus.matchup({ size: 2 });
  await home.captain.post(`/games/${game.id}/concede`);
  const users = [home.players[1], ...away.players, admin];
  assert.deepEqual(await Promise.all(users.map(user => countNotices(user, 'concession', game))), [1, 1, 1, 1]);
});

test('a player who is not the captain cannot concede', async () => {
  const { home, game } = await campus.matchup({ size: 2 });
  assert.equal((await home.players[1].send('POST', `/games/${game.id}/concede`)).status, 403);
});

test('a game cannot be conceded after its start time', async () => {
  const { home, game } = await campus.matchup({ game: { startsAt: campus.inDays(-0.01) } });
  assert.equal((await home.captain.send('POST', `/games/${game.id}/concede`)).status, 409);
});

test('simultaneous concessions by both captains record one', async () => {
  const { home, away, game } = await campus.matchup();
  const replies = await Promise.all([home, away].map(team => team.captain.send('POST', `/games/${game.id}/concede`)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
});

test('a forfeit after reopening a conceded game is not a concession', async () => {
  const { home, game } = await campus.matchup();
  await home.captain.post(`/games/${game.id}/concede`);
  await admin.post(`/games/${game.id}/reopen`);
  await admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'home' });
  assert.equal((await getAttendance(admin, game)).concession, undefined);
});
