import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { unique } from '../../../../test/support/campus.js';
import { getLeagueStatus, listInboxTitles } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

const updateLeague = (league, change) => admin.patch(`/leagues/${league.id}`, change);
const applyAction = (league, action) => admin.post(`/leagues/${league.id}/status`, { action });
const copyLeague = (league, fields) =>
  admin.post('/leagues/copy', { leagueIds: [league.id], season: unique(), regOpensDate: '2031-01-06', ...fields });

for (const filter of ['sport=soccer', 'season=Fall', 'program=club', 'q=100%25']) {
  test(`the list filters by ${filter}`, async () => {
    const ownCampus = await server.campus();
    await ownCampus.league({ name: '100 Hoops' });
    await ownCampus.league({ name: '100% Kicks', sport: 'soccer', season: 'Fall', program: 'club' });
    const { items } = await ownCampus.admin.get(`/leagues?${filter}`);
    assert.deepEqual(
      items.map(league => league.name),
      ['100% Kicks'],
    );
  });
}

test('the filter options of a student leave out drafts', async () => {
  const { season } = await campus.league({ status: 'draft', season: unique() });
  const { seasons } = await (await campus.student()).get('/leagues/filters');
  assert.ok(!seasons.includes(season));
});

test('a student sees a draft only after staff open it', async () => {
  const [league, student] = [await campus.league({ status: 'draft' }), await campus.student()];
  await assert.rejects(student.get(`/leagues/${league.id}`), /404/);
  await applyAction(league, 'open');
  assert.equal((await student.get(`/leagues/${league.id}`)).status, 'open');
});

test('a partial update leaves the other fields unchanged', async () => {
  const divisions = [{ name: 'Tuesday', maxTeams: 6, nights: [2], fromTime: '18:00', toTime: '00:00' }];
  const { divisionId, ...league } = await campus.league({
    gameMinutes: 45,
    program: 'club',
    playoffTeams: 4,
    divisions,
  });
  assert.deepEqual(await updateLeague(league, { rulesText: 'No dunking' }), { ...league, rulesText: 'No dunking' });
});

test('a partial update is validated against the stored fields', async () => {
  const league = await campus.league({ minRoster: 5 });
  await assert.rejects(updateLeague(league, { maxRoster: 4 }), /400 maxRoster: The largest roster cannot be below/);
});

test('divisions are added, renamed, reordered and removed in one save', async () => {
  const league = await campus.league({ divisions: ['Kept', 'Removed'].map(name => ({ name, maxTeams: 4 })) });
  const { divisions } = await updateLeague(league, {
    divisions: [
      { name: 'Added', maxTeams: 4 },
      { id: league.divisionId, name: 'Renamed', maxTeams: 4 },
    ],
  });
  assert.deepEqual(
    divisions.map(({ id, name }) => [name, id === league.divisionId]),
    [
      ['Added', false],
      ['Renamed', true],
    ],
  );
});

test('an update cannot take over the division of another league', async () => {
  const [league, otherLeague] = [await campus.league(), await campus.league()];
  await assert.rejects(updateLeague(league, { divisions: otherLeague.divisions }), /409/);
});

test('two divisions cannot share a name', async () => {
  const divisions = ['Open', 'OPEN'].map(name => ({ name, maxTeams: 4 }));
  await assert.rejects(campus.league({ divisions }), /400 .*This name is used twice/);
});

test('an edit that contradicts existing teams or games is refused', async context => {
  const { league } = await campus.matchup({ size: 2 });
  const cases = [
    [{ sport: 'soccer' }, /409 The sport cannot change/],
    [{ isGroupLeague: true }, /409 This cannot change once teams/],
    [{ maxRoster: 1 }, /409 .* already has 2 players/],
    [{ divisions: [{ ...league.divisions[0], maxTeams: 1 }] }, /409 This division already has 2 teams/],
    [{ divisions: [{ name: 'Second', maxTeams: 4 }] }, /409 First still has teams/],
  ];
  for (const [change, expectedError] of cases)
    await context.test(expectedError.source, () => assert.rejects(updateLeague(league, change), expectedError));
});

test('closing registration stops new teams', async () => {
  const league = await campus.league();
  await applyAction(league, 'closeRegistration');
  await assert.rejects(campus.team(league), /409 Registration is closed/);
});

test('a league with teams cannot go back to draft', async () => {
  const league = await campus.league();
  await campus.team(league);
  await assert.rejects(applyAction(league, 'unpublish'), /409/);
});

test('closing a league cancels its unplayed games with a notice', async () => {
  const { league, game, home } = await campus.matchup();
  await applyAction(league, 'close');
  assert.equal((await admin.get(`/games/${game.id}`)).status, 'cancelled');
  assert.ok((await listInboxTitles(home.captain)).includes('Your game is cancelled'));
});

test('a league cannot close while a game is in progress', async () => {
  const { league, game } = await campus.matchup();
  await admin.patch(`/games/${game.id}`, { status: 'in_progress' });
  await assert.rejects(applyAction(league, 'close'), /409 A game of this league is in progress/);
});

test('a league that staff closed stays complete when its championship is reopened', async () => {
  const { league, game } = await campus.matchup({ game: { isChampionship: true } });
  await applyAction(league, 'close');
  await admin.post(`/games/${game.id}/reopen`);
  assert.equal(await getLeagueStatus(campus, league), 'complete');
});

test('a reopened league with games is active again', async () => {
  const { league } = await campus.matchup();
  await applyAction(league, 'close');
  assert.equal((await applyAction(league, 'reopen')).status, 'active');
});

test('an empty league can be deleted', async () => {
  const league = await campus.league();
  await admin.delete(`/leagues/${league.id}`);
  await assert.rejects(admin.get(`/leagues/${league.id}`), /404/);
});

test('a league with a team cannot be deleted', async () => {
  const { leagueId } = await campus.team(await campus.league());
  await assert.rejects(admin.delete(`/leagues/${leagueId}`), /409 A league with teams cannot be deleted/);
});

test('a copy is a draft with the same settings and divisions, and no teams', async () => {
  const settings = { rulesText: 'No dunking', gameMinutes: 45, playoffMinSportsmanship: 2.67 };
  const division = { name: 'Tuesday', maxTeams: 6, nights: [2], fromTime: '18:00' };
  const league = await campus.league({ ...settings, divisions: [division] });
  await campus.team(league);
  const copy = await admin.get(`/leagues/${(await copyLeague(league)).items[0].id}`);
  assert.deepEqual(pick(copy, 'status', Object.keys(settings)), { ...settings, status: 'draft' });
  assert.deepEqual(pick(copy.divisions[0], 'teamCount', Object.keys(division)), { ...division, teamCount: 0 });
});

test('a copy moves its dates and keeps local times across a clock change', async () => {
  const league = await campus.league({
    regOpens: '2030-09-02T13:00Z',
    regCloses: '2030-09-09T13:00Z',
    firstDate: '2030-09-16',
  });
  const [copy] = (await copyLeague(league)).items;
  assert.deepEqual([copy.regOpens, copy.firstDate], ['2031-01-06T14:00:00.000Z', '2031-01-20']);
});

test('a league cannot be copied into the same season twice', async () => {
  const league = await campus.league();
  await copyLeague(league, { season: 'Winter' });
  await assert.rejects(copyLeague(league, { season: 'Winter' }), /409 Winter already has a league named/);
});

test('a game late on Saturday belongs to that week in the time zone of the school', async () => {
  const { league } = await campus.matchup({ game: { startsAt: '2030-09-08T02:00Z' } });
  const { items } = await admin.get(`/divisions/${league.divisionId}/weeks`);
  assert.deepEqual(items, [{ startDate: '2030-09-01', gameCount: 1, byes: [] }]);
});
