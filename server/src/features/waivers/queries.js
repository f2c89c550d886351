import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';

/** Returns those of `userIds` who have not accepted the required waiver: none if the school requires no waiver. */
export async function findUsersWithoutWaiver(ctx, userIds) {
  const rows = await rowsOf(
    ctx.db,
    sql`
      select candidate.id from waivers w, unnest(${userIds}::uuid[]) candidate (id)
      where w.school_id = ${ctx.schoolId} and w.is_required
        and not exists (select from waiver_acceptances where user_id = candidate.id and waiver_id = w.id)`,
  );
  return rows.map(row => row.id);
}
