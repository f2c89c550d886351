import { sql } from 'kysely';

export const selectSchoolUser = (ctx, userId) =>
  ctx.db.selectFrom('users').selectAll().where('schoolId', '=', ctx.schoolId).where('id', '=', userId);

/** A condition on `suspensions`: it belongs to the school and is in effect now. */
export const matchActiveSuspensions = ctx =>
  sql`(suspensions.school_id = ${ctx.schoolId} and suspensions.starts_at <= ${ctx.now}
    and (suspensions.ends_at is null or suspensions.ends_at > ${ctx.now}))`;
