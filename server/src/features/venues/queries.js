import { tidyVenue, venueKey } from '@pinnie/rules/games';
import { sql } from 'kysely';
import uniqBy from 'lodash/uniqBy.js';
import { rowsOf } from '../../platform/database.js';

export const MAX_VENUES = 500;
const UPCOMING_CLASS_COUNT = 100;

const createUnrestrictedVenue = name => ({ id: null, name: tidyVenue(name), hours: [], closedDates: [] });

export const loadStoredVenues = ctx =>
  ctx.db
    .selectFrom('venues')
    .select(['id', 'name', 'hours', 'closedDates'])
    .where('schoolId', '=', ctx.schoolId)
    .execute();

// A recursive skip scan reads one index entry for each venue, however many games the school has.
const loadGameVenueNames = ctx =>
  rowsOf(
    ctx.db,
    sql`
      with recursive used as (
        (select venue_key, venue from games where school_id = ${ctx.schoolId} and venue_key is not null
          order by venue_key, starts_at limit 1)
        union all
        select following.* from used, lateral (
          select venue_key, venue from games where school_id = ${ctx.schoolId} and venue_key > used.venue_key
          order by venue_key, starts_at limit 1
        ) following
      )
      select venue as name from used limit ${MAX_VENUES}`,
  );

const loadClassVenueNames = ctx =>
  ctx.db
    .selectFrom('fitnessClasses')
    .select('venue as name')
    .where('schoolId', '=', ctx.schoolId)
    .where('startsAt', '>=', ctx.now)
    .where('venueKey', 'is not', null)
    .orderBy('startsAt')
    .limit(UPCOMING_CLASS_COUNT)
    .execute();

/** Lists the stored venues, and those that only games or the next classes name. The latter have a null `id`. */
export async function listVenues(ctx) {
  const stored = await loadStoredVenues(ctx);
  const usedNames = [...(await loadGameVenueNames(ctx)), ...(await loadClassVenueNames(ctx))];
  const used = usedNames.map(({ name }) => createUnrestrictedVenue(name));
  return uniqBy([...stored, ...used], venue => venueKey(venue.name)).sort((a, b) =>
    a.name.localeCompare(b.name, 'en', { numeric: true }),
  );
}

/** Returns one venue for each distinct name, with its stored hours and closed dates if it has any. */
export async function resolveVenues(ctx, names) {
  const storedByKey = new Map((await loadStoredVenues(ctx)).map(venue => [venueKey(venue.name), venue]));
  return uniqBy(names, venueKey).map(name => storedByKey.get(venueKey(name)) ?? createUnrestrictedVenue(name));
}
