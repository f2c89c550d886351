import { promoteWaitlist } from './promoteWaitlist.js';

async function deleteEntries(ctx, filter) {
  const entries = await ctx.db
    .deleteFrom('waitlistEntries')
    .where(eb => eb.and(filter))
    .returning('leagueId')
    .execute();
  ctx.changed(entries.map(entry => `league:${entry.leagueId}`));
}

export default {
  teamRemoved: (ctx, { divisionId }) => promoteWaitlist(ctx, [divisionId]),

  leagueChanged: (ctx, { previous }) =>
    promoteWaitlist(
      ctx,
      previous.divisions.map(division => division.id),
    ),

  memberJoined: (ctx, { league, userId }) => deleteEntries(ctx, { leagueId: league.id, userId }),

  leavingSchool: (ctx, { userId }) => deleteEntries(ctx, { userId }),

  async leagueStatusChanged(ctx, { league }) {
    if (['playoffs', 'complete'].includes(league.status)) await deleteEntries(ctx, { leagueId: league.id });
  },
};
