/** The one way a league's status changes, so that honours and the like can follow it. */
export async function setLeagueStatus(ctx, league, status, { quiet = false } = {}) {
  if (league.status === status) return;
  await ctx.db.updateTable('leagues').set({ status }).where('id', '=', league.id).execute();
  ctx.changed('leagues', `league:${league.id}`);
  await ctx.announce('leagueStatusChanged', { league: { ...league, status }, from: league.status, quiet });
}
