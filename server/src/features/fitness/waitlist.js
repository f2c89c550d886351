import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { notifyClassUsers } from './notices.js';

/**
 * Fills the free capacity of `classIds` from their waitlists, in order, and notifies the promoted users.
 * The caller must hold the row locks of those classes.
 */
export async function promoteWaitlists(ctx, classIds) {
  const classes = await rowsOf(
    ctx.db,
    sql`
      with promoted as (
        update bookings set state = 'booked'
        where id in (
          select waiting.id from fitness_classes c
          cross join lateral (
            select id from bookings where class_id = c.id and state = 'waitlisted' order by position
            limit c.capacity - (select count(*) from bookings where class_id = c.id and state = 'booked')
          ) waiting
          where c.id = any(${classIds}) and c.status = 'scheduled' and c.starts_at > ${ctx.now}
        )
        returning class_id, user_id
      )
      select c.title, c.starts_at, c.venue, array_agg(promoted.user_id) as user_ids
      from promoted join fitness_classes c on c.id = promoted.class_id
      group by c.id order by c.starts_at`,
  );
  if (classes.length) await notifyClassUsers(ctx, classes, 'promoted');
}
