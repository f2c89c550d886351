import { sql } from 'kysely';
import { playerColumns } from '../accounts/replies.js';

/** Returns the admins and scorekeepers as `items`, and the leagues that are or can be assigned as `leagues`. */
export async function listStaff(ctx) {
  const staffIds = sql`any(array(
    select id from users where school_id = ${ctx.schoolId} and role = 'admin'
    union select user_id from scorekeepers where school_id = ${ctx.schoolId}
  ))`;
  const members = await ctx.db
    .selectFrom('users as u')
    .select([...playerColumns('u'), 'u.email', 'u.role'])
    .select(sql`array(select league_id from scorekeepers where user_id = u.id)`.as('leagueIds'))
    .where('u.id', '=', staffIds)
    .orderBy('u.searchName')
    .execute();

  const leagueIds = sql`any(array(
    select id from leagues where school_id = ${ctx.schoolId} and status <> 'complete'
    union select league_id from scorekeepers where school_id = ${ctx.schoolId}
  ))`;
  const leagues = await ctx.db
    .selectFrom('leagues')
    .select(['id', 'name', 'season', 'sport', 'status'])
    .where('id', '=', leagueIds)
    .orderBy('name')
    .orderBy('regCloses')
    .execute();
  const items = members.map(member => ({ ...member, role: member.role === 'admin' ? 'admin' : 'scorekeeper' }));
  return { items, leagues };
}
