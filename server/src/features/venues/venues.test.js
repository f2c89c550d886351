import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

async function createTeamFixture(leagueFields) {
  const campus = await server.campus();
  const team = await campus.team(await campus.league(leagueFields), { size: 2 });
  return { campus, team, url: `/teams/${team.id}/blocked-times` };
}

test('the venue list includes a venue that only a game names', async () => {
  const campus = await server.campus();
  await campus.matchup({ game: { venue: 'Court 10' } });
  await campus.admin.put('/venues', { name: 'Court 2' });

  const { items } = await campus.admin.get('/venues');
  assert.deepEqual(
    items.map(venue => venue.name),
    ['Court 2', 'Court 10'],
  );
});

test('saving a venue under another spelling replaces it', async () => {
  const { admin } = await server.campus();
  const hours = [{ weekdays: [2], fromTime: '18:00', toTime: '00:00' }];
  const { id } = await admin.put('/venues', { name: 'court1' });
  await admin.put('/venues', { name: 'Court 1', hours });

  assert.deepEqual((await admin.get('/venues')).items, [{ id, name: 'Court 1', hours, closedDates: [] }]);
});

test('a venue cannot be named TBD', async () => {
  const { admin } = await server.campus();
  assert.equal((await admin.send('PUT', '/venues', { name: 'tbd' })).status, 400);
});

test("a captain cannot exceed the league's limit on blocked times", async () => {
  const { team, url } = await createTeamFixture({ blockedTimesLimit: 1 });
  const response = team.captain.send('PUT', url, { items: [{ weekday: 1 }, { weekday: 2 }] });
  assert.deepEqual(await outcome(response), [409, 'A team can block only 1 time in this league']);
});

test('a captain can remove a blocked time while still over the limit', async () => {
  const { campus, team, url } = await createTeamFixture({ blockedTimesLimit: 1 });
  const { items } = await campus.admin.put(url, { items: [{ weekday: 1 }, { weekday: 2 }, { weekday: 3 }] });
  await team.captain.put(url, { items: items.slice(1) });

  assert.deepEqual((await team.players[1].get(url)).items, items.slice(1));
});

test('a player who is not the captain cannot change blocked times', async () => {
  const { team, url } = await createTeamFixture();
  assert.equal((await team.players[1].send('PUT', url, { items: [{ weekday: 1 }] })).status, 403);
});
