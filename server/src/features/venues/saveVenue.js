import { venueKey } from '@pinnie/rules/games';
import { againstRule, firstOr404 } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { MAX_VENUES, loadStoredVenues } from './queries.js';

async function recordVenueChange(ctx, action, venue) {
  await logChange(ctx, `venues.log.${action}`, { venue: venue.name }, { link: '/admin/venues' });
  ctx.changed('venues');
}

/** Creates the venue, or replaces the one whose name has the same `venueKey`. */
export async function saveVenue(ctx, { name, hours, closedDates }) {
  const columns = { name, hours: JSON.stringify(hours), closedDates: JSON.stringify(closedDates) };
  const venue = await ctx.db
    .insertInto('venues')
    .values({ ...columns, schoolId: ctx.schoolId, venueKey: venueKey(name) })
    .onConflict(conflict => conflict.columns(['schoolId', 'venueKey']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirst();
  if ((await loadStoredVenues(ctx)).length > MAX_VENUES) throw againstRule('venues.tooMany', { max: MAX_VENUES });
  await recordVenueChange(ctx, 'saved', venue);
  return venue;
}

export async function deleteVenue(ctx, id) {
  const venue = await firstOr404(
    ctx.db.deleteFrom('venues').where('schoolId', '=', ctx.schoolId).where('id', '=', id).returning('name'),
  );
  await recordVenueChange(ctx, 'deleted', venue);
}
