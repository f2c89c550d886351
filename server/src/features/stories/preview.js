import { sql } from 'kysely';
import { anyOf } from '../../platform/database.js';
import { loadGame, selectGames, teamIdsOf } from '../games/queries.js';
import { selectPublicPlayers } from './publicPlayers.js';

const MEETING_LIMIT = 3;
const SCORERS_PER_TEAM = 2;

/** A team exists for one league only, so meetings in other seasons are matched by sport and both team names. */
function loadMeetings(ctx, game, teams) {
  const searchNames = teams.map(team => team.searchName);
  const teamIds = sql`any(array(select id from teams where school_id = ${ctx.schoolId} and search_name = any(${searchNames})))`;
  return selectGames(ctx)
    .where('g.homeTeamId', '=', teamIds)
    .where('g.awayTeamId', '=', teamIds)
    .where('l.sport', '=', game.sport)
    .where('g.status', '=', 'final')
    .where('g.id', '!=', game.id)
    .orderBy('g.endsAt', 'desc')
    .limit(MEETING_LIMIT)
    .execute();
}

const loadScorers = (ctx, game) =>
  selectPublicPlayers(ctx)
    .innerJoin('memberships as m', 'm.userId', 'u.id')
    .innerJoin('leagueTotals as t', join => join.onRef('t.userId', '=', 'u.id').onRef('t.leagueId', '=', 'm.leagueId'))
    .select(['m.teamId', 't.totals as values', 't.games as gameCount'])
    .where('m.teamId', '=', anyOf(teamIdsOf([game])))
    .where('m.status', '=', 'active')
    .where('t.points', '>', 0)
    .orderBy('t.points', 'desc')
    .orderBy('u.searchName')
    .execute();

export async function loadPreview(ctx, gameId) {
  const game = await loadGame(ctx, gameId);
  const teams = await ctx.db
    .selectFrom('teams')
    .select(['id', 'searchName', 'form'])
    .where('id', '=', anyOf(teamIdsOf([game])))
    .execute();
  const scorers = await loadScorers(ctx, game);
  const describeTeam = teamId => ({
    form: teams.find(team => team.id === teamId)?.form ?? [],
    topScorers: scorers.filter(scorer => scorer.teamId === teamId).slice(0, SCORERS_PER_TEAM),
  });
  return {
    home: describeTeam(game.homeTeamId),
    away: describeTeam(game.awayTeamId),
    meetings: await loadMeetings(ctx, game, teams),
  };
}
