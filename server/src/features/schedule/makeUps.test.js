import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, atLocal, dayOf } from '@pinnie/rules/time';
import { getSeasonStart } from '../../../../test/support/scheduling.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { transactAtSchool } from '../../platform/transaction.js';
import { proposeMakeUps } from './makeUps.js';

const server = await serverForTests();
const TIMEZONE = 'America/New_York';

/** Postpones a game on a Sunday, and proposes its make-up from that same day on. */
async function createFixture(gameFields) {
  const campus = await server.campus();
  const sunday = getSeasonStart(campus);
  const { game } = await campus.matchup({ game: { startsAt: atLocal(sunday, '19:00', TIMEZONE), ...gameFields } });
  await campus.admin.patch(`/games/${game.id}`, { status: 'postponed' });
  const requestProposal = options =>
    transactAtSchool(server.parts, campus.school.id, ctx =>
      proposeMakeUps(ctx, [game.id], { firstDate: sunday, ...options }),
    );
  return { campus, game, sunday, requestProposal };
}

test("a make-up takes the first slot at the league's venue after the day that was lost", async () => {
  const { game, sunday, requestProposal } = await createFixture();
  const expected = { gameId: game.id, startsAt: atLocal(addDays(sunday, 1), '18:00', TIMEZONE), venue: 'Court 1' };
  assert.deepEqual(await requestProposal(), { placed: [expected], unplacedGameIds: [] });
});

test('a make-up avoids a day that is called off', async () => {
  const { campus, sunday, requestProposal } = await createFixture();
  const monday = addDays(sunday, 1);
  await campus.matchup({ game: { venue: 'Field', startsAt: atLocal(monday, '12:00', TIMEZONE) } });
  await campus.admin.post('/closures', { date: monday, status: 'cancelled', reason: 'Snow' });
  assert.equal(dayOf((await requestProposal()).placed[0].startsAt, TIMEZONE), addDays(sunday, 2));
});

test('a make-up for a game without a venue has no venue either', async () => {
  const { requestProposal } = await createFixture({ venue: 'TBD' });
  assert.equal((await requestProposal()).placed[0].venue, '');
});

test('a game stays unplaced if its venue is closed throughout', async () => {
  const { campus, game, sunday, requestProposal } = await createFixture();
  await campus.admin.put('/venues', {
    name: 'Court 1',
    closedDates: [{ firstDate: sunday, lastDate: addDays(sunday, 60) }],
  });
  assert.deepEqual(await requestProposal(), { placed: [], unplacedGameIds: [game.id] });
});

test('a playoff game is left to staff', async () => {
  const { game, requestProposal } = await createFixture({ isPlayoff: true });
  assert.deepEqual((await requestProposal()).unplacedGameIds, [game.id]);
});
