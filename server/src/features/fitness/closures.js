import { sql } from 'kysely';
import { anyOf } from '../../platform/database.js';
import { attachUserIds } from './notices.js';
import { selectClassesForUpdate } from './queries.js';
import { promoteWaitlists } from './waitlist.js';

/** Updates the status of locked `classes` and returns them with `userIds`. Sends no notice. */
export async function setClassStatus(ctx, classes, status, reason) {
  if (!classes.length) return [];
  await ctx.db
    .updateTable('fitnessClasses')
    .set({ status, statusReason: reason || null, startAnnounced: false, version: sql`version + 1` })
    .where('id', '=', anyOf(classes.map(({ id }) => id)))
    .execute();
  const updated = await attachUserIds(ctx, classes);
  const creditedUserIds = updated.filter(row => row.startAnnounced).flatMap(row => row.userIds);
  if (creditedUserIds.length) await ctx.announce('playersChanged', { userIds: [...new Set(creditedUserIds)] });
  ctx.changed('classes');
  return updated;
}

/**
 * Cancels the unfinished classes that overlap `[from, to)`, at `venueKeys` or, when that is empty, at any venue.
 * Returns `[{ id, title, startsAt, venue, userIds }]`; the caller notifies the users.
 */
export async function cancelClassesInWindow(ctx, { from, to, venueKeys, reason }) {
  const classes = await selectClassesForUpdate(ctx)
    .where('c.status', '=', 'scheduled')
    .where('c.endsAt', '>', from)
    .where('c.startsAt', '<', to)
    .where('c.endsAt', '>', ctx.now)
    .$if(Boolean(venueKeys?.length), query => query.where('c.venueKey', '=', anyOf(venueKeys)))
    .execute();
  return setClassStatus(ctx, classes, 'cancelled', reason);
}

/** Restores those of `classIds` that are cancelled and have not ended. Returns them as `cancelClassesInWindow` does. */
export async function restoreClasses(ctx, classIds) {
  const classes = await selectClassesForUpdate(ctx)
    .where('c.id', '=', anyOf(classIds))
    .where('c.status', '=', 'cancelled')
    .where('c.endsAt', '>', ctx.now)
    .execute();
  const restored = await setClassStatus(ctx, classes, 'scheduled');
  const restoredIds = restored.map(({ id }) => id);
  await promoteWaitlists(ctx, restoredIds);
  return restored;
}
