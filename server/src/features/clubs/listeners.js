import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { publishClubChange } from './notices.js';

export default {
  async leavingSchool(ctx, { userId }) {
    const memberships = await ctx.db
      .deleteFrom('clubMembers')
      .where(eb => eb.and({ schoolId: ctx.schoolId, userId }))
      .returning('clubId')
      .execute();
    for (const { clubId } of memberships) publishClubChange(ctx, clubId);
  },

  consoleCounts: ctx =>
    rowsOf(
      ctx.db,
      sql`select count(*) as clubs from club_members where school_id = ${ctx.schoolId} and state = 'requested'`,
    ),
};
