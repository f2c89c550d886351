import { sql } from 'kysely';
import { createAchievement } from '../../../server/src/features/awards/customAchievements.js';
import { grantManualAward } from '../../../server/src/features/awards/manualAwards.js';
import { refreshPlayers } from '../../../server/src/features/awards/refreshPlayers.js';
import { rebuildHistograms } from '../../../server/src/features/stats/histograms.js';

const LOYALIST = { title: 'Larkfield Loyalist', icon: 'paw', tier: 'gold', measure: 'seasons', threshold: 4 };
const SPIRIT_AWARD = {
  title: 'Spirit of the Rec',
  description: 'For making intramurals better for everyone else.',
  icon: 'heart',
  tier: 'gold',
  measure: 'manual',
  threshold: 1,
};

/** Adds custom achievements and campus ranks. Every award is already seen, except one for Theo. */
export default function seedAwards(campus) {
  return campus.as(campus.director, async ctx => {
    const playerIds = [campus.maya, campus.theo, campus.sam, ...campus.students].map(player => player.id);
    await refreshPlayers(ctx, playerIds, { quiet: true });
    await rebuildHistograms(ctx);
    await createAchievement(ctx, LOYALIST);
    const { code } = await createAchievement(ctx, SPIRIT_AWARD);
    // An award without a game is dated when it is granted, which would put all of them on the day of seeding.
    await ctx.db
      .updateTable('awards')
      .set({ earnedAt: sql`earned_at - (1 + abs(hashtext(code)) % 14) * interval '1 day'` })
      .where('teamId', 'is', null)
      .execute();

    const note = 'You stayed late to help the crew take the goals down in the rain. Thank you!';
    const { id } = await grantManualAward(ctx, { userId: campus.theo.id, code, note });
    await ctx.db.updateTable('awards').set({ seenAt: ctx.now, notifyAt: null }).where('id', '!=', id).execute();
  });
}
