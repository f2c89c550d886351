import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

export const loadUser = (db, userId) =>
  db
    .selectFrom('users as u')
    .selectAll('u')
    .select(eb => [
      eb('u.emailProvedAt', 'is not', null).as('emailProved'),
      eb('u.passwordHash', 'is not', null).as('hasPassword'),
      sql`array(select league_id from scorekeepers where user_id = u.id)`.as('scorekeeperOf'),
      eb
        .selectFrom('schools as c')
        .select(({ ref }) =>
          jsonBuildObject({
            id: ref('c.id'),
            name: ref('c.name'),
            timezone: ref('c.timezone'),
            domains: ref('c.domains'),
            isOpen: ref('c.isOpen'),
          }).as('school'),
        )
        .whereRef('c.id', '=', 'u.schoolId')
        .as('school'),
    ])
    .where('u.id', '=', userId)
    .executeTakeFirstOrThrow();

export const findByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const updateUser = (db, userId, fields) =>
  db.updateTable('users').set(fields).where('id', '=', userId).execute();

export async function adminIds(ctx) {
  const admins = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('schoolId', '=', ctx.schoolId)
    .where('role', '=', sql.lit('admin'))
    .execute();
  return admins.map(admin => admin.id);
}
