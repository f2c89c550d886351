import { againstRule, notFound } from '../../platform/errors.js';
import { lockManagedTeam, lockTeam } from '../teams/access.js';
import { notifyAboutTeam, publishTeamChange } from '../teams/notifications.js';
import { findMembership } from '../teams/queries.js';
import { addMember, lockUserMemberships, teamInLeague } from '../teams/roster.js';
import { admitRequester, assertRosterHasRoom } from './invitations.js';
import { MAX_PENDING, listJoinRequests } from './queries.js';

async function createJoinRequest(ctx, team) {
  const userId = ctx.user.id;
  if (!team.isRecruiting) throw againstRule('recruiting.notRecruiting');
  await assertRosterHasRoom(ctx, team);
  const requests = await listJoinRequests(ctx, team.id);
  if (requests.some(request => request.userId === userId)) return;
  if (requests.length >= MAX_PENDING) throw againstRule('recruiting.tooManyRequests');

  await ctx.db
    .insertInto('joinRequests')
    .values({ schoolId: ctx.schoolId, leagueId: team.leagueId, teamId: team.id, userId, createdAt: ctx.now })
    .execute();
  const options = { kind: 'invite', player: ctx.user };
  await notifyAboutTeam(ctx, team, 'recruiting.notices.requested', [team.captainId], options);
  await publishTeamChange(ctx, team);
}

/** Asks to join, or joins at once if the caller is already invited. */
export async function requestToJoin(ctx, teamId) {
  const team = await lockTeam(ctx, teamId);
  await lockUserMemberships(ctx, ctx.user.id);
  if (await teamInLeague(ctx, team.leagueId, ctx.user.id)) throw againstRule('teams.alreadyInLeague');
  const isInvited = (await findMembership(ctx, teamId, ctx.user.id))?.status === 'invited';
  if (isInvited) await addMember(ctx, teamId, ctx.user.id);
  else await createJoinRequest(ctx, team);
}

const deleteJoinRequest = (ctx, teamId, userId) =>
  ctx.db
    .deleteFrom('joinRequests')
    .where(eb => eb.and({ teamId, userId }))
    .returning('userId')
    .executeTakeFirstOrThrow(() => notFound('recruiting.noRequest'));

export async function acceptJoinRequest(ctx, teamId, userId) {
  const team = await lockManagedTeam(ctx, teamId);
  await lockUserMemberships(ctx, userId);
  await deleteJoinRequest(ctx, teamId, userId);
  await admitRequester(ctx, team, userId);
}

/** The requester cancels, or the captain declines. */
export async function dismissJoinRequest(ctx, teamId, userId) {
  const team = await (userId === ctx.user.id ? lockTeam(ctx, teamId) : lockManagedTeam(ctx, teamId));
  await deleteJoinRequest(ctx, teamId, userId);
  const options = { kind: 'invite', link: `/leagues/${team.leagueId}/free-agents` };
  await notifyAboutTeam(ctx, team, 'recruiting.notices.requestDeclined', [userId], options);
  await publishTeamChange(ctx, team);
}
