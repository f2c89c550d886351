import { sql } from 'kysely';
import { cancelUpcomingBookings } from './bookings.js';

export default {
  leavingSchool: (ctx, { userId }) => cancelUpcomingBookings(ctx, userId),

  // As with games, a date audience includes cancelled classes, and an open-ended venue audience excludes them.
  whoIsDue: (ctx, { from, to, venueKey }) => [
    sql`
      select b.user_id from fitness_classes c join bookings b on b.class_id = c.id and b.state <> 'cancelled'
      where c.school_id = ${ctx.schoolId} and c.starts_at >= ${from} and c.starts_at < ${to}
        ${venueKey === null ? sql`` : sql`and c.venue_key = ${venueKey}`}
        ${to === 'infinity' ? sql`and c.status = 'scheduled'` : sql``}`,
  ],
};
