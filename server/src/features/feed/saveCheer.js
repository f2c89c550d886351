import { firstOr404 } from '../../platform/errors.js';
import { selectVisibleEvents } from './queries.js';

export async function saveCheer(ctx, eventId, { isCheered }) {
  // The lock keeps a concurrent correction from deleting the event before the insert.
  await firstOr404(selectVisibleEvents(ctx).where('e.id', '=', eventId).forKeyShare('e'));
  const cheer = { schoolId: ctx.schoolId, eventId, userId: ctx.user.id };
  if (isCheered) {
    await ctx.db
      .insertInto('feedCheers')
      .values({ ...cheer, createdAt: ctx.now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await ctx.db
      .deleteFrom('feedCheers')
      .where(eb => eb.and(cheer))
      .execute();
  }
  await ctx.announce('playersChanged', { userIds: [ctx.user.id] });
  ctx.changed('feed');
}
