import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@pinnie/rules/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import mapValues from 'lodash/mapValues.js';
import { computeExpectedState } from '../../../../test/support/seasonModel.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();

const SEED = Number(process.env.SEED ?? 6);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 4);
const SCORING_STATS = { basketball: 'points', soccer: 'goals' };
// Team indexes of each league's games. The last one is the championship.
const PAIRINGS = ['01', '12', '20', '10', '01'];
const FIRST_START = Date.parse('2025-03-03T14:00:00Z');

const gameIndex = fc.nat(2 * PAIRINGS.length - 1);
const createPair = arbitrary => fc.tuple(arbitrary, arbitrary);
const createCommand = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const command = fc.oneof(
  createCommand(6, 'final', {
    gameIndex,
    scores: createPair(fc.nat(3)),
    ratings: createPair(fc.constantFrom(null, 3, 4, 5)),
    captainStats: createPair(fc.nat(25)),
  }),
  createCommand(2, 'forfeit', { gameIndex, forfeitedBy: fc.constantFrom('home', 'away', 'both') }),
  createCommand(2, 'reopen', { gameIndex }),
  createCommand(3, 'toggleMember', { gameIndex, side: fc.nat(1), playerIndex: fc.nat(2) }),
);

async function createSeason() {
  const campus = await server.campus({ timezone: 'UTC' });
  const students = await Promise.all(Array.from({ length: 6 }, () => campus.student()));
  const season = { campus, substitutes: students.slice(3), teams: [], games: [] };
  for (const sport of Object.keys(SCORING_STATS)) {
    const league = await campus.league({ sport, season: `${sport} season` });
    const teams = await Promise.all(students.slice(0, 3).map(captain => campus.team(league, { players: [captain] })));
    season.teams.push(...teams.map(team => ({ id: team.id, league, userIds: [team.captain.id] })));
    for (const [index, pairing] of PAIRINGS.entries()) {
      const [home, away] = [...pairing].map(teamIndex => teams[teamIndex]);
      const startsAt = new Date(FIRST_START + season.games.length * 8 * HOUR_MS).toISOString();
      const isChampionship = index === PAIRINGS.length - 1;
      const { id } = await campus.game(home, away, { startsAt, isChampionship });
      season.games.push({ id, league, startsAt, isChampionship, teamIds: [home.id, away.id] });
    }
  }
  return season;
}

const getTeams = (season, game) => game.teamIds.map(teamId => season.teams.find(team => team.id === teamId));

async function reopenGame(season, game) {
  if (game.outcome) await season.campus.admin.post(`/games/${game.id}/reopen`);
  game.outcome = null;
}

/** Sends a result. On a game that already has a result of the same kind, this is a correction. */
async function saveResult(season, game, outcome, body) {
  if (Boolean(game.outcome?.forfeitedBy) !== Boolean(outcome.forfeitedBy)) await reopenGame(season, game);
  await season.campus.admin.patch(`/games/${game.id}`, body);
  game.rosters ??= getTeams(season, game).map(team => [...team.userIds]);
  game.outcome = outcome;
}

function finalizeGame(season, game, { scores: [homeScore, requestedAwayScore], ratings, captainStats }) {
  const awayScore = game.isChampionship && homeScore === requestedAwayScore ? homeScore + 1 : requestedAwayScore;
  const stats = getTeams(season, game).map((team, side) => ({
    userId: team.userIds[0],
    values: { [SCORING_STATS[game.league.sport]]: captainStats[side] },
  }));
  const statsByUser = Object.fromEntries(stats.map(({ userId, values }) => [userId, values]));
  const body = { status: 'final', homeScore, awayScore, homeRating: ratings[0], awayRating: ratings[1], stats };
  return saveResult(season, game, { scores: [homeScore, awayScore], ratings, statsByUser }, body);
}

const forfeitGame = (season, game, { forfeitedBy }) =>
  saveResult(season, game, { forfeitedBy }, { status: 'forfeit', forfeitedBy, homeRating: null, awayRating: null });

/** Removes a substitute from their team in the game's league, or else adds them to one side of the game. */
async function toggleMember(season, game, { side, playerIndex }) {
  const userId = season.substitutes[playerIndex].id;
  const currentTeam = season.teams.find(team => team.league === game.league && team.userIds.includes(userId));
  if (currentTeam) {
    await season.campus.admin.delete(`/teams/${currentTeam.id}/members/${userId}`);
    currentTeam.userIds = currentTeam.userIds.filter(id => id !== userId);
    return;
  }
  const team = getTeams(season, game)[side];
  await season.campus.admin.post(`/teams/${team.id}/members`, { userId });
  team.userIds.push(userId);
}

const COMMAND_HANDLERS = { final: finalizeGame, forfeit: forfeitGame, reopen: reopenGame, toggleMember };

async function assertStateMatchesModel({ campus, teams, games }) {
  async function selectValues(columns, table, condition = 'true') {
    const query = sql`select ${sql.raw(columns)} from ${sql.raw(table)}
      where school_id = ${campus.school.id} and ${sql.raw(condition)}`;
    return (await query.execute(server.db)).rows.map(Object.values);
  }
  const actual = {
    records: await selectValues('id, wins, losses, ties', 'teams'),
    lifetimeStats: await selectValues(
      'user_id, sport, games, wins, losses, ties, points, sportsmanship_avg',
      'lifetime_stats',
    ),
    awards: await selectValues('user_id, kind, code, league_id, game_id', 'awards'),
    holderCounts: await selectValues('code, holder_count', 'achievement_counts', 'holder_count <> 0'),
    xp: await selectValues("user_id, summary['xp']", 'player_cards', "summary['xp']::int <> 0"),
  };
  const completeLeagueIds = (await selectValues('id', 'leagues', "status = 'complete'")).flat();
  const teamIds = teams.map(team => team.id);
  const normalizeState = state => mapValues(state, rows => rows.map(row => row.join(' ')).sort());
  assert.deepEqual(normalizeState(actual), normalizeState(computeExpectedState(teamIds, games, completeLeagueIds)));
}

test('stored records, lifetime stats and awards equal recomputed ones after any sequence of changes', () => {
  const property = fc.asyncProperty(fc.array(command, { minLength: 30, maxLength: 40 }), async commands => {
    const season = await createSeason();
    for (const { type, ...fields } of commands) {
      await COMMAND_HANDLERS[type](season, season.games[fields.gameIndex], fields);
      await assertStateMatchesModel(season);
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
