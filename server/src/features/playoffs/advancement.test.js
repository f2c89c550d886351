import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome } from '../../../../test/support/client.js';
import { createPlayoffs, getLeagueStatus, listInboxTitles, publishBracket } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

async function describeGame({ id }) {
  const { home, away, status } = await admin.get(`/games/${id}`);
  return `${home?.name ?? 'nobody'} vs ${away?.name ?? 'nobody'}, ${status}`;
}
const recordDoubleForfeit = game => admin.patch(`/games/${game.id}`, { status: 'forfeit', forfeitedBy: 'both' });
const reopenGame = game => admin.post(`/games/${game.id}/reopen`);
const withdrawTeam = team => team.captain.post(`/teams/${team.id}/withdraw`);

async function playSemifinals() {
  const playoffs = await createPlayoffs(campus, 4);
  const [firstSemifinal, secondSemifinal, final] = playoffs.games;
  await campus.final(firstSemifinal, 21, 18);
  await campus.final(secondSemifinal, 10, 21);
  return { ...playoffs, firstSemifinal, final };
}

test('semifinal winners advance to the final', async () => {
  const { final } = await playSemifinals();
  assert.equal(await describeGame(final), 'Seed 1 vs Seed 3, scheduled');
});

test('both winners advance when the semifinals are scored at the same moment', async () => {
  const { games } = await createPlayoffs(campus, 4);
  await Promise.all([campus.final(games[0], 2, 1), campus.final(games[1], 2, 1)]);
  assert.equal(await describeGame(games[2]), 'Seed 1 vs Seed 2, scheduled');
});

test('an advancing team is told about its next game', async () => {
  const { teams } = await playSemifinals();
  assert.ok((await listInboxTitles(teams[2].captain)).includes('Your next playoff game'));
});

test('correcting a semifinal swaps the finalist', async () => {
  const { firstSemifinal, final } = await playSemifinals();
  await campus.final(firstSemifinal, 18, 21);
  assert.equal(await describeGame(final), 'Seed 4 vs Seed 3, scheduled');
});

test('a finalist that a correction removes is told', async () => {
  const { firstSemifinal, teams } = await playSemifinals();
  await campus.final(firstSemifinal, 18, 21);
  assert.ok((await listInboxTitles(teams[0].captain)).includes('A playoff result changed'));
});

test('reopening a semifinal empties its side of the final', async () => {
  const { firstSemifinal, final } = await playSemifinals();
  await reopenGame(firstSemifinal);
  assert.equal(await describeGame(final), 'nobody vs Seed 3, scheduled');
});

for (const status of ['in_progress', 'final']) {
  test(`a semifinal cannot change winner once the final is ${status}`, async () => {
    const { firstSemifinal, final } = await playSemifinals();
    await campus.final(final, 5, 3, { status });
    assert.deepEqual(await outcome(admin.send('PATCH', `/games/${firstSemifinal.id}`, { homeScore: 0 })), [
      409,
      'That would change who plays in Seed 1 vs Seed 3 (Final), which already has a score or result. Reopen that game first.',
    ]);
    assert.equal((await admin.get(`/games/${firstSemifinal.id}`)).homeScore, 21);
  });
}

test('a correction that keeps the winner is accepted after the final', async () => {
  const { firstSemifinal, final } = await playSemifinals();
  await campus.final(final, 5, 3);
  assert.equal((await campus.final(firstSemifinal, 25, 18)).homeScore, 25);
});

test('with 5 teams, seed 1 reaches the final when seeds 4 and 5 both forfeit', async () => {
  const { games } = await createPlayoffs(campus, 5);
  await recordDoubleForfeit(games[0]);
  assert.equal(await describeGame(games.at(-1)), 'Seed 1 vs nobody, scheduled');
});

test('reopening a double forfeit reverts the walkover', async () => {
  const { games } = await createPlayoffs(campus, 5);
  await recordDoubleForfeit(games[0]);
  await reopenGame(games[0]);
  assert.equal(await describeGame(games[1]), 'Seed 1 vs nobody, scheduled');
  assert.equal(await describeGame(games.at(-1)), 'nobody vs nobody, scheduled');
});

test('a correction moves a championship won by walkover, with its trophy', async () => {
  const { games, teams } = await createPlayoffs(campus, 4);
  await campus.final(games[0], 21, 18);
  await recordDoubleForfeit(games[1]);
  await campus.final(games[0], 18, 21);
  const awards = await Promise.all(teams.map(team => team.captain.get('/me/awards')));
  assert.deepEqual(
    awards.map(({ trophies }) => trophies.length),
    [0, 0, 0, 1],
  );
});

test('a league ends with no champion when both semifinals are double forfeits', async () => {
  const { games, league } = await createPlayoffs(campus, 4);
  await recordDoubleForfeit(games[0]);
  await recordDoubleForfeit(games[1]);
  assert.equal(await describeGame(games[2]), 'nobody vs nobody, forfeit');
  assert.equal(await getLeagueStatus(campus, league), 'complete');
});

test('a team that withdraws after its bye forfeits once its opponent is known', async () => {
  const { games, teams } = await createPlayoffs(campus, 3);
  await withdrawTeam(teams[0]);
  await campus.final(games[0], 21, 18);
  assert.equal((await admin.get(`/games/${games[1].id}`)).forfeitedBy, 'home');
});

test('a team that advanced by walkover can still withdraw', async () => {
  const { games, teams } = await createPlayoffs(campus, 5);
  await recordDoubleForfeit(games[0]);
  await campus.final(games[2], 21, 18);
  await withdrawTeam(teams[0]);
  assert.equal(await describeGame(games.at(-1)), 'Seed 1 vs Seed 2, forfeit');
});

test('the next game is postponed when the advancing team already plays at that time', async () => {
  const { games, teams, league } = await createPlayoffs(campus, 4);
  await campus.game(teams[0], await campus.team(league), { startsAt: games[2].startsAt, venue: '' });
  await campus.final(games[0], 21, 18);
  assert.equal(await describeGame(games[2]), 'Seed 1 vs nobody, postponed');
});

test('deciding the final completes the league', async () => {
  const { league, final } = await playSemifinals();
  await campus.final(final, 5, 3);
  assert.equal(await getLeagueStatus(campus, league), 'complete');
});

test('reopening the final returns the league to the playoffs', async () => {
  const { league, final } = await playSemifinals();
  await campus.final(final, 5, 3);
  await reopenGame(final);
  assert.equal(await getLeagueStatus(campus, league), 'playoffs');
});

test('a championship added without a bracket completes the league', async () => {
  const { league, game } = await campus.matchup({ game: { isChampionship: true } });
  await campus.final(game, 5, 3);
  assert.equal(await getLeagueStatus(campus, league), 'complete');
});

async function createTwoDivisions() {
  const league = await campus.league({ divisions: ['East', 'West'].map(name => ({ name, maxTeams: 2 })) });
  const createPair = ({ id }) => Promise.all([campus.team({ divisionId: id }), campus.team({ divisionId: id })]);
  const [eastTeams, westTeams] = await Promise.all(league.divisions.map(createPair));
  return { league, eastTeams, westTeams };
}

test('a league with two brackets completes only with its last championship', async () => {
  const { league, eastTeams, westTeams } = await createTwoDivisions();
  const statuses = [];
  for (const bracket of [await publishBracket(campus, eastTeams), await publishBracket(campus, westTeams)]) {
    await campus.final(bracket.games[0], 2, 1);
    statuses.push(await getLeagueStatus(campus, league));
  }
  assert.deepEqual(statuses, ['playoffs', 'complete']);
});

test('a division still in its regular season keeps the league from completing', async () => {
  const { league, eastTeams, westTeams } = await createTwoDivisions();
  await campus.game(...westTeams);
  await campus.final((await publishBracket(campus, eastTeams)).games[0], 2, 1);
  assert.equal(await getLeagueStatus(campus, league), 'playoffs');
});

test('a forfeit of a withdrawn team cannot be reopened in a bracket', async () => {
  const { teams, games } = await createPlayoffs(campus, 4);
  await withdrawTeam(teams[0]);
  const { status, body } = await admin.send('POST', `/games/${games[0].id}/reopen`);
  assert.deepEqual([status, body.code], [409, 'games.walkoverStands']);
});

test('deleting a bracket takes back the wins that a withdrawal gave', async () => {
  const { teams, bracketId } = await createPlayoffs(campus, 4);
  await withdrawTeam(teams[0]);
  await admin.delete(`/brackets/${bracketId}`);
  assert.deepEqual((await teams[3].captain.get('/me/stats')).items, []);
});

test('a walkover is recorded when the advancing team already plays at that time', async () => {
  const { league, teams, games } = await createPlayoffs(campus, 3);
  const [semifinal, final] = games;
  await campus.game(teams[1], await campus.team(league), { startsAt: final.startsAt, venue: '' });
  await withdrawTeam(teams[0]);
  await campus.final(semifinal, 2, 1);
  assert.equal(await describeGame(final), 'Seed 1 vs Seed 2, forfeit');
});

test('a semifinal can be corrected after its winner has withdrawn from the final', async () => {
  const { firstSemifinal, final, teams } = await playSemifinals();
  await withdrawTeam(teams[0]);
  await campus.final(firstSemifinal, 18, 21);
  assert.equal(await describeGame(final), 'Seed 4 vs Seed 3, scheduled');
});

test('reopening a played game of a withdrawn team makes it a walkover', async () => {
  const { teams, games } = await createPlayoffs(campus, 4);
  await campus.final(games[0], 21, 18);
  await withdrawTeam(teams[0]);
  assert.equal((await reopenGame(games[0])).forfeitedBy, 'home');
});
