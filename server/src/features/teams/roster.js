import { isRosterOpen } from '@pinnie/rules/leagues';
import { joinRefusal } from '@pinnie/rules/teams';
import { againstRule, firstOr404, notFound } from '../../platform/errors.js';
import { leagueRow } from '../leagues/queries.js';
import { activeMembers, loadTeam, selectTeam } from './queries.js';

export const teamInLeague = (ctx, leagueId, userId) =>
  ctx.db
    .selectFrom('memberships')
    .select('teamId')
    .where(eb => eb.and({ leagueId, userId, status: 'active' }))
    .executeTakeFirst();

/** The one way onto a roster. Staff may add a player outside the registration window. */
export async function addMember(ctx, teamId, userId, { byStaff = false } = {}) {
  const team = await firstOr404(selectTeam(ctx, teamId).forNoKeyUpdate());
  if (team.withdrawnAt) throw againstRule('teams.withdrawn');
  const league = await leagueRow(ctx, team.leagueId);
  const refusal = joinRefusal({
    isOpen: byStaff || isRosterOpen(league, ctx.now),
    isOnTeamInLeague: Boolean(await teamInLeague(ctx, league.id, userId)),
    rosterSize: (await activeMembers(ctx, [teamId])).length,
    maxRoster: league.maxRoster,
  });
  if (refusal) throw againstRule(`teams.${refusal}`);

  const joined = { status: 'active', joinedAt: ctx.now };
  await ctx.db
    .insertInto('memberships')
    .values({ schoolId: ctx.schoolId, leagueId: league.id, teamId, userId, ...joined })
    .onConflict(conflict => conflict.columns(['teamId', 'userId']).doUpdateSet(joined))
    .execute();
  await ctx.db.updateTable('teams').set({ rosterConfirmedAt: null }).where('id', '=', teamId).execute();
  ctx.changed(`team:${teamId}`, `league:${league.id}`);
  ctx.changedFor([userId], 'myGames', 'myTeams');
  await ctx.announce('memberJoined', { team, league, userId, byStaff });
}

export async function joinByCode(ctx, { inviteCode }) {
  const team = await ctx.db
    .selectFrom('teams as t')
    .leftJoin('memberships as m', join => join.onRef('m.teamId', '=', 't.id').on('m.userId', '=', ctx.user.id))
    .select(['t.id', 'm.status'])
    .where('t.schoolId', '=', ctx.schoolId)
    .where('t.inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (!team) throw notFound('teams.unknownCode');
  if (team.status === 'removed') throw againstRule('teams.wasRemoved');
  await addMember(ctx, team.id, ctx.user.id);
  return loadTeam(ctx, team.id);
}
