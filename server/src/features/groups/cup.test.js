import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_CUP_POINTS } from '@pinnie/rules/groups';
import { approveTeam, createGroup, createGroupMatchup } from '../../../../test/support/groups.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

/** Creates a school in cup year 2026 in which Alpha has beaten Beta. Both teams are approved unless `isPending`. */
async function createPlayedCup({ isPending } = {}) {
  server.clock.set('2026-10-06T12:00:00Z');
  const campus = await server.campus();
  const matchup = await createGroupMatchup(campus, ['Alpha', 'Beta']);
  if (!isPending) await Promise.all([matchup.home, matchup.away].map(team => approveTeam(campus, team)));
  await campus.final(matchup.game, 21, 18);
  return { campus, ...matchup };
}

async function getPoints(campus, year = 2026) {
  const { items } = await campus.admin.get(`/cup?year=${year}`);
  return Object.fromEntries(items.map(({ name, points }) => [name, points]));
}

test('a final earns entry and result points', async () => {
  const { campus } = await createPlayedCup();
  assert.deepEqual(await getPoints(campus), { Alpha: 60, Beta: 55 });
});

test('a team earns nothing until it is approved, and then earns for its past games', async () => {
  const { campus, away } = await createPlayedCup({ isPending: true });
  assert.deepEqual(await getPoints(campus), { Alpha: 0, Beta: 0 });
  await approveTeam(campus, away);
  assert.deepEqual(await getPoints(campus), { Alpha: 0, Beta: 55 });
});

test('declining an approved team removes its points', async () => {
  const { campus, home } = await createPlayedCup();
  await campus.admin.put(`/teams/${home.id}/affiliation`, { status: 'declined' });
  assert.deepEqual(await getPoints(campus), { Alpha: 0, Beta: 55 });
});

test('a declined team leaves the pending count', async () => {
  const { campus, home } = await createPlayedCup({ isPending: true });
  await campus.admin.put(`/teams/${home.id}/affiliation`, { status: 'declined' });
  assert.equal((await campus.admin.get('/admin/counts')).counts.groups, 1);
});

test("only a group's best team in a league counts", async () => {
  const { campus, away, homeGroup } = await createPlayedCup();
  await campus.admin.put(`/teams/${away.id}/affiliation`, { status: 'approved', groupId: homeGroup.id });
  assert.deepEqual(await getPoints(campus), { Alpha: 60, Beta: 0 });
});

test('a corrected score moves the points', async () => {
  const { campus, game } = await createPlayedCup();
  await campus.final(game, 18, 21);
  assert.deepEqual(await getPoints(campus), { Alpha: 55, Beta: 60 });
});

test('reopening the only game removes all points', async () => {
  const { campus, game } = await createPlayedCup();
  await campus.admin.post(`/games/${game.id}/reopen`, {});
  assert.deepEqual(await getPoints(campus), { Alpha: 0, Beta: 0 });
});

test('every point line names its game', async () => {
  const { campus, home, away, game } = await createPlayedCup();
  const final = await campus.game(home, away, { isChampionship: true });
  await campus.final(final, 10, 12);
  const { items } = await away.captain.get(`/teams/${home.id}/cup-points`);
  assert.deepEqual(
    items.map(line => [line.kind, line.points, line.game.id]),
    [
      ['entry', 50, game.id],
      ['win', 10, game.id],
      ['loss', 5, final.id],
      ['runnerUp', 15, final.id],
    ],
  );
});

test('editing the points table recomputes the year', async () => {
  const { campus } = await createPlayedCup();
  await campus.admin.put('/cup/table', { year: 2026, points: { ...DEFAULT_CUP_POINTS, entry: 0, win: 3 } });
  assert.deepEqual(await getPoints(campus), { Alpha: 3, Beta: 5 });
});

test('a points table preview stores nothing', async () => {
  const { campus } = await createPlayedCup();
  const points = { ...DEFAULT_CUP_POINTS, win: 100 };
  const preview = await campus.admin.post('/cup/table/preview', { year: 2026, points });
  assert.equal(preview.items[0].points, 150);
  assert.deepEqual(await getPoints(campus), { Alpha: 60, Beta: 55 });
});

test("editing an earlier year's points table leaves a year that has results unchanged", async () => {
  const { campus, game } = await createPlayedCup();
  await campus.admin.put('/cup/table', { year: 2025, points: { ...DEFAULT_CUP_POINTS, entry: 0 } });
  await campus.final(game, 22, 18);
  assert.deepEqual(await getPoints(campus), { Alpha: 60, Beta: 55 });
});

test('a new year starts at zero and inherits the points table', async () => {
  const { campus } = await createPlayedCup();
  await campus.admin.put('/cup/table', { year: 2026, points: { ...DEFAULT_CUP_POINTS, win: 12 } });
  assert.deepEqual(await getPoints(campus, 2027), { Alpha: 0, Beta: 0 });
  assert.equal((await campus.admin.get('/cup?year=2027')).pointsTable.win, 12);
});

test('an adjustment counts until it is deleted', async () => {
  const { campus, homeGroup } = await createPlayedCup();
  const fields = { groupId: homeGroup.id, year: 2026, points: -20, reason: 'Missed the meeting' };
  const adjustment = await campus.admin.post('/cup/adjustments', fields);
  assert.deepEqual(await getPoints(campus), { Alpha: 40, Beta: 55 });
  await campus.admin.delete(`/cup/adjustments/${adjustment.id}`);
  assert.deepEqual(await getPoints(campus), { Alpha: 60, Beta: 55 });
});

test('an adjustment requires a reason and non-zero points', async () => {
  const campus = await server.campus();
  const fields = { groupId: (await createGroup(campus)).id, year: 2026, points: 0, reason: ' ' };
  const { body } = await campus.admin.send('POST', '/cup/adjustments', fields);
  assert.deepEqual(Object.keys(body.fields).sort(), ['points', 'reason']);
});

test('groups with equal points share a rank', async () => {
  const { campus, game } = await createPlayedCup();
  await campus.final(game, 20, 20);
  assert.deepEqual(
    (await campus.admin.get('/cup')).items.map(({ rank }) => rank),
    [1, 1],
  );
});

test('the CSV export escapes a name that would run as a formula', async () => {
  const { campus, homeGroup } = await createPlayedCup();
  await campus.admin.patch(`/groups/${homeGroup.id}`, { name: '=1+1' });
  const lines = (await campus.admin.get('/cup/export')).split('\r\n');
  assert.equal(lines[1], `1,"'=1+1",1,1,0,0,0,0,60`);
});
