import {
  SIDES,
  gameChangeSchema,
  isFinished,
  judgeScoreWrite,
  newGameSchema,
  resultFor,
  reviseGame,
} from '@pinnie/rules/games';
import { isRosterOpen, newLeagueSchema } from '@pinnie/rules/leagues';
import { INVITE_ALPHABET, INVITE_LENGTH, joinRefusal, joinSchema, newTeamSchema } from '@pinnie/rules/teams';
import groupBy from 'lodash/groupBy.js';
import { againstRule, notFound } from '../../../server/src/platform/errors.js';
import { randomCode } from '../../../server/src/platform/secrets.js';
import { getRecord, insertRecord } from './state.js';

function createLeague({ state, body }) {
  const league = insertRecord(state.leagues, { program: 'intramural', ...body });
  league.divisions = body.divisions.map(division =>
    insertRecord(state.divisions, { ...division, leagueId: league.id, teamCount: 0 }),
  );
  return league;
}

function assertCanJoin(state, user, leagueId, rosterSize) {
  const league = getRecord(state.leagues, leagueId);
  const refusal = joinRefusal({
    isOpen: isRosterOpen(league, new Date()),
    isOnTeamInLeague: state.teams.some(team => team.leagueId === leagueId && team.memberIds.includes(user.id)),
    rosterSize,
    maxRoster: league.maxRoster,
  });
  if (refusal) throw againstRule(`teams.${refusal}`);
}

function createTeam({ state, user, body }) {
  const division = getRecord(state.divisions, body.divisionId);
  assertCanJoin(state, user, division.leagueId, 0);
  if (division.teamCount >= division.maxTeams) throw againstRule('teams.divisionFull');
  division.teamCount++;
  return insertRecord(state.teams, {
    ...body,
    leagueId: division.leagueId,
    captainId: user.id,
    memberIds: [user.id],
    inviteCode: randomCode(INVITE_ALPHABET, INVITE_LENGTH),
  });
}

function joinTeam({ state, user, body }) {
  const team = state.teams.find(({ inviteCode }) => inviteCode === body.inviteCode);
  if (!team) throw notFound('teams.unknownCode');
  assertCanJoin(state, user, team.leagueId, team.memberIds.length);
  team.memberIds.push(user.id);
  return team;
}

function createGame({ state, body }) {
  const home = getRecord(state.teams, body.homeTeamId);
  const away = getRecord(state.teams, body.awayTeamId);
  const { sport } = getRecord(state.leagues, home.leagueId);
  return insertRecord(state.games, { ...body, home, away, sport, status: 'scheduled', version: 1 });
}

function listGames({ state, query }) {
  const items = state.games.filter(game => !query.divisionId || game.divisionId === query.divisionId);
  return { items, next: null };
}

function updateGame({ state, user, params, body }) {
  const game = getRecord(state.games, params.id);
  const { version, ageMs = 0, deviceId = user.id, ...change } = body;
  const { next, refusal } = reviseGame(game, change);
  if (refusal) throw againstRule(`games.${refusal}`);

  const madeAt = new Date(Date.now() - ageMs);
  const { wins, conflict } = judgeScoreWrite(game, { version, status: next.status, device: deviceId, madeAt });
  if (!wins) return { ...game, conflict, overruled: next };

  const previousGame = { ...game };
  game.version++;
  Object.assign(game, change, next, { scoreVersion: game.version, scoreDevice: deviceId, scoreMadeAt: madeAt });
  return { ...game, conflict, overruled: conflict ? previousGame : null };
}

function getLifetimeStats({ state, user }) {
  const appearances = state.games.filter(isFinished).flatMap(game => {
    const side = SIDES.find(candidate => game[candidate].memberIds.includes(user.id));
    return side ? [{ sport: game.sport, result: resultFor(game, side) }] : [];
  });
  const items = Object.entries(groupBy(appearances, 'sport')).map(([sport, sportAppearances]) => ({
    sport,
    games: sportAppearances.length,
    wins: sportAppearances.filter(({ result }) => result === 'win').length,
  }));
  return { items };
}

export const leagueRoutes = {
  'GET /leagues': { handle: ({ state }) => ({ items: state.leagues, next: null }) },
  'GET /leagues/:id': { handle: ({ state, params }) => getRecord(state.leagues, params.id) },
  'POST /leagues': { access: 'admin', schema: newLeagueSchema, status: 201, handle: createLeague },
  'POST /teams': { schema: newTeamSchema, status: 201, handle: createTeam },
  'POST /teams/join': { schema: joinSchema, handle: joinTeam },
  'GET /games': { handle: listGames },
  'POST /games': { access: 'admin', schema: newGameSchema, status: 201, handle: createGame },
  'PATCH /games/:id': { access: 'admin', schema: gameChangeSchema, handle: updateGame },
  'GET /me/stats': { handle: getLifetimeStats },
};
