import { isRosterOpen } from '@pinnie/rules/leagues';
import { joinRefusal } from '@pinnie/rules/teams';
import minBy from 'lodash/minBy.js';
import { lock } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { lockTeam } from './access.js';
import { notifyAboutTeam, publishTeamChange } from './notifications.js';
import { activeMembers, loadSchoolUser } from './queries.js';

export const teamInLeague = (ctx, leagueId, userId) =>
  ctx.db
    .selectFrom('memberships')
    .select('teamId')
    .where(eb => eb.and({ leagueId, userId, status: 'active' }))
    .executeTakeFirst();

export const updateTeamRow = (ctx, team, columns) =>
  ctx.db.updateTable('teams').set(columns).where('id', '=', team.id).execute();

/** Serializes one user's joins, which lock different team rows, with each other and with leaving the school. */
export const lockUserMemberships = (ctx, userId) => lock(ctx.db, `memberships ${userId}`);

/** The only way onto a roster. `byStaff` lifts the registration window. Returns the team from `lockTeam`. */
export async function addMember(ctx, teamId, userId, { byStaff = false, notifyCaptain = true } = {}) {
  const team = await lockTeam(ctx, teamId);
  const { league } = team;
  await lockUserMemberships(ctx, userId);
  const player = await loadSchoolUser(ctx, userId);
  const rosterSize = (await activeMembers(ctx, [teamId])).length;
  const refusal = joinRefusal({
    isOpen: byStaff || isRosterOpen(league, ctx.now),
    isOnTeamInLeague: Boolean(await teamInLeague(ctx, league.id, userId)),
    rosterSize,
    maxRoster: league.maxRoster,
  });
  if (refusal === 'alreadyInLeague' && userId !== ctx.user?.id) throw againstRule('teams.playerAlreadyInLeague');
  if (refusal) throw againstRule(`teams.${refusal}`);

  const membership = { status: 'active', joinedAt: ctx.now, blockedInviteCode: null };
  await ctx.db
    .insertInto('memberships')
    .values({ schoolId: ctx.schoolId, leagueId: league.id, teamId, userId, ...membership })
    .onConflict(conflict => conflict.columns(['teamId', 'userId']).doUpdateSet(membership))
    .execute();
  await updateTeamRow(ctx, team, { rosterConfirmedAt: null, captainId: team.captainId ?? userId });
  await publishTeamChange(ctx, team);
  ctx.changedFor([userId], 'myGames');
  if (notifyCaptain && rosterSize > 0) {
    const values = { count: rosterSize + 1 };
    await notifyAboutTeam(ctx, team, 'teams.notices.joined', [team.captainId], { player, values });
  }
  await ctx.announce('memberJoined', { team, league, userId, byStaff });
  return team;
}

export async function assignCaptain(ctx, team, userId) {
  await updateTeamRow(ctx, team, { captainId: userId });
  await notifyAboutTeam(ctx, team, 'teams.notices.captain', [userId]);
}

/**
 * The only way off the roster of a locked `team`. If `userId` is the captain, the earliest remaining member takes over.
 * `blockInviteCode` stops the current code from admitting `userId` again.
 */
export async function deactivateMember(ctx, team, userId, { blockInviteCode }) {
  const members = await activeMembers(ctx, [team.id]);
  const remainingMembers = members.filter(member => member.userId !== userId);
  if (remainingMembers.length === members.length) throw notFound('teams.notOnTeam');

  await ctx.db
    .updateTable('memberships')
    .set({ status: 'removed', blockedInviteCode: blockInviteCode ? team.inviteCode : null })
    .where(eb => eb.and({ teamId: team.id, userId }))
    .execute();
  await updateTeamRow(ctx, team, { rosterConfirmedAt: null });
  if (team.captainId === userId) await assignCaptain(ctx, team, minBy(remainingMembers, 'joinedAt')?.userId ?? null);
  await publishTeamChange(ctx, team);
  ctx.changedFor([userId], 'myGames');
  await ctx.announce('memberLeft', { team, userId });
}
