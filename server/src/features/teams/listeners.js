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
  // A blocked code is kept, so that changing school and back does not undo a removal.
  await ctx.db
    .deleteFrom('memberships')
    .where(eb => eb.and({ schoolId: ctx.schoolId, userId }))
    .where(eb => eb('status', '!=', 'removed').or('blockedInviteCode', 'is', null))
    .execute();
}

export default { leavingSchool: releaseMemberships };
