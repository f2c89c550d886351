import { againstRule, notFound } from '../../platform/errors.js';
import { lockTeam } from './access.js';
import { findMembership, loadTeam } from './queries.js';
import { addMember } from './roster.js';

async function getTeamIdByCode(ctx, inviteCode) {
  const team = await ctx.db
    .selectFrom('teams')
    .select('id')
    .where(eb => eb.and({ schoolId: ctx.schoolId, inviteCode }))
    .executeTakeFirstOrThrow(() => notFound('teams.unknownCode'));
  return team.id;
}

export const loadTeamByCode = async (ctx, { inviteCode }) => loadTeam(ctx, await getTeamIdByCode(ctx, inviteCode));

export async function joinByCode(ctx, { inviteCode }) {
  const team = await lockTeam(ctx, await getTeamIdByCode(ctx, inviteCode));
  const membership = await findMembership(ctx, team.id, ctx.user.id);
  if (membership?.status === 'removed' && membership.blockedInviteCode === inviteCode) {
    throw againstRule('teams.wasRemoved');
  }
  await addMember(ctx, team.id, ctx.user.id);
  return loadTeam(ctx, team.id);
}
