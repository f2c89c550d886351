import { againstRule } from '../../platform/errors.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { lockTeam } from './access.js';
import { listMyTeams } from './queries.js';
import { deactivateMember, lockUserMemberships } from './roster.js';
import { withdrawTeam } from './withdrawTeam.js';

async function releaseMemberships(ctx, { userId }) {
  await lockPlay(ctx);
  await lockUserMemberships(ctx, userId);
  const { items: teams } = await listMyTeams(ctx);
  const blockingTeams = teams.filter(team => team.captainId === userId && team.rosterSize > 1);
  if (blockingTeams.length) {
    throw againstRule('teams.transferBeforeLeaving', { teams: blockingTeams.map(team => team.name).join(', ') });
  }

  for (const team of teams) {
    if (team.captainId === userId) await withdrawTeam(ctx, team.id);
    else await deactivateMember(ctx, await lockTeam(ctx, team.id), userId, { blockInviteCode: false });
  }
  await ctx.db
    .updateTable('teams')
    .set({ captainId: null })
    .where(eb => eb.and({ schoolId: ctx.schoolId, captainId: userId }))
    .execute();
  // The rows stay, so that a blocked code still applies and a queued stat line still finds the player's team.
  await ctx.db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where(eb => eb.and({ schoolId: ctx.schoolId, userId }))
    .execute();
}

export default { leavingSchool: releaseMemberships };
