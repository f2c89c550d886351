import { againstRule } from '../../platform/errors.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { assertLeagueUnfinished, lockManagedTeam, lockTeam, logStaffAction } from './access.js';
import { transferCaptaincy } from './manageTeam.js';
import { notifyAboutTeam } from './notifications.js';
import { loadTeam } from './queries.js';
import { addMember, deactivateMember } from './roster.js';

export async function leaveTeam(ctx, teamId, { newCaptainId }) {
  if (newCaptainId) await transferCaptaincy(ctx, teamId, newCaptainId);
  const team = await lockTeam(ctx, teamId);
  assertLeagueUnfinished(team);
  if (team.captainId === ctx.user.id) throw againstRule('teams.needsNewCaptain');
  await deactivateMember(ctx, team, ctx.user.id, { blockInviteCode: false });
  await notifyAboutTeam(ctx, team, 'teams.notices.left', [team.captainId], { player: ctx.user });
}

export async function removeMember(ctx, teamId, userId) {
  const team = await lockManagedTeam(ctx, teamId);
  if (!ctx.isAdmin && userId === team.captainId) throw againstRule('teams.needsNewCaptain');
  await deactivateMember(ctx, team, userId, { blockInviteCode: true });
  await notifyAboutTeam(ctx, team, 'teams.notices.removed', [userId], { link: `/leagues/${team.leagueId}` });
  await logStaffAction(ctx, 'playerRemoved', team, { subjectId: userId });
}

export async function addMemberAsStaff(ctx, teamId, userId) {
  const team = await addMember(ctx, teamId, userId, { byStaff: true });
  await notifyAboutTeam(ctx, team, 'teams.notices.added', [userId]);
  await logStaffAction(ctx, 'playerAdded', team, { subjectId: userId });
  return loadTeam(ctx, teamId);
}

export async function moveMember(ctx, sourceTeamId, userId, targetTeamId) {
  // Two opposite moves would otherwise lock the same team rows in opposite order.
  await lockPlay(ctx);
  const sourceTeam = await lockTeam(ctx, sourceTeamId);
  const targetTeam = await lockTeam(ctx, targetTeamId);
  if (targetTeam.leagueId !== sourceTeam.leagueId || targetTeamId === sourceTeamId) {
    throw againstRule('teams.invalidMoveTarget');
  }
  await deactivateMember(ctx, sourceTeam, userId, { blockInviteCode: true });
  await addMember(ctx, targetTeamId, userId, { byStaff: true });
  await notifyAboutTeam(ctx, targetTeam, 'teams.notices.added', [userId]);
  await logStaffAction(ctx, 'playerMoved', targetTeam, { subjectId: userId, sourceTeam: sourceTeam.name });
  return loadTeam(ctx, targetTeamId);
}
