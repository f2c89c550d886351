import { deleteInvitations } from './invitations.js';

/** Deletes the free-agent listings, join requests and invitations that match the columns in `filter`. */
async function clearRecruiting(ctx, filter) {
  const isMatch = eb => eb.and(filter);
  await ctx.db.deleteFrom('freeAgents').where(isMatch).execute();
  const requests = await ctx.db.deleteFrom('joinRequests').where(isMatch).returning('teamId').execute();
  const invitations = await ctx.db
    .selectFrom('memberships')
    .select('teamId')
    .where(isMatch)
    .where('status', '=', 'invited')
    .execute();
  if (invitations.length) await deleteInvitations(ctx, filter);
  ctx.changed([...requests, ...invitations].map(({ teamId }) => `team:${teamId}`));
}

export default {
  memberJoined: (ctx, { league, userId }) => clearRecruiting(ctx, { leagueId: league.id, userId }),
  leavingSchool: (ctx, { userId }) => clearRecruiting(ctx, { schoolId: ctx.schoolId, userId }),
  async teamRemoved(ctx, { teamId }) {
    await ctx.db.deleteFrom('joinRequests').where('teamId', '=', teamId).execute();
    await deleteInvitations(ctx, { teamId });
  },
};
