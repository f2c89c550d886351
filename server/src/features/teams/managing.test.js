import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const otherCampus = await server.campus();
const { admin } = campus;

const getTeam = team => admin.get(`/teams/${team.id}`);
const getGame = game => admin.get(`/games/${game.id}`);
const withdrawTeam = team => team.captain.post(`/teams/${team.id}/withdraw`);
const changeSchool = student => student.send('PATCH', '/me', { schoolId: otherCampus.school.id });

test('a roster below minRoster cannot be confirmed', async () => {
  const team = await campus.team(await campus.league({ minRoster: 2 }));
  const result = await outcome(team.captain.send('POST', `/teams/${team.id}/confirm-roster`));
  assert.deepEqual(result, [409, 'You need 1 more player to confirm the roster']);
});

test('a roster change clears the confirmation', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  assert.ok((await team.captain.post(`/teams/${team.id}/confirm-roster`)).rosterConfirmedAt);
  await team.players[1].post(`/teams/${team.id}/leave`);
  assert.equal((await getTeam(team)).rosterConfirmedAt, null);
});

test('a member who is not the captain cannot remove a teammate', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  const { status } = await team.players[1].send('DELETE', `/teams/${team.id}/members/${team.captain.id}`);
  assert.equal(status, 403);
});

test('a captain cannot leave without naming a successor', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  const result = await outcome(team.captain.send('POST', `/teams/${team.id}/leave`));
  assert.deepEqual(result, [409, 'Name a new captain before you leave']);
});

test('only an admin can rename a team', async () => {
  const team = await campus.team(await campus.league());
  assert.equal((await team.captain.send('PATCH', `/teams/${team.id}`, { name: 'Renamed' })).status, 403);
  assert.equal((await admin.patch(`/teams/${team.id}`, { name: 'Renamed' })).name, 'Renamed');
});

test('the earliest member becomes captain when an admin removes the captain', async () => {
  const team = await campus.team(await campus.league(), { size: 3 });
  await admin.delete(`/teams/${team.id}/members/${team.captain.id}`);
  assert.equal((await getTeam(team)).captainId, team.players[1].id);
});

test('an admin can add a player after regCloses', async () => {
  const team = await campus.team(await campus.league());
  await admin.patch(`/leagues/${team.leagueId}`, { regCloses: campus.inDays(-0.5) });
  const student = await campus.student();
  assert.equal((await admin.post(`/teams/${team.id}/members`, { userId: student.id })).rosterSize, 2);
});

test('a move to a full team leaves the player on the source team', async () => {
  const { home, away } = await campus.matchup({ size: 2, league: { maxRoster: 2 } });
  const path = `/teams/${home.id}/members/${home.players[1].id}/move`;
  assert.deepEqual(await outcome(admin.send('POST', path, { teamId: away.id })), [409, 'Team is full']);
  assert.equal((await getTeam(home)).rosterSize, 2);
});

test('withdrawing deletes a team without games', async () => {
  const team = await campus.team(await campus.league());
  await withdrawTeam(team);
  assert.equal((await admin.send('GET', `/teams/${team.id}`)).status, 404);
});

/** Net Gains beats Brick Layers, then withdraws with a game left against each of two opponents. */
async function withdrawMidSeason() {
  const { league, home, away, game } = await campus.matchup();
  const thirdTeam = await campus.team(league, { name: 'Air Ballers' });
  await campus.final(game, 21, 18);
  await campus.game(home, away);
  await campus.game(thirdTeam, home);
  await withdrawTeam(home);
  return { league, withdrawnTeam: home, opponents: [away, thirdTeam] };
}

test('withdrawing keeps past results and gives each remaining opponent a win', async () => {
  const { league } = await withdrawMidSeason();
  const { items } = await admin.get(`/divisions/${league.divisionId}/standings`);
  const records = Object.fromEntries(items.map(row => [row.name, `${row.wins}-${row.losses}`]));
  assert.deepEqual(records, { 'Net Gains': '1-2', 'Brick Layers': '1-1', 'Air Ballers': '1-0' });
});

test('withdrawing notifies each remaining opponent once', async () => {
  const { opponents } = await withdrawMidSeason();
  for (const { captain } of opponents) {
    const { items } = await captain.get('/me/inbox');
    assert.equal(items.filter(notice => notice.title === 'Net Gains has withdrawn').length, 1);
  }
});

test('a player from a withdrawn team can join another team in the league', async () => {
  const { withdrawnTeam, opponents } = await withdrawMidSeason();
  const joinedTeam = await withdrawnTeam.captain.post('/teams/join', { inviteCode: opponents[0].inviteCode });
  assert.equal(joinedTeam.rosterSize, 2);
});

test('withdrawing forfeits a postponed game whose slot was reused', async () => {
  const { league, home, away, game } = await campus.matchup();
  await admin.patch(`/games/${game.id}`, { status: 'postponed' });
  await campus.game(away, await campus.team(league), { startsAt: game.startsAt });
  await withdrawTeam(home);
  assert.equal((await getGame(game)).forfeitedBy, 'home');
});

test('withdrawing leaves a past game without a score for staff to enter', async () => {
  const { home, game } = await campus.matchup({ game: { startsAt: campus.inDays(-1) } });
  await withdrawTeam(home);
  assert.equal((await getGame(game)).status, 'scheduled');
});

test('a captain with teammates cannot leave the school', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  assert.deepEqual(await outcome(changeSchool(team.captain)), [409, `First name a new captain for ${team.name}`]);
});

test('leaving the school withdraws a one-person team', async () => {
  const { home } = await campus.matchup();
  await changeSchool(home.captain);
  assert.ok((await getTeam(home)).withdrawnAt);
});

test('leaving the school removes a member from the roster', async () => {
  const team = await campus.team(await campus.league(), { size: 2 });
  await changeSchool(team.players[1]);
  assert.equal((await getTeam(team)).rosterSize, 1);
});
