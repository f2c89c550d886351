import { fold } from '@pinnie/rules/text';
import { againstRule, notAllowed, notFound } from '../../platform/errors.js';
import { lockPlay, refreshStandings } from '../standings/refreshStandings.js';
import { lockManagedTeam, logStaffAction } from './access.js';
import { unusedInviteCode } from './createTeam.js';
import { notifyAboutTeam, publishTeamChange } from './notifications.js';
import { activeMembers, findMembership, loadTeam } from './queries.js';
import { assignCaptain, updateTeamRow } from './roster.js';

async function renameTeam(ctx, team, name) {
  // Only staff rename, so that a captain cannot restore a name that staff replaced.
  if (!ctx.isAdmin) throw notAllowed('teams.staffRenameOnly');
  await updateTeamRow(ctx, team, { name, searchName: fold(name) });
  // The name is the last tiebreak.
  await refreshStandings(ctx, [team.divisionId]);
  await notifyAboutTeam(ctx, team, 'teams.notices.renamed', [team.captainId], { values: { newName: name } });
  await logStaffAction(ctx, 'renamed', team, { newName: name });
}

export async function updateTeam(ctx, teamId, change) {
  await lockPlay(ctx);
  const team = await lockManagedTeam(ctx, teamId);
  const { name = team.name, color = team.color, isRecruiting = team.isRecruiting } = change;
  if (name !== team.name) await renameTeam(ctx, team, name);
  if (color !== team.color || isRecruiting !== team.isRecruiting) {
    await updateTeamRow(ctx, team, { color, isRecruiting });
    await logStaffAction(ctx, 'edited', { ...team, name });
  }
  if (name !== team.name || color !== team.color) ctx.changed('games', `division:${team.divisionId}`);
  await publishTeamChange(ctx, team);
  return loadTeam(ctx, teamId);
}

export async function resetInviteCode(ctx, teamId) {
  const team = await lockManagedTeam(ctx, teamId);
  await updateTeamRow(ctx, team, { inviteCode: await unusedInviteCode(ctx) });
  await logStaffAction(ctx, 'codeReset', team);
  ctx.changed(`team:${teamId}`);
  return loadTeam(ctx, teamId);
}

export async function confirmRoster(ctx, teamId) {
  const team = await lockManagedTeam(ctx, teamId);
  const missingCount = team.league.minRoster - (await activeMembers(ctx, [teamId])).length;
  if (missingCount > 0) throw againstRule('teams.rosterTooSmall', { count: missingCount });
  await updateTeamRow(ctx, team, { rosterConfirmedAt: ctx.now });
  await logStaffAction(ctx, 'rosterConfirmed', team);
  await publishTeamChange(ctx, team);
  return loadTeam(ctx, teamId);
}

export async function transferCaptaincy(ctx, teamId, userId) {
  const team = await lockManagedTeam(ctx, teamId);
  if ((await findMembership(ctx, teamId, userId))?.status !== 'active') throw notFound('teams.notOnTeam');
  if (team.captainId !== userId) {
    await assignCaptain(ctx, team, userId);
    await logStaffAction(ctx, 'captainChanged', team, { subjectId: userId });
    await publishTeamChange(ctx, team);
  }
  return loadTeam(ctx, teamId);
}
