import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import { anyOf } from '../../platform/database.js';
import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { leagueRow, visibleLeagues } from '../leagues/queries.js';

const MY_TEAMS_LIMIT = 100;

/** The number of active members of the team aliased as `t`. */
export const ROSTER_SIZE = sql`(select count(*) from memberships where team_id = t.id and status = 'active')`;

export const selectTeam = (ctx, id) =>
  ctx.db.selectFrom('teams').selectAll().where('schoolId', '=', ctx.schoolId).where('id', '=', id);

/** The school's teams as `t`, joined to leagues `l` and divisions `d`, with the fields of `teamSummaryReply`. */
export const selectTeamSummaries = ctx =>
  visibleLeagues(ctx)
    .innerJoin('teams as t', 't.leagueId', 'l.id')
    .innerJoin('divisions as d', 'd.id', 't.divisionId')
    .selectAll('t')
    .select(['l.name as leagueName', 'l.sport', 'l.season', 'l.minRoster', 'l.maxRoster'])
    .select(['d.name as divisionName', 'd.nights', ROSTER_SIZE.as('rosterSize')])
    .where('t.schoolId', '=', ctx.schoolId);

/** The active members of these teams, each with the fields of `playerReply`, `teamId` and `isCaptain`. */
export const activeMembers = (ctx, teamIds) =>
  ctx.db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .innerJoin('teams as t', 't.id', 'm.teamId')
    .select(['m.teamId', 'm.joinedAt', 'm.status', 'u.id', ...playerColumns('u')])
    .select(eb => eb('t.captainId', 'is not distinct from', eb.ref('u.id')).as('isCaptain'))
    .where('m.teamId', '=', anyOf(teamIds))
    .where('m.status', '=', 'active')
    .orderBy('u.searchName')
    .execute();

export const findMembership = (ctx, teamId, userId) =>
  ctx.db
    .selectFrom('memberships')
    .select(['status', 'blockedInviteCode'])
    .where(eb => eb.and({ teamId, userId }))
    .executeTakeFirst();

/** Returns `{ id, displayName }`, or throws a 404 unless `userId` currently belongs to the school. */
export const loadSchoolUser = (ctx, userId) =>
  firstOr404(
    ctx.db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '=', userId)
      .where('schoolId', '=', ctx.schoolId),
  );

/** A condition on games `g`. A past game without a score is excluded, since staff may still enter its result. */
export const isRemainingGame = now => sql`(g.status = 'postponed' or (g.status = 'scheduled' and g.ends_at > ${now}))`;

async function loadMembersWithTotals(ctx, teamId) {
  const members = await activeMembers(ctx, [teamId]);
  const totals = await ctx.db
    .selectFrom('gamePlayers')
    .select(['userId', sql`count(*)`.as('gameCount'), sql`sum(points)`.as('points')])
    .where('teamId', '=', teamId)
    .where('result', 'is not', null)
    .groupBy('userId')
    .execute();
  const totalsByUser = keyBy(totals, 'userId');
  return members.map(member => ({ gameCount: 0, points: 0, ...member, ...totalsByUser[member.userId] }));
}

export async function loadTeam(ctx, id) {
  const teamGames = sql`from games g where (g.home_team_id = t.id or g.away_team_id = t.id)`;
  const team = await firstOr404(
    selectTeamSummaries(ctx)
      .select([
        sql`(select json_build_object('id', id, 'name', name) from groups where id = t.group_id)`.as('group'),
        sql`exists (select ${teamGames})`.as('hasGames'),
        sql`(select count(*) ${teamGames} and ${isRemainingGame(ctx.now)})`.as('remainingGameCount'),
      ])
      .where('t.id', '=', id),
  );
  const league = await leagueRow(ctx, team.leagueId);
  const members = await loadMembersWithTotals(ctx, id);
  const canSeeInviteCode = ctx.isAdmin || members.some(member => member.userId === ctx.user?.id);
  return { ...team, league, members, inviteCode: canSeeInviteCode ? team.inviteCode : undefined };
}

export async function listLeagueTeams(ctx, { leagueId, ...paging }) {
  await leagueRow(ctx, leagueId);
  const teams = selectTeamSummaries(ctx).where('t.leagueId', '=', leagueId).where('t.withdrawnAt', 'is', null);
  return page(teams, paging, { by: ['t.searchName'] });
}

/** The caller's teams in leagues that are not complete. */
export async function listMyTeams(ctx) {
  const requestCount = sql`(select count(*) from join_requests where team_id = t.id and t.captain_id = m.user_id)`;
  const items = await selectTeamSummaries(ctx)
    .innerJoin('memberships as m', 'm.teamId', 't.id')
    .select(requestCount.as('joinRequestCount'))
    .where('m.userId', '=', ctx.user.id)
    .where('m.status', '=', 'active')
    .where('l.status', '!=', 'complete')
    .orderBy('m.joinedAt')
    .limit(MY_TEAMS_LIMIT)
    .execute();
  return { items, next: null };
}
