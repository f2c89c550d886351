import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { transactAtEachSchool } from '../../platform/jobs.js';

const isNewlyStarted = now => sql`status = 'scheduled' and not start_announced and starts_at <= ${now}`;

/** Announces `playersChanged` once for the users booked in each class that has started. */
export async function announceStartedClasses(ctx, { quiet = false } = {}) {
  const rows = await rowsOf(
    ctx.db,
    sql`
      with started as (
        update fitness_classes set start_announced = true
        where school_id = ${ctx.schoolId} and ${isNewlyStarted(ctx.now)} returning id
      )
      select distinct b.user_id from started join bookings b on b.class_id = started.id and b.state = 'booked'`,
  );
  const userIds = rows.map(({ userId }) => userId);
  if (!userIds.length) return;
  await ctx.announce('playersChanged', { userIds, quiet });
  ctx.changed(userIds.map(userId => `player:${userId}`));
}

async function sweepStartedClasses(parts) {
  const schools = await rowsOf(
    parts.db,
    sql`select distinct school_id from fitness_classes where ${isNewlyStarted(parts.clock.now())}`,
  );
  await transactAtEachSchool(parts, schools, announceStartedClasses);
}

export const sweeps = { sweepStartedClasses };
