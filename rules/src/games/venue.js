const UNANNOUNCED = ['', 'tbd', 'tba'];

/** What two venues share when they are the same place, or null for one that is not announced and never clashes. */
export function venueKey(venue) {
  const key = (venue ?? '').replace(/\s+/g, '').toLowerCase();
  return UNANNOUNCED.includes(key) ? null : key;
}

/** A venue as it is stored: empty when not announced. */
export const tidyVenue = venue => (venueKey(venue) ? venue.replace(/\s+/g, ' ').trim() : '');
