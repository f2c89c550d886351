import { countAttendance, getRequiredPlayerCount } from '@pinnie/rules/attendance';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { anyOf } from '../../platform/database.js';
import { playerColumns } from '../accounts/replies.js';
import { teamIdsOf } from '../games/queries.js';
import { listSports } from '../sports/queries.js';

const IS_SUSPENDED_AT_START = sql`exists (
  select from suspensions s
  where s.user_id = m.user_id and s.school_id = g.school_id
    and s.starts_at <= g.starts_at and (s.ends_at is null or s.ends_at > g.starts_at)
)`;

/** One row for each active member in each game. A suspended player is reported as not attending. */
const loadAnswers = (ctx, gameIds) =>
  ctx.db
    .selectFrom('games as g')
    .innerJoin('teams as t', join => join.on(sql`t.id in (g.home_team_id, g.away_team_id)`))
    .innerJoin('memberships as m', 'm.teamId', 't.id')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .leftJoin('attendance as a', join => join.onRef('a.gameId', '=', 'g.id').onRef('a.userId', '=', 'm.userId'))
    .select(['g.id as gameId', 'm.teamId', ...playerColumns('u')])
    .select(sql`t.captain_id is not distinct from u.id`.as('isCaptain'))
    .select(IS_SUSPENDED_AT_START.as('isSuspended'))
    .select(sql`a.is_attending and not ${IS_SUSPENDED_AT_START}`.as('isAttending'))
    .where('g.schoolId', '=', ctx.schoolId)
    .where('g.id', '=', anyOf(gameIds))
    .where('m.status', '=', 'active')
    .orderBy('u.searchName')
    .execute();

async function loadRequiredCounts(ctx, leagueIds) {
  const sportsByKey = keyBy(await listSports(ctx), 'key');
  const leagues = await ctx.db
    .selectFrom('leagues')
    .select(['id', 'sport', 'minRoster', 'playersNeeded'])
    .where('id', '=', anyOf(leagueIds))
    .execute();
  return new Map(leagues.map(league => [league.id, getRequiredPlayerCount(league, sportsByKey[league.sport])]));
}

/**
 * Returns `{ gameId, teamId, players }` plus the fields of `countAttendance` for each team in `games`.
 * Each game needs `id`, `leagueId`, `homeTeamId` and `awayTeamId`.
 */
export async function loadHeadcounts(ctx, games) {
  if (!games.length) return [];
  const gameIds = games.map(game => game.id);
  const leagueIds = games.map(game => game.leagueId);
  const answersByGame = groupBy(await loadAnswers(ctx, gameIds), 'gameId');
  const requiredCounts = await loadRequiredCounts(ctx, leagueIds);
  return games.flatMap(game =>
    teamIdsOf([game]).map(teamId => {
      const players = (answersByGame[game.id] ?? []).filter(player => player.teamId === teamId);
      const answers = players.map(player => player.isAttending);
      return { gameId: game.id, teamId, players, ...countAttendance(answers, requiredCounts.get(game.leagueId)) };
    }),
  );
}
