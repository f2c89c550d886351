import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@pinnie/rules/time';
import { createGameDay } from '../../../../test/support/closures.js';
import { getFutureDay, getInboxTitles } from '../../../../test/support/notices.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const createSlot = (game, startsAt) => ({ gameId: game.id, startsAt, venue: 'Court 1' });
const getAcceptStatus = async (admin, games) => (await admin.send('POST', '/make-ups', { games })).status;

test('proposals fall after the day of the closure', async () => {
  const { campus, admin, date, callOff } = await createGameDay(await server.campus());
  const { proposals } = await admin.post('/make-ups/preview', { closureId: (await callOff()).id });
  assert.ok(dayOf(proposals[0].startsAt, campus.school.timezone) > date);
});

test('proposals avoid the day of another closure', async () => {
  const { campus, admin, callOff } = await createGameDay(await server.campus());
  const closureId = (await callOff()).id;
  const getProposedDate = async () => {
    const { proposals } = await admin.post('/make-ups/preview', { closureId });
    return dayOf(proposals[0].startsAt, campus.school.timezone);
  };
  const firstChoice = await getProposedDate();
  await callOff({ date: firstChoice });
  assert.notEqual(await getProposedDate(), firstChoice);
});

test('proposals respect firstDate and venues', async () => {
  const { campus, admin, callOff } = await createGameDay(await server.campus());
  await callOff();
  const firstDate = getFutureDay(campus, 20).date;
  const [proposal] = (await admin.post('/make-ups/preview', { firstDate, venues: ['Annex'] })).proposals;
  assert.ok(dayOf(proposal.startsAt, campus.school.timezone) >= firstDate);
  assert.equal(proposal.venue, 'Annex');
});

test('a game that was postponed on its own gets a proposal', async () => {
  const { admin, game } = await createGameDay(await server.campus());
  await admin.patch(`/games/${game.id}`, { status: 'postponed' });
  const [proposal] = (await admin.post('/make-ups/preview', {})).proposals;
  assert.equal(proposal.game.id, game.id);
  assert.notEqual(proposal.startsAt, game.startsAt);
});

test('accepting two make-ups sends each player one message', async () => {
  const { campus, admin, home, away, game, getInstant, callOff } = await createGameDay(await server.campus());
  const secondGame = await campus.game(away, home, { startsAt: getInstant('21:00') });
  await callOff();
  await admin.post('/make-ups', {
    games: [createSlot(game, campus.inDays(8)), createSlot(secondGame, campus.inDays(9))],
  });
  assert.deepEqual(await getInboxTitles(home.captain), [
    '2 of your make-up games are set',
    '2 of your games are postponed',
  ]);
});

test('one conflicting slot rejects the whole request', async () => {
  const { campus, admin, home, away, game, getInstant, callOff, loadGame } = await createGameDay(await server.campus());
  const secondGame = await campus.game(away, home, { startsAt: getInstant('21:00') });
  await callOff();
  const { startsAt } = await campus.game(home, away, { startsAt: campus.inDays(9) });
  assert.equal(
    await getAcceptStatus(admin, [createSlot(game, campus.inDays(8)), createSlot(secondGame, startsAt)]),
    409,
  );
  assert.equal((await loadGame(game)).status, 'postponed');
});

test('a make-up for a game that is not postponed is a 409', async () => {
  const { campus, admin, game } = await createGameDay(await server.campus());
  assert.equal(await getAcceptStatus(admin, [createSlot(game, campus.inDays(8))]), 409);
});

test('a make-up in the past is a 409', async () => {
  const { campus, admin, game, callOff } = await createGameDay(await server.campus());
  await callOff();
  assert.equal(await getAcceptStatus(admin, [createSlot(game, campus.inDays(-1))]), 409);
});
