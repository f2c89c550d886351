import { isRosterOpen } from '@pinnie/rules/leagues';
import { WEEKDAYS } from '@pinnie/rules/recruiting';
import { sql } from 'kysely';
import { againstRule, notAllowed } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { playerColumns } from '../accounts/replies.js';
import { leagueRow } from '../leagues/queries.js';
import { ROSTER_SIZE, selectTeamSummaries } from '../teams/queries.js';
import { lockUserMemberships, teamInLeague } from '../teams/roster.js';

export const selectFreeAgents = (ctx, leagueId) =>
  ctx.db
    .selectFrom('freeAgents as f')
    .innerJoin('users as u', 'u.id', 'f.userId')
    .select([...playerColumns('u'), 'f.nights', 'f.experience'])
    .where('f.schoolId', '=', ctx.schoolId)
    .where('f.leagueId', '=', leagueId);

const selectRecruitingTeams = (ctx, leagueId) =>
  selectTeamSummaries(ctx)
    .where('t.leagueId', '=', leagueId)
    .where('t.isRecruiting', '=', true)
    .where(ROSTER_SIZE, '<', sql.ref('l.maxRoster'));

const findMyTeam = (ctx, leagueId) =>
  ctx.db
    .selectFrom('memberships as m')
    .innerJoin('teams as t', 't.id', 'm.teamId')
    .select(['t.id', 't.name', sql`t.captain_id = m.user_id`.as('isCaptain')])
    .where(eb => eb.and({ 'm.leagueId': leagueId, 'm.userId': ctx.user.id, 'm.status': 'active' }))
    .executeTakeFirst();

async function countRows(query) {
  const { rowCount } = await query
    .clearSelect()
    .select(sql`count(*)`.as('rowCount'))
    .executeTakeFirst();
  return rowCount;
}

export async function loadRecruitingSummary(ctx, leagueId) {
  const league = await leagueRow(ctx, leagueId);
  return {
    league,
    isRosterOpen: isRosterOpen(league, ctx.now),
    freeAgentCount: await countRows(selectFreeAgents(ctx, leagueId)),
    recruitingTeamCount: await countRows(selectRecruitingTeams(ctx, leagueId)),
    myTeam: (await findMyTeam(ctx, leagueId)) ?? null,
    myListing: (await selectFreeAgents(ctx, leagueId).where('f.userId', '=', ctx.user.id).executeTakeFirst()) ?? null,
  };
}

/** Names and availability are for the league's captains and staff only. */
export async function listFreeAgents(ctx, leagueId, { night, ...paging }) {
  await leagueRow(ctx, leagueId);
  const myTeam = await findMyTeam(ctx, leagueId);
  if (!ctx.isAdmin && !myTeam?.isCaptain) throw notAllowed('recruiting.captainsOnly');
  const isInvited = sql`exists (
    select from memberships where team_id = ${myTeam?.id ?? null} and user_id = f.user_id and status = 'invited'
  )`;
  const agents = selectFreeAgents(ctx, leagueId)
    .select(isInvited.as('isInvited'))
    .$if(night !== undefined, query => query.where(sql`${night} = any(f.nights)`));
  return page(agents, paging, { by: ['f.createdAt', 'f.userId'] });
}

export async function listRecruitingTeams(ctx, leagueId, paging) {
  await leagueRow(ctx, leagueId);
  const hasRequested = sql`exists (select from join_requests where team_id = t.id and user_id = ${ctx.user.id})`;
  const isInvited = sql`exists (
    select from memberships where team_id = t.id and user_id = ${ctx.user.id} and status = 'invited'
  )`;
  const teams = selectRecruitingTeams(ctx, leagueId).select([
    hasRequested.as('hasRequested'),
    isInvited.as('isInvited'),
  ]);
  return page(teams, paging, { by: ['t.searchName'] });
}

export async function saveListing(ctx, leagueId, { nights, experience }) {
  const league = await leagueRow(ctx, leagueId);
  if (!isRosterOpen(league, ctx.now)) throw againstRule('teams.registrationClosed');
  await lockUserMemberships(ctx, ctx.user.id);
  if (await teamInLeague(ctx, leagueId, ctx.user.id)) throw againstRule('teams.alreadyInLeague');

  const listing = { nights: WEEKDAYS.filter(weekday => nights.includes(weekday)), experience };
  await ctx.db
    .insertInto('freeAgents')
    .values({ schoolId: ctx.schoolId, leagueId, userId: ctx.user.id, createdAt: ctx.now, ...listing })
    .onConflict(conflict => conflict.columns(['leagueId', 'userId']).doUpdateSet(listing))
    .execute();
  ctx.changed(`league:${leagueId}`);
}

export async function deleteListing(ctx, leagueId) {
  await leagueRow(ctx, leagueId);
  await ctx.db
    .deleteFrom('freeAgents')
    .where(eb => eb.and({ leagueId, userId: ctx.user.id }))
    .execute();
  ctx.changed(`league:${leagueId}`);
}
