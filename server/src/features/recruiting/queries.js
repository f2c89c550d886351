import { isRosterOpen } from '@pinnie/rules/leagues';
import { sql } from 'kysely';
import { firstOr404 } from '../../platform/errors.js';
import { playerColumns } from '../accounts/replies.js';
import { matchPlayerName } from '../players/search.js';
import { assertCanManage } from '../teams/access.js';
import { selectTeam, selectTeamSummaries } from '../teams/queries.js';

const SEARCH_LIMIT = 20;
const PAST_TEAM_LIMIT = 10;

/** The most invitations, and separately the most join requests, that one team can have open. */
export const MAX_PENDING = 100;

const loadManagedTeam = async (ctx, teamId) => {
  const team = await firstOr404(selectTeam(ctx, teamId));
  assertCanManage(ctx, team);
  return team;
};

export const listInvitedPlayers = (ctx, teamId) =>
  ctx.db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(playerColumns('u'))
    .where('m.teamId', '=', teamId)
    .where('m.status', '=', 'invited')
    .orderBy('u.searchName')
    .execute();

export const listJoinRequests = (ctx, teamId) =>
  ctx.db
    .selectFrom('joinRequests as r')
    .innerJoin('users as u', 'u.id', 'r.userId')
    .leftJoin('freeAgents as f', join => join.onRef('f.leagueId', '=', 'r.leagueId').onRef('f.userId', '=', 'r.userId'))
    .select([...playerColumns('u'), 'f.nights', 'f.experience'])
    .where('r.teamId', '=', teamId)
    .orderBy('r.createdAt')
    .execute();

/** A team's open invitations and join requests. Anyone but its captain and staff gets only their own. */
export async function loadPendingPlayers(ctx, teamId) {
  const team = await firstOr404(selectTeam(ctx, teamId));
  const isVisible = player => ctx.isAdmin || [team.captainId, player.userId].includes(ctx.user.id);
  return {
    invitations: (await listInvitedPlayers(ctx, teamId)).filter(isVisible),
    requests: (await listJoinRequests(ctx, teamId)).filter(isVisible),
  };
}

/** Searches the school by name. A captain's results omit private cards and email addresses. */
export async function searchCandidates(ctx, teamId, { q }) {
  const team = await loadManagedTeam(ctx, teamId);
  const items = await ctx.db
    .selectFrom('users as u')
    .select(playerColumns('u'))
    .select([
      sql`exists (
        select from memberships where user_id = u.id and league_id = ${team.leagueId} and status = 'active'
      )`.as('hasTeam'),
      sql`exists (
        select from memberships where user_id = u.id and team_id = ${teamId} and status = 'invited'
      )`.as('isInvited'),
    ])
    .$if(ctx.isAdmin, query => query.select('u.email'))
    .$if(!ctx.isAdmin, query => query.where('u.cardPrivate', '=', false))
    .where('u.schoolId', '=', ctx.schoolId)
    .where(matchPlayerName(q))
    .orderBy('u.searchName')
    .limit(SEARCH_LIMIT)
    .execute();
  return { items, next: null };
}

/** The captain's most recent teams in other leagues. */
export async function listPastTeams(ctx, teamId) {
  const team = await loadManagedTeam(ctx, teamId);
  const items = await selectTeamSummaries(ctx)
    .innerJoin('memberships as m', 'm.teamId', 't.id')
    .where('m.userId', '=', team.captainId)
    .where('m.status', '=', 'active')
    .where('t.id', '!=', teamId)
    .orderBy('l.regCloses', 'desc')
    .limit(PAST_TEAM_LIMIT)
    .execute();
  return { items, next: null };
}

export async function listMyInvitations(ctx) {
  const teams = await selectTeamSummaries(ctx)
    .innerJoin('memberships as m', 'm.teamId', 't.id')
    .select(['l.status', 'l.regOpens', 'l.regCloses', 'l.rosterDeadline'])
    .where('m.userId', '=', ctx.user.id)
    .where('m.status', '=', 'invited')
    .orderBy('m.joinedAt', 'desc')
    .limit(MAX_PENDING)
    .execute();
  return { items: teams.filter(team => isRosterOpen(team, ctx.now)), next: null };
}
