import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@pinnie/rules/time';
import {
  createBracketRequest,
  createPlayoffs,
  createSeededLeague,
  getLeagueStatus,
  listInboxTitles,
  publishBracket,
} from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

const moveGame = (game, startsAt) => admin.patch(`/games/${game.id}`, { startsAt, venue: '' });

async function createRatedTeams(ratings) {
  const { teams } = await createSeededLeague(campus, 2, { playoffMinSportsmanship: 2.67 });
  for (const homeRating of ratings) await campus.final(await campus.game(...teams), 2, 1, { homeRating });
  return teams;
}

test('5 teams get 4 games, of which the last is the championship', async () => {
  const { games } = await createPlayoffs(campus, 5);
  assert.deepEqual(
    games.map(game => game.isChampionship),
    [false, false, false, true],
  );
});

test('publishing moves the league to the playoffs', async () => {
  const { league } = await createPlayoffs(campus, 2);
  assert.equal(await getLeagueStatus(campus, league), 'playoffs');
});

test('a team with a bye is told once that it qualified', async () => {
  const { teams } = await createPlayoffs(campus, 3);
  assert.deepEqual(await listInboxTitles(teams[0].captain), ['Your team is in the playoffs']);
});

test('the preview has the times that publishing then stores', async () => {
  const { league, teams } = await createSeededLeague(campus, 4);
  const request = createBracketRequest(campus, teams);
  const preview = await admin.post(`/leagues/${league.id}/brackets/preview`, request);
  const bracket = await admin.post(`/leagues/${league.id}/brackets`, request);
  assert.deepEqual(
    preview.games.map(game => game.startsAt),
    bracket.games.map(game => game.startsAt),
  );
});

test('a bracket is placed around the games of another league', async () => {
  const [otherGame] = (await createPlayoffs(campus, 2)).games;
  const { teams } = await createSeededLeague(campus, 2);
  const { games } = await publishBracket(campus, teams, { venues: [otherGame.venue.toUpperCase()] });
  assert.equal(games[0].startsAt, otherGame.endsAt);
});

test('a bracket is placed around the blocked time of a team', async () => {
  const { teams } = await createSeededLeague(campus, 2);
  await teams[0].captain.put(`/teams/${teams[0].id}/blocked-times`, { items: [{ date: '2090-01-10' }] });
  const { games } = await publishBracket(campus, teams, { firstDate: '2090-01-10' });
  assert.equal(games[0].startsAt, '2090-01-11T23:00:00.000Z');
});

test('a bracket that does not fit is refused with what would make room', async () => {
  const { teams } = await createSeededLeague(campus, 3);
  await assert.rejects(publishBracket(campus, teams, { toTime: '18:30' }), /409 Only 0 of 2 games fit.*Add a venue/);
});

test('a tie that only the name broke must be settled before publishing', async () => {
  const { teams } = await createSeededLeague(campus, 2);
  await campus.final(await campus.game(...teams), 1, 1);
  await assert.rejects(publishBracket(campus, teams, { tiesSettled: false }), /409 Only the name separates Seed 1/);
});

test('ratings 3, 3 and 2 qualify against a threshold of 2.67', async () => {
  const { seeds } = await publishBracket(campus, await createRatedTeams([3, 3, 2]));
  assert.equal(seeds.length, 2);
});

test('a team under the sportsmanship threshold cannot be seeded', async () => {
  await assert.rejects(publishBracket(campus, await createRatedTeams([3, 2])), /409 Seed 1 is below the sportsmanship/);
});

test('a withdrawn team cannot be seeded', async () => {
  const { home, away } = await campus.matchup();
  await admin.post(`/teams/${home.id}/withdraw`);
  await assert.rejects(publishBracket(campus, [home, away]), /409 Net Gains has withdrawn/);
});

test('a team of another league cannot be seeded', async () => {
  const [team, outsider] = [await campus.team(await campus.league()), await campus.team(await campus.league())];
  await assert.rejects(publishBracket(campus, [team, outsider], { divisionIds: [team.divisionId] }), /404/);
});

test('teams of two divisions can share a bracket', async () => {
  const league = await campus.league({ divisions: ['East', 'West'].map(name => ({ name, maxTeams: 2 })) });
  const teams = await Promise.all(league.divisions.map(({ id }) => campus.team({ divisionId: id })));
  const bracket = await publishBracket(campus, teams);
  const { divisions } = await admin.get(`/leagues/${league.id}`);
  assert.deepEqual(
    divisions.map(division => division.bracketId),
    [bracket.id, bracket.id],
  );
});

test('two simultaneous requests for one division publish one bracket', async () => {
  const { teams } = await createSeededLeague(campus, 2);
  const results = await Promise.allSettled([publishBracket(campus, teams), publishBracket(campus, teams)]);
  assert.deepEqual(results.map(result => result.status).sort(), ['fulfilled', 'rejected']);
});

test('a semifinal cannot move to after the final', async () => {
  const { games } = await createPlayoffs(campus, 4);
  await assert.rejects(moveGame(games[0], addMinutes(games[2].startsAt, 120)), /409 The winner’s next game starts/);
});

test('the final cannot move to before a semifinal ends', async () => {
  const { games } = await createPlayoffs(campus, 4);
  await assert.rejects(moveGame(games[2], games[1].startsAt), /409 This game waits for a winner/);
});

test('a deleted bracket leaves no games and can be seeded again', async () => {
  const { league, teams, bracketId } = await createPlayoffs(campus, 4);
  await admin.delete(`/brackets/${bracketId}`);
  await publishBracket(campus, teams.slice(0, 2));
  assert.equal((await admin.get(`/games?leagueId=${league.id}`)).items.length, 1);
});

test('a bracket with a result cannot be deleted', async () => {
  const { games, bracketId } = await createPlayoffs(campus, 3);
  await campus.final(games[0], 2, 1);
  await assert.rejects(admin.delete(`/brackets/${bracketId}`), /409 This bracket has results/);
});

test('a bracket can be deleted once its results are reopened', async () => {
  const { league, games, bracketId } = await createPlayoffs(campus, 2);
  await campus.final(games[0], 2, 1);
  await admin.post(`/games/${games[0].id}/reopen`);
  await admin.delete(`/brackets/${bracketId}`);
  assert.deepEqual((await admin.get(`/leagues/${league.id}/brackets`)).items, []);
});
