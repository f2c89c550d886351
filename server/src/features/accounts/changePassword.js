import { sql } from 'kysely';
import { badInput, noSession } from '../../platform/errors.js';
import { countTry, forgetTries } from '../../platform/rateLimit.js';
import { endSessions } from '../../platform/sessions.js';
import { inTransaction } from '../../platform/transaction.js';
import { loadUser, updateUser } from './queries.js';
import { PASSWORD_GUESSES } from './signIn.js';

/** Locks the caller's user row, then throws if a concurrent reset or address claim has ended the caller's session. */
async function assertSessionActive(ctx) {
  await sql`select from users where id = ${ctx.user.id} for no key update`.execute(ctx.db);
  await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', ctx.sessionId)
    .executeTakeFirstOrThrow(() => noSession());
}

/** Sets the caller's password and ends their other sessions. */
export async function changePassword(outer, { currentPassword, password }) {
  const { passwords } = outer.parts;
  const user = await loadUser(outer.db, outer.user.id);
  await countTry(outer.parts, PASSWORD_GUESSES, user.email);
  if (user.passwordHash && !(await passwords.matches(currentPassword, user.passwordHash)))
    throw badInput('accounts.wrongCurrentPassword', { field: 'currentPassword' });

  const passwordHash = await passwords.hash(password);
  return inTransaction(outer, async ctx => {
    await assertSessionActive(ctx);
    await updateUser(ctx.db, user.id, { passwordHash });
    await endSessions(ctx, user.id, { except: ctx.sessionId });
    await forgetTries(ctx, PASSWORD_GUESSES, user.email);
    return loadUser(ctx.db, user.id);
  });
}
