import { lockPlay, refreshStandings } from '../standings/refreshStandings.js';
import { assertLeagueUnfinished, lockManagedTeam, logStaffAction } from './access.js';
import { forfeitRemainingGames } from './forfeits.js';
import { notifyAboutTeam, publishTeamChange } from './notifications.js';
import { loadTeam } from './queries.js';
import { updateTeamRow } from './roster.js';

/** Keeps the team's results and releases its players, who can then join another team in the league. */
async function markWithdrawn(ctx, team) {
  await updateTeamRow(ctx, team, { withdrawnAt: ctx.now, isRecruiting: false, rosterConfirmedAt: null });
  await forfeitRemainingGames(ctx, team);
  await ctx.db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where(eb => eb.and({ teamId: team.id, status: 'active' }))
    .execute();
  await updateTeamRow(ctx, team, { captainId: null });
}

/** Deletes a team that has no games, and marks any other as withdrawn. */
export async function withdrawTeam(ctx, teamId) {
  await lockPlay(ctx);
  const team = await lockManagedTeam(ctx, teamId);
  assertLeagueUnfinished(team);
  const { hasGames, members } = await loadTeam(ctx, teamId);
  const memberIds = members.map(member => member.userId);
  const link = `/leagues/${team.leagueId}`;

  await publishTeamChange(ctx, team);
  if (hasGames) await markWithdrawn(ctx, team);
  else await ctx.db.deleteFrom('teams').where('id', '=', teamId).execute();

  await refreshStandings(ctx, [team.divisionId]);
  await notifyAboutTeam(ctx, team, 'teams.notices.withdrew', memberIds, { link });
  await logStaffAction(ctx, 'withdrawn', team, { link });
  ctx.changed('leagues');
  ctx.changedFor(memberIds, 'myGames');
  await ctx.announce('teamRemoved', { teamId, leagueId: team.leagueId, divisionId: team.divisionId });
  return { isDeleted: !hasGames };
}
