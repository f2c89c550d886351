import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();

/** Creates a matchup and reads its division's schedule once, so that the reply is cached. */
async function createCachedSchedule(query = '') {
  const matchup = await campus.matchup();
  const loadGames = async (client = matchup.home.captain) =>
    (await client.get(`/games?divisionId=${matchup.league.divisionId}${query}`)).items;
  assert.equal((await loadGames()).length, 1);
  return { ...matchup, loadGames };
}

test('a cached schedule shows a new score', async () => {
  const { game, loadGames } = await createCachedSchedule();
  await campus.admin.patch(`/games/${game.id}`, { status: 'in_progress', homeScore: 3, awayScore: 0 });
  assert.equal((await loadGames())[0].homeScore, 3);
});

test('a cached schedule shows an added game', async () => {
  const { home, away, loadGames } = await createCachedSchedule();
  await campus.game(away, home);
  assert.equal((await loadGames()).length, 2);
});

test('a cached schedule shows a renamed team', async () => {
  const { home, loadGames } = await createCachedSchedule();
  await campus.admin.patch(`/teams/${home.id}`, { name: 'Hoop Troop' });
  assert.equal((await loadGames())[0].home.name, 'Hoop Troop');
});

test("an admin's cached schedule of a draft league is not sent to a student", async () => {
  const { league, loadGames } = await createCachedSchedule();
  await server.db.updateTable('leagues').set({ status: 'draft' }).where('id', '=', league.id).execute();
  assert.equal((await loadGames(campus.admin)).length, 1);
  await assert.rejects(loadGames(), /: 404 /);
});

test('a cached schedule is not sent to another school', async () => {
  const { loadGames } = await createCachedSchedule();
  await assert.rejects(loadGames((await server.campus()).admin), /: 404 /);
});

test("one player's own games are not sent to another", async () => {
  const { loadGames } = await createCachedSchedule('&mine=true');
  assert.deepEqual(await loadGames(await campus.student()), []);
});
