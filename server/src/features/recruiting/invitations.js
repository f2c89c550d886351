import { isRosterOpen } from '@pinnie/rules/leagues';
import { sql } from 'kysely';
import { anyOf, insertMany } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { lockManagedTeam, lockTeam, logStaffAction } from '../teams/access.js';
import { notifyAboutTeam, publishTeamChange } from '../teams/notifications.js';
import { activeMembers, findMembership, loadSchoolUser, loadTeam } from '../teams/queries.js';
import { addMember, lockUserMemberships, teamInLeague } from '../teams/roster.js';
import { MAX_PENDING, listInvitedPlayers, listJoinRequests } from './queries.js';

export async function assertRosterHasRoom(ctx, team) {
  if (!isRosterOpen(team.league, ctx.now)) throw againstRule('teams.registrationClosed');
  if ((await activeMembers(ctx, [team.id])).length >= team.league.maxRoster) throw againstRule('teams.full');
}

/** Adds a player who asked to join, and tells them. */
export async function admitRequester(ctx, team, userId) {
  await addMember(ctx, team.id, userId);
  await notifyAboutTeam(ctx, team, 'recruiting.notices.requestAccepted', [userId], { kind: 'invite' });
  await logStaffAction(ctx, 'playerAdded', team, { subjectId: userId });
}

async function createInvitations(ctx, team, userIds) {
  await assertRosterHasRoom(ctx, team);
  const invitedIds = (await listInvitedPlayers(ctx, team.id)).map(player => player.userId);
  const newIds = userIds.filter(userId => !invitedIds.includes(userId));
  if (invitedIds.length + newIds.length > MAX_PENDING) {
    throw againstRule('recruiting.tooManyInvitations', { max: MAX_PENDING });
  }

  const membership = { schoolId: ctx.schoolId, leagueId: team.leagueId, teamId: team.id, joinedAt: ctx.now };
  await insertMany(
    ctx.db,
    'memberships',
    newIds.map(userId => ({ ...membership, userId, status: 'invited' })),
    sql`on conflict (team_id, user_id) do update set status = 'invited', joined_at = excluded.joined_at`,
  );
  await notifyAboutTeam(ctx, team, 'recruiting.notices.invited', newIds, { kind: 'invite' });
  await publishTeamChange(ctx, team);
  return { invitedCount: newIds.length };
}

/** Ends the invitations that match the columns in `filter`. A previously removed player returns to `removed`. */
export async function deleteInvitations(ctx, filter) {
  const isMatch = eb => eb.and({ ...filter, status: 'invited' });
  await ctx.db.deleteFrom('memberships').where(isMatch).where('blockedInviteCode', 'is', null).execute();
  await ctx.db.updateTable('memberships').set({ status: 'removed' }).where(isMatch).execute();
}

/** Invites `userId`, or adds them at once if they have already asked to join. */
export async function invitePlayer(ctx, teamId, userId) {
  const team = await lockManagedTeam(ctx, teamId);
  await loadSchoolUser(ctx, userId);
  if (await teamInLeague(ctx, team.leagueId, userId)) throw againstRule('teams.playerAlreadyInLeague');
  if ((await listJoinRequests(ctx, teamId)).some(request => request.userId === userId)) {
    await admitRequester(ctx, team, userId);
  } else {
    await createInvitations(ctx, team, [userId]);
    await logStaffAction(ctx, 'playerInvited', team, { subjectId: userId });
  }
}

/** Invites the members of another of the captain's teams who have no team in this league. */
export async function invitePastRoster(ctx, teamId, sourceTeamId) {
  const team = await lockManagedTeam(ctx, teamId);
  const memberIds = (await activeMembers(ctx, [sourceTeamId])).map(member => member.userId);
  if (!memberIds.includes(team.captainId)) throw notFound();
  const availableUsers = await ctx.db
    .selectFrom('users as u')
    .select('u.id')
    .where('u.id', '=', anyOf(memberIds))
    .where('u.schoolId', '=', ctx.schoolId)
    .where(
      sql`not exists (select from memberships where user_id = u.id and league_id = ${team.leagueId} and status = 'active')`,
    )
    .execute();
  const userIds = availableUsers.map(user => user.id);
  await logStaffAction(ctx, 'rosterInvited', team);
  return createInvitations(ctx, team, userIds);
}

async function assertInvited(ctx, teamId, userId) {
  if ((await findMembership(ctx, teamId, userId))?.status !== 'invited') throw notFound('recruiting.noInvitation');
}

export async function acceptInvitation(ctx, teamId) {
  const team = await lockTeam(ctx, teamId);
  await lockUserMemberships(ctx, ctx.user.id);
  // Joining deletes the user's other invitations in the league, so this check comes first to give the real reason.
  if (await teamInLeague(ctx, team.leagueId, ctx.user.id)) throw againstRule('teams.alreadyInLeague');
  await assertInvited(ctx, teamId, ctx.user.id);
  await addMember(ctx, teamId, ctx.user.id);
  return loadTeam(ctx, teamId);
}

/** The invited player declines, or the captain cancels. */
export async function dismissInvitation(ctx, teamId, userId) {
  const isDeclining = userId === ctx.user.id;
  const team = await (isDeclining ? lockTeam(ctx, teamId) : lockManagedTeam(ctx, teamId));
  await assertInvited(ctx, teamId, userId);
  await publishTeamChange(ctx, team);
  await deleteInvitations(ctx, { teamId, userId });
  if (isDeclining) {
    await notifyAboutTeam(ctx, team, 'recruiting.notices.declined', [team.captainId], { player: ctx.user });
  }
}
